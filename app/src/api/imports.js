import { api, request } from './client';

const LONG_WORK_MS = 120_000;
// 20 MB over a building site's signal.
const UPLOAD_MS = 600_000;

const importsUrl = (teamId) => `/teams/${teamId}/imports`;

const ignoredUrl = (teamId) => `/teams/${teamId}/ignored-suppliers`;

const postLong = (url, data) => request({ method: 'post', url, data, timeout: LONG_WORK_MS });

export const previewImport = (teamId, content, params, { signal, onUploadProgress }) =>
    request({
        method: 'post',
        url: `${importsUrl(teamId)}/preview`,
        // The review compares all of its files at once.
        params: { ...params, compare: false },
        data: content,
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout: UPLOAD_MS,
        signal,
        onUploadProgress,
    });

export const readKnown = (teamId, lookups) => postLong(`${importsUrl(teamId)}/known`, { lookups });

export const readImportEffect = (teamId, rows) => postLong(`${importsUrl(teamId)}/effect`, { rows });

export const addImport = (teamId, body) => postLong(importsUrl(teamId), body);

export const listImports = (teamId, params) => api.get(importsUrl(teamId), params);

export const readImport = (teamId, id) => api.get(`${importsUrl(teamId)}/${id}`);

export const removeImport = (teamId, id, changedCount) =>
    request({ method: 'delete', url: `${importsUrl(teamId)}/${id}`, params: { changedCount }, timeout: LONG_WORK_MS });

export const listIgnoredSuppliers = async (teamId) => (await api.get(ignoredUrl(teamId))).items;

export const chooseForSupplier = (teamId, { supplier, supplierVat, ignored }) =>
    api.post(ignoredUrl(teamId), { supplier, supplierVat, ignored });
