import { api, request } from './client';

const entriesUrl = (projectId) => `/projects/${projectId}/entries`;

export const listEntries = (projectId, params) => api.get(entriesUrl(projectId), params);

export const readEntry = (projectId, entryId) => api.get(`${entriesUrl(projectId)}/${entryId}`);

export const sendEntry = ({ accountId, projectId, entry }) =>
    request({ accountId, method: 'post', url: entriesUrl(projectId), data: entry });

export const reviseEntry = ({ projectId, id }, changes) => api.patch(`${entriesUrl(projectId)}/${id}`, changes);

export const removeEntry = ({ projectId, id }) => api.delete(`${entriesUrl(projectId)}/${id}`);

export const invoiceOrder = ({ projectId, id }, invoice) => api.post(`${entriesUrl(projectId)}/${id}/invoice`, invoice);
