import { onlineManager } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ApiError } from '../api/ApiError';
import { currentTrouble } from '../api/connection';
import { t } from '../locales';
import { enqueue, store } from '../store';
import { changedItem } from '../store/queueChanges';
import { entryDropped, entryQueued, selectQueue } from '../store/queueSlice';
import { useAccountId } from './useAccountId';
import { useTrouble } from './useIsOnline';
import { useTeam, useTeams } from './useTeams';

// Long enough for a working connection, short enough that a bad one does not hold the form.
const WAIT_FOR_SERVER_MS = 1500;

/** This account's entries and removals that the server has not confirmed, in the order they are sent. */
export const useQueue = () => {
    const accountId = useAccountId();
    return useSelector((state) => selectQueue(state, accountId));
};

/**
 * The queue to draw beside saved entries. Online, a new item leaves within a moment, and drawing it would only hold up
 * the sending, so it appears late. One that has left goes at once.
 */
export const useDrawnQueue = () => {
    const queue = useQueue();
    const earlier = useDeferredValue(queue);
    return earlier.length < queue.length ? earlier : queue;
};

export const queuedItem = (id) => store.getState().queue.items[id];

const itemAfterFirstTry = (id) =>
    new Promise((resolve) => {
        const current = () => queuedItem(id);
        const finish = () => {
            clearTimeout(timer);
            subscriptions.forEach((unsubscribe) => unsubscribe());
            resolve(current());
        };
        const check = () => (!current() || current().rejection || !onlineManager.isOnline()) && finish();
        const timer = setTimeout(finish, WAIT_FOR_SERVER_MS);
        const subscriptions = [store.subscribe(check), onlineManager.subscribe(check)];
        check();
    });

/** Puts items on the device's storage. Resolves to the last as a first try leaves it: undefined once it is sent. */
export const queueItems = async (items) => {
    for (const item of items) {
        if (await enqueue(item)) continue;
        throw new ApiError({ status: 0, code: 'device_storage', message: t('queue.deviceFull') });
    }
    return itemAfterFirstTry(items.at(-1).entry.id);
};

const delayOf = (trouble, holdUp) => {
    if (trouble) return trouble;
    if (holdUp === 429) return 'serverBusy';
    return holdUp >= 500 ? 'serverFault' : 'none';
};

/** Why the queue is waiting, as a name in the `queue.delays` strings. */
export const currentQueueDelay = () => delayOf(currentTrouble(), store.getState().queue.holdUp);

export const useQueueDelay = () => {
    const holdUp = useSelector((state) => state.queue.holdUp);
    return delayOf(useTrouble(), holdUp);
};

/**
 * Saves a new entry, or a correction of the `queued` item: on the device first, then to the server. Resolves to `sent`
 * or `pending`. A prompt refusal is thrown to the form, which still holds the entry; a refused correction stays listed.
 */
export const useQueueEntry = (project, queued) => {
    const accountId = useAccountId();
    const dispatch = useDispatch();
    const { id: projectId, teamId, name: projectName } = project;
    const teamName = useTeam(teamId)?.name;
    // An item may be sent, and leave the queue, while its form is open.
    const lastSeen = useRef(new Map(queued && [[queued.entry.id, queued]]));
    return async (entry) => {
        const before = queuedItem(entry.id) ?? lastSeen.current.get(entry.id);
        const fields = { accountId, teamId, teamName, projectId, projectName, entry, isRemoval: false };
        const item = before ? changedItem(before, fields) : fields;
        lastSeen.current.set(entry.id, item);
        const left = await queueItems([item]);
        if (!left?.rejection) return left ? 'pending' : 'sent';
        if (entry.id !== queued?.entry.id) dispatch(entryDropped(entry.id));
        throw new ApiError(left.rejection);
    };
};

/** Sends again what was refused for want of a subscription, whenever the team is read and found to have one. */
export const useQueueRenewal = (accountId) => {
    const { data: teams, dataUpdatedAt } = useTeams();
    useEffect(() => {
        for (const item of selectQueue(store.getState(), accountId)) {
            const isWritable = teams?.some(({ id, writable }) => id === item.teamId && writable);
            if (item.rejection?.status === 402 && isWritable) store.dispatch(entryQueued(item));
        }
    }, [accountId, teams, dataUpdatedAt]);
};
