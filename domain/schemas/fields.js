// Fields never coerce: "12" is not a number and 12 is not a text. Forms turn typing into values with typed.js.
import { mixed } from 'yup';
import { sortedUnique } from '../calendar.js';
import { isRealDate, yearOf } from '../dates.js';
import { showEuro, showNumber } from '../display.js';
import { LIMITS } from '../limits.js';
import { COST_CATEGORIES } from '../vocabulary.js';
import { isRecord } from './check.js';

const REQUIRED = 'Campo obbligatorio';

const isText = (value) => typeof value === 'string';

const field = (isOfType, message) => mixed(isOfType).typeError(message).required(REQUIRED);

const rule = (message, holds) => ({ message, skipAbsent: true, test: holds });

const tidied = (tidy) => (value) => (isText(value) ? tidy(value) : value);

// NUL cannot be stored in PostgreSQL, and half a surrogate pair would come back as another character.
export const isStorableText = (text) => !/[\0\p{Surrogate}]/u.test(text);

const ofLength = (schema, min, max) =>
    schema
        .test(rule(min > 1 ? `Servono almeno ${min} caratteri` : REQUIRED, (value) => [...value].length >= min))
        .test(rule(`Al massimo ${showNumber(max)} caratteri`, (value) => [...value].length <= max))
        .test(rule('Il testo contiene caratteri non ammessi', isStorableText));

const anyText = () => field(isText, 'Deve essere un testo');

export const text = (min, max) => ofLength(anyText().transform(tidied((value) => value.trim())), min, max);

export const optionalText = (max) =>
    text(0, max)
        .transform((value) => value ?? '')
        .default('');

export const secret = (min, max) => ofLength(anyText(), min, max);

const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d](?:[a-z\d-]*[a-z\d])?(?:\.[a-z\d](?:[a-z\d-]*[a-z\d])?)+$/;

export const email = () =>
    anyText()
        .transform(tidied((value) => value.trim().toLowerCase()))
        .test(
            rule(
                'Scrivi un indirizzo e-mail completo, come nome@azienda.it',
                (value) => value.length <= LIMITS.email && EMAIL.test(value),
            ),
        );

export const oneTimeCode = () =>
    anyText()
        .transform(tidied((value) => value.replace(/[\s-]/g, '')))
        .test(rule('Il codice è di 6 cifre', (value) => /^\d{6}$/.test(value)));

export const isUuid = (value) => isText(value) && /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(value);

export const uuid = () =>
    field(isUuid, 'L’identificativo deve essere un UUID').transform(tidied((value) => value.toLowerCase()));

export const flag = () => field((value) => typeof value === 'boolean', 'Deve essere vero o falso');

export const choice = (values) => field((value) => values.includes(value), 'Scegli una delle opzioni previste');

const between = (min, max, show) =>
    rule(`Deve essere tra ${show(min)} e ${show(max)}`, (value) => value >= min && value <= max);

export const wholeNumber = (min, max) =>
    field(Number.isInteger, 'Deve essere un numero intero').test(between(min, max, showNumber));

export const decimal = (min, max) =>
    field(Number.isFinite, 'Deve essere un numero').test(between(min, max, showNumber));

export const cents = (max = LIMITS.cents) =>
    field(Number.isInteger, 'L’importo deve essere un numero intero di centesimi').test(between(0, max, showEuro));

const areCategoryAmounts = (value) =>
    isRecord(value) &&
    Object.entries(value).every(
        ([category, amount]) =>
            COST_CATEGORIES.includes(category) && Number.isInteger(amount) && amount >= 0 && amount <= LIMITS.cents,
    );

const inCategoryOrder = (amounts) =>
    Object.fromEntries(COST_CATEGORIES.filter((name) => name in amounts).map((name) => [name, amounts[name]]));

/** Cents by cost category, or null. A category left out has none. */
export const categoryAmounts = () =>
    field(areCategoryAmounts, `Indica per ogni categoria un importo tra ${showEuro(0)} e ${showEuro(LIMITS.cents)}`)
        .transform((value) => (areCategoryAmounts(value) ? inCategoryOrder(value) : value))
        .nullable();

export const versionNumber = () => wholeNumber(0, Number.MAX_SAFE_INTEGER);

export const isUsableDate = (value) =>
    isRealDate(value) && yearOf(value) >= LIMITS.firstYear && yearOf(value) <= LIMITS.lastYear;

export const date = () =>
    field(isRealDate, 'Data non valida: serve un giorno esistente, nel formato AAAA-MM-GG').test(
        rule(`L’anno deve essere tra ${LIMITS.firstYear} e ${LIMITS.lastYear}`, isUsableDate),
    );

/** A list kept sorted and without repeats. */
export const setOf = (isMember, max, message) => {
    const fits = (value) => Array.isArray(value) && value.length <= max && value.every(isMember);
    return field(fits, message).transform((value) => (fits(value) ? sortedUnique(value) : value));
};

/** A rule across fields: `problemOf(value, siblings, context)` gives the message, or nothing when all is well. */
export const crossRule = (problemOf) => ({
    skipAbsent: true,
    test: (value, { parent, options, createError }) => {
        const message = problemOf(value, parent, options.context);
        return message ? createError({ message }) : true;
    },
});
