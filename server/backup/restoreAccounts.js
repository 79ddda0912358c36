import { findUser } from '../account/queries.js';
import { erasedAccounts, erasureTests } from './erasure.js';
import { addMissingAccounts } from './restorePeople.js';

const addUnlessThere = (db, table, rows) =>
    db
        .insertInto(table)
        .values(rows)
        .onConflict((clash) => clash.doNothing())
        .execute();

/** Adds what the server lacks of a snapshot of the accounts, and changes nothing it has. Gives the addresses left out. */
export async function restoreAccounts(db, secrets, pages) {
    const { isErased } = erasureTests(await erasedAccounts(db), secrets);
    const leftOut = [];
    for await (const { table, rows } of pages) {
        if (table === 'users') {
            const users = rows.filter((user) => !isErased(user));
            leftOut.push(...(await addMissingAccounts(db, users)).leftOut);
        } else if (table === 'erasedAccounts') {
            // An account that is in use here must not be taken out of this server's snapshots.
            for (const row of rows) if (!(await findUser(db, { id: row.id }))) await addUnlessThere(db, table, row);
        } else await addUnlessThere(db, table, rows);
    }
    return leftOut;
}
