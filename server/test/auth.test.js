import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '../time.js';
import { startServer } from './support/harness.js';
import {
    assertRefused,
    PASSWORD,
    proveMailbox,
    refresh,
    requestCode,
    signedIn,
    signUp,
    statusOfMe,
    succeeded,
} from './support/people.js';

const email = 'anna@example.com';
const signIn = (server, password = PASSWORD) => server.post('/auth/login', { email, password });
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

test('a code can ask before it makes an account, which then has the name that was typed', async (t) => {
    const server = await startServer(t);
    const code = await requestCode(server, email);
    const verify = (fields) => server.post('/auth/code/verify', { email, code, ...fields });
    assertRefused(await verify({ code: otherThan(code), createAccount: false }), 401, 'wrong_code');
    for (let asked = 0; asked < 6; asked++) assertRefused(await verify({ createAccount: false }), 409, 'no_account');
    assert.deepEqual((await server.dump()).users, []);

    const { user, isNew } = succeeded(await verify({ displayName: ' Anna Rossi ' }));
    assert.deepEqual([user.displayName, isNew], ['Anna Rossi', true]);
    const again = { code: await requestCode(server, email), displayName: 'Altra', createAccount: false };
    assert.equal(succeeded(await verify(again)).user.displayName, 'Anna Rossi');
});

test('a first code from another device keeps the password and the sign-ins of whoever types that password', async (t) => {
    const server = await startServer(t);
    const anna = await signUp(server, 'Anna');
    const code = await requestCode(server, email);
    const verify = (fields) => server.post('/auth/code/verify', { email, code, ...fields });
    assertRefused(await verify({ clearPassword: false }), 409, 'password_needed');
    assertRefused(await verify({ password: 'sbagliata' }), 401, 'wrong_credentials');
    assertRefused(await verify({ password: PASSWORD, code: otherThan(code) }), 401, 'wrong_code');
    assert.equal((await anna.get('/me')).emailVerified, false);

    const { user, passwordCleared } = succeeded(await verify({ password: PASSWORD }));
    assert.deepEqual([user.emailVerified, passwordCleared, await statusOfMe(server, anna)], [true, false, 200]);
    succeeded(await signIn(server));
    succeeded(await verify({ code: await requestCode(server, email), clearPassword: false }));
});

test('a mistyped address is corrected with the password, and its owner then gets nothing of the firm', async (t) => {
    const server = await startServer(t);
    const [anna, bruno] = [await signUp(server, 'Ana'), await signUp(server, 'Bruno')];
    await anna.post('/teams', { name: 'Cantiere Nord' });
    const strayCode = await requestCode(server, anna.email);
    const correct = (fields) => anna.send('PUT', '/me/email', { email, currentPassword: PASSWORD, ...fields });

    assertRefused(await correct({ currentPassword: 'sbagliata' }), 401, 'wrong_credentials');
    assertRefused(await correct({ email: bruno.email }), 409, 'email_taken');
    const corrected = succeeded(await correct({ email: ' Anna@Example.com' }));
    assert.deepEqual([corrected.email, corrected.emailVerified], [email, false]);
    assert.deepEqual(succeeded(await correct()), corrected);

    assertRefused(await anna.send('POST', '/auth/code/verify', { email, code: strayCode }), 401, 'wrong_code');
    const stranger = succeeded(await server.post('/auth/code/verify', { email: anna.email, code: strayCode }));
    assert.deepEqual([stranger.isNew, await signedIn(server, stranger).list('/teams')], [true, []]);

    await proveMailbox(server, { ...anna, email });
    assert.equal(succeeded(await signIn(server)).user.id, anna.id);
    assertRefused(await correct({ email: 'altra@example.com' }), 403, 'forbidden');
});

test('a code that races with a correction never proves the new address', async (t) => {
    const server = await startServer(t);
    for (let round = 0; round < 5; round++) {
        const person = await signUp(server, `Ugo${round}`);
        const code = await requestCode(server, person.email);
        await Promise.all([
            person.send('PUT', '/me/email', { email: `altrui${round}@example.com`, currentPassword: PASSWORD }),
            person.send('POST', '/auth/code/verify', { email: person.email, code, password: PASSWORD }),
        ]);
        const me = await person.get('/me');
        assert.equal(me.emailVerified, me.email === person.email);
    }
});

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
