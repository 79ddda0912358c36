import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { v7 as newId } from 'uuid';
import { DAY, later, SECOND } from '../time.js';

const OUTBOX_KEPT = 7 * DAY;
const SMTP_TIMEOUTS = { connectionTimeout: 5 * SECOND, greetingTimeout: 5 * SECOND, socketTimeout: 10 * SECOND };

export const outboxDir = (dataDir) => join(dataDir, 'outbox');

// Outbox files are named `<instant>_<id>_<recipient's digest>.eml`: they sort by age and show no address.
const stampOf = (instant) => instant.replaceAll(':', '-');

export function createMailer({ settings, secrets, clock, log }) {
    const outbox = outboxDir(settings.dataDir);
    const endingFor = (address) => `_${secrets.digest('outbox', address).slice(0, 12)}.eml`;
    let transport;

    async function deliver({ to, subject, text }) {
        // Loaded at the first mail, to keep start-up short.
        const { createTransport } = await import('nodemailer');
        transport ??= createTransport(
            settings.smtpUrl ? { url: settings.smtpUrl, ...SMTP_TIMEOUTS } : { streamTransport: true, buffer: true },
        );
        const sent = await transport.sendMail({ from: settings.mailFrom, to: { address: to }, subject, text });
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
        /** Resolves to whether the mail left. */
        async send(mail) {
            try {
                await deliver(mail);
                return true;
            } catch (error) {
                // The SMTP server's own words may quote the recipient.
                log.error({ code: error.code, smtpStatus: error.responseCode }, 'A mail could not be sent');
                return false;
            }
        },
        removeOldMail: (now) => removeFromOutbox((name) => name < stampOf(later(now, -OUTBOX_KEPT))),
        removeMailTo: (address) => removeFromOutbox((name) => name.endsWith(endingFor(address))),
    };
}
