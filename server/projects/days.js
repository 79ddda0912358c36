import { LRUCache } from 'lru-cache';
import { dashboardOf } from '../../domain/dashboard.js';
import { clockOf } from '../../domain/history.js';
import { isSame } from '../../domain/records.js';
import { byDate, dayFromStored, dayWith, dayWithout, emptyDay, isEmptyDay, storedFormOf } from '../../domain/totals.js';
import { changesOf } from '../changeOrders/queries.js';
import { overRows } from '../db/batches.js';
import { deleteBy, manyRows } from '../db/queries.js';

const CACHED_DAYS = 40_000;
// What a cached dashboard weighs, counted in days.
const DASHBOARD_WEIGHT = 20;

const saveDays = overRows((db, rows) =>
    db
        .insertInto('days')
        .values(rows)
        .onConflict((clash) =>
            clash.columns(['projectId', 'date']).doUpdateSet((eb) => ({ totals: eb.ref('excluded.totals') })),
        ),
);
const removeDay = deleteBy('days', 'projectId', 'date');
const removeDays = deleteBy('days', 'projectId');

const dayRowOf = (project, day) => ({
    projectId: project.id,
    date: day.date,
    totals: JSON.stringify(storedFormOf(day)),
});

// One statement, so that the days are the ones that go with the stamp.
const stampedDays = manyRows((db, { projectId }) =>
    db
        .selectFrom('projects')
        .leftJoin('days', 'days.projectId', 'projects.id')
        .select(['stamp', 'totals'])
        .where('projects.id', '=', projectId),
);

/**
 * Holds `{ stamp, days, changes, dashboard? }` by project. Every write gives the project's row a new random stamp, and a record
 * is used only while its stamp matches the row, so no rollback, restore or other server can leave it stale.
 */
export const createDaysCache = (limits) =>
    new LRUCache({
        ...limits,
        maxSize: CACHED_DAYS,
        sizeCalculation: ({ days, changes }) => days.length + changes.length + DASHBOARD_WEIGHT,
    });

async function recordOf({ db, daysCache, project }) {
    const cached = daysCache.get(project.id);
    if (cached?.stamp === project.ledger.stamp) return cached;
    // Before the days: if their stamp still matches, nothing was written in between.
    const changes = await changesOf(db, project.id);
    const rows = await stampedDays(db, { projectId: project.id });
    const days = rows.filter(({ totals }) => totals).map(({ totals }) => dayFromStored(JSON.parse(totals)));
    const record = { stamp: rows[0]?.stamp, days: days.sort(byDate), changes };
    if (record.stamp === project.ledger.stamp) daysCache.set(project.id, record);
    return record;
}

const historyIn = ({ days, changes }, { project, today }) => ({
    project,
    days,
    changes,
    today: clockOf(project, today),
});

export const historyOf = async (context) => historyIn(await recordOf(context), context);

export async function figuresOf(context) {
    const record = await recordOf(context);
    if (record.dashboard?.today !== context.today)
        record.dashboard = { ...dashboardOf(historyIn(record, context)), today: context.today };
    return record.dashboard;
}

export async function replaceDays(context, days) {
    const { db, project, daysCache } = context;
    await removeDays(db, { projectId: project.id });
    await saveDays(
        db,
        Array.from(days, (day) => dayRowOf(project, day)),
    );
    daysCache.delete(project.id);
}

/** All the `days` once the `removed` entries go and the `added` ones come, and what to write for those that change. */
export async function planDays(context, { removed, added }) {
    const { project, giveWay } = context;
    const { days } = await recordOf(context);
    const changed = new Map();
    const storedOn = (date) => days.findLast((day) => day.date === date);
    const dayOn = (date) => changed.get(date) ?? storedOn(date) ?? emptyDay(date);
    for (const [entries, shift] of [
        [removed, dayWithout],
        [added, dayWith],
    ]) {
        for (const entry of entries) {
            changed.set(entry.date, shift(dayOn(entry.date), entry));
            if (giveWay) await giveWay();
        }
    }

    const [shifted, rows, emptied] = [[...days], [], []];
    for (const [date, day] of changed) {
        const kept = isEmptyDay(day) ? [] : [day];
        if (kept.length === 0) emptied.push(date);
        // Most lines of a purchase leave and come back unchanged.
        else if (!isSame(day, storedOn(date))) rows.push(dayRowOf(project, day));
        const place = shifted.findLastIndex((other) => other.date < date) + 1;
        shifted.splice(place, Number(shifted[place]?.date === date), ...kept);
    }
    return { days: shifted, rows, emptied };
}

export async function shiftDays({ db, project }, { days, rows, emptied }) {
    for (const date of emptied) await removeDay(db, { projectId: project.id, date });
    await saveDays(db, rows);
    return days;
}
