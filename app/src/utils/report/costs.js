import { amountsOf, isUnforeseen, lineOf, varianceOf } from '../../../../domain/costLines';
import { showDate, showEuro, withSign } from '../../../../domain/display';
import { t } from '../../locales';
import { entrySummaryOf, joinDetails } from '../entryText';
import { html } from './html';
import { note, section, toned } from './parts';
import { column, table } from './table';

const OVERRUNS_SHOWN = 5;

// On the low side: a page that ends early is better than one that runs over.
const CHARACTERS_PER_LINE = 40;

export const amountColumns = () =>
    ['estimated', 'actual', 'variance', 'expected'].map((name) => column(name, 'figure'));

export const varianceCell = (cents) => toned(cents !== 0 && (cents > 0 ? 'bad' : 'good'), withSign(cents, showEuro));

export const amountCells = ({ estimatedCents, actualCents, expectedCents }) => [
    showEuro(estimatedCents),
    showEuro(actualCents),
    varianceCell(actualCents - estimatedCents),
    showEuro(expectedCents),
];

const costRowOf = (cost) => {
    const line = lineOf(cost);
    const { title, detail } = entrySummaryOf(cost);
    const mark = isUnforeseen(cost) ? 'unforeseen' : line !== 'billed' && line;
    const caption = joinDetails([detail, mark && t(`costMarks.${mark}`)]);
    const [estimated, actual, variance, expected] = amountCells(amountsOf(cost));
    const amounts =
        line === 'expected' ? ['', '', '', expected] : [line === 'billed' && estimated, actual, variance, ''];
    return {
        cells: [showDate(cost.date), html`${title}${note(caption)}`, ...amounts],
        lines: Math.ceil(title.length / CHARACTERS_PER_LINE) + (caption ? 1 : 0),
    };
};

const tableOf = (costs, options) =>
    table({
        columns: [column('date'), column('item', 'wide'), ...amountColumns()],
        rows: costs.map(costRowOf),
        ...options,
    });

export const overrunsTable = ({ costs }) => {
    const overruns = costs.filter((cost) => varianceOf(cost) > 0).sort((a, b) => varianceOf(b) - varianceOf(a));
    return overruns.length > 0 && tableOf(overruns.slice(0, OVERRUNS_SHOWN), { title: t('report.overruns') });
};

export const costTable = ({ costs, costTotals }, heightAbove) =>
    costs.length === 0
        ? section(t('report.costs'), html`<p>${t('report.noCosts')}</p>`)
        : tableOf(costs, {
              title: t('report.costs'),
              total: ['', t('report.totalOf', { count: costTotals.count }), ...amountCells(costTotals)],
              heightAbove,
          });
