import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import ProjectOverview from '../components/dashboard/ProjectOverview';
import MessageCard from '../components/MessageCard';
import ProjectsPane from '../components/projects/ProjectsPane';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import WithDashboard from '../components/WithDashboard';
import { SIZE } from '../constants/layout';
import { useProjects } from '../hooks/useProjects';
import { themedStyles } from '../hooks/useTheme';
import { useHasTwoPanes } from '../hooks/useWidth';
import { t } from '../locales';

const DashboardPane = ({ projectId, onDeleted }) =>
    projectId ? (
        <WithDashboard key={projectId} projectId={projectId} title={t('dashboard.title')} left={null}>
            {(query) => <ProjectOverview query={query} left={null} onDeleted={onDeleted} />}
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

const ProjectsScreen = ({ team, route, navigation }) => {
    const styles = useStyles();
    const hasTwoPanes = useHasTwoPanes();
    const isFocused = useIsFocused();
    const chosenId = route.params?.projectId;
    const { items, query } = useProjects(team.id, {});
    const firstId = query.isFetching ? undefined : items[0]?.id;
    const selectedId = hasTwoPanes ? chosenId : undefined;
    const clearChoice = () => navigation.setParams({ projectId: undefined });

    // The right pane starts on the first project, and stays on it when the list changes.
    useEffect(() => {
        if (hasTwoPanes && isFocused && !chosenId && firstId) navigation.setParams({ projectId: firstId });
    }, [hasTwoPanes, isFocused, chosenId, firstId, navigation]);

    // When the window narrows, the chosen project carries on as its own screen.
    useEffect(() => {
        if (hasTwoPanes || !isFocused || !chosenId) return;
        navigation.setParams({ projectId: undefined });
        navigation.navigate('Dashboard', { projectId: chosenId });
    }, [hasTwoPanes, isFocused, chosenId, navigation]);

    return (
        <View style={styles.panes}>
            <View style={hasTwoPanes ? styles.listPane : styles.fill}>
                <ProjectsPane team={team} selectedId={selectedId} />
            </View>
            {hasTwoPanes && (
                <View style={styles.fill}>
                    <DashboardPane projectId={selectedId} onDeleted={clearChoice} />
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
