import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { startSession, updateSession } from '../auth/sessions.js';
import { startServer } from './support/harness.js';
import { cost, openFirm } from './support/people.js';
import { ONLY_ON_POSTGRES } from './support/postgres.js';
import { KEY } from './support/snapshots.js';
import { openSocket } from './support/sockets.js';

const ticketFor = ({ to }) =>
    to.startsWith('dead') ? { status: 'error', details: { error: 'DeviceNotRegistered' } } : { status: 'ok', id: to };

/** A stand-in for the push relay, with a server pointed at it. `relay.failures` batches are answered with a 500. */
async function startWithRelay(t, moreEnv) {
    const relay = { batches: [], failures: 0, held: null };
    const listener = createServer(async (request, response) => {
        const batch = await json(request);
        relay.batches.push(batch);
        relay.authorization = request.headers.authorization;
        await relay.held;
        if (relay.failures-- > 0) response.writeHead(500).end();
        else response.end(JSON.stringify({ data: batch.map(ticketFor) }));
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    t.after(() => listener.close());
    const env = { PUSH_URL: `http://127.0.0.1:${listener.address().port}/`, PUSH_ACCESS_TOKEN: 'segreto' };
    const server = await startServer(t, { env: { ...env, ...moreEnv } });
    relay.sent = async () => (await server.app.services.push.idle(), relay.batches.splice(0));
    return { server, relay };
}

test('a new or worse alert is pushed once, without amounts, to those who may see it and want it', async (t) => {
    const { server, relay } = await startWithRelay(t);
    const { owner, project, entriesUrl, hire } = await openFirm(server);
    const people = {
        granted: await hire('Vera', 'viewer', [project.id]),
        ungranted: await hire('Ugo', 'editor'),
        muted: await hire('Aldo', 'admin'),
        signedOut: await hire('Bice', 'admin'),
    };
    for (const [pushToken, person] of Object.entries(people)) await person.patch('/me', { pushToken });
    await people.muted.patch('/me', { notifications: { budget: false } });
    await server.post('/auth/logout', { refreshToken: people.signedOut.refreshToken });
    const pushed = async () => (await relay.sent()).flat().map(({ to, title, body }) => [to, title, body]);

    await owner.post(entriesUrl, cost(950_000));
    await owner.post(entriesUrl, cost(100));
    assert.deepEqual(await pushed(), [['granted', 'Villa Bianchi', 'Nuovo avviso sul budget']]);
    assert.equal(relay.authorization, 'Bearer segreto');
    const { id } = await owner.post(entriesUrl, cost(60_000));
    await owner.delete(`${entriesUrl}/${id}`);
    assert.deepEqual(await pushed(), [['granted', 'Villa Bianchi', 'Avviso critico sul budget']]);

    await people.ungranted.patch('/me', { pushToken: 'granted' });
    assert.equal((await people.granted.get('/me')).pushToken, null);
});

test('pushes go in batches, outlast a failing one, forget dead tokens and never hold up the write', async (t) => {
    const { server, relay } = await startWithRelay(t);
    const { owner, entriesUrl } = await openFirm(server);
    await server.app.services.write(async (context) => {
        for (let index = 0; index < 130; index++) {
            const { id } = await startSession(context, owner.id);
            await updateSession(context.db, { id, pushToken: `dead ${index}` });
        }
    });
    const sizes = async () => (await relay.sent()).map((batch) => batch.length);

    let release;
    Object.assign(relay, { failures: 1, held: new Promise((resolve) => (release = resolve)) });
    await owner.post(entriesUrl, cost(950_000));
    release();
    assert.deepEqual(await sizes(), [100, 30]);
    await owner.post(entriesUrl, cost(60_000));
    assert.deepEqual(await sizes(), [100]);
});

test('of two servers, only the one that made the write pushes', ONLY_ON_POSTGRES, async (t) => {
    const { server, relay } = await startWithRelay(t, { DATA_KEY: KEY });
    const other = await startWithRelay(t, { DATA_KEY: KEY, DATABASE_URL: server.settings.databaseUrl });
    const { owner, entriesUrl } = await openFirm(server);
    await owner.patch('/me', { pushToken: 'telefono' });
    const socket = await openSocket(other.server, owner);
    await owner.post(entriesUrl, cost(950_000));
    await socket.until('alert.changed');
    assert.deepEqual([(await relay.sent()).length, (await other.relay.sent()).length], [1, 0]);
});

test('nothing is pushed until a relay is configured', async (t) => {
    const fetching = t.mock.method(globalThis, 'fetch', async () => new Response());
    const server = await startServer(t);
    const { owner, entriesUrl } = await openFirm(server);
    await owner.patch('/me', { pushToken: 'telefono' });
    await owner.post(entriesUrl, cost(950_000));
    await server.app.services.push.idle();
    assert.equal(fetching.mock.callCount(), 0);
});
