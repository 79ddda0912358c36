import { onlineManager } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import { ApiError } from '../api/ApiError';
import { t } from '../locales';
import { enqueue, store } from '../store';
import { entryDropped, selectQueue } from '../store/queueSlice';
import { useAccountId } from './useAccountId';

// Long enough for a working connection, short enough that a bad one does not hold the form.
const WAIT_FOR_SERVER_MS = 1500;

/** This account's entries that the server does not have yet, in the order they are sent. */
export const useQueue = () => {
    const accountId = useAccountId();
    return useSelector((state) => selectQueue(state, accountId));
};

const itemAfterFirstTry = (id) =>
    new Promise((resolve) => {
        const current = () => store.getState().queue.items[id];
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

/**
 * Saves a new entry: on the device first, then to the server. Resolves to `sent` or `pending`.
 * A prompt refusal is thrown to the form, which still holds the entry; a correction of a rejected one stays listed.
 */
export const useQueueEntry = (project) => {
    const accountId = useAccountId();
    const dispatch = useDispatch();
    return async (entry, { isCorrection }) => {
        const { id: projectId, teamId, name: projectName } = project;
        if (!(await enqueue({ accountId, teamId, projectId, projectName, entry, isCorrection }))) {
            throw new ApiError({ status: 0, code: 'device_storage', message: t('queue.deviceFull') });
        }
        const item = await itemAfterFirstTry(entry.id);
        if (!item?.rejection) return item ? 'pending' : 'sent';
        if (!isCorrection) dispatch(entryDropped(entry.id));
        throw new ApiError(item.rejection);
    };
};
