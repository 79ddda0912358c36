// Readers of what people type. Each gives null for a blank, and throws TypingError when it would have to guess.
import { dateFromParts, isRealDate } from './dates.js';

export class TypingError extends Error {}

const MINUS = /^[-−–]|^\(.*\)$/;
const NUMBER_SPELLINGS = [
    /^(\d*)(?:[.,](\d{0,2}))?$/,
    /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
    /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/,
    /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];

// Digits are joined as text, so that 0,29 never passes through a float.
const hundredthsOf = (text, howToWrite) => {
    const match = /\d/.test(text) && NUMBER_SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean);
    if (!match) throw new TypingError(howToWrite);
    const [, whole, decimals = ''] = match;
    return Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
};

// Pasted text often carries direction marks and zero-width characters, which nobody can see to delete.
const INVISIBLE = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

const reader = (read) => (typed) => {
    const text = typed.replace(INVISIBLE, '').trim();
    return text === '' ? null : read(text);
};

const amountReader = (whenNegative) =>
    reader((text) => {
        const bare = text.replace(/^(€|euro?)\.?\s*|\s*(€|euro?)\.?$/gi, '');
        if (MINUS.test(bare)) throw new TypingError(whenNegative);
        return hundredthsOf(bare, 'Scrivi l’importo in cifre, con al massimo due decimali: per esempio 1.234,56');
    });

export const readAmount = amountReader('L’importo non può essere negativo');

export const readCostAmount = amountReader(
    'L’importo non può essere negativo: per un reso o uno storno scegli “Nota di credito”',
);

export const readHours = reader((text) => {
    const bare = text.replace(/\s*(h|or[ae])$/i, '');
    const clock = /^(\d+|(?=:))\s*[:h]\s*([0-5]\d)$/i.exec(bare);
    if (clock) return (Number(clock[1]) * 60 + Number(clock[2])) / 60;
    return hundredthsOf(bare, 'Scrivi le ore in cifre: per esempio 7,5 oppure 7:30') / 100;
});

export const readWholeNumber = reader((text) => {
    const howToWrite = 'Scrivi un numero intero, senza decimali';
    const hundredths = hundredthsOf(text.replace(MINUS, '').replace(/\s*%$/, ''), howToWrite);
    if (hundredths % 100 !== 0) throw new TypingError(howToWrite);
    return (MINUS.test(text) ? -hundredths : hundredths) / 100;
});

const DATE_SPELLINGS = [
    /^(?<day>\d\d?)[\s/.-]+(?<month>\d\d?)[\s/.-]+(?<year>\d{4}|\d\d)$/,
    /^(?<year>\d{4})[/.-](?<month>\d\d?)[/.-](?<day>\d\d?)$/,
    /^(?<day>\d\d)(?<month>\d\d)(?<year>\d{4})$/,
];

export const readDate = reader((text) => {
    const parts = DATE_SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean)?.groups;
    if (!parts) throw new TypingError('Scrivi la data come giorno/mese/anno: per esempio 01/03/2027');
    const date = dateFromParts(parts.year.padStart(4, '20'), parts.month, parts.day);
    if (!isRealDate(date)) throw new TypingError('Questa data non esiste: controlla giorno e mese');
    return date;
});
