import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createElement } from 'react';
import { useAlerts } from '../hooks/useAlerts';
import { useMyInvites } from '../hooks/useInvites';
import { useCurrentTeam } from '../hooks/useTeams';
import TeamsScreen from '../screens/TeamsScreen';
import FloatingTabBar from './FloatingTabBar';

const Tab = createBottomTabNavigator();

const TABS = [
    {
        name: 'Projects',
        icon: 'briefcase',
        path: 'progetti',
        getComponent: () => require('../screens/ProjectsScreen').default,
    },
    { name: 'Alerts', icon: 'bell', path: 'avvisi', getComponent: () => require('../screens/AlertsScreen').default },
    {
        name: 'Activity',
        icon: 'activity',
        path: 'attivita',
        getComponent: () => require('../screens/ActivityScreen').default,
    },
    {
        name: 'Settings',
        icon: 'settings',
        path: 'impostazioni',
        getComponent: () => require('../screens/SettingsScreen').default,
    },
];

export const TAB_PATHS = Object.fromEntries(TABS.map(({ name, path }) => [name, path]));

const CountingTabBar = ({ teamId, ...barProps }) => {
    const counts = { Alerts: useAlerts(teamId, 'unresolved').firstPage?.total, Settings: useMyInvites().data?.length };
    return <FloatingTabBar {...barProps} tabs={TABS} counts={counts} />;
};

/** The root of the signed-in app: the chosen team's tabs, or the list of teams until there is one. */
const Tabs = () => {
    const team = useCurrentTeam();
    if (!team) return <TeamsScreen isRoot />;
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <CountingTabBar {...props} teamId={team.id} />}
        >
            {TABS.map(({ name, getComponent }) => (
                <Tab.Screen key={name} name={name}>
                    {(props) => createElement(getComponent(), { key: team.id, team, ...props })}
                </Tab.Screen>
            ))}
        </Tab.Navigator>
    );
};

export default Tabs;
