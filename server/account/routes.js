import { profileSchema } from '../../domain/schemas/account.js';
import { signedIn } from '../access/guardRoutes.js';
import { callerOf } from '../auth/caller.js';
import { PER_ADDRESS } from '../auth/rateLimits.js';
import { updateSession } from '../auth/sessions.js';
import { checkedBody } from '../http/input.js';
import { forgetPushToken } from '../push/alerts.js';
import { announceName } from '../teams/members.js';
import { changePassword, correctAddress } from './credentials.js';
import { eraseAccount, personalDataOf } from './personalData.js';
import { presentUser, togglesOf, updateUser } from './queries.js';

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

const finishDeletedTeams = ({ purger, request }) => purger.finishTeamsOf(request.token.userId);

async function eraseFromFiles({ mailer, eraser }, email) {
    await mailer.removeMailTo(email);
    await eraser.idle();
}

export function accountRoutes(app) {
    app.get('/me', signedIn(), ({ caller }) => presentUser(caller));
    app.patch('/me', signedIn(), editProfile);
    app.put('/me/email', signedIn({}, { ownTransaction: true, rateLimit: PER_ADDRESS.signUp }), correctAddress);
    app.put('/me/password', signedIn({}, { ownTransaction: true, rateLimit: PER_ADDRESS.signIn }), changePassword);
    app.get('/me/data', signedIn({}, { rateLimit: PER_ADDRESS.download }), personalDataOf);
    app.delete('/me', signedIn({}, { before: finishDeletedTeams, afterCommit: eraseFromFiles }), eraseAccount);
}
