import { sumOf } from '../../../domain/records';
import { t } from '../locales';
import { html } from './html';
import { PRINTABLE, TABLE_LINE } from './paper';
import { section } from './parts';

// The title, the header row and the total.
const FRAME_HEIGHT = 90;

// On the low side: a page that ends early is better than one that runs over.
const CHARACTERS_PER_LINE = 40;

/** How many lines the texts of a wide cell may take. */
export const linesOf = (...texts) => sumOf(texts, (text) => Math.ceil(text.length / CHARACTERS_PER_LINE));

const heightOf = ({ lines = 1 }) => lines * TABLE_LINE.height + 2 * TABLE_LINE.padding + 1;

const pagesOf = (rows, heightAbove) => {
    const pages = [[]];
    let room = PRINTABLE.height - FRAME_HEIGHT - heightAbove;
    for (const row of rows) {
        if (heightOf(row) > room && pages.at(-1).length > 0) {
            pages.push([]);
            room = PRINTABLE.height - FRAME_HEIGHT;
        }
        pages.at(-1).push(row);
        room -= heightOf(row);
    }
    return pages;
};

/**
 * `columns` are `{ label, look }`, `rows` are `{ cells, lines }`, and `total` is the cells of a last, bold row.
 * `heightAbove` is what its first page is shared with.
 * WebKit does not repeat a table's header when it prints, so a long table is cut here into one table a page.
 */
export const table = ({ title, columns, rows, total, footnote, heightAbove = 0 }) => {
    const line = (cells, look) =>
        html`<tr class="${look}">
            ${cells.map((cell, index) => html`<td class="${columns[index].look}">${cell}</td>`)}
        </tr>`;
    return pagesOf(rows, heightAbove).map((page, index, pages) => {
        const isLast = index === pages.length - 1;
        return section(
            index === 0 ? title : t('report.continued', { title }),
            html`<table>
                    <thead>
                        <tr>
                            ${columns.map(({ label, look }) => html`<th class="${look}">${label}</th>`)}
                        </tr>
                    </thead>
                    <tbody>
                        ${page.map(({ cells }) => line(cells))} ${isLast && total && line(total, 'sum')}
                    </tbody>
                </table>
                ${isLast && footnote}`,
            index > 0 && 'overleaf',
        );
    });
};

/** `look` is `figure` for amounts, `wide` for the column that takes the free width. */
export const column = (name, look) => ({ label: t(`report.columns.${name}`), look });
