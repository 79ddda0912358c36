import { allItemsOf, api, request } from './client';

/** Records the export and answers with the report's data. */
export const addExport = (projectId, choice) => api.post(`/projects/${projectId}/export`, choice);

export const readLastExport = async (projectId) =>
    (await api.get(`/projects/${projectId}/exports`, { limit: 1, mine: true })).items[0] ?? null;

export const recordExportFile = ({ projectId, id }, fileUrl) =>
    api.patch(`/projects/${projectId}/exports/${id}`, { fileUrl });

export const listCosts = (projectId, period) =>
    allItemsOf(`/projects/${projectId}/entries`, { kind: 'cost', ...period });

const SPREADSHEET_TIMEOUT_MS = 300_000;

// A refusal comes as JSON, whatever was asked for.
const bytesOrRefusal = (data, headers) =>
    /json/.test(headers['content-type']) ? JSON.parse(new TextDecoder().decode(data)) : new Uint8Array(data);

export const readSpreadsheet = (teamId, period) =>
    request({
        url: `/teams/${teamId}/spreadsheet`,
        params: period,
        responseType: 'arraybuffer',
        transformResponse: bytesOrRefusal,
        timeout: SPREADSHEET_TIMEOUT_MS,
    });
