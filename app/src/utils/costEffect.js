import { showEuro, showPercent } from '../../../domain/display';
import { budgetSeverityOf, figuresAfter } from '../../../domain/kpis/economic';
import { SEVERITY_LOOK } from '../constants/appearance';
import { t } from '../locales';

const EFFECT_FIGURES = ['actualCents', 'expectedCents', 'forecastMarginCents'];

const budgetLineOf = (before, after, subject) => {
    const { budgetLeftCents, expectedCents, budgetUsedPct } = after;
    if (budgetLeftCents < 0) {
        const key = after.actualCents > before.actualCents ? 'effect.over' : 'effect.stillOver';
        return t(key, { subject, amount: showEuro(-budgetLeftCents) });
    }
    if (expectedCents > budgetLeftCents) {
        return t('effect.overWithOrders', { subject, amount: showEuro(expectedCents - budgetLeftCents) });
    }
    if (after.actualCents === before.actualCents)
        return t('effect.free', { subject, left: showEuro(budgetLeftCents - expectedCents) });
    return t('effect.within', { subject, used: showPercent(budgetUsedPct), left: showEuro(budgetLeftCents) });
};

/** What saving the `added` lines in place of the `removed` ones would do, as Notice props; null for nothing. */
export const costEffectOf = ({ project, kpis: { economic }, today }, change, subject) => {
    const after = figuresAfter(project, economic, change, today);
    if (EFFECT_FIGURES.every((name) => after[name] === economic[name])) return null;
    const severity = budgetSeverityOf(project, after.actualCents);
    const isOverWithOrders = after.expectedCents > after.budgetLeftCents;
    return {
        tone: SEVERITY_LOOK[severity]?.tone ?? (isOverWithOrders ? 'warn' : 'primary'),
        title: budgetLineOf(economic, after, subject),
        message: t('effect.forecast', { amount: showEuro(after.forecastMarginCents) }),
    };
};
