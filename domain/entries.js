import { addDays, laterOf } from './dates.js';
import { LIMITS } from './limits.js';
import { pick } from './records.js';

export const ENTRY_FIELDS = {
    cost: [
        ...['category', 'estimatedCents', 'actualCents', 'credit', 'description'],
        ...['parentId', 'final', 'quotedCents', 'supplier', 'supplierVat', 'documentNumber'],
    ],
    log: ['units', 'hours', 'people', 'notes'],
    cash: ['direction', 'amountCents', 'description'],
    safety: ['type', 'notes'],
};

/** What an entry has unless it says otherwise. A field added later goes here, so that stored entries have it too. */
export const ENTRY_DEFAULTS = {
    cost: {
        ...{ estimatedCents: null, credit: false, description: '' },
        ...{ parentId: null, final: false, quotedCents: null, supplier: '', supplierVat: '', documentNumber: '' },
    },
    log: { units: 0, people: 1 },
};

export const withEntryDefaults = (entry) => ({ ...ENTRY_DEFAULTS[entry.kind], ...entry });

/** What its author decides of an entry. */
export const contentOf = (entry) => pick(entry, ['date', ...ENTRY_FIELDS[entry.kind]]);

export const entryDateRangeOf = ({ startDate, dueDate, entriesUntil }) => ({
    from: addDays(startDate, -LIMITS.entryMarginDays),
    to: laterOf(addDays(dueDate, LIMITS.entryMarginDays), entriesUntil ?? ''),
});

export const isInspection = (safetyType) => safetyType === 'inspection_ok';

/** Bad news counts at once; good news waits for its date, so next month's receipt cannot clear today's alert. */
export const isUpcoming = (entry, today) =>
    entry.date > today && entry.kind !== 'cost' && (entry.kind !== 'safety' || isInspection(entry.type));

/** What the activity record keeps of an entry. Notes stay out: they may hold health data. */
export const entryDigest = (entry) => {
    const { notes, ...digest } = contentOf(entry);
    return digest;
};
