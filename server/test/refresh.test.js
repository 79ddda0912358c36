import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeIdleSessions } from '../auth/sessions.js';
import { DAY, MINUTE, SECOND } from '../time.js';
import { START, startServer } from './support/harness.js';
import {
    assertRefused,
    PASSWORD,
    refresh,
    requestCode,
    signedIn,
    signUp,
    statusOfMe,
    succeeded,
} from './support/people.js';

const renewed = async (server, tokens) => succeeded(await refresh(server, tokens));

const anotherDevice = async (server, { email }, password = PASSWORD) =>
    succeeded(await server.post('/auth/login', { email, password }));

async function assertEnded(server, tokens, why) {
    const answer = await refresh(server, tokens);
    assertRefused(answer, 401, 'unauthenticated');
    assert.match(answer.body.message, why);
}

test('a refresh whose reply was lost can be retried days later, and after a restart', async (t) => {
    const server = await startServer(t, { durable: true });
    const anna = await signUp(server, 'Anna');
    const lost = await renewed(server, anna);
    // Requests that were under way with the earlier token say nothing about the reply.
    assert.equal(await statusOfMe(server, anna), 200);
    server.advance(2 * MINUTE);
    await renewed(server, anna);
    server.advance(20 * DAY);
    await server.restart();
    const arrived = await renewed(server, anna);
    assert.deepEqual([arrived.refreshToken, await statusOfMe(server, arrived)], [lost.refreshToken, 200]);
});

for (const [name, use] of Object.entries({
    'a read': statusOfMe,
    'a refused write': (server, { accessToken }) => server.request('POST', '/teams', { token: accessToken }),
    'the next refresh': refresh,
})) {
    test(`once ${name} has used a reply's tokens, the earlier token ends that sign-in alone`, async (t) => {
        const server = await startServer(t, { durable: true });
        const anna = await signUp(server, 'Anna');
        const tablet = await anotherDevice(server, anna);
        const arrived = await renewed(server, anna);
        await use(server, arrived);
        await server.restart();
        server.advance(61 * SECOND);
        await assertEnded(server, anna, /in uso anche altrove/);
        await assertEnded(server, arrived, /in uso anche altrove/);
        assert.deepEqual([await statusOfMe(server, arrived), await statusOfMe(server, tablet)], [401, 200]);
    });
}

test('refreshes that race within a minute all succeed', async (t) => {
    const server = await startServer(t);
    const anna = await signUp(server, 'Anna');
    const racers = await Promise.all([1, 2, 3, 4, 5].map(() => renewed(server, anna)));
    assert.equal(await statusOfMe(server, racers[0]), 200);
    server.advance(60 * SECOND);
    racers.push(await renewed(server, anna));
    assert.equal(new Set([anna, ...racers].map(({ refreshToken }) => refreshToken)).size, 2);
});

test('of the requests after a refresh, only the first causes a write', async (t) => {
    const server = await startServer(t);
    const tokens = await renewed(server, await signUp(server, 'Anna'));
    const { mock } = t.mock.method(server.app.services.database, 'transact');
    for (let round = 0; round < 3; round++) await Promise.all([1, 2, 3].map(() => statusOfMe(server, tokens)));
    assert.equal(mock.callCount(), 1);
});

test('on a full disk refreshing and reading go on, and tokens rotate again once there is room', async (t) => {
    const server = await startServer(t);
    const anna = await signUp(server, 'Anna');
    const lost = await renewed(server, anna);
    const { mock } = t.mock.method(server.app.services.database, 'transact', async () => {
        throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
    });
    for (let round = 0; round < 3; round++) {
        server.advance(DAY);
        assert.equal((await anna.get('/me')).displayName, 'Anna');
        assertRefused(await anna.send('PATCH', '/me', { theme: 'dark' }), 507, 'storage_full');
    }
    assert.equal(anna.refreshToken, lost.refreshToken);
    mock.restore();
    assert.notEqual((await renewed(server, anna)).refreshToken, lost.refreshToken);
});

test('a clock that is a year ahead for a while ends no sign-in, and leaves no token good for a year', async (t) => {
    const server = await startServer(t);
    const anna = await signUp(server, 'Anna');
    server.advance(365 * DAY);
    const ahead = await renewed(server, anna);
    const code = await requestCode(server, anna.email);
    assert.equal(await statusOfMe(server, ahead), 200);

    server.moveTo(START);
    assert.equal(await statusOfMe(server, ahead), 401);
    assert.equal(await statusOfMe(server, await renewed(server, ahead)), 200);
    assertRefused(await server.post('/auth/code/verify', { email: anna.email, code }), 401, 'wrong_code');
});

test('a refresh says why its sign-in ended', async (t) => {
    const server = await startServer(t);
    const anna = await signUp(server, 'Anna');
    const { email } = anna;
    const [idle, left] = [await anotherDevice(server, anna), await anotherDevice(server, anna)];
    await server.post('/auth/logout', { refreshToken: left.refreshToken });
    await assertEnded(server, left, /chiesta l’uscita/);

    server.advance(90 * DAY);
    await anna.get('/me');
    server.advance(SECOND);
    await server.app.services.write(removeIdleSessions);
    await assertEnded(server, idle, /90 giorni/);
    assert.deepEqual((await server.dump()).endedSessions, []);

    const tablet = await anotherDevice(server, anna);
    await anna.put('/me/password', { password: 'nuova password', currentPassword: PASSWORD });
    await assertEnded(server, tablet, /password è stata cambiata/);

    const proof = await server.post('/auth/code/verify', { email, code: await requestCode(server, email) });
    await assertEnded(server, anna, /usato un codice/);

    const owner = signedIn(server, succeeded(proof));
    await owner.delete('/me');
    await assertEnded(server, owner, /account è stato eliminato/);
    assert.equal((await refresh(server, owner)).body.reason, 'accountDeleted');
});
