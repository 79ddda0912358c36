import { showDate } from '../../../domain/display';
import { withEntryDefaults } from '../../../domain/entries';
import { checkEntry } from '../../../domain/schemas/entry';
import { readDate } from '../../../domain/typed';
import { KIND_VIEWS } from '../entryKinds';

// One form holds all the kinds, so that changing segment loses nothing. Blank, none of them can be saved.
export const blankTypedEntry = (date) =>
    Object.assign({ kind: 'cost', date: showDate(date) }, ...Object.values(KIND_VIEWS).map(({ blank }) => blank));

// One queued by an earlier release lacks the later fields.
export const typedEntryOf = (entry) => ({
    ...blankTypedEntry(entry.date),
    id: entry.id,
    kind: entry.kind,
    ...KIND_VIEWS[entry.kind].typedOf(withEntryDefaults(entry)),
});

/** `context` is `{ project, stored, known }`, where `known` are the job's other cost lines. */
export const entryRules = (typed, context) => {
    const { rulesOf, readers } = KIND_VIEWS[typed.kind];
    return (
        rulesOf?.(typed, context) ?? {
            readers: { date: readDate, ...readers },
            validate: (read) => checkEntry(read, context),
        }
    );
};
