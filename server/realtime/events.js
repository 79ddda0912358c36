import { pick } from '../../domain/records.js';

// These say only that something about the team's people has changed.
const ABOUT_PEOPLE = ['access.changed', 'name.changed'];

/**
 * Queues a socket message, sent after the commit to the members who may see the project. Those who may see no money
 * get the event's `withoutAmounts` instead, or nothing.
 */
export function announce({ events, team }, type, projectId, extra) {
    const message = { type, teamId: team.id, projectId, ...extra };
    const event = {
        teamId: team.id,
        projectId,
        message,
        withoutAmounts: ABOUT_PEOPLE.includes(type) ? message : undefined,
    };
    events.push(event);
    return event;
}

/** For a write that has turned out not to be about money. Alerts decide for themselves. */
export function announceToAll({ events }, projectId) {
    for (const event of events) {
        if (event.projectId === projectId && event.message.type !== 'alert.changed')
            event.withoutAmounts = pick(event.message, ['type', 'teamId', 'projectId']);
    }
}

export function announceAccess({ events }, userId, teamId) {
    events.push({ userId, message: { type: 'access.changed', teamId, projectId: null } });
}
