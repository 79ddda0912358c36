import { sql } from 'kysely';
import { wordsSoughtIn } from '../../domain/search.js';

const SLOT = 'word';

/** The values that `matchesSearch` needs: a pattern for each word. */
export const searchSlotsOf = (query = '') =>
    Object.fromEntries(wordsSoughtIn(query).map((word, place) => [SLOT + place, `%${word.replace(/[!%_]/g, '!$&')}%`]));

const patternsIn = (slots) =>
    Object.keys(slots)
        .filter((name) => name.startsWith(SLOT))
        .map((name) => slots[name]);

export const isSearch = (slots) => patternsIn(slots).length > 0;

// The text is stored folded, because SQLite's LIKE folds only ASCII and PostgreSQL's folds nothing.
export const matchesSearch = (table, slots) => (eb) =>
    eb.and(patternsIn(slots).map((pattern) => sql`${sql.ref(`${table}.searchText`)} like ${pattern} escape '!'`));
