import { isUnforeseen, lineOf } from '../../../domain/costLines';
import { showAmount, showDate, showHours } from '../../../domain/display';
import { checkEntry } from '../../../domain/schemas/entry';
import { readAmount, readCostAmount, readDate, readHours, readWholeNumber } from '../../../domain/typed';

// One form holds all four kinds, so that changing segment loses nothing.
export const blankTypedEntry = (date) => ({
    kind: 'cost',
    date: showDate(date),
    description: '',
    notes: '',
    line: 'billed',
    category: 'material',
    actualCents: '',
    estimatedCents: '',
    unforeseen: false,
    units: '',
    hours: '',
    direction: 'in',
    amountCents: '',
    type: 'near_miss',
});

// The amount field is `actualCents` for an order too: its sum moves to the estimate on saving.
const typedCostOf = (cost) => ({
    line: lineOf(cost),
    category: cost.category,
    description: cost.description,
    actualCents: showAmount(cost.actualCents || cost.estimatedCents),
    estimatedCents: cost.estimatedCents ? showAmount(cost.estimatedCents) : '',
    unforeseen: isUnforeseen(cost),
});

const TYPED_BY_KIND = {
    cost: typedCostOf,
    log: ({ units, hours, notes }) => ({ units: String(units), hours: showHours(hours), notes }),
    cash: ({ direction, amountCents, description }) => ({
        direction,
        amountCents: showAmount(amountCents),
        description,
    }),
    safety: ({ type, notes }) => ({ type, notes }),
};

export const typedEntryOf = (entry) => ({
    ...blankTypedEntry(entry.date),
    id: entry.id,
    kind: entry.kind,
    ...TYPED_BY_KIND[entry.kind](entry),
});

const costRules = ({ line, unforeseen }, check) => {
    const hasEstimateField = line === 'billed' && !unforeseen;
    return {
        readers: {
            date: readDate,
            actualCents: line === 'credit' ? readAmount : readCostAmount,
            estimatedCents: hasEstimateField ? readAmount : () => (line === 'billed' ? 0 : null),
        },
        validate: (read) => {
            const cost = check({ ...read, credit: line === 'credit' });
            return line === 'expected' ? { ...cost, estimatedCents: cost.actualCents, actualCents: 0 } : cost;
        },
    };
};

const READERS = {
    log: { date: readDate, units: readWholeNumber, hours: readHours },
    cash: { date: readDate, amountCents: readAmount },
    safety: { date: readDate },
};

export const entryRules = (typed, context) => {
    const validate = (read) => checkEntry(read, context);
    return typed.kind === 'cost' ? costRules(typed, validate) : { readers: READERS[typed.kind], validate };
};
