import ChangeOrderFormScreen from '../screens/ChangeOrderFormScreen';
import CostsScreen from '../screens/CostsScreen';
import DashboardScreen from '../screens/DashboardScreen';
import EconomicScreen from '../screens/EconomicScreen';
import EntryFormScreen from '../screens/EntryFormScreen';
import ExportScreen from '../screens/ExportScreen';
import InviteCodeScreen from '../screens/InviteCodeScreen';
import KpiScreen from '../screens/KpiScreen';
import ProjectFormScreen from '../screens/ProjectFormScreen';
import PurchaseScreen from '../screens/PurchaseScreen';
import QueueScreen from '../screens/QueueScreen';
import SpreadsheetScreen from '../screens/SpreadsheetScreen';
import TeamFormScreen from '../screens/TeamFormScreen';
import Tabs, { TAB_PATHS } from './Tabs';

export const PROJECT_ROUTES = [
    { name: 'Tabs', getComponent: () => Tabs, path: { screens: TAB_PATHS } },
    { name: 'ProjectForm', getComponent: () => ProjectFormScreen, path: 'scheda-progetto/:projectId?' },
    { name: 'Dashboard', getComponent: () => DashboardScreen, path: 'progetto/:projectId' },
    { name: 'Economic', getComponent: () => EconomicScreen, path: 'progetto/:projectId/economia' },
    { name: 'Costs', getComponent: () => CostsScreen, path: 'progetto/:projectId/costi' },
    { name: 'Kpi', getComponent: () => KpiScreen, path: 'progetto/:projectId/indicatore/:kpi' },
    { name: 'EntryForm', getComponent: () => EntryFormScreen, path: 'progetto/:projectId/registrazione/:entryId?' },
    { name: 'Purchase', getComponent: () => PurchaseScreen, path: 'progetto/:projectId/acquisto/:entryId' },
    { name: 'ChangeOrderForm', getComponent: () => ChangeOrderFormScreen, path: 'progetto/:projectId/variante' },
    { name: 'Export', getComponent: () => ExportScreen, path: 'progetto/:projectId/esporta' },
    { name: 'Spreadsheet', getComponent: () => SpreadsheetScreen, path: 'team/:teamId/excel' },
    { name: 'TeamName', getComponent: () => TeamFormScreen, path: 'team/:teamId/nome' },
    { name: 'InviteCode', getComponent: () => InviteCodeScreen, path: 'invito/:inviteId/:step' },
    { name: 'Queue', getComponent: () => QueueScreen, path: 'da-inviare' },
];
