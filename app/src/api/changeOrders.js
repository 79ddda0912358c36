import { allItemsOf, api } from './client';

const changesUrl = (projectId) => `/projects/${projectId}/changes`;

export const listChangeOrders = (projectId) => allItemsOf(changesUrl(projectId));

export const addChangeOrder = (projectId, change) => api.post(changesUrl(projectId), change);

export const removeChangeOrder = ({ projectId, id }) => api.delete(`${changesUrl(projectId)}/${id}`);
