import AddressFormScreen from '../screens/AddressFormScreen';
import CodeSignInScreen from '../screens/CodeSignInScreen';
import InviteFormScreen from '../screens/InviteFormScreen';
import MailboxScreen from '../screens/MailboxScreen';
import MemberFormScreen from '../screens/MemberFormScreen';
import NameFormScreen from '../screens/NameFormScreen';
import PasswordFormScreen from '../screens/PasswordFormScreen';
import PaywallScreen from '../screens/PaywallScreen';
import ProjectActivityScreen from '../screens/ProjectActivityScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInScreen from '../screens/SignInScreen';
import TeamFormScreen from '../screens/TeamFormScreen';
import TeamSettingsScreen from '../screens/TeamSettingsScreen';
import TeamsScreen from '../screens/TeamsScreen';

const unlisted = () => undefined;

export const SIGNED_OUT_ROUTES = [
    { name: 'SignIn', component: SignInScreen, path: 'accedi' },
    // The e-mail address and the name stay out of the browser's history.
    {
        name: 'CodeSignIn',
        component: CodeSignInScreen,
        path: { path: 'codice', stringify: { email: unlisted, displayName: unlisted } },
    },
];

export const ACCOUNT_ROUTES = [
    { name: 'Teams', component: TeamsScreen, path: 'team' },
    { name: 'TeamForm', component: TeamFormScreen, path: 'team/nuovo' },
    { name: 'TeamSettings', component: TeamSettingsScreen, path: 'team/:teamId/membri' },
    { name: 'MemberForm', component: MemberFormScreen, path: 'team/:teamId/membri/:userId' },
    { name: 'InviteForm', component: InviteFormScreen, path: 'team/:teamId/invito' },
    { name: 'ProjectActivity', component: ProjectActivityScreen, path: 'progetto/:projectId/attivita' },
    { name: 'Paywall', component: PaywallScreen, path: 'abbonamento' },
    { name: 'Account', component: SettingsScreen, path: 'account' },
    { name: 'NameForm', component: NameFormScreen, path: 'account/nome' },
    { name: 'PasswordForm', component: PasswordFormScreen, path: 'account/password' },
    { name: 'AddressForm', component: AddressFormScreen, path: 'account/email' },
    { name: 'Mailbox', component: MailboxScreen, path: 'account/conferma-email' },
];
