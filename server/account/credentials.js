import { addressSchema, passwordSchema } from '../../domain/schemas/account.js';
import { callerOf } from '../auth/caller.js';
import { knownDevice } from '../auth/devices.js';
import { hashPassword, tryPassword } from '../auth/passwords.js';
import { endSessionsOf, updateSession } from '../auth/sessions.js';
import { invalidFields, Refusal } from '../errors.js';
import { checkedBody } from '../http/input.js';
import { announceName } from '../teams/members.js';
import { areWithin, MINUTE } from '../time.js';
import { findUser, lockUser, presentUser, updateUser } from './queries.js';

const CODE_REPLACES_PASSWORD_FOR = 15 * MINUTE;

async function requireCurrentPassword(context, password) {
    const { caller, now } = context;
    const hasFreshCode = caller.codeVerifiedAt && areWithin(CODE_REPLACES_PASSWORD_FOR, now, caller.codeVerifiedAt);
    if (!caller.passwordHash || hasFreshCode) return;
    if (!password) throw invalidFields({ currentPassword: 'Inserisci la password attuale' });
    const attempt = { user: caller, email: caller.email, password, asker: knownDevice(caller.sessionId) };
    if (await tryPassword(context, attempt)) return;
    throw new Refusal('wrong_credentials', { message: 'La password attuale non è corretta' });
}

/** The sign-in may have ended, or the password changed, while a password was being hashed. */
const writeUnlessOvertaken = ({ caller, request, write }, work) =>
    write(async (writing) => {
        await lockUser(writing.db, { id: caller.id });
        const current = await callerOf(writing, request.token);
        if (current.passwordHash !== caller.passwordHash) throw new Refusal('conflict');
        return work({ ...writing, caller: current });
    });

export async function changePassword(context) {
    const { password, currentPassword } = checkedBody(context.request, passwordSchema);
    await requireCurrentPassword(context, currentPassword);
    const passwordHash = await hashPassword(password);
    await writeUnlessOvertaken(context, async (writing) => {
        const { db, caller } = writing;
        await updateUser(db, { id: caller.id, passwordHash });
        await updateSession(db, { id: caller.sessionId, codeVerifiedAt: null });
        await endSessionsOf(writing, caller.id, { exceptId: caller.sessionId, reason: 'passwordChanged' });
    });
}

function requireUnproved({ caller }) {
    if (caller.emailVerified)
        throw new Refusal('forbidden', { message: 'Un indirizzo confermato non si può cambiare' });
}

/** Mends an address mistyped at sign-up. The new one is as unproved as the old. */
export async function correctAddress(context) {
    requireUnproved(context);
    const { email, currentPassword } = checkedBody(context.request, addressSchema);
    await requireCurrentPassword(context, currentPassword);
    return writeUnlessOvertaken(context, async (writing) => {
        const { db, caller } = writing;
        if (email === caller.email) return presentUser(caller);
        requireUnproved(writing);
        if (await findUser(db, { email })) throw new Refusal('email_taken');
        await updateUser(db, { id: caller.id, email });
        await announceName(writing);
        return presentUser({ ...caller, email });
    });
}
