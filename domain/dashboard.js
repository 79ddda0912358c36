import { addDays, monthOf } from './dates.js';
import { ENTRY_KINDS } from './entryKinds/index.js';
import { clockOf, historyAsOf } from './history.js';
import { marginsOf } from './kpis/economic.js';
import { kpisOf } from './kpis/index.js';
import { scheduleOf } from './kpis/time.js';
import { pick } from './records.js';
import { cashSeriesOf, marginSeriesOf } from './series.js';
import { namedSumsOf, sumNamed, totalOf } from './totals.js';

const TREND_DAYS = 7;

const TRENDS = [
    ['time', 'trend', 'timePct'],
    ['economic', 'trend', 'marginCents'],
    ['economic', 'forecastTrend', 'forecastMarginCents'],
    ['productivity', 'trend', 'indexPct'],
    ['safety', 'trend', 'index'],
    ['cash', 'trend', 'balanceCents'],
];

const kpisWithTrends = (history) => {
    const weekAgo = historyAsOf(history, addDays(history.today, -TREND_DAYS));
    const [kpis, earlier] = [history, weekAgo].map(({ project, days, today }) => kpisOf(project, days, today));
    for (const [name, trend, figure] of TRENDS) {
        const [now, before] = [kpis[name][figure], earlier[name][figure]];
        kpis[name][trend] = now === null || before === null || history.project.archivedOn ? null : now - before;
    }
    return kpis;
};

const entryCountsOf = (total) => Object.fromEntries(ENTRY_KINDS.map((kind) => [kind, sumNamed(kind)(total)]));

export const dashboardOf = (history) => {
    const { days, today } = history;
    const total = totalOf(days, today);
    return {
        today,
        kpis: kpisWithTrends(history),
        charts: { margin: marginSeriesOf(history), cash: cashSeriesOf(days, today) },
        entryCounts: entryCountsOf(total),
        costMonths: [...new Set(days.filter(sumNamed('cost')).map(({ date }) => monthOf(date)))],
        sums: namedSumsOf(total),
    };
};

/** What a project's card shows besides its own fields. */
export const cardFiguresOf = ({ project, outline, today }) => ({
    timePct: scheduleOf(project, clockOf(project, today)).timePct,
    ...pick(marginsOf(project, outline), ['marginPct', 'forecastMarginPct', 'forecastMarginCents']),
    ...pick(outline, ['gapCents', 'earlyNotice', 'balanceCents']),
});
