// A tone names a family of theme colours. A status always comes with its icon and its words, never colour alone.
export const HEALTH_LOOK = {
    on_track: { tone: 'good', icon: 'check-circle' },
    at_risk: { tone: 'warn', icon: 'alert-triangle' },
    critical: { tone: 'bad', icon: 'alert-octagon' },
    archived: { tone: 'primary', icon: 'archive' },
};

export const SEVERITY_LOOK = { warning: HEALTH_LOOK.at_risk, critical: HEALTH_LOOK.critical };

export const KPI_ICONS = {
    economic: 'trending-up',
    time: 'clock',
    productivity: 'zap',
    safety: 'shield',
    cash: 'credit-card',
};

export const CATEGORY_ICONS = {
    material: 'package',
    labour: 'tool',
    subcontract: 'users',
    transport: 'truck',
    other: 'tag',
};
