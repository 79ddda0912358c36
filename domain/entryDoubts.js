// Entries that are valid but can hardly be meant, and are worth a question. Those about costs are in costChecks.js.
import { isUpcoming } from './entries.js';
import { KIND_RULES } from './entryKinds/index.js';
import { isSame, pick } from './records.js';

/** The units that a job has fitted by `today`, without those of the `saved` entry that is being changed. */
export const unitsBesides = (saved, units, today) =>
    saved?.kind === 'log' && !isUpcoming(saved, today) ? units - saved.units : units;

/**
 * The names of the doubts about an entry. `job` is `{ today, plannedUnits, otherUnits }`.
 * What the entry already said `before` this change has been answered.
 */
export const doubtsAbout = (entry, job, before = {}) =>
    (KIND_RULES[entry.kind].doubts ?? [])
        .filter(({ fields, holds }) => holds(entry, job) && !isSame(pick(entry, fields), pick(before, fields)))
        .map(({ name }) => name);
