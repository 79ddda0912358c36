import { allItemsOf, api } from './client';

/** Records the export and answers with the report's data. */
export const addExport = (projectId, choice) => api.post(`/projects/${projectId}/export`, choice);

export const readLastExport = async (projectId) =>
    (await api.get(`/projects/${projectId}/exports`, { limit: 1, mine: true })).items[0] ?? null;

export const recordExportFile = ({ projectId, id }, fileUrl) =>
    api.patch(`/projects/${projectId}/exports/${id}`, { fileUrl });

export const listCosts = (projectId, period) =>
    allItemsOf(`/projects/${projectId}/entries`, { kind: 'cost', ...period });
