import { addDays, addMonths, earlierOf, laterOf, monthOf, weekStartOf } from './dates.js';
import { daysUpTo, sumNamed } from './totals.js';

const [bookedLines, actual, estimated] = ['bookedLines', 'actualCents', 'estimatedCents'].map(sumNamed);
const [movements, cashIn, cashOut] = ['cash', 'inCents', 'outCents'].map(sumNamed);

/** Planned and actual margin at each month's end, with today's revenue: the last point is the tile's margin. */
export const marginSeriesOf = (project, days, today) => {
    const booked = days.filter(bookedLines);
    const { startDate, dueDate, revenueCents } = project;
    const firstMonth = monthOf(earlierOf(startDate, booked[0]?.date ?? startDate));
    const lastDate = [booked.at(-1)?.date ?? startDate, earlierOf(today, dueDate), startDate].reduce(laterOf);
    let [plannedCents, actualCents] = [revenueCents, revenueCents];
    const series = [];
    let next = 0;
    for (let month = firstMonth; month <= monthOf(lastDate); month = addMonths(month, 1)) {
        for (; booked[next]?.date.startsWith(month); next++) {
            plannedCents -= estimated(booked[next]);
            actualCents -= actual(booked[next]);
        }
        series.push({ month, plannedCents, actualCents });
    }
    return series;
};

/** The two levels drawn across the margin chart. */
export const marginGuidesOf = ({ revenueCents, budgetCents, forecastMarginCents }) => ({
    targetCents: revenueCents - budgetCents,
    forecastCents: forecastMarginCents,
});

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
