import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { DAY, SECOND } from '../time.js';
import { startServer } from './support/harness.js';
import { assertRefused, requestCode, signUp, succeeded } from './support/people.js';

async function startWithSmtp(t) {
    const inbox = { mails: [], isRefusing: false };
    const smtp = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        allowInsecureAuth: true,
        disableReverseLookup: true,
        onAuth: ({ username, password }, session, done) =>
            done(password === 'p@ss' ? null : new Error('No'), { user: username }),
        onRcptTo: (address, session, done) => done(inbox.isRefusing ? new Error('Try later') : null),
        async onData(stream, { envelope }, done) {
            inbox.mails.push({
                ...(await simpleParser(stream)),
                recipients: envelope.rcptTo.map(({ address }) => address),
            });
            done();
        },
    });
    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    t.after(() => smtp.close());
    const env = { SMTP_URL: `smtp://posta:p%40ss@127.0.0.1:${listener.address().port}`, MAIL_FROM: 'app@example.com' };
    return { inbox, server: await startServer(t, { env }) };
}

test('a code goes through the SMTP server, and a failure is reported and can be retried', async (t) => {
    const { server, inbox } = await startWithSmtp(t);
    const email = 'anna@example.com';
    inbox.isRefusing = true;
    assertRefused(await server.post('/auth/code/request', { email }), 503, 'mail_failed');
    inbox.isRefusing = false;
    assert.equal((await server.post('/auth/code/request', { email })).status, 204);

    const [{ subject, from, recipients }] = inbox.mails;
    assert.deepEqual([from.text, recipients, await server.mailTo(email)], ['app@example.com', [email], []]);
    succeeded(await server.post('/auth/code/verify', { email, code: /\d{6}/.exec(subject)[0] }));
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
