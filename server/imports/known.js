// What the team already has that bears on a review: its projects, and some of its costs.
import { KIND_RULES } from '../../domain/entryKinds/index.js';
import { duplicateLookupsOf } from '../../domain/imports/duplicates.js';
import { identityOf, supplierLookupsOf } from '../../domain/imports/identity.js';
import { IMPORT_LIMITS } from '../../domain/imports/limits.js';
import { createLookup } from '../../domain/imports/lookup.js';
import { exactLookupOf } from '../../domain/imports/sought.js';
import { LIMITS } from '../../domain/limits.js';
import { pick } from '../../domain/records.js';
import { visibleParts } from '../access/feeds.js';
import { invalidFields } from '../errors.js';
import { largeBodyOf } from '../http/input.js';
import { listProjects, projectFrom, projectIdRows } from '../projects/queries.js';
import { costPage, importsVersionOf } from './queries.js';

const PAGE_ROWS = 200;
const STORED_AT_MOST = 6 * IMPORT_LIMITS.rows;
const LOOKUPS_AT_MOST = 20 * IMPORT_LIMITS.rows;
const PROJECT_FIELDS = ['id', 'name', 'client', 'status', 'startDate', 'dueDate', 'entriesUntil'];

async function* pagesOf({ db, giveWay }, list, filters, [major, minor]) {
    let rows = await list(db, { ...filters, rowLimit: PAGE_ROWS });
    yield rows;
    await giveWay();
    while (rows.length === PAGE_ROWS) {
        const last = rows.at(-1);
        rows = await list(db, { ...filters, rowLimit: PAGE_ROWS, beforeMajor: last[major], beforeMinor: last[minor] });
        yield rows;
        await giveWay();
    }
}

export async function visibleProjectsOf(context) {
    const projects = [];
    for await (const rows of pagesOf(context, listProjects, visibleParts(context)[0], ['createdAt', 'id'])) {
        projects.push(...rows.map((row) => pick(projectFrom(row), PROJECT_FIELDS)));
    }
    return projects;
}

const costFrom = ({ id, date, parentId, line, expectedCents, fields }, projectId) =>
    Object.assign({ id, projectId, kind: 'cost', date }, KIND_RULES.cost.defaults, JSON.parse(fields), {
        parentId,
        openCents: expectedCents,
        closed: line === 'closed',
    });

/** All that is told of a document in a project that the caller does not see: that the firm has it. */
const traceOf = ({ line, year, number, vat }) => ({
    projectId: null,
    kind: 'cost',
    date: `${year}-01-01`,
    ...KIND_RULES.cost.defaults,
    isUnseen: true,
    supplierVat: vat,
    documentNumber: number,
    credit: line === 'credit',
    actualCents: Number(line !== 'expected'),
});

/**
 * The costs filed under the `sought` lookups, each of those suppliers' last cost, and the open orders. It takes one pass
 * over the team's costs, which spares every other save an index.
 */
export async function storedCostsFor(context, projects, sought) {
    const visibleIds = new Set(projects.map(({ id }) => id));
    const [stored, matches, latest, linkedCounts] = [new Set(), createLookup(), new Map(), new Map()];

    function consider(cost, orders) {
        const identity = identityOf(cost);
        if (!visibleIds.has(cost.projectId))
            return sought.has(exactLookupOf(identity)) && stored.add(traceOf(identity));
        if (cost.parentId) linkedCounts.set(cost.parentId, (linkedCounts.get(cost.parentId) ?? 0) + 1);
        if (identity.line === 'expected' && !cost.closed && orders.length < LIMITS.pageSize) orders.push(cost);
        if (
            matches.add(
                duplicateLookupsOf(cost).filter((lookup) => sought.has(lookup)),
                cost,
            )
        )
            stored.add(cost);
        for (const lookup of supplierLookupsOf(identity)) {
            if (sought.has(lookup) && !(latest.get(lookup)?.date >= cost.date)) latest.set(lookup, cost);
        }
    }

    for (const { id: projectId } of await projectIdRows(context.db, { teamId: context.team.id })) {
        const orders = [];
        for await (const rows of pagesOf(context, costPage, { projectId }, ['date', 'seq'])) {
            for (const row of rows) consider(costFrom(row, projectId), orders);
            if (stored.size > STORED_AT_MOST)
                throw invalidFields({ rows: 'Troppi costi da confrontare: importa meno righe per volta' });
        }
        for (const order of orders) stored.add(Object.assign(order, { linkedCount: linkedCounts.get(order.id) ?? 0 }));
    }
    return [...new Set([...latest.values(), ...stored])];
}

export async function showKnown(context) {
    const { lookups } = largeBodyOf(context.request);
    if (!Array.isArray(lookups) || lookups.length > LOOKUPS_AT_MOST)
        throw invalidFields({ lookups: 'Elenco non valido' });
    // First, so that an import saved during the pass makes the version stale.
    const { version } = await importsVersionOf(context);
    const projects = await visibleProjectsOf(context);
    return { version, projects, stored: await storedCostsFor(context, projects, new Set(lookups)) };
}
