import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import ExcelJS from 'exceljs';
import { zipOf } from '../../scripts/demo/invoiceFiles.js';
import { openImportingFirm, valuesOf, workbookOf } from './support/imports.js';

const { preview, rowsOf, refusalOf, project } = await openImportingFirm({ after });

const linesOf = (...lines) => lines.join('\n');
const essentialsOf = async (content) =>
    valuesOf(await rowsOf(content), 'date', 'actualCents', 'description', 'problem');
const MARCH_FIRST = new Date('2027-03-01');

test('columns are found by their headers, in any order, case and language, below title rows', async () => {
    const fields = ['date', 'actualCents', 'estimatedCents', 'category', 'supplier', 'documentNumber', 'projectId'];
    const files = [
        linesOf(
            'Costi di marzo, 2027',
            '',
            'CANTIERE;numero;Fornitore;Preventivo;Imponibile (€);Categoria;Tipo; DATA ',
            'villa bianchi;12/A;Neri;1.000;1.234,56;MATERIALI;Fattura;1/3/2027',
        ),
        linesOf(
            'Date,Project,Supplier,Invoice no.,Category,Estimate,Amount',
            '2027-03-01,Villa Bianchi,Neri,12/A,Materials,1000,"1,234.56"',
        ),
        'Data fattura\tCommessa\tDitta\tN° doc.\tTipo\tStima\tImporto\r\n01.03.27\tVilla Bianchi\tNeri\t12/A\tMateriale\t1000\t€ 1 234,56\r\n',
    ];
    for (const file of files) {
        assert.deepEqual(valuesOf(await rowsOf(file), ...fields, 'problem'), [
            ['2027-03-01', 123_456, 100_000, 'material', 'Neri', '12/A', project.id, null],
        ]);
    }
});

test('text is the same in UTF-8, with or without a mark, in Windows-1252 and in UTF-16', async () => {
    const text = 'Data;Descrizione;Importo\r\n1/3/27;Sant’Anna, Cantù;€ 5,00\r\n';
    const files = [
        text,
        `\uFEFF${text}`,
        Buffer.from(text.replace('’', '\x92').replace('€', '\x80'), 'latin1'),
        Buffer.from(`\uFEFF${text}`, 'utf16le'),
    ];
    for (const file of files)
        assert.deepEqual(await essentialsOf(file), [['2027-03-01', 500, 'Sant’Anna, Cantù', null]]);
});

test('amounts and dates are read as they are typed, and as spreadsheets show them', async () => {
    const amounts = {
        123_456: ['1.234,56', '1234,56', '1234.56', '1,234.56', '1.234,56 €', '€. 1.234,56', '\u202D1.234,56\u202C'],
        380: ['3,80', '3,8', '3.8'],
        100_000: ['1.000', '1000', '1.000,00', '1.000,-'],
        30: ['0,30000000000000004'],
        [-20_000]: ['-200', '-€ 200,00', '€ -200,00', '(200,00)', '200,00-', '−200'],
    };
    for (const [cents, spellings] of Object.entries(amounts)) {
        const rows = await rowsOf(linesOf('Data;Importo', ...spellings.map((amount) => `1/3/27;${amount}`)));
        assert.deepEqual(
            valuesOf(rows, 'actualCents', 'credit'),
            spellings.map(() => [Math.abs(cents), cents < 0]),
        );
    }
    const dates = '1/3/2027|01-03-2027|01.03.27|2027-03-01|1 marzo 2027|01-mar-27|01/03/2027 00:00|46447|20270301';
    const rows = await rowsOf(linesOf('Data;Importo', ...dates.split('|').map((date) => `${date};5`)));
    assert.deepEqual(valuesOf(rows, 'date'), Array(9).fill('2027-03-01'));
});

test('a row that cannot be read stays, with its number and the cause', async () => {
    const faults = [
        ['1/3/27;1,234', /^Importo “1,234”\. Scrivi l’importo in cifre/],
        ['1/3/27;1e3', /^Importo “1e3”/],
        ['1/3/27;dieci', /^Importo “dieci”/],
        ['31/04/2027;5', /^Data “31\/04\/2027”\. Questa data non esiste/],
        [';5', /^Manca la data/],
        ['1/3/27;', /^Manca l’importo/],
        ['1/3/27;5;Vetri', /più colonne dell’intestazione/],
    ];
    const rows = await rowsOf(linesOf('Data;Importo', '', ...faults.map(([line]) => line)));
    assert.deepEqual(valuesOf(rows, 'rowNumber'), [3, 4, 5, 6, 7, 8, 9]);
    faults.forEach(([, cause], index) => assert.match(rows[index].problem, cause));
});

test('a sheet with the month first is not read as if the day were', async () => {
    const rows = await rowsOf(linesOf('Date,Amount', '03/04/2027,5', '03/15/2027,5', '03/16/2027,5'));
    assert.deepEqual(valuesOf(rows, 'date'), [null, null, null]);
    assert.match(rows[0].problem, /il mese prima del giorno/);
});

test('Imponibile outranks Totale, and a Totale alone is a question', async () => {
    assert.deepEqual(valuesOf(await rowsOf('Data;Totale;IVA;Imponibile\n1/3/27;122;22;100'), 'actualCents'), [10_000]);
    for (const header of ['Totale', 'Importo IVA inclusa']) {
        const file = `Data;${header}\n1/3/27;122`;
        const { rows, table } = await preview(file);
        assert.deepEqual(table.questions, ['vatRate']);
        assert.equal(rows[0].problem, `Indica se la colonna “${header}” comprende l’IVA`);
        assert.deepEqual(valuesOf(await rowsOf(file, { vatRate: 22 }), 'actualCents', 'problem'), [[10_000, null]]);
        assert.deepEqual(valuesOf(await rowsOf(file, { vatRate: 0 }), 'actualCents', 'problem'), [[12_200, null]]);
    }
});

test('the user picks the columns whose headers are missing or unknown', async () => {
    for (const header of ['', 'Cosa;Quando;Quanto\n']) {
        const file = `${header}Vetri;1/3/27;12,50\nViti;2/3/27;3`;
        const { rows, table } = await preview(file);
        assert.deepEqual(table.questions, ['columns']);
        assert.deepEqual(valuesOf(table.headers, 'sample'), ['Vetri', '1/3/27', '12,50']);
        assert.ok(rows.every(({ problem }) => problem));
        const picked = await rowsOf(file, { columns: 'description:0,date:1,amount:2' });
        assert.deepEqual(valuesOf(picked, 'description', 'actualCents', 'problem'), [
            ['Vetri', 1250, null],
            ['Viti', 300, null],
        ]);
    }
});

test('empty rows are passed over, and totals are listed as skipped', async () => {
    const { rows, skipped } = await preview(
        linesOf(
            'Data;Fornitore;Descrizione;Importo',
            '1/3/27;Total;Gasolio;50',
            ';;;',
            '2/3/27;Neri;Totale rifacimento dei davanzali;70',
            ';;Subtotale marzo;120',
            '31/3/27;;Totale;120',
            '31/3/27;;Totale del mese di marzo 2027;120',
            '31/3/27;;Subtotale Neri;120',
            'TOTALE;;;120',
        ),
    );
    assert.deepEqual(valuesOf(rows, 'rowNumber'), [2, 4]);
    assert.deepEqual(
        valuesOf(skipped, 'rowNumber', 'reason'),
        [5, 6, 7, 8, 9].map((number) => [number, 'È una riga di totale']),
    );
});

test('Tipo tells orders, invoices and credit notes apart', async () => {
    const rows = await rowsOf(
        linesOf('Data;Tipo;Importo;Preventivo', '1/3/27;Ordine;50;40', '1/3/27;Nota di credito;7;', '1/3/27;Boh;9;'),
    );
    assert.deepEqual(valuesOf(rows.slice(0, 2), 'actualCents', 'estimatedCents', 'quotedCents', 'credit'), [
        [0, 5000, 4000, false],
        [700, null, null, true],
    ]);
    assert.match(rows[2].problem, /^Tipo “Boh”/);
});

test('a workbook gives its real dates, numbers and the values of its formulas', async () => {
    const workbook = new ExcelJS.Workbook();
    workbook
        .addWorksheet('Marzo')
        .addRows([
            ['Costi'],
            [],
            ['Data', 'Descrizione', 'Importo'],
            [MARCH_FIRST, "D'Amico & Figli <b>più</b> 100% _x_", { formula: '0.1+0.2', result: 0.1 + 0.2 }],
            [new Date('2027-03-02T23:30Z'), { richText: [{ text: 'Vetri ' }, { text: 'doppi' }] }, 1.005],
            ['3/3/27', '=1+1', '1.234'],
            [null, 'Totale', { formula: 'SUM(C4:C6)', result: 1235.3 }],
        ]);
    const file = await workbook.xlsx.writeBuffer();
    assert.deepEqual(await essentialsOf(file), [
        ['2027-03-01', 30, "D'Amico & Figli <b>più</b> 100% _x_", null],
        ['2027-03-02', 101, 'Vetri doppi', null],
        ['2027-03-03', 123_400, '=1+1', null],
    ]);
    assert.deepEqual(valuesOf(await rowsOf(file), 'rowNumber'), [4, 5, 6]);
});

test('with several sheets the user picks', async () => {
    const sheetOf = (euros) => [
        ['Data', 'Importo'],
        [MARCH_FIRST, euros],
    ];
    const file = await workbookOf({ Note: [['Da controllare']], Marzo: sheetOf(1), Aprile: sheetOf(2) });
    const { table } = await preview(file);
    assert.deepEqual([table.questions, valuesOf(table.sheets, 'name')], [['sheet'], ['Marzo', 'Aprile']]);
    const picked = await preview(file, { sheet: 'Aprile' });
    assert.deepEqual([picked.table.questions, valuesOf(picked.rows, 'actualCents')], [[], [200]]);
});

test('other formats are refused with what to save them as', async () => {
    const files = {
        'costi.xls': Buffer.from('d0cf11e0a1b11ae1', 'hex'),
        'costi.ods': zipOf({ mimetype: 'application/vnd.oasis.opendocument.spreadsheet' }),
        'costi.numbers': zipOf({ 'Index/Document.iwa': 'x' }),
        'fattura.pdf': '%PDF-1.7',
    };
    for (const [name, content] of Object.entries(files))
        assert.match(await refusalOf(content, name), /salva .* come \.xlsx o \.csv/);
    assert.match(await refusalOf('', 'vuoto.csv'), /Il file è vuoto/);
    assert.match(await refusalOf('Gentile cliente', 'lettera.txt'), /Non ci sono righe di costi/);
    assert.match(await refusalOf('Data;Importo\n1/3/27;"5\n2/3/27;6', 'costi.csv'), /Alla riga 2 le virgolette/);
});
