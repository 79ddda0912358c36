import { randomBytes } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { DAY, later, MINUTE } from '../time.js';

const KEPT = 30 * DAY;
const ABANDONED_AFTER = 10 * MINUTE;
const SNAPSHOT_NAME = /^([\da-f-]{36})_(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)_[\da-f]+\.snapshot$/;

export const snapshotsDir = (dataDir) => join(dataDir, 'snapshots');

const uniquePart = () => randomBytes(4).toString('hex');

export const newSnapshotFile = (dataDir, teamId, takenAt) =>
    join(snapshotsDir(dataDir), `${teamId}_${takenAt.replaceAll(':', '-')}_${uniquePart()}.snapshot`);

/** For a `catch`: another server may have removed the file from a shared folder. */
export function ignoreMissing(error) {
    if (error.code !== 'ENOENT') throw error;
}

async function filesIn(dataDir) {
    const names = (await readdir(snapshotsDir(dataDir)).catch(ignoreMissing)) ?? [];
    return names.sort().map((name) => join(snapshotsDir(dataDir), name));
}

/** `{ file, teamId, takenAt }`, by team and then oldest first. */
export async function storedSnapshots(dataDir) {
    return (await filesIn(dataDir)).flatMap((file) => {
        const [, teamId, ...time] = SNAPSHOT_NAME.exec(basename(file)) ?? [];
        return teamId ? [{ file, teamId, takenAt: time.join(':') }] : [];
    });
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

export async function removeExpired(dataDir, now) {
    for (const { file, takenAt } of await storedSnapshots(dataDir)) {
        if (takenAt < later(now, -KEPT)) await rm(file, { force: true });
    }
}

/** What a crash left half written. A recent one may be another process's work in progress. */
export async function removeAbandoned(dataDir) {
    for (const file of (await filesIn(dataDir)).filter((name) => name.endsWith('.partial'))) {
        const found = await stat(file).catch(ignoreMissing);
        if (found && Date.now() - found.mtimeMs > ABANDONED_AFTER) await rm(file, { force: true });
    }
}
