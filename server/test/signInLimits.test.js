import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../time.js';
import { START, startServer } from './support/harness.js';
import { assertRefused, lastCodeTo, PASSWORD, refresh, signUp, succeeded } from './support/people.js';

const email = 'anna@example.com';

/** `at(address, deviceTokens)` is somebody trying Anna's account. The requests are injected, and use no network. */
async function startLimited(t) {
    const server = await startServer(t, { env: { RATE_LIMIT: 'on' } });
    function at(address, deviceTokens) {
        const remoteAddress = typeof address === 'number' ? `192.0.2.${address}` : address;
        const post = (url, body) =>
            server.request('POST', url, { body: { email, deviceTokens, ...body }, remoteAddress });
        return {
            signIn: (fields) => post('/auth/login', { password: PASSWORD, ...fields }),
            guess: () => post('/auth/login', { password: 'sbagliata' }),
            askForCode: () => post('/auth/code/request'),
            enter: (code, fields) => post('/auth/code/verify', { code, ...fields }),
        };
    }
    return { server, at, anna: await signUp(server, 'Anna') };
}

/** Sends `count` requests at once, and gives how many were not refused as too many. */
async function admitted(count, send) {
    const answers = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
    return answers.filter(({ status }) => status !== 429).length;
}

function assertWait(answer, seconds, words) {
    assertRefused(answer, 429, 'too_many_requests');
    assert.deepEqual(
        [Number(answer.headers['retry-after']), answer.body.message],
        [seconds, `Troppi tentativi: riprova tra ${words}`],
    );
}

test('wrong passwords stop only their own address at that account, and the refusal gives the wait', async (t) => {
    const { server, at, anna } = await startLimited(t);
    const bruno = await signUp(server, 'Bruno');
    assert.equal(await admitted(60, at(1).guess), 10);
    assertWait(await at(1).signIn(), 900, '15 minuti');
    assertWait(await at(1).enter('123456', { password: 'sbagliata' }), 900, '15 minuti');
    succeeded(await at(2).signIn());
    succeeded(await at(1, [bruno.deviceToken, anna.deviceToken]).signIn());
    succeeded(await at(1).signIn({ email: bruno.email }));
    server.advance(14.5 * MINUTE);
    assertWait(await at(1).signIn(), 30, '1 minuto');
    server.advance(MINUTE / 2);
    succeeded(await at(1).signIn());

    assert.equal(await admitted(12, (index) => at(`2001:db8::${index + 1}`).guess()), 10);
});

test('many addresses share a wider cap, which a device that has signed in before does not meet', async (t) => {
    const { server, at, anna } = await startLimited(t);
    const bruno = await signUp(server, 'Bruno');
    const tablet = succeeded(await at(1).signIn());
    assert.equal(await admitted(55, (index) => at(index).guess()), 50);
    const forged = `${bruno.deviceToken.split('.')[0]}.${anna.deviceToken.split('.')[1]}`;
    assertWait(await at(99, [bruno.deviceToken, forged, 'è']).signIn(), 900, '15 minuti');

    assert.equal(await admitted(12, (index) => at(index, [tablet.deviceToken]).guess()), 10);
    succeeded(await at(99, [anna.deviceToken]).signIn());

    await anna.put('/me/password', { password: PASSWORD, currentPassword: PASSWORD });
    assertWait(await at(99, [anna.deviceToken]).signIn(), 900, '15 minuti');
    succeeded(await at(99, [succeeded(await refresh(server, anna)).deviceToken]).signIn());
});

test('requests for codes are counted in the same way, and a code can be typed when no other can be had', async (t) => {
    const { server, at, anna } = await startLimited(t);
    async function askAllDay(address) {
        for (let round = 0; round < 4; round++) {
            server.advance(15 * MINUTE);
            assert.equal(await admitted(6, at(address).askForCode), 5);
        }
    }
    await askAllDay(1);
    assertWait(await at(1).askForCode(), 83_700, '24 ore');
    await askAllDay(2);
    await askAllDay(3);
    assertRefused(await at(4).askForCode(), 429, 'too_many_requests');
    succeeded(await at(4).enter(await lastCodeTo(server, email), { password: PASSWORD }));
    succeeded(await at(1, [anna.deviceToken]).askForCode());
});

test('signing in again and again does not buy more codes to guess at', async (t) => {
    const { at } = await startLimited(t);
    let codes = 0;
    for (let device = 0; device < 13; device++) {
        const { deviceToken } = succeeded(await at(1).signIn());
        codes += await admitted(5, at(1, [deviceToken]).askForCode);
    }
    assert.equal(codes, 60);
    succeeded(await at(2).askForCode());
});

test('a stranger can neither replace a code nor use up its tries, and it still allows five in all', async (t) => {
    const { server, at } = await startLimited(t);
    async function statusAfter(ownMistakes) {
        succeeded(await at(1).askForCode());
        const code = await lastCodeTo(server, email);
        succeeded(await at(2).askForCode());
        const sent = (await server.mailTo(email)).map(({ subject }) => subject).join();
        const wrong = ['000000', '111111'].find((guess) => !sent.includes(guess));
        await admitted(8, (index) => at(2 + index).enter(wrong));
        await admitted(ownMistakes, () => at(1).enter(wrong));
        return (await at(1).enter(code)).status;
    }
    assert.deepEqual([await statusAfter(1), await statusAfter(2)], [200, 401]);
});

test('what was counted while the clock was a year ahead locks nobody out for that year', async (t) => {
    const { server, at } = await startLimited(t);
    server.advance(365 * DAY);
    assert.equal(await admitted(11, at(1).guess), 10);
    server.moveTo(START);
    succeeded(await at(1).signIn());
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
        const refused = await from('198.51.100.1');
        assertRefused(refused, 429, 'too_many_requests');
        assert.match(refused.body.message, /riprova tra \d+ minuti/);
        assert.equal((await from('198.51.100.2')).status, expected);
    });
}
