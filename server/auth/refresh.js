import { lockById } from '../db/queries.js';
import { areWithin, SECOND } from '../time.js';
import { endSessionsOf, findSession, updateSession } from './sessions.js';

// Two browser tabs may refresh at once, and a request that timed out may arrive after its own retry.
const RACE_WINDOW = 60 * SECOND;

const lockSession = lockById('sessions');

function isRetry({ now, tokens }, session, claim) {
    const { id: sessionId, generation, usedGeneration, rotatedAt } = session;
    const wasReplyUsed = usedGeneration === generation || tokens.wasUsed({ sessionId, generation });
    return claim.generation === generation - 1 && (!wasReplyUsed || areWithin(RACE_WINDOW, now, rotatedAt));
}

async function rotate(context, claim) {
    const { db, now } = context;
    const id = claim.sessionId;
    await lockSession(db, { id });
    const session = await findSession(db, { id });
    if (!session) return null;
    if (isRetry(context, session, claim)) return session;
    if (claim.generation === session.generation) {
        const generation = session.generation + 1;
        await updateSession(db, { id, generation, rotatedAt: now });
        return { ...session, generation };
    }
    // Someone else may hold a copy of the token.
    await endSessionsOf(context, session.userId, { id, reason: 'tokenReused' });
    return null;
}

/**
 * Gives the session whose tokens answer a refresh, or nothing when the sign-in has ended. While nothing can be saved,
 * as on a full disk, it stays at its generation, so that reading goes on.
 */
export async function refreshSession(context, claim) {
    try {
        return await context.write((writing) => rotate(writing, claim));
    } catch (error) {
        const session = await findSession(context.db, { id: claim.sessionId });
        if (session && claim.generation !== session.generation && !isRetry(context, session, claim)) throw error;
        context.log.warn({ code: error.code }, 'A refresh could not be saved, so its token was not replaced');
        return session;
    }
}
