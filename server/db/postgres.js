import { Kysely } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../errors.js';
import { createSharedBus } from '../realtime/sharedBus.js';
import { loadSecrets } from '../secrets.js';
import { SECOND } from '../time.js';
import { groupCommit } from './groupCommit.js';
import { createTable, ID } from './migrations/columns.js';
import { PIPELINING, postgresDialect } from './postgresDialect.js';
import { migrate, requireCurrentSchema } from './schema.js';

// Advisory locks, which the database frees when their holder dies. The first number spells "WPD".
const LOCKS = { inUse: [0x575044, 1], setUp: [0x575044, 2], night: [0x575044, 3] };
const DEADLOCK = '40P01';
const MAX_TRIES = 4;

// Cents, counts and sums stay far below 2^53.
const types = new pg.TypeOverrides();
for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number);

const takeLock = async (client, how, lock) => (await client.query(`select ${how}($1, $2) as won`, lock)).rows[0].won;

/** Every connection holds this lock, so a server that has lost one still cannot write during a restore. */
async function admit(client, role) {
    // A broken connection fails its queries. Without a listener it would also end the process.
    client.on('error', () => {});
    if (role === 'restorer') {
        if (await takeLock(client, 'pg_try_advisory_lock', LOCKS.inUse)) return;
        throw new OperatorError('The database is in use. Stop every server first.');
    }
    if (await takeLock(client, 'pg_try_advisory_lock_shared', LOCKS.inUse)) return;
    throw new OperatorError('The database is in use by a restore. Let it end first.');
}

/** PostgreSQL opens under any key, so it keeps a digest of the first one, and servers with another are turned away. */
async function setUp(db, settings, role) {
    const isNewDatabase = !(await db.introspection.getTables()).some(({ name }) => name === 'keyCheck');
    if (isNewDatabase && role === 'reader') throw new OperatorError('No server has used this database yet.');
    const secrets = await loadSecrets(settings, { isNewDatabase });
    const id = secrets.digest('key check');
    if (isNewDatabase) {
        await db.transaction().execute(async (transaction) => {
            await createTable(transaction, 'keyCheck', { id: ID });
            await transaction.insertInto('keyCheck').values({ id }).execute();
        });
    }
    if (!(await db.selectFrom('keyCheck').select('id').where('id', '=', id).executeTakeFirst())) {
        throw new OperatorError('The key does not open this database. Give every server the same DATA_KEY.');
    }
    await (role === 'reader' ? requireCurrentSchema(db) : migrate(db));
    return secrets;
}

export async function openPostgres(settings, role) {
    const options = {
        connectionString: settings.databaseUrl,
        types,
        keepAlive: true,
        connectionTimeoutMillis: 20 * SECOND,
    };
    const size = role === 'restorer' ? { max: 1, idleTimeoutMillis: 0 } : { max: 10 };
    const pool = new pg.Pool({ ...options, ...size, ...PIPELINING, onConnect: (client) => admit(client, role) });
    // The pool has already dropped the idle connection that broke.
    pool.on('error', () => {});
    const db = new Kysely({ dialect: postgresDialect(pool) });

    async function connectApart(more) {
        const client = new pg.Client({ ...options, ...more });
        try {
            await client.connect();
            await admit(client, role);
            return client;
        } catch (error) {
            await client.end();
            throw error;
        }
    }

    async function apart(work) {
        const client = await connectApart();
        return work(client).finally(() => client.end());
    }

    async function setUpInTurn(client) {
        await takeLock(client, 'pg_advisory_lock', LOCKS.setUp);
        return setUp(db, settings, role);
    }

    const writes = groupCommit(db);

    // A busy project's writes wait in their lane, and not each on a connection of the pool.
    const transact = (work, lane = Symbol('alone'), tries = 1) =>
        writes.transact(work, lane).catch((error) => {
            if (error.code !== DEADLOCK || tries === MAX_TRIES) throw error;
            return transact(work, lane, tries + 1);
        });

    const secrets = await (role === 'restorer' ? setUp(db, settings, role) : apart(setUpInTurn)).catch(
        async (error) => {
            await pool.end();
            if (error instanceof OperatorError) throw error;
            const reason = `Cannot use the database at DATABASE_URL: ${error.message || error.code}`;
            throw new OperatorError(reason, { cause: error });
        },
    );

    return {
        db,
        secrets,
        transact,
        readAtOneInstant: (work) => db.transaction().setIsolationLevel('repeatable read').execute(work),
        claimNight: (work) =>
            apart(async (client) => {
                const isClaimed = await takeLock(client, 'pg_try_advisory_lock', LOCKS.night);
                if (isClaimed) await work();
                return isClaimed;
            }),
        openBus: (log) => createSharedBus(connectApart, log),
        close: () => writes.drained().then(() => db.destroy()),
    };
}
