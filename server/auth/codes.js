import { randomInt } from 'node:crypto';
import { deleteBy, oneRow, upsertInto } from '../db/queries.js';
import { later, MINUTE } from '../time.js';

export const CODE_MINUTES = 10;
const MAX_TRIES = 5;

const saveCode = upsertInto('signInCodes', ['id']);
const removeCode = deleteBy('signInCodes', 'id');

const spendTry = oneRow((db, { id, now }) =>
    db
        .updateTable('signInCodes')
        .set((eb) => ({ tries: eb('tries', '+', 1) }))
        .where('id', '=', id)
        .where('tries', '<', MAX_TRIES)
        .where('expiresAt', '>', now)
        .returning('codeDigest'),
);

/** Replaces the address's earlier code. Only digests are stored, of the address too. */
export async function issueCode({ db, now, secrets }, email) {
    const code = `${randomInt(1_000_000)}`.padStart(6, '0');
    await saveCode(db, {
        id: secrets.digest('mailbox', email),
        codeDigest: secrets.digest('code', email, code),
        tries: 0,
        expiresAt: later(now, CODE_MINUTES * MINUTE),
    });
    return code;
}

/** A wrong code gives false and does not throw, because the try it spent must be committed. */
export async function redeemCode({ db, now, secrets }, email, code) {
    const id = secrets.digest('mailbox', email);
    const issued = await spendTry(db, { id, now });
    if (issued?.codeDigest !== secrets.digest('code', email, code)) return false;
    await removeCode(db, { id });
    return true;
}

export const removeExpiredCodes = ({ db, now }) => db.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
