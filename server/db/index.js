import { openSqlite } from './sqlite.js';

/**
 * Opens the database as a `role`: a `server`; a `restorer`, which refuses to share it with anyone; or a `reader`, which
 * changes nothing and may run beside a server. Gives:
 * - `db`, for reading, and `transact(work, lane)`, for every write: those that will lock the same row name one lane;
 * - `readAtOneInstant(work)`, for a long read that sees no later write and holds none up;
 * - `claimNight(work)`, which gives false, and runs nothing, while another server is in it;
 * - `openBus(log)`, `secrets` and `close()`.
 */
export async function openDatabase(settings, role) {
    if (!settings.databaseUrl) return openSqlite(settings, role);
    // Loaded only where it is used, to keep start-up short.
    const { openPostgres } = await import('./postgres.js');
    return openPostgres(settings, role);
}
