import { answer, outliveTrial } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import {
    button,
    COST_AMOUNT,
    economicTile,
    field,
    fill,
    heading,
    saveForm,
    startEntry,
    text,
} from './support/steps.js';

test('check 12: with the trial expired, Add entry opens the Paywall and the dashboard stays readable', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    outliveTrial(server);
    const page = await openDevice(job.dashboard);
    await startEntry(page);
    await expect(heading(page, '€ 4,99 a settimana')).toBeVisible();
    await expect(text(page, 'non viene addebitato nulla')).toBeVisible();
    await button(page, 'Ripristina acquisti').click();
    await expect(text(page, 'Questo account non ha un abbonamento attivo')).toBeVisible();
    await button(page, 'Non ora').click();
    await expect(economicTile(page)).toContainText('€ 14.000,00');
});

test('a member who is not the Owner is told to ask the Owner', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const ada = await job.hire('Ada', 'admin');
    outliveTrial(server);
    const page = await openDevice({ ...job.dashboard, as: ada });
    await startEntry(page);
    await expect(text(page, 'Chiedi al proprietario del team, Anna')).toBeVisible();
    await expect(button(page, 'Abbonati')).toHaveCount(0);
    await job.owner.post('/me/entitlement/purchase');
    await expect(text(page, 'Puoi di nuovo registrare')).toBeVisible();
});

test('a form that meets the Paywall keeps what was typed, and saves after subscribing', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const page = await openDevice(job.dashboard);
    await startEntry(page);
    await fill(page, { [COST_AMOUNT]: '1.234,56', Descrizione: 'Profili e vetri' });
    outliveTrial(server);
    await button(page, 'Salva').click();
    await button(page, 'Abbonati').click();
    await expect(field(page, COST_AMOUNT)).toHaveValue('1.234,56');
    await saveForm(page);
    await expect
        .poll(() => job.owner.list(job.entriesUrl))
        .toMatchObject([{ actualCents: 123_456, description: 'Profili e vetri' }]);
});

test('a cancelled subscription runs to its expiry', async ({ server, openDevice }) => {
    const job = await openJob(server);
    await job.owner.post('/me/entitlement/purchase');
    const page = await openDevice({ ...job.dashboard, path: 'impostazioni' });
    await expect(text(page, 'Si rinnova il 22/03/2027')).toBeVisible();
    await button(page, 'Disdici l’abbonamento').click();
    await answer(page, 'Disdici');
    await expect(text(page, 'Resta valido fino al 22/03/2027')).toBeVisible();
});
