import { randomBytes } from 'node:crypto';
import { mkdir, open, opendir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MINUTE } from '../time.js';

/** A snapshot's subject is a team, named by its id, or this: the accounts of the whole server. */
export const ACCOUNTS = 'accounts';

const ABANDONED_AFTER = 10 * MINUTE;
const SNAPSHOT_NAME = /^([\da-f-]{36}|accounts)_(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)_[\da-f]+\.snapshot$/;

export const snapshotsDir = (dataDir) => join(dataDir, 'snapshots');

const uniquePart = () => randomBytes(4).toString('hex');

export const newSnapshotFile = (dataDir, subject, takenAt) =>
    join(snapshotsDir(dataDir), `${subject}_${takenAt.replaceAll(':', '-')}_${uniquePart()}.snapshot`);

/** For a `catch`: another server may have removed the file from a shared folder. */
export function ignoreMissing(error) {
    if (error.code !== 'ENOENT') throw error;
}

// Read a few at a time, so that requests are answered meanwhile: there are some 30 files for each team.
const entriesIn = async (dataDir) => (await opendir(snapshotsDir(dataDir)).catch(ignoreMissing)) ?? [];

/** `{ file, subject, takenAt }`, by subject and then oldest first. */
export async function storedSnapshots(dataDir) {
    const found = [];
    for await (const { name } of await entriesIn(dataDir)) {
        const [, subject, ...time] = SNAPSHOT_NAME.exec(name) ?? [];
        if (subject) found.push({ file: join(snapshotsDir(dataDir), name), subject, takenAt: time.join(':') });
    }
    return found.sort((one, other) => (one.file < other.file ? -1 : 1));
}

async function withFile(path, flags, work) {
    const handle = await open(path, flags, 0o600);
    return work(handle).finally(() => handle.close());
}

/** The file has all of the `chunks`, on disk, or is left as it was. */
export async function writeWhole(file, chunks) {
    const partial = `${file}.${uniquePart()}.partial`;
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    try {
        await withFile(partial, 'wx', (handle) => handle.writeFile(chunks).then(() => handle.sync()));
        await rename(partial, file);
    } finally {
        await rm(partial, { force: true });
    }
    // Windows cannot flush a folder.
    if (process.platform !== 'win32') await withFile(dirname(file), 'r', (folder) => folder.sync());
}

/** Each of the `live` subjects keeps its newest, however old. One dated in the future does not count as that. */
export async function removeExpired(dataDir, { expiredBefore, now, live }) {
    const stored = (await storedSnapshots(dataDir)).filter(({ takenAt }) => takenAt <= now);
    const newest = new Map(stored.map(({ subject, file }) => [subject, file]));
    const spared = new Set(live.map((subject) => newest.get(subject)));
    for (const { file, takenAt } of stored) {
        if (takenAt < expiredBefore && !spared.has(file)) await rm(file, { force: true });
    }
}

/** What a crash left half written. A recent one may be another process's work in progress. */
export async function removeAbandoned(dataDir) {
    for await (const { name } of await entriesIn(dataDir)) {
        if (!name.endsWith('.partial')) continue;
        const file = join(snapshotsDir(dataDir), name);
        const found = await stat(file).catch(ignoreMissing);
        if (found && Date.now() - found.mtimeMs > ABANDONED_AFTER) await rm(file, { force: true });
    }
}
