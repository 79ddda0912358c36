// A cost as its form holds it.
import { looksFinal } from '../../../domain/costChecks';
import { faceAmountOf, isInvoice, isUnforeseen, lineOf, quoteOf } from '../../../domain/costLines';
import { showAmount } from '../../../domain/display';
import { purchaseIdOf, purchaseOf } from '../../../domain/purchases';
import { InvalidInput } from '../../../domain/schemas/check';
import { checkEntry } from '../../../domain/schemas/entry';
import { readAmount, readCostAmount, readDate } from '../../../domain/typed';
import { t } from '../locales';
import { readOrNull } from '../utils/typedValues';

/** The `parentId` of a line that the user has said stands alone. While it is blank they have not said. */
export const NO_PARENT = 'none';

export const BLANK_COST = {
    line: 'billed',
    category: 'material',
    description: '',
    // For an order too: its sum moves to the estimate on saving, and `estimatedCents` to the quote.
    actualCents: '',
    estimatedCents: '',
    unforeseen: false,
    parentId: '',
    share: '',
    supplier: '',
    documentNumber: '',
};

export const typedCostOf = (cost) => ({
    line: lineOf(cost),
    category: cost.category,
    description: cost.description,
    actualCents: showAmount(faceAmountOf(cost)),
    estimatedCents: quoteOf(cost) ? showAmount(quoteOf(cost)) : '',
    unforeseen: isUnforeseen(cost),
    parentId: cost.parentId ?? NO_PARENT,
    share: cost.parentId && isInvoice(cost) ? (cost.final ? 'final' : 'part') : '',
    supplier: cost.supplier,
    documentNumber: cost.documentNumber,
});

export const parentIdIn = ({ line, parentId }) =>
    line === 'expected' || parentId === NO_PARENT ? null : parentId || null;

const purchaseAmong = (known, id) => purchaseOf(known.filter((line) => purchaseIdOf(line) === id));

/** What the form takes on when the line is linked to `parent`. */
export const typedUnder = (parent, typed) => ({
    parentId: parent.id,
    category: parent.category,
    description: typed.description || parent.description,
    supplier: typed.supplier || parent.supplier,
});

/** `final` or `part`: the user's choice, else what the amount suggests. Blank where it could be either. */
export const shareIn = (typed, known) => {
    const purchase = purchaseAmong(known, parentIdIn(typed));
    if (purchase.isClosed) return 'part';
    const cents = readOrNull(readCostAmount, typed.actualCents);
    return typed.share || (cents > 0 && looksFinal(cents, purchase) ? 'final' : '');
};

const estimateReaderOf = ({ line, unforeseen }, parentId) => {
    if (parentId || line === 'credit') return () => null;
    return line === 'billed' && unforeseen ? () => 0 : readAmount;
};

export const costRules = (typed, { project, stored, known }) => {
    const { line } = typed;
    const parentId = parentIdIn(typed);
    const parent = known.find(({ id }) => id === parentId);
    const share = parent && line === 'billed' ? shareIn(typed, known) : 'part';
    return {
        readers: {
            date: readDate,
            actualCents: line === 'credit' ? readAmount : readCostAmount,
            estimatedCents: estimateReaderOf(typed, parentId),
        },
        validate: (read) => {
            const fields = { ...read, parentId, credit: line === 'credit', final: share === 'final' };
            if (parent) fields.category = parent.category;
            // The form has no field for it, and it would be another supplier's.
            if (read.supplier.trim() !== stored?.supplier) fields.supplierVat = '';
            if (line === 'expected') fields.estimatedCents = read.actualCents === 0 ? null : read.estimatedCents;
            const cost = checkEntry(fields, { project, stored, parent });
            if (!share) throw new InvalidInput({ share: t('link.chooseShare') });
            if (line !== 'expected') return cost;
            return {
                ...cost,
                actualCents: 0,
                estimatedCents: cost.actualCents,
                quotedCents: cost.estimatedCents || null,
            };
        },
    };
};
