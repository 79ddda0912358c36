import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCurrentTeam } from '../hooks/useTeams';
import ProjectsScreen from '../screens/ProjectsScreen';
import TeamsScreen from '../screens/TeamsScreen';
import FloatingTabBar from './FloatingTabBar';

const Tab = createBottomTabNavigator();

const TABS = [{ name: 'Projects', icon: 'briefcase', path: 'progetti', component: ProjectsScreen }];

export const TAB_PATHS = Object.fromEntries(TABS.map(({ name, path }) => [name, path]));

/** The root of the signed-in app: the chosen team's tabs, or the list of teams until there is one. */
const Tabs = () => {
    const team = useCurrentTeam();
    if (!team) return <TeamsScreen isRoot />;
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <FloatingTabBar {...props} tabs={TABS} counts={{}} />}
        >
            {TABS.map(({ name, component: TabScreen }) => (
                <Tab.Screen key={name} name={name}>
                    {(props) => <TabScreen key={team.id} team={team} {...props} />}
                </Tab.Screen>
            ))}
        </Tab.Navigator>
    );
};

export default Tabs;
