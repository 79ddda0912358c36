import { showAmount, showDate, showEuro, showHours } from '../domain/display.js';
import { condominium } from '../domain/test/support.js';
import { COST_CATEGORY_NAMES } from '../domain/vocabulary.js';
import { cost } from '../server/test/support/people.js';
import { expect, test } from './support/fixtures.js';
import { openCondominium, openJob } from './support/jobs.js';
import {
    alertCard,
    button,
    choose,
    COST_AMOUNT,
    dialog,
    economicTile,
    field,
    fill,
    goBack,
    kpiTile,
    projectAction,
    radio,
    saveForm,
    startEntry,
    text,
} from './support/steps.js';

const marginChart = (page) => page.getByRole('img', { name: /^Margine mese per mese/ });

const expectEconomicTile = async (page, economic) => {
    const tile = economicTile(page);
    await expect(button(tile, /^Margine a oggi/)).toContainText(showEuro(economic.marginCents));
    await expect(button(tile, /^Margine a finire/)).toContainText(showEuro(economic.forecastMarginCents));
    await expect(button(tile, /^Speso/)).toContainText(showEuro(economic.actualCents));
    await expect(button(tile, /^Ordinato/)).toContainText(showEuro(economic.expectedCents));
    await expect(button(tile, /^(Disponibile|Oltre budget)/)).toContainText(
        showEuro(Math.abs(economic.availableCents)),
    );
};

for (const { today, kpis, charts, alerts } of condominium.days) {
    test(`the condominium job shows its figures on ${today}`, async ({ server, openDevice }) => {
        const page = await openDevice((await openCondominium(server, today)).dashboard);
        await expectEconomicTile(page, kpis.economic);
        await expect(kpiTile(page, 'Tempo')).toContainText(
            `${kpis.time.elapsedDays} di ${kpis.time.plannedDays} giorni`,
        );
        await expect(kpiTile(page, 'Sicurezza')).toContainText(String(kpis.safety.index));
        await expect(kpiTile(page, 'Cassa')).toContainText(showEuro(kpis.cash.balanceCents));
        await expect(page.getByRole('article')).toHaveCount(Object.keys(alerts).length);
        const spoken = await marginChart(page).getAttribute('aria-label');
        for (const { plannedCents, actualCents } of charts.margin) {
            expect(spoken).toContain(`Pianificato ${showEuro(plannedCents)}, Effettivo ${showEuro(actualCents)}`);
        }
    });
}

const SAFETY_CHOICES = { near_miss: 'Quasi infortunio', inspection_ok: 'Ispezione superata' };

const typeCost = async (page, { category, description, estimatedCents, actualCents, credit }) => {
    await choose(page, COST_CATEGORY_NAMES[category]);
    await choose(page, (credit && 'Nota di credito') || (actualCents ? 'Fattura' : 'Ordine'));
    await page.getByRole('textbox', { name: /^Importo/ }).fill(showAmount(actualCents || estimatedCents));
    await fill(page, { Descrizione: description });
    if (await radio(page, 'Nessun ordine').isVisible()) await choose(page, 'Nessun ordine');
    if (estimatedCents === 0) await page.getByRole('switch', { name: /^Imprevisto/ }).click();
    else if (actualCents && estimatedCents) await fill(page, { Preventivo: showAmount(estimatedCents) });
};

const TYPISTS = {
    cost: ['Costo', typeCost],
    log: [
        'Posa',
        (page, { units, hours }) => fill(page, { 'Pezzi posati': String(units), 'Ore a persona': showHours(hours) }),
    ],
    cash: [
        'Cassa',
        async (page, { direction, amountCents }) => {
            await choose(page, direction === 'in' ? 'Incasso' : 'Pagamento');
            await fill(page, { Importo: showAmount(amountCents) });
        },
    ],
    safety: ['Sicurezza', (page, { type }) => choose(page, SAFETY_CHOICES[type])],
};

test('the condominium job, typed in by its manager, ends at the known figures', async ({ server, openDevice }) => {
    test.slow();
    const { today, kpis } = condominium.days.at(-1);
    server.moveTo(`${today}T08:00:00Z`);
    const job = await openJob(server);
    const page = await openDevice({ ...job.dashboard, path: '' });
    await button(page, 'Crea progetto').click();
    await fill(page, {
        'Nome del progetto': 'Condominio Aurora',
        'Ricavo a contratto': '121.000',
        'Budget dei costi': '88000',
        'Data di inizio': '1/3/27',
        'Data di consegna': '31.5.2027',
        'Inizio posa': '19-4-27',
        'Pezzi da posare': '62',
        'Ore previste': '496',
    });
    await button(page, /^Festività e chiusure/).click();
    await button(page, 'Aggiungi le festività nazionali').click();
    await button(page, 'Crea progetto').click();
    await expect(kpiTile(page, 'Tempo')).toBeVisible();

    await startEntry(page);
    for (const entry of condominium.entries) {
        const [segment, type] = TYPISTS[entry.kind];
        await page.getByRole('tab', { name: segment }).click();
        await type(page, entry);
        await fill(page, { Data: showDate(entry.date) });
        const sent = page.waitForResponse((response) => response.url().endsWith('/entries') && response.ok());
        await button(page, 'Salva e aggiungi altro').click();
        await sent;
        await expect(button(page, 'Salva')).toBeEnabled();
    }
    await goBack(page);
    await expectEconomicTile(page, kpis.economic);
    await expect(kpiTile(page, 'Tempo')).toContainText('98,5%Tempo trascorso: 64 di 65 giorni');
    await expect(kpiTile(page, 'Produttività')).toContainText('137,8%');
    await expect(kpiTile(page, 'Cassa')).toContainText('€ 22.626,40');
});

test('the detail explains a figure with the job’s numbers, and leads to the entries behind it', async ({
    server,
    openDevice,
}) => {
    const page = await openDevice((await openCondominium(server, '2027-05-19')).dashboard);
    await button(alertCard(page, 'Budget'), 'Costi: Materiali').click();
    await expect(button(page, 'Categoria: Materiali')).toBeVisible();
    await expect(text(page, '€ 53.568,00')).toBeVisible();
    await goBack(page);

    await button(page, /^Economia/).click();
    await expect(button(page, /Preventivi/)).toHaveText([
        /Materiali/,
        /Manodopera/,
        /Altro/,
        /Subappalti/,
        /Trasporti/,
    ]);
    await expect(text(page, 'Fatture confrontate con un preventivo o un ordine: 95,2%')).toBeVisible();
    await choose(page, 'A oggi');
    await marginChart(page).click({ position: { x: 90, y: 100 } });
    await expect(text(page, '€ 104.236,00')).toBeVisible();

    await button(page, /^Costo previsto a finire/).click();
    await expect(dialog(page)).toContainText(
        'il budget (€ 88.000,00) più gli sforamenti di fatture, ordini e ore (€ 8.388,00): € 96.388,00',
    );
    await button(dialog(page), 'Vedi le voci').click();
    await expect(page.getByRole('status').filter({ hasText: 'Totale speso' })).toContainText('€ 81.088,00');
});

test('the cost list searches, filters and totals', async ({ server, openDevice }) => {
    const job = await openCondominium(server, '2027-05-19');
    const awkward = "D'Amico & Figli <b>più</b> 100% _x_ %{amount}";
    await job.owner.post(job.entriesUrl, cost(1234, { description: awkward }));
    const page = await openDevice({ ...job.dashboard, path: `${job.dashboard.path}/costi` });
    const totals = page.getByRole('status');
    const pick = async (filter, option) => {
        await button(page, new RegExp(`^${filter}:`)).click();
        await choose(dialog(page), option);
    };

    await pick('Periodo', 'aprile 2027');
    await pick('Categoria', 'Materiali');
    await expect(totals).toHaveText('Totale speso€ 33.216,00Voci2');
    await pick('Tipo', 'Note di credito');
    await expect(totals).toHaveText('Totale speso-€ 2.400,00Voci1');

    await page.reload();
    await field(page, 'Cerca voce, fornitore, numero').fill('PIÙ</b> 100%');
    await expect(page.getByRole('article')).toHaveText([new RegExp(`${awkward.replace(/[{}]/g, '.')}.*Anna`)]);
});

test('the form shows a cost’s effect while it is typed', async ({ server, openDevice }) => {
    const job = await openJob(server);
    await job.owner.post(job.entriesUrl, cost(650_000));
    const page = await openDevice(job.dashboard);
    await startEntry(page);
    await expect(field(page, COST_AMOUNT)).toBeFocused();
    await fill(page, { [COST_AMOUNT]: '3.600' });
    await expect(text(page, 'Con questo costo superi il budget di € 100,00')).toBeVisible();
    await choose(page, 'Ordine');
    await expect(text(page, 'Con questo ordine, contando gli ordini, superi il budget di € 100,00')).toBeVisible();
});

test('an edit of the budget re-evaluates the alerts at once and stays on record', async ({ server, openDevice }) => {
    const job = await openJob(server);
    await job.owner.post(job.entriesUrl, cost(950_000));
    const page = await openDevice(job.dashboard);
    await expect(alertCard(page, 'Budget')).toBeVisible();
    await projectAction(page, 'Modifica progetto');
    await fill(page, { 'Budget dei costi': '12.000' });
    await saveForm(page);
    await expect(alertCard(page, 'Budget')).toBeHidden();

    await button(page, /^Economia/).click();
    await button(page, 'Correzioni di ricavo e budget').click();
    await expect(text(page, 'Budget da € 10.000,00 a € 12.000,00')).toBeVisible();
    await expect(text(page, 'Budget iniziale: € 10.000,00')).toBeVisible();
});
