import { randomUUID } from 'node:crypto';
import { outlineOf } from '../../domain/portfolio.js';
import { entryCountOf } from '../../domain/totals.js';
import { evaluateAlerts } from '../alerts/evaluation.js';
import { historyOf, shiftDays } from './days.js';
import { findProject, lockProject, updateProjectRow } from './queries.js';

/** Brings the alerts up to date, and gives the columns and the outline that follow from them. */
async function evaluated(context, { days, entryCount, suspended }) {
    const { project, today } = context;
    const { health, alertCount, openAlerts, kpis } = await evaluateAlerts(context, days, suspended);
    const outline = Object.assign(outlineOf(project, kpis), { openAlerts, entryCount });
    // Setting it to the same day would still rewrite its index.
    const evaluatedOn = project.ledger.evaluatedOn === today ? undefined : today;
    Object.assign(project, { health, alertCount, openAlerts });
    Object.assign(project.ledger, outline, { evaluatedOn: today });
    return { health, alertCount, outline: JSON.stringify(outline), evaluatedOn };
}

/**
 * The end of every write to a locked project, inside its transaction: the day totals follow `dayPlan`, made for the
 * `removed` and `added` entries, the alerts follow the totals, and the row takes `columns`, the outline and a new
 * stamp. `context.project` is brought up to date in place, so the same transaction can go on to another write.
 * With `sharesEvaluation`, writes that commit together have the alerts and the outline worked out once, after the last.
 */
export async function settleProject(
    context,
    { columns, changes: newChanges, suspended, removed = [], added = [], dayPlan, sharesEvaluation } = {},
) {
    const { db, daysCache, project, atEnd } = context;
    const changes = newChanges ?? (await historyOf(context)).changes;
    const days = dayPlan ? await shiftDays(context, dayPlan) : (await historyOf(context)).days;
    // Not from the outline, which lags behind the writes that share an evaluation.
    const entryCount = entryCountOf(days);
    if (added.length > removed.length) context.quotas.require('entries', entryCount);
    const waits = sharesEvaluation && atEnd;
    if (waits) atEnd(project.id, (last) => evaluateProject(last, project.id));
    const figures = waits ? {} : await evaluated(context, { days, entryCount, suspended });
    const stamp = randomUUID();
    await updateProjectRow(db, { id: project.id, stamp, lastSeq: project.ledger.lastSeq, ...columns, ...figures });
    daysCache.set(project.id, { stamp, days, changes });
    project.ledger.stamp = stamp;
}

export async function evaluateProject(context, id, isDue = () => true) {
    await lockProject(context.db, { id });
    const project = await findProject(context.db, id);
    if (project && isDue(project, context.today))
        await settleProject({ ...context, team: { id: project.teamId }, project });
}
