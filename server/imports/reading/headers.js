// Finds a sheet's header row, and what each of its columns holds.
import { wordsOf } from '../../../domain/imports/identity.js';
import { IMPORT_LIMITS } from '../../../domain/imports/limits.js';
import { largestOf } from '../../../domain/records.js';
import { isAmountCell, isDateCell, textOfCell } from './cells.js';

const TITLE_ROWS = 50;

const DOCUMENT = '(doc|documento|fatt|fattura|ft|document|invoice)';
const NUMBER = '(n|no|nr|num|numero|n ro|number)';
const MONEY = '(importo|importi|costo|costi|spesa|prezzo|valore|totale|tot|amount|cost|price|total)';
const WITHOUT_VAT =
    '(iva esclusa|iva escl|esclusa iva|senza iva|netto|netto iva|al netto (di |dell )?iva|net|(ex|excl|excluding|without) vat)';
const WITH_VAT =
    '(iva inclusa|iva incl|iva compresa|inclusa iva|con iva|ivato|lordo|gross|(inc|incl|including|with) vat)';

const whole = (...patterns) => patterns.map((pattern) => new RegExp(`^(${pattern})$`));

// Such a column may hold VAT, so the user is asked.
const GROSS_HEADERS = whole(
    `(${MONEY} )?(totale|tot|total)( ${DOCUMENT}| ${MONEY})?`,
    `(${MONEY} )*${WITH_VAT}( ${MONEY})?`,
);

/** For each field, the headers that name it, the surest first. */
const HEADERS = {
    date: whole(
        `(data|date) (del |della )?${DOCUMENT}|${DOCUMENT} date|data (di )?emissione`,
        'data|date',
        'giorno|day|data (spesa|costo|registrazione)',
    ),
    amount: [
        ...whole(
            `(${MONEY} )?(imponibile|taxable)( ${MONEY}| ${DOCUMENT}| ${WITHOUT_VAT})?`,
            `(${MONEY} )*${WITHOUT_VAT}( ${MONEY})?`,
            `(${MONEY} )?(effettivo|consuntivo|actual)( ${MONEY})?`,
            `(importo|importi|amount)( ${DOCUMENT})?`,
            'costo|cost|spesa',
        ),
        ...GROSS_HEADERS,
    ],
    description: whole(
        'descrizione|description|descr|desc',
        'causale|oggetto|voce|dettaglio|descrizione .+|item',
        'note|notes',
    ),
    project: whole(
        '(nome )?(progetto|commessa|cantiere)|(project|job|site)( name)?',
        'cliente|client|customer|committente',
    ),
    category: whole('categoria|category|categoria (di )?(costo|spesa)|cost category'),
    supplier: whole(
        '(nome |denominazione )?fornitore|(supplier|vendor)( name)?',
        'ragione sociale|ditta|denominazione',
    ),
    supplierVat: whole('(partita iva|p iva|piva|part iva)( fornitore)?|(supplier )?vat (number|no|id)|supplier vat'),
    documentNumber: whole(`${NUMBER} ${DOCUMENT}|${DOCUMENT} ${NUMBER}`, 'numero|number', DOCUMENT),
    type: whole(`tipo( di)? ${DOCUMENT}|${DOCUMENT} type`, 'tipo|type|tipologia'),
    quote: whole(
        `(${MONEY} )?(preventivo|preventivato|previsto|stima|stimato|estimate|estimated|quote|quoted)( ${MONEY})?`,
    ),
    ordered: whole(`(${MONEY} )?(ordinato|ordered)( ${MONEY})?`),
    order: whole('ordine collegato|linked order', `(${NUMBER}|rif) ordine|order ${NUMBER}`),
    currency: whole('valuta|divisa|currency'),
};

const nameOf = (cell) =>
    wordsOf(
        textOfCell(cell)
            .slice(0, 80)
            .replace(/[°º]/g, ' ')
            .replace(/(\p{Ll})(\p{Lu}\p{Ll}{2})/gu, '$1 $2'),
    ).replace(/ (in )?(euro?)$| in$/, '');

export const mayHoldVat = (cell) => GROSS_HEADERS.some((pattern) => pattern.test(nameOf(cell)));

/** The position of each field that the row's cells name. */
function columnsNamedBy(cells) {
    const names = cells.map(nameOf);
    const positionOf = (patterns) =>
        patterns.map((pattern) => names.findIndex((name) => pattern.test(name))).find((position) => position >= 0);
    return Object.fromEntries(
        Object.entries(HEADERS)
            .map(([field, patterns]) => [field, positionOf(patterns)])
            .filter(([, position]) => position !== undefined),
    );
}

const filledIn = (cells) => cells.filter(textOfCell).length;

const holdsData = (cells) => filledIn(cells) > 1 && cells.some(isAmountCell);

/**
 * `{ headerAt, firstAt, columns, score }`, or nothing for a sheet with no table. Without known headers, the table
 * starts at its first amount, and `headerAt` is the line above it, or -1.
 */
export function layoutOf(table) {
    const top = table.slice(0, TITLE_ROWS).map((cells) => cells.slice(0, IMPORT_LIMITS.columns));
    const named = top.map((cells, headerAt) => {
        const columns = cells.some(isDateCell) ? {} : columnsNamedBy(cells);
        return { headerAt, firstAt: headerAt + 1, columns, score: Object.keys(columns).length };
    });
    const best = largestOf(named, ({ score }) => score);
    if (best?.score > 1) return best;

    const firstAt = [
        top.findIndex((cells) => holdsData(cells) && cells.some(isDateCell)),
        top.findIndex(holdsData),
    ].find((position) => position >= 0);
    if (firstAt === undefined) return undefined;
    const hasHeader = firstAt > 0 && filledIn(top[firstAt - 1]) > 1 && !holdsData(top[firstAt - 1]);
    return hasHeader ? named[firstAt - 1] : { headerAt: -1, firstAt: top.findIndex(holdsData), columns: {}, score: 0 };
}
