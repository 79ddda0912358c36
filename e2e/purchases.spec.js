import { creditNote, deposit, finalInvoice, invoice, order, outlookOf } from '../server/test/support/money.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import { printReport } from './support/reports.js';
import {
    addEntry,
    button,
    choose,
    COST_AMOUNT,
    dialog,
    field,
    fill,
    heading,
    ORDER_AMOUNT,
    projectAction,
    radio,
    saveForm,
    startEntry,
    text,
} from './support/steps.js';

const costsOf = (job) => ({ ...job.dashboard, path: `${job.dashboard.path}/costi` });

const expectOutlook = (job, ...outlook) => expect.poll(() => outlookOf(job.owner, job.projectUrl)).toEqual(outlook);

test('an order is billed, corrected and deleted from its own screen', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openDevice(costsOf(job));
    await addEntry(page, {
        choices: ['Ordine'],
        [ORDER_AMOUNT]: '5.000',
        Descrizione: 'Telai',
        Fornitore: 'Infissi Neri',
    });
    await button(page, /^Telai/).click();

    await button(page, 'Registra fattura').click();
    await expect(radio(page, 'Saldo')).toBeChecked();
    await fill(page, { [COST_AMOUNT]: '200', 'Numero documento': '12/A' });
    for (const share of ['Saldo', 'Acconto']) await expect(radio(page, share)).not.toBeChecked();
    await button(page, 'Salva').click();
    await expect(page.getByRole('alert')).toHaveText('Scegli se è il saldo o un acconto');
    await choose(page, 'Acconto');
    await saveForm(page);

    await button(page, /Infissi Neri · n\. 12\/A.*Acconto sull’ordine “Telai”/).click();
    await fill(page, { [COST_AMOUNT]: '2.000' });
    await expect(text(page, /^Margine a finire: €.4\.000,00$/)).toBeVisible();
    await saveForm(page);
    await expectOutlook(job, 2000, 3000, 0, 10_000);

    await button(page, 'Registra fattura').click();
    await expect(field(page, COST_AMOUNT)).toHaveValue('3.000,00');
    await fill(page, { [COST_AMOUNT]: '3.400' });
    await expect(text(page, /Margine a finire: €.3\.600,00/)).toBeVisible();
    await saveForm(page);
    await expect(text(page, 'Ordine saldato')).toBeVisible();
    await expectOutlook(job, 5400, 0, 400, 10_400, 'warning');

    await button(page, /Saldo dell’ordine/).click();
    await button(page, 'Elimina registrazione').click();
    await button(dialog(page), 'Elimina').click();
    await expectOutlook(job, 2000, 3000, 0, 10_000);

    await expect(heading(page, 'Ordine')).toBeVisible();
    await button(page, 'Elimina registrazione').click();
    await expect(dialog(page)).toContainText('La voce collegata resta tra i costi, scollegata');
    await button(dialog(page), 'Elimina').click();
    await expect(page.getByRole('article')).toHaveCount(1);
    await expectOutlook(job, 2000, 0, 0, 10_000);
});

test('without signal an Editor bills an Admin’s order from the + button, and is stopped from counting it twice', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    await job.owner.post(job.entriesUrl, order(5000, { description: 'Telai', supplier: 'Infissi Neri' }));
    const page = await openDevice({ ...job.dashboard, as: await job.hire('Elio', 'editor', [job.project.id]) });
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage).includes('Infissi Neri'))).toBe(true);
    await page.context().setOffline(true);

    await startEntry(page);
    await fill(page, { [COST_AMOUNT]: '5.100' });
    await button(page, 'Salva').click();
    await button(dialog(page), /^Sì: Telai/).click();
    await expect(radio(page, 'Saldo')).toBeChecked();
    await saveForm(page);

    await addEntry(page, { choices: ['Ordine', 'Trasporti'], [ORDER_AMOUNT]: '800', Descrizione: 'Gru' });
    await startEntry(page);
    await expect(radio(page, /^Telai/)).toBeHidden();
    await choose(page, /^Gru/);
    await fill(page, { [COST_AMOUNT]: '300' });
    await choose(page, 'Acconto');
    await button(page, 'Usa il fornitore Infissi Neri').click();
    await saveForm(page);

    await page.context().setOffline(false);
    await expectOutlook(job, 5400, 500, 100, 10_100);
    expect(await job.owner.list(`${job.entriesUrl}?line=billed`)).toMatchObject([
        { category: 'transport', supplier: 'Infissi Neri', final: false },
        { authorName: 'Elio', final: true },
    ]);
});

test('the form asks about a repeated cost and a false saving, and about nothing ordinary', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    await job.owner.post(job.entriesUrl, invoice(120, { supplier: 'Neri', documentNumber: '7', date: '2027-02-10' }));
    await Promise.all(Array.from({ length: 100 }, () => job.owner.post(job.entriesUrl, invoice(1))));
    const page = await openDevice(job.dashboard);
    await startEntry(page);
    const searched = page.waitForResponse(/q=7/);
    await fill(page, { [COST_AMOUNT]: '125', Fornitore: 'neri', 'Numero documento': '7' });
    await searched;
    await button(page, 'Salva').click();
    await expect(dialog(page)).toContainText(/sembra la stessa: Neri, €.120,00, 10\/02\/2027/);
    await button(dialog(page), 'Torna al modulo').click();

    await fill(page, { [COST_AMOUNT]: '1.500', 'Numero documento': '8', Preventivo: '5.000' });
    await button(page, 'Salva').click();
    await button(dialog(page), 'Sì, il resto rimane ordinato').click();
    await expectOutlook(job, 1720, 3500, 0, 10_000);

    await addEntry(page, { [COST_AMOUNT]: '45' });
    await startEntry(page);
    await choose(page, 'Ordine');
    await fill(page, { [ORDER_AMOUNT]: '100', Preventivo: '900' });
    await button(page, 'Salva').click();
    await button(dialog(page), 'Sì, salva senza preventivo').click();
    await expectOutlook(job, 1765, 3600, 0, 10_000);
    expect((await job.owner.list(job.entriesUrl))[0].quotedCents).toBe(null);
});

test('an invoice is linked later, moved with its order, and unlinked', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const other = await job.addProject({ name: 'Scuola Verdi' });
    await job.owner.post(job.entriesUrl, order(5000, { description: 'Telai' }));
    await job.owner.post(job.entriesUrl, invoice(4800, { description: 'Fattura Neri', category: 'other' }));
    const page = await openDevice(costsOf(job));
    await button(page, /^Fattura Neri/).click();
    await choose(page, /^Telai/);
    await saveForm(page);
    await expectOutlook(job, 4800, 0, -200, 10_000);

    await button(page, /^Fattura Neri/).click();
    await button(page, 'Sposta in un altro progetto').click();
    await button(dialog(page), /^Scuola Verdi/).click();
    await expect(dialog(page)).toContainText('insieme alla voce collegata');
    await button(dialog(page), 'Sposta').click();
    await expect(text(page, 'Nessun costo')).toBeVisible();

    await page.goto(`progetto/${other.id}/costi`);
    await button(page, /^Fattura Neri/).click();
    await choose(page, 'Nessun ordine');
    await saveForm(page);
    expect(await outlookOf(job.owner, `/projects/${other.id}`)).toEqual([4800, 5000, 0, 10_000]);
});

test('the lines behind Scostamento add up to it', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const frames = await job.owner.post(job.entriesUrl, order(1000));
    for (const line of [
        invoice(4500, { category: 'labour', estimatedCents: 200_000 }),
        invoice(3000),
        creditNote(3000),
        deposit(frames, 400),
        finalInvoice(frames, 500),
    ]) {
        await job.owner.post(job.entriesUrl, line);
    }
    const page = await openDevice({ ...job.dashboard, path: `${job.dashboard.path}/economia` });
    await button(page, /^Scostamento.*\+€.2\.400,00/).click();
    await button(dialog(page), 'Vedi le voci').click();
    await expect(page.getByRole('status')).toHaveText('Scostamento+€ 2.400,00Voci2');
    await expect(page.getByRole('article')).toHaveText([/€ 100,00 sotto il previsto/, /€ 2\.500,00 oltre il previsto/]);
});

test('last month’s PDF is the same after this month’s invoice', async ({ server, openDevice }) => {
    server.moveTo('2027-01-06T09:00:00Z');
    const job = await openJob(server, { startDate: '2026-11-02', budgetCents: 3_100_000, revenueCents: 7_000_000 });
    const fields = { date: '2026-12-10', description: 'Telai', supplier: 'Infissi <Neri>', documentNumber: 'OF-31' };
    const frames = await job.owner.post(job.entriesUrl, order(55_000, fields));
    const page = await openDevice(job.dashboard);
    await projectAction(page, 'Esporta PDF');
    await choose(page, 'Uso interno');
    await choose(page, 'Mese scorso');
    const { words } = await printReport(page);
    expect(words).toMatch(
        /Margine a finire € 15\.000,00.*Telai Materiali · Infissi <Neri> · n\. OF-31 · Ordine di € 55\.000,00/,
    );

    await job.owner.post(job.entriesUrl, finalInvoice(frames, 56_000, { date: '2027-01-06' }));
    const withoutTime = (report) => report.replace(/Creato il \S+ \S+/, '');
    expect(withoutTime((await printReport(page)).words)).toBe(withoutTime(words));
});
