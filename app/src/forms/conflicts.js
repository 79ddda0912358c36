// Two people's changes to one record, compared field by field against the version that both started from.
import { isSame, pick } from '../../../domain/records';
import { t } from '../locales';

/** One or more properties that only make sense together. `show(record)` words them. */
export const recordField = (label, names, show) => ({
    label,
    read: (record) => pick(record, names),
    write: (record, values) => ({ ...record, ...values }),
    changeOf: (before, after) => t('conflict.changed', { from: show(before), to: show(after) }),
    show,
});

const without = (items, others) => items.filter((item) => !others.includes(item));

/** A list to which both can add and from which both can remove, so it never needs a choice. */
export const setField = (label, name, showItems) => {
    const read = (record) => [...(record[name] ?? [])].sort();
    const differences = (before, after) => ({
        added: without(read(after), read(before)),
        removed: without(read(before), read(after)),
    });
    return {
        label,
        read,
        write: (record, items) => ({ ...record, [name]: items }),
        changeOf: (before, after) =>
            Object.entries(differences(before, after))
                .filter(([, items]) => items.length > 0)
                .map(([verb, items]) => t(`conflict.${verb}`, { items: showItems(items) }))
                .join(' '),
        join: ({ base, mine, theirs }) => {
            const { added, removed } = differences(base, mine);
            return [...without(read(theirs), [...added, ...removed]), ...added].sort();
        },
    };
};

const differs = (field, a, b) => !isSame(field.read(a), field.read(b));

/** Whether two records hold the same, in all that a user can type. */
export const agree = (fields, a, b) => fields.every((field) => field.isComputed || !differs(field, a, b));

/** What the other person changed: `{ label, change }`, or `{ label, theirs, mine }` where the user must choose. */
export const conflictsOf = (fields, { base, mine, theirs }) =>
    fields
        .filter((field) => differs(field, base, theirs) && differs(field, mine, theirs))
        .map((field) =>
            differs(field, base, mine) && !field.join
                ? { label: field.label, theirs: field.show(theirs), mine: field.show(mine) }
                : { label: field.label, change: field.changeOf(base, theirs) },
        );

/** The other person's record with the user's changes, but for the fields whose label `choices` gives to `theirs`. */
export const mergedOf = (fields, versions, choices) =>
    fields
        .filter((field) => differs(field, versions.base, versions.mine) && choices[field.label] !== 'theirs')
        .reduce(
            (merged, field) => field.write(merged, field.join ? field.join(versions) : field.read(versions.mine)),
            versions.theirs,
        );
