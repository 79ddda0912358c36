import { api } from './client';

export const listProjects = (teamId, params) => api.get(`/teams/${teamId}/projects`, params);

export const addProject = (teamId, project) => api.post(`/teams/${teamId}/projects`, project);

export const readProject = (projectId) => api.get(`/projects/${projectId}`);

export const readProjectProposal = (teamId) => api.get(`/teams/${teamId}/project-proposal`);

export const reviseProject = (projectId, changes) => api.patch(`/projects/${projectId}`, changes);

export const removeProject = (projectId) => api.delete(`/projects/${projectId}`);

/** `step` is `complete`, `reopen`, `archive` or `restore`. */
export const changeProjectStatus = (projectId, step) => api.post(`/projects/${projectId}/${step}`);

export const readDashboard = (projectId) => api.get(`/projects/${projectId}/dashboard`);

export const readEconomics = (projectId) => api.get(`/projects/${projectId}/economics`);

export const readSummary = (teamId) => api.get(`/teams/${teamId}/summary`);
