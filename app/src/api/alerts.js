import { api } from './client';

export const listAlerts = (params) => api.get('/alerts', params);

export const acknowledgeAlert = (alertId) => api.post(`/alerts/${alertId}/acknowledge`);
