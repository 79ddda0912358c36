import { IMPORT_LIMITS } from '../../domain/imports/limits.js';
import { Refusal } from '../errors.js';

const { fileBytes } = IMPORT_LIMITS;
const [HELD_FOR_ACCOUNT, HELD_IN_ALL] = [1.25 * fileBytes, 2.5 * fileBytes];
const BUSY = { message: 'Il server sta leggendo altri file: riprova tra poco', retryAfterSeconds: 5 };

/** Route options that take a large body, and bound how many such bytes are in memory at once. */
export function largeBodies() {
    const held = new Set();
    const bytesOf = (bodies) => bodies.reduce((sum, { bytes }) => sum + bytes, 0);
    return {
        bodyLimit: fileBytes,
        async preParsing({ headers, token: { userId } }, reply) {
            const body = { userId, bytes: Math.min(fileBytes, Number(headers['content-length'] ?? fileBytes)) };
            const all = [...held, body];
            const own = all.filter((other) => other.userId === userId);
            if (bytesOf(all) > HELD_IN_ALL || bytesOf(own) > HELD_FOR_ACCOUNT)
                throw new Refusal('too_many_requests', BUSY);
            if (reply.raw.destroyed) return;
            held.add(body);
            for (const end of ['finish', 'close']) reply.raw.once(end, () => held.delete(body));
        },
    };
}
