import { LRUCache } from 'lru-cache';
import { dashboardOf } from '../../domain/dashboard.js';
import { byDate, dayFromStored, dayWith, dayWithout, emptyDay, isEmptyDay, storedFormOf } from '../../domain/totals.js';
import { deleteBy, manyRows, upsertInto } from '../db/queries.js';

const CACHED_DAYS = 40_000;
// What a cached dashboard weighs, counted in days.
const DASHBOARD_WEIGHT = 20;

const saveDay = upsertInto('days', ['projectId', 'date']);
const removeDay = deleteBy('days', 'projectId', 'date');

// One statement, so that the days are the ones that go with the stamp.
const stampedDays = manyRows((db, { projectId }) =>
    db
        .selectFrom('projects')
        .leftJoin('days', 'days.projectId', 'projects.id')
        .select(['stamp', 'totals'])
        .where('projects.id', '=', projectId),
);

/**
 * Holds `{ stamp, days, dashboard? }` by project. Every write gives the project's row a new random stamp, and a record
 * is used only while its stamp matches the row, so no rollback, restore or other server can leave it stale.
 */
export const createDaysCache = () =>
    new LRUCache({ maxSize: CACHED_DAYS, sizeCalculation: ({ days }) => days.length + DASHBOARD_WEIGHT });

async function recordOf({ db, daysCache, project }) {
    const cached = daysCache.get(project.id);
    if (cached?.stamp === project.ledger.stamp) return cached;
    const rows = await stampedDays(db, { projectId: project.id });
    const days = rows.filter(({ totals }) => totals).map(({ totals }) => dayFromStored(JSON.parse(totals)));
    const record = { stamp: rows[0]?.stamp, days: days.sort(byDate) };
    if (record.stamp === project.ledger.stamp) daysCache.set(project.id, record);
    return record;
}

export const storedDaysOf = async (context) => (await recordOf(context)).days;

export async function figuresOf(context) {
    const { project, today } = context;
    const record = await recordOf(context);
    if (record.dashboard?.today !== today) record.dashboard = dashboardOf({ project, days: record.days, today });
    return record.dashboard;
}

/** Stores the days that change when the `removed` entries go and the `added` ones come, and gives all of them. */
export async function shiftDays(context, { removed = [], added = [] }) {
    const { db, project } = context;
    const days = await storedDaysOf(context);
    const changed = new Map();
    const dayOn = (date) => changed.get(date) ?? days.findLast((day) => day.date === date) ?? emptyDay(date);
    for (const entry of removed) changed.set(entry.date, dayWithout(dayOn(entry.date), entry));
    for (const entry of added) changed.set(entry.date, dayWith(dayOn(entry.date), entry));

    const shifted = [...days];
    for (const [date, day] of changed) {
        const key = { projectId: project.id, date };
        const kept = isEmptyDay(day) ? [] : [day];
        if (kept.length > 0) await saveDay(db, { ...key, totals: JSON.stringify(storedFormOf(day)) });
        else await removeDay(db, key);
        const place = shifted.findLastIndex((other) => other.date < date) + 1;
        shifted.splice(place, Number(shifted[place]?.date === date), ...kept);
    }
    return shifted;
}
