// What a snapshot holds of each table. Whatever a recount gives is left out, and changing these columns is a new format.
import { withShares } from '../../domain/purchases.js';
import { pick } from '../../domain/records.js';
import { ENTRY_SOURCE_COLUMNS, entryFrom, rowOf } from '../entries/rows.js';
import { newProjectRow, PROJECT_SOURCE_COLUMNS } from '../projects/queries.js';

// `order` follows an index. `columns` are all of them unless given, and `rowFrom` fills in the rest.
export const TABLES_OF_TEAM = {
    projects: {
        order: ['archived', 'createdAt', 'id'],
        columns: PROJECT_SOURCE_COLUMNS,
        rowFrom: (saved) => newProjectRow(pick(saved, PROJECT_SOURCE_COLUMNS)),
    },
    alerts: { order: ['resolved', 'createdAt', 'id'] },
    activity: { order: ['at', 'id'] },
};

export const TABLES_OF_PROJECT = {
    entries: {
        order: ['date', 'seq'],
        columns: ENTRY_SOURCE_COLUMNS,
        // As if it stood alone, which leaves the recount only the linked lines to rewrite. Format 1 has no versions.
        rowFrom: (saved) => rowOf(withShares([entryFrom({ version: 1, parentId: null, ...saved })])[0]),
    },
    changeOrders: { order: ['date', 'createdAt', 'id'] },
    imports: { order: ['id'] },
    spentIds: { order: ['id'] },
    exports: { order: ['createdAt', 'id'] },
};

export const SAVED_TABLES = { ...TABLES_OF_TEAM, ...TABLES_OF_PROJECT };
