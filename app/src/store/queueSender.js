import { backoffMs } from '../utils/backoff';
import { entryDropped, entryRejected, selectQueue } from './queueSlice';

const LONGEST_WAIT_MS = 60_000;

/**
 * Sends one account's entries one at a time, in order. A passing failure holds the line and is tried again;
 * a refusal is put aside with its reason. The server knows an id it has seen, so a repeat is never counted twice.
 */
export const startQueueSender = ({ store, accountId, send, onSent }) => {
    let isBusy = false;
    let isStopped = false;
    let failures = 0;
    let retry = null;

    const nextItem = () => selectQueue(store.getState(), accountId).find((item) => !item.rejection);

    const deliver = async (item) => {
        const { id } = item.entry;
        try {
            await send(item);
            failures = 0;
            onSent(item);
            store.dispatch(entryDropped(id));
        } catch ({ isPassing = true, status, message, fields }) {
            if (isPassing) retry = setTimeout(sendNow, backoffMs(failures++, LONGEST_WAIT_MS));
            else store.dispatch(entryRejected({ id, rejection: { status, message, fields } }));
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
