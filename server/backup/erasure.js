import { insertInto } from '../db/queries.js';
import { ignoreMissing, removeAbandoned, storedSnapshots } from './folder.js';
import { readSnapshot } from './format.js';

const insertErased = insertInto('erasedAccounts');

const digestOf = (secrets, email) => secrets.digest('erased', email);

/** Saved with the deletion itself, so that a crash can delay the snapshots' cleaning but not cancel it. */
export async function recordErasure({ db, secrets, events, now }, { id, email, emailVerified }) {
    await insertErased(db, { id, addressDigest: digestOf(secrets, email), emailVerified, erasedAt: now });
    events.push({ accountErased: true });
}

export const erasedAccounts = (db) => db.selectFrom('erasedAccounts').selectAll().execute();

/** A snapshot's head without the `erased` accounts, or the same object when it holds none of them. */
export function withoutErased(head, erased, secrets) {
    // The address may have been invited or registered again since, and that is kept.
    const erasuresOf = ({ email, createdAt }) => {
        const digest = digestOf(secrets, email);
        return erased.filter(({ addressDigest, erasedAt }) => addressDigest === digest && createdAt <= erasedAt);
    };
    // After a restore, the proven holder of an address may have had it under another id.
    const isErased = (user) =>
        erased.some(({ id }) => id === user.id) ||
        erasuresOf(user).some(({ emailVerified, erasedAt }) => emailVerified && user.createdAt < erasedAt);

    const users = head.users.filter((user) => !isErased(user));
    const invites = head.invites.filter((invite) => erasuresOf(invite).length === 0);
    if (users.length === head.users.length && invites.length === head.invites.length) return head;
    const remains = ({ userId }) => users.some(({ id }) => id === userId);
    return {
        ...head,
        users,
        invites,
        memberships: head.memberships.filter(remains),
        grants: head.grants.filter(remains),
    };
}

/** Takes the deleted accounts out of this server's snapshots. One that fails is passed to `onFault`, and stops no other. */
export async function eraseFromSnapshots({ database: { db, secrets }, settings }, onFault) {
    await removeAbandoned(settings.dataDir);
    const erased = await erasedAccounts(db);
    if (erased.length === 0) return;
    async function clean({ head, replaceHead }) {
        const cleaned = withoutErased(head, erased, secrets);
        if (cleaned !== head) await replaceHead(cleaned);
    }
    for (const { file } of await storedSnapshots(settings.dataDir)) {
        await readSnapshot(file, secrets, clean).catch(ignoreMissing).catch(onFault);
    }
}

/** Runs `eraseFromSnapshots` whenever any server deletes an account, one run at a time. */
export function createEraser(services) {
    const { bus, log } = services;
    const onFault = (error) => log.error({ err: error }, 'A snapshot could not be checked for deleted accounts');
    let running = Promise.resolve();
    const run = () => (running = running.then(() => eraseFromSnapshots(services, onFault)).catch(onFault));
    bus.subscribe((events) => events.some((event) => event.accountErased || event.missedEvents) && run());
    return { run, idle: () => running };
}
