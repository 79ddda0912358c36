import { projectAsOf } from './changeOrders.js';
import { addDays, addMonths, earlierOf, lastDayOfMonth, laterOf, monthOf, weekStartOf } from './dates.js';
import { economicOf } from './kpis/economic.js';
import { daysUpTo, sumNamed, totalOf } from './totals.js';

const [bookedLines, logs] = ['bookedLines', 'log'].map(sumNamed);
const [movements, cashIn, cashOut] = ['cash', 'inCents', 'outCents'].map(sumNamed);

const monthSpanOf = ({ project, days, changes, today }) => {
    const hasCosts = (day) => bookedLines(day) > 0 || (project.hourlyCostCents > 0 && logs(day) > 0);
    const reached = [days.find(hasCosts), days.findLast(hasCosts), changes.at(-1)].flatMap((item) => item?.date ?? []);
    const dates = [project.startDate, ...reached];
    return [dates.reduce(earlierOf), dates.reduce(laterOf, earlierOf(today, project.dueDate))].map(monthOf);
};

const pointOf = (month, { revenueCents, estimatedCents, marginCents, targetMarginCents, forecastMarginCents }) => ({
    month,
    plannedCents: revenueCents - estimatedCents,
    actualCents: marginCents,
    targetCents: targetMarginCents,
    forecastCents: forecastMarginCents,
});

/** The four margins as they stood at each month's end. The last point takes all that is left, so it equals the tile. */
export const marginSeriesOf = (history) => {
    const { project, days, changes, today } = history;
    const [firstMonth, lastMonth] = monthSpanOf(history);
    const series = [];
    let total;
    let next = 0;
    for (let month = firstMonth; month < lastMonth; month = addMonths(month, 1)) {
        const end = lastDayOfMonth(month);
        const from = next;
        while (days[next]?.date <= end) next++;
        total = totalOf(days.slice(from, next), today, total);
        series.push(pointOf(month, economicOf(projectAsOf(project, changes, end), total, end)));
    }
    return [...series, pointOf(lastMonth, economicOf(project, totalOf(days.slice(next), today, total), today))];
};

/** The balance at each week's end, from the first movement to the last one that already counts. */
export const cashSeriesOf = (days, today) => {
    const moved = daysUpTo(days, today).filter(movements);
    const series = [];
    let balanceCents = 0;
    let weekStart = moved.length > 0 && weekStartOf(moved[0].date);
    for (let next = 0; next < moved.length;) {
        const nextWeekStart = addDays(weekStart, 7);
        for (; moved[next]?.date < nextWeekStart; next++) {
            balanceCents += cashIn(moved[next]) - cashOut(moved[next]);
        }
        series.push({ weekStart, balanceCents });
        weekStart = nextWeekStart;
    }
    return series;
};
