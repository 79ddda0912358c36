import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, SECOND } from '../time.js';
import { startServer } from './support/harness.js';
import { assertRefused, requestCode, signUp, succeeded } from './support/people.js';
import { startWithSmtp } from './support/smtp.js';

const email = 'anna@example.com';
const askForCode = (server) => server.post('/auth/code/request', { email });

test('a code goes through the SMTP server, and mail that fails is reported, not counted, and spoils no code', async (t) => {
    const { server, inbox } = await startWithSmtp(t, { env: { RATE_LIMIT: 'on' } });
    assert.equal((await askForCode(server)).status, 204);
    inbox.isRefusing = true;
    for (let tries = 0; tries < 6; tries++) assertRefused(await askForCode(server), 503, 'mail_failed');
    assert.equal((await server.dump()).signInCodes.length, 1);
    inbox.isRefusing = false;
    assert.equal((await askForCode(server)).status, 204);

    const [{ subject, from, recipients }] = inbox.mails;
    assert.deepEqual([from.text, recipients, await server.mailTo(email)], ['app@example.com', [email], []]);
    succeeded(await server.post('/auth/code/verify', { email, code: /\d{6}/.exec(subject)[0] }));
});

for (const query of ['', '?requireTLS=false&ignoreTLS=true']) {
    test(`the password never goes to a mail server without TLS (smtp://…${query})`, async (t) => {
        const { server, inbox } = await startWithSmtp(t, { offersTls: false, query, env: { LOG_LEVEL: 'error' } });
        assertRefused(await askForCode(server), 503, 'mail_failed');
        assert.deepEqual([inbox.logins, inbox.mails], [[], []]);
        assert.match(server.logged.join(''), /must offer STARTTLS/);
    });
}

test('a relay that needs no password needs no TLS', async (t) => {
    const { server, inbox } = await startWithSmtp(t, { offersTls: false, credentials: '' });
    assert.deepEqual([(await askForCode(server)).status, inbox.mails.length], [204, 1]);
});

test('a mail server that stalls is given up at the deadline', async (t) => {
    const { server, inbox } = await startWithSmtp(t, { settings: { mailDeadline: SECOND / 2 } });
    inbox.stall();
    assertRefused(await askForCode(server), 503, 'mail_failed');
});

test('a shutdown does not wait for a mail server that stalls, and answers the request', async (t) => {
    const { server, inbox } = await startWithSmtp(t, { settings: { mailDeadline: DAY } });
    const stalled = inbox.stall();
    const body = JSON.stringify({ email });
    const asking = fetch(`${await server.address()}/auth/code/request`, { method: 'POST', body });
    await stalled;
    const [answer] = await Promise.all([asking, server.app.close()]);
    assert.equal((await answer.json()).code, 'mail_failed');
});

test('an invite outlives a mail failure, and users’ text stays text in it', async (t) => {
    const { server, inbox } = await startWithSmtp(t);
    const anna = await signUp(server, 'Anna');
    const name = "D'Amico & <b>più</b>\r\nBcc: spia@example.com";
    const invitesUrl = `/teams/${(await anna.post('/teams', { name })).id}/invites`;

    inbox.isRefusing = true;
    const { id, mailFailed } = await anna.post(invitesUrl, { email: 'vera@example.com', role: 'viewer' });
    assert.deepEqual([mailFailed, (await anna.list(invitesUrl))[0].mailFailed], [true, true]);
    assertRefused(await anna.send('POST', `/invites/${id}/resend`), 503, 'mail_failed');
    inbox.isRefusing = false;
    await anna.post(`/invites/${id}/resend`);
    assert.equal((await anna.list(invitesUrl))[0].mailFailed, false);

    const [{ recipients, text, html, bcc }] = inbox.mails;
    assert.deepEqual([recipients, html, bcc], [['vera@example.com'], false, undefined]);
    assert.ok(text.includes("D'Amico & <b>più</b>"));
});

test('outbox files go after 7 days', async (t) => {
    const server = await startServer(t);
    await requestCode(server, 'anna@example.com');
    const keptAfter = async (milliseconds) => {
        server.advance(milliseconds);
        await server.app.runNightly();
        return (await server.mailTo('anna@example.com')).length;
    };
    assert.deepEqual([await keptAfter(7 * DAY), await keptAfter(SECOND)], [1, 0]);
});
