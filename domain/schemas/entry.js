import { object } from 'yup';
import { isInvoice, isOrder, lineOf } from '../costLines.js';
import { showDate } from '../display.js';
import { ENTRY_DEFAULTS, entryDateRangeOf } from '../entries.js';
import { LIMITS } from '../limits.js';
import { canLink } from '../purchases.js';
import { CASH_DIRECTIONS, COST_CATEGORIES, ENTRY_KINDS, SAFETY_TYPES } from '../vocabulary.js';
import { check, InvalidInput, requireRecord } from './check.js';
import {
    cents,
    choice,
    crossRule,
    date,
    decimal,
    flag,
    optionalText,
    uuid,
    versionNumber,
    wholeNumber,
} from './fields.js';

const ABOVE_ZERO = 'Inserisci un importo maggiore di zero';

/** Why a project does not take an entry of that date, or nothing. */
export const dateRangeProblem = (entryDate, project) => {
    const { from, to } = entryDateRangeOf(project);
    const allowed = `La data deve essere tra il ${showDate(from)} e il ${showDate(to)}`;
    if (entryDate > to) return `${allowed}. Un amministratore può spostare il limite con “Registrazioni fino al”`;
    return entryDate < from && allowed;
};

// An entry left outside the range by a change of the project's dates stays editable on its own date.
const entryDateProblem = (entryDate, _, { project, storedDate }) =>
    entryDate !== storedDate && dateRangeProblem(entryDate, project);

const dated = object({ id: uuid(), date: date().test(crossRule(entryDateProblem)) });

const actualProblem = (actualCents, { estimatedCents, credit }) =>
    actualCents === 0 && (credit || !estimatedCents) && ABOVE_ZERO;

const estimateProblem = (estimatedCents, { credit }) =>
    credit === true && estimatedCents > 0 && 'Una nota di credito non ha un preventivo';

const SCHEMAS = {
    cost: dated.shape({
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
    }),
    log: dated.shape({
        units: wholeNumber(0, LIMITS.units),
        hours: decimal(0, LIMITS.hoursPerLog),
        people: wholeNumber(1, LIMITS.peoplePerLog),
        notes: optionalText(LIMITS.notes),
    }),
    cash: dated.shape({
        direction: choice(CASH_DIRECTIONS),
        amountCents: cents(),
        description: optionalText(LIMITS.description),
    }),
    safety: dated.shape({ type: choice(SAFETY_TYPES), notes: optionalText(LIMITS.notes) }),
};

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
const tidiedCost = (cost, parent, stored) => {
    if (cost.parentId) requireLinkable(cost, parent, stored);
    return {
        ...cost,
        category: cost.parentId ? parent.category : cost.category,
        estimatedCents: cost.parentId || cost.credit ? null : cost.estimatedCents,
        final: cost.final && Boolean(cost.parentId) && isInvoice(cost),
        quotedCents: isOrder(cost) ? cost.quotedCents : null,
    };
};

/**
 * A whole, valid entry from a new one's fields, or from changes to the `stored` one, which keeps its id and kind.
 * `parent` is the line that its `parentId` names, if the project has it.
 */
export const checkEntry = (input, { project, stored, parent, storedDate = stored?.date }) => {
    const kind = requireRecord(input).kind ?? stored?.kind;
    if (!ENTRY_KINDS.includes(kind)) throw new InvalidInput({ kind: 'Scegli il tipo di registrazione' });
    if (stored && kind !== stored.kind) throw new InvalidInput({ kind: 'Il tipo di una registrazione non si cambia' });
    const context = { project, storedDate };
    // With a parent that is gone, that is the fault to report, and not the category that it would have given.
    const inherited = input.parentId && { category: parent?.category ?? 'other' };
    const base = stored ?? { ...ENTRY_DEFAULTS[kind], ...inherited };
    const entry = { kind, ...check(SCHEMAS[kind], stored ? { ...input, id: stored.id } : input, { base, context }) };
    return kind === 'cost' ? tidiedCost(entry, parent, stored) : entry;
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

/** What a change may say besides the entry's own fields. */
export const entryChangeSchema = object({ version: versionNumber().optional(), projectId: uuid().optional() });
