// A cell is text, a number, a Date or null. Text is read as a typed field is, after what only spreadsheets add.
import { addDays } from '../../../domain/dates.js';
import { showEuro } from '../../../domain/display.js';
import { wordsOf } from '../../../domain/imports/identity.js';
import { LIMITS } from '../../../domain/limits.js';
import { isUsableDate } from '../../../domain/schemas/fields.js';
import { readAmount, readDate, TypingError } from '../../../domain/typed.js';
import { centsIn, tidied } from './text.js';

const LONGEST_VALUE = 60;

export const textOfCell = (cell) =>
    cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '?') : tidied(String(cell ?? ''));

const MONTHS = [
    'gen|jan',
    'feb',
    'mar',
    'apr',
    'mag|may',
    'giu|jun',
    'lug|jul',
    'ago|aug',
    'set|sep',
    'ott|oct',
    'nov',
    'dic|dec',
].map((start) => new RegExp(`^(${start})`, 'i'));
const WEEKDAY = /^(\p{L}+dì|sabato|domenica|\p{L}+day),? /iu;
const TIME_OF_DAY = /(T|,? )\d\d?([:.]\d\d){1,2}(\.\d+)?( ?[ap]m)? ?(Z|[-+]\d\d:?\d\d)?$/i;
const DAY_ZERO_OF_EXCEL = '1899-12-30';

const monthNumberOf = (name) => MONTHS.findIndex((month) => month.test(name)) + 1 || name;

const inFigures = (text) =>
    text
        .replace(WEEKDAY, '')
        .replace(TIME_OF_DAY, '')
        .replace(/^(\p{L}+)\.? (\d\d?),? /u, '$2 $1 ')
        .replace(/\p{L}{3,}/u, monthNumberOf)
        .replace(/^(20\d\d)(0\d|1[0-2])(\d\d)$/, '$1-$2-$3');

export function dateOfCell(cell) {
    const text = textOfCell(cell).slice(0, LONGEST_VALUE);
    // A date cell that has lost its format is its count of days.
    const date = /^[3-6]\d{4}([.,]\d+)?$/.test(text)
        ? addDays(DAY_ZERO_OF_EXCEL, parseInt(text))
        : readDate(inFigures(text));
    if (date && !isUsableDate(date))
        throw new TypingError(`L’anno deve essere tra ${LIMITS.firstYear} e ${LIMITS.lastYear}`);
    return date;
}

const NEGATIVE_SPELLINGS = [
    /^((?:€|euro?)?\.? ?)[-−–](.*\d.*)$/i,
    /^((?:€|euro?)? ?)\((.+)\)(?: ?€)?$/i,
    /^()(.*\d.*)[-−–](?: ?€)?$/,
];
// What a formula leaves in a text file. Three decimals may be thousands, and are left to `readAmount`.
const UNROUNDED = /^\d+[.,]\d{4,}$/;
// The accounting format shows a zero as a dash.
const DASH = /^(€ ?)?[-−–—]( ?€)?$/;

function centsOfText(text) {
    if (DASH.test(text)) return 0;
    // "1.200,-" is a round amount, and not a negative one.
    const plain = text.replace(/,-$/, '');
    const negative = NEGATIVE_SPELLINGS.map((spelling) => spelling.exec(plain)).find(Boolean);
    const unsigned = negative ? negative[1] + negative[2] : plain;
    const cents = UNROUNDED.test(unsigned) ? centsIn(Number(unsigned.replace(',', '.'))) : readAmount(unsigned);
    return negative ? -cents : cents;
}

/** Cents with their sign, or null for an empty cell. */
export function amountOfCell(cell) {
    const cents =
        typeof cell === 'number'
            ? centsIn(cell)
            : centsOfText(
                  textOfCell(cell)
                      .replace(/\p{Cf}/gu, '')
                      .slice(0, LONGEST_VALUE),
              );
    if (Math.abs(cents) > LIMITS.cents) throw new TypingError(`L’importo supera ${showEuro(LIMITS.cents)}`);
    return cents;
}

const succeeds = (read, cell) => {
    try {
        return Boolean(read(cell));
    } catch {
        return false;
    }
};

export const isAmountCell = (cell) => succeeds(amountOfCell, cell);

export const isDateCell = (cell) => !isAmountCell(cell) && succeeds(dateOfCell, cell);

const meaningIn = (vocabulary) => (cell) => {
    const words = wordsOf(textOfCell(cell));
    return Object.keys(vocabulary).find((meaning) => vocabulary[meaning].test(words));
};

export const categoryOfCell = meaningIn({
    material: /^(material[eis]?|materie prime|fornitur[ae])$/,
    labour: /^(manodopera|mano d opera|labou?r)$/,
    subcontract: /^(sub ?appalt[oi]|subcontract(s|ors?|ing)?)$/,
    transport: /^(trasport[oi]|transports?|spedizion[ei])$/,
    other: /^(altro|altri|altri costi|varie|others?)$/,
});

export const typeOfCell = meaningIn({
    invoice:
        /^(fattura( .+)?|fatt|ft|invoice|costo|cost|spesa|scontrino|ricevuta|parcella|nota (di )?debito|td(0[1235679]|1[789]|2[45]))$/,
    deposit: /^(acconto|deposit)$/,
    final: /^(saldo|final)$/,
    credit: /^(not[ae] (di )?(ac)?credito|n ?c|ndc|credit( note)?|reso|storno|td0[48])$/,
    order: /^(ordine|ordini|order)$/,
    hours: /^ore di lavoro$/,
});
