import { mkdir, rm, writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { outboxDir } from '../../server/mail/mailer.js';
import { PASSWORD } from '../../server/test/support/people.js';
import { DAY } from '../../server/time.js';
import { button, dialog, field, fill } from './steps.js';

export const CODE_FIELD = 'Codice di 6 cifre';

export const signInAs = async (page, { email }, password = PASSWORD) => {
    await fill(page, { 'E-mail': email, Password: password });
    await button(page, 'Accedi').click();
};

export const typeMailedCode = async (page, server, email) => {
    await expect(field(page, CODE_FIELD)).toBeVisible();
    const [code] = /\d{6}/.exec((await server.mailTo(email)).at(-1).subject);
    await fill(page, { [CODE_FIELD]: code });
};

export const answer = (page, label) => button(dialog(page), label).click();

/** Taps a row, then one of the actions in its sheet. */
export const rowAction = async (page, row, action) => {
    await button(page, row).click();
    await answer(page, action);
};

export const outliveTrial = (server) => server.advance(15 * DAY);

/** Puts a file where the outbox should be, so that no mail can leave. Resolves to the repair. */
export const breakMail = async (server) => {
    const outbox = outboxDir(server.settings.dataDir);
    await rm(outbox, { recursive: true, force: true });
    await writeFile(outbox, '');
    return () => rm(outbox).then(() => mkdir(outbox));
};

export const storedKeys = (page, prefix) =>
    page.evaluate((start) => Object.keys(localStorage).filter((key) => key.startsWith(start)), prefix);
