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
    { name: 'SignIn', getComponent: () => SignInScreen, path: 'accedi' },
    // The e-mail address and the name stay out of the browser's history.
    {
        name: 'CodeSignIn',
        getComponent: () => CodeSignInScreen,
        path: { path: 'codice', stringify: { email: unlisted, displayName: unlisted } },
    },
];

export const ACCOUNT_ROUTES = [
    { name: 'Teams', getComponent: () => TeamsScreen, path: 'team' },
    { name: 'TeamForm', getComponent: () => TeamFormScreen, path: 'team/nuovo' },
    { name: 'TeamSettings', getComponent: () => TeamSettingsScreen, path: 'team/:teamId/membri' },
    { name: 'MemberForm', getComponent: () => MemberFormScreen, path: 'team/:teamId/membri/:userId' },
    { name: 'InviteForm', getComponent: () => InviteFormScreen, path: 'team/:teamId/invito' },
    { name: 'ProjectActivity', getComponent: () => ProjectActivityScreen, path: 'progetto/:projectId/attivita' },
    { name: 'Paywall', getComponent: () => PaywallScreen, path: 'abbonamento' },
    { name: 'Account', getComponent: () => SettingsScreen, path: 'account' },
    { name: 'NameForm', getComponent: () => NameFormScreen, path: 'account/nome' },
    { name: 'PasswordForm', getComponent: () => PasswordFormScreen, path: 'account/password' },
    { name: 'AddressForm', getComponent: () => AddressFormScreen, path: 'account/email' },
    { name: 'Mailbox', getComponent: () => MailboxScreen, path: 'account/conferma-email' },
];
