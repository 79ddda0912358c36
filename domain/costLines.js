import { showEuro } from './display.js';
import { InvalidInput } from './schemas/check.js';

export const lineOf = (cost) => {
    if (cost.credit) return 'credit';
    return cost.actualCents > 0 ? 'billed' : 'expected';
};

export const isOrder = (entry) => entry.kind === 'cost' && lineOf(entry) === 'expected';

export const isUnforeseen = (cost) => lineOf(cost) === 'billed' && cost.estimatedCents === 0;

/** What one line adds to the actual cost, to the estimate it is compared with, and to what is ordered. */
export const amountsOf = (cost) => {
    switch (lineOf(cost)) {
        case 'credit':
            return { actualCents: -cost.actualCents, estimatedCents: 0, expectedCents: 0 };
        case 'expected':
            return { actualCents: 0, estimatedCents: 0, expectedCents: cost.estimatedCents };
        default:
            return {
                actualCents: cost.actualCents,
                estimatedCents: cost.estimatedCents ?? cost.actualCents,
                expectedCents: 0,
            };
    }
};

export const noAmounts = () => ({ actualCents: 0, estimatedCents: 0, expectedCents: 0 });

export const sumOfAmounts = (rows) =>
    rows.reduce(
        (sum, row) => ({
            actualCents: sum.actualCents + row.actualCents,
            estimatedCents: sum.estimatedCents + row.estimatedCents,
            expectedCents: sum.expectedCents + row.expectedCents,
        }),
        noAmounts(),
    );

export const varianceOf = (cost) => {
    const { actualCents, estimatedCents } = amountsOf(cost);
    return actualCents - estimatedCents;
};

/**
 * "Registra fattura". A final invoice turns the order into its billed line (`order` is then null).
 * A part invoice is a new line that takes its share of the estimate, so the order is counted exactly once.
 */
export const billOrder = (order, { id, date, actualCents, final, description }) => {
    const billed = { ...order, date, actualCents, description: description || order.description };
    if (final) return { billed, order: null };
    if (actualCents >= order.estimatedCents) {
        throw new InvalidInput({
            actualCents: `Un acconto deve essere inferiore all’ordine (${showEuro(order.estimatedCents)}): scegli “Saldo”`,
        });
    }
    return {
        billed: { ...billed, id, estimatedCents: actualCents },
        order: { ...order, estimatedCents: order.estimatedCents - actualCents },
    };
};
