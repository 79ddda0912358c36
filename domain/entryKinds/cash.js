import { LIMITS } from '../limits.js';
import { cents, choice, optionalText } from '../schemas/fields.js';
import { CASH_DIRECTIONS } from '../vocabulary.js';

export const CASH = {
    fields: { direction: choice(CASH_DIRECTIONS), amountCents: cents(), description: optionalText(LIMITS.description) },
    sumNames: ['inCents', 'outCents'],
    sumsOf: ({ direction, amountCents }) => [[direction === 'in' ? 'inCents' : 'outCents', amountCents]],
    doubts: [{ name: 'noAmount', fields: ['amountCents'], holds: ({ amountCents }) => amountCents === 0 }],
};
