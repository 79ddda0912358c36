import { PASSWORD } from '../server/test/support/people.js';
import { answer, outliveTrial } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import {
    addEntry,
    alertCard,
    button,
    COST_AMOUNT,
    cutSocket,
    dialog,
    economicTile,
    fill,
    goBack,
    kpiTile,
    saveForm,
    tab,
    text,
} from './support/steps.js';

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

test('waiting entries are corrected and removed, also those that had arrived unanswered', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const page = await openDevice(job.dashboard);
    await page.route('**/entries', (route) => route.fetch().then(() => route.abort()));
    await addEntry(page, { [COST_AMOUNT]: '900' });
    await page.context().setOffline(true);
    await page.unrouteAll({ behavior: 'wait' });
    await addEntry(page, { [COST_AMOUNT]: '5' });
    expect(await savedAmounts(job)).toEqual([90_000]);

    await button(unsent(page), /€.900,00/).click();
    await fill(page, { [COST_AMOUNT]: '90' });
    await saveForm(page);
    await button(unsent(page), /€.5,00/).click();
    await button(page, 'Elimina registrazione').click();
    await answer(page, 'Scarta');
    await expect(button(unsent(page), /In attesa di invio/)).toHaveText([/€.90,00/]);
    await page.context().setOffline(false);
    await expect(unsent(page)).toBeHidden();
    expect(await savedAmounts(job)).toEqual([9000]);
});

test('an entry whose project is gone names its team, is read in full and moves to another job', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const school = await job.addProject({ name: 'Scuola Verdi' });
    const notes = `${'Posati i telai del piano. '.repeat(12)}Manca una maniglia.`;
    const page = await openDevice(job.dashboard);
    await expect(button(page, 'Aggiungi registrazione')).toBeVisible();
    await page.context().setOffline(true);
    await addEntry(page, { kind: 'Posa', 'Ore a persona': '8', Note: notes });
    await goBack(page);
    await job.owner.delete(job.projectUrl);
    await page.context().setOffline(false);

    await button(page, /1 rifiutata/).click();
    await expect(text(page, 'Il progetto è stato eliminato')).toBeVisible();
    await expect(text(page, job.team.name)).toBeVisible();
    await button(page, 'Apri').click();
    await expect(button(page, 'Apri')).toBeHidden();
    expect(
        await page
            .getByText(notes)
            .last()
            .evaluate((node) => node.scrollHeight - node.clientHeight),
    ).toBe(0);
    await button(page, 'Sposta in un altro progetto').click();
    await answer(page, /^Scuola Verdi/);
    await expect(text(page, 'Tutto inviato')).toBeVisible();
    expect(await job.owner.list(`/projects/${school.id}/entries`)).toMatchObject([{ hours: 8, notes }]);
});

test('an entry refused for the subscription goes by itself once that is back', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openDevice({ ...job.dashboard, as: await job.hire('Elio', 'editor', [job.project.id]) });
    await expect(button(page, 'Aggiungi registrazione')).toBeVisible();
    await page.context().setOffline(true);
    await addEntry(page, { [COST_AMOUNT]: '7' });
    outliveTrial(server);
    await page.context().setOffline(false);
    await expect(unsent(page)).toContainText('L’abbonamento del team è scaduto');
    await job.owner.post('/me/entitlement/purchase');
    await expect(unsent(page)).toBeHidden();
    expect(await savedAmounts(job)).toEqual([700]);
});

test('a full or broken server is named as such, and the entry waits for it', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openDevice(job.dashboard);
    await expect(button(page, 'Aggiungi registrazione')).toBeVisible();
    const failWith = (status, code) =>
        page.route(/\/(entries|health)$/, (route) => route.fulfill({ status, json: { code, message: code } }));
    await failWith(507, 'storage_full');
    await addEntry(page, { [COST_AMOUNT]: '7' });
    await expect(text(page, 'Salvato sul dispositivo. Il server ha finito lo spazio')).toBeVisible();
    await expect(text(page, 'Spazio esaurito sul server')).toBeVisible();
    await failWith(503, 'unavailable');
    await expect(text(page, 'Server guasto · dati del')).toBeVisible({ timeout: 20_000 });
    await page.unrouteAll();
    await expect(unsent(page)).toBeHidden({ timeout: 20_000 });
    await expect(text(page, 'Server guasto')).toBeHidden();
    expect(await savedAmounts(job)).toEqual([700]);
});

test('with the socket down, the user’s own entry still reaches Avvisi and Attività', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openDevice({ ...job.dashboard, path: '' });
    await cutSocket(page);
    for (const name of ['Avvisi', 'Attività', 'Progetti']) await tab(page, name).click();
    await button(page, /^Villa Bianchi/).click();
    await addEntry(page, { [COST_AMOUNT]: '9.500' });
    await goBack(page);
    await tab(page, 'Avvisi').click();
    await expect(alertCard(page, /Budget/)).toContainText('Budget usato al 95%');
    await tab(page, 'Attività').click();
    await expect(text(page, 'ha registrato un costo')).toBeVisible();
});
