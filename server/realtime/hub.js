import { sessionIdsOf } from '../auth/sessions.js';
import { audienceOf } from '../teams/members.js';
import { SECOND } from '../time.js';

const SIGN_IN_ENDED = 4401;
const TRY_AGAIN = 1013;
const PING_EVERY = 30 * SECOND;

/** This server's open sockets. Who may see an event is read from the database each time, so it is never stale. */
export function createHub({ db, bus, clock, log }) {
    const connections = new Map();
    const connectionsOf = (userId) => [...(connections.get(userId) ?? [])];
    const everyConnection = () => [...connections.keys()].flatMap(connectionsOf);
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
        const text = JSON.stringify(message);
        for (const { socket, expiresAt } of userIds.flatMap(connectionsOf)) {
            if (expiresAt > clock()) socket.send(text);
            else socket.close(SIGN_IN_ENDED);
        }
    }

    async function deliver(events) {
        const audiences = {};
        for (const { missedEvents, signedOutUserId, userId, teamId, projectId, message } of events) {
            if (missedEvents) haveEveryoneReconnect();
            else if (signedOutUserId) await closeEndedSessions(signedOutUserId);
            else if (userId) send([userId], message);
            else if (teamId)
                send((audiences[`${teamId} ${projectId}`] ??= await audienceOf(db, teamId, projectId)), message);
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
    // Proxies drop a socket that stays silent.
    const pinger = setInterval(() => everyConnection().forEach(({ socket }) => socket.ping()), PING_EVERY).unref();

    return {
        join(socket, { userId, sessionId, expiresAt }) {
            const connection = { socket, sessionId, expiresAt };
            const own = connections.get(userId) ?? new Set();
            connections.set(userId, own.add(connection));
            const expiry = setTimeout(() => socket.close(SIGN_IN_ENDED), expiresAt - clock()).unref();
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
