import { api } from './client';

export const readMe = () => api.get('/me');

export const reviseMe = (changes) => api.patch('/me', changes);

export const setPassword = (passwords) => api.put('/me/password', passwords);

export const readMyData = () => api.get('/me/data');

export const removeMe = () => api.delete('/me');
