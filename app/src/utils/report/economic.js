import { showDate, showEuro, showInstant, showPercent } from '../../../../domain/display';
import { budgetSeverityOf } from '../../../../domain/kpis/economic';
import { COST_CATEGORY_NAMES } from '../../../../domain/vocabulary';
import { SEVERITY_LOOK } from '../../constants/appearance';
import { t } from '../../locales';
import { budgetBarOf } from '../budgetBar';
import { categoryRowsOf } from '../categoryBars';
import { coverageText, earlyNoticeText, economicFiguresOf } from '../economicText';
import { amountCells, amountColumns } from './costs';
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
    const facts = (...names) => html`<div>${names.map((name) => fact(figures[name]))}</div>`;
    return section(t('kpi.names.economic'), [
        html`<div class="row">
            ${tile({ ...figures.margin, label: t('report.marginAt', { date: showDate(asOf) }) })}
            ${tile(figures.forecastMargin)}
        </div>`,
        economic.earlyNotice && warning(earlyNoticeText(project, economic)),
        economic.labourMissing && warning(t('report.labourMissing')),
        budgetGauge(project, economic),
        html`<div class="row loose">
            ${facts('revenue', 'budget', 'actual', 'expected')}
            ${facts('budgetLeft', 'variance', 'forecastCost', 'costPerformance')}
        </div>`,
        note([t('report.netOfVat'), ...figures.forecastCost.explanation.slice(1)].join(' ')),
    ]);
};

export const categoryTable = ({ kpis: { economic } }) => {
    const rows = categoryRowsOf(economic);
    if (rows.length === 0) return null;
    const barsOf = ({ bars: { within, over, estimate } }) => [
        bar(
            [
                { pct: within, color: 'primaryFill' },
                { pct: over, color: 'badFill' },
            ],
            { height: 7, track: null },
        ),
        bar([{ pct: estimate, color: 'outline' }], { height: 3, track: null }),
    ];
    return table({
        title: t('economic.byCategory'),
        columns: [column('category'), { look: 'wide' }, ...amountColumns()],
        rows: rows.map((row) => ({
            cells: [COST_CATEGORY_NAMES[row.category], barsOf(row), ...amountCells(row)],
        })),
        total: [t('report.total'), '', ...amountCells(economic)],
        footnote: economic.estimateCoveragePct !== null && note(`${t('report.bars')} ${coverageText(economic)}`),
    });
};

const changeCell = (change) =>
    typeof change === 'number'
        ? showEuro(change)
        : change && t('report.change', { from: showEuro(change.from), to: showEuro(change.to) });

/** Only for a project whose revenue or budget has changed: the last of `changes` is its creation. */
export const changesTable = ({ changes }) =>
    changes.length > 1 &&
    table({
        title: t('economic.changes'),
        columns: [
            column('date'),
            column('author', 'wide'),
            ...['revenue', 'budget'].map((name) => ({ label: t(`economic.${name}`), look: 'figure' })),
        ],
        rows: changes.map(({ at, actorName, action, details }) => ({
            cells: [
                showInstant(at),
                [actorName, action === 'project.created' && note(t('report.initial'))],
                changeCell(details.revenueCents),
                changeCell(details.budgetCents),
            ],
            lines: 2,
        })),
    });
