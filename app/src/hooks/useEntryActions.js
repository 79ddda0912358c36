import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { readPurchase, removeEntry, reviseEntry } from '../api/entries';
import { keys, keysStaleAfter } from '../api/queryKeys';
import { describeEntry } from '../entryKinds';
import { t } from '../locales';
import { Abandoned } from '../utils/Abandoned';
import { questionFrom } from '../wording/questions';
import { useAction } from './useAction';
import { useFeedback } from './useFeedback';

/** Deleting a saved entry and moving it to another job. Both leave the screen. */
export const useEntryActions = ({ teamId, id: projectId }, entry) => {
    const navigation = useNavigation();
    const { confirm } = useFeedback();

    const unanswered = useRef(null);

    /** Asks about the entry as the server has it now, and again if somebody changes it before the answer. */
    const confirmed = async (questionOf, write, seen = entry) => {
        const { lines } = await readPurchase(entry);
        const latest = lines.find(({ id }) => id === entry.id);
        const question = questionOf(latest, lines);
        const title = latest.version === seen.version ? question.title : `${t('conflict.title')}. ${question.title}`;
        if (!(await confirm({ ...question, title }))) throw new Abandoned();
        return write(latest).catch((error) => {
            if (error.code !== 'stale_version') throw error;
            return confirmed(questionOf, write, latest);
        });
    };

    const deletionOf = (latest, lines) => {
        const count = lines.filter(({ parentId }) => parentId === latest.id).length;
        return {
            ...questionFrom('deleteEntry', { entry: describeEntry(latest), count }),
            icon: 'trash-2',
            danger: true,
        };
    };
    const moveOf = (destination) => (latest, lines) => ({
        ...questionFrom('moveEntry', { entry: describeEntry(latest), name: destination.name, count: lines.length - 1 }),
        icon: 'corner-up-right',
    });

    const leaving = { teamId, onDone: navigation.goBack };
    const stale = keysStaleAfter({ type: 'entry.updated', teamId, projectId });
    /** An entry that is gone after this same `step` went unanswered is the step done, and not an error. */
    const once = (step, questionOf, write) =>
        confirmed(questionOf, (latest) =>
            write(latest).catch((error) => {
                if (error.isRetryable) unanswered.current = step;
                throw error;
            }),
        ).catch((error) => (error.status === 404 && unanswered.current === step) || Promise.reject(error));

    const deletion = useAction(() => once('delete', deletionOf, removeEntry), {
        ...leaving,
        stale,
        done: t('entryForm.deleted'),
    });
    const move = useAction(
        (destination) =>
            once(destination.id, moveOf(destination), ({ version }) =>
                reviseEntry(entry, { projectId: destination.id, version }),
            ),
        { ...leaving, stale: [keys.everyProject, keys.projects(teamId)], done: ({ name }) => t('move.done', { name }) },
    );

    return { askToDelete: () => deletion.run(), askToMove: move.run, isBusy: deletion.isPending || move.isPending };
};
