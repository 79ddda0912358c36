// A workbook's sheets, or the one table of a text file, as cost rows and the questions that they raise.
import { IMPORT_LIMITS, TOO_MANY_ROWS } from '../../../domain/imports/limits.js';
import { largestOf } from '../../../domain/records.js';
import { textOfCell } from './cells.js';
import { PastLimit, Unreadable } from './faults.js';
import { layoutOf, mayHoldVat } from './headers.js';
import { isUnknownType, readSheetRow } from './sheetRow.js';
import { shortened } from './text.js';

const NO_TABLE = 'Non ci sono righe di costi: servono almeno una colonna Data e una colonna Importo';
const SHOWN_LENGTH = 40;

const isFilled = (cell) => cell !== null && String(cell).trim() !== '';

const linesOf = ({ table, layout }) =>
    table.flatMap((cells, index) =>
        index >= layout.firstAt && cells.some(isFilled) ? { cells, rowNumber: index + 1 } : [],
    );

const hasEssentials = (columns) => 'date' in columns && ['amount', 'ordered'].some((field) => field in columns);

const likenessToCosts = ({ layout: { columns, score } }) => score + 100 * hasEssentials(columns);

const dayAndMonthIn = (cell) => /^(\d\d?)[/.-](\d\d?)[/.-]/.exec(textOfCell(cell))?.slice(1).map(Number) ?? [];

// One such date is a slip. Several, and none that is day first, is an American sheet, where 03/04 is not 3 April.
function hasMonthsFirst(dateCells) {
    const pairs = dateCells.map(dayAndMonthIn);
    return pairs.filter(([, month]) => month > 12).length > 1 && !pairs.some(([day]) => day > 12);
}

function chosenAmong(sheets, wanted) {
    const withCosts = sheets
        .map(({ name, table }) => ({ name, table, layout: layoutOf(table) }))
        .filter(({ layout }) => layout)
        .map((sheet) => ({ ...sheet, lines: linesOf(sheet) }))
        .filter(({ lines }) => lines.length > 0);
    if (withCosts.length === 0) throw new Unreadable(NO_TABLE);
    const sheet = wanted ? withCosts.find(({ name }) => name === wanted) : largestOf(withCosts, likenessToCosts);
    if (!sheet) throw new Unreadable(`Non c’è un foglio “${wanted}” con righe di costi`);
    // Beside the rows there may be subtotals, which are counted once they are told apart.
    if (sheet.lines.length > 2 * IMPORT_LIMITS.rows) throw new PastLimit(TOO_MANY_ROWS);
    return { sheet, choices: withCosts.map(({ name, lines }) => ({ name, rowCount: lines.length })) };
}

function describeColumns(header, lines) {
    const width = Math.min(IMPORT_LIMITS.columns, Math.max(header.length, lines[0].cells.length));
    const shown = (cell) => shortened(textOfCell(cell), SHOWN_LENGTH);
    return Array.from({ length: width }, (_, position) => ({
        header: shown(header[position]),
        sample: shown(lines.find(({ cells }) => isFilled(cells[position] ?? null))?.cells[position]),
    }));
}

/** `{ items, table }`. The options are the user's answers: `sheet`, `columns` and `vatRate`. */
export function readSheets(sheets, options) {
    const { sheet, choices } = chosenAmong(sheets, options.sheet);
    const { name, table, layout, lines } = sheet;
    const { columns = layout.columns, vatRate } = options;
    const header = table[layout.headerAt] ?? [];
    const cellsOf = (field) => lines.map(({ cells }) => cells[columns[field]]);
    const titles = [name, ...table.slice(0, Math.max(0, layout.headerAt)).flat().map(textOfCell)];

    const asksVat = vatRate === undefined && mayHoldVat(header[columns.amount]);
    const isAmerican = hasMonthsFirst(cellsOf('date'));
    const sheetFault =
        (!hasEssentials(columns) && 'Indica quali colonne contengono la data e l’importo') ||
        (asksVat && `Indica se la colonna “${textOfCell(header[columns.amount])}” comprende l’IVA`) ||
        (isAmerican && 'Le date del file hanno il mese prima del giorno: scrivile come giorno/mese/anno');

    function itemOf({ cells, rowNumber }) {
        if (header.length > 0 && header.every((cell, position) => cell === cells[position])) {
            return { rowNumber, reason: 'È l’intestazione, ripetuta' };
        }
        const item = { ...readSheetRow(cells, { columns, vatRate }), rowNumber };
        if (item.reason) return item;
        // An unquoted "1234,56" among commas would otherwise be read as 1234.
        const overflows = header.length > 0 && cells.slice(header.length).some(isFilled);
        const fault =
            sheetFault || (overflows ? 'La riga ha più colonne dell’intestazione: controlla i suoi dati' : item.fault);
        return { ...item, ...(isAmerican && { date: null }), fault, mentions: [[item.description], titles] };
    }

    const asksColumns = !hasEssentials(columns) || (!options.columns && cellsOf('type').some(isUnknownType));
    const questions = [!options.sheet && choices.length > 1 && 'sheet', asksColumns && 'columns', asksVat && 'vatRate'];
    return {
        items: lines.map(itemOf),
        table: {
            sheet: name,
            sheets: choices,
            columns,
            headers: describeColumns(header, lines),
            questions: questions.filter(Boolean),
        },
    };
}
