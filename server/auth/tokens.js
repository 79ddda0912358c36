import { timingSafeEqual } from 'node:crypto';
import fastifyJwt from '@fastify/jwt';
import { LRUCache } from 'lru-cache';
import { MINUTE, SECOND } from '../time.js';

const ACCESS_LIFE = 15 * MINUTE;
const REFRESH_TOKEN = /^([\da-f-]{36})\.(\d{1,9})\.([\w-]{43})$/;

export async function createTokens(app, { secrets, clock }) {
    await app.register(fastifyJwt, {
        secret: secrets.keyFor('access tokens').toString('hex'),
        sign: { algorithm: 'HS256' },
        // The expiry is checked below, against the server's own clock.
        verify: { algorithms: ['HS256'], ignoreExpiration: true },
    });
    // Only genuine tokens are kept, and their expiry and sign-in are still checked on every request.
    const verified = new LRUCache({ max: 1000, memoMethod: (token) => app.jwt.verify(token) });
    const seal = (sessionId, generation) => secrets.digest('refresh', sessionId, generation);

    return {
        /** A refresh token follows from the session and its generation, so none is stored and a retry gets the same. */
        issue({ id, userId, generation }) {
            const iat = Math.floor(clock() / SECOND);
            return {
                accessToken: app.jwt.sign({ sub: userId, sid: id, iat, exp: iat + ACCESS_LIFE / SECOND }),
                refreshToken: `${id}.${generation}.${seal(id, generation)}`,
            };
        },
        readAccess(token) {
            try {
                const { sub, sid, exp } = verified.memo(token);
                return exp * SECOND > clock() ? { userId: sub, sessionId: sid, expiresAt: exp * SECOND } : null;
            } catch {
                return null;
            }
        },
        readRefresh(token) {
            const [, sessionId, generation, givenSeal] = REFRESH_TOKEN.exec(token) ?? [];
            if (!sessionId) return null;
            const isGenuine = timingSafeEqual(Buffer.from(givenSeal), Buffer.from(seal(sessionId, Number(generation))));
            return isGenuine ? { sessionId, generation: Number(generation) } : null;
        },
    };
}

/** A browser cannot set a header on a socket, so there the token comes as the subprotocol after `bearer`. */
export function presentedToken({ headers }) {
    const fromHeader = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '');
    return (fromHeader ?? /^bearer, *(\S+)$/.exec(headers['sec-websocket-protocol'] ?? ''))?.[1];
}
