// Proposes the order that an invoice bills and the invoice that a credit note corrects. A parent is a stored cost, which
// has an `id`, or another row, which has a `key`. These functions fill in the rows that they are given.
import { looksFinal } from '../costChecks.js';
import { isInvoice, isOrder } from '../costLines.js';
import { LIMITS } from '../limits.js';
import { largestOf } from '../records.js';
import {
    documentLookupsOf,
    holdsWords,
    identityOf,
    isSameSupplier,
    mayBeSameSupplier,
    numberKeyOf,
    wordsOf,
} from './identity.js';
import { createLookup } from './lookup.js';

const referenceTo = (parent) =>
    parent?.key ? { parentId: null, parentKey: parent.key } : { parentId: parent?.id ?? null, parentKey: null };

const link = (row, parent, parentFrom, final = false) =>
    Object.assign(row, referenceTo(parent), {
        parentFrom,
        final,
        parent,
        category: parent.category,
        categoryFrom: (row.category === parent.category && row.categoryFrom) || 'parent',
    });

const oldestFirst = (a, b) => (a.date < b.date ? -1 : Number(a.date > b.date));

/** A cited document outranks a name found in the text, and never what the user or the file's own column said. */
const takeProjectOf = (row, cited) => {
    const projectIds = new Set(cited.map(({ projectId }) => projectId));
    if (projectIds.size !== 1 || ['user', 'file'].includes(row.projectFrom)) return;
    Object.assign(row, { projectId: cited[0].projectId, projectFrom: 'document' });
};

const citesOrder = (row, order) =>
    row.citedOrders.some(
        (cited) =>
            (order.documentNumber && numberKeyOf(cited) === identityOf(order).number) ||
            (row.rowNumber && holdsWords(wordsOf(cited), wordsOf(order.description))),
    );

const isFromSupplierOf = (row, order) => mayBeSameSupplier(identityOf(row), identityOf(order));

const likeliestOf = (row, open) => {
    const cited = open.filter(({ order }) => citesOrder(row, order) && (row.rowNumber || isFromSupplierOf(row, order)));
    const fits = ({ order }) =>
        isFromSupplierOf(row, order) && (row.categoryFrom !== 'file' || row.category === order.category);
    const likely = cited.length > 0 ? cited : open.filter(fits);
    return (
        likely.find(({ expectedCents }) => expectedCents === row.actualCents) ??
        likely.find(({ expectedCents }) => expectedCents > row.actualCents) ??
        largestOf(likely, ({ expectedCents }) => expectedCents)
    );
};

const linkInvoices = (rows, costs) => {
    const orders = createLookup(LIMITS.pageSize);
    for (const order of costs.filter((cost) => isOrder(cost) && !cost.closed).sort(oldestFirst)) {
        const { openCents = order.estimatedCents, linkedCount = 0 } = order;
        const lookups = [order.projectId, `number ${identityOf(order).number}`];
        orders.add(lookups, { order, expectedCents: openCents, linkedCount, isClosed: false });
    }
    for (const row of rows.filter(isInvoice).sort(oldestFirst)) {
        const cited = orders.under(row.citedOrders.map((number) => `number ${numberKeyOf(number) || number}`));
        takeProjectOf(
            row,
            cited.map(({ order }) => order).filter((order) => isFromSupplierOf(row, order)),
        );
        const ofProject = orders.under([row.projectId]);
        const hasRoom = ({ isClosed, expectedCents, linkedCount }) =>
            !isClosed && (expectedCents > 0 || row.billing) && linkedCount < LIMITS.linkedLines;
        // A link would drop the estimate that the row brings.
        const isProposable = row.parentFrom !== 'user' && row.estimatedCents === null;
        const billed = isProposable
            ? likeliestOf(row, ofProject.filter(hasRoom))
            : ofProject.find(({ order }) => order === row.parent);
        if (!billed) continue;
        if (isProposable) {
            link(
                row,
                billed.order,
                'supplier',
                row.billing ? row.billing === 'final' : looksFinal(row.actualCents, billed),
            );
        }
        // An order has one last invoice.
        row.final &&= !billed.isClosed;
        billed.isClosed ||= row.final;
        billed.expectedCents -= row.actualCents;
        billed.linkedCount++;
    }
};

const linkCreditNotes = (rows, costs, parentOf) => {
    const notes = rows.filter((row) => row.credit && row.parentFrom !== 'user');
    if (notes.length === 0) return;
    const [invoices, orders] = [createLookup(), createLookup(LIMITS.pageSize)];
    for (const cost of costs) {
        if (isOrder(cost)) orders.add([cost.projectId], cost);
        if (isInvoice(cost)) invoices.add(documentLookupsOf(identityOf(cost), identityOf(cost).number), cost);
    }
    for (const note of notes) {
        const supplier = identityOf(note);
        // With no year given, it is the latest invoice of that number before the note.
        const isCited = (invoice, year) =>
            isSameSupplier(supplier, identityOf(invoice)) &&
            (year ? identityOf(invoice).year === year : invoice.date <= note.date);
        const cited = note.citedInvoices.flatMap(({ number, year }) =>
            invoices.under(documentLookupsOf(supplier, numberKeyOf(number))).filter((cost) => isCited(cost, year)),
        );
        takeProjectOf(note, cited);
        const invoice = cited
            .filter(({ projectId }) => projectId === note.projectId)
            .sort(oldestFirst)
            .at(-1);
        const parent = invoice
            ? (parentOf(invoice) ?? invoice)
            : orders.find([note.projectId], (order) => citesOrder(note, order));
        if (parent && !parent.parentId) link(note, parent, 'document');
    }
};

/** `rows` are those that may be saved. */
export const proposeLinks = (rows, stored) => {
    const placedCosts = () => [...stored, ...rows].filter(({ projectId }) => projectId);
    const byReference = new Map([...stored, ...rows].map((cost) => [cost.key ?? cost.id, cost]));
    const parentOf = ({ parentId, parentKey }) => (parentId ?? parentKey) && byReference.get(parentId ?? parentKey);
    for (const row of rows.filter(({ parentId, parentKey }) => parentId || parentKey)) {
        const chosen = parentOf(row);
        // The user may pick a stored cost that the review has not read. The save checks it.
        if (!chosen && row.parentId) continue;
        if (chosen?.projectId === row.projectId) link(row, chosen, 'user', row.final && !chosen.closed);
        else Object.assign(row, referenceTo(null), { parentFrom: null, final: false });
    }
    linkInvoices(rows, placedCosts());
    linkCreditNotes(rows, placedCosts(), parentOf);
};
