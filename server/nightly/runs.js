// The record of the nights that have been run, and the time that it vouches for.
import { command, manyRows, oneRow, updateById } from '../db/queries.js';
import { DAY, HOUR, later } from '../time.js';

const KEPT_NIGHTS = 30;
// From one 06:00 to the next when the clocks go back.
const LONGEST_DAY = 25 * HOUR;

export const findRun = oneRow((db, { id }) => db.selectFrom('nightlyRuns').selectAll().where('id', '=', id));
export const updateRun = updateById('nightlyRuns');

export const addRun = command((db, run) =>
    db
        .insertInto('nightlyRuns')
        .values(run)
        .onConflict((clash) => clash.doNothing()),
);

/** A night that was run by a clock set ahead must be run again when it really comes. */
export const removeFutureRuns = ({ db, now }) => db.deleteFrom('nightlyRuns').where('id', '>', now).execute();

const latestBackedUp = manyRows((db, { now }) =>
    db
        .selectFrom('nightlyRuns')
        .select('id')
        .where('backedUp', '=', 1)
        .where('id', '<=', now)
        .orderBy('id', 'desc')
        .limit(KEPT_NIGHTS + 1),
);

/**
 * The clock may be wrong, and nights may have failed, so nothing is removed by the clock's word. Over the latest nights
 * whose snapshots were all made, time counts only from one night to the very next: a gap or a leap adds none.
 * Gives that time as `provenNow`, if there is such a night, and `expiredBefore` once there are enough of them.
 */
export async function provenTimes(db, now) {
    const nights = (await latestBackedUp(db, { now })).map(({ id }) => id).reverse();
    if (nights.length === 0) return {};
    const elapsed = nights
        .slice(1)
        .map((night, index) => Date.parse(night) - Date.parse(nights[index]))
        .filter((gap) => gap <= LONGEST_DAY)
        .reduce((sum, gap) => sum + gap, 0);
    const provenNow = later(nights[0], elapsed);
    return { provenNow, expiredBefore: nights.length > KEPT_NIGHTS ? later(provenNow, -KEPT_NIGHTS * DAY) : undefined };
}
