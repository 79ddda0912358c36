import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '../errors.js';

// Keyboards differ in how they encode an accented letter.
const canonical = (password) => password.normalize('NFKC');

/** Argon2id with 19 MiB and two passes, the library's defaults. */
export const hashPassword = (password) => hash(canonical(password));

export async function requirePassword(user, password, message) {
    // The same work is done without an account, so that timing does not tell which addresses have one.
    if (!user?.passwordHash) await hashPassword(password);
    else if (await verify(user.passwordHash, canonical(password))) return;
    throw new Refusal('wrong_credentials', { message });
}
