import { v7 as newId } from 'uuid';
import { command, deleteBy, insertInto, lockById, manyRows, oneRow, updateById } from '../db/queries.js';
import { DAY, later, SECOND } from '../time.js';

const RETRY_GRACE = 60 * SECOND;
const IDLE_LIFE = 90 * DAY;

const insertSession = insertInto('sessions');
const lockSession = lockById('sessions');
const removeSession = deleteBy('sessions', 'id');
export const updateSession = updateById('sessions');

export const findSession = oneRow((db, { id }) => db.selectFrom('sessions').selectAll().where('id', '=', id));

export const sessionIdsOf = manyRows((db, { userId }) =>
    db.selectFrom('sessions').select('id').where('userId', '=', userId),
);

const removeSessionsOf = command((db, { userId, exceptId }) =>
    db
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .$if(Boolean(exceptId), (query) => query.where('id', '!=', exceptId)),
);

export async function startSession({ db, now }, userId) {
    const session = { id: newId(), userId, generation: 0, rotatedAt: now, createdAt: now };
    await insertSession(db, session);
    return session;
}

export async function endSession({ db, events }, session) {
    await removeSession(db, { id: session.id });
    events.push({ signedOutUserId: session.userId });
}

export async function endSessionsOf({ db, events }, userId, exceptId) {
    await removeSessionsOf(db, { userId, exceptId });
    events.push({ signedOutUserId: userId });
}

/** Gives the session at its next generation, or nothing when the token no longer counts. */
export async function rotateSession(context, { sessionId, generation }) {
    const { db, now } = context;
    await lockSession(db, { id: sessionId });
    const session = await findSession(db, { id: sessionId });
    if (!session) return null;
    if (generation === session.generation && now < later(session.rotatedAt, IDLE_LIFE)) {
        await updateSession(db, { id: sessionId, generation: generation + 1, rotatedAt: now });
        return { ...session, generation: generation + 1 };
    }
    if (generation === session.generation - 1 && now <= later(session.rotatedAt, RETRY_GRACE)) return session;
    // Someone else may hold a copy of the token.
    await endSession(context, session);
    return null;
}

export const removeIdleSessions = ({ db, now }) =>
    db.deleteFrom('sessions').where('rotatedAt', '<', later(now, -IDLE_LIFE)).execute();
