// Day totals, an entry's derived columns and a card's figures all follow from the entries. This rebuilds them.
import { createHash } from 'node:crypto';
import { withShares } from '../../domain/purchases.js';
import { changesBetween } from '../../domain/records.js';
import { countInto, SUM_NAMES } from '../../domain/totals.js';
import { alertsToEvaluate } from '../alerts/queries.js';
import { everyPage } from '../db/paging.js';
import { linesLinkedTo, updateEntry } from '../entries/queries.js';
import { derivedColumnsOf, entryFrom } from '../entries/rows.js';
import { replaceDays } from './days.js';
import { findProject, lockProject, planColumnsOf } from './queries.js';
import { settleProject } from './settle.js';

// Raise this when a stored figure keeps its name and changes its meaning. A new sum needs nothing.
const RULES_REVISION = 2;

/** Names the rules by which a project was counted. One counted by others is recounted at start-up. */
export const COUNTED_AS = createHash('sha256').update(`${RULES_REVISION} ${SUM_NAMES}`).digest('hex').slice(0, 12);

const unlinkedPages = everyPage(['date', 'seq'], (db, { projectId }) =>
    db.selectFrom('entries').selectAll().where('projectId', '=', projectId).where('parentId', 'is', null),
);

/** Locks the project, recounts it and brings its alerts up to date. */
export async function recountProject(outer, id) {
    const { db } = outer;
    await lockProject(db, { id });
    const project = await findProject(db, id);
    if (!project) return;
    const days = new Map();
    for await (const parents of unlinkedPages(db, { projectId: id })) {
        const rows = [...parents, ...(await linesLinkedTo(db, parents))];
        const stored = new Map(rows.map((row) => [row.id, row]));
        const entries = withShares(rows.map(entryFrom));
        countInto(days, entries);
        for (const entry of entries) {
            const stale = changesBetween(stored.get(entry.id), derivedColumnsOf(entry));
            if (Object.keys(stale).length > 0) await updateEntry(db, { id: entry.id, ...stale });
        }
    }
    const context = { ...outer, team: { id: project.teamId }, project };
    await replaceDays(context, days.values());
    project.alertCount = (await alertsToEvaluate(db, { projectId: id })).length;
    await settleProject(context, { columns: { ...planColumnsOf(project), countedAs: COUNTED_AS } });
}

/** Each project commits by itself, so a start that is interrupted goes on from where it stopped. */
export async function recountOutdated({ db, write }) {
    const outdated = await db.selectFrom('projects').select('id').where('countedAs', '!=', COUNTED_AS).execute();
    for (const { id } of outdated) await write((context) => recountProject(context, id));
}
