import { object } from 'yup';
import { isInvoice, isOrder, lineOf } from '../costLines.js';
import { LIMITS } from '../limits.js';
import { canLink, PURCHASE_FIGURES } from '../purchases.js';
import { InvalidInput } from '../schemas/check.js';
import { cents, choice, crossRule, flag, optionalText, uuid } from '../schemas/fields.js';
import { COST_CATEGORIES } from '../vocabulary.js';

const ABOVE_ZERO = 'Inserisci un importo maggiore di zero';

const actualProblem = (actualCents, { estimatedCents, credit }) =>
    actualCents === 0 && (credit || !estimatedCents) && ABOVE_ZERO;

const estimateProblem = (estimatedCents, { credit }) =>
    credit === true && estimatedCents > 0 && 'Una nota di credito non ha un preventivo';

const LINK_PROBLEMS = {
    gone: 'L’ordine o la fattura da collegare non è in questo progetto: scegli un’altra voce, o nessuna',
    billed: 'Una fattura si collega solo a un ordine',
    expected: 'Un ordine non si collega a un’altra voce',
    credit: 'Una nota di credito si collega a un ordine, o a una fattura che non ne ha uno',
};

const requireLinkable = (cost, parent, stored) => {
    if (!parent || parent.id === cost.id) throw new InvalidInput({ parentId: LINK_PROBLEMS.gone });
    if (!canLink(lineOf(cost), parent)) throw new InvalidInput({ parentId: LINK_PROBLEMS[lineOf(cost)] });
    if (cost.parentId === stored?.parentId && cost.category !== parent.category) {
        throw new InvalidInput({ category: 'Una voce collegata ha la categoria del suo ordine: cambiala lì' });
    }
};

/** Drops what does not apply to this sort of line, so that equal costs are stored alike. */
const tidied = (cost, parent, stored) => {
    if (cost.parentId) requireLinkable(cost, parent, stored);
    return {
        ...cost,
        category: cost.parentId ? parent.category : cost.category,
        estimatedCents: cost.parentId || cost.credit ? null : cost.estimatedCents,
        final: cost.final && Boolean(cost.parentId) && isInvoice(cost),
        quotedCents: isOrder(cost) ? cost.quotedCents : null,
    };
};

/** A line that others point to must stay something that they can point to. */
export const requireStillParent = (line, linkedLines) => {
    if (linkedLines.every((linked) => canLink(lineOf(linked), line))) return;
    throw new InvalidInput({ actualCents: 'Questa voce ne ha altre collegate: scollegale prima di cambiarne il tipo' });
};

export const invoiceSchema = object({
    actualCents: cents().test(crossRule((actualCents) => actualCents === 0 && ABOVE_ZERO)),
    final: flag(),
});

const PROJECT_WIDE = ['billedCents', 'comparedCents', 'unforeseenCents'];
const BY_CATEGORY = PURCHASE_FIGURES.filter((figure) => !PROJECT_WIDE.includes(figure));

export const COST = {
    fields: {
        category: choice(COST_CATEGORIES),
        estimatedCents: cents().nullable().test(crossRule(estimateProblem)),
        actualCents: cents().test(crossRule(actualProblem)),
        credit: flag(),
        description: optionalText(LIMITS.description),
        parentId: uuid().nullable(),
        final: flag(),
        quotedCents: cents().nullable(),
        supplier: optionalText(LIMITS.supplier),
        supplierVat: optionalText(LIMITS.supplierVat),
        documentNumber: optionalText(LIMITS.documentNumber),
    },
    defaults: {
        ...{ estimatedCents: null, credit: false, description: '' },
        ...{ parentId: null, final: false, quotedCents: null, supplier: '', supplierVat: '', documentNumber: '' },
    },
    tidied,
    countsAtOnce: () => true,
    sumNames: [
        'bookedLines',
        ...PROJECT_WIDE,
        ...COST_CATEGORIES.flatMap((category) => ['lines', ...BY_CATEGORY].map((figure) => `${category}.${figure}`)),
    ],
    sumsOf: (cost) => [
        ['bookedLines', lineOf(cost) === 'expected' ? 0 : 1],
        [`${cost.category}.lines`, 1],
        ...PROJECT_WIDE.map((figure) => [figure, cost.share[figure]]),
        ...BY_CATEGORY.map((figure) => [`${cost.category}.${figure}`, cost.share[figure]]),
    ],
};
