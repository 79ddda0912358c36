// An entry between its three forms: the row, the domain's entry, and the API's answer.
import { isOrder, isUnforeseen, lineOf } from '../../domain/costLines.js';
import { contentOf } from '../../domain/entries.js';
import { KIND_RULES } from '../../domain/entryKinds/index.js';
import { listedFiguresOf } from '../../domain/purchases.js';
import { changesBetween, pick } from '../../domain/records.js';
import { entrySearchTextOf } from '../../domain/search.js';
import { actorOf } from '../account/queries.js';

const COMMON_COLUMNS = ['id', 'projectId', 'seq', 'kind', 'date', 'authorId', 'version', 'createdAt', 'updatedAt'];

/** The columns that cannot be recomputed. */
export const ENTRY_SOURCE_COLUMNS = [...COMMON_COLUMNS, 'parentId', 'fields'];

const PARENT_FIELDS = ['description', 'supplier', 'documentNumber', 'estimatedCents', 'actualCents', 'credit'];

const NO_AMOUNTS = { actualCents: 0, estimatedCents: 0, expectedCents: 0, overrunCents: 0 };

/** The columns that serve filters and sums, for an entry from `withShares`. */
export function derivedColumnsOf(entry) {
    const { category = null, direction = null } = entry;
    const isCost = entry.kind === 'cost';
    return {
        category,
        direction,
        line: isCost ? (entry.purchase?.isClosed ? 'closed' : lineOf(entry)) : null,
        unforeseen: Number(isCost && isUnforeseen(entry)),
        ...(isCost ? listedFiguresOf(entry) : NO_AMOUNTS),
        searchText: entrySearchTextOf(entry),
    };
}

/** A field at its default is not stored. */
export function rowOf(entry) {
    const { date, parentId = null, ...fields } = contentOf(entry);
    return {
        parentId,
        fields: JSON.stringify(changesBetween(KIND_RULES[entry.kind].defaults ?? {}, fields)),
        ...pick(entry, COMMON_COLUMNS),
        ...derivedColumnsOf(entry),
    };
}

const fieldsIn = (kind, text) => Object.assign({}, KIND_RULES[kind].defaults, JSON.parse(text));

/** The entry with its kind's fields beside the common ones. */
export const entryFrom = (row) =>
    Object.assign(
        pick(row, COMMON_COLUMNS),
        { authorName: row.authorName },
        fieldsIn(row.kind, row.fields),
        row.kind === 'cost' && { parentId: row.parentId },
    );

const costFiguresOf = (row, cost) => ({
    varianceCents: row.actualCents - row.estimatedCents,
    overrunCents: row.overrunCents,
    parent: row.parentFields ? pick(fieldsIn('cost', row.parentFields), PARENT_FIELDS) : null,
    ...(isOrder(cost) && { openCents: row.expectedCents, closed: row.line === 'closed' }),
});

/** Takes a row with its `authorName` and `parentFields`. */
export function presentEntry(row) {
    const entry = entryFrom(row);
    const { id, projectId, kind, version, createdAt, updatedAt } = entry;
    const [authorId, authorName] = actorOf(row.authorId, row.authorName);
    return Object.assign(
        { id, projectId, kind, version, authorId, authorName, createdAt, updatedAt },
        contentOf(entry),
        kind === 'cost' && costFiguresOf(row, entry),
    );
}
