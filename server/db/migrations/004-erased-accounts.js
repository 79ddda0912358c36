import { createTable, FLAG, ID, TEXT } from './columns.js';

export const up = (db) =>
    createTable(db, 'erasedAccounts', { id: ID, addressDigest: TEXT, emailVerified: FLAG, erasedAt: TEXT });
