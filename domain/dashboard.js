import { addDays } from './dates.js';
import { moneyFiguresOf } from './kpis/economic.js';
import { kpisOf } from './kpis/index.js';
import { scheduleOf } from './kpis/time.js';
import { cashSeriesOf, marginSeriesOf } from './series.js';
import { daysUpTo, sumNamed, totalOf } from './totals.js';
import { ENTRY_KINDS } from './vocabulary.js';

const TREND_DAYS = 7;

const TILE_FIGURES = {
    time: 'timePct',
    economic: 'marginCents',
    productivity: 'indexPct',
    safety: 'index',
    cash: 'balanceCents',
};

const kpisWithTrends = (project, days, today) => {
    const weekAgo = addDays(today, -TREND_DAYS);
    const kpis = kpisOf(project, days, today);
    const earlier = kpisOf(project, daysUpTo(days, weekAgo), weekAgo);
    for (const [name, figure] of Object.entries(TILE_FIGURES)) {
        const [now, before] = [kpis[name][figure], earlier[name][figure]];
        kpis[name].trend = now === null || before === null ? null : now - before;
    }
    return kpis;
};

const entryCountsOf = (total) => Object.fromEntries(ENTRY_KINDS.map((kind) => [kind, sumNamed(kind)(total)]));

export const dashboardOf = ({ project, days, today }) => ({
    today,
    kpis: kpisWithTrends(project, days, today),
    charts: { margin: marginSeriesOf(project, days, today), cash: cashSeriesOf(days, today) },
    entryCounts: entryCountsOf(totalOf(days)),
});

/** What a project's card shows. `totals` is `{ actualCents, estimatedCents, expectedCents }`. */
export const cardFiguresOf = ({ project, totals, today }) => {
    const { marginPct, forecastMarginPct } = moneyFiguresOf(project, totals, today);
    return { timePct: scheduleOf(project, today).timePct, marginPct, forecastMarginPct };
};
