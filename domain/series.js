import { addDays, addMonths, earlierOf, laterOf, monthOf, weekStartOf } from './dates.js';
import { addAmounts, noAmounts } from './standing.js';

/** Planned and actual margin at each month's end, with today's revenue: the last point is the tile's margin. */
export const marginSeriesOf = (project, days, today) => {
    const booked = days.filter((day) => day.sums.bookedLines);
    const { startDate, dueDate, revenueCents } = project;
    const firstMonth = monthOf(earlierOf(startDate, booked[0]?.date ?? startDate));
    const lastDate = [booked.at(-1)?.date ?? startDate, earlierOf(today, dueDate), startDate].reduce(laterOf);
    const running = noAmounts();
    const series = [];
    let next = 0;
    for (let month = firstMonth; month <= monthOf(lastDate); month = addMonths(month, 1)) {
        for (; booked[next]?.date.startsWith(month); next++) {
            Object.values(booked[next].costs).reduce(addAmounts, running);
        }
        series.push({
            month,
            plannedCents: revenueCents - running.estimatedCents,
            actualCents: revenueCents - running.actualCents,
        });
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
    const moved = days.filter((day) => day.counts.cash && day.date <= today);
    const series = [];
    let balanceCents = 0;
    let weekStart = moved.length > 0 && weekStartOf(moved[0].date);
    for (let next = 0; next < moved.length;) {
        const nextWeekStart = addDays(weekStart, 7);
        for (; moved[next]?.date < nextWeekStart; next++) {
            balanceCents += (moved[next].sums.inCents ?? 0) - (moved[next].sums.outCents ?? 0);
        }
        series.push({ weekStart, balanceCents });
        weekStart = nextWeekStart;
    }
    return series;
};
