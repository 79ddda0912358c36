import { sumOf } from '../records.js';
import { sumNamed } from '../totals.js';
import { COST_CATEGORIES } from '../vocabulary.js';
import { causesOf, forecastsOf } from './forecast.js';
import { hoursCostOf } from './hours.js';
import { workOf } from './productivity.js';
import { percent, ratio } from './ratio.js';
import { isCompletedBy, unitsDoneOf } from './time.js';

const FORECAST_TOLERANCE_PCT = 102;
export const BUDGET_WARNING_SHARE_PCT = 90;

// Thresholds are compared by cross-multiplying integers, never on a rounded percentage.
export const budgetSeverityOf = ({ budgetCents, thresholds, completedOn }, actualCents) => {
    if (actualCents <= 0) return null;
    const limit = budgetCents * thresholds.budgetPct;
    // A completed job has nothing left to spend, so being at or near its budget is no danger.
    if (completedOn) return actualCents * 100 > limit ? 'critical' : null;
    if (actualCents * 100 >= limit) return 'critical';
    return actualCents * 1000 >= limit * (BUDGET_WARNING_SHARE_PCT / 10) ? 'warning' : null;
};

export const isBelowMinimumMargin = ({ revenueCents, thresholds }, marginCents) =>
    marginCents * 100 < revenueCents * thresholds.marginMinPct;

export const isForecastOverBudget = ({ budgetCents, thresholds }, forecastCostCents) =>
    forecastCostCents * 100 > budgetCents * Math.max(FORECAST_TOLERANCE_PCT, thresholds.budgetPct);

export const targetMarginOf = ({ revenueCents, budgetCents }) => revenueCents - budgetCents;

/** Today's margin and the forecast one, from their two costs. */
export const marginsOf = ({ revenueCents }, { actualCents, forecastCostCents }) => ({
    marginCents: revenueCents - actualCents,
    marginPct: percent(revenueCents - actualCents, revenueCents),
    forecastMarginCents: revenueCents - forecastCostCents,
    forecastMarginPct: percent(revenueCents - forecastCostCents, revenueCents),
});

const [billed, compared, unforeseen] = ['billedCents', 'comparedCents', 'unforeseenCents'].map(sumNamed);

const CATEGORY_ROWS = COST_CATEGORIES.map((category) => {
    const [actual, expected, variance, orderVariance, quoted, againstQuote] = [
        'actualCents',
        'expectedCents',
        'varianceCents',
        'orderVarianceCents',
        'quotedCents',
        'againstQuoteCents',
    ].map((figure) => sumNamed(`${category}.${figure}`));
    return (total, hours, plannedHoursCents) => {
        const isLabour = category === 'labour';
        const actualCents = actual(total) + (isLabour ? hours.actualCents : 0);
        const varianceCents = variance(total) + (isLabour ? hours.varianceCents : 0);
        const hasPlannedHours = isLabour && plannedHoursCents > 0;
        return {
            category,
            budgetCents: null,
            actualCents,
            estimatedCents: actualCents - varianceCents,
            expectedCents: expected(total),
            varianceCents,
            orderVarianceCents: orderVariance(total),
            quotedCents: quoted(total) + (hasPlannedHours ? plannedHoursCents : 0),
            withoutQuoteCents:
                actualCents + expected(total) - againstQuote(total) - (hasPlannedHours ? hours.actualCents : 0),
            forecastCostCents: null,
        };
    };
});

const perUnitOf = ({ plannedUnits, plannedHours, budgetCents }, { units, seconds }, costCents) => {
    const centsEach = (cents, count) => (count === 0 ? null : Math.round(cents / count));
    return {
        plannedHours: plannedHours === 0 ? null : ratio(plannedHours, plannedUnits),
        hours: seconds === 0 ? null : ratio(seconds / 3600, units),
        budgetCents: centsEach(budgetCents, plannedUnits),
        costCents: centsEach(costCents, units),
    };
};

/** Every Economic figure, wherever it is shown. `total` is the result of `totalOf`. */
export const economicOf = (project, total, today) => {
    const { revenueCents, budgetCents, categoryBudgets, plannedHours, hourlyCostCents } = project;
    const isCompleted = isCompletedBy(project, today);
    const work = workOf(total);
    const hours = hoursCostOf(project, work);
    const plannedHoursCents = Math.round(plannedHours * (hourlyCostCents ?? 0));
    const byCategory = CATEGORY_ROWS.map((rowOf) => rowOf(total, hours, plannedHoursCents));
    const forecasts = forecastsOf(project, byCategory, isCompleted);
    for (const [index, row] of categoryBudgets ? byCategory.entries() : []) {
        row.budgetCents = forecasts[index].budgetCents;
        row.forecastCostCents = forecasts[index].costCents;
    }

    const ofAll = (name) => sumOf(byCategory, (row) => row[name]);
    const [actualCents, expectedCents] = [ofAll('actualCents'), ofAll('expectedCents')];
    const forecastCostCents = sumOf(forecasts, ({ costCents }) => costCents);
    const margins = marginsOf(project, { actualCents, forecastCostCents });
    const earnedCents = ratio(budgetCents * unitsDoneOf(project, work.units), project.plannedUnits);
    const labour = byCategory.find((row) => row.category === 'labour');
    return {
        revenueCents,
        budgetCents,
        actualCents,
        estimatedCents: ofAll('estimatedCents'),
        expectedCents,
        varianceCents: ofAll('varianceCents'),
        orderVarianceCents: ofAll('orderVarianceCents'),
        coveredCents: sumOf(forecasts, ({ coveredCents }) => coveredCents),
        hoursCostCents: hours.actualCents,
        budgetUsedPct: percent(actualCents, budgetCents),
        budgetLeftCents: budgetCents - actualCents,
        availableCents: budgetCents - actualCents - expectedCents,
        forecastCostCents,
        ...margins,
        targetMarginCents: targetMarginOf(project),
        gapCents: budgetCents - forecastCostCents,
        causes: causesOf(forecasts, byCategory, hours, isCompleted),
        earlyNotice:
            isForecastOverBudget(project, forecastCostCents) ||
            isBelowMinimumMargin(project, margins.forecastMarginCents),
        costPerformance: earnedCents === null || actualCents <= 0 ? null : earnedCents / actualCents,
        byCategory,
        estimateCoveragePct: percent(compared(total), billed(total)),
        unquotedCents: billed(total) - compared(total) - unforeseen(total),
        unforeseenCents: unforeseen(total),
        labourMissing: work.seconds > 0 && !hourlyCostCents && labour.actualCents <= 0,
        perUnit: isCompleted ? perUnitOf(project, work, forecastCostCents) : null,
    };
};
