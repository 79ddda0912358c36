import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { buildServer } from '../../app.js';
import { outboxDir } from '../../mail/mailer.js';
import { readSettings } from '../../settings.js';
import { dropDatabase, newDatabase } from './postgres.js';

/** A Monday, at 09:00 in Rome. */
export const START = '2027-03-01T08:00:00.000Z';

export const temporaryDir = () => mkdtemp(join(tmpdir(), 'wpd-test-'));

const PARENTS_FIRST = ['users', 'teams', 'projects'];

async function refill(db, tables) {
    const names = [...new Set([...PARENTS_FIRST, ...Object.keys(tables)])];
    for (const name of names.toReversed()) await db.deleteFrom(name).execute();
    for (const name of names.filter((table) => tables[table].length > 0)) {
        await db
            .insertInto(name)
            .values(tables[name].map((row) => JSON.parse(row)))
            .execute();
    }
}

async function tablesOf(db) {
    const names = (await db.introspection.getTables()).map(({ name }) => name).sort();
    const rowsOf = async (name) => (await db.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row));
    return Object.fromEntries(await Promise.all(names.map(async (name) => [name, (await rowsOf(name)).sort()])));
}

/**
 * The one place where tests get a server: the real one, on a database of its own and a clock that moves only when told.
 * It is closed with the test `t`. `durable` keeps the data across `restart()`. The database is on PostgreSQL when
 * `TEST_DATABASE_URL` is set, unless `env` has its own `DATABASE_URL`, which may be empty.
 */
export async function startServer(t, { env, settings: overrides, durable = false, at = START } = {}) {
    const dataDir = await temporaryDir();
    const ownDatabase = env?.DATABASE_URL === undefined ? await newDatabase() : undefined;
    const settings = {
        ...readSettings({
            DATA_DIR: dataDir,
            DATABASE_URL: ownDatabase,
            RATE_LIMIT: 'off',
            LOG_LEVEL: 'silent',
            ...env,
        }),
        inMemory: !durable,
        webAppDir: join(dataDir, 'no web app'),
        ...overrides,
    };
    let now = new Date(at);
    const logged = [];
    const routes = new Set();
    async function build() {
        const app = await buildServer({
            settings,
            clock: () => now,
            logStream: { write: (line) => logged.push(line) },
            onRoute: ({ method, url }) => method !== 'HEAD' && routes.add(`${method} ${url}`),
        });
        // A missed night is made up in the background, where it would race with the test.
        await app.services.nightly.idle();
        return app;
    }

    const server = {
        app: await build(),
        settings,
        logged,
        routes,
        now: () => now,
        moveTo: (instant) => (now = new Date(instant)),
        advance: (milliseconds) => (now = new Date(now.getTime() + milliseconds)),

        async request(method, url, { token, body, headers, ...rest } = {}) {
            const response = await server.app.inject({
                method,
                url,
                payload: body,
                headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
                ...rest,
            });
            const isJson = response.headers['content-type']?.includes('json') && response.body;
            return {
                status: response.statusCode,
                headers: response.headers,
                body: isJson ? response.json() : response.body,
            };
        },
        post: (url, body) => server.request('POST', url, { body }),

        address: async () =>
            server.app.server.listening
                ? server.app.listeningOrigin
                : server.app.listen({ host: '127.0.0.1', port: 0 }),

        async restart() {
            await server.app.close();
            server.app = await build();
        },

        /** Every row of every table, to compare or to search. */
        dump: () => tablesOf(server.app.services.db),

        rewindTo: (dump) => server.app.services.write(({ db }) => refill(db, dump)),

        async mailTo(address) {
            const names = (await readdir(outboxDir(dataDir))).sort();
            const parse = async (name) => simpleParser(await readFile(join(outboxDir(dataDir), name)));
            return (await Promise.all(names.map(parse))).filter((mail) => mail.to.text === address);
        },
    };

    t.after(async () => {
        await server.app.close();
        await dropDatabase(ownDatabase);
        await rm(dataDir, { recursive: true, force: true });
    });
    return server;
}
