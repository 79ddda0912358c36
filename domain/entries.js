import { addDays } from './dates.js';
import { LIMITS } from './limits.js';

export const ENTRY_FIELDS = {
    cost: ['category', 'estimatedCents', 'actualCents', 'credit', 'description'],
    log: ['units', 'hours', 'notes'],
    cash: ['direction', 'amountCents', 'description'],
    safety: ['type', 'notes'],
};

export const entryDateRangeOf = (project) => ({
    from: addDays(project.startDate, -LIMITS.entryMarginDays),
    to: addDays(project.dueDate, LIMITS.entryMarginDays),
});

export const isInspection = (safetyType) => safetyType === 'inspection_ok';

/** Bad news counts at once; good news waits for its date, so next month's receipt cannot clear today's alert. */
export const isUpcoming = (entry, today) =>
    entry.date > today && entry.kind !== 'cost' && (entry.kind !== 'safety' || isInspection(entry.type));

/** What the activity record keeps of an entry. Notes stay out: they may hold health data. */
export const entryDigest = (entry) =>
    Object.fromEntries(
        ['date', ...ENTRY_FIELDS[entry.kind]]
            .filter((field) => field !== 'notes')
            .map((field) => [field, entry[field]]),
    );
