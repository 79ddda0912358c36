import { isOrder, isUnforeseen, lineOf, quoteOf } from '../../../domain/costLines';
import { showDate, showEuro, withSign } from '../../../domain/display';
import { purchasesIn } from '../../../domain/purchases';
import { sumOf } from '../../../domain/records';
import { entrySummaryOf } from '../entryKinds';
import { hoursSummaryOf } from '../entryKinds/cost';
import { t } from '../locales';
import { joinDetails } from '../utils/details';
import { linkTextOf } from '../wording/entryFields';
import { html } from './html';
import { note, section, toned } from './parts';
import { column, linesOf, table } from './table';

const OVERRUNS_SHOWN = 5;

export const varianceCell = (cents) => toned(cents !== 0 && (cents > 0 ? 'bad' : 'good'), withSign(cents, showEuro));

const remarkOf = (cost, figure) => {
    if (cost.parentId) return linkTextOf(cost, cost.parent);
    if (isOrder(cost)) return t(cost.closed ? 'report.closedOrder' : 'report.openOrder', { amount: figure });
    return isUnforeseen(cost) ? t('costMarks.unforeseen') : cost.credit && t('costMarks.credit');
};

const quoteCell = (cost) => {
    if (quoteOf(cost)) return showEuro(quoteOf(cost));
    return !cost.parentId && lineOf(cost) !== 'credit' && note(t('economic.noQuote'));
};

const rowOf = ({ date, title, caption, amounts }) => ({
    cells: [date && showDate(date), html`${title}${note(caption)}`, ...amounts],
    lines: linesOf(title, caption),
});

const costRowOf = (cost) => {
    const { title, detail, figure } = entrySummaryOf(cost);
    const variance = cost.varianceCents !== 0 && varianceCell(cost.varianceCents);
    const amounts = isOrder(cost) ? ['', variance, showEuro(cost.openCents)] : [figure, variance, ''];
    const caption = joinDetails([detail, remarkOf(cost, figure)]);
    return rowOf({ date: cost.date, title, caption, amounts: [quoteCell(cost), ...amounts] });
};

const hoursRowOf = (hoursLine) => {
    const { title, detail, figure } = hoursSummaryOf(hoursLine);
    const variance = hoursLine.varianceCents !== 0 && varianceCell(hoursLine.varianceCents);
    return rowOf({ title, caption: detail, amounts: ['', figure, variance, ''] });
};

const tableOf = (rows, options) =>
    table({
        columns: [
            column('date'),
            column('item', 'wide'),
            ...['estimated', 'actual', 'variance', 'expected'].map((name) => column(name, 'figure')),
        ],
        rows,
        ...options,
    });

/** By purchase, so that an overrun that a credit note has cancelled is none. */
export const overrunsTable = ({ costs }) => {
    const overrunOf = (lines) => sumOf(lines, (line) => line.varianceCents);
    const overruns = [...purchasesIn(costs).values()]
        .filter((lines) => overrunOf(lines) > 0)
        .sort((a, b) => overrunOf(b) - overrunOf(a))
        .slice(0, OVERRUNS_SHOWN)
        .flatMap((lines) => lines.filter(({ varianceCents }) => varianceCents !== 0));
    return overruns.length > 0 && tableOf(overruns.map(costRowOf), { title: t('report.overruns') });
};

export const costTable = ({ costs, hoursLine, costTotals }, heightAbove) => {
    const rows = [...costs.map(costRowOf), ...(hoursLine ? [hoursRowOf(hoursLine)] : [])];
    if (rows.length === 0) return section(t('report.costs'), html`<p>${t('report.noCosts')}</p>`);
    const { actualCents, estimatedCents, expectedCents } = costTotals;
    const amounts = ['', showEuro(actualCents), varianceCell(actualCents - estimatedCents), showEuro(expectedCents)];
    const total = ['', t('report.totalOf', { count: rows.length }), ...amounts];
    return tableOf(rows, { title: t('report.costs'), total, heightAbove });
};
