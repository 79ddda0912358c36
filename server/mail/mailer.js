import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { v7 as newId } from 'uuid';
import { DAY, later, SECOND } from '../time.js';

const OUTBOX_KEPT = 7 * DAY;
const SHUTDOWN_GRACE = 2 * SECOND;

const HINTS = {
    ETLS: 'With a user in SMTP_URL, the mail server must offer STARTTLS, or the address must start with smtps://',
    EABORT: 'The mail server was too slow',
};

export const outboxDir = (dataDir) => join(dataDir, 'outbox');

// Outbox files are named `<instant>_<id>_<recipient's digest>.eml`: they sort by age and show no address.
const stampOf = (instant) => instant.replaceAll(':', '-');

// A password is sent only over TLS, and a connection that is given up is dropped without waiting for the server.
const smtpOptionsOf = (url) => ({ url, ...(url.includes('@') && { requireTLS: true }), socketCloseTimeout: 0 });

export function createMailer({ settings, secrets, clock, log }) {
    const outbox = outboxDir(settings.dataDir);
    const endingFor = (address) => `_${secrets.digest('outbox', address).slice(0, 12)}.eml`;
    const underWay = new Set();
    let isClosed = false;
    let transport;

    async function deliver({ to, subject, text }, signal) {
        // Loaded at the first mail, to keep start-up short.
        const { createTransport } = await import('nodemailer');
        transport ??= createTransport(
            settings.smtpUrl ? smtpOptionsOf(settings.smtpUrl) : { streamTransport: true, buffer: true },
        );
        const sent = await transport.sendMail({ from: settings.mailFrom, to: { address: to }, subject, text, signal });
        if (settings.smtpUrl) return;
        await mkdir(outbox, { recursive: true, mode: 0o700 });
        const name = `${stampOf(clock().toISOString())}_${newId()}${endingFor(to)}`;
        await writeFile(join(outbox, name), sent.message, { mode: 0o600 });
        log.warn(`SMTP_URL is not set, so a mail was written to ${join(outbox, name)}`);
    }

    async function removeFromOutbox(isUnwanted) {
        await mkdir(outbox, { recursive: true, mode: 0o700 });
        const unwanted = (await readdir(outbox)).filter((name) => name.endsWith('.eml') && isUnwanted(name));
        await Promise.all(unwanted.map((name) => rm(join(outbox, name), { force: true })));
    }

    return {
        /** Resolves to whether the mail left, by the deadline at the latest. */
        async send(mail) {
            if (isClosed) return false;
            const sending = new AbortController();
            const deadline = setTimeout(() => sending.abort(), settings.mailDeadline);
            underWay.add(sending);
            try {
                await deliver(mail, sending.signal);
                return true;
            } catch (error) {
                // The SMTP server's own words may quote the recipient.
                const fault = { code: error.code, smtpStatus: error.responseCode, hint: HINTS[error.code] };
                log.error(fault, 'A mail could not be sent');
                return false;
            } finally {
                clearTimeout(deadline);
                underWay.delete(sending);
            }
        },
        /** For the start of a shutdown: mail that has not left in a moment fails, so that its request is answered. */
        async close() {
            setTimeout(() => {
                isClosed = true;
                underWay.forEach((sending) => sending.abort());
            }, SHUTDOWN_GRACE).unref();
        },
        removeOldMail: (now) => removeFromOutbox((name) => name < stampOf(later(now, -OUTBOX_KEPT))),
        removeMailTo: (address) => removeFromOutbox((name) => name.endsWith(endingFor(address))),
    };
}
