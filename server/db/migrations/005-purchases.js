import { sql } from 'kysely';
import { childOf, createTable, ID, indexOn, startingAt, TEXT } from './columns.js';
import { linkPartInvoices } from './partInvoices.js';

// The derived columns added here are filled by the recount that follows every migration.
async function alterEntries(db) {
    const entries = db.schema.alterTable('entries');
    await entries.addColumn('parentId', 'text').execute();
    await entries.addColumn('version', 'bigint', startingAt(1)).execute();
    await db.schema.dropIndex('entries_projectId_varianceCents_seq').execute();
    await entries.renameColumn('varianceCents', 'overrunCents').execute();
    await indexOn(db, 'entries', ['projectId', 'overrunCents', 'seq']).where('overrunCents', '>', 0).execute();
    await indexOn(db, 'entries', ['parentId']).where('parentId', 'is not', null).execute();
    await db.schema
        .createIndex('entries_open_orders')
        .on('entries')
        .columns(['projectId', 'date', 'seq'])
        .where(sql.ref('line'), '=', 'expected')
        .execute();
}

async function alterProjects(db) {
    const projects = db.schema.alterTable('projects');
    for (const name of ['actualCents', 'estimatedCents', 'expectedCents']) await projects.dropColumn(name).execute();
    await projects.addColumn('outline', 'text', startingAt('{}')).execute();
    await projects.addColumn('countedAs', 'text', startingAt('')).execute();
}

export async function up(db) {
    await alterEntries(db);
    await alterProjects(db);
    await db.schema.alterTable('memberships').addColumn('version', 'bigint', startingAt(1)).execute();

    const projectId = ['text', childOf('projects')];
    await createTable(db, 'changeOrders', {
        id: ID,
        projectId,
        date: TEXT,
        authorId: TEXT,
        createdAt: TEXT,
        fields: TEXT,
    });
    await indexOn(db, 'changeOrders', ['projectId', 'date', 'createdAt', 'id']).execute();

    // Keyed digests of the ids of deleted teams and projects, so that a late retry cannot bring one back.
    await createTable(db, 'retiredIds', { id: ID });

    const billed = db.selectFrom('spentIds').select('projectId').distinct().where('orderId', 'is not', null);
    for (const row of await billed.execute()) await linkPartInvoices(db, row.projectId);
}
