import { isSlow } from '../kpis/productivity.js';

export const KPI_OF_ALERT_KIND = {
    budget: 'economic',
    forecast: 'economic',
    margin: 'economic',
    deadline: 'time',
    delay: 'time',
    safety: 'safety',
    cash: 'cash',
};

export const healthOf = (unresolved) => {
    if (unresolved.some((alert) => alert.severity === 'critical')) return 'critical';
    return unresolved.length > 0 ? 'at_risk' : 'on_track';
};

/** A tile's colour follows its alerts. Productivity has none, and goes by its index. */
export const kpiHealthOf = (name, { project, kpis, alerts }) => {
    // Archiving resolves every alert, which says nothing of how the job went.
    if (project?.status === 'archived') return 'archived';
    if (name === 'productivity') return isSlow(kpis.productivity) ? 'at_risk' : 'on_track';
    return healthOf(alerts.filter((alert) => KPI_OF_ALERT_KIND[alert.kind] === name));
};
