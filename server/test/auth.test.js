import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, SECOND } from '../time.js';
import { startServer } from './support/harness.js';
import { assertRefused, PASSWORD, proveMailbox, requestCode, signedIn, signUp, succeeded } from './support/people.js';

const email = 'anna@example.com';
const signIn = (server, password = PASSWORD) => server.post('/auth/login', { email, password });
const refresh = (server, { refreshToken }) => server.post('/auth/refresh', { refreshToken });
const statusOfMe = async (server, { accessToken }) =>
    (await server.request('GET', '/me', { token: accessToken })).status;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('an address is one account whatever its spelling, and the password is stored as Argon2id', async (t) => {
    const server = await startServer(t);
    const account = { email: ' Anna@Example.com ', password: PASSWORD, displayName: 'Anna' };
    const answers = await Promise.all([server.post('/auth/signup', account), server.post('/auth/signup', account)]);
    assert.deepEqual(answers.map(({ status, body }) => body.code ?? status).sort(), [201, 'email_taken']);
    assert.equal(succeeded(await signIn(server)).user.email, email);
    assertRefused(await signIn(server, 'un’altra password'), 401, 'wrong_credentials');
    assertRefused(
        await server.post('/auth/login', { email: 'x@example.com', password: PASSWORD }),
        401,
        'wrong_credentials',
    );
    assert.match((await server.dump()).users[0], /\$argon2id\$v=19\$m=19456,t=2/);
});

test('an access token lasts 15 minutes, ends with its sign-in and cannot be forged', async (t) => {
    const server = await startServer(t);
    const anna = await signUp(server, 'Anna');
    const [, claims] = anna.accessToken.split('.');
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
    assert.equal(await statusOfMe(server, { accessToken: unsigned }), 401);
    assertRefused(
        await refresh(server, { refreshToken: anna.refreshToken.replace('.0.', '.1.') }),
        401,
        'unauthenticated',
    );

    server.advance(15 * MINUTE - SECOND);
    assert.equal(await statusOfMe(server, anna), 200);
    server.advance(SECOND);
    assert.equal(await statusOfMe(server, anna), 401);

    const renewed = succeeded(await refresh(server, anna));
    assert.equal((await server.post('/auth/logout', { refreshToken: renewed.refreshToken })).status, 204);
    assert.deepEqual([await statusOfMe(server, renewed), (await refresh(server, renewed)).status], [401, 401]);
});

test('racing refreshes all succeed, and reuse after a minute ends only that sign-in', async (t) => {
    const server = await startServer(t);
    const anna = await signUp(server, 'Anna');
    const tablet = succeeded(await signIn(server));
    const racers = (await Promise.all([1, 2, 3, 4, 5].map(() => refresh(server, anna)))).map(succeeded);
    assert.equal(new Set([anna, ...racers].map(({ refreshToken }) => refreshToken)).size, 2);

    server.advance(60 * SECOND);
    succeeded(await refresh(server, anna));
    server.advance(SECOND);
    assertRefused(await refresh(server, anna), 401, 'unauthenticated');
    assert.deepEqual([await statusOfMe(server, racers[0]), await statusOfMe(server, tablet)], [401, 200]);

    server.advance(90 * DAY);
    assertRefused(await refresh(server, tablet), 401, 'unauthenticated');
});

test('a code creates the account, works once, and lasts 10 minutes and 5 tries', async (t) => {
    const server = await startServer(t);
    const verify = (code) => server.post('/auth/code/verify', { email, code });

    const first = await requestCode(server, email);
    for (let tries = 0; tries < 4; tries++) assertRefused(await verify(otherThan(first)), 401, 'wrong_code');
    const answers = await Promise.all([verify(first), verify(first)]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401]);
    const { user, passwordCleared, isNew } = answers.find(({ status }) => status === 200).body;
    assert.deepEqual([user.emailVerified, user.hasPassword, passwordCleared, isNew], [true, false, false, true]);

    const guessed = await requestCode(server, email);
    await Promise.all([1, 2, 3, 4, 5].map(() => verify(otherThan(guessed))));
    assertRefused(await verify(guessed), 401, 'wrong_code');

    const late = await requestCode(server, email);
    server.advance(10 * MINUTE);
    assertRefused(await verify(late), 401, 'wrong_code');
});

test('whoever registered an address that is not theirs loses the account to its owner', async (t) => {
    const server = await startServer(t);
    const squatter = await signUp(server, 'Anna');
    const answer = succeeded(await server.post('/auth/code/verify', { email, code: await requestCode(server, email) }));
    assert.equal(answer.passwordCleared, true);
    assert.deepEqual([await statusOfMe(server, squatter), (await refresh(server, squatter)).status], [401, 401]);
    assertRefused(await signIn(server), 401, 'wrong_credentials');

    await signedIn(server, answer).put('/me/password', { password: 'la mia password' });
    succeeded(await signIn(server, 'la mia password'));
});

test('proving the mailbox while signed in keeps the password, also when the token had lapsed', async (t) => {
    const server = await startServer(t);
    const anna = await signUp(server, 'Anna');
    server.advance(20 * MINUTE);
    const body = { email, code: await requestCode(server, email) };
    assertRefused(
        await server.request('POST', '/auth/code/verify', { token: anna.accessToken, body }),
        401,
        'unauthenticated',
    );
    assert.equal((await anna.post('/auth/code/verify', body)).passwordCleared, false);

    const elsewhere = await server.post('/auth/code/verify', { email, code: await requestCode(server, email) });
    assert.equal(elsewhere.body.passwordCleared, false);
    succeeded(await signIn(server));
});

test('a new password needs the old one unless a code is fresh, and ends the other sign-ins', async (t) => {
    const server = await startServer(t);
    const anna = await signUp(server, 'Anna');
    await proveMailbox(server, anna);
    server.advance(16 * MINUTE);
    const tablet = succeeded(await signIn(server));
    const change = (currentPassword) =>
        anna.send('PUT', '/me/password', { password: 'nuova password', currentPassword });

    assertRefused(await change(), 400, 'invalid');
    assertRefused(await change('sbagliata'), 401, 'wrong_credentials');
    assert.equal((await change(PASSWORD)).status, 204);
    assert.deepEqual([await statusOfMe(server, anna), await statusOfMe(server, tablet)], [200, 401]);
    assertRefused(await signIn(server), 401, 'wrong_credentials');
});

test('guesses at one account are limited from any address, and other accounts are not', async (t) => {
    const server = await startServer(t, { env: { RATE_LIMIT: 'on' } });
    await signUp(server, 'Anna');
    const bruno = await signUp(server, 'Bruno');
    const guess = (index) =>
        server.request('POST', '/auth/login', {
            body: { email, password: 'sbagliata' },
            remoteAddress: `192.0.2.${index}`,
        });
    const guesses = await Promise.all(Array.from({ length: 12 }, (_, index) => guess(index)));
    assert.equal(guesses.filter(({ status }) => status === 401).length, 10);

    const limited = await signIn(server);
    assertRefused(limited, 429, 'too_many_requests');
    assert.equal(limited.headers['retry-after'], '900');
    succeeded(await server.post('/auth/login', { email: bruno.email, password: PASSWORD }));
    server.advance(15 * MINUTE);
    succeeded(await signIn(server));

    for (let sent = 0; sent < 5; sent++) await requestCode(server, email);
    assertRefused(await server.post('/auth/code/request', { email }), 429, 'too_many_requests');
});

for (const [trustProxy, expected] of [
    ['', 429],
    ['loopback', 400],
]) {
    test(`a forwarded address counts only from a trusted proxy (TRUST_PROXY="${trustProxy}")`, async (t) => {
        const server = await startServer(t, { env: { RATE_LIMIT: 'on', TRUST_PROXY: trustProxy } });
        const from = (address) => server.request('POST', '/auth/signup', { headers: { 'x-forwarded-for': address } });
        for (let index = 0; index < 60; index++)
            assert.equal((await from(`192.0.2.${index}, 198.51.100.1`)).status, 400);
        assertRefused(await from('198.51.100.1'), 429, 'too_many_requests');
        assert.equal((await from('198.51.100.2')).status, expected);
    });
}

test('the log holds no token, code, password or address of a mailbox', async (t) => {
    const server = await startServer(t, { env: { LOG_LEVEL: 'info' } });
    const anna = await signUp(server, 'Anna');
    const code = await requestCode(server, email);
    await anna.post('/auth/code/verify', { email, code });
    await anna.send('GET', `/nowhere?token=${anna.accessToken}`);
    await refresh(server, anna);
    const log = server.logged.join('');
    assert.match(log, /"route":"\/auth\/code\/verify"/);
    for (const secret of [anna.accessToken, anna.refreshToken, PASSWORD, `"${code}`, email])
        assert.ok(!log.includes(secret));
});
