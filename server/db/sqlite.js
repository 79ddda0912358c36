import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3-multiple-ciphers';
import { Kysely, sql } from 'kysely';
import { OperatorError } from '../errors.js';
import { createLocalBus } from '../realtime/bus.js';
import { loadSecrets, makeDataDir } from '../secrets.js';
import { groupCommit } from './groupCommit.js';
import { migrate, requireCurrentSchema } from './schema.js';
import { sqliteDialect } from './sqliteDialect.js';

const databaseFile = (dataDir) => join(dataDir, 'database.sqlite');

const CHECKPOINT_AFTER_MS = 50;
const LOG_PAGES_AT_MOST = 10_000;

const OPENING_FAULTS = {
    SQLITE_NOTADB: (dataDir) => `The key does not open ${databaseFile(dataDir)}. Check DATA_KEY or data.key.`,
    SQLITE_BUSY: (dataDir) => `The data in ${dataDir} is in use. Stop the server, or let the restore end, first.`,
};

function openFile(file, options) {
    if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
    return new Database(file, options);
}

function unlock(sqlite, secrets) {
    sqlite.pragma("cipher = 'chacha20'");
    sqlite.pragma(`key = 'raw:${secrets.keyFor('database').toString('hex')}'`);
    // A save touches a dozen pages, and each is encrypted whole.
    sqlite.pragma('page_size = 2048');
    sqlite.pragma('journal_mode = WAL');
    sqlite.pragma('synchronous = FULL');
}

function queriesOn(sqlite) {
    sqlite.pragma('foreign_keys = ON');
    // Temporary files would not be encrypted.
    sqlite.pragma('temp_store = MEMORY');
    sqlite.pragma('secure_delete = ON');
    return new Kysely({ dialect: sqliteDialect(sqlite) });
}

async function readOnOwnConnection(file, secrets, work) {
    const sqlite = new Database(file, { readonly: true });
    try {
        unlock(sqlite, secrets);
        // It passes over each page once.
        sqlite.pragma('cache_size = -2000');
        const db = queriesOn(sqlite);
        await sql`begin`.execute(db);
        return await work(db);
    } finally {
        sqlite.close();
    }
}

async function connect(settings, role, connections) {
    const { dataDir, inMemory } = settings;
    const file = databaseFile(dataDir);
    if (role === 'reader' && !existsSync(file)) throw new OperatorError(`There is no database in ${dataDir}.`);
    makeDataDir(dataDir);
    if (role !== 'reader' && !inMemory) {
        // One process writes: a second would miss the first one's events. The system frees this lock if it dies.
        connections.push(openFile(join(dataDir, 'writer.lock'), { timeout: 0 }));
        connections[0].exec('pragma journal_mode = MEMORY; begin exclusive');
    }
    const secrets = await loadSecrets(settings, { isNewDatabase: !existsSync(file) });
    const sqlite = inMemory ? new Database(':memory:') : openFile(file);
    connections.unshift(sqlite);
    if (!inMemory) unlock(sqlite, secrets);
    const db = queriesOn(sqlite);
    await (role === 'reader' ? requireCurrentSchema(db) : migrate(db));
    return { sqlite, db, secrets };
}

/**
 * SQLite copies its log into the database inside whichever commit has filled it. Done a moment later instead, that
 * holds up no answer, and a large write and its copying are two short waits for the others and not one long one.
 */
function checkpointsAfterWrites(sqlite, db) {
    let timer = null;
    sqlite.pragma(`wal_autocheckpoint = ${LOG_PAGES_AT_MOST}`);
    // If it fails, the log still holds everything.
    const checkpoint = () => {
        timer = null;
        sql`pragma wal_checkpoint(passive)`.execute(db).catch(() => {});
    };
    return { schedule: () => (timer ??= setTimeout(checkpoint, CHECKPOINT_AFTER_MS)), stop: () => clearTimeout(timer) };
}

export async function openSqlite(settings, role) {
    const connections = [];
    const disconnect = () => connections.forEach((connection) => connection.close());
    const { sqlite, db, secrets } = await connect(settings, role, connections).catch((error) => {
        disconnect();
        throw OPENING_FAULTS[error.code] ? new OperatorError(OPENING_FAULTS[error.code](settings.dataDir)) : error;
    });
    const { transact, drained } = groupCommit(db);
    const checkpoints = checkpointsAfterWrites(sqlite, db);
    return {
        db,
        secrets,
        // With one connection there is one lane.
        transact: (work) => transact(work).finally(checkpoints.schedule),
        readAtOneInstant: (work) =>
            sqlite.memory ? db.transaction().execute(work) : readOnOwnConnection(sqlite.name, secrets, work),
        claimNight: (work) => work().then(() => true),
        openBus: createLocalBus,
        async close() {
            await drained();
            checkpoints.stop();
            disconnect();
        },
    };
}
