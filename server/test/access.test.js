import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needs } from '../access/guardRoutes.js';
import { startServer } from './support/harness.js';
import { assertRefused, cost, openFirm } from './support/people.js';
import { CALLERS } from './support/routeAnswers.js';
import { addressOf, populate, ROUTE_TABLE } from './support/routeTable.js';

const expireTrials = (server) =>
    server.app.services.write(({ db }) =>
        db.updateTable('users').set({ entitledUntil: '2027-01-01T00:00:00.000Z' }).execute(),
    );

/** Sends each request to the same data, and holds that a refused one changed none of it. */
async function prober(server, world) {
    const before = await server.dump();
    return async (route, callerName, body = ROUTE_TABLE[route][1]?.(world)) => {
        const [method, url] = addressOf(route, world.ids);
        const { status } = await server.request(method, url, { token: world[callerName]?.accessToken, body });
        if (status >= 400) assert.deepEqual(await server.dump(), before, `${route} as ${callerName} changed something`);
        else if (method !== 'GET') await server.rewindTo(before);
        return status < 400 ? 'ok' : status;
    };
}

test('every route answers each kind of caller as the table says', async (t) => {
    const server = await startServer(t);
    assert.deepEqual([...server.routes].sort(), Object.keys(ROUTE_TABLE).sort());
    const probe = await prober(server, await populate(server));
    for (const [route, [expected]] of Object.entries(ROUTE_TABLE)) {
        const answers = [];
        for (const callerName of CALLERS) answers.push(await probe(route, callerName));
        assert.deepEqual(answers, expected, route);
    }
});

test('without a subscription only paid writes stop, and a malformed body outranks no refusal', async (t) => {
    const server = await startServer(t);
    const world = await populate(server);
    await expireTrials(server);
    const probe = await prober(server, world);
    for (const [route, [expected, validBody, { paid } = {}]] of Object.entries(ROUTE_TABLE)) {
        assert.equal(await probe(route, 'owner'), paid ? 402 : expected[0], route);
        if (!validBody || route.includes('/auth/')) continue;
        for (const [index, callerName] of CALLERS.entries()) {
            if (expected[index] !== 'ok')
                assert.equal(await probe(route, callerName, '{"rotto'), expected[index], route);
        }
        // A change of membership is paid only for what it asks, and this one asks for nothing.
        const isPaywalled = paid && !route.includes('/members/');
        if (expected[0] === 'ok') assert.equal(await probe(route, 'owner', '{"rotto'), isPaywalled ? 402 : 400, route);
    }
});

test('a route that declares no access stops the server from starting', async (t) => {
    const { app } = await startServer(t);
    assert.throws(() => app.get('/forgotten', () => 'open'), /does not declare its access/);
    assert.throws(() => app.get('/vague', needs('project'), () => 'open'), /does not declare its access/);
});

test('lists show only the granted projects', async (t) => {
    const { owner, team, teamUrl, project, entriesUrl, addProject, hire } = await openFirm(await startServer(t));
    const secret = await addProject({ name: 'Riservato' });
    const viewer = await hire('Vera', 'viewer', [project.id]);
    await hire('Elio', 'editor', [project.id, secret.id]);
    await owner.post(entriesUrl, cost(950_000));
    await owner.post(`/projects/${secret.id}/entries`, cost(950_000));

    const feeds = ['/alerts', '/activity'].flatMap((url) => [url, `${url}?teamId=${team.id}`]);
    for (const url of [`${teamUrl}/projects`, `${teamUrl}/members`, ...feeds]) {
        const [own, full] = [JSON.stringify(await viewer.get(url)), JSON.stringify(await owner.get(url))];
        assert.deepEqual(
            [own.includes(project.id), own.includes(secret.id), full.includes(secret.id)],
            [true, false, true],
            url,
        );
    }
    assert.equal((await viewer.get('/alerts?status=unresolved')).total, 1);
    assert.deepEqual([(await viewer.get(teamUrl)).projectCount, (await owner.get(teamUrl)).projectCount], [1, 2]);
});

test('an Editor changes only their own entries, and an entry is not reached through another project', async (t) => {
    const { owner, project, entriesUrl, addProject, hire } = await openFirm(await startServer(t));
    const editor = await hire('Elio', 'editor', [project.id]);
    const { id } = await owner.post(entriesUrl, cost(100));
    const refused = await editor.send('PATCH', `${entriesUrl}/${id}`, { actualCents: 1 });
    assertRefused(refused, 403, 'forbidden');
    assert.equal(refused.body.message, 'Operazione non consentita');
    assertRefused(await editor.send('DELETE', `${entriesUrl}/${id}`), 403, 'forbidden');
    assertRefused(await owner.send('DELETE', `/projects/${(await addProject()).id}/entries/${id}`), 404, 'not_found');
});
