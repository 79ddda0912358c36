import { showDate, showEuro, showPercent, withSign } from '../../../domain/display';
import { budgetSeverityOf } from '../../../domain/kpis/economic';
import { SEVERITY_LOOK } from '../constants/appearance';
import { t } from '../locales';
import { budgetBarOf } from '../utils/budgetBar';
import { joinDetails } from '../utils/details';
import { categoryTableOf, isSplit, needsCauses, outcomeOf } from '../wording/categories';
import { economicFiguresOf } from '../wording/economicFigures';
import { causeFactOf, coverageText, signedText } from '../wording/money';
import { varianceCell } from './costs';
import { html } from './html';
import { bar, fact, legend, note, section, tile, warning } from './parts';
import { column, table } from './table';

const fillOf = (severity) => `${SEVERITY_LOOK[severity]?.tone ?? 'primary'}Fill`;

const budgetGauge = (project, economic) => {
    const { spent, ordered, marks } = budgetBarOf(project, economic);
    const fill = fillOf(budgetSeverityOf(project, economic.actualCents));
    const swatch = { length: 8, thickness: 8 };
    return [
        bar(
            [
                { pct: spent, color: fill },
                { pct: ordered, color: 'outline' },
            ],
            { height: 10, marks: marks.map(({ severity, at }) => ({ at, color: SEVERITY_LOOK[severity].tone })) },
        ),
        legend([
            { ...swatch, color: fill, name: t('economic.spent'), value: showEuro(economic.actualCents) },
            { ...swatch, color: 'outline', name: t('economic.expected'), value: showEuro(economic.expectedCents) },
            ...marks.map(({ severity, pct }) => ({
                length: 2,
                thickness: 10,
                color: SEVERITY_LOOK[severity].tone,
                name: t(`economic.marks.${severity}`, { share: showPercent(pct) }),
            })),
        ]),
    ];
};

export const figuresSection = ({ project, asOf, progressPct, kpis: { economic } }) => {
    const figures = economicFiguresOf({ project, kpis: { economic, time: { progressPct } } });
    const { forecastMargin } = figures;
    const facts = (...names) => html`<div>${names.map((name) => fact(figures[name]))}</div>`;
    return section(t('kpi.names.economic'), [
        html`<div class="row">
            ${tile({ ...forecastMargin, caption: joinDetails([forecastMargin.verdict, forecastMargin.caption]) })}
            ${tile({ ...figures.margin, label: t('report.marginAt', { date: showDate(asOf) }) })}
        </div>`,
        economic.labourMissing && warning(t('report.labourMissing')),
        budgetGauge(project, economic),
        html`<div class="row loose">
            ${facts('revenue', 'budget', 'actual', 'expected')}
            ${facts('available', 'variance', 'forecastCost', 'costPerformance')}
        </div>`,
        note([t('report.netOfVat'), ...figures.forecastCost.explanation.slice(1)].join(' ')),
    ]);
};

export const causesSection = ({ kpis: { economic } }) => {
    const { causes, gapCents } = economic;
    const total = causes.length > 1 && fact({ label: t('economic.causesTotal'), value: withSign(-gapCents, showEuro) });
    return (
        needsCauses(economic) &&
        section(signedText('economic.why', gapCents), html`<div>${causes.map(causeFactOf).map(fact)}${total}</div>`)
    );
};

const barsOf = ({ spent, ordered, plan }) => [
    bar(
        [
            { pct: spent, color: 'primaryFill' },
            { pct: ordered, color: 'outline' },
        ],
        { height: 7, track: null },
    ),
    bar([{ pct: plan, color: 'goodFill' }], { height: 3, track: null }),
];

export const categoryTable = ({ kpis: { economic } }) => {
    const { rows, total } = categoryTableOf(economic);
    if (rows.length === 0) return null;
    const cellsOf = ({ name, bars, figures, excessCents, verdict }) => [
        name,
        bars && barsOf(bars),
        ...figures.map(({ value }) => value),
        verdict && varianceCell(excessCents),
    ];
    return table({
        title: t('economic.byCategory'),
        columns: [
            column('category'),
            { look: 'wide' },
            ...total.figures.map(({ label }) => ({ label, look: 'figure' })),
            column(isSplit(economic) ? 'difference' : 'variance', 'figure'),
        ],
        rows: rows.map((row) => ({ cells: cellsOf(row) })),
        total: cellsOf(total),
        footnote: note(
            isSplit(economic) ? t('report.bars.split') : `${t('report.bars.whole')} ${coverageText(economic)}`,
        ),
    });
};

export const outcomeTable = ({ kpis: { economic } }) => {
    const { rows, total, perUnit } = outcomeOf(economic);
    const cellsOf = ({ name, remark, quote, outcome, excessCents }) => [
        name,
        note(remark),
        quote,
        outcome,
        excessCents ? varianceCell(excessCents) : '',
    ];
    return table({
        title: t('outcome.title'),
        columns: [
            column('category'),
            { look: 'wide' },
            { label: t(`economic.columns.${isSplit(economic) ? 'budget' : 'quotes'}`), look: 'figure' },
            { label: t('outcome.actual'), look: 'figure' },
            column('difference', 'figure'),
        ],
        rows: rows.map((row) => ({ cells: cellsOf(row) })),
        total: cellsOf(total),
        footnote: html`<div>
            ${perUnit.map(({ name, quote, outcome }) => fact({ label: name, caption: `${t('outcome.planned')}: ${quote}`, value: outcome }))}
        </div>`,
    });
};
