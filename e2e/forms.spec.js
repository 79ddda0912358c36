import { cost, entry } from '../server/test/support/people.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import {
    addEntry,
    button,
    choose,
    COST_AMOUNT,
    dialog,
    field,
    fill,
    goBack,
    heading,
    projectAction,
    saveForm,
    startEntry,
    tab,
    text,
} from './support/steps.js';

test('bad typing gets its reason under the field, and loses nothing', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openDevice(job.dashboard);
    await startEntry(page);
    await fill(page, { [COST_AMOUNT]: '-200', Descrizione: 'Vetri resi', Data: '31/04/2027' });
    await button(page, 'Salva').click();
    await expect(page.getByRole('alert')).toHaveText([/Nota di credito/, /Questa data non esiste/]);
    await fill(page, { [COST_AMOUNT]: '1,234', Data: '1/1/27' });
    await expect(page.getByRole('alert')).toHaveText([
        /per esempio 1\.234,56/,
        /tra il 30\/01\/2027 e il 30\/10\/2027/,
    ]);

    await tab(page, 'Sicurezza').click();
    await tab(page, 'Costo').click();
    await goBack(page);
    await button(dialog(page), 'Continua a scrivere').click();
    await expect(field(page, 'Descrizione')).toHaveValue('Vetri resi');
    await page.goBack();
    await button(dialog(page), 'Esci senza salvare').click();
    await expect(heading(page, 'Villa Bianchi')).toBeVisible();
    expect(await job.owner.list(job.entriesUrl)).toEqual([]);
});

test('an amount survives opening and saving again, and a cost can move month and category', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const page = await openDevice({ ...job.dashboard, path: `${job.dashboard.path}/costi` });
    await addEntry(page, { [COST_AMOUNT]: '3.8' });
    await button(page, /€.3,80/).click();
    await expect(field(page, COST_AMOUNT)).toHaveValue('3,80');
    await choose(page, 'Trasporti');
    await fill(page, { Data: '2.4.27' });
    await saveForm(page);
    await expect(page.getByRole('article')).toContainText('Trasporti€ 3,8002/04/2027');
    expect(await job.owner.list(job.entriesUrl)).toMatchObject([
        { actualCents: 380, estimatedCents: null, category: 'transport', date: '2027-04-02' },
    ]);
});

test('a double tap on Salva, or a lost reply, makes one entry', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openDevice(job.dashboard);
    await startEntry(page);
    await fill(page, { [COST_AMOUNT]: '10' });
    await button(page, 'Salva').dblclick();
    await expect(button(page, /^Speso/)).toContainText('€ 10,00');

    await page.route('**/entries', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await addEntry(page, { [COST_AMOUNT]: '5' });
    await expect(page.getByRole('region', { name: 'Da inviare' })).toBeHidden();
    await expect(button(page, /^Speso/)).toContainText('€ 15,00');
    expect(await job.owner.list(job.entriesUrl)).toHaveLength(2);
});

test('holidays are added singly, as a range, or even left typed', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openDevice(job.dashboard);
    await projectAction(page, 'Modifica progetto');
    await button(page, /^Festività e chiusure/).click();
    for (const [from, to] of [
        ['9/8/27', '11/8/27'],
        ['24/6/27', ''],
        ['7/7/27', ''],
    ]) {
        await fill(page, { 'Chiuso dal': from, 'Fino al': to });
        await button(page, 'Aggiungi chiusura').click();
    }
    await expect(button(page, 'Togli 09/08/2027 – 11/08/2027')).toBeVisible();
    await button(page, 'Togli 07/07/2027').click();
    await fill(page, { 'Chiuso dal': '1/9/27' });
    await saveForm(page);
    expect((await job.owner.get(job.projectUrl)).holidays).toEqual([
        '2027-06-24',
        '2027-08-09',
        '2027-08-10',
        '2027-08-11',
        '2027-09-01',
    ]);
});

test('an Editor changes their own entries, and only reads the others', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const editor = await job.hire('Elio', 'editor', [job.project.id]);
    await job.owner.post(job.entriesUrl, cost(100, { description: 'Di Anna' }));
    await editor.post(job.entriesUrl, cost(200, { description: 'Di Elio' }));
    const page = await openDevice({ as: editor, team: job.team, path: `${job.dashboard.path}/costi` });
    await button(page, /^Di Anna/).click();
    await expect(text(page, 'Possono modificarla chi l’ha inserita')).toBeVisible();
    await goBack(page);
    await button(page, /^Di Elio/).click();
    await expect(button(page, 'Elimina registrazione')).toBeEnabled();
});

test('in the room that a keyboard leaves, amount, categories, effect and Salva are all in view', async ({
    server,
    openDevice,
}) => {
    const page = await openDevice({ ...(await openJob(server)).dashboard, viewport: { width: 360, height: 440 } });
    await startEntry(page);
    await fill(page, { [COST_AMOUNT]: '10.100' });
    for (const part of [
        field(page, COST_AMOUNT),
        page.getByRole('radio', { name: 'Altro' }),
        text(page, 'superi il budget'),
        button(page, 'Salva'),
    ]) {
        await expect(part).toBeInViewport({ ratio: 1 });
    }
});

test('a refused form shows its topmost error, folded away or on a field that takes no typing', async ({
    server,
    openDevice,
}) => {
    const page = await openDevice((await openJob(server)).dashboard);
    const errors = page.getByRole('alert');
    await projectAction(page, 'Modifica progetto');
    for (const name of ['Lunedì', 'Martedì', 'Mercoledì', 'Giovedì', 'Venerdì'])
        await page.getByRole('checkbox', { name }).click();
    await button(page, /^Soglie degli avvisi/).click();
    await fill(page, { 'Indice di sicurezza minimo': '120' });
    await button(page, /^Soglie degli avvisi/).click();
    await button(page, 'Salva').click();
    await expect(errors).toHaveText([/giorno/, 'Deve essere tra 0 e 100']);
    await expect(errors.first()).toBeInViewport({ ratio: 1 });

    await page.getByRole('checkbox', { name: 'Lunedì' }).click();
    await button(page, 'Salva').click();
    await expect(errors).toBeInViewport({ ratio: 1 });
    await expect(field(page, 'Indice di sicurezza minimo')).toBeFocused();
});

test('saving again after "Salva e aggiungi altro" invents nothing, and the toast covers no control', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const page = await openDevice(job.dashboard);
    await startEntry(page, 'Sicurezza');
    await choose(page, 'Infortunio lieve');
    await button(page, 'Salva e aggiungi altro').dblclick({ delay: 60 });
    const parts = [tab(page, 'Sicurezza'), text(page, /Evento salvato|Salvato sul/), button(page, 'Salva')];
    const [header, toast, pinned] = await Promise.all(parts.map((part) => part.boundingBox()));
    expect([toast.y > header.y + header.height, toast.y + toast.height < pinned.y]).toEqual([true, true]);
    await button(page, 'Salva').click();
    await expect(page.getByRole('alert')).toHaveText(/Scegli/);
    expect(await job.owner.list(job.entriesUrl)).toMatchObject([{ type: 'minor' }]);
});

test('what cannot be meant is asked about, and an entry saved unchanged records nothing', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server, { plannedUnits: 40 });
    // No field shows these hours exactly.
    await job.owner.post(job.entriesUrl, entry('log', { units: 60, hours: 7.333 }));
    const page = await openDevice({ ...job.dashboard, path: `${job.dashboard.path}/indicatore/productivity` });
    await button(page, /^60 pezzi posati/).click();
    await saveForm(page);
    await expect(text(page, 'Nessuna modifica da salvare')).toBeVisible();

    await startEntry(page);
    await fill(page, { 'Pezzi posati': '5', 'Ore a persona': '0' });
    await button(page, 'Salva').click();
    await expect(dialog(page)).toContainText('Pezzi posati in zero ore?');
    await button(page, 'Salva comunque').click();
    await expect(dialog(page)).toContainText('sono 65, su 40 da posare');
    await button(page, 'Torna al modulo').click();
    expect(await job.owner.list(job.entriesUrl)).toMatchObject([{ version: 1 }]);
    await fill(page, { 'Ore a persona': ':30' });
    await button(page, 'Salva').click();
    await button(page, 'Salva comunque').click();
    await expect.poll(() => job.owner.list(job.entriesUrl)).toMatchObject([{ units: 5, hours: 0.5 }, { version: 1 }]);
});

test('a Settings switch moves before the server answers, and a trial is no purchase to restore', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const page = await openDevice({ ...job.dashboard, path: '' });
    await tab(page, 'Impostazioni').click();
    const budget = page.getByRole('switch', { name: /^Budget/ });
    await expect(budget).toBeChecked();
    const held = [];
    await page.route('**/me', (route) => (route.request().method() === 'PATCH' ? held.push(route) : route.fallback()));
    for (const checked of [false, true, false]) {
        await budget.click();
        await expect(budget).toBeChecked({ checked });
    }
    const refuse = (route) => route.fulfill({ status: 500, json: { code: 'internal', message: 'Errore del server' } });
    for (const [index, reply] of [(route) => route.continue(), (route) => route.continue(), refuse].entries()) {
        await expect.poll(() => held.length).toBe(index + 1);
        await expect(budget).not.toBeChecked();
        await reply(held[index]);
    }
    await expect(budget).toBeChecked();
    expect((await job.owner.get('/me')).notifications.budget).toBe(true);

    await button(page, 'Scopri l’abbonamento').click();
    await button(page, 'Ripristina acquisti').click();
    await expect(text(page, 'Non ci sono acquisti da ripristinare')).toBeVisible();
});
