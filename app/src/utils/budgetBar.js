import { BUDGET_WARNING_SHARE_PCT } from '../../../domain/kpis/economic';

/** The budget bar's segments and marks, in percent of its width. It stretches to hold an overrun. */
export const budgetBarOf = ({ thresholds }, { budgetCents, actualCents, expectedCents }) => {
    const spentCents = Math.max(0, actualCents);
    const criticalCents = (budgetCents * thresholds.budgetPct) / 100;
    const fullCents = Math.max(budgetCents, criticalCents, spentCents + expectedCents, 1);
    const widthOf = (cents) => (cents / fullCents) * 100;
    const warningPct = (thresholds.budgetPct * BUDGET_WARNING_SHARE_PCT) / 100;
    return {
        spent: widthOf(spentCents),
        ordered: widthOf(expectedCents),
        marks: [
            { severity: 'warning', pct: warningPct, at: widthOf((budgetCents * warningPct) / 100) },
            { severity: 'critical', pct: thresholds.budgetPct, at: widthOf(criticalCents) },
        ],
    };
};
