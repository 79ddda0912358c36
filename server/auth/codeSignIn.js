import { LIMITS } from '../../domain/limits.js';
import { codeRequestSchema, codeVerifySchema } from '../../domain/schemas/account.js';
import { createUser, findUser, lockedUser, updateUser } from '../account/queries.js';
import { Refusal } from '../errors.js';
import { codeMail } from '../mail/messages.js';
import { welcome } from './answers.js';
import { callerOf } from './caller.js';
import { CODE_MINUTES, newCode, redeemCode, saveCode } from './codes.js';
import { attemptIn } from './devices.js';
import { tryPassword } from './passwords.js';
import { forgiveGuesses, refundSignInAttempt, spendSignInAttempt } from './rateLimits.js';
import { endSessionsOf, findSession, startSession, updateSession } from './sessions.js';
import { presentedToken } from './tokens.js';

export async function sendCode(reading) {
    const { write, mailer } = reading;
    const attempt = await attemptIn(reading, codeRequestSchema);
    await write((context) => spendSignInAttempt(context, 'code', attempt));
    const code = newCode();
    if (!(await mailer.send(codeMail(attempt.email, code, CODE_MINUTES)))) {
        await write((context) => refundSignInAttempt(context, 'code', attempt));
        throw new Refusal('mail_failed');
    }
    // Only now: a code whose request may yet be uncounted could be guessed at for free.
    await write((context) => saveCode(context, { ...attempt, code }));
}

async function accountOf(context, { email, displayName, createAccount }) {
    const name = displayName ?? email.split('@')[0].slice(0, LIMITS.displayName);
    const created = await createUser(context, { email, displayName: name });
    if (created && !createAccount) throw new Refusal('no_account');
    const holder = created ?? (await findUser(context.db, { email }));
    const user = holder && (await lockedUser(context.db, holder.id));
    // The account may have gone, or taken another address, while its row was awaited.
    if (user?.email !== email) throw new Refusal('conflict');
    return { user, isNew: Boolean(created) };
}

/** Whoever registered an address before its owner proved it may have been somebody else. The password shows otherwise. */
function isTakeoverOf(user, { password, matchedHash, clearPassword }) {
    if (user.emailVerified || matchedHash === user.passwordHash) return false;
    if (user.passwordHash && password)
        throw new Refusal('wrong_credentials', { message: 'La password non è corretta' });
    if (user.passwordHash && !clearPassword) throw new Refusal('password_needed');
    return true;
}

/** A refusal from here undoes the whole transaction, so the code can be sent again with the user's answer. */
async function admitMailboxOwner(context, attempt, caller) {
    const { db, now } = context;
    const { user, isNew } = await accountOf(context, attempt);
    const { id } = user;
    const ownSession = caller?.id === id && (await findSession(db, { id: caller.sessionId }));

    const isTakeover = !ownSession && isTakeoverOf(user, attempt);
    const proven = { emailVerified: 1, passwordHash: isTakeover ? null : user.passwordHash };
    await updateUser(db, { id, ...proven });
    if (isTakeover) await endSessionsOf(context, id, { reason: 'mailboxProved' });
    await forgiveGuesses(context, attempt);

    const session = ownSession || (await startSession(context, id));
    await updateSession(db, { id: session.id, codeVerifiedAt: now });
    return {
        ...welcome(context, { ...user, ...proven }, session),
        passwordCleared: isTakeover && !!user.passwordHash,
        isNew,
    };
}

export async function signInByCode(reading) {
    const { request, tokens, write } = reading;
    // A lapsed token is refused, not ignored: after a refresh the app tries again, and the password is kept.
    const token = presentedToken(request);
    const caller = token && (await callerOf(reading, tokens.readAccess(token)));
    const attempt = await attemptIn(reading, codeVerifySchema);
    const matchedHash = attempt.password && (await tryPassword(reading, attempt)) && attempt.user.passwordHash;
    const answer = await write(
        async (context) =>
            (await redeemCode(context, attempt)) && admitMailboxOwner(context, { ...attempt, matchedHash }, caller),
    );
    if (!answer) throw new Refusal('wrong_code');
    return answer;
}
