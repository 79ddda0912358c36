// The rows that split a job's costs by category, and those that compare a completed job with its quote.
import { committedOf, overrunOf } from '../../../domain/budget';
import { NO_VALUE, showEuro, showNumber } from '../../../domain/display';
import { sumOf } from '../../../domain/records';
import { categoryNameOf } from '../entryKinds/cost';
import { t } from '../locales';
import { overrunToneOf, signedText } from './money';

export const isSplit = ({ byCategory }) => byCategory[0].budgetCents !== null;

/** The outcome of a completed job with a split budget already lists the same differences. */
export const needsCauses = (economic) => economic.causes.length > 0 && !(economic.perUnit && isSplit(economic));

/** Over its budget where it has one; otherwise over what was expected of its costs. */
const excessOf = (row) => (row.budgetCents === null ? overrunOf(row) : row.forecastCostCents - row.budgetCents);

const quoteText = ({ quotedCents }) => (quotedCents > 0 ? showEuro(quotedCents) : t('economic.noQuote'));

const isUsed = (row) => row.budgetCents || row.actualCents || row.expectedCents || row.quotedCents || overrunOf(row);

const worstFirst = (rows) =>
    rows.filter(isUsed).sort((a, b) => excessOf(b) - excessOf(a) || committedOf(b) - committedOf(a));

const amountsOf = (row, hasBudget) => [
    hasBudget ? ['budget', showEuro(row.budgetCents)] : ['quotes', quoteText(row)],
    ['spent', showEuro(row.actualCents)],
    ['expected', showEuro(row.expectedCents)],
    ...(hasBudget ? [['forecast', showEuro(row.forecastCostCents)]] : []),
];

const totalRowOf = (economic) => ({ ...economic, quotedCents: sumOf(economic.byCategory, (row) => row.quotedCents) });

/** `{ rows, total }`, worst first. Each has `name`, `figures` (`{ label, value }`), `excessCents` and `verdict`; a row also `bars`. */
export const categoryTableOf = (economic) => {
    const hasBudget = isSplit(economic);
    const used = worstFirst(economic.byCategory);
    const planOf = (row) => row.budgetCents ?? row.quotedCents;
    const largestCents = Math.max(1, ...used.flatMap((row) => [planOf(row), committedOf(row)]));
    const share = (cents) => (Math.max(0, cents) / largestCents) * 100;
    const worded = (name, row, excessCents) => ({
        name,
        figures: amountsOf(row, hasBudget).map(([key, value]) => ({ label: t(`economic.columns.${key}`), value })),
        excessCents,
        // Without a budget, no variance may only mean that there was nothing to compare.
        verdict: (hasBudget || excessCents !== 0) && {
            text: signedText(`economic.${hasBudget ? 'againstBudget' : 'againstExpected'}`, excessCents),
            tone: overrunToneOf(excessCents),
        },
    });
    return {
        rows: used.map((row) => ({
            ...worded(categoryNameOf(row.category), row, excessOf(row)),
            category: row.category,
            bars: { spent: share(row.actualCents), ordered: share(row.expectedCents), plan: share(planOf(row)) },
        })),
        total: worded(t('report.total'), totalRowOf(economic), sumOf(used, excessOf)),
    };
};

const outcomeRowOf = (row) => {
    const quoteCents = row.budgetCents ?? (row.quotedCents || null);
    const unquotedCents = row.budgetCents === null && quoteCents !== null ? row.withoutQuoteCents : 0;
    return {
        category: row.category,
        name: categoryNameOf(row.category),
        quote: quoteCents === null ? t('economic.noQuote') : showEuro(quoteCents),
        outcome: showEuro(committedOf(row)),
        excessCents: quoteCents === null ? null : committedOf(row) - quoteCents,
        remark: unquotedCents > 0 && t('outcome.partlyUnquoted', { amount: showEuro(unquotedCents) }),
    };
};

const showUnitHours = (hours) => (hours === null ? NO_VALUE : `${showNumber(hours, 2)} h`);

/** For a completed job: `{ rows, total, perUnit }`, each with its `name`, `quote` and `outcome` in words. */
export const outcomeOf = ({ byCategory, budgetCents, forecastCostCents, perUnit }) => ({
    rows: worstFirst(byCategory).map(outcomeRowOf),
    total: {
        name: t('outcome.total'),
        quote: showEuro(budgetCents),
        outcome: showEuro(forecastCostCents),
        excessCents: forecastCostCents - budgetCents,
    },
    perUnit: [
        {
            name: t('outcome.hoursEach'),
            quote: showUnitHours(perUnit.plannedHours),
            outcome: showUnitHours(perUnit.hours),
        },
        { name: t('outcome.costEach'), quote: showEuro(perUnit.budgetCents), outcome: showEuro(perUnit.costCents) },
    ],
});
