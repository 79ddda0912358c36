import { object } from 'yup';
import { showDate } from '../display.js';
import { entryDateRangeOf } from '../entries.js';
import { ENTRY_KINDS, KIND_RULES } from '../entryKinds/index.js';
import { check, InvalidInput, requireRecord } from './check.js';
import { crossRule, date, uuid, versionNumber } from './fields.js';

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

const SCHEMAS = Object.fromEntries(ENTRY_KINDS.map((kind) => [kind, dated.shape(KIND_RULES[kind].fields)]));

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
    const base = stored ?? { ...KIND_RULES[kind].defaults, ...inherited };
    const entry = { kind, ...check(SCHEMAS[kind], stored ? { ...input, id: stored.id } : input, { base, context }) };
    return KIND_RULES[kind].tidied?.(entry, parent, stored) ?? entry;
};

/** What a change may say besides the entry's own fields. */
export const entryChangeSchema = object({ version: versionNumber().optional(), projectId: uuid().optional() });
