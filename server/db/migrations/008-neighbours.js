import { createTable, indexOn, TEXT } from './columns.js';

export async function up(db) {
    for (const table of ['teams', 'projects']) {
        await db.schema.alterTable(table).addColumn('deletedAt', 'text').execute();
        await indexOn(db, table, ['deletedAt']).where('deletedAt', 'is not', null).execute();
    }
    // The teams that somebody has ever been in, without a pass over every firm.
    await indexOn(db, 'activity', ['actorId', 'projectId', 'teamId']).where('projectId', 'is', null).execute();
    await createTable(db, 'probes', { filler: TEXT });
}
