import { useDispatch } from 'react-redux';
import { describeEntry } from '../entryKinds';
import { t } from '../locales';
import { itemsLeftBy, movedItems } from '../store/queueChanges';
import { entryDropped, entryQueued } from '../store/queueSlice';
import { Abandoned } from '../utils/Abandoned';
import { questionFrom } from '../wording/questions';
import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { queuedItem, queueItems, useQueue } from './useQueue';

const discardQuestionOf = ({ entry, rejection }) => {
    if (rejection?.stored) return questionFrom('discardChange', { entry: describeEntry(rejection.stored) });
    return questionFrom(rejection ? 'discardRefused' : 'discardWaiting', { entry: describeEntry(entry) });
};

/** Retrying, discarding and moving a queued item. `onGone` follows the last two. */
export const useQueuedActions = (item, onGone) => {
    const dispatch = useDispatch();
    const queue = useQueue();
    const { confirm, toast } = useFeedback();
    // Once it has left the queue it was sent, whatever had been said of it.
    const latestOf = (seen) => queuedItem(seen.entry.id) ?? { ...seen, rejection: null };

    const discard = async (seen) => {
        const asked = latestOf(seen);
        if (!(await confirm({ ...discardQuestionOf(asked), icon: 'trash-2', danger: true }))) throw new Abandoned();
        const drop = () => dispatch(entryDropped(seen.entry.id));
        if (asked.rejection?.stored) return drop();

        const latest = latestOf(seen);
        const left = itemsLeftBy(latest, queue);
        const mayHaveArrived = !latest.rejection || latest.rejection.stored;
        if (mayHaveArrived) return queueItems([...left, { ...latest, isRemoval: true }]);
        if (left.length > 0) await queueItems(left);
        return drop();
    };

    const move = async ({ seen, destination }) => {
        const { id: projectId, name, team } = destination;
        const place = { projectId, projectName: name, teamId: team.id, teamName: team.name };
        const left = await queueItems(movedItems(latestOf(seen), queue, place));
        toast(t(left ? `queue.${left.rejection ? 'movedAndRefused' : 'moved'}` : 'move.done', { name }));
    };

    const discarding = useAction(discard, { onDone: onGone });
    const moving = useAction(move, { onDone: onGone });
    return {
        retry: () => dispatch(entryQueued(item)),
        askToDelete: () => discarding.run(item),
        askToMove: (destination) => moving.run({ seen: item, destination }),
        isBusy: discarding.isPending || moving.isPending,
    };
};
