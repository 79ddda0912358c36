import { changesBetween } from '../../../domain/records';
import { t } from '../locales';
import { ApiError } from './ApiError';
import { api, request } from './client';

const entriesUrl = (projectId) => `/projects/${projectId}/entries`;

const urlOf = ({ projectId, id }) => `${entriesUrl(projectId)}/${id}`;

export const listEntries = (projectId, params) => api.get(entriesUrl(projectId), params);

export const readEntry = (entry) => api.get(urlOf(entry));

/** `{ lines }`: the entry, with the lines that share its purchase. */
export const readPurchase = (entry) => api.get(`${urlOf(entry)}/purchase`);

export const readRecentPurchases = (projectId) => api.get(`/projects/${projectId}/recent-purchases`);

/** Sends a queued item. The server may hold what it said before it was corrected, if that reply was lost. */
export const sendEntry = async ({ accountId, projectId, entry, isCorrection }) => {
    const stored = await request({ accountId, method: 'post', url: entriesUrl(projectId), data: entry });
    if (!isCorrection) return stored;
    if (stored.deleted) throw new ApiError({ status: 409, code: 'deleted', message: t('errors.deletedSince') });
    const changes = changesBetween(stored, entry);
    if (Object.keys(changes).length === 0) return stored;
    return request({ accountId, method: 'patch', url: urlOf(stored), data: { ...changes, version: 1 } });
};

export const reviseEntry = (entry, changes) => api.patch(urlOf(entry), changes);

export const removeEntry = (entry) => api.delete(urlOf(entry), { version: entry.version });
