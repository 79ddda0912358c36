// A spreadsheet and a ZIP of invented invoices about the demo's jobs, with one of each thing that a review can meet.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import ExcelJS from 'exceljs';
import { addDays } from '../../domain/dates.js';
import { invoiceXml, OUR_FIRM, zipOf } from './invoiceFiles.js';

const FIRM = { ...OUR_FIRM, name: 'Serramenti Ferrari S.r.l.' };
const ALUMINIUM = { name: 'Alluminio Nord S.p.A.', vat: '09990000022' };
const GLAZIER = { name: 'Vetreria Lariana S.r.l.', vat: '09990000033' };
const CARRIER = { name: 'Trasporti Sala S.n.c.', vat: '09990000044' };
const IRONMONGER = { name: 'Ferramenta Galbiati', vat: '09990000055' };
const TELEPHONE = { name: 'Telefonia Esempio S.p.A.', vat: '09990000066' };
const CLIENT = { name: 'Immobiliare Ticino', vat: '09990000077' };

const MAGNOLIE = 'Cantiere Residenza Le Magnolie';
const DELIVERY = { from: CARRIER, day: -2, number: '131/T', lines: { 'Consegna a Villa Moretti': 380 } };

const INVOICES = {
    'alluminio-saldo.xml': {
        from: ALUMINIUM,
        day: -6,
        number: 'FT 348',
        purpose: MAGNOLIE,
        lines: { 'Saldo dei serramenti': 28_450 },
    },
    'vetri-acconto.xml': {
        from: GLAZIER,
        day: -3,
        number: '77',
        purpose: MAGNOLIE,
        lines: { 'Acconto sui vetri acustici': 4_000 },
    },
    'vetri-nota-di-credito.xml': {
        from: GLAZIER,
        day: -1,
        number: 'NC 5',
        type: 'TD04',
        references: { DatiFattureCollegate: { IdDocumento: '77' } },
        lines: { 'Sconto concordato': 200 },
    },
    'trasporto.xml': DELIVERY,
    'trasporto-copia.xml': DELIVERY,
    'ferramenta.xml': {
        from: IRONMONGER,
        day: -5,
        number: '1204',
        lines: { 'Schiuma e nastri': 412.6, 'Viti e tasselli': 96.4, Maniglie: 640 },
    },
    'telefono.xml': { from: TELEPHONE, day: -8, number: 'T-55012', lines: { 'Canone mensile': 59.9 } },
    'vendita.xml': { from: FIRM, to: CLIENT, day: -7, number: '41', lines: { 'Stato di avanzamento': 30_000 } },
};

const SHEET_ROWS = [
    [-9, 'Villa Moretti', 'Materiali', 'Davanzali in pietra', 'Marmi Colombo', 1_180],
    [-7, 'Condominio Aurora', 'Trasporto', 'Noleggio del montacarichi', 'Noleggi Brianza', 540],
    [-6, 'Scuola primaria Rodari', 'Subappalto', 'Ripristino degli intonaci', 'Edil Valverde', 2_350.5],
    [-4, 'Villa Moretti', 'Materiali', 'Reso di un davanzale', 'Marmi Colombo', -95],
    [-3, 'Condominio Aurora', 'Altro', 'Occupazione del suolo pubblico', null, 'da chiedere'],
    [-2, 'Via Roma 12', 'Altro', 'Pulizie finali', 'Pulizie Aurelia', 260],
];

export async function writeSampleFiles(folder, today) {
    const [sheetFile, zipFile] = ['costi.xlsx', 'fatture.zip'].map((name) => join(folder, name));
    const workbook = new ExcelJS.Workbook();
    workbook
        .addWorksheet('Costi', { properties: { defaultColWidth: 24 } })
        .addRows([
            ['Data', 'Commessa', 'Categoria', 'Descrizione', 'Fornitore', 'Imponibile'],
            ...SHEET_ROWS.map(([day, ...cells]) => [new Date(addDays(today, day)), ...cells]),
            ['Totale', null, null, null, null, { formula: `SUM(F2:F${SHEET_ROWS.length + 1})` }],
        ]);
    await workbook.xlsx.writeFile(sheetFile);

    const invoices = Object.entries(INVOICES).map(([name, { day, ...invoice }]) => [
        name,
        invoiceXml({ to: FIRM, date: addDays(today, day), ...invoice }),
    ]);
    await writeFile(zipFile, zipOf(Object.fromEntries(invoices)));
    return [sheetFile, zipFile];
}
