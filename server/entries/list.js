import { json } from 'node:stream/consumers';
import { check } from '../../domain/schemas/check.js';
import { seesEntryKind } from '../../domain/withoutAmounts.js';
import { amountsRefusal } from '../access/amounts.js';
import { searchSlotsOf } from '../db/search.js';
import { entryFilters } from '../http/filters.js';
import { queryOf } from '../http/input.js';
import { costTotalsOf } from './costTotals.js';
import { entryPages, listEntries } from './queries.js';
import { presentEntry } from './rows.js';

// From this many entries, a filter that has to look at each of them would hold up other requests.
const MANY_ENTRIES = 5000;

const LINE_FILTERS = { unforeseen: { unforeseen: 1 }, variance: { varying: true }, expected: { openOrders: true } };

function filtersOf(query, member) {
    const { kind, line, q, ...plain } = check(entryFilters, query);
    if (kind && !seesEntryKind(member, kind)) throw amountsRefusal();
    return {
        ...plain,
        hidesAmounts: kind || member.seesAmounts ? undefined : true,
        ...(kind === 'cost' ? { onlyCosts: true } : { kind }),
        ...(LINE_FILTERS[line] ?? { line }),
        ...searchSlotsOf(q),
    };
}

export async function entryListOf(context, { filters, page }) {
    const rows = await listEntries(context.db, { projectId: context.project.id, ...filters, ...page });
    const totals = filters.onlyCosts && !page.beforeMajor && (await costTotalsOf(context, filters));
    return { ...entryPages.page(rows, page, presentEntry), ...totals };
}

export function listProjectEntries(context) {
    const { project, request, longReads } = context;
    const query = queryOf(request);
    const wanted = { projectId: project.id, filters: filtersOf(query, context.member), page: entryPages.read(query) };
    const { kind, onlyCosts, ...narrower } = wanted.filters;
    const isLong = project.ledger.entryCount >= MANY_ENTRIES && Object.values(narrower).some(Boolean);
    return isLong ? longReads.answer(context, 'entryList', wanted).then(json) : entryListOf(context, wanted);
}
