import { actionToChange } from '../../domain/permissions.js';
import { check } from '../../domain/schemas/check.js';
import { requirePermission } from '../access/check.js';
import { needs } from '../access/guardRoutes.js';
import { searchPatternOf } from '../db/search.js';
import { found } from '../errors.js';
import { entryFilters } from '../http/filters.js';
import { queryOf } from '../http/input.js';
import { figuresOf } from '../projects/days.js';
import { entryPages, findEntry, listEntries, presentEntry, sumCosts } from './queries.js';
import { addEntry, dropEntry, editEntry, invoiceOrder, replayEntry, replayInvoice, usesOfSentId } from './writes.js';

function filtersOf(query) {
    const { kind, line, q, ...plain } = check(entryFilters, query);
    return {
        ...plain,
        ...(kind === 'cost' ? { onlyCosts: true } : { kind }),
        ...(line === 'unforeseen' ? { unforeseen: 1 } : { line }),
        pattern: searchPatternOf(q),
    };
}

/** With no filter but the kind, the project's own totals spare a pass over every cost. */
async function costTotalsOf(context, filters) {
    const { db, project } = context;
    const isNarrowed = Object.entries(filters).some(([name, value]) => name !== 'onlyCosts' && value);
    if (isNarrowed) return sumCosts(db, { projectId: project.id, ...filters });
    return { count: (await figuresOf(context)).entryCounts.cost, ...project.ledger.totals };
}

async function listProjectEntries(context) {
    const { db, project, request } = context;
    const query = queryOf(request);
    const filters = filtersOf(query);
    const page = entryPages.read(query);
    const rows = await listEntries(db, { projectId: project.id, ...filters, ...page });
    const totals = filters.onlyCosts && !query.cursor ? await costTotalsOf(context, filters) : undefined;
    return { ...entryPages.page(rows, page, presentEntry), totals };
}

const target = (context) => findEntry(context, context.params.entryId);

const requireChangeable = (context) =>
    requirePermission(context, actionToChange(found(context.target), context.caller.id));

export function entryRoutes(app) {
    const entries = '/projects/:projectId/entries';
    const changing = (rules) => needs('project', 'entry.changeOwn', { target, guard: requireChangeable, ...rules });

    app.get(entries, needs('project', 'project.read'), listProjectEntries);
    app.post(entries, needs('project', 'entry.create', { target: usesOfSentId, replay: replayEntry }), addEntry);
    app.get(`${entries}/:entryId`, needs('project', 'project.read', { target }), (context) =>
        presentEntry(found(context.target)),
    );
    app.patch(`${entries}/:entryId`, changing(), editEntry);
    app.delete(`${entries}/:entryId`, changing(), dropEntry);
    app.post(`${entries}/:entryId/invoice`, changing({ replay: replayInvoice }), invoiceOrder);
}
