// Entries that are valid but can hardly be meant, and are worth a question. Those about costs are in costChecks.js.
import { isInspection, isUpcoming } from './entries.js';
import { isSame, pick } from './records.js';

const FAR_BEYOND_PLAN_PCT = 120;

const DOUBTS = [
    { name: 'noAmount', kind: 'cash', fields: ['amountCents'], holds: ({ amountCents }) => amountCents === 0 },
    {
        name: 'noWork',
        kind: 'log',
        fields: ['units', 'hours'],
        holds: ({ units, hours }) => units === 0 && hours === 0,
    },
    { name: 'noHours', kind: 'log', fields: ['units', 'hours'], holds: ({ units, hours }) => units > 0 && hours === 0 },
    {
        name: 'beyondPlan',
        kind: 'log',
        fields: ['units'],
        holds: ({ units }, { plannedUnits, otherUnits }) =>
            units > 0 && plannedUnits > 0 && (otherUnits + units) * 100 > plannedUnits * FAR_BEYOND_PLAN_PCT,
    },
    {
        name: 'futureIncident',
        kind: 'safety',
        fields: ['type', 'date'],
        holds: ({ type, date }, { today }) => !isInspection(type) && date > today,
    },
];

/** The units that a job has fitted by `today`, without those of the `saved` entry that is being changed. */
export const unitsBesides = (saved, units, today) =>
    saved?.kind === 'log' && !isUpcoming(saved, today) ? units - saved.units : units;

/**
 * The names of the doubts about an entry. `job` is `{ today, plannedUnits, otherUnits }`.
 * What the entry already said `before` this change has been answered.
 */
export const doubtsAbout = (entry, job, before = {}) =>
    DOUBTS.filter(
        ({ kind, fields, holds }) =>
            kind === entry.kind && holds(entry, job) && !isSame(pick(entry, fields), pick(before, fields)),
    ).map(({ name }) => name);
