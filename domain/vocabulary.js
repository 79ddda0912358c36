// The Italian names here are those that the server quotes too, in mail and alerts. The rest are in the app's locale.
export const PRODUCT_NAME = 'Cruscotto Serramenti';

// From the highest role to the lowest.
export const ROLE_NAMES = {
    owner: 'Proprietario',
    admin: 'Amministratore',
    editor: 'Collaboratore',
    viewer: 'Osservatore',
};
export const ROLES = Object.keys(ROLE_NAMES);
export const ASSIGNABLE_ROLES = ['admin', 'editor', 'viewer'];
export const THEMES = ['light', 'dark', 'system'];

export const PROJECT_CATEGORIES = ['pvc', 'aluminium', 'wood', 'doors_gates', 'mixed'];
export const SITE_TYPES = ['residential', 'commercial', 'industrial', 'public', 'renovation'];

// The project's fields whose old and new values the activity record keeps.
export const PLAN_AMOUNTS = ['revenueCents', 'budgetCents'];

export const COST_LINES = ['billed', 'expected', 'credit'];
export const CASH_DIRECTIONS = ['in', 'out'];
export const SAFETY_TYPES = ['near_miss', 'minor', 'lost_time', 'inspection_ok'];

export const COST_CATEGORY_NAMES = {
    material: 'Materiali',
    labour: 'Manodopera',
    subcontract: 'Subappalti',
    transport: 'Trasporti',
    other: 'Altro',
};
export const COST_CATEGORIES = Object.keys(COST_CATEGORY_NAMES);

export const ALERT_KINDS = ['budget', 'forecast', 'margin', 'deadline', 'delay', 'safety', 'cash'];
export const KPI_NAMES = ['economic', 'time', 'productivity', 'safety', 'cash'];
export const REPORT_SECTIONS = [...KPI_NAMES, 'marginChart', 'cashChart', 'costTable'];

export const DELETED_USER_NAME = 'Utente eliminato';
