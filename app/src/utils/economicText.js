// The Economic figures in words, with the project's own numbers. Shared by the screens and the report.
import { NO_VALUE, showEuro, showNumber, showPercent, withSign } from '../../../domain/display';
import { isBelowMinimumMargin, isForecastOverBudget } from '../../../domain/kpis/economic';
import { PLAN_AMOUNTS } from '../../../domain/vocabulary';
import { t } from '../locales';

export const shareOfRevenueText = (pct) =>
    pct === null ? t('economic.noRevenue') : t('economic.ofRevenue', { share: showPercent(pct) });

export const varianceText = (varianceCents) => {
    if (varianceCents === 0) return t('economic.onEstimate');
    return t(varianceCents > 0 ? 'economic.overEstimate' : 'economic.underEstimate', {
        amount: showEuro(Math.abs(varianceCents)),
    });
};

export const earlyNoticeText = (project, { forecastCostCents, forecastMarginCents, forecastMarginPct }) => {
    const { marginMinPct } = project.thresholds;
    const tense = project.completedOn ? 'closed' : 'open';
    const marginText = () =>
        forecastMarginCents < 0
            ? t(`notice.${tense}.loss`, { amount: showEuro(-forecastMarginCents) })
            : t(`notice.${tense}.thinMargin`, {
                  share: showPercent(forecastMarginPct, marginMinPct),
                  minimum: marginMinPct,
              });
    const reasons = [
        isForecastOverBudget(project, forecastCostCents) &&
            t(`notice.${tense}.overBudget`, { amount: showEuro(forecastCostCents - project.budgetCents) }),
        isBelowMinimumMargin(project, forecastMarginCents) && marginText(),
    ];
    return t(`notice.${tense}.sentence`, { reasons: reasons.filter(Boolean).join(t('notice.and')) });
};

export const coverageText = ({ estimateCoveragePct, unquotedCents, unforeseenCents }) =>
    estimateCoveragePct === null
        ? t('economic.coverageNone')
        : [
              t('economic.coverage', { share: showPercent(estimateCoveragePct) }),
              unquotedCents > 0 && t('economic.unquoted', { amount: showEuro(unquotedCents) }),
              unforeseenCents > 0 && t('economic.unforeseen', { amount: showEuro(unforeseenCents) }),
          ]
              .filter(Boolean)
              .join(' ');

const planAmountText = (name, change) =>
    typeof change === 'number'
        ? t(`economic.initial.${name}`, { amount: showEuro(change) })
        : t(`economic.changed.${name}`, { from: showEuro(change.from), to: showEuro(change.to) });

/** A line for the revenue and the budget in an activity record: as first set, or from and to. */
export const planAmountLines = (details) =>
    PLAN_AMOUNTS.filter((name) => name in details).map((name) => planAmountText(name, details[name]));

const forecastBasisOf = (project, { actualCents, expectedCents, forecastCostCents, varianceCents }) => {
    if (project.completedOn) return 'completed';
    if (forecastCostCents === actualCents + expectedCents) return 'committed';
    return varianceCents > 0 ? 'overspend' : 'budget';
};

const performanceBasisOf = ({ costPerformance }, { progressPct }) => {
    if (progressPct === null) return 'noUnits';
    return costPerformance === null ? 'noCosts' : 'known';
};

const marginToneOf = (project, cents, usual) => {
    if (cents < 0) return 'bad';
    return isBelowMinimumMargin(project, cents) ? 'warn' : usual;
};

/** Every figure of the detail by name: `{ label, value, tone, caption, explanation, costFilter }`. */
export const economicFiguresOf = ({ project, kpis: { economic, time } }) => {
    const amounts = Object.entries(economic).filter(([name]) => name.endsWith('Cents'));
    const numbers = {
        ...Object.fromEntries(amounts.map(([name, cents]) => [name.replace('Cents', ''), showEuro(cents)])),
        freeBudget: showEuro(economic.budgetLeftCents - economic.expectedCents),
        target: showEuro(economic.revenueCents - economic.budgetCents),
        progress: showPercent(time.progressPct),
    };
    const explain = (...keys) => keys.map((key) => t(`explain.${key}`, numbers));
    const figure = (name, value, details) => [
        name,
        { label: t(`economic.${name}`), value, explanation: explain(name), ...details },
    ];
    const forecastWhy = [`forecastFrom.${forecastBasisOf(project, economic)}`, 'forecastLimit'];
    const performanceBasis = performanceBasisOf(economic, time);
    const isOver = economic.budgetLeftCents < 0;

    return Object.fromEntries([
        figure('margin', numbers.margin, {
            tone: marginToneOf(project, economic.marginCents),
            caption: shareOfRevenueText(economic.marginPct),
            costFilter: {},
        }),
        figure('forecastMargin', numbers.forecastMargin, {
            tone: marginToneOf(project, economic.forecastMarginCents, 'primary'),
            caption: shareOfRevenueText(economic.forecastMarginPct),
            explanation: explain('forecastMargin', ...forecastWhy),
            costFilter: {},
        }),
        figure('revenue', numbers.revenue),
        figure('budget', numbers.budget),
        figure('actual', numbers.actual, {
            caption:
                economic.budgetUsedPct === null
                    ? t('economic.noBudget')
                    : t('economic.ofBudget', { share: showPercent(economic.budgetUsedPct) }),
            costFilter: {},
        }),
        figure('expected', numbers.expected, { caption: t('economic.notBilledYet'), costFilter: { line: 'expected' } }),
        figure('budgetLeft', numbers.budgetLeft, {
            ...(isOver && { tone: 'bad', caption: t('economic.overBudget') }),
            costFilter: {},
        }),
        figure('variance', withSign(economic.varianceCents, showEuro), {
            tone: economic.varianceCents > 0 ? 'bad' : undefined,
            caption: t('economic.againstEstimates'),
            costFilter: { line: 'billed' },
        }),
        figure('forecastCost', numbers.forecastCost, {
            explanation: explain('forecastCost', ...forecastWhy),
            costFilter: {},
        }),
        figure(
            'costPerformance',
            economic.costPerformance === null ? NO_VALUE : showNumber(economic.costPerformance, 2),
            {
                caption: t(`economic.performance.${performanceBasis}`),
                explanation: explain('costPerformance', `performanceFrom.${performanceBasis}`),
            },
        ),
    ]);
};
