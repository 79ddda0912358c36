import { api } from './client';

export { sendEntry } from './sendEntry';

const entriesUrl = (projectId) => `/projects/${projectId}/entries`;

const urlOf = ({ projectId, id }) => `${entriesUrl(projectId)}/${id}`;

export const listEntries = (projectId, params) => api.get(entriesUrl(projectId), params);

export const readEntry = (entry) => api.get(urlOf(entry));

/** `{ lines }`: the entry, with the lines that share its purchase. */
export const readPurchase = (entry) => api.get(`${urlOf(entry)}/purchase`);

export const readRecentPurchases = (projectId) => api.get(`/projects/${projectId}/recent-purchases`);

export const reviseEntry = (entry, changes) => api.patch(urlOf(entry), changes);

export const removeEntry = (entry) => api.delete(urlOf(entry), { version: entry.version });
