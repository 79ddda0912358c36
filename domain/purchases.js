// A purchase is a cost line with the lines that point to it. Its figures follow from those lines alone, and nothing is
// stored by lowering another line, so any sequence of corrections ends where entering the end state afresh would.
import { isInvoice, isOrder, isUnforeseen, lineOf, quoteOf } from './costLines.js';
import { extended } from './records.js';

export const purchaseIdOf = (cost) => cost.parentId ?? cost.id;

const NO_FIGURES = {
    actualCents: 0,
    expectedCents: 0,
    varianceCents: 0,
    orderVarianceCents: 0,
    billedCents: 0,
    // Billed against an order or an estimate, and billed against an estimate of nothing.
    comparedCents: 0,
    unforeseenCents: 0,
    // The quote that somebody entered, and what is spent and ordered against it.
    quotedCents: 0,
    againstQuoteCents: 0,
};

export const PURCHASE_FIGURES = Object.keys(NO_FIGURES);

const NO_LINES = { parent: null, billedCents: 0, creditedCents: 0, isClosed: false };

const tallied = (tally, line) => ({
    parent: line.parentId || line.credit ? tally.parent : line,
    billedCents: tally.billedCents + (line.credit ? 0 : line.actualCents),
    creditedCents: tally.creditedCents + (line.credit ? line.actualCents : 0),
    isClosed: tally.isClosed || Boolean(line.final),
});

const figuresOfTally = ({ parent, billedCents, creditedCents, isClosed }) => {
    const actualCents = billedCents - creditedCents;
    const figures = { ...NO_FIGURES, actualCents, billedCents };
    // A credit note alone, or lines dated before their parent: there is nothing to compare them with.
    if (!parent) return figures;

    const estimateCents = parent.quotedCents ?? parent.estimatedCents ?? billedCents;
    if (lineOf(parent) === 'expected' && !isClosed) {
        figures.expectedCents = Math.max(0, parent.estimatedCents - actualCents);
        figures.varianceCents = Math.max(0, actualCents - parent.estimatedCents);
        figures.orderVarianceCents = parent.estimatedCents - estimateCents;
    } else {
        // A credit note can cancel its own purchase's overrun, and never reads as a saving that hides another's.
        figures.varianceCents = Math.max(actualCents - estimateCents, Math.min(0, billedCents - estimateCents));
    }
    if (parent.estimatedCents > 0) figures.comparedCents = billedCents;
    if (isUnforeseen(parent)) figures.unforeseenCents = billedCents;
    if (quoteOf(parent)) {
        figures.quotedCents = quoteOf(parent);
        figures.againstQuoteCents = actualCents + figures.expectedCents;
    }
    return figures;
};

/** The figures of one purchase's lines, with `creditedCents` and `isClosed`. */
export const purchaseOf = (lines) => {
    const tally = lines.reduce(tallied, NO_LINES);
    return { creditedCents: tally.creditedCents, isClosed: tally.isClosed, ...figuresOfTally(tally) };
};

export const inOrderOfCounting = (a, b) =>
    a.date.localeCompare(b.date) || Boolean(a.parentId) - Boolean(b.parentId) || a.seq - b.seq;

// A line's share is what it changes in its purchase on its date, so the lines up to any date add up to that day's figures.
const sharedOut = (lines) => {
    const whole = purchaseOf(lines);
    let [tally, before] = [NO_LINES, NO_FIGURES];
    return [...lines].sort(inOrderOfCounting).map((line) => {
        tally = tallied(tally, line);
        const after = figuresOfTally(tally);
        const share = {};
        for (const name of PURCHASE_FIGURES) share[name] = after[name] - before[name];
        before = after;
        return extended(line, { share, purchase: line.parentId ? null : whole });
    });
};

/** Cost lines by the id of their purchase. */
export const purchasesIn = (costs) => {
    const purchases = new Map();
    for (const cost of costs) {
        const id = purchaseIdOf(cost) ?? cost;
        if (purchases.has(id)) purchases.get(id).push(cost);
        else purchases.set(id, [cost]);
    }
    return purchases;
};

/** Gives each cost its `share`, and each parent its `purchase`. The entries must hold whole purchases, up to some date. */
export const withShares = (entries) => [
    ...entries.filter(({ kind }) => kind !== 'cost'),
    ...[...purchasesIn(entries.filter(({ kind }) => kind === 'cost')).values()].flatMap(sharedOut),
];

/** What a list shows of a line from `withShares`. Its amounts add up to the project's. */
export const listedFiguresOf = ({ share, purchase }) => ({
    actualCents: share.actualCents,
    estimatedCents: share.actualCents - share.varianceCents,
    expectedCents: purchase?.expectedCents ?? 0,
    overrunCents: purchase ? purchase.varianceCents + purchase.orderVarianceCents : 0,
});

export const LISTED_AMOUNTS = ['actualCents', 'estimatedCents', 'expectedCents'];

/** Whether a line of that sort (`billed`, `expected` or `credit`) may point to `parent`. */
export const canLink = (line, parent) =>
    line !== 'expected' && (isOrder(parent) || (line === 'credit' && isInvoice(parent) && !parent.parentId));

/**
 * The entries after some changes, each `{ before, after }`. A deleted parent leaves its lines, unlinked. Otherwise they
 * follow its category, and an invoice that joins an order brings its credit notes along.
 */
export const linesAfter = (entries, changes) => {
    const changed = new Map(changes.filter(({ before }) => before).map(({ before, after }) => [before.id, after]));
    const following = (line) => {
        if (!changed.has(line.parentId)) return line;
        const parent = changed.get(line.parentId);
        return parent
            ? { ...line, parentId: purchaseIdOf(parent), category: parent.category }
            : { ...line, parentId: null, final: false };
    };
    const untouched = entries.filter(({ id }) => !changed.has(id));
    return [...untouched.map(following), ...changes.flatMap(({ after }) => after ?? [])];
};
