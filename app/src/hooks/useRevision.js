import { useRef } from 'react';
import { changesBetween } from '../../../domain/records';
import { agree, conflictsOf, mergedOf } from '../forms/conflicts';
import { Abandoned } from '../utils/Abandoned';
import { useFeedback } from './useFeedback';

// Changes can also be invalid only against values that the user has not seen.
const MAYBE_STALE = ['stale_version', 'invalid'];

/**
 * Gives `revise(base, wanted, record)`, which saves the user's changes to a record that has a `version`. If somebody
 * else got there first, their values are shown and nothing is saved until the user chooses. With nothing to save it
 * resolves to `base` itself.
 * `record` is `{ fields, readLatest, write, readsFirst }`, where `readsFirst` is for fields that change without the version.
 */
export const useRevision = () => {
    const { settleConflict } = useFeedback();
    const unanswered = useRef([]);

    const reconcile = async (versions, record) => {
        const { fields } = record;
        // A save whose reply was lost is the user's own change, not somebody else's.
        const isOwn = unanswered.current.some((sent) => agree(fields, sent, versions.theirs));
        const base = isOwn ? versions.theirs : versions.base;
        const conflicts = conflictsOf(fields, { ...versions, base });
        const choices = conflicts.length > 0 ? await settleConflict(conflicts) : {};
        if (!choices) throw new Abandoned();
        return write(versions.theirs, mergedOf(fields, { ...versions, base }, choices), record);
    };

    const isUnchanged = (base, mine) =>
        unanswered.current.length === 0 && Object.keys(changesBetween(base, mine)).length === 0;

    const write = async (base, mine, record) => {
        if (isUnchanged(base, mine)) return base;
        try {
            return await record.write({ ...changesBetween(base, mine), version: base.version });
        } catch (error) {
            if (error.isRetryable) unanswered.current.push(mine);
            if (!MAYBE_STALE.includes(error.code)) throw error;
            const theirs = await record.readLatest();
            if (theirs.version === base.version) throw error;
            return reconcile({ base, mine, theirs }, record);
        }
    };

    return async (base, wanted, record) => {
        const mine = { ...base, ...wanted };
        if (!record.readsFirst || isUnchanged(base, mine)) return write(base, mine, record);
        return reconcile({ base, mine, theirs: await record.readLatest() }, record);
    };
};
