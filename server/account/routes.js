import { passwordSchema, profileSchema } from '../../domain/schemas/account.js';
import { signedIn } from '../access/guardRoutes.js';
import { callerOf } from '../auth/caller.js';
import { hashPassword, requirePassword } from '../auth/passwords.js';
import { PER_ADDRESS, spendAttempt } from '../auth/rateLimits.js';
import { endSessionsOf, updateSession } from '../auth/sessions.js';
import { invalidFields, Refusal } from '../errors.js';
import { checkedBody } from '../http/input.js';
import { forgetPushToken } from '../push/alerts.js';
import { announceName } from '../teams/members.js';
import { later, MINUTE } from '../time.js';
import { eraseAccount, personalDataOf } from './personalData.js';
import { lockUser, presentUser, togglesOf, updateUser } from './queries.js';

const CODE_REPLACES_PASSWORD_FOR = 15 * MINUTE;

async function editProfile(context) {
    const { db, caller, request } = context;
    const { pushToken, notifications, ...profile } = checkedBody(request, profileSchema);
    const toggles = JSON.stringify({ ...togglesOf(caller), ...notifications });
    await updateUser(db, { id: caller.id, ...profile, notifications: toggles });
    // The token belongs to the sign-in: each device has its own, and it is dropped at sign-out.
    if (pushToken) await forgetPushToken(db, { pushToken });
    if (pushToken !== undefined) await updateSession(db, { id: caller.sessionId, pushToken });
    if (profile.displayName && profile.displayName !== caller.displayName) await announceName(context);
    return presentUser(await callerOf(context, request.token));
}

async function changePassword(context) {
    const { caller, request, now, write } = context;
    const { password, currentPassword } = checkedBody(request, passwordSchema);
    const hasFreshCode = caller.codeVerifiedAt && now < later(caller.codeVerifiedAt, CODE_REPLACES_PASSWORD_FOR);
    if (caller.passwordHash && !hasFreshCode) {
        if (!currentPassword) throw invalidFields({ currentPassword: 'Inserisci la password attuale' });
        await write((writing) => spendAttempt(writing, 'password', caller.email));
        await requirePassword(caller, currentPassword, 'La password attuale non è corretta');
    }
    const passwordHash = await hashPassword(password);
    await write(async (writing) => {
        await lockUser(writing.db, { id: caller.id });
        // The sign-in may have ended, or the password changed, while this one was being hashed.
        const current = await callerOf(writing, request.token);
        if (current.passwordHash !== caller.passwordHash) throw new Refusal('conflict');
        await updateUser(writing.db, { id: caller.id, passwordHash });
        await updateSession(writing.db, { id: caller.sessionId, codeVerifiedAt: null });
        await endSessionsOf(writing, caller.id, caller.sessionId);
    });
}

async function eraseFromFiles({ mailer, eraser }, email) {
    await mailer.removeMailTo(email);
    await eraser.idle();
}

export function accountRoutes(app) {
    app.get('/me', signedIn(), ({ caller }) => presentUser(caller));
    app.patch('/me', signedIn(), editProfile);
    app.put('/me/password', signedIn({}, { ownTransaction: true, rateLimit: PER_ADDRESS.signIn }), changePassword);
    app.get('/me/data', signedIn({}, { rateLimit: PER_ADDRESS.download }), personalDataOf);
    app.delete('/me', signedIn({}, { afterCommit: eraseFromFiles }), eraseAccount);
}
