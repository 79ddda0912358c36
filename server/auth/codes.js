import { randomInt } from 'node:crypto';
import { v7 as newId } from 'uuid';
import { deleteBy, insertInto, manyRows } from '../db/queries.js';
import { later, MINUTE } from '../time.js';

export const CODE_MINUTES = 10;
const CODE_LIFE = CODE_MINUTES * MINUTE;
const MAX_TRIES = 5;
// A phone may change network while the mail arrives. The other tries are the asker's, so a stranger cannot use them up.
const TRIES_OPEN_TO_ANYONE = 3;

const insertCode = insertInto('signInCodes');
const removeCodesOf = deleteBy('signInCodes', 'mailbox');

const spendTry = manyRows((db, { mailbox, askerId, now, horizon }) =>
    db
        .updateTable('signInCodes')
        .set((eb) => ({ tries: eb('tries', '+', 1) }))
        .where('mailbox', '=', mailbox)
        .where('tries', '<', MAX_TRIES)
        .where((eb) => eb('askedBy', '=', askerId).or('tries', '<', TRIES_OPEN_TO_ANYONE))
        .where('expiresAt', '>', now)
        .where('expiresAt', '<', horizon)
        .returning('codeDigest'),
);

export const newCode = () => `${randomInt(1_000_000)}`.padStart(6, '0');

/** The address's earlier codes stay good, since anyone may ask for another. Only digests are stored. */
export const saveCode = ({ db, now, secrets }, { email, code, asker }) =>
    insertCode(db, {
        id: newId(),
        mailbox: secrets.digest('mailbox', email),
        codeDigest: secrets.digest('code', email, code),
        askedBy: asker.id,
        tries: 0,
        expiresAt: later(now, CODE_LIFE),
    });

/** A wrong code gives false and does not throw, because the try it spent must be committed. */
export async function redeemCode({ db, now, secrets }, { email, code, asker }) {
    const mailbox = secrets.digest('mailbox', email);
    // What expires beyond the horizon was saved while the clock was ahead.
    const issued = await spendTry(db, { mailbox, askerId: asker.id, now, horizon: later(now, 2 * CODE_LIFE) });
    const digest = secrets.digest('code', email, code);
    if (!issued.some(({ codeDigest }) => codeDigest === digest)) return false;
    await removeCodesOf(db, { mailbox });
    return true;
}

export const removeExpiredCodes = ({ db, now }) => db.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
