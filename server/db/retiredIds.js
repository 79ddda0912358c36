// Clients make the ids of teams and projects, so a deleted one's must be remembered: a late retry would bring it back.
import { command, oneRow } from './queries.js';

const insertRetired = command((db, row) =>
    db
        .insertInto('retiredIds')
        .values(row)
        .onConflict((clash) => clash.doNothing()),
);

const findRetired = oneRow((db, { id }) => db.selectFrom('retiredIds').select('id').where('id', '=', id));

const digestOf = (secrets, id) => secrets.digest('retired', id);

export const retireId = ({ db, secrets }, id) => insertRetired(db, { id: digestOf(secrets, id) });

/** The answer to creating something that has been deleted since, or nothing. */
export const replayDeleted = async ({ db, secrets }, id) =>
    (await findRetired(db, { id: digestOf(secrets, id) })) && { id, deleted: true };
