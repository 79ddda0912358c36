import { LRUCache } from 'lru-cache';
import { dashboardOf } from '../../domain/dashboard.js';
import { clockOf } from '../../domain/history.js';
import { isSame } from '../../domain/records.js';
import { byDate, dayFromStored, dayWith, dayWithout, emptyDay, isEmptyDay, storedFormOf } from '../../domain/totals.js';
import { changesOf } from '../changeOrders/queries.js';
import { deleteBy, manyRows, upsertInto } from '../db/queries.js';

const CACHED_DAYS = 40_000;
// What a cached dashboard weighs, counted in days.
const DASHBOARD_WEIGHT = 20;

const saveDay = upsertInto('days', ['projectId', 'date']);
const removeDay = deleteBy('days', 'projectId', 'date');
const removeDays = deleteBy('days', 'projectId');

const storeDay = ({ db, project }, day) =>
    saveDay(db, { projectId: project.id, date: day.date, totals: JSON.stringify(storedFormOf(day)) });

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
    for (const day of days) await storeDay(context, day);
    daysCache.delete(project.id);
}

/** Stores the days that change when the `removed` entries go and the `added` ones come, and gives all of them. */
export async function shiftDays(context, { removed, added }) {
    const { db, project } = context;
    const { days } = await recordOf(context);
    const changed = new Map();
    const storedOn = (date) => days.findLast((day) => day.date === date);
    const dayOn = (date) => changed.get(date) ?? storedOn(date) ?? emptyDay(date);
    for (const entry of removed) changed.set(entry.date, dayWithout(dayOn(entry.date), entry));
    for (const entry of added) changed.set(entry.date, dayWith(dayOn(entry.date), entry));

    const shifted = [...days];
    for (const [date, day] of changed) {
        const kept = isEmptyDay(day) ? [] : [day];
        if (kept.length === 0) await removeDay(db, { projectId: project.id, date });
        // Most lines of a purchase leave and come back unchanged.
        else if (!isSame(day, storedOn(date))) await storeDay(context, day);
        const place = shifted.findLastIndex((other) => other.date < date) + 1;
        shifted.splice(place, Number(shifted[place]?.date === date), ...kept);
    }
    return shifted;
}
