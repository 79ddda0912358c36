import { contentOf, ENTRY_DEFAULTS } from '../../domain/entries.js';
import { actionToChange } from '../../domain/permissions.js';
import { inOrderOfCounting, purchaseIdOf } from '../../domain/purchases.js';
import { changesBetween } from '../../domain/records.js';
import { check } from '../../domain/schemas/check.js';
import { requirePermission } from '../access/check.js';
import { needs } from '../access/guardRoutes.js';
import { searchSlotsOf } from '../db/search.js';
import { found } from '../errors.js';
import { entryFilters } from '../http/filters.js';
import { queryOf } from '../http/input.js';
import { costTotalsOf } from './costTotals.js';
import { replayMove } from './move.js';
import { entryPages, findEntryRow, listEntries, purchaseRows, recentPurchaseRows } from './queries.js';
import { entryFrom, presentEntry } from './rows.js';
import { addEntry, dropEntry, editEntry, invoiceOrder, replayEntry, replayInvoice, usesOfSentId } from './writes.js';

const LINE_FILTERS = { unforeseen: { unforeseen: 1 }, variance: { varying: true }, expected: { openOrders: true } };

function filtersOf(query) {
    const { kind, line, q, ...plain } = check(entryFilters, query);
    return {
        ...plain,
        ...(kind === 'cost' ? { onlyCosts: true } : { kind }),
        ...(LINE_FILTERS[line] ?? { line }),
        ...searchSlotsOf(q),
    };
}

async function listProjectEntries(context) {
    const { db, project, request } = context;
    const query = queryOf(request);
    const filters = filtersOf(query);
    const page = entryPages.read(query);
    const rows = await listEntries(db, { projectId: project.id, ...filters, ...page });
    const totals = filters.onlyCosts && !query.cursor && (await costTotalsOf(context, filters));
    return { ...entryPages.page(rows, page, presentEntry), ...totals };
}

async function showPurchase({ db, target }) {
    const rows = await purchaseRows(db, { id: purchaseIdOf(found(target)) });
    return { lines: rows.sort(inOrderOfCounting).map(presentEntry) };
}

// Devices keep this for each job, so a line leaves out what is at its default.
async function listRecentPurchases({ db, project }) {
    const rows = await recentPurchaseRows(db, { projectId: project.id });
    const brief = (cost) => ({ id: cost.id, ...changesBetween(ENTRY_DEFAULTS.cost, contentOf(cost)) });
    return { teamId: project.teamId, lines: rows.sort(inOrderOfCounting).map(entryFrom).map(brief) };
}

const target = (context) => findEntryRow(context, context.params.entryId);

const requireChangeable = (context) =>
    requirePermission(context, actionToChange(found(context.target), context.caller.id));

export function entryRoutes(app) {
    const entries = '/projects/:projectId/entries';
    const entry = `${entries}/:entryId`;
    const reading = (rules) => needs('project', 'project.read', rules);
    const adding = (rules) => needs('project', 'entry.create', rules);
    const changing = (rules) => needs('project', 'entry.changeOwn', { target, guard: requireChangeable, ...rules });

    app.get(entries, reading(), listProjectEntries);
    app.post(entries, adding({ target: usesOfSentId, replay: replayEntry }), addEntry);
    app.get(entry, reading({ target }), (context) => presentEntry(found(context.target)));
    app.patch(entry, changing({ replay: replayMove }), editEntry);
    app.delete(entry, changing(), dropEntry);
    app.get(`${entry}/purchase`, reading({ target }), showPurchase);
    app.post(
        `${entry}/invoice`,
        adding({ target, replay: replayInvoice, guard: (context) => found(context.target) }),
        invoiceOrder,
    );
    app.get('/projects/:projectId/recent-purchases', reading(), listRecentPurchases);
}
