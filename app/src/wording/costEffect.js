import { showAtPercent, showEuro, withSign } from '../../../domain/display';
import { budgetSeverityOf } from '../../../domain/kpis/economic';
import { economicAfter } from '../../../domain/preview';
import { linesAfter, purchaseIdOf } from '../../../domain/purchases';
import { SEVERITY_LOOK } from '../constants/appearance';
import { t } from '../locales';

const EFFECT_FIGURES = ['actualCents', 'expectedCents', 'forecastMarginCents'];

const budgetLineOf = (before, after, subject) => {
    const { budgetLeftCents, availableCents, budgetUsedPct } = after;
    if (budgetLeftCents < 0) {
        const key = after.actualCents > before.actualCents ? 'effect.over' : 'effect.stillOver';
        return t(key, { subject, amount: showEuro(-budgetLeftCents) });
    }
    if (availableCents < 0) return t('effect.overWithOrders', { subject, amount: showEuro(-availableCents) });
    const left = showEuro(availableCents);
    if (after.actualCents === before.actualCents) return t('effect.free', { subject, left });
    return t('effect.within', { subject, used: showAtPercent(budgetUsedPct), left });
};

export const forecastEffectText = (before, after) => {
    const amount = showEuro(after.forecastMarginCents);
    const changeCents = after.forecastMarginCents - before.forecastMarginCents;
    return changeCents === 0
        ? t('effect.forecast', { amount })
        : t('effect.forecastMoves', { amount, change: withSign(changeCents, showEuro) });
};

/** Saving `after` in place of `before`, as whole purchases. What is still queued is in no total to be removed from. */
const entriesAround = ({ before, after }, known) => {
    const ids = [before && purchaseIdOf(before), after.parentId];
    const touched = [...known.filter((line) => ids.includes(purchaseIdOf(line))), ...(before ? [before] : [])];
    return { removed: touched.filter(({ isQueued }) => !isQueued), added: linesAfter(touched, [{ before, after }]) };
};

/** What saving an entry would do to the money, as Notice props; null for nothing. `known` are the other cost lines. */
export const costEffectOf = (dashboard, change, { known, subject }) => {
    const { project, kpis } = dashboard;
    const after = economicAfter(dashboard, entriesAround(change, known));
    if (EFFECT_FIGURES.every((name) => after[name] === kpis.economic[name])) return null;
    const severity = budgetSeverityOf(project, after.actualCents);
    return {
        tone: SEVERITY_LOOK[severity]?.tone ?? (after.availableCents < 0 || after.earlyNotice ? 'warn' : 'primary'),
        title: budgetLineOf(kpis.economic, after, subject),
        message: forecastEffectText(kpis.economic, after),
    };
};
