// What a single cost line is. How lines add up is in purchases.js.
export const lineOf = (cost) => {
    if (cost.credit) return 'credit';
    return cost.actualCents > 0 ? 'billed' : 'expected';
};

export const isOrder = (entry) => entry.kind === 'cost' && lineOf(entry) === 'expected';

export const isInvoice = (entry) => entry.kind === 'cost' && lineOf(entry) === 'billed';

export const isUnforeseen = (cost) => lineOf(cost) === 'billed' && cost.estimatedCents === 0;

/** The amount on the document: what was ordered, billed or credited. */
export const faceAmountOf = (cost) => cost.actualCents || cost.estimatedCents;

/** The quote that somebody entered for this line, or null. */
export const quoteOf = (cost) => (lineOf(cost) === 'expected' ? cost.quotedCents : cost.estimatedCents) || null;

const simplified = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export const isSameName = (a, b) => simplified(a) !== '' && simplified(a) === simplified(b);

/** Both are given, and they differ. */
export const areOtherNames = (a, b) => Boolean(a && b) && !isSameName(a, b);
