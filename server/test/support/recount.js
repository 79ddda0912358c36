import assert from 'node:assert/strict';
import { recountProject } from '../../projects/recount.js';

async function derivedDataOf(db, projectId) {
    const rowsIn = (table, order) =>
        db.selectFrom(table).selectAll().where('projectId', '=', projectId).orderBy(order).execute();
    const { stamp, ...project } = await db
        .selectFrom('projects')
        .selectAll()
        .where('id', '=', projectId)
        .executeTakeFirst();
    return { project, days: await rowsIn('days', 'date'), entries: await rowsIn('entries', 'id') };
}

/** What the writes have kept up to date, step by step, is what a recount from the entries gives. */
export async function assertEqualsRecount(server, projectId) {
    const { db, write } = server.app.services;
    const kept = await derivedDataOf(db, projectId);
    await write((context) => recountProject(context, projectId));
    assert.deepEqual(kept, await derivedDataOf(db, projectId));
}
