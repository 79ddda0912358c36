import { allItemsOf, api } from './client';

export const listTeams = () => allItemsOf('/teams');

export const addTeam = (team) => api.post('/teams', team);

export const readTeam = (teamId) => api.get(`/teams/${teamId}`);

export const reviseTeam = (teamId, changes) => api.patch(`/teams/${teamId}`, changes);

export const removeTeam = (teamId) => api.delete(`/teams/${teamId}`);

export const transferTeam = ({ teamId, userId }) => api.post(`/teams/${teamId}/transfer`, { userId });

export const listMembers = (teamId) => allItemsOf(`/teams/${teamId}/members`);

export const reviseMember = ({ teamId, userId }, changes) => api.patch(`/teams/${teamId}/members/${userId}`, changes);

export const removeMember = ({ teamId, userId }) => api.delete(`/teams/${teamId}/members/${userId}`);

export const listTeamInvites = (teamId) => allItemsOf(`/teams/${teamId}/invites`);

export const listMyInvites = () => allItemsOf('/invites');

export const sendInvite = (teamId, invite) => api.post(`/teams/${teamId}/invites`, invite);

/** `step` is `accept`, `decline`, `resend` or `revoke`. */
export const actOnInvite = (inviteId, step) => api.post(`/invites/${inviteId}/${step}`);

/** Every project that the user sees in the team, the archived ones last. */
export const listProjectNames = async (teamId) => {
    const tabs = await Promise.all([{}, { archived: true }].map((tab) => allItemsOf(`/teams/${teamId}/projects`, tab)));
    return tabs.flat().map(({ id, name, client, status }) => ({ id, name, client, status }));
};
