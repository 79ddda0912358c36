// The queries of queries.js, for thousands of entries at once.
import { overList, overRows } from '../db/batches.js';
import { ENTRY_SOURCE_COLUMNS } from './rows.js';

export const insertEntries = overRows((db, rows) => db.insertInto('entries').values(rows));

export const removeEntries = overList((db, ids) => db.deleteFrom('entries').where('id', 'in', ids));

const sourceRowsBy = (column) =>
    overList((db, ids) => db.selectFrom('entries').select(ENTRY_SOURCE_COLUMNS).where(column, 'in', ids));

export const entryRowsById = sourceRowsBy('id');

export const entryRowsByParent = sourceRowsBy('parentId');

/** Those of the ids that an entry has, or had. */
export const usedAmong = overList((db, ids) =>
    db
        .selectFrom('spentIds')
        .select('id')
        .where('id', 'in', ids)
        .unionAll(db.selectFrom('entries').select('id').where('id', 'in', ids)),
);
