import { timingSafeEqual } from 'node:crypto';
import fastifyJwt from '@fastify/jwt';
import { LRUCache } from 'lru-cache';
import { MINUTE, SECOND } from '../time.js';
import { markGenerationUsed } from './sessions.js';

const ACCESS_LIFE = 15 * MINUTE;
const REFRESH_TOKEN = /^([\da-f-]{36})\.(\d{1,9})\.([\w-]{43})$/;

export async function createTokens(app, { secrets, clock, write, log }) {
    await app.register(fastifyJwt, {
        secret: secrets.keyFor('access tokens').toString('hex'),
        sign: { algorithm: 'HS256' },
        // The expiry is checked below, against the server's own clock.
        verify: { algorithms: ['HS256'], ignoreExpiration: true },
    });
    // Only genuine tokens are kept, and their expiry and sign-in are still checked on every request.
    const verified = new LRUCache({ max: 1000, memoMethod: (token) => app.jwt.verify(token) });
    const seal = (sessionId, generation) => secrets.digest('refresh', sessionId, generation);
    const firstUses = new LRUCache({ max: 10_000 });
    const keyOf = ({ sessionId, generation }) => `${sessionId}.${generation}`;

    async function idle() {
        await Promise.all(firstUses.values());
    }
    app.addHook('preClose', idle);

    return {
        idle,
        /** A refresh token follows from the session and its generation, so none is stored and a retry gets the same. */
        issue({ id, userId, generation }) {
            const iat = Math.floor(clock() / SECOND);
            return {
                accessToken: app.jwt.sign({
                    sub: userId,
                    sid: id,
                    gen: generation,
                    iat,
                    exp: iat + ACCESS_LIFE / SECOND,
                }),
                refreshToken: `${id}.${generation}.${seal(id, generation)}`,
            };
        },
        readAccess(token) {
            try {
                const { sub, sid, gen, exp } = verified.memo(token);
                const left = exp * SECOND - clock();
                // With far more than its life left, it was issued while the clock was ahead.
                if (left <= 0 || left > 2 * ACCESS_LIFE) return null;
                return { userId: sub, sessionId: sid, generation: gen, expiresAt: exp * SECOND };
            } catch {
                return null;
            }
        },
        /** Shows that a refresh's reply arrived. It is saved once for each refresh, and no request waits for it. */
        noteFirstUse({ sessionId, generation }) {
            const use = { sessionId, generation };
            if (firstUses.has(keyOf(use))) return;
            const saving = write(({ db }) => markGenerationUsed(db, use)).catch(({ code }) =>
                log.warn({ code }, 'The first use of a token could not be saved'),
            );
            firstUses.set(keyOf(use), saving);
        },
        /** What this server has seen, which may not be saved yet. */
        wasUsed: (use) => firstUses.has(keyOf(use)),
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
