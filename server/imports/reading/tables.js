// Bytes and text as sheets: `[{ name, table }]`, where a table is a list of rows of cells.
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';
import { IMPORT_LIMITS, showMegabytes, TOO_MANY_ROWS } from '../../../domain/imports/limits.js';
import { largestOf, sumOf } from '../../../domain/records.js';
import { isDateCell } from './cells.js';
import { PastLimit, Unreadable } from './faults.js';
import { layoutOf } from './headers.js';

const DELIMITERS = ['\t', ';', ','];
const SAMPLE_LENGTH = 50_000;
const NO_CELLS = [];

const WORKBOOK_TOO_LARGE = `I fogli superano i ${showMegabytes(IMPORT_LIMITS.workbookBytes)} una volta aperti: copia i costi in un file nuovo`;

// Papa's own guess counts the cells of the first lines, which title rows and decimal commas mislead.
function delimiterOf(text) {
    const fits = DELIMITERS.map((delimiter) => {
        const { data } = Papa.parse(text.slice(0, SAMPLE_LENGTH), { delimiter, newline: '\n', preview: 60 });
        const layout = layoutOf(data);
        return { delimiter, fit: layout ? 1 + layout.score + Boolean(data[layout.firstAt]?.some(isDateCell)) : 0 };
    });
    return largestOf(fits, ({ fit }) => fit).delimiter;
}

export function sheetsInText(written) {
    const text = written.replace(/\r\n?/g, '\n');
    const table = [];
    let filled = 0;
    Papa.parse(text, {
        delimiter: delimiterOf(text),
        newline: '\n',
        fastMode: false,
        step({ data: cells, errors }) {
            // An open quote swallows the lines after it.
            if (errors.length > 0)
                throw new Unreadable(`Alla riga ${table.length + 1} le virgolette non sono chiuse bene`);
            const isEmpty = cells.every((cell) => cell.trim() === '');
            if (!isEmpty && ++filled > 3 * IMPORT_LIMITS.rows) throw new PastLimit(TOO_MANY_ROWS);
            table.push(isEmpty ? NO_CELLS : cells.slice(0, IMPORT_LIMITS.columns));
        },
    });
    return [{ name: '', table }];
}

/** The library is given only parts whose size and checksum have been checked, since it checks neither. */
export async function sheetsInWorkbook(files) {
    const parts = files.filter(({ path }) => /^xl\/(_rels\/|worksheets\/)?[^/]+\.(xml|rels)$/.test(path));
    if (sumOf(parts, ({ size }) => size) > IMPORT_LIMITS.workbookBytes) throw new PastLimit(WORKBOOK_TOO_LARGE);
    const checked = {};
    for (const { path, read } of parts) checked[path] = await read();
    const sheets = await readExcelFile(zipSync(checked, { level: 0 }));
    return sheets.map(({ sheet, data }) => ({ name: sheet.trim(), table: data }));
}
