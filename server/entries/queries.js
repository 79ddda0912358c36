import { sql } from 'kysely';
import { amountsOf, isUnforeseen, lineOf, noAmounts, varianceOf } from '../../domain/costLines.js';
import { ENTRY_FIELDS } from '../../domain/entries.js';
import { credited, nameOf } from '../account/queries.js';
import { keyset } from '../db/paging.js';
import { command, countAs, deleteBy, insertInto, manyRows, oneRow, updateById } from '../db/queries.js';
import { matchesSearch, searchTextOf } from '../db/search.js';

const OVERRUNS_SHOWN = 5;

export const insertEntry = insertInto('entries');
export const updateEntry = updateById('entries');
export const removeEntry = deleteBy('entries', 'id');

export function rowOf(entry) {
    const { id, projectId, seq, kind, date, authorId, createdAt, updatedAt, category, direction } = entry;
    const isCost = kind === 'cost';
    return {
        ...{ id, projectId, seq, kind, date, authorId, createdAt, updatedAt, category, direction },
        line: isCost ? lineOf(entry) : null,
        unforeseen: Number(isCost && isUnforeseen(entry)),
        ...(isCost ? amountsOf(entry) : noAmounts()),
        varianceCents: isCost ? varianceOf(entry) : 0,
        searchText: searchTextOf(entry.description ?? entry.notes),
        fields: JSON.stringify(Object.fromEntries(ENTRY_FIELDS[kind].map((field) => [field, entry[field]]))),
    };
}

/** The entry with its kind's fields beside the common ones. */
export const entryFrom = ({ fields, ...row }) => Object.assign(row, fields && JSON.parse(fields));

/** Takes a row, or an entry with its `authorName`. */
export function presentEntry(stored) {
    const entry = entryFrom(stored);
    [entry.authorId, entry.authorName] = credited(entry.authorId, entry.authorName);
    entry.seq = undefined;
    return entry;
}

const COMMON_COLUMNS = ['id', 'projectId', 'seq', 'kind', 'date', 'authorId', 'createdAt', 'updatedAt', 'fields'];

const entries = (db) =>
    db
        .selectFrom('entries')
        .select(COMMON_COLUMNS.map((column) => `entries.${column}`))
        .select(nameOf('entries.authorId', 'authorName'));

const findEntryRow = oneRow((db, { id, projectId }) =>
    entries(db).where('id', '=', id).where('projectId', '=', projectId),
);

export async function findEntry({ db, project }, id) {
    const row = await findEntryRow(db, { id, projectId: project.id });
    return row && entryFrom(row);
}

/** Every use of an id so far, in any project: by an entry, by a deleted entry or by an invoice. */
export const usesOfId = manyRows((db, { id }) =>
    db
        .selectFrom('spentIds')
        .select(['projectId', 'orderId'])
        .where('id', '=', id)
        .unionAll(
            db
                .selectFrom('entries')
                .select(['projectId', sql`null`.as('orderId')])
                .where('id', '=', id),
        ),
);

export const spendId = command((db, row) =>
    db
        .insertInto('spentIds')
        .values(row)
        .onConflict((clash) => clash.doNothing()),
);

// Costs and the other kinds each have a partial index, which is used only when the query spells out its condition.
const ofKind = (query, { kind, onlyCosts }) =>
    onlyCosts
        ? query.where('kind', '=', sql.lit('cost'))
        : query.$if(Boolean(kind), (narrowed) =>
              narrowed.where('kind', '!=', sql.lit('cost')).where('kind', '=', sql`cast(${kind} as text)`),
          );

const matching = (query, { projectId, kind, onlyCosts, category, line, unforeseen, direction, from, to, pattern }) =>
    ofKind(query, { kind, onlyCosts })
        .where((eb) => eb.and({ projectId, category, line, unforeseen, direction }))
        .$if(Boolean(from), (narrowed) => narrowed.where('date', '>=', from))
        .$if(Boolean(to), (narrowed) => narrowed.where('date', '<=', to))
        .$if(Boolean(pattern), (narrowed) => narrowed.where(matchesSearch('entries', pattern)));

export const entryPages = keyset(['entries.date', 'entries.seq'], { pattern: /^(\d{4}-\d\d-\d\d)_(\d{1,15})$/ });

export const listEntries = manyRows((db, slots) => entryPages.apply(matching(entries(db), slots), slots));

export const allEntries = manyRows((db, slots) => matching(entries(db), slots).orderBy('date').orderBy('seq'));

export const sumCosts = oneRow((db, slots) =>
    matching(db.selectFrom('entries'), slots)
        .select(countAs('count'))
        .select(Object.keys(noAmounts()).map((column) => sql`coalesce(sum(${sql.ref(column)}), 0)`.as(column))),
);

export const largestOverruns = manyRows((db, { projectId }) =>
    entries(db)
        .where('projectId', '=', projectId)
        .where('varianceCents', '>', sql.lit(0))
        .orderBy('varianceCents', 'desc')
        .orderBy('seq', 'desc')
        .limit(sql.lit(OVERRUNS_SHOWN)),
);

export const entriesByAuthor = manyRows((db, { authorId }) =>
    entries(db)
        .innerJoin('projects', 'projects.id', 'entries.projectId')
        .select('projects.teamId')
        .where('authorId', '=', authorId)
        .orderBy('entries.createdAt'),
);
