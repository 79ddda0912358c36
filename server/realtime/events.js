/** Queues a socket message, sent after the commit to the members who may see the project. */
export function announce({ events, team }, type, projectId, extra) {
    events.push({ teamId: team.id, projectId, message: { type, teamId: team.id, projectId, ...extra } });
}

export function announceAccess({ events }, userId, teamId) {
    events.push({ userId, message: { type: 'access.changed', teamId, projectId: null } });
}
