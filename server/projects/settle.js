import { randomUUID } from 'node:crypto';
import { evaluateAlerts } from '../alerts/evaluation.js';
import { shiftDays } from './days.js';
import { updateProjectRow } from './queries.js';

/**
 * The end of every write to a locked project, inside its transaction: the day totals follow the `removed` and `added`
 * entries, the alerts follow the totals, and the row takes `columns`, the card's figures and a new stamp.
 */
export async function settleProject(context, { columns, ...entries } = {}) {
    const { db, daysCache, project } = context;
    const days = await shiftDays(context, entries);
    const { health, alertCount, kpis } = await evaluateAlerts(context, days);
    const { actualCents, estimatedCents, expectedCents } = kpis.economic;
    const stamp = randomUUID();
    const figures = { health, alertCount, actualCents, estimatedCents, expectedCents };
    await updateProjectRow(db, { id: project.id, ...columns, ...figures, stamp });
    daysCache.set(project.id, { stamp, days });
    return { ...project, health, alertCount };
}
