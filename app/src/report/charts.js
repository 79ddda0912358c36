import { showEuro, showMonth } from '../../../domain/display';
import { LIGHT_COLORS as colors } from '../constants/colors';
import { t } from '../locales';
import { AXIS_FONT_SIZE, chartGeometryOf } from '../utils/chartGeometry';
import { cashChartOf, MARGIN_CHARTS } from '../wording/charts';
import { varianceCell } from './costs';
import { html } from './html';
import { PRINTABLE } from './paper';
import { legend, note, section } from './parts';
import { column, table } from './table';

const SIZE = { width: PRINTABLE.width, height: 190 };
// Chromium's page is this much wider than iOS's, and the drawing grows with it.
const LARGEST_SCALE = 1.07;
const SECTION_HEIGHT = 310;

const drawingOf = (chart) => {
    const { plot, ticks, labels, lines } = chartGeometryOf(chart, SIZE);
    const across = (y, color) => html`<path d="M${plot.left} ${y}H${plot.right}" stroke="${colors[color]}" />`;
    const text = (x, y, anchor, label) => html`<text x="${x}" y="${y}" text-anchor="${anchor}">${label}</text>`;
    const curve = ({ path, dots, color, thickness, dash = 'none' }) =>
        html`<g stroke="${colors[color]}" stroke-width="${thickness}" fill="${colors[color]}">
            <path d="${path}" fill="none" stroke-dasharray="${dash}" stroke-linejoin="round" stroke-linecap="round" />
            ${dots.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2" />`)}
        </g>`;
    // WebKit gives no height to an SVG that has only a viewBox.
    return html`<svg
        viewBox="0 0 ${SIZE.width} ${SIZE.height}"
        width="100%"
        height="${SIZE.height * LARGEST_SCALE}"
        font-size="${AXIS_FONT_SIZE}"
        fill="${colors.muted}"
    >
        ${ticks.map(({ y, label, labelX, labelY, isZero }) => [
            across(y, isZero ? 'outline' : 'border'),
            text(labelX, labelY, 'end', label),
        ])}
        ${labels.map(({ x, y, label }) => text(x, y, 'middle', label))} ${lines.map(curve)}
    </svg>`;
};

const chartSection = (chart) => {
    const keys = chart.lines.map((line) => ({ ...line, value: line.values.at(-1) }));
    return section(chart.title, [
        drawingOf(chart),
        html`<div>
            ${note(chart.points.at(-1).title)}${legend(keys.map((key) => ({ ...key, value: showEuro(key.value) })))}
        </div>`,
    ]);
};

// Paper cannot be tapped for a month's values, so they follow the chart.
const monthTable = (series) =>
    table({
        title: t('report.marginByMonth'),
        heightAbove: SECTION_HEIGHT,
        columns: [
            column('month'),
            ...['planned', 'actual', 'target', 'forecast'].map((name) => ({
                label: t(`charts.${name}`),
                look: 'figure',
            })),
            column('costVariance', 'figure'),
        ],
        rows: series.map(({ month, plannedCents, actualCents, targetCents, forecastCents }) => ({
            cells: [
                showMonth(month),
                ...[plannedCents, actualCents, targetCents, forecastCents].map(showEuro),
                varianceCell(plannedCents - actualCents),
            ],
        })),
    });

export const marginChartSections = ({ margin }) => [
    Object.values(MARGIN_CHARTS).map((chartOf) => chartSection(chartOf(margin))),
    margin.length > 1 && monthTable(margin),
];

export const cashChartSection = ({ cash }) =>
    cash.length > 0 ? chartSection(cashChartOf(cash)) : section(t('charts.cash'), html`<p>${t('report.noCash')}</p>`);
