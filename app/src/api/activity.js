import { api } from './client';

export const listActivity = (params) => api.get('/activity', params);
