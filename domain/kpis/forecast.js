// What a job will cost at completion, and why that differs from its budget.
// Not budget ÷ cost performance: joinery buys most materials before the first unit is fitted.
import { budgetIn, committedIn, committedOf, overrunIn, overrunOf, poolsOf, WHOLE } from '../budget.js';
import { largestOf, sumOf } from '../records.js';

/** For each pool of the budget: `{ pool, budgetCents, committedCents, coveredCents, overrunCents, costCents }`. */
export const forecastsOf = (project, byCategory, isCompleted) =>
    poolsOf(project).map((pool) => {
        const budgetCents = budgetIn(project, pool);
        const committedCents = committedIn(byCategory, pool);
        const seenCents = overrunIn(byCategory, pool);
        const coveredCents = Math.min(project.coveredOverruns[pool] ?? 0, Math.max(0, seenCents));
        const overrunCents = seenCents - coveredCents;
        // A saving on one total may yet be spent on something else; a category's is its own.
        const plannedCents = budgetCents + (pool === WHOLE ? Math.max(0, overrunCents) : overrunCents);
        const costCents = isCompleted ? committedCents : Math.max(committedCents, plannedCents);
        return { pool, budgetCents, committedCents, coveredCents, overrunCents, costCents };
    });

const varianceReasonOf = (row, hours) =>
    row.category === 'labour' && Math.abs(hours.varianceCents) * 2 > Math.abs(overrunOf(row)) ? 'hours' : 'variance';

const spendingReasonOf = (cents) => (cents > 0 ? 'committed' : 'unspent');

const causeInCategory = ({ budgetCents, overrunCents, costCents }, row, hours) => {
    const cents = costCents - budgetCents;
    const reason = cents === overrunCents ? varianceReasonOf(row, hours) : spendingReasonOf(cents);
    return { reason, category: row.category, cents };
};

const causesInWhole = ({ budgetCents, coveredCents, overrunCents, costCents }, byCategory, hours, isCompleted) => {
    const ofRow = (row) => ({ reason: varianceReasonOf(row, hours), category: row.category, cents: overrunOf(row) });
    const covered = { reason: 'covered', category: null, cents: -coveredCents };
    const overruns = isCompleted || overrunCents > 0 ? [...byCategory.map(ofRow), covered] : [];
    const cents = costCents - budgetCents - sumOf(overruns, (cause) => cause.cents);
    const category = cents > 0 ? largestOf(byCategory, committedOf).category : null;
    return [...overruns, { reason: spendingReasonOf(cents), category, cents }];
};

/** `[{ reason, category, cents }]`, which add up to the forecast cost less the budget. The largest towards that come first. */
export const causesOf = (forecasts, byCategory, hours, isCompleted) => {
    const causes =
        forecasts[0].pool === WHOLE
            ? causesInWhole(forecasts[0], byCategory, hours, isCompleted)
            : forecasts.map((forecast, index) => causeInCategory(forecast, byCategory[index], hours));
    const direction = Math.sign(sumOf(causes, ({ cents }) => cents)) || 1;
    return causes.filter(({ cents }) => cents !== 0).sort((a, b) => direction * (b.cents - a.cents));
};
