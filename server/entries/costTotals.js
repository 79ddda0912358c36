// The totals under a list of costs, on screen and on paper.
import { hoursLineOf, withHoursLine } from '../../domain/history.js';
import { LISTED_AMOUNTS, purchasesIn, withShares } from '../../domain/purchases.js';
import { pick, sumOf } from '../../domain/records.js';
import { isSearch } from '../db/search.js';
import { figuresOf, historyOf } from '../projects/days.js';
import { everyEntryPage, linesLinkedTo, sumCosts } from './queries.js';
import { derivedColumnsOf, entryFrom, presentEntry } from './rows.js';

/** Hours are a labour cost with no document, so they match no search and no sort of line. */
async function hoursLineUnder(
    context,
    { category = 'labour', line, openOrders, unforeseen, varying, from, to, ...slots },
) {
    if (category !== 'labour' || line || openOrders || unforeseen || isSearch(slots)) return null;
    const hoursLine = hoursLineOf(await historyOf(context), { from, to });
    return varying && !hoursLine?.varianceCents ? null : hoursLine;
}

/** For all costs or one category's, the project's own totals spare a pass over every line. */
export async function costTotalsOf(context, filters) {
    const { db, project } = context;
    const { onlyCosts, category, ...narrower } = filters;
    const hoursLine = await hoursLineUnder(context, filters);
    if (Object.values(narrower).some(Boolean)) {
        return {
            totals: withHoursLine(await sumCosts(db, { projectId: project.id, ...filters }), hoursLine),
            hoursLine,
        };
    }
    const { sums, kpis } = await figuresOf(context);
    const figures = kpis.economic.byCategory.find((row) => row.category === category) ?? kpis.economic;
    const count = sums[category ? `${category}.lines` : 'cost'] ?? 0;
    return { totals: { count, ...pick(figures, LISTED_AMOUNTS) }, hoursLine };
}

/** Pages of a period's cost rows as they stood at its end: an order billed since is still open there. */
export async function* costPagesOf({ db, project, today }, { from, to }) {
    for await (const rows of everyEntryPage(db, { projectId: project.id, from, to, onlyCosts: true })) {
        const linked = purchasesIn(to < today ? (await linesLinkedTo(db, rows)).map(entryFrom) : []);
        yield rows.map((row) => {
            if (!linked.has(row.id)) return row;
            const lines = withShares([entryFrom(row), ...linked.get(row.id).filter(({ date }) => date <= to)]);
            return { ...row, ...derivedColumnsOf(lines.find(({ id }) => id === row.id)) };
        });
    }
}

/** For `jsonPiecesOf`. */
export async function costTableOf(context, period) {
    const hoursLine = await hoursLineUnder(context, period);
    const totals = { count: 0, actualCents: 0, estimatedCents: 0, expectedCents: 0 };
    async function* costs() {
        for await (const rows of costPagesOf(context, period)) {
            totals.count += rows.length;
            for (const name of LISTED_AMOUNTS) totals[name] += sumOf(rows, (row) => row[name]);
            yield rows.map(presentEntry);
        }
    }
    return { costs: costs(), hoursLine, costTotals: () => withHoursLine(totals, hoursLine) };
}
