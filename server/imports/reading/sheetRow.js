// One line of a spreadsheet as a cost row.
import { showNumber } from '../../../domain/display.js';
import { wordsOf } from '../../../domain/imports/identity.js';
import { LIMITS } from '../../../domain/limits.js';
import { TypingError } from '../../../domain/typed.js';
import { amountOfCell, categoryOfCell, dateOfCell, textOfCell, typeOfCell } from './cells.js';
import { otherCurrency, ZERO_AMOUNT } from './faults.js';
import { centsIn, shortened } from './text.js';

const TOTAL = '(sub ?)?total[ei]?|tot|somma|riporto';
const SUMMED = [
    'generale|complessivo|parziale|costi|spese|fatture|imponibile|materiali|manodopera|subappalti|trasporti',
    'del|di|mese|trimestre|anno|\\d+',
    'gennaio|febbraio|marzo|aprile|maggio|giugno|luglio|agosto|settembre|ottobre|novembre|dicembre',
].join('|');
const ONLY_TOTAL = new RegExp(`^(grand )?(${TOTAL})( (${SUMMED}))*$|^sub ?total|^totale (progetto|commessa|cantiere)`);
// Excel's own subtotals read "Villa Bianchi Totale".
const NAMES_A_TOTAL = new RegExp(`^(${TOTAL})( |$)| total[ei]?$`);

const TEXT_NAMES = {
    description: 'Descrizione',
    supplier: 'Fornitore',
    supplierVat: 'Partita IVA',
    documentNumber: 'Numero',
};
const PRICED_HOURS = 'Sono le ore di lavoro dei rapportini: il loro costo è già calcolato';

// On a dated line, "Total" may be the supplier and "Totale rifacimento" the work.
const isTotal = (cells, columns, date) =>
    cells.some((cell, position) => {
        if (typeof cell !== 'string' || !/tot|somma|riporto/i.test(cell)) return false;
        return date
            ? position !== columns.supplier && ONLY_TOTAL.test(wordsOf(cell))
            : NAMES_A_TOTAL.test(wordsOf(cell));
    });

/** Some sheets use "Tipo" for the category. */
export const isUnknownType = (cell) => Boolean(textOfCell(cell)) && !typeOfCell(cell) && !categoryOfCell(cell);

function figuresOf({ type, amount, ordered, quote }) {
    if (amount < 0 || type === 'credit') return { actualCents: Math.abs(amount), credit: true };
    if (type === 'order' || (!amount && !type)) {
        const orderedCents = ordered || amount;
        return { estimatedCents: orderedCents || quote, quotedCents: orderedCents ? quote : null };
    }
    return {
        actualCents: amount ?? 0,
        estimatedCents: quote,
        billing: ['deposit', 'final'].includes(type) ? type : null,
    };
}

/** A row, or the `reason` why the line is skipped. `vatRate` is the VAT to take out of its amount. */
export function readSheetRow(cells, { columns, vatRate }) {
    const cellOf = (field) => cells[columns[field]];
    const textOf = (field, length) => shortened(textOfCell(cellOf(field)), length);
    const faults = [];
    const read = (field, name, reader) => {
        try {
            return reader(cellOf(field));
        } catch (error) {
            if (!(error instanceof TypingError)) throw error;
            faults.push(`${name} “${textOf(field, 30)}”. ${error.message}`);
            return null;
        }
    };

    const date = read('date', 'Data', dateOfCell);
    const [type, currency] = [typeOfCell(cellOf('type')), textOf('currency', 10).toUpperCase()];
    const skipped = (reason) => ({ description: textOf('description', 80), reason });
    if (type === 'hours') return skipped(PRICED_HOURS);
    if (!(date && type) && isTotal(cells, columns, date)) return skipped('È una riga di totale');
    if (/^(?!EUR)[A-Z]{3}$|^[$£]$/.test(currency)) return skipped(otherCurrency(currency));

    const written = read('amount', 'Importo', amountOfCell);
    const amount = written && vatRate ? centsIn(written / (100 + vatRate)) : written;
    const [ordered, quote] = [read('ordered', 'Ordinato', amountOfCell), read('quote', 'Preventivo', amountOfCell)];
    const figures = figuresOf({ type, amount, ordered, quote });
    if (!figures.credit && (ordered < 0 || quote < 0)) faults.push('Un ordine o un preventivo non può essere negativo');
    if (!(figures.actualCents ?? figures.estimatedCents)) {
        if (amount === 0 && faults.length === 0) return skipped(ZERO_AMOUNT);
        faults.push('Manca l’importo');
    }
    if (!date) faults.push('Manca la data');
    if (isUnknownType(cellOf('type'))) {
        faults.push(`Tipo “${textOf('type', 30)}”. Indica se è una fattura, un ordine o una nota di credito`);
    }

    const row = { date, ...figures };
    for (const [field, name] of Object.entries(TEXT_NAMES)) {
        row[field] = textOf(field, LIMITS[field]);
        if (row[field] !== textOfCell(cellOf(field)))
            faults.push(`${name}: al massimo ${showNumber(LIMITS[field])} caratteri`);
    }
    const category = categoryOfCell(cellOf('category')) ?? categoryOfCell(cellOf('type'));
    return {
        ...row,
        ...(category && { category, categoryFrom: 'file' }),
        fault: faults[0] ?? null,
        projectText: textOf('project', 2 * LIMITS.projectName),
        citedOrders: [textOf('order', LIMITS.description)].filter(Boolean),
    };
}
