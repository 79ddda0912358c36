import { isSame } from '../../../domain/records';
import { backoffMs } from '../utils/backoff';
import { entryDropped, entryRejected, lineHeldUp, selectQueue } from './queueSlice';

const LONGEST_WAIT_MS = 60_000;

/**
 * Sends one account's entries one at a time, in order. A retryable failure holds the line and is tried again, no
 * sooner than the server asks; a refusal is put aside with its reason.
 * The server knows an id it has seen, so a repeat is never counted twice.
 */
export const startQueueSender = ({ store, accountId, send, onSent }) => {
    let isBusy = false;
    let isStopped = false;
    let failures = 0;
    let retry = null;

    const nextItem = () => {
        const [first, ...rest] = selectQueue(store.getState(), accountId).filter((item) => !item.rejection);
        // A correction keeps its place, and may have been linked to an order that was queued after it.
        return rest.find(({ entry }) => entry.id === first.entry.parentId) ?? first;
    };

    const deliver = async (item) => {
        const { id } = item.entry;
        // An item that was changed on its way has yet to be sent as it is now.
        const settle = (action) => {
            failures = 0;
            store.dispatch(lineHeldUp(null));
            if (isSame(store.getState().queue.items[id], item)) store.dispatch(action);
        };
        try {
            await send(item);
            onSent(item);
            settle(entryDropped(id));
        } catch ({ isRetryable = true, retryAfterMs = 0, status = 0, message, fields, stored }) {
            if (!isRetryable) return settle(entryRejected({ id, rejection: { status, message, fields, stored } }));
            retry = setTimeout(sendNow, retryAfterMs + backoffMs(failures++, LONGEST_WAIT_MS));
            store.dispatch(lineHeldUp(status));
        }
    };

    const drain = async () => {
        if (isBusy) return;
        isBusy = true;
        while (!isStopped && retry === null && nextItem()) await deliver(nextItem());
        isBusy = false;
    };

    const sendNow = () => {
        clearTimeout(retry);
        retry = null;
        return drain();
    };

    const unsubscribe = store.subscribe(drain);
    drain();

    return {
        sendNow,
        stop: () => {
            isStopped = true;
            clearTimeout(retry);
            unsubscribe();
        },
    };
};
