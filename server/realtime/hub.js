import { sessionIdsOf } from '../auth/sessions.js';
import { membersWhoSee } from '../teams/members.js';
import { SECOND } from '../time.js';
import { createOutbox, dropIfBehind } from './outbox.js';

const SIGN_IN_ENDED = 4401;
const TRY_AGAIN = 1013;
const PING_EVERY = 30 * SECOND;

/** This server's open sockets. Who may see an event is read from the database each time, so it is never stale. */
export function createHub({ db, bus, clock, quotas, log }) {
    const connections = new Map();
    const connectionsOf = (userId) => [...(connections.get(userId) ?? [])];
    const everyConnection = () => [...connections.keys()].flatMap(connectionsOf);
    const sendText = createOutbox();
    let delivering = Promise.resolve();

    // An app refetches when it reconnects, which makes up for what it missed.
    const haveEveryoneReconnect = () => everyConnection().forEach(({ socket }) => socket.close(TRY_AGAIN));

    async function closeEndedSessions(userId) {
        const open = connectionsOf(userId);
        if (open.length === 0) return;
        const liveIds = (await sessionIdsOf(db, { userId })).map(({ id }) => id);
        open.filter(({ sessionId }) => !liveIds.includes(sessionId)).forEach(({ socket }) =>
            socket.close(SIGN_IN_ENDED),
        );
    }

    function send(userIds, message) {
        const now = clock();
        const sockets = [];
        for (const { socket, expiresAt } of userIds.flatMap(connectionsOf)) {
            if (expiresAt > now) sockets.push(socket);
            else socket.close(SIGN_IN_ENDED);
        }
        if (sockets.length > 0) sendText(sockets, JSON.stringify(message));
    }

    async function deliver(events) {
        const audiences = {};
        for (const { missedEvents, signedOutUserId, userId, teamId, projectId, message, withoutAmounts } of events) {
            if (missedEvents) haveEveryoneReconnect();
            else if (signedOutUserId) await closeEndedSessions(signedOutUserId);
            else if (userId) send([userId], message);
            else if (teamId) {
                const audience = (audiences[`${teamId} ${projectId}`] ??= await membersWhoSee(db, teamId, projectId));
                send(audience.withAmounts, message);
                if (withoutAmounts) send(audience.withoutAmounts, withoutAmounts);
            }
        }
    }

    function enqueue(events) {
        if (connections.size === 0) return;
        delivering = delivering
            .then(() => deliver(events))
            .catch((error) => {
                log.error({ err: error }, 'Events could not be delivered');
                haveEveryoneReconnect();
            });
    }

    bus.subscribe(enqueue);
    // Proxies drop a socket that stays silent, and one that a phone left without a word would count against its quota.
    function pingAll() {
        for (const connection of everyConnection()) {
            if (connection.owesPong) connection.socket.terminate();
            else connection.socket.ping();
            connection.owesPong = true;
        }
    }
    const pinger = setInterval(pingAll, PING_EVERY).unref();

    const countOf = (userId) => connections.get(userId)?.size ?? 0;

    return {
        countOf,

        join(socket, { userId, sessionId, expiresAt }) {
            // Handshakes that arrive together all pass the route's check.
            if (countOf(userId) >= quotas.most.sockets) return socket.close(TRY_AGAIN);
            const connection = { socket, sessionId, expiresAt };
            const own = connections.get(userId) ?? new Set();
            connections.set(userId, own.add(connection));
            const expiry = setTimeout(() => socket.close(SIGN_IN_ENDED), expiresAt - clock()).unref();
            socket.on('pong', () => (connection.owesPong = false));
            socket.on('ping', () => dropIfBehind(socket));
            socket.on('close', () => {
                clearTimeout(expiry);
                own.delete(connection);
                if (own.size === 0) connections.delete(userId);
            });
            // The sign-in may have ended during the handshake.
            enqueue([{ signedOutUserId: userId }]);
        },
        close() {
            clearInterval(pinger);
            return delivering;
        },
    };
}
