import { View } from 'react-native';
import ProjectOverview from '../components/dashboard/ProjectOverview';
import WithDashboard from '../components/dashboard/WithDashboard';
import MessageCard from '../components/primitives/MessageCard';
import ProjectsPane from '../components/projects/ProjectsPane';
import Screen from '../components/screen/Screen';
import ScrollBody from '../components/screen/ScrollBody';
import { SIZE } from '../constants/layout';
import { useProjectList } from '../hooks/useProjectList';
import { useProjectSelection } from '../hooks/useProjectSelection';
import { themedStyles } from '../hooks/useTheme';
import { useHasTwoPanes } from '../hooks/useWidth';
import { t } from '../locales';

const DashboardPane = ({ projectId, onLeave }) =>
    projectId ? (
        <WithDashboard
            withoutAmounts
            onLeave={onLeave}
            key={projectId}
            projectId={projectId}
            title={t('dashboard.title')}
            left={null}
        >
            {(query) => <ProjectOverview query={query} left={null} />}
        </WithDashboard>
    ) : (
        <Screen title={t('dashboard.title')} left={null}>
            <ScrollBody>
                <MessageCard
                    icon="bar-chart-2"
                    title={t('dashboard.noSelection')}
                    hint={t('dashboard.noSelectionHint')}
                />
            </ScrollBody>
        </Screen>
    );

const ProjectsScreen = ({ team }) => {
    const styles = useStyles();
    const hasTwoPanes = useHasTwoPanes();
    const view = useProjectList(team.id);
    const { selectedId, clear } = useProjectSelection(team.id, view);
    const changeTab = (isArchived) => {
        view.setArchived(isArchived);
        clear();
    };

    return (
        <View style={styles.panes}>
            <View style={hasTwoPanes ? styles.listPane : styles.fill}>
                <ProjectsPane team={team} view={view} selectedId={selectedId} onChangeTab={changeTab} />
            </View>
            {hasTwoPanes && (
                <View style={styles.fill}>
                    <DashboardPane projectId={selectedId} onLeave={clear} />
                </View>
            )}
        </View>
    );
};

const useStyles = themedStyles((colors) => ({
    panes: { flex: 1, flexDirection: 'row' },
    listPane: { width: SIZE.listPane, borderRightWidth: 1, borderRightColor: colors.border },
    fill: { flex: 1 },
}));

export default ProjectsScreen;
