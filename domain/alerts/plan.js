import { kpisOf } from '../kpis/index.js';
import { ALERT_KINDS } from '../vocabulary.js';
import { ALERT_CONDITIONS } from './conditions.js';
import { healthOf } from './health.js';

const ESCALATION_DAYS = 7;
const ESCALATION_MS = ESCALATION_DAYS * 24 * 3600 * 1000;

const wantedAlertOf = (kind, { severity, message, category = null }, since, now) =>
    severity === 'warning' && now - Date.parse(since) > ESCALATION_MS
        ? {
              kind,
              category,
              since,
              severity: 'critical',
              message: `${message}. Dura da più di ${ESCALATION_DAYS} giorni`,
          }
        : { kind, category, since, severity, message };

/**
 * What must change for the `unresolved` alerts (`{ id, kind, severity, message, category, since }`) to match
 * the figures at the Date `now`. `since` is when the kind's condition began to hold; it outlives a change of severity.
 * An opened alert is `raised` when it is new or worse, which is when people are notified.
 */
export const planAlerts = ({ project, days, today, now, unresolved }) => {
    const kpis = kpisOf(project, days, today);
    const plan = { resolve: [], open: [], reword: [] };
    const standing = [];
    for (const kind of ALERT_KINDS) {
        const current = unresolved.find((alert) => alert.kind === kind);
        const condition = project.status !== 'archived' && ALERT_CONDITIONS[kind](project, kpis, today);
        const wanted = condition && wantedAlertOf(kind, condition, current?.since ?? now.toISOString(), now);
        if (wanted) standing.push(wanted);
        if (current && current.severity === wanted?.severity) {
            const { message, category } = wanted;
            if (message !== current.message) plan.reword.push({ id: current.id, message, category });
            continue;
        }
        if (current) plan.resolve.push(current);
        if (wanted) plan.open.push({ ...wanted, raised: !current || wanted.severity === 'critical' });
    }
    return { ...plan, health: healthOf(standing), alertCount: standing.length, kpis };
};
