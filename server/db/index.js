import { Migrator } from 'kysely';
import { StartupError } from '../errors.js';
import * as accounts from './migrations/001-accounts.js';
import * as teams from './migrations/002-teams.js';
import * as projects from './migrations/003-projects.js';
import { openSqlite } from './sqlite.js';

const MIGRATIONS = { '001-accounts': accounts, '002-teams': teams, '003-projects': projects };

/** Gives `{ db, transact, close }`: `db` is for reading, and every write goes through `transact(work)`. */
export async function openDatabase(settings, secrets) {
    const database = openSqlite(settings, secrets);
    const migrator = new Migrator({ db: database.db, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    if (error) {
        await database.close();
        throw new StartupError(`The database is damaged or comes from a newer release: ${error.message}`);
    }
    return database;
}
