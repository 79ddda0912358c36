// Why money is off, in the words that alerts, screens and reports share.
import { showEuro, withSign } from '../display.js';
import { extended, largestOf } from '../records.js';
import { COST_CATEGORY_NAMES } from '../vocabulary.js';

// When the cause adds to the cost, and when it takes from it.
const REASONS = {
    variance: ['costi oltre il previsto', 'costi sotto il previsto'],
    hours: ['più ore del previsto', 'meno ore del previsto'],
    committed: ['speso e ordinato oltre il budget'],
    unspent: ['', 'budget non speso'],
    covered: ['', 'sforamenti coperti da un aumento del budget'],
};

/** One of `kpis.economic.causes` as `{ subject, reason }`, either of which may be missing. */
export const causeWordsOf = ({ reason, category, cents }) => ({
    subject: COST_CATEGORY_NAMES[category],
    reason: REASONS[reason]?.[cents > 0 ? 0 : 1],
});

const naming = (condition, category, words) =>
    extended(condition, { category, message: `${condition.message}. ${words}` });

export const withForecastCause = (condition, economic) => {
    const [cause] = economic.causes;
    if (economic.gapCents >= 0)
        return naming(condition, null, 'Causa principale: il budget è troppo alto rispetto al ricavo');
    const { subject, reason } = causeWordsOf(cause);
    const words = `Causa principale: ${subject}, ${reason} (${withSign(cause.cents, showEuro)})`;
    return naming(condition, cause.category, words);
};

// Tried in turn: the last needs neither a split budget nor any estimate.
const SPENDING_MEASURES = [
    ['Voce peggiore', (row) => row.actualCents - (row.budgetCents ?? Infinity), ' oltre il suo budget'],
    ['Voce peggiore', (row) => row.varianceCents, ' oltre il previsto'],
    ['Voce più pesante', (row) => row.actualCents, ''],
];

export const withSpendingCause = (condition, { byCategory }) => {
    for (const [title, centsOf, ending] of SPENDING_MEASURES) {
        const row = largestOf(byCategory, centsOf);
        if (centsOf(row) <= 0) continue;
        const words = `${title}: ${COST_CATEGORY_NAMES[row.category]}, ${showEuro(centsOf(row))}${ending}`;
        return naming(condition, row.category, words);
    }
    return condition;
};
