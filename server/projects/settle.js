import { randomUUID } from 'node:crypto';
import { outlineOf } from '../../domain/portfolio.js';
import { entryCountOf } from '../../domain/totals.js';
import { evaluateAlerts } from '../alerts/evaluation.js';
import { historyOf, shiftDays } from './days.js';
import { updateProjectRow } from './queries.js';

/**
 * The end of every write to a locked project, inside its transaction: the day totals follow `dayPlan`, made for the
 * `removed` and `added` entries, the alerts follow the totals, and the row takes `columns`, the outline and a new
 * stamp. `context.project` is brought up to date in place, so the same transaction can go on to another write.
 */
export async function settleProject(
    context,
    { columns, changes: newChanges, suspended, removed = [], added = [], dayPlan } = {},
) {
    const { db, daysCache, project, today } = context;
    const changes = newChanges ?? (await historyOf(context)).changes;
    if (added.length > removed.length)
        context.quotas.require('entries', project.ledger.entryCount + added.length - removed.length);
    const days = dayPlan ? await shiftDays(context, dayPlan) : (await historyOf(context)).days;
    const { health, alertCount, openAlerts, kpis } = await evaluateAlerts(context, days, suspended);
    const outline = Object.assign(outlineOf(project, kpis), { openAlerts, entryCount: entryCountOf(days) });
    const ledger = { stamp: randomUUID(), lastSeq: project.ledger.lastSeq };

    await updateProjectRow(db, {
        id: project.id,
        ...columns,
        ...ledger,
        health,
        alertCount,
        outline: JSON.stringify(outline),
        // Setting it to the same day would still rewrite its index.
        evaluatedOn: project.ledger.evaluatedOn === today ? undefined : today,
    });
    daysCache.set(project.id, { stamp: ledger.stamp, days, changes });
    Object.assign(project, {
        health,
        alertCount,
        openAlerts,
        ledger: Object.assign(ledger, outline, { evaluatedOn: today }),
    });
}
