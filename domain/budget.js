// A budget is one pool, `total`, or a pool for each category. Forecasts and covered overruns are worked out by pool.
import { sumOf } from './records.js';
import { COST_CATEGORIES } from './vocabulary.js';

export const WHOLE = 'total';

export const sumOfParts = (parts) => sumOf(Object.values(parts));

export const poolsOf = ({ categoryBudgets }) => (categoryBudgets ? COST_CATEGORIES : [WHOLE]);

export const budgetIn = (project, pool) =>
    pool === WHOLE ? project.budgetCents : (project.categoryBudgets[pool] ?? 0);

const rowsIn = (byCategory, pool) => byCategory.filter(({ category }) => pool === WHOLE || category === pool);

/** How far invoices, hours and open orders are from what was expected of them. */
export const overrunOf = (row) => row.varianceCents + row.orderVarianceCents;

export const committedOf = (row) => row.actualCents + row.expectedCents;

export const overrunIn = (byCategory, pool) => sumOf(rowsIn(byCategory, pool), overrunOf);

export const committedIn = (byCategory, pool) => sumOf(rowsIn(byCategory, pool), committedOf);

/** Takes `cents` out of `parts`, the largest first, and gives what it took of each. */
export const takenFromLargest = (parts, cents) => {
    let left = cents;
    const largestFirst = Object.entries(parts).sort(([, a], [, b]) => b - a);
    return Object.fromEntries(
        largestFirst.map(([name, part]) => {
            const taken = Math.min(left, Math.max(0, part));
            left -= taken;
            return [name, taken];
        }),
    );
};

export const withoutEmpty = (parts) => Object.fromEntries(Object.entries(parts).filter(([, cents]) => cents > 0));

/** The part of a pool's overrun that no raise of its budget has covered yet. */
export const uncoveredIn = ({ coveredOverruns }, byCategory, pool) =>
    Math.max(0, overrunIn(byCategory, pool) - (coveredOverruns[pool] ?? 0));

const coveredAfter = (before, after, byCategory, pool) => {
    const raise = budgetIn(after, pool) - budgetIn(before, pool);
    return Math.max(0, (before.coveredOverruns[pool] ?? 0) + Math.min(raise, uncoveredIn(before, byCategory, pool)));
};

/**
 * The covered overruns once the budget goes from `before` to `after`. A raise covers what has already overrun, which
 * would otherwise be counted in the new budget and again on top of it; lowering takes the cover back first.
 */
export const coversAfter = (before, after, byCategory) => {
    const byPool = (pools, centsIn) => Object.fromEntries(pools.map((pool) => [pool, centsIn(pool)]));
    if (before.categoryBudgets && after.categoryBudgets) {
        return withoutEmpty(byPool(COST_CATEGORIES, (pool) => coveredAfter(before, after, byCategory, pool)));
    }
    const pooled = { ...before, coveredOverruns: { [WHOLE]: sumOfParts(before.coveredOverruns) } };
    const cents = coveredAfter(pooled, after, byCategory, WHOLE);
    if (!after.categoryBudgets) return withoutEmpty({ [WHOLE]: cents });
    const overruns = byPool(COST_CATEGORIES, (pool) => overrunIn(byCategory, pool));
    return withoutEmpty(takenFromLargest(overruns, cents));
};
