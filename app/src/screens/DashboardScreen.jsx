import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import ProjectOverview from '../components/dashboard/ProjectOverview';
import WithDashboard from '../components/dashboard/WithDashboard';
import { useOpenProject } from '../hooks/useOpenProject';
import { useDashboard } from '../hooks/useProject';
import { useHasTwoPanes } from '../hooks/useWidth';
import { t } from '../locales';

const DashboardScreen = ({ route }) => {
    const { projectId } = route.params;
    const teamId = useDashboard(projectId).data?.project.teamId;
    const openProject = useOpenProject();
    const hasTwoPanes = useHasTwoPanes();
    const isFocused = useIsFocused();

    // When the window widens, the project moves beside the list; not while a form is open over it.
    useEffect(() => {
        if (hasTwoPanes && isFocused && teamId) openProject({ teamId, projectId });
    }, [hasTwoPanes, isFocused, teamId, projectId, openProject]);

    return (
        <WithDashboard withoutAmounts key={projectId} projectId={projectId} title={t('dashboard.title')}>
            {(query) => <ProjectOverview query={query} />}
        </WithDashboard>
    );
};

export default DashboardScreen;
