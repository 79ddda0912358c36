// A reply can be lost, so the server may hold a queued item as it is now, as any of its `earlier` forms, or not at all.
import { changesBetween } from '../../../domain/records';
import { t } from '../locales';
import { ApiError } from './ApiError';
import { request } from './client';

const refusal = (code) => new ApiError({ status: 409, code, message: t(`queue.refusals.${code}`) });

const formsOf = (item) => [item, ...(item.earlier ?? [])];

const projectIdsOf = (item) => [...new Set(formsOf(item).map(({ projectId }) => projectId))];

const holds = (stored, fields) => Object.keys(changesBetween(stored, fields)).length === 0;

const callOn = ({ accountId, entry }, projectId, config) =>
    request({ accountId, url: `/projects/${projectId}/entries/${entry.id}`, ...config });

/** Resolves to `{ answer }` or `{ refused }`. A retryable failure is thrown, for the queue to try again. */
const outcomeOf = (call) =>
    call.then(
        (answer) => ({ answer }),
        (error) => (error.isRetryable === false ? { refused: error } : Promise.reject(error)),
    );

const findStored = async (item) => {
    for (const projectId of projectIdsOf(item)) {
        const { answer } = await outcomeOf(callOn(item, projectId));
        if (answer) return answer;
    }
    return null;
};

/** Changes what this device had sent, and never somebody else's edit of it. A refusal carries what stays `stored`. */
const amend = async (item, stored, config) => {
    const isOwn = stored.version === 1 || formsOf(item).some(({ entry }) => holds(stored, entry));
    const { answer, refused } = isOwn
        ? await outcomeOf(callOn(item, stored.projectId, config))
        : { refused: refusal('stale_version') };
    if (refused) throw Object.assign(refused, { stored });
    return answer;
};

/** The entry as the server has it after this: just created, or from an earlier try. */
const createOrFind = async (item) => {
    const { accountId, projectId, entry } = item;
    const { answer, refused } = await outcomeOf(
        request({ accountId, method: 'post', url: `/projects/${projectId}/entries`, data: entry }),
    );
    const stored = refused || answer.deleted ? await findStored(item) : answer;
    if (stored) return stored;
    if (refused?.code === 'conflict' && projectIdsOf(item).length > 1) throw refusal('left_behind');
    if (refused) throw refused;
    return answer;
};

const save = async (item) => {
    const stored = await createOrFind(item);
    const wanted = { ...item.entry, projectId: item.projectId };
    if (formsOf(item).length === 1 || holds(stored, wanted)) return stored;
    if (stored.deleted) throw refusal('deleted');
    return amend(item, stored, {
        method: 'patch',
        data: { ...changesBetween(stored, wanted), version: stored.version },
    });
};

const deletionOf = (version) => ({ method: 'delete', params: { version } });

// It starts with a write and not a read, so that it waits behind a save that the server is still working on.
const remove = async (item) => {
    for (const projectId of projectIdsOf(item)) {
        const { refused } = await outcomeOf(callOn(item, projectId, deletionOf(1)));
        if (!refused) return;
        if (refused.status === 404) continue;
        const stored = await findStored(item);
        if (stored) return amend(item, stored, deletionOf(stored.version));
        throw refusal('out_of_reach');
    }
};

/** Makes the server hold exactly what a queued item says. Safe to repeat. */
export const sendEntry = (item) => (item.isRemoval ? remove(item) : save(item));
