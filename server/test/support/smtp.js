import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { startServer } from './harness.js';

// The mail server's certificate is smtp-server's own, which nobody has signed.
const TRUSTING = '?tls.rejectUnauthorized=false';

/** A server whose mail goes to a local SMTP server, and that one's `inbox`. */
export async function startWithSmtp(t, options = {}) {
    const { offersTls = true, credentials = 'posta:p%40ss@', query = TRUSTING, env, ...rest } = options;
    let onStalled;
    const inbox = {
        mails: [],
        logins: [],
        isRefusing: false,
        /** From now on no recipient is answered. Resolves when a mail is stuck there. */
        stall: () => new Promise((resolve) => (onStalled = resolve)),
    };
    const smtp = new SMTPServer({
        disabledCommands: offersTls ? [] : ['STARTTLS'],
        allowInsecureAuth: true,
        authOptional: !credentials,
        disableReverseLookup: true,
        onAuth({ username, password }, session, done) {
            inbox.logins.push(username);
            done(password === 'p@ss' ? null : new Error('No'), { user: username });
        },
        onRcptTo: (address, session, done) =>
            onStalled ? onStalled() : done(inbox.isRefusing ? new Error('Try later') : null),
        async onData(stream, { envelope }, done) {
            inbox.mails.push({
                ...(await simpleParser(stream)),
                recipients: envelope.rcptTo.map(({ address }) => address),
            });
            done();
        },
    });
    // A sender that gives up drops its connection.
    smtp.on('error', () => {});
    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    t.after(() => smtp.close());
    const SMTP_URL = `smtp://${credentials}127.0.0.1:${listener.address().port}${query}`;
    return {
        inbox,
        server: await startServer(t, { env: { SMTP_URL, MAIL_FROM: 'app@example.com', ...env }, ...rest }),
    };
}
