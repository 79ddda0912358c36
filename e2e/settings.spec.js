import { readFile } from 'node:fs/promises';
import { cost, signUp } from '../server/test/support/people.js';
import { answer, signInAs, storedKeys } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import { addEntry, button, choose, COST_AMOUNT, dialog, fill, goBack, saveForm, tab, text } from './support/steps.js';

const darkChoice = (page) => page.getByRole('radio', { name: 'Scuro' });

/** Leaves one cost in the queue, and Settings open. */
const queueCost = async (page) => {
    await page.route('**/entries', (route) => route.fulfill({ status: 500, json: { code: 'internal', message: '' } }));
    await addEntry(page, { [COST_AMOUNT]: '250' });
    await goBack(page);
    await tab(page, 'Impostazioni').click();
};

test('name and notification toggles are saved on the account, and its data can be downloaded', async ({
    server,
    openDevice,
}) => {
    const anna = await signUp(server, 'Anna');
    const page = await openDevice({ as: anna });
    await button(page, 'Impostazioni').click();
    await button(page, /modifica il nome/).click();
    await fill(page, { 'Nome e cognome': 'Anna D’Amico <b>' });
    await saveForm(page);
    await expect(text(page, 'Anna D’Amico <b>')).toBeVisible();
    const cash = page.getByRole('switch', { name: /^Cassa/ });
    await cash.click();
    await expect(cash).not.toBeChecked();
    expect((await anna.get('/me')).notifications).toMatchObject({ cash: false, budget: true });

    const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Scarica i miei dati/).click()]);
    expect(download.suggestedFilename()).toBe('i-miei-dati.json');
    expect(JSON.parse(await readFile(await download.path()))).toEqual(await anna.get('/me/data'));
});

test('a theme chosen offline applies at once, and reaches the account and its other devices later', async ({
    server,
    openDevice,
}) => {
    const anna = await signUp(server, 'Anna');
    const page = await openDevice({ as: anna, path: 'account' });
    await expect(text(page, anna.email)).toBeVisible();
    await page.context().setOffline(true);
    await expect(text(page, /^Offline/)).toBeVisible();
    await choose(page, 'Scuro');
    await expect(text(page, 'Tema')).toHaveCSS('color', 'rgb(233, 239, 248)');
    await page.context().setOffline(false);
    await expect.poll(async () => (await anna.get('/me')).theme).toBe('dark');
    await expect(darkChoice(page)).toBeChecked();
    await expect(darkChoice(await openDevice({ as: anna, path: 'account' }))).toBeChecked();
});

test('signing out warns of unsent entries, clears the cache, and keeps them for that account alone', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const ada = await job.hire('Ada', 'admin');
    const page = await openDevice(job.dashboard);
    await queueCost(page);
    await expect.poll(() => storedKeys(page, 'cache.')).toHaveLength(1);
    await button(page, 'Esci').click();
    await expect(dialog(page)).toContainText('1 registrazione non è stata inviata');
    await answer(page, 'Esci comunque');
    await expect(button(page, 'Accedi')).toBeVisible();
    expect(await storedKeys(page, 'cache.')).toEqual([]);
    expect(await storedKeys(page, 'session.tokens')).toEqual([]);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(job.owner.email);
    await expect(text(page, '1 registrazione è in attesa su questo dispositivo')).toBeVisible();

    await page.unroute('**/entries');
    await signInAs(page, ada);
    await expect(button(page, /^Cantiere Nord/)).toBeVisible();
    await button(page, 'Impostazioni').click();
    await button(page, 'Esci').click();
    await answer(page, 'Esci');
    expect(await job.owner.list(job.entriesUrl)).toEqual([]);
    await signInAs(page, job.owner);
    await expect
        .poll(() => job.owner.list(job.entriesUrl))
        .toMatchObject([{ actualCents: 25_000, authorName: 'Anna' }]);
});

test('an Owner cannot delete the account, and is led to the team', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openDevice({ ...job.dashboard, path: 'impostazioni' });
    await expect(button(page, /^I tuoi team/)).toBeVisible();
    await button(page, 'Elimina account').click();
    await expect(dialog(page)).toContainText('cedi a un amministratore oppure elimina: “Cantiere Nord”');
    await answer(page, 'Vai al team');
    await expect(button(page, /^Elimina team/)).toBeVisible();
});

test('deleting an account drops its queue and leaves its entries to "Utente eliminato"', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const elio = await job.hire('Elio', 'editor', [job.project.id]);
    await elio.post(job.entriesUrl, cost(10_000));
    const page = await openDevice({ ...job.dashboard, as: elio });
    await queueCost(page);
    await button(page, 'Elimina account').click();
    await expect(dialog(page)).toContainText('Andrà persa anche 1 registrazione');
    await answer(page, 'Elimina account');
    await expect(button(page, 'Accedi')).toBeVisible();
    await expect.poll(() => storedKeys(page, 'queue.')).toEqual([]);
    expect(await storedKeys(page, 'cache.')).toEqual([]);

    const owner = await openDevice({ ...job.dashboard, path: 'attivita' });
    await expect(text(owner, 'Utente eliminato ha registrato un costo')).toBeVisible();
    await expect(owner.getByText('Elio')).toHaveCount(0);
});
