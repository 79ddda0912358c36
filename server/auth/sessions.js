import { v7 as newId } from 'uuid';
import { command, insertInto, manyRows, oneRow, updateById } from '../db/queries.js';
import { DAY, later } from '../time.js';

const IDLE_LIFE = 90 * DAY;

const ENDINGS = {
    signedOut: 'È stata chiesta l’uscita dall’account.',
    passwordChanged: 'La password è stata cambiata da un altro dispositivo.',
    mailboxProved:
        'Da un altro dispositivo è stato usato un codice inviato alla tua e-mail: la vecchia password non vale più.',
    tokenReused: 'Questo accesso risultava in uso anche altrove: per sicurezza è stato chiuso.',
    accountDeleted: 'L’account è stato eliminato.',
    lapsed: 'L’accesso scade dopo 90 giorni senza usare l’app, o quando i dati del server vengono ripristinati.',
};

const insertSession = insertInto('sessions');
export const updateSession = updateById('sessions');

export const findSession = oneRow((db, { id }) => db.selectFrom('sessions').selectAll().where('id', '=', id));

export const sessionIdsOf = manyRows((db, { userId }) =>
    db.selectFrom('sessions').select('id').where('userId', '=', userId),
);

export const markGenerationUsed = command((db, { sessionId, generation }) =>
    db
        .updateTable('sessions')
        .set({ usedGeneration: generation })
        .where('id', '=', sessionId)
        .where('usedGeneration', '<', generation),
);

const removeSessions = manyRows((db, { userId, id, exceptId }) =>
    db
        .deleteFrom('sessions')
        .where(id ? 'id' : 'userId', '=', id ?? userId)
        .$if(Boolean(exceptId), (query) => query.where('id', '!=', exceptId))
        .returning('id'),
);

const insertEnding = insertInto('endedSessions');
const findEnding = oneRow((db, { id }) => db.selectFrom('endedSessions').select('reason').where('id', '=', id));

export async function startSession({ db, now }, userId) {
    const session = { id: newId(), userId, generation: 0, rotatedAt: now, createdAt: now };
    await insertSession(db, session);
    return session;
}

/** Ends all of an account's sign-ins, or only `id`, or all but `exceptId`. `reason` is kept to tell their devices. */
export async function endSessionsOf({ db, events, now }, userId, { reason = 'signedOut', id, exceptId } = {}) {
    for (const ended of await removeSessions(db, { userId, id, exceptId })) {
        await insertEnding(db, { id: ended.id, reason, endedAt: now });
    }
    events.push({ signedOutUserId: userId });
}

export async function whyEnded(db, id) {
    const reason = (id && (await findEnding(db, { id }))?.reason) ?? 'lapsed';
    return { reason, message: ENDINGS[reason] };
}

/** The only place where age ends a sign-in: a request cannot tell 90 idle days from a clock that has jumped. */
export async function removeIdleSessions({ db, now }) {
    const longAgo = later(now, -IDLE_LIFE);
    await db.deleteFrom('sessions').where('rotatedAt', '<', longAgo).execute();
    await db.deleteFrom('endedSessions').where('endedAt', '<', longAgo).execute();
}
