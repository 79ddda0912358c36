import { sql } from 'kysely';
import { ENTRY_KINDS } from '../../domain/entryKinds/index.js';
import { LISTED_AMOUNTS } from '../../domain/purchases.js';
import { entryWithoutAmounts } from '../../domain/withoutAmounts.js';
import { nameOf } from '../account/queries.js';
import { everyPage, keyset } from '../db/paging.js';
import { command, countAs, deleteBy, manyRows, oneRow, updateById } from '../db/queries.js';
import { isSearch, matchesSearch } from '../db/search.js';
import { ENTRY_SOURCE_COLUMNS, entryFrom } from './rows.js';

const OVERRUNS_SHOWN = 5;
const RECENT_LINES = 100;
const OPEN_ORDERS_OFFERED = 200;

export const updateEntry = updateById('entries');
export const removeEntry = deleteBy('entries', 'id');

const SHOWN_COLUMNS = [...ENTRY_SOURCE_COLUMNS, ...LISTED_AMOUNTS, 'overrunCents', 'line'];

const entries = (db) =>
    db
        .selectFrom('entries')
        .select(SHOWN_COLUMNS.map((column) => `entries.${column}`))
        .select(nameOf('entries.authorId', 'authorName'))
        .select((eb) =>
            eb
                .selectFrom('entries as parents')
                .select('parents.fields')
                .whereRef('parents.id', '=', 'entries.parentId')
                .as('parentFields'),
        );

const entryRow = oneRow((db, { id, projectId }) => entries(db).where('id', '=', id).where('projectId', '=', projectId));

/** Gives nothing for no id. */
export const findEntryRow = async ({ db, project }, id) => id && entryRow(db, { id, projectId: project.id });

export async function findEntry(context, id) {
    const row = await findEntryRow(context, id);
    return row && entryFrom(row);
}

/** The rows of the purchases whose ids are `ids`, a value or a subquery: the parents, and the lines that point to them. */
const ofPurchases = (select, operator, ids) =>
    select.where('id', operator, ids).unionAll(select.where('parentId', operator, ids));

export const purchaseRows = manyRows((db, { id }) => ofPurchases(entries(db), '=', id));

/** The purchase's lines, if it is in this project. */
export const purchaseLinesOf = async ({ db, project }, id) =>
    (await purchaseRows(db, { id })).filter(({ projectId }) => projectId === project.id).map(entryFrom);

/** Every use of an id so far, in any project: by an entry, or by one that was deleted or moved away. */
export const usesOfId = manyRows((db, { id }) =>
    db
        .selectFrom('spentIds')
        .select('projectId')
        .where('id', '=', id)
        .unionAll(db.selectFrom('entries').select('projectId').where('id', '=', id)),
);

export const spendId = command((db, row) =>
    db
        .insertInto('spentIds')
        .values(row)
        .onConflict((clash) => clash.doNothing()),
);

// Costs, open orders and the other kinds each have a partial index, used only when the query spells out its condition.
const ofKind = (query, { kind, onlyCosts, openOrders, hidesAmounts }) =>
    query
        .$if(Boolean(hidesAmounts), (narrowed) =>
            narrowed.where(
                'kind',
                'in',
                ENTRY_KINDS.filter((name) => entryWithoutAmounts({ kind: name })),
            ),
        )
        .$if(Boolean(openOrders), (narrowed) => narrowed.where('line', '=', sql.lit('expected')))
        .$if(Boolean(onlyCosts && !openOrders), (narrowed) => narrowed.where('kind', '=', sql.lit('cost')))
        .$if(Boolean(kind), (narrowed) =>
            narrowed.where('kind', '!=', sql.lit('cost')).where('kind', '=', sql`cast(${kind} as text)`),
        );

const matching = (query, { projectId, authorId, category, line, unforeseen, varying, direction, from, to, ...slots }) =>
    ofKind(query, slots)
        .where((eb) => eb.and({ projectId, authorId, category, unforeseen, direction }))
        .$if(Boolean(line), (narrowed) => narrowed.where('line', '=', sql`cast(${line} as text)`))
        .$if(Boolean(varying), (narrowed) => narrowed.whereRef('actualCents', '!=', 'estimatedCents'))
        .$if(Boolean(from), (narrowed) => narrowed.where('date', '>=', from))
        .$if(Boolean(to), (narrowed) => narrowed.where('date', '<=', to))
        .$if(isSearch(slots), (narrowed) => narrowed.where(matchesSearch('entries', slots)));

export const entryPages = keyset(['entries.date', 'entries.seq'], { pattern: /^(\d{4}-\d\d-\d\d)_(\d{1,15})$/ });

export const listEntries = manyRows((db, slots) => entryPages.apply(matching(entries(db), slots), slots));

export const everyEntryPage = everyPage(['date', 'seq'], (db, slots) => matching(entries(db), slots));

/** The lines, of any date, that point to these costs. */
export const linesLinkedTo = (db, costs) =>
    db
        .selectFrom('entries')
        .selectAll()
        .where(
            'parentId',
            'in',
            costs.map(({ id }) => id),
        )
        .execute();

/** Whole purchases: those of the latest cost lines, and the open orders. */
export const recentPurchaseRows = manyRows((db, { projectId }) => {
    const latest = (kinds, rowLimit) => {
        const purchaseIds = db.selectFrom('entries').select((eb) => eb.fn.coalesce('parentId', 'id').as('purchaseId'));
        const page = entryPages.apply(matching(purchaseIds, { projectId, ...kinds }), { rowLimit });
        return db.selectFrom(page.as('page')).select('purchaseId');
    };
    const ids = latest({ onlyCosts: true }, RECENT_LINES).union(latest({ openOrders: true }, OPEN_ORDERS_OFFERED));
    return ofPurchases(db.selectFrom('entries').select(ENTRY_SOURCE_COLUMNS), 'in', ids);
});

export const sumCosts = oneRow((db, slots) =>
    matching(db.selectFrom('entries'), slots)
        .select(countAs('count'))
        .select(LISTED_AMOUNTS.map((column) => sql`coalesce(sum(${sql.ref(column)}), 0)`.as(column))),
);

export const largestOverruns = manyRows((db, { projectId }) =>
    entries(db)
        .where('projectId', '=', projectId)
        .where('overrunCents', '>', sql.lit(0))
        .orderBy('overrunCents', 'desc')
        .orderBy('seq', 'desc')
        .limit(sql.lit(OVERRUNS_SHOWN)),
);
