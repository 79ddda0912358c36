import Tabs, { TAB_PATHS } from './Tabs';

export const PROJECT_ROUTES = [
    { name: 'Tabs', getComponent: () => Tabs, path: { screens: TAB_PATHS } },
    {
        name: 'ProjectForm',
        getComponent: () => require('../screens/ProjectFormScreen').default,
        path: 'scheda-progetto/:projectId?',
    },
    {
        name: 'Dashboard',
        getComponent: () => require('../screens/DashboardScreen').default,
        path: 'progetto/:projectId',
    },
    {
        name: 'Economic',
        getComponent: () => require('../screens/EconomicScreen').default,
        path: 'progetto/:projectId/economia',
    },
    { name: 'Costs', getComponent: () => require('../screens/CostsScreen').default, path: 'progetto/:projectId/costi' },
    {
        name: 'Kpi',
        getComponent: () => require('../screens/KpiScreen').default,
        path: 'progetto/:projectId/indicatore/:kpi',
    },
    {
        name: 'EntryForm',
        getComponent: () => require('../screens/EntryFormScreen').default,
        path: 'progetto/:projectId/registrazione/:entryId?',
    },
    {
        name: 'Purchase',
        getComponent: () => require('../screens/PurchaseScreen').default,
        path: 'progetto/:projectId/acquisto/:entryId',
    },
    {
        name: 'ChangeOrderForm',
        getComponent: () => require('../screens/ChangeOrderFormScreen').default,
        path: 'progetto/:projectId/variante',
    },
    {
        name: 'Export',
        getComponent: () => require('../screens/ExportScreen').default,
        path: 'progetto/:projectId/esporta',
    },
    {
        name: 'Spreadsheet',
        getComponent: () => require('../screens/SpreadsheetScreen').default,
        path: 'team/:teamId/excel',
    },
    { name: 'TeamName', getComponent: () => require('../screens/TeamFormScreen').default, path: 'team/:teamId/nome' },
    {
        name: 'InviteCode',
        getComponent: () => require('../screens/InviteCodeScreen').default,
        path: 'invito/:inviteId/:step',
    },
    { name: 'Queue', getComponent: () => require('../screens/QueueScreen').default, path: 'da-inviare' },
];
