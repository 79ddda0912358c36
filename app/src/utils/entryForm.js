import { showAmount, showDate, showHours } from '../../../domain/display';
import { withEntryDefaults } from '../../../domain/entries';
import { checkEntry } from '../../../domain/schemas/entry';
import { readAmount, readDate, readHours, readWholeNumber } from '../../../domain/typed';
import { BLANK_COST, costRules, typedCostOf } from './costForm';

// One form holds all four kinds, so that changing segment loses nothing. Blank, none of them can be saved.
export const blankTypedEntry = (date) => ({
    kind: 'cost',
    date: showDate(date),
    description: '',
    notes: '',
    ...BLANK_COST,
    units: '0',
    hours: '',
    people: '1',
    direction: 'in',
    amountCents: '',
    type: '',
});

const TYPED_BY_KIND = {
    cost: typedCostOf,
    log: ({ units, hours, people, notes }) => ({
        units: String(units),
        hours: showHours(hours),
        people: String(people),
        notes,
    }),
    cash: ({ direction, amountCents, description }) => ({
        direction,
        amountCents: showAmount(amountCents),
        description,
    }),
    safety: ({ type, notes }) => ({ type, notes }),
};

// One queued by an earlier release lacks the later fields.
export const typedEntryOf = (entry) => ({
    ...blankTypedEntry(entry.date),
    id: entry.id,
    kind: entry.kind,
    ...TYPED_BY_KIND[entry.kind](withEntryDefaults(entry)),
});

const wholeNumberOr = (blank) => (typed) => readWholeNumber(typed) ?? blank;

const READERS = {
    log: { date: readDate, units: wholeNumberOr(0), hours: readHours, people: wholeNumberOr(1) },
    cash: { date: readDate, amountCents: readAmount },
    safety: { date: readDate },
};

/** `context` is `{ project, stored, known }`, where `known` are the job's other cost lines. */
export const entryRules = (typed, context) =>
    typed.kind === 'cost'
        ? costRules(typed, context)
        : { readers: READERS[typed.kind], validate: (read) => checkEntry(read, context) };
