import { allItemsOf, api } from './client';

export const listTeams = () => allItemsOf('/teams');

export const addTeam = (team) => api.post('/teams', team);
