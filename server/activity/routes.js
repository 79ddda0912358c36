import { activityWithoutAmounts } from '../../domain/withoutAmounts.js';
import { inFeed } from '../access/amounts.js';
import { visibleParts } from '../access/feeds.js';
import { needs } from '../access/guardRoutes.js';
import { queryOf } from '../http/input.js';
import { nextTurn } from '../time.js';
import { activityPages, isAwaitingPurge, listActivity, presentActivity } from './queries.js';

const ROWS_PER_TURN = 300;

/** Thousands of records in a row may be hidden, so they are passed over here, a few at a time, and not by the database. */
async function shownRecords(db, part, page) {
    const records = [];
    for (let next = page; ; await nextTurn()) {
        const rows = await listActivity(db, { ...part, ...next });
        const live = rows.filter((row) => !isAwaitingPurge(row)).map(presentActivity);
        records.push(...(part.hidesAmounts ? live.filter(activityWithoutAmounts) : live));
        if (records.length >= page.rowLimit || rows.length < next.rowLimit) return records;
        next = { rowLimit: ROWS_PER_TURN, beforeMajor: rows.at(-1).at, beforeMinor: rows.at(-1).id };
    }
}

async function listVisibleActivity(context) {
    const page = activityPages.read(queryOf(context.request));
    const lists = await Promise.all(visibleParts(context).map((part) => shownRecords(context.db, part, page)));
    return activityPages.page(activityPages.merge(lists), page, (record) => record);
}

export function activityRoutes(app) {
    app.get(
        '/activity',
        needs('feed', undefined, { withoutAmounts: inFeed(activityWithoutAmounts) }),
        listVisibleActivity,
    );
}
