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
    { name: 'Tabs', component: Tabs, path: { screens: TAB_PATHS } },
    { name: 'ProjectForm', component: ProjectFormScreen, path: 'scheda-progetto/:projectId?' },
    { name: 'Dashboard', component: DashboardScreen, path: 'progetto/:projectId' },
    { name: 'Economic', component: EconomicScreen, path: 'progetto/:projectId/economia' },
    { name: 'Costs', component: CostsScreen, path: 'progetto/:projectId/costi' },
    { name: 'Kpi', component: KpiScreen, path: 'progetto/:projectId/indicatore/:kpi' },
    { name: 'EntryForm', component: EntryFormScreen, path: 'progetto/:projectId/registrazione/:entryId?' },
    { name: 'Purchase', component: PurchaseScreen, path: 'progetto/:projectId/acquisto/:entryId' },
    { name: 'ChangeOrderForm', component: ChangeOrderFormScreen, path: 'progetto/:projectId/variante' },
    { name: 'Export', component: ExportScreen, path: 'progetto/:projectId/esporta' },
    { name: 'Spreadsheet', component: SpreadsheetScreen, path: 'team/:teamId/excel' },
    { name: 'TeamName', component: TeamFormScreen, path: 'team/:teamId/nome' },
    { name: 'InviteCode', component: InviteCodeScreen, path: 'invito/:inviteId/:step' },
    { name: 'Queue', component: QueueScreen, path: 'da-inviare' },
];
