import { sql } from 'kysely';

// Letter case is folded here because SQLite folds only ASCII and PostgreSQL's LIKE folds nothing.
export const searchTextOf = (...texts) => texts.join('\n').normalize('NFC').toLowerCase();

export const searchPatternOf = (text) => (text ? `%${searchTextOf(text).replace(/[!%_]/g, '!$&')}%` : undefined);

export const matchesSearch = (table, pattern) => sql`${sql.ref(`${table}.searchText`)} like ${pattern} escape '!'`;
