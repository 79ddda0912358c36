import { randomUUID } from 'node:crypto';
import { nextCostChangeOf } from '../../domain/history.js';
import { evaluateAlerts } from '../alerts/evaluation.js';
import { historyOf, shiftDays } from './days.js';
import { updateProjectRow } from './queries.js';

/**
 * The end of every write to a locked project, inside its transaction: the day totals follow the `removed` and `added`
 * entries, the alerts follow the totals, and the row takes `columns`, the card's figures and a new stamp.
 * `context.project` is brought up to date in place, so the same transaction can go on to another write.
 */
export async function settleProject(context, { columns, changes: newChanges, ...entries } = {}) {
    const { db, daysCache, project, today } = context;
    const changes = newChanges ?? (await historyOf(context)).changes;
    const days = await shiftDays(context, entries);
    const { health, alertCount, kpis } = await evaluateAlerts(context, days);
    const ledger = {
        stamp: randomUUID(),
        lastSeq: project.ledger.lastSeq,
        actualCents: kpis.economic.actualCents,
        forecastCostCents: kpis.economic.forecastCostCents,
        costsChangeOn: nextCostChangeOf({ project, days, today }),
    };
    await updateProjectRow(db, { id: project.id, ...columns, health, alertCount, ...ledger });
    daysCache.set(project.id, { stamp: ledger.stamp, days, changes });
    Object.assign(project, { health, alertCount, ledger });
}
