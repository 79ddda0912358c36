import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { pick } from '../../domain/records.js';
import { startSession, updateSession } from '../auth/sessions.js';
import { createRelay } from '../push/relay.js';
import { DAY, MINUTE, SECOND } from '../time.js';
import { startServer } from './support/harness.js';
import { cost, openFirm } from './support/people.js';
import { ONLY_ON_POSTGRES } from './support/postgres.js';
import { KEY } from './support/snapshots.js';
import { openSocket } from './support/sockets.js';

const DEAD = { status: 'error', details: { error: 'DeviceNotRegistered' } };

const ticketFor = ({ to }) => (to.startsWith('dead') ? DEAD : { status: 'ok', id: `ticket of ${to}` });

/**
 * A stand-in for the push relay. Its next answers to batches are the `failures`, each a status and its headers, or
 * nothing for a dropped connection.
 */
async function startRelay(t) {
    const relay = { batches: [], failures: [], held: null, receipts: {}, asked: [] };
    async function answer(request, response) {
        const body = await json(request);
        relay.authorization = request.headers.authorization;
        if (request.url === '/push/getReceipts') {
            relay.asked.push(...body.ids);
            return response.end(JSON.stringify({ data: pick(relay.receipts, body.ids) }));
        }
        relay.batches.push(body);
        await relay.held;
        if (relay.failures.length === 0) return response.end(JSON.stringify({ data: body.map(ticketFor) }));
        const failure = relay.failures.shift();
        return failure ? response.writeHead(...failure).end() : response.destroy();
    }
    const listener = createServer(answer).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    t.after(() => listener.close());
    return Object.assign(relay, { pushUrl: `http://127.0.0.1:${listener.address().port}/push/send` });
}

async function startWithRelay(t, moreEnv) {
    const relay = await startRelay(t);
    const env = { PUSH_URL: relay.pushUrl, PUSH_ACCESS_TOKEN: 'segreto' };
    const server = await startServer(t, { env: { ...env, ...moreEnv } });
    relay.sent = async () => (await server.app.services.push.idle(), relay.batches.splice(0));
    return { server, relay };
}

const addPhones = (server, person, pushTokens) =>
    server.app.services.write(async (context) => {
        for (const pushToken of pushTokens) {
            const { id } = await startSession(context, person.id);
            await updateSession(context.db, { id, pushToken });
        }
    });

test('a new, worse or eased alert is pushed once, without amounts, to those who may see it and want it', async (t) => {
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
    assert.deepEqual(await pushed(), [['granted', 'Villa Bianchi', 'Avviso critico sul budget']]);
    await owner.delete(`${entriesUrl}/${id}`);
    assert.deepEqual(await pushed(), [['granted', 'Villa Bianchi', 'Nuovo avviso sul budget']]);

    await people.ungranted.patch('/me', { pushToken: 'granted' });
    assert.equal((await people.granted.get('/me')).pushToken, null);
});

test('pushes go in urgent batches, outlast a failure, forget dead tokens and never hold up the write', async (t) => {
    const { server, relay } = await startWithRelay(t);
    const { owner, entriesUrl } = await openFirm(server);
    await addPhones(server, owner, ['alive', ...Array.from({ length: 199 }, (_, index) => `dead ${index}`)]);

    let release;
    Object.assign(relay, { failures: [[500]], held: new Promise((resolve) => (release = resolve)) });
    await owner.post(entriesUrl, cost(950_000));
    release();
    const sizes = (await relay.sent()).map((batch) => batch.length);
    assert.deepEqual(sizes, [100, 100, 100]);
    await owner.post(entriesUrl, cost(60_000));
    const pushed = (await relay.sent()).flat().map(({ to, priority }) => [to, priority]);
    assert.deepEqual(pushed, [['alive', 'high']]);
});

test('a 429, a 5xx or no answer is tried again after ever longer waits, and any other refusal is not', async (t) => {
    const relay = await startRelay(t);
    async function outcomeOf(failures) {
        const waits = [];
        relay.failures = failures;
        const { send } = createRelay(relay, t.signal, (wait) => waits.push(wait / SECOND));
        const [{ status }] = await send([{ to: 'telefono' }]).catch((error) => [error]);
        return [status, waits];
    }
    assert.deepEqual(await outcomeOf([[429], null, [503, { 'retry-after': 60 }]]), ['ok', [1, 3, 60]]);
    assert.deepEqual(await outcomeOf(Array(9).fill([502])), [502, [1, 3, 9, 27, 81, 243]]);
    assert.deepEqual(await outcomeOf([[401]]), [401, []]);
});

test('at most six requests to the relay are under way', async (t) => {
    const relay = await startRelay(t);
    const fetching = t.mock.method(globalThis, 'fetch').mock;
    const { send } = createRelay(relay, t.signal);
    let release;
    relay.held = new Promise((resolve) => (release = resolve));
    const sending = Array.from({ length: 20 }, () => send([{ to: 'telefono' }]));
    while (relay.batches.length < 6) await new Promise(setImmediate);
    const underWay = fetching.callCount();
    release();
    await Promise.all(sending);
    assert.deepEqual([underWay, relay.batches.length], [6, 20]);
});

test('a shutdown does not wait for a batch’s next try', async (t) => {
    const { server, relay } = await startWithRelay(t, { LOG_LEVEL: 'error' });
    const { owner, entriesUrl } = await openFirm(server);
    await addPhones(server, owner, ['telefono']);
    relay.failures = [[429, { 'retry-after': 60 }]];
    await owner.post(entriesUrl, cost(950_000));
    await server.app.close();
    assert.match(server.logged.join(), /could not be sent/);
});

test('receipts are asked for after 15 minutes and for a day, and a dead phone’s token is forgotten', async (t) => {
    t.mock.timers.enable({ apis: ['setInterval'] });
    const { server, relay } = await startWithRelay(t, { LOG_LEVEL: 'warn' });
    const { owner, entriesUrl } = await openFirm(server);
    await addPhones(server, owner, ['fine', 'gone', 'late', 'refused']);
    relay.receipts = {
        'ticket of fine': { status: 'ok' },
        'ticket of gone': DEAD,
        'ticket of refused': { status: 'error', details: { error: 'InvalidCredentials' } },
    };
    async function askedAfter(milliseconds) {
        await relay.sent();
        server.advance(milliseconds);
        t.mock.timers.tick(15 * MINUTE);
        await relay.sent();
        return relay.asked.splice(0);
    }

    await owner.post(entriesUrl, cost(950_000));
    assert.deepEqual(await askedAfter(14 * MINUTE), []);
    assert.equal((await askedAfter(MINUTE)).length, 4);
    assert.match(server.logged.join(), /InvalidCredentials/);
    assert.deepEqual([await askedAfter(15 * MINUTE), await askedAfter(DAY)], [['ticket of late'], []]);
    await owner.post(entriesUrl, cost(60_000));
    assert.deepEqual((await relay.sent())[0].map(({ to }) => to).sort(), ['fine', 'late', 'refused']);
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
