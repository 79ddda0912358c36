import { Migrator } from 'kysely';
import { OperatorError } from '../errors.js';
import * as accounts from './migrations/001-accounts.js';
import * as teams from './migrations/002-teams.js';
import * as projects from './migrations/003-projects.js';
import * as erasedAccounts from './migrations/004-erased-accounts.js';
import * as purchases from './migrations/005-purchases.js';
import * as signIn from './migrations/006-sign-in.js';
import * as backups from './migrations/007-backups.js';
import * as neighbours from './migrations/008-neighbours.js';
import * as alertsAndAccess from './migrations/009-alerts-and-access.js';
import * as imports from './migrations/010-imports.js';

const MIGRATIONS = {
    '001-accounts': accounts,
    '002-teams': teams,
    '003-projects': projects,
    '004-erased-accounts': erasedAccounts,
    '005-purchases': purchases,
    '006-sign-in': signIn,
    '007-backups': backups,
    '008-neighbours': neighbours,
    '009-alerts-and-access': alertsAndAccess,
    '010-imports': imports,
};

export async function migrate(db) {
    const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    if (error) {
        const reason = `The database is damaged or comes from a newer release: ${error.message}`;
        throw new OperatorError(reason, { cause: error });
    }
}

/** For a command that runs beside a server, and so must not migrate under it. */
export async function requireCurrentSchema(db) {
    const applied = await db.selectFrom('kysely_migration').select('name').orderBy('name').execute();
    if (applied.map(({ name }) => name).join() !== Object.keys(MIGRATIONS).join()) {
        throw new OperatorError('The database belongs to another release. Use that one, or start this server once.');
    }
}
