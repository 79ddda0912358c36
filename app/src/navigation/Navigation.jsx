import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useIsRestoring } from '@tanstack/react-query';
import { useAccountId } from '../hooks/useAccountId';
import { useColors } from '../hooks/useTheme';
import { t } from '../locales';
import { ACCOUNT_ROUTES, SIGNED_OUT_ROUTES } from './accountRoutes';
import { IMPORT_ROUTES } from './importRoutes';
import { PROJECT_ROUTES } from './projectRoutes';
import SignedIn from './SignedIn';

const Stack = createStackNavigator();

// Without `flex: 1` a screen does not scroll on the web.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// A route gives its screen through `getComponent`, so that the screen is loaded when it is first opened.
const stackOf = (routes) => ({
    navigator: (
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
            {routes.map(({ path, ...screen }) => (
                <Stack.Screen key={screen.name} {...screen} />
            ))}
        </Stack.Navigator>
    ),
    // Addresses make the browser's back button and reload work.
    linking: {
        prefixes: [],
        config: {
            path: 'app',
            initialRouteName: routes[0].name,
            screens: Object.fromEntries(routes.map(({ name, path }) => [name, path])),
        },
    },
});

const SIGNED_OUT = stackOf(SIGNED_OUT_ROUTES);
const SIGNED_IN = stackOf([...PROJECT_ROUTES, ...IMPORT_ROUTES, ...ACCOUNT_ROUTES]);

const navigationThemeOf = (colors) => {
    const base = colors.isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } };
};

const Navigation = () => {
    const accountId = useAccountId();
    const colors = useColors();
    if (useIsRestoring()) return null;
    const { navigator, linking } = accountId ? SIGNED_IN : SIGNED_OUT;
    return (
        <NavigationContainer
            linking={linking}
            theme={navigationThemeOf(colors)}
            documentTitle={{ formatter: () => t('common.appName') }}
        >
            {navigator}
            {accountId && <SignedIn accountId={accountId} />}
        </NavigationContainer>
    );
};

export default Navigation;
