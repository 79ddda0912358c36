import { childOf, createTable, indexOn, INTEGER, OPTIONAL_TEXT, TEXT } from './columns.js';

export async function up(db) {
    for (const name of ['vatNumber', 'ignoredSuppliers'])
        await db.schema.alterTable('teams').addColumn(name, 'text').execute();

    // An import has one row for each of its projects, so it is shown, saved and deleted along with them.
    const columns = {
        id: TEXT,
        projectId: ['text', childOf('projects')],
        teamId: TEXT,
        name: TEXT,
        authorId: TEXT,
        createdAt: TEXT,
        undoneAt: OPTIONAL_TEXT,
        rowCount: INTEGER,
        actualCents: INTEGER,
        entryIds: TEXT,
    };
    await createTable(db, 'imports', columns, ['projectId', 'id']);
    await indexOn(db, 'imports', ['teamId', 'createdAt', 'id']).execute();
}
