import { sql } from 'kysely';
import { LIMITS } from '../../domain/limits.js';
import { invalidFields } from '../errors.js';
import { nextTurn } from '../time.js';
import { manyRows, opaqueInteger } from './queries.js';

const DEFAULT_LIMIT = 50;

const INSTANT_AND_ID = /^(\d{4}-\d\d-\d\dT[\d:.]{12}Z)_([\da-f-]{36})$/;

export function pageSizeOf({ limit = `${DEFAULT_LIMIT}` }) {
    if (!/^[1-9]\d{0,2}$/.test(limit) || Number(limit) > LIMITS.pageSize) {
        throw invalidFields({ limit: `Indica un numero da 1 a ${LIMITS.pageSize}` });
    }
    return Number(limit);
}

/**
 * Keyset paging, newest first, on two columns that together are unique: the cost of a page does not grow with the list.
 * `fields` are the two columns' names in a result row, when they differ.
 */
export function keyset(columns, { pattern = INSTANT_AND_ID, fields = columns.map((name) => name.split('.')[1]) } = {}) {
    const [major, minor] = fields;
    const compareRows = (a, b) => (a[major] > b[major] || (a[major] === b[major] && a[minor] > b[minor]) ? -1 : 1);
    return {
        /** The values that `apply` needs, from a request's query. One row more than a page tells if another follows. */
        read(query) {
            const position = query.cursor === undefined ? [] : pattern.exec(query.cursor);
            if (!position) throw invalidFields({ cursor: 'Pagina non valida: ricarica l’elenco' });
            return { rowLimit: pageSizeOf(query) + 1, beforeMajor: position[1], beforeMinor: position[2] };
        },
        apply: (query, { rowLimit, beforeMajor, beforeMinor }) =>
            query
                .$if(Boolean(beforeMajor), (q) =>
                    q.where(sql`(${sql.ref(columns[0])}, ${sql.ref(columns[1])}) < (${beforeMajor}, ${beforeMinor})`),
                )
                .orderBy(columns[0], 'desc')
                .orderBy(columns[1], 'desc')
                .limit(opaqueInteger(rowLimit)),
        merge: (lists) => lists.flat().sort(compareRows),
        page(rows, { rowLimit }, present) {
            const items = rows.slice(0, rowLimit - 1);
            const last = items.at(-1);
            const nextCursor = rows.length >= rowLimit ? `${last[major]}_${last[minor]}` : null;
            return { items: items.map(present), nextCursor };
        },
    };
}

const PAGE_ROWS = 500;

/**
 * Turns `build(db, slots)` into a generator of all its rows, a page at a time, along the unique `order` of an index.
 * Only one page is in memory, and other work has its turn between one and the next.
 */
export function everyPage(order, build) {
    const columns = sql.join(order.map((name) => sql.ref(name)));
    const positionOf = (row) =>
        Object.fromEntries(order.map((name, place) => [`after${place}`, row[name.split('.').at(-1)]]));
    const pageAfter = manyRows((db, slots) =>
        build(db, slots)
            .$if('after0' in slots, (query) =>
                query.where(sql`(${columns}) > (${sql.join(order.map((_, place) => slots[`after${place}`]))})`),
            )
            .orderBy(columns)
            .limit(sql.lit(PAGE_ROWS)),
    );
    return async function* (db, values) {
        let rows = await pageAfter(db, values);
        while (rows.length > 0) {
            yield rows;
            if (rows.length < PAGE_ROWS) return;
            await nextTurn();
            rows = await pageAfter(db, { ...values, ...positionOf(rows.at(-1)) });
        }
    };
}
