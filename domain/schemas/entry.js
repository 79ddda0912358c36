import { object } from 'yup';
import { showDate } from '../display.js';
import { entryDateRangeOf } from '../entries.js';
import { LIMITS } from '../limits.js';
import { CASH_DIRECTIONS, COST_CATEGORIES, ENTRY_KINDS, SAFETY_TYPES } from '../vocabulary.js';
import { check, InvalidInput, requireRecord } from './check.js';
import { cents, choice, crossRule, date, decimal, flag, optionalText, uuid, wholeNumber } from './fields.js';

const ABOVE_ZERO = 'Inserisci un importo maggiore di zero';

// An entry left outside the range by a change of the project's dates stays editable on its own date.
const entryDateProblem = (entryDate, _, { project, storedDate }) => {
    const { from, to } = entryDateRangeOf(project);
    const isOutside = entryDate !== storedDate && (entryDate < from || entryDate > to);
    return isOutside && `La data deve essere tra il ${showDate(from)} e il ${showDate(to)}`;
};

const dated = object({ id: uuid(), date: date().test(crossRule(entryDateProblem)) });

const actualProblem = (actualCents, { estimatedCents, credit }) =>
    actualCents === 0 && (credit || !estimatedCents) && ABOVE_ZERO;

const estimateProblem = (estimatedCents, { credit }) =>
    credit === true && estimatedCents > 0 && 'Una nota di credito non ha un preventivo';

const SCHEMAS = {
    cost: dated.shape({
        category: choice(COST_CATEGORIES),
        estimatedCents: cents().nullable().default(null).test(crossRule(estimateProblem)),
        actualCents: cents().test(crossRule(actualProblem)),
        credit: flag().default(false),
        description: optionalText(LIMITS.description),
    }),
    log: dated.shape({
        units: wholeNumber(0, LIMITS.units),
        hours: decimal(0, LIMITS.hoursPerLog),
        notes: optionalText(LIMITS.notes),
    }),
    cash: dated.shape({
        direction: choice(CASH_DIRECTIONS),
        amountCents: cents(),
        description: optionalText(LIMITS.description),
    }),
    safety: dated.shape({ type: choice(SAFETY_TYPES), notes: optionalText(LIMITS.notes) }),
};

/** A whole, valid entry from a new one's fields, or from changes to the `stored` one, which keeps its id and kind. */
export const checkEntry = (input, { project, stored }) => {
    const kind = requireRecord(input).kind ?? stored?.kind;
    if (!ENTRY_KINDS.includes(kind)) throw new InvalidInput({ kind: 'Scegli il tipo di registrazione' });
    if (stored && kind !== stored.kind) throw new InvalidInput({ kind: 'Il tipo di una registrazione non si cambia' });
    const context = { project, storedDate: stored?.date };
    const entry = check(SCHEMAS[kind], stored ? { ...input, id: stored.id } : input, { base: stored, context });
    return { kind, ...entry, ...(entry.credit && { estimatedCents: null }) };
};

const invoiceSchema = dated.shape({
    actualCents: cents().test(crossRule((actualCents) => actualCents === 0 && ABOVE_ZERO)),
    final: flag(),
    description: optionalText(LIMITS.description),
});

export const checkInvoice = (input, { project, order }) =>
    check(invoiceSchema, input, { context: { project, storedDate: order.date } });
