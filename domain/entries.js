import { addDays, laterOf } from './dates.js';
import { ENTRY_KINDS, KIND_RULES } from './entryKinds/index.js';
import { LIMITS } from './limits.js';
import { pick } from './records.js';

export const ENTRY_FIELDS = Object.fromEntries(ENTRY_KINDS.map((kind) => [kind, Object.keys(KIND_RULES[kind].fields)]));

export const withEntryDefaults = (entry) => ({ ...KIND_RULES[entry.kind]?.defaults, ...entry });

/** What its author decides of an entry. */
export const contentOf = (entry) => pick(entry, ['date', ...ENTRY_FIELDS[entry.kind]]);

export const entryDateRangeOf = ({ startDate, dueDate, entriesUntil }) => ({
    from: addDays(startDate, -LIMITS.entryMarginDays),
    to: laterOf(addDays(dueDate, LIMITS.entryMarginDays), entriesUntil ?? ''),
});

/** Bad news counts at once; good news waits for its date, so next month's receipt cannot clear today's alert. */
export const isUpcoming = (entry, today) => entry.date > today && !KIND_RULES[entry.kind]?.countsAtOnce?.(entry);

/** What the activity record keeps of an entry. Notes stay out: they may hold health data. */
export const entryDigest = (entry) => {
    const { notes, ...digest } = contentOf(entry);
    return digest;
};
