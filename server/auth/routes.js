import { object } from 'yup';
import { LIMITS } from '../../domain/limits.js';
import { codeRequestSchema, codeVerifySchema, signInSchema, signUpSchema } from '../../domain/schemas/account.js';
import { secret } from '../../domain/schemas/fields.js';
import { open } from '../access/guardRoutes.js';
import { createUser, findUser, lockedUser, presentUser, updateUser } from '../account/queries.js';
import { Refusal } from '../errors.js';
import { checkedBody } from '../http/input.js';
import { codeMail } from '../mail/messages.js';
import { callerOf } from './caller.js';
import { CODE_MINUTES, issueCode, redeemCode } from './codes.js';
import { hashPassword, requirePassword } from './passwords.js';
import { forgetAttempts, PER_ADDRESS, spendAttempt } from './rateLimits.js';
import { endSession, endSessionsOf, findSession, rotateSession, startSession, updateSession } from './sessions.js';
import { presentedToken } from './tokens.js';

const refreshSchema = object({ refreshToken: secret(1, 1000) });

const welcome = ({ tokens }, user, session) => ({
    ...tokens.issue(session),
    user: presentUser({ ...user, pushToken: session.pushToken }),
});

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

async function signIn({ request, db, write }) {
    const { email, password } = checkedBody(request, signInSchema);
    await write((context) => spendAttempt(context, 'password', email));
    const known = await findUser(db, { email });
    await requirePassword(known, password);
    return write(async (context) => {
        const user = await lockedUser(context.db, known.id);
        // The password may have been changed or cleared while it was being checked.
        if (user?.passwordHash !== known.passwordHash) throw new Refusal('wrong_credentials');
        await forgetAttempts(context, 'password', email);
        return welcome(context, user, await startSession(context, user.id));
    });
}

async function sendCode({ request, write, mailer }) {
    const { email } = checkedBody(request, codeRequestSchema);
    const code = await write(async (context) => {
        await spendAttempt(context, 'code', email);
        await spendAttempt(context, 'codeDaily', email);
        return issueCode(context, email);
    });
    if (!(await mailer.send(codeMail(email, code, CODE_MINUTES)))) throw new Refusal('mail_failed');
}

async function admitMailboxOwner(context, email, caller) {
    const { db, now } = context;
    const displayName = email.split('@')[0].slice(0, LIMITS.displayName);
    const created = await createUser(context, { email, displayName });
    const { id } = created ?? (await findUser(db, { email }));
    const user = await lockedUser(db, id);
    const ownSession = caller?.id === id && (await findSession(db, { id: caller.sessionId }));

    // Whoever registered this address before its owner proved it may have been somebody else.
    const isTakeover = !user.emailVerified && !ownSession;
    const proven = { emailVerified: 1, passwordHash: isTakeover ? null : user.passwordHash };
    await updateUser(db, { id, ...proven });
    if (isTakeover) await endSessionsOf(context, id);
    await forgetAttempts(context, 'password', email);

    const session = ownSession || (await startSession(context, id));
    await updateSession(db, { id: session.id, codeVerifiedAt: now });
    return {
        ...welcome(context, { ...user, ...proven }, session),
        passwordCleared: isTakeover && !!user.passwordHash,
        isNew: Boolean(created),
    };
}

async function signInByCode(reading) {
    const { request, tokens, write } = reading;
    // A lapsed token is refused, not ignored: after a refresh the app tries again, and the password is kept.
    const token = presentedToken(request);
    const caller = token && (await callerOf(reading, tokens.readAccess(token)));
    const { email, code } = checkedBody(request, codeVerifySchema);
    const answer = await write(
        async (context) => (await redeemCode(context, email, code)) && admitMailboxOwner(context, email, caller),
    );
    if (!answer) throw new Refusal('wrong_code');
    return answer;
}

const refreshClaimOf = ({ request, tokens }) => tokens.readRefresh(checkedBody(request, refreshSchema).refreshToken);

async function refresh(context) {
    const claim = refreshClaimOf(context);
    const session = claim && (await context.write((writing) => rotateSession(writing, claim)));
    if (!session) throw new Refusal('unauthenticated');
    return context.tokens.issue(session);
}

async function signOut(context) {
    const claim = refreshClaimOf(context);
    const session = claim && (await findSession(context.db, { id: claim.sessionId }));
    if (session) await context.write((writing) => endSession(writing, session));
}

export function authRoutes(app) {
    app.post('/auth/signup', open({ rateLimit: PER_ADDRESS.signUp }), signUp);
    app.post('/auth/login', open({ rateLimit: PER_ADDRESS.signIn }), signIn);
    app.post('/auth/code/request', open({ rateLimit: PER_ADDRESS.mail }), sendCode);
    app.post('/auth/code/verify', open({ rateLimit: PER_ADDRESS.signIn }), signInByCode);
    app.post('/auth/refresh', open({ rateLimit: PER_ADDRESS.refresh }), refresh);
    app.post('/auth/logout', open({ rateLimit: PER_ADDRESS.refresh }), signOut);
}
