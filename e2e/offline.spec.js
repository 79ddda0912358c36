import { PASSWORD } from '../server/test/support/people.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import { addEntry, button, COST_AMOUNT, dialog, economicTile, fill, kpiTile, saveForm, text } from './support/steps.js';

const unsent = (page) => page.getByRole('region', { name: 'Da inviare' });

const isCached = (page, content) =>
    page.waitForFunction(
        (wanted) =>
            Object.entries(localStorage).some(([key, value]) => key.startsWith('cache.') && value.includes(wanted)),
        content,
    );

/** The network is up and the app's own files load, as on a phone, but the server does not answer. */
const silenceServer = async (context) => {
    const isApi = ({ pathname }) => !pathname.startsWith('/app');
    await context.route(isApi, (route) => route.abort());
    return () => context.unroute(isApi);
};

const savedAmounts = async (job) => (await job.owner.list(job.entriesUrl)).map((entry) => entry.actualCents).reverse();

test('check 9: a cash movement made in airplane mode is pending, then syncs', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openDevice(job.dashboard);
    await expect(button(page, 'Aggiungi registrazione')).toBeVisible();
    await page.context().setOffline(true);
    await expect(text(page, /Offline · dati del 01\/03\/2027 09:0/)).toBeVisible();
    await addEntry(page, { kind: 'Cassa', Importo: '1.500' });
    await expect(unsent(page)).toContainText('+€ 1.500,0001/03/2027');
    await expect(unsent(page)).toContainText('In attesa di invio');
    await expect(kpiTile(page, 'Cassa')).toContainText('€ 0,00');

    await button(page, 'Azioni sul progetto').click();
    for (const action of ['Esporta PDF', 'Modifica progetto', 'Archivia']) {
        await expect(button(dialog(page), `${action} Serve la connessione: ora sei offline.`)).toBeDisabled();
    }
    await button(dialog(page), 'Chiudi').click();

    await page.context().setOffline(false);
    await expect(unsent(page)).toBeHidden();
    await expect(kpiTile(page, 'Cassa')).toContainText('€ 1.500,00');
    await expect(text(page, 'Offline ·')).toBeHidden();
});

test('with the server down, a restarted app shows a dashboard it never opened, and keeps its queue', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const page = await openDevice({ ...job.dashboard, path: '' });
    await isCached(page, 'forecastCostCents');
    const restoreServer = await silenceServer(page.context());
    await page.reload();
    await button(page, /^Villa Bianchi/).click();
    await expect(economicTile(page)).toContainText('€ 14.000,00');
    await expect(text(page, 'Offline · dati del')).toBeVisible();
    for (const amount of ['3', '1', '2']) await addEntry(page, { [COST_AMOUNT]: amount });

    await page.reload();
    await expect(unsent(page).getByText('In attesa di invio')).toHaveCount(3);
    await restoreServer();
    await expect(unsent(page)).toBeHidden({ timeout: 20_000 });
    expect(await savedAmounts(job)).toEqual([300, 100, 200]);
});

test('a rejected entry shows its reason, blocks nothing, and can be corrected or discarded', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const page = await openDevice(job.dashboard);
    await expect(button(page, 'Aggiungi registrazione')).toBeVisible();
    await page.context().setOffline(true);
    for (const [amount, date] of [
        ['1', '1/9/27'],
        ['2', '2/9/27'],
        ['3', '1/3/27'],
    ]) {
        await addEntry(page, { [COST_AMOUNT]: amount, Data: date });
    }
    await job.owner.patch(job.projectUrl, { version: job.project.version, dueDate: '2027-04-30' });
    await page.context().setOffline(false);
    await expect(unsent(page).getByText('La data deve essere tra il 30/01/2027 e il 30/05/2027')).toHaveCount(2);
    await expect(button(page, /^Speso/)).toContainText('€ 3,00');

    await button(unsent(page), 'Scarta').first().click();
    await button(dialog(page), 'Scarta').click();
    await button(unsent(page), 'Modifica').click();
    await fill(page, { Data: '2/4/27' });
    await saveForm(page);
    await expect(unsent(page)).toBeHidden();
    expect(await savedAmounts(job)).toEqual([300, 200]);
});

test('two tabs keep each other’s queued entries', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const left = await openDevice(job.dashboard);
    const right = await left.context().newPage();
    await right.goto(job.dashboard.path);
    for (const page of [left, right]) await expect(button(page, 'Aggiungi registrazione')).toBeVisible();
    await left.context().setOffline(true);
    await addEntry(left, { [COST_AMOUNT]: '1' });
    await addEntry(right, { [COST_AMOUNT]: '2' });
    await addEntry(left, { [COST_AMOUNT]: '3' });
    await expect(unsent(right).getByText('In attesa di invio')).toHaveCount(3);

    await left.context().setOffline(false);
    for (const page of [left, right]) await expect(unsent(page)).toBeHidden();
    expect(await savedAmounts(job)).toEqual([100, 200, 300]);
});

test('queued entries outlive the sign-in, and are sent when their account returns', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openDevice(job.dashboard);
    await expect(button(page, 'Aggiungi registrazione')).toBeVisible();
    await page.context().setOffline(true);
    await addEntry(page, { [COST_AMOUNT]: '7' });
    await job.owner.put('/me/password', { currentPassword: PASSWORD, password: 'porte in legno' });
    await page.context().setOffline(false);

    await fill(page, { 'E-mail': job.owner.email, Password: 'porte in legno' });
    expect(await savedAmounts(job)).toEqual([]);
    await button(page, 'Accedi').click();
    await expect.poll(() => savedAmounts(job)).toEqual([700]);
});
