export const ROLES = ['owner', 'admin', 'editor', 'viewer'];
export const ASSIGNABLE_ROLES = ['admin', 'editor', 'viewer'];
export const THEMES = ['light', 'dark', 'system'];

export const PROJECT_CATEGORIES = ['pvc', 'aluminium', 'wood', 'doors_gates', 'mixed'];
export const SITE_TYPES = ['residential', 'commercial', 'industrial', 'public', 'renovation'];

export const ENTRY_KINDS = ['cost', 'log', 'cash', 'safety'];
export const COST_LINES = ['billed', 'expected', 'credit'];
export const CASH_DIRECTIONS = ['in', 'out'];
export const SAFETY_TYPES = ['near_miss', 'minor', 'lost_time', 'inspection_ok'];

// The names live here, not in the app's locale, because the server's alert messages quote them too.
export const COST_CATEGORY_NAMES = {
    material: 'Materiali',
    labour: 'Manodopera',
    subcontract: 'Subappalti',
    transport: 'Trasporti',
    other: 'Altro',
};
export const COST_CATEGORIES = Object.keys(COST_CATEGORY_NAMES);

export const ALERT_KINDS = ['budget', 'margin', 'deadline', 'delay', 'safety', 'cash'];
export const KPI_NAMES = ['economic', 'time', 'productivity', 'safety', 'cash'];
export const REPORT_SECTIONS = [...KPI_NAMES, 'marginChart', 'cashChart', 'costTable'];

export const DELETED_USER_NAME = 'Utente eliminato';
