import assert from 'node:assert/strict';
import { readdir, rm } from 'node:fs/promises';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { buildServer } from '../app.js';
import { lockUser } from '../account/queries.js';
import { readSettings } from '../settings.js';
import { DAY } from '../time.js';
import { startServer, temporaryDir } from './support/harness.js';
import { cost, openFirm, signedIn, signUp, succeeded } from './support/people.js';
import { dropDatabase, newDatabase, ONLY_ON_POSTGRES, queryAt } from './support/postgres.js';
import { contentsOf, filesOf, KEY, snapshotOf, startKeyed } from './support/snapshots.js';
import { openSocket } from './support/sockets.js';

/** Servers with a data folder each, which start on an empty database at the same moment. */
async function startTogether(t, count = 2) {
    const DATABASE_URL = await newDatabase();
    const servers = await Promise.all(Array.from({ length: count }, () => startKeyed(t, { DATABASE_URL })));
    t.after(() => dropDatabase(DATABASE_URL));
    return servers;
}

const through = (server, { accessToken, refreshToken }) => signedIn(server, { accessToken, refreshToken });

const onPostgres = (title, body) => test(title, ONLY_ON_POSTGRES, body);

onPostgres('50 simultaneous costs through two servers give the right total and one budget alert', async (t) => {
    const [first, second] = await startTogether(t);
    const { owner, projectUrl, entriesUrl } = await openFirm(first);
    const devices = [owner, through(second, owner)];
    const bodies = Array.from({ length: 50 }, () => cost(21_000));
    await Promise.all(bodies.flatMap((body) => devices.map((device) => device.post(entriesUrl, body))));
    for (const device of devices) {
        const { kpis, alerts } = await device.get(`${projectUrl}/dashboard`);
        assert.deepEqual([kpis.economic.actualCents, alerts.map(({ kind }) => kind)], [1_050_000, ['budget']]);
    }
});

onPostgres('a write on one server reaches a socket on the other, once, and only if it commits', async (t) => {
    const [first, second] = await startTogether(t);
    const { owner, team, entriesUrl } = await openFirm(first, { project: { name: '😀'.repeat(60) } });
    const sockets = [await openSocket(first, owner), await openSocket(second, owner)];
    const { write, bus } = first.app.services;
    const eventOf = (type) => ({ userId: owner.id, message: { type, teamId: team.id } });
    await write(({ events }) => events.push(eventOf('ready')));
    await Promise.all(sockets.map((socket) => socket.until('ready')));

    const abandoned = write(({ db }) => bus.stage(db, [eventOf('never')]).then(() => Promise.reject(new Error('No'))));
    await assert.rejects(abandoned, /No/);
    await owner.post(entriesUrl, cost(950_000));
    const burst = Array.from({ length: 300 }, (_, index) => `event ${index}`);
    await write(({ events }) => events.push(...burst.map(eventOf)));
    for (const socket of sockets) {
        const types = (await socket.until(burst.at(-1))).map(({ type }) => type);
        assert.deepEqual(types, ['entry.created', 'alert.changed', 'activity.added', ...burst]);
    }

    await first.post('/auth/logout', { refreshToken: owner.refreshToken });
    assert.equal(await sockets[1].closed, 4401);
});

onPostgres('a server that loses its connections has its apps reconnect, and hears the others again', async (t) => {
    const [first, second] = await startTogether(t);
    const { owner, entriesUrl } = await openFirm(first);
    const socket = await openSocket(second, owner);
    await queryAt(
        first.settings.databaseUrl,
        `select pg_terminate_backend(pid, 10000) from pg_stat_activity
         where datname = current_database() and pid != pg_backend_pid()`,
    );
    assert.equal(await socket.closed, 1013);

    const reconnected = await openSocket(second, owner);
    await owner.post(entriesUrl, cost(1));
    assert.equal((await reconnected.until('activity.added'))[0].type, 'entry.created');
});

onPostgres('the night’s work is done by one server, and the others wait for it', async (t) => {
    const servers = await startTogether(t, 3);
    await openFirm(servers[0]);
    const snapshotCount = async () => (await Promise.all(servers.map((server) => filesOf(server)))).flat().length;
    servers.forEach((server) => server.advance(DAY));
    const countsAtStart = servers.map((server) => server.restart().then(snapshotCount));
    assert.deepEqual(await Promise.all(countsAtStart), [1, 1, 1]);
});

onPostgres('an account deleted through one server leaves the snapshots of the other', async (t) => {
    const [first, second] = await startTogether(t);
    const { team, hire } = await openFirm(first);
    const vera = await hire('Vera', 'viewer');
    const file = await snapshotOf(second, team);
    await vera.delete('/me');
    for (let tries = 0; tries < 400 && (await contentsOf(file)).users.length > 1; tries++) await pause(25);
    assert.doesNotMatch(JSON.stringify(await contentsOf(file)), /\bvera\b/i);
});

onPostgres('transfers and refreshes that race across servers have one outcome', async (t) => {
    const servers = await startTogether(t);
    const { owner, teamUrl, hire } = await openFirm(servers[0]);
    const heirs = [await hire('Aldo', 'admin'), await hire('Bice', 'admin')];
    const transfer = (server, index) =>
        through(server, owner).send('POST', `${teamUrl}/transfer`, { userId: heirs[index].id });
    assert.deepEqual((await Promise.all(servers.map(transfer))).map(({ status }) => status).sort(), [200, 403]);

    const refresh = (server) => server.post('/auth/refresh', { refreshToken: owner.refreshToken }).then(succeeded);
    const refreshed = await Promise.all([...servers, ...servers].map(refresh));
    assert.equal(new Set(refreshed.map(({ refreshToken }) => refreshToken)).size, 1);
});

onPostgres('two writes that deadlock both succeed', async (t) => {
    const server = await startServer(t);
    const ids = [(await signUp(server, 'Anna')).id, (await signUp(server, 'Bruno')).id];
    let runs = 0;
    const lockBoth = ([one, other]) =>
        server.app.services.write(async ({ db }) => {
            await lockUser(db, { id: one });
            runs += 1;
            while (runs < 2) await pause(5);
            await lockUser(db, { id: other });
        });
    await Promise.all([ids, ids.toReversed()].map(lockBoth));
    assert.equal(runs, 3);
});

onPostgres('a server with another key, or with none, refuses to start and generates none', async (t) => {
    const { databaseUrl } = (await startKeyed(t)).settings;
    const dataDir = await temporaryDir();
    t.after(() => rm(dataDir, { recursive: true }));
    const start = (env) =>
        buildServer({ settings: readSettings({ DATABASE_URL: databaseUrl, DATA_DIR: dataDir, ...env }) });
    await assert.rejects(start({ DATA_KEY: `${KEY}!` }), /same DATA_KEY/);
    await assert.rejects(start(), /lost its key/);
    await assert.rejects(start({ DATABASE_URL: `${databaseUrl}_missing` }), /Cannot use the database/);
    assert.deepEqual(await readdir(dataDir), []);
});
