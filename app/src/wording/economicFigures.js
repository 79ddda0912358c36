// The Economic figures in words, with the project's own numbers. Shared by the screens and the report.
import { NO_VALUE, showEuro, showNumber, showPercent, withSign } from '../../../domain/display';
import { isBelowMinimumMargin } from '../../../domain/kpis/economic';
import { t } from '../locales';
import { joinDetails } from '../utils/details';
import { forecastToneOf, shareOfRevenueText, signedText } from './money';

const forecastBasisOf = (project, { actualCents, expectedCents, forecastCostCents, gapCents }) => {
    if (project.completedOn) return 'completed';
    if (project.categoryBudgets) return 'split';
    if (forecastCostCents === actualCents + expectedCents) return 'committed';
    return gapCents < 0 ? 'overspend' : 'budget';
};

const performanceBasisOf = ({ costPerformance }, { progressPct }) => {
    if (progressPct === null) return 'noUnits';
    return costPerformance === null ? 'noCosts' : 'known';
};

const marginToneOf = (project, cents) => {
    if (cents < 0) return 'bad';
    return isBelowMinimumMargin(project, cents) ? 'warn' : undefined;
};

const forecastVerdictOf = (project, { gapCents, forecastMarginCents }) =>
    joinDetails([
        signedText('economic.againstTarget', gapCents),
        forecastMarginCents >= 0 &&
            isBelowMinimumMargin(project, forecastMarginCents) &&
            t('economic.underMinimum', { minimum: project.thresholds.marginMinPct }),
    ]);

/** Every figure of the detail by name: `{ label, value, tone, caption, explanation, costFilter }`. */
export const economicFiguresOf = ({ project, kpis: { economic, time } }) => {
    const amounts = Object.entries(economic).filter(([name]) => name.endsWith('Cents'));
    const numbers = {
        ...Object.fromEntries(amounts.map(([name, cents]) => [name.replace('Cents', ''), showEuro(cents)])),
        overrun: showEuro(-economic.gapCents),
        progress: showPercent(time.progressPct),
    };
    const explain = (...keys) => keys.map((key) => t(`explain.${key}`, numbers));
    const figure = (name, value, details) => [
        name,
        { label: t(`economic.${name}`), value, explanation: explain(name), ...details },
    ];
    const forecastWhy = [
        `forecastFrom.${forecastBasisOf(project, economic)}`,
        economic.coveredCents > 0 && 'covered',
        !project.completedOn && 'forecastLimit',
    ].filter(Boolean);
    const performanceBasis = performanceBasisOf(economic, time);

    return Object.fromEntries([
        figure('margin', numbers.margin, {
            tone: marginToneOf(project, economic.marginCents),
            caption: shareOfRevenueText(economic.marginPct),
            share: showPercent(economic.marginPct),
            costFilter: {},
        }),
        figure('forecastMargin', numbers.forecastMargin, {
            ...(project.completedOn && { label: t('economic.finalMargin') }),
            tone: forecastToneOf(economic),
            verdict: forecastVerdictOf(project, economic),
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
            explanation: explain('actual', ...(economic.hoursCostCents > 0 ? ['hoursCost'] : [])),
            costFilter: {},
        }),
        figure('expected', numbers.expected, { caption: t('economic.notBilledYet'), costFilter: { line: 'expected' } }),
        figure('available', numbers.available, {
            tone: economic.availableCents < 0 ? 'bad' : undefined,
            caption: t('economic.afterOrders'),
            costFilter: {},
        }),
        figure('variance', withSign(economic.varianceCents, showEuro), {
            tone: economic.varianceCents > 0 ? 'bad' : undefined,
            caption: t('economic.againstEstimates'),
            costFilter: { line: 'variance' },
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
