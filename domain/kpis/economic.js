import { amountsOf, sumOfAmounts } from '../costLines.js';
import { percent, ratio } from './ratio.js';
import { isCompletedBy, unitsDoneOf } from './time.js';

const FORECAST_TOLERANCE_PCT = 102;
export const BUDGET_WARNING_SHARE_PCT = 90;

// Thresholds are compared by cross-multiplying integers, never on a rounded percentage.
export const budgetSeverityOf = ({ budgetCents, thresholds }, actualCents) => {
    if (actualCents <= 0) return null;
    const limit = budgetCents * thresholds.budgetPct;
    if (actualCents * 100 >= limit) return 'critical';
    return actualCents * 1000 >= limit * (BUDGET_WARNING_SHARE_PCT / 10) ? 'warning' : null;
};

export const isBelowMinimumMargin = ({ revenueCents, thresholds }, marginCents) =>
    marginCents * 100 < revenueCents * thresholds.marginMinPct;

export const isForecastOverBudget = ({ budgetCents }, forecastCostCents) =>
    forecastCostCents * 100 > budgetCents * FORECAST_TOLERANCE_PCT;

/** Every figure that follows from the three totals: actual, its estimate, and what is ordered. */
export const moneyFiguresOf = (project, { actualCents, estimatedCents, expectedCents }, today) => {
    const { revenueCents, budgetCents } = project;
    const varianceCents = actualCents - estimatedCents;
    const committedCents = actualCents + expectedCents;
    // Not budget ÷ cost performance: joinery buys most materials before the first unit is fitted.
    const forecastCostCents = isCompletedBy(project, today)
        ? committedCents
        : Math.max(committedCents, budgetCents + Math.max(0, varianceCents));
    const marginCents = revenueCents - actualCents;
    const forecastMarginCents = revenueCents - forecastCostCents;
    return {
        revenueCents,
        budgetCents,
        actualCents,
        estimatedCents,
        expectedCents,
        varianceCents,
        marginCents,
        marginPct: percent(marginCents, revenueCents),
        budgetUsedPct: percent(actualCents, budgetCents),
        budgetLeftCents: budgetCents - actualCents,
        forecastCostCents,
        forecastMarginCents,
        forecastMarginPct: percent(forecastMarginCents, revenueCents),
        earlyNotice:
            isForecastOverBudget(project, forecastCostCents) || isBelowMinimumMargin(project, forecastMarginCents),
    };
};

export const economicOf = (project, standing, today) => {
    const { byCategory, billedCents, quotedCents, unforeseenCents } = standing;
    const totals = sumOfAmounts(byCategory);
    const labour = byCategory.find((row) => row.category === 'labour');
    const earnedCents = ratio(project.budgetCents * unitsDoneOf(project, standing.units), project.plannedUnits);
    return Object.assign(moneyFiguresOf(project, totals, today), {
        costPerformance: earnedCents === null || totals.actualCents <= 0 ? null : earnedCents / totals.actualCents,
        byCategory,
        estimateCoveragePct: percent(quotedCents, billedCents),
        unquotedCents: billedCents - quotedCents - unforeseenCents,
        unforeseenCents,
        labourMissing: standing.seconds > 0 && labour.actualCents <= 0,
    });
};

export const worstFirst = (byCategory) =>
    [...byCategory].sort((a, b) => b.varianceCents - a.varianceCents || b.actualCents - a.actualCents);

export const worstCategoryOf = (byCategory) => worstFirst(byCategory).find((row) => row.varianceCents > 0) ?? null;

export const sumOfCosts = (costs) => sumOfAmounts(costs.map(amountsOf));

/** The figures as they would be with the `added` cost lines saved and the `removed` ones gone. */
export const figuresAfter = (project, economic, { added, removed }, today) => {
    const [more, less] = [sumOfCosts(added), sumOfCosts(removed)];
    const totals = Object.fromEntries(
        Object.keys(more).map((name) => [name, economic[name] + more[name] - less[name]]),
    );
    return moneyFiguresOf(project, totals, today);
};
