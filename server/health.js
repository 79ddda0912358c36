import { randomBytes } from 'node:crypto';
import { statfsSync } from 'node:fs';
import { isDiskFull } from './db/faults.js';
import { oneRow } from './db/queries.js';
import { Refusal } from './errors.js';
import { atMost, SECOND } from './time.js';

const PATIENCE = 3 * SECOND;
const LEAST_FREE_BYTES = 1024 * 1024;
// More than a save needs, and random so that no database can compress it.
const PROBE_BYTES = 32 * 1024;

const readProbes = oneRow((db) => db.selectFrom('probes').select('filler'));

async function writeProbe({ db }) {
    await db
        .insertInto('probes')
        .values({ filler: randomBytes(PROBE_BYTES).toString('hex') })
        .execute();
    await db.deleteFrom('probes').execute();
}

/** Whether the server can do its work: reach its database, and write to it. */
export function createHealth({ db, write, settings }) {
    let lackedRoom = false;
    let checking = null;

    async function examine() {
        await readProbes(db);
        if (!settings.databaseUrl) {
            const { bavail, bsize } = statfsSync(settings.dataDir);
            if (bavail * bsize < LEAST_FREE_BYTES) throw new Refusal('storage_full');
        }
        // A quota, or the disk of another machine, shows only when a write meets it.
        if (lackedRoom) await write(writeProbe);
        lackedRoom = false;
        return { status: 'ok' };
    }

    return {
        noteFault: (error) => (lackedRoom ||= isDiskFull(error)),

        async check() {
            checking ??= examine().finally(() => (checking = null));
            return (await atMost(PATIENCE, checking)) ?? Promise.reject(new Refusal('unavailable'));
        },
    };
}
