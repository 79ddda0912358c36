import { createTable, ID, indexOn, startingAt, TEXT } from './columns.js';

const addColumn = (db, table, name, type, value) =>
    db.schema.alterTable(table).addColumn(name, type, startingAt(value)).execute();

const copyColumn = (db, table, from, to) =>
    db
        .updateTable(table)
        .set((eb) => ({ [to]: eb.ref(from) }))
        .execute();

export async function up(db) {
    await addColumn(db, 'sessions', 'usedGeneration', 'bigint', 0);
    await copyColumn(db, 'sessions', 'generation', 'usedGeneration');
    await createTable(db, 'endedSessions', { id: ID, reason: TEXT, endedAt: TEXT });

    await addColumn(db, 'signInCodes', 'mailbox', 'text', '');
    await addColumn(db, 'signInCodes', 'askedBy', 'text', '');
    await copyColumn(db, 'signInCodes', 'id', 'mailbox');
    await indexOn(db, 'signInCodes', ['mailbox']).execute();
}
