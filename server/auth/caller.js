import { oneRow } from '../db/queries.js';
import { Refusal } from '../errors.js';

const callerOfSession = oneRow((db, { sessionId }) =>
    db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .selectAll('users')
        .select([
            'sessions.id as sessionId',
            'sessions.pushToken',
            'sessions.codeVerifiedAt',
            'sessions.usedGeneration',
        ])
        .where('sessions.id', '=', sessionId),
);

/** The account behind an access token, while its sign-in lasts. */
export async function callerOf({ db, tokens }, token) {
    const caller = token && (await callerOfSession(db, { sessionId: token.sessionId }));
    if (!caller) throw new Refusal('unauthenticated');
    if (token.generation > caller.usedGeneration) tokens.noteFirstUse(token);
    return caller;
}
