import { hash, verify } from '@node-rs/argon2';
import { forgiveGuesses, spendSignInAttempt } from './rateLimits.js';

// Keyboards differ in how they encode an accented letter.
const canonical = (password) => password.normalize('NFKC');

/** Argon2id with 19 MiB and two passes, the library's defaults. */
export const hashPassword = (password) => hash(canonical(password));

/** Whether `password` is that of `user`, who may not exist. A wrong one counts against `asker`'s tries at `email`. */
export async function tryPassword({ write }, { user, email, password, asker }) {
    await write((context) => spendSignInAttempt(context, 'password', { email, asker }));
    if (!user?.passwordHash) {
        // The same work is done without an account, so that timing does not tell which addresses have one.
        await hashPassword(password);
        return false;
    }
    const isRight = await verify(user.passwordHash, canonical(password));
    if (isRight) await write((context) => forgiveGuesses(context, { email, asker }));
    return isRight;
}
