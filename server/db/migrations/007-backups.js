export async function up(db) {
    await db.schema
        .alterTable('nightlyRuns')
        .addColumn('backedUp', 'integer', (column) => column.notNull().defaultTo(0))
        .execute();
    await db.updateTable('nightlyRuns').set({ backedUp: 1 }).where('finishedAt', 'is not', null).execute();
}
