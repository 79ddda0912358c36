import { object } from 'yup';
import { signInSchema, signUpSchema } from '../../domain/schemas/account.js';
import { secret } from '../../domain/schemas/fields.js';
import { open } from '../access/guardRoutes.js';
import { createUser, findUser, lockedUser } from '../account/queries.js';
import { Refusal } from '../errors.js';
import { checkedBody } from '../http/input.js';
import { tokensFor, welcome } from './answers.js';
import { sendCode, signInByCode } from './codeSignIn.js';
import { attemptIn } from './devices.js';
import { hashPassword, tryPassword } from './passwords.js';
import { PER_ADDRESS } from './rateLimits.js';
import { refreshSession } from './refresh.js';
import { endSessionsOf, findSession, startSession, whyEnded } from './sessions.js';

const refreshSchema = object({ refreshToken: secret(1, 1000) });

async function signUp({ request, reply, write }) {
    const { email, displayName, password } = checkedBody(request, signUpSchema);
    const passwordHash = await hashPassword(password);
    reply.code(201);
    return write(async (context) => {
        const user = await createUser(context, { email, displayName, passwordHash });
        if (!user) throw new Refusal('email_taken');
        return welcome(context, user, await startSession(context, user.id));
    });
}

async function signIn(reading) {
    const attempt = await attemptIn(reading, signInSchema);
    if (!(await tryPassword(reading, attempt))) throw new Refusal('wrong_credentials');
    return reading.write(async (context) => {
        const user = await lockedUser(context.db, attempt.user.id);
        // The password may have been changed or cleared while it was being checked.
        if (user?.passwordHash !== attempt.user.passwordHash) throw new Refusal('wrong_credentials');
        return welcome(context, user, await startSession(context, user.id));
    });
}

const refreshClaimOf = ({ request, tokens }) => tokens.readRefresh(checkedBody(request, refreshSchema).refreshToken);

async function refresh(context) {
    const claim = refreshClaimOf(context);
    const session = claim && (await refreshSession(context, claim));
    const user = session && (await findUser(context.db, { id: session.userId }));
    if (!user) throw new Refusal('unauthenticated', await whyEnded(context.db, claim?.sessionId));
    return tokensFor(context, user, session);
}

async function signOut(context) {
    const claim = refreshClaimOf(context);
    const session = claim && (await findSession(context.db, { id: claim.sessionId }));
    if (session) await context.write((writing) => endSessionsOf(writing, session.userId, { id: session.id }));
}

export function authRoutes(app) {
    app.post('/auth/signup', open({ rateLimit: PER_ADDRESS.signUp }), signUp);
    app.post('/auth/login', open({ rateLimit: PER_ADDRESS.signIn }), signIn);
    app.post('/auth/code/request', open({ rateLimit: PER_ADDRESS.mail }), sendCode);
    app.post('/auth/code/verify', open({ rateLimit: PER_ADDRESS.signIn }), signInByCode);
    app.post('/auth/refresh', open({ rateLimit: PER_ADDRESS.refresh }), refresh);
    app.post('/auth/logout', open({ rateLimit: PER_ADDRESS.refresh }), signOut);
}
