// What keeps one firm's heavy work from another's. How long the others wait is in the benchmark.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { withEntryDefaults } from '../../domain/entries.js';
import { verifySnapshot } from '../backup/format.js';
import { takeSnapshot } from '../backup/take.js';
import { saveEntries } from '../entries/save.js';
import { findProject } from '../projects/queries.js';
import { createOutbox } from '../realtime/outbox.js';
import { hideTeam } from '../teams/queries.js';
import { nextTurn, SECOND } from '../time.js';
import { startServer } from './support/harness.js';
import { assertRefused, cost, openFirm, PROJECT } from './support/people.js';
import { ONLY_ON_POSTGRES, queryAt } from './support/postgres.js';
import { openSocket } from './support/sockets.js';

const MARCH = { periodFrom: '2027-03-01', periodTo: '2027-03-31', sections: ['economic', 'costTable'] };

/** Straight through the write path, which is quicker than a request each. */
const addCosts = (server, { owner, team, project }, count) =>
    server.app.services.write(async (context) => {
        const authorship = { authorId: owner.id, version: 1, createdAt: context.now, updatedAt: context.now };
        const costs = Array.from({ length: count }, (_, place) =>
            cost(1, { ...authorship, description: `Lotto ${place}` }),
        );
        const inProject = { ...context, team, project: await findProject(context.db, project.id) };
        await saveEntries(
            inProject,
            costs.map((line) => ({ after: withEntryDefaults(line) })),
        );
    });

for (const subject of ['project', 'team']) {
    test(`a deleted ${subject} is gone at once, and its rows follow, also after a stop`, async (t) => {
        const server = await startServer(t, { durable: true });
        const firm = await openFirm(server);
        const { owner, team, project, projectUrl } = firm;
        await addCosts(server, firm, 400);
        await owner.post(firm.entriesUrl, cost(950_000, { description: 'Lotto grande' }));
        await owner.post(firm.entriesUrl, cost(950_000));
        await server.app.services.purger.close();

        await owner.delete(firm[`${subject}Url`]);
        assertRefused(await owner.send('GET', projectUrl), 404, 'not_found');
        assertRefused(await owner.send('POST', firm.entriesUrl, cost(1)), 404, 'not_found');
        for (const url of ['/alerts', '/activity', '/me/data', '/teams', `${firm.teamUrl}/projects?archived=true`])
            assert.doesNotMatch(JSON.stringify((await owner.send('GET', url)).body), /Lotto|Budget|Famiglia/, url);
        const snapshot = await takeSnapshot(server.app.services, team.id);
        const counts = snapshot && (await verifySnapshot(snapshot, server.app.services.secrets)).counts;
        assert.deepEqual(counts, subject === 'team' ? undefined : { projects: 0, entries: 0, activity: 2 });
        assert.equal((await server.dump()).entries.length, 402);

        await server.restart();
        while ((await server.dump())[`${subject}s`].length > 0) await nextTurn();
        const left = Object.values(await server.dump())
            .flat()
            .filter((row) => row.includes(project.id));
        assert.deepEqual(
            left.map((row) => JSON.parse(row).action),
            subject === 'team' ? [] : ['project.deleted'],
        );
    });
}

test('an account can be deleted while its team is still being purged', async (t) => {
    const server = await startServer(t);
    const { owner, team } = await openFirm(server);
    await server.app.services.write(({ db, now }) => hideTeam(db, team.id, now));
    await owner.delete('/me');
    assert.deepEqual((await server.dump()).teams, []);
});

test('long answers are whole and of one instant, and a client that leaves holds up nothing', async (t) => {
    const server = await startServer(t, { durable: true });
    const firm = await openFirm(server);
    const { owner, projectUrl, entriesUrl } = firm;
    await addCosts(server, firm, 5200);
    const exporting = async () =>
        fetch(`${await server.address()}${projectUrl}/export`, {
            method: 'POST',
            headers: { authorization: `Bearer ${owner.accessToken}` },
            body: JSON.stringify(MARCH),
        });

    await (await exporting()).body.cancel();
    const underWay = await exporting();
    await owner.post(entriesUrl, cost(7));
    const { costs, costTotals, kpis } = await underWay.json();
    assert.deepEqual(
        [new Set(costs.map(({ id }) => id)).size, costTotals.actualCents, kpis.economic.actualCents],
        [5200, 5200, 5200],
    );
    assert.equal((await owner.get('/me/data')).entries.length, 5201);
    assert.equal((await owner.get(`${entriesUrl}?kind=cost&q=lotto+519`)).totals.count, 15);
});

test('each quota refuses with its limit, and frees up again', async (t) => {
    const server = await startServer(t, { env: { RATE_LIMIT: 'on' } });
    const { owner, teamUrl, projectUrl, entriesUrl } = await openFirm(server);
    Object.assign(server.app.services.quotas.most, {
        teams: 1,
        projects: 1,
        members: 2,
        entries: 1,
        sockets: 1,
        exports: 1,
    });
    const invite = (email) => ({ email, role: 'viewer' });
    const saved = await owner.post(entriesUrl, cost(1));
    await owner.post(`${teamUrl}/invites`, invite('uno@example.com'));

    for (const [url, body, limit] of [
        ['/teams', { name: 'Altro' }, '1 team'],
        [`${teamUrl}/projects`, PROJECT, '1 progetti'],
        [`${teamUrl}/invites`, invite('due@example.com'), '2 persone'],
        [entriesUrl, cost(1), '1 registrazioni'],
    ]) {
        const refused = await owner.send('POST', url, body);
        assertRefused(refused, 409, 'quota_reached');
        assert.match(refused.body.message, new RegExp(`al massimo ${limit}`));
    }
    await owner.patch(`${entriesUrl}/${saved.id}`, { actualCents: 2 });
    await owner.delete(`${entriesUrl}/${saved.id}`);
    await owner.post(entriesUrl, cost(1));
    await openSocket(server, owner);
    await assert.rejects(openSocket(server, owner), /409/);

    await owner.post(`${projectUrl}/export`, MARCH);
    server.app.services.quotas.most.writes = 1;
    server.advance(20 * SECOND);
    const paced = [
        ['GET', '/me/data'],
        ['PATCH', teamUrl, { name: 'Altro' }],
    ];
    for (const request of paced) {
        const { status, headers, body } = await owner.send(...request);
        assert.deepEqual([status, headers['retry-after'], body.message.endsWith('tra 40 secondi')], [429, '40', true]);
    }
    server.advance(40 * SECOND);
    for (const request of paced) assert.equal((await owner.send(...request)).status, 200);
});

test('a crowd of sockets is served between requests, and one that does not read is cut off', async () => {
    const socketWith = (bufferedAmount) => ({
        bufferedAmount,
        got: [],
        send(text) {
            this.got.push(text);
        },
        terminate() {
            this.got.push('cut');
        },
    });
    const send = createOutbox();
    const [crowd, neighbour, deaf] = [Array.from({ length: 100 }, () => socketWith(0)), socketWith(0), socketWith(1e6)];
    for (const text of ['a', 'b', 'a']) send(crowd, text);
    send([neighbour, deaf], 'c');
    assert.deepEqual([neighbour.got, deaf.got, crowd[0].got], [['c'], ['c', 'cut'], []]);
    while (crowd.at(-1).got.length === 0) await nextTurn();
    assert.deepEqual(new Set(crowd.map(({ got }) => got.join())), new Set(['a,b']));
});

test('/health says that the disk is full for as long as it is', async (t) => {
    const server = await startServer(t, { durable: true, env: { DATABASE_URL: '' } });
    const { owner, entriesUrl } = await openFirm(server);
    const capPages = (pages) => sql.raw(`pragma max_page_count = ${pages}`).execute(server.app.services.db);
    await capPages(1);
    while ((await owner.send('POST', entriesUrl, cost(100))).status === 201);
    assertRefused(await server.request('GET', '/health'), 507, 'storage_full');
    await capPages(100_000);
    assert.equal((await server.request('GET', '/health')).status, 200);
});

test('/health and every route say that the database is down', ONLY_ON_POSTGRES, async (t) => {
    const server = await startServer(t);
    const { owner } = await openFirm(server);
    const name = new URL(server.settings.databaseUrl).pathname.slice(1);
    const administer = (text) => queryAt(process.env.TEST_DATABASE_URL, text);
    await administer(`alter database ${name} allow_connections false`);
    await administer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
    for (const url of ['/health', '/teams']) assertRefused(await owner.send('GET', url), 503, 'unavailable');
    await administer(`alter database ${name} allow_connections true`);
    assert.deepEqual(await owner.get('/health'), { status: 'ok' });
});

test('entries that are committed together cannot pass their quota', async (t) => {
    const server = await startServer(t, { env: { RATE_LIMIT: 'on' } });
    const { owner, entriesUrl } = await openFirm(server);
    server.app.services.quotas.most.entries = 5;
    await Promise.all(Array.from({ length: 20 }, () => owner.send('POST', entriesUrl, cost(1))));
    assert.equal((await owner.list(entriesUrl)).length, 5);
});
