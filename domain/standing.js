import { safetyIndexOf } from './kpis/safety.js';
import { daysAfter, sumNamed, totalOf } from './totals.js';
import { COST_CATEGORIES } from './vocabulary.js';

const [billed, quoted, unforeseen] = ['billedCents', 'quotedCents', 'unforeseenCents'].map(sumNamed);
const [units, seconds, cashIn, cashOut] = ['units', 'seconds', 'inCents', 'outCents'].map(sumNamed);

const CATEGORY_ROWS = COST_CATEGORIES.map((category) => {
    const [actual, estimated, expected] = ['actualCents', 'estimatedCents', 'expectedCents'].map((amount) =>
        sumNamed(`${category}.${amount}`),
    );
    return (total) => ({
        category,
        actualCents: actual(total),
        estimatedCents: estimated(total),
        expectedCents: expected(total),
        varianceCents: actual(total) - estimated(total),
    });
});

/** The sums that the five KPIs start from. Costs count whatever their date; work and cash only up to today. */
export const standingOf = (days, today) => {
    const total = totalOf(days);
    const upcoming = totalOf(daysAfter(days, today));
    const soFar = (sum) => sum(total) - sum(upcoming);
    return {
        byCategory: CATEGORY_ROWS.map((rowOf) => rowOf(total)),
        billedCents: billed(total),
        quotedCents: quoted(total),
        unforeseenCents: unforeseen(total),
        units: soFar(units),
        seconds: soFar(seconds),
        inCents: soFar(cashIn),
        outCents: soFar(cashOut),
        safetyIndex: safetyIndexOf(days, today),
    };
};
