// Who is trying to sign in: a device that the account has used before, or else a network address.
import { timingSafeEqual } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { findUser } from '../account/queries.js';
import { checkedBody } from '../http/input.js';

const DEVICE_TOKEN = /^([\da-f-]{36})\.[\w-]{43}$/;

/** Nothing is stored. The password is in the seal, so whoever loses the account to a new one is a stranger again. */
export const deviceTokenOf = (secrets, user, sessionId) =>
    `${sessionId}.${secrets.digest('device', user.id, user.passwordHash, sessionId)}`;

export const knownDevice = (sessionId) => ({ id: sessionId, isKnown: true });

function askerOf({ request, secrets }, user, deviceTokens) {
    for (const token of (user && deviceTokens) ?? []) {
        const [, sessionId] = DEVICE_TOKEN.exec(token) ?? [];
        if (sessionId && timingSafeEqual(Buffer.from(token), Buffer.from(deviceTokenOf(secrets, user, sessionId)))) {
            return knownDevice(sessionId);
        }
    }
    return { id: secrets.digest('address', normalizeIP(request.ip)), isKnown: false };
}

/** A sign-in request's body, with the `user` who has its address, if any, and its `asker`. */
export async function attemptIn(context, schema) {
    const { deviceTokens, ...body } = checkedBody(context.request, schema);
    const user = await findUser(context.db, { email: body.email });
    return { ...body, user, asker: askerOf(context, user, deviceTokens) };
}
