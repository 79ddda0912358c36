import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3-multiple-ciphers';
import { Kysely } from 'kysely';
import { StartupError } from '../errors.js';
import { groupCommit } from './groupCommit.js';
import { sqliteDialect } from './sqliteDialect.js';

export const databaseFile = (dataDir) => join(dataDir, 'database.sqlite');

const OPENING_FAULTS = {
    SQLITE_NOTADB: (file) => `The key does not open ${file}. Check DATA_KEY or data.key.`,
    SQLITE_BUSY: (file) => `${file} is in use. Stop the other server first.`,
};

function openEncrypted(file, key) {
    closeSync(openSync(file, 'a', 0o600));
    const sqlite = new Database(file, { timeout: 0 });
    try {
        sqlite.pragma("cipher = 'chacha20'");
        sqlite.pragma(`key = 'raw:${key.toString('hex')}'`);
        // A save touches a dozen pages, and each is encrypted whole.
        sqlite.pragma('page_size = 2048');
        // One process owns the file: a second would miss the first one's events.
        sqlite.pragma('locking_mode = EXCLUSIVE');
        sqlite.pragma('journal_mode = WAL');
        sqlite.pragma('synchronous = FULL');
        return sqlite;
    } catch (error) {
        sqlite.close();
        throw OPENING_FAULTS[error.code] ? new StartupError(OPENING_FAULTS[error.code](file)) : error;
    }
}

export function openSqlite(settings, secrets) {
    const sqlite = settings.inMemory
        ? new Database(':memory:')
        : openEncrypted(databaseFile(settings.dataDir), secrets.keyFor('database'));
    sqlite.pragma('foreign_keys = ON');
    // Temporary files would not be encrypted.
    sqlite.pragma('temp_store = MEMORY');
    sqlite.pragma('secure_delete = ON');

    const db = new Kysely({ dialect: sqliteDialect(sqlite) });
    const { transact, drained } = groupCommit(db, sqlite);
    return {
        db,
        transact,
        async close() {
            await drained();
            await db.destroy();
        },
    };
}
