import { PassThrough } from 'node:stream';
import { PRODUCT_NAME } from '../../domain/vocabulary.js';
import { nextTurn } from '../time.js';

// A cell that is not given stays empty. Text cells are marked as such, so that editing "=1+1" does not make it a formula.
const CELLS = {
    // XML cannot hold these two.
    text: { align: 'left', numFmt: '@', width: 18, valueOf: (text) => text.replace(/[\uFFFE\uFFFF]/g, '') || null },
    date: { align: 'center', numFmt: 'dd/mm/yyyy', width: 12, valueOf: (date) => new Date(date) },
    euro: { numFmt: '"€" #,##0.00;[Red]-"€" #,##0.00', width: 17, valueOf: (cents) => cents / 100 },
    hours: { numFmt: '#,##0.00', width: 12, valueOf: (seconds) => seconds / 3600 },
    count: { numFmt: '#,##0', width: 11, valueOf: (count) => count },
};

const HEADER_LOOK = {
    font: { name: 'Calibri', size: 11, bold: true, color: { argb: 'FFFFFFFF' } },
    fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FF0E509E' } },

    height: 32,
};
const TOTAL_LOOK = { font: { name: 'Calibri', size: 11, bold: true }, border: { top: { style: 'thin' } } };

function addSheet(workbook, { name, columns }) {
    const sheet = workbook.addWorksheet(name, {
        views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }],
        pageSetup: { paperSize: 9, orientation: 'landscape', fitToPage: true, fitToHeight: 0 },
    });
    sheet.columns = columns.map(({ header, type, width = CELLS[type].width }) => ({
        header,
        width,
        style: { numFmt: CELLS[type].numFmt, alignment: { horizontal: CELLS[type].align ?? 'right' } },
    }));
    const header = Object.assign(sheet.getRow(1), HEADER_LOOK);
    header.eachCell((cell) => (cell.alignment = { ...cell.alignment, vertical: 'top', wrapText: true }));
    header.commit();
    const styles = sheet.columns.map(({ style }) => style);

    return (record) => {
        const row = sheet.addRow(
            columns.map(({ key, type }) => ((record[key] ?? null) === null ? null : CELLS[type].valueOf(record[key]))),
        );
        if (record.isTotal) Object.assign(row, TOTAL_LOOK);
        // The library works a style out once for each object, and would give every cell its own.
        else row.eachCell((cell, place) => (cell.style = styles[place - 1]));
        row.commit();
    };
}

/** The bytes of an .xlsx file. A sheet is `{ name, columns, pages }`, and a column `{ key, header, type, width }`. */
export async function* workbookPiecesOf(sheets) {
    // Loaded only here, to keep start-up short.
    const { default: ExcelJS } = await import('exceljs');
    const written = [];
    const stream = new PassThrough().on('data', (piece) => written.push(piece));
    const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
        stream,
        useStyles: true,
        creator: PRODUCT_NAME,
        lastModifiedBy: PRODUCT_NAME,
    });

    for (const sheet of sheets) {
        const addRow = addSheet(workbook, sheet);
        for await (const records of sheet.pages) {
            records.forEach(addRow);
            await nextTurn();
            if (written.length > 0) yield Buffer.concat(written.splice(0));
        }
        workbook.getWorksheet(sheet.name).commit();
    }
    await workbook.commit();
    yield Buffer.concat(written);
}
