import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '../time.js';
import { startServer } from './support/harness.js';
import { cost, openFirm, signUp } from './support/people.js';
import { openSocket } from './support/sockets.js';

const typesOf = (messages) => messages.map(({ type }) => type);

test('a write reaches the other devices, and says which alerts have opened', async (t) => {
    const server = await startServer(t);
    const { owner, team, project, entriesUrl, hire } = await openFirm(server);
    const socket = await openSocket(server, await hire('Vera', 'viewer', [project.id]), { asBrowser: true });
    assert.equal(socket.protocol, 'bearer');
    const raised = async () => (await socket.until('activity.added'))[1].raised.map(({ severity }) => severity);

    await owner.send('POST', entriesUrl, cost(-1));
    await owner.post(entriesUrl, cost(950_000));
    const messages = await socket.until('activity.added');
    assert.deepEqual(typesOf(messages), ['entry.created', 'alert.changed', 'activity.added']);
    assert.deepEqual(messages[0], { type: 'entry.created', teamId: team.id, projectId: project.id });
    assert.deepEqual([messages[1].projectName, messages[1].raised[0].kind], ['Villa Bianchi', 'budget']);

    const { id } = await owner.post(entriesUrl, cost(60_000));
    assert.deepEqual(await raised(), ['critical']);
    await owner.delete(`${entriesUrl}/${id}`);
    assert.deepEqual(await raised(), ['warning']);
});

test('a grant revoked while a socket is open stops that project’s events at once', async (t) => {
    const server = await startServer(t);
    const { owner, teamUrl, project, entriesUrl, hire } = await openFirm(server);
    const vera = await hire('Vera', 'viewer', [project.id]);
    const rita = await signUp(server, 'Rita');
    const [socket, strangers] = [await openSocket(server, vera), await openSocket(server, rita)];

    await owner.patch(`${teamUrl}/members/${vera.id}`, { projectIds: [] });
    await socket.until('access.changed');
    await owner.post(entriesUrl, cost(950_000));
    await owner.delete(`${teamUrl}/members/${vera.id}`);
    assert.deepEqual(typesOf(await socket.until('access.changed')), ['access.changed']);

    await owner.post(`${teamUrl}/invites`, { email: rita.email, role: 'viewer' });
    assert.deepEqual(typesOf(await strangers.until('access.changed')), ['access.changed']);
});

test('members hear when the Owner subscribes and when the team is deleted', async (t) => {
    const server = await startServer(t);
    const { owner, team, teamUrl, hire } = await openFirm(server);
    const socket = await openSocket(server, await hire('Vera', 'viewer'));
    const expected = [{ type: 'access.changed', teamId: team.id, projectId: null }];
    await owner.post('/me/entitlement/purchase');
    assert.deepEqual(await socket.until('access.changed'), expected);
    await owner.delete(teamUrl);
    assert.deepEqual(await socket.until('access.changed'), expected);
});

test('a socket needs a live sign-in, and closes with 4401 when that or its token ends', async (t) => {
    const server = await startServer(t);
    const [anna, bruno] = [await signUp(server, 'Anna'), await signUp(server, 'Bruno')];
    await assert.rejects(openSocket(server, { accessToken: 'falso' }), /401/);

    const annas = await openSocket(server, anna);
    await server.post('/auth/logout', { refreshToken: anna.refreshToken });
    assert.equal(await annas.closed, 4401);
    await assert.rejects(openSocket(server, anna), /401/);

    server.advance(15 * MINUTE - SECOND / 20);
    assert.equal(await (await openSocket(server, bruno)).closed, 4401);
});
