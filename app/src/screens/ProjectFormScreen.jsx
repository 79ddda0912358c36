import WithDashboard from '../components/dashboard/WithDashboard';
import FormScreen from '../components/form/FormScreen';
import ProjectFields from '../components/projects/ProjectFields';
import { useAccess } from '../hooks/useAccess';
import { useProjectForm } from '../hooks/useProjectForm';
import { useCurrentTeam } from '../hooks/useTeams';
import { t } from '../locales';

const ProjectEditor = ({ teamId, project, focus }) => {
    const { form, save } = useProjectForm({ teamId, project });
    const { offlineReason } = useAccess(teamId);
    return (
        <FormScreen
            form={form}
            title={t(project ? 'life.edit' : 'projectForm.newTitle')}
            submit={{ label: t(project ? 'common.save' : 'projects.create'), onPress: save }}
            disabledReason={project?.status === 'archived' ? t('life.readOnly') : offlineReason}
        >
            <ProjectFields isNew={!project} focus={focus} />
        </FormScreen>
    );
};

const ProjectFormScreen = ({ route }) => {
    const projectId = route.params?.projectId;
    const team = useCurrentTeam();
    if (!projectId) return <ProjectEditor teamId={team?.id} />;
    return (
        <WithDashboard projectId={projectId} title={t('life.edit')}>
            {({ data: { project } }) => (
                <ProjectEditor teamId={project.teamId} project={project} focus={route.params.focus} />
            )}
        </WithDashboard>
    );
};

export default ProjectFormScreen;
