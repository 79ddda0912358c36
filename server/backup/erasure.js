import { insertInto } from '../db/queries.js';
import { ACCOUNTS, ignoreMissing, removeAbandoned, storedSnapshots } from './folder.js';
import { readSnapshot, writeSnapshot } from './format.js';

const insertErased = insertInto('erasedAccounts');

const digestOf = (secrets, email) => secrets.digest('erased', email);

/** Saved with the deletion itself, so that a crash can delay the snapshots' cleaning but not cancel it. */
export async function recordErasure({ db, secrets, events, now }, { id, email, emailVerified }) {
    await insertErased(db, { id, addressDigest: digestOf(secrets, email), emailVerified, erasedAt: now });
    events.push({ accountErased: true });
}

export const erasedAccounts = (db) => db.selectFrom('erasedAccounts').selectAll().execute();

/** Tells the accounts and the invites that went with the `erased` accounts. */
export function erasureTests(erased, secrets) {
    const ids = new Set(erased.map(({ id }) => id));
    const byAddress = new Map(erased.map(({ addressDigest }) => [addressDigest, []]));
    for (const erasure of erased) byAddress.get(erasure.addressDigest).push(erasure);
    // The address may have been invited or registered again since, and that is kept.
    const erasuresOf = ({ email, createdAt }) =>
        (byAddress.get(digestOf(secrets, email)) ?? []).filter(({ erasedAt }) => createdAt <= erasedAt);
    return {
        // After a restore, the proven holder of an address may have had it under another id.
        isErased: (user) =>
            ids.has(user.id) ||
            erasuresOf(user).some(({ emailVerified, erasedAt }) => emailVerified && user.createdAt < erasedAt),
        isToErased: (invite) => erasuresOf(invite).length > 0,
    };
}

/** The head of a team's snapshot without the erased accounts, or the same object when it holds none of them. */
export function withoutErased(head, { isErased, isToErased }) {
    const users = head.users.filter((user) => !isErased(user));
    const invites = head.invites.filter((invite) => !isToErased(invite));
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

const cleanTeam = (file, secrets, tests) =>
    readSnapshot(file, secrets, async ({ head, replaceHead }) => {
        const cleaned = withoutErased(head, tests);
        if (cleaned !== head) await replaceHead(cleaned);
    });

async function cleanAccounts(file, secrets, { isErased }) {
    async function holdsErased({ pages }) {
        for await (const { table, rows } of pages()) if (table === 'users' && rows.some(isErased)) return true;
        return false;
    }
    async function* cleaned(pages) {
        for await (const { table, rows } of pages) {
            yield { table, rows: table === 'users' ? rows.filter((user) => !isErased(user)) : rows };
        }
    }
    if (!(await readSnapshot(file, secrets, holdsErased))) return;
    await readSnapshot(file, secrets, ({ head, pages }) => writeSnapshot(file, secrets, head, cleaned(pages())));
}

/** Takes the deleted accounts out of this server's snapshots. One that fails is passed to `onFault`, and stops no other. */
export async function eraseFromSnapshots({ database: { db, secrets }, settings }, onFault, signal) {
    await removeAbandoned(settings.dataDir);
    const erased = await erasedAccounts(db);
    if (erased.length === 0) return;
    const tests = erasureTests(erased, secrets);
    for (const { file, subject } of await storedSnapshots(settings.dataDir)) {
        if (signal?.aborted) return;
        const clean = subject === ACCOUNTS ? cleanAccounts : cleanTeam;
        await clean(file, secrets, tests).catch(ignoreMissing).catch(onFault);
    }
}

/**
 * Runs `eraseFromSnapshots` whenever any server deletes an account, one run at a time. What `stop` cuts short is
 * finished at the next start.
 */
export function createEraser(services) {
    const { bus, log } = services;
    const onFault = (error) => log.error({ err: error }, 'A snapshot could not be checked for deleted accounts');
    const shutdown = new AbortController();
    const erase = () => shutdown.signal.aborted || eraseFromSnapshots(services, onFault, shutdown.signal);
    let running = Promise.resolve();
    const run = () => (running = running.then(erase).catch(onFault));
    bus.subscribe((events) => events.some((event) => event.accountErased || event.missedEvents) && run());
    return { run, idle: () => running, stop: () => shutdown.abort() };
}
