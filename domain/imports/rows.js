import { KIND_RULES } from '../entryKinds/index.js';

/** A row of the review: a cost's fields, and what the file and the user have said about it. */
export const BLANK_ROW = {
    kind: 'cost',
    date: null,
    category: 'other',
    actualCents: 0,
    ...KIND_RULES.cost.defaults,
    projectId: null,
    // Names the row until it has an id, so that `parentKey` can link it to a row of the same import.
    key: null,
    parentKey: null,
    // The key of the row that it was divided from.
    partOf: null,
    file: '',
    rowNumber: null,
    // Why the file's row could not be read.
    fault: null,
    // Where each choice came from: `file`, `user`, or the rule that proposed it. Null while nothing has decided.
    projectFrom: null,
    categoryFrom: null,
    parentFrom: null,
    // What the file calls the job, and the projects that fit it equally well.
    projectText: '',
    candidateIds: [],
    // `deposit` or `final`, where the file says.
    billing: null,
    citedOrders: [],
    citedInvoices: [],
    lines: [],
};

export const signedAmountOf = ({ credit, actualCents }) => (credit ? -actualCents : actualCents);
