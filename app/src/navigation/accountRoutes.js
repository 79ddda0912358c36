import SignInScreen from '../screens/SignInScreen';
import TeamFormScreen from '../screens/TeamFormScreen';
import TeamsScreen from '../screens/TeamsScreen';

export const SIGNED_OUT_ROUTES = [{ name: 'SignIn', component: SignInScreen, path: 'accedi' }];

export const ACCOUNT_ROUTES = [
    { name: 'Teams', component: TeamsScreen, path: 'team' },
    { name: 'TeamForm', component: TeamFormScreen, path: 'team/nuovo' },
];
