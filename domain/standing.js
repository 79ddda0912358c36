import { safetyIndexOf } from './kpis/safety.js';
import { COST_CATEGORIES } from './vocabulary.js';

export const noAmounts = () => ({ actualCents: 0, estimatedCents: 0, expectedCents: 0 });

export const addAmounts = (target, amounts) => {
    target.actualCents += amounts.actualCents ?? 0;
    target.estimatedCents += amounts.estimatedCents ?? 0;
    target.expectedCents += amounts.expectedCents ?? 0;
    return target;
};

/** The sums that the five KPIs start from. Costs count whatever their date; work and cash only up to today. */
export const standingOf = (days, today) => {
    const costs = Object.fromEntries(COST_CATEGORIES.map((category) => [category, noAmounts()]));
    const billed = { billedCents: 0, quotedCents: 0, unforeseenCents: 0 };
    const done = { units: 0, seconds: 0, inCents: 0, outCents: 0 };
    for (const { date, sums, costs: costsOfDay } of days) {
        for (const category in costsOfDay) addAmounts(costs[category], costsOfDay[category]);
        billed.billedCents += sums.billedCents ?? 0;
        billed.quotedCents += sums.quotedCents ?? 0;
        billed.unforeseenCents += sums.unforeseenCents ?? 0;
        if (date > today) continue;
        done.units += sums.units ?? 0;
        done.seconds += sums.seconds ?? 0;
        done.inCents += sums.inCents ?? 0;
        done.outCents += sums.outCents ?? 0;
    }
    return { costs, ...billed, ...done, safetyIndex: safetyIndexOf(days, today) };
};
