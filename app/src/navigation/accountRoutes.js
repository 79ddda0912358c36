const unlisted = () => undefined;

export const SIGNED_OUT_ROUTES = [
    { name: 'SignIn', getComponent: () => require('../screens/SignInScreen').default, path: 'accedi' },
    // The e-mail address and the name stay out of the browser's history.
    {
        name: 'CodeSignIn',
        getComponent: () => require('../screens/CodeSignInScreen').default,
        path: { path: 'codice', stringify: { email: unlisted, displayName: unlisted } },
    },
];

export const ACCOUNT_ROUTES = [
    { name: 'Teams', getComponent: () => require('../screens/TeamsScreen').default, path: 'team' },
    { name: 'TeamForm', getComponent: () => require('../screens/TeamFormScreen').default, path: 'team/nuovo' },
    {
        name: 'TeamSettings',
        getComponent: () => require('../screens/TeamSettingsScreen').default,
        path: 'team/:teamId/membri',
    },
    {
        name: 'MemberForm',
        getComponent: () => require('../screens/MemberFormScreen').default,
        path: 'team/:teamId/membri/:userId',
    },
    {
        name: 'InviteForm',
        getComponent: () => require('../screens/InviteFormScreen').default,
        path: 'team/:teamId/invito',
    },
    {
        name: 'ProjectActivity',
        getComponent: () => require('../screens/ProjectActivityScreen').default,
        path: 'progetto/:projectId/attivita',
    },
    { name: 'Paywall', getComponent: () => require('../screens/PaywallScreen').default, path: 'abbonamento' },
    { name: 'Account', getComponent: () => require('../screens/SettingsScreen').default, path: 'account' },
    { name: 'NameForm', getComponent: () => require('../screens/NameFormScreen').default, path: 'account/nome' },
    {
        name: 'PasswordForm',
        getComponent: () => require('../screens/PasswordFormScreen').default,
        path: 'account/password',
    },
    { name: 'AddressForm', getComponent: () => require('../screens/AddressFormScreen').default, path: 'account/email' },
    {
        name: 'Mailbox',
        getComponent: () => require('../screens/MailboxScreen').default,
        path: 'account/conferma-email',
    },
];
