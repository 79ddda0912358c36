// What is worth a question before a cost is saved. `known` are the job's other cost lines, as whole purchases.
import {
    areOtherNames,
    faceAmountOf,
    isInvoice,
    isOrder,
    isSameName,
    isUnforeseen,
    lineOf,
    quoteOf,
} from './costLines.js';
import { daysBetween, yearOf } from './dates.js';
import { purchaseOf, purchasesIn } from './purchases.js';

const SAME_WEEK_DAYS = 7;
const FINAL_FROM_PCT = 90;
const DEPOSIT_FROM_PCT = 10;

/** The orders among the lines, newest first, each with its `purchase`. */
const ordersIn = (known) => {
    const purchases = purchasesIn(known);
    return known
        .filter(isOrder)
        .map((order) => ({ ...order, purchase: purchaseOf(purchases.get(order.id)) }))
        .sort((a, b) => b.date.localeCompare(a.date));
};

const isSameDocument = (cost, other) =>
    isSameName(cost.documentNumber, other.documentNumber) &&
    yearOf(cost.date) === yearOf(other.date) &&
    (isSameName(cost.supplier, other.supplier) || faceAmountOf(cost) === faceAmountOf(other));

const isSameSpending = (cost, other) => {
    const days = Math.abs(daysBetween(cost.date, other.date));
    const isNamedAlike = isSameName(cost.supplier, other.supplier) || isSameName(cost.description, other.description);
    return faceAmountOf(cost) === faceAmountOf(other) && (days === 0 || (days <= SAME_WEEK_DAYS && isNamedAlike));
};

/** The line that `cost` seems to repeat. */
export const lookalikeOf = (cost, known) =>
    known.find(
        (other) =>
            lineOf(other) === lineOf(cost) &&
            !areOtherNames(cost.supplier, other.supplier) &&
            !areOtherNames(cost.documentNumber, other.documentNumber) &&
            (isSameDocument(cost, other) || isSameSpending(cost, other)),
    );

/** The open orders that an unlinked invoice may well belong to. Left unlinked, it would be counted beside them. */
export const likelyOrdersOf = (cost, known) =>
    !isInvoice(cost) || cost.parentId || isUnforeseen(cost)
        ? []
        : ordersIn(known).filter(
              ({ supplier, category, purchase: { expectedCents } }) =>
                  expectedCents > 0 &&
                  !areOtherNames(cost.supplier, supplier) &&
                  (isSameName(cost.supplier, supplier) ||
                      cost.actualCents === expectedCents ||
                      (cost.category === category && cost.actualCents * 100 >= expectedCents * DEPOSIT_FROM_PCT)),
          );

/** Whether an invoice bills enough of what is open to be taken for the last one. */
export const looksFinal = (actualCents, { expectedCents }) => actualCents * 100 >= expectedCents * FINAL_FROM_PCT;

/** Under half of its estimate, a line is more likely a deposit than a saving, which would lower the forecast. */
export const looksLikeDeposit = (cost, known) => {
    if (!cost.final) return faceAmountOf(cost) * 2 < quoteOf(cost);
    const order = ordersIn(known).find(({ id }) => id === cost.parentId);
    return (order?.purchase.billedCents + cost.actualCents) * 2 < order?.estimatedCents;
};
