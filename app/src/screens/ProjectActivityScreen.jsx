import ActivityFeed from '../components/activity/ActivityFeed';
import WithDashboard from '../components/dashboard/WithDashboard';
import { t } from '../locales';

const ProjectActivityScreen = ({ route }) => (
    <WithDashboard withoutAmounts projectId={route.params.projectId} title={t('tabs.Activity')}>
        {({ data: { project } }) => (
            <ActivityFeed teamId={project.teamId} projectId={project.id} subtitle={project.name} />
        )}
    </WithDashboard>
);

export default ProjectActivityScreen;
