import { editProject, invoice, SPLIT_JOB } from '../server/test/support/money.js';
import { entry } from '../server/test/support/people.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import { printReport } from './support/reports.js';
import {
    addEntry,
    alertCard,
    button,
    choose,
    COST_AMOUNT,
    dialog,
    economicTile,
    field,
    fill,
    goBack,
    ORDER_AMOUNT,
    projectAction,
    saveForm,
    startEntry,
    tab,
    text,
} from './support/steps.js';

const region = (page, name) => page.getByRole('region', { name });

const forecastOnTile = (page) => button(economicTile(page), /^Margine (a finire|finale)/);

/** Saves the open form, whose preview must already show the margin that the tile then has. */
const saveExpecting = async (page, margin) => {
    await expect(page.getByRole('status').filter({ hasText: `Margine a finire: € ${margin}` })).toBeVisible();
    await saveForm(page);
    await expect(forecastOnTile(page)).toContainText(`€ ${margin}`);
};

test('a job from quote to completion: preview, tile, card, detail, chart, alert and PDF agree', async ({
    server,
    openDevice,
}) => {
    test.slow();
    const job = await openJob(server, { hourlyCostCents: 3000 });
    server.advance(1000);
    const page = await openDevice({ ...job.dashboard, path: '' });
    await button(page, 'Crea progetto').click();
    await expect(field(page, 'Costo orario')).toHaveValue('30,00');
    await expect(text(page, 'Dal 30/01/2027 al 30/05/2027')).toBeVisible();
    await page.getByRole('switch', { name: /^Dividi il budget/ }).click();
    await fill(page, {
        ...{ 'Nome del progetto': 'Residenza Po', 'Ricavo a contratto': '96.000', 'Budget dei costi': '70.000' },
        ...{ Materiali: '48.000', Manodopera: '15000', Subappalti: '5.000', Trasporti: '2.000', Altro: '2.000' },
        ...{ 'Pezzi da posare': '60', 'Ore previste': '500' },
    });
    await button(page, 'Crea progetto').click();
    await expect(page.getByRole('alert')).toHaveText(/sommano a €.72\.000,00, ma il budget è €.70\.000,00/);
    await button(page, /^Porta il budget a/).click();
    await button(page, 'Crea progetto').click();
    await expect(forecastOnTile(page)).toContainText('€ 24.000,00In linea con l’obiettivo');

    await startEntry(page);
    await choose(page, 'Ordine');
    await fill(page, { [ORDER_AMOUNT]: '46.000', Preventivo: '43.000', Descrizione: 'Telai' });
    await saveExpecting(page, '21.000,00');
    await startEntry(page, 'Posa');
    await fill(page, { Persone: '10', 'Ore a persona': '8', 'Pezzi posati': '6' });
    await saveExpecting(page, '21.000,00');
    await startEntry(page);
    await expect(tab(page, 'Posa')).toHaveAttribute('aria-selected', 'true');
    await fill(page, { Persone: '22', 'Ore a persona': '10', 'Pezzi posati': '24' });
    await saveExpecting(page, '19.500,00');
    await startEntry(page, 'Costo');
    await choose(page, 'Manodopera');
    await expect(text(page, 'Le ore dei rapportini sono già contate')).toBeVisible();
    await choose(page, 'Subappalti');
    await fill(page, { [COST_AMOUNT]: '6.200' });
    await saveExpecting(page, '18.300,00');
    await projectAction(page, 'Aggiungi variante');
    await fill(page, { Descrizione: 'Tapparelle', 'Ricavo in più': '3.200', Materiali: '2.100' });
    await saveExpecting(page, '19.400,00');

    await expect(forecastOnTile(page)).toContainText('€ 5.700,00 sotto l’obiettivo');
    await expect(economicTile(page)).toContainText(
        /Margine a oggi€.84\.000,00.*Speso€.15\.200,00Ordinato€.46\.000,00Disponibile€.12\.900,00/,
    );
    await expect(alertCard(page, 'Previsione')).toContainText(/margine di €.19\.400,00.*Materiali/);
    await button(alertCard(page, 'Previsione'), 'Costi: Materiali').click();
    await expect(page.getByRole('article')).toContainText('€ 3.000,00 oltre il previsto');
    await goBack(page);
    await button(page, /^Speso/).click();
    await expect(page.getByRole('status').filter({ hasText: 'Totale speso' })).toContainText('€ 15.200,00');
    await expect(page.getByRole('article').first()).toContainText(/Ore di lavoro€.9\.000,00.*300 h × €.30,00/);
    await goBack(page);

    await button(page, /^Economia/).click();
    await expect(region(page, 'Perché è sotto l’obiettivo')).toContainText(
        /Materiali.*3\.000,00.*Più ore del previsto.*1\.500,00.*Subappalti.*1\.200,00.*In tutto.*5\.700,00/,
    );
    await expect(region(page, 'Costi per categoria')).toContainText(
        /Totale.*Budget€.74\.100,00Speso€.15\.200,00Ordinato€.46\.000,00A finire€.79\.800,00/,
    );
    await expect(region(page, 'Contratto e varianti')).toContainText(
        /96\.000,00.*72\.000,00Tapparelle.*99\.200,00.*74\.100,00/,
    );
    await expect(
        page.getByRole('img', { name: /Obiettivo € 25\.100,00, Previsto a finire € 19\.400,00$/ }),
    ).toBeVisible();
    await goBack(page);

    await projectAction(page, 'Esporta PDF');
    await choose(page, 'Uso interno');
    const { words } = await printReport(page);
    expect(words).toMatch(/Margine a finire € 19\.400,00 € 5\.700,00 sotto l’obiettivo/);
    expect(words).toContain('Totale € 74.100,00 € 15.200,00 € 46.000,00 € 79.800,00');
    expect(words).toMatch(/Contratto iniziale € 96\.000,00 € 72\.000,00.*Tapparelle \+€ 3\.200,00 \+€ 2\.100,00/);
    expect(words).toMatch(/Margine mese per mese.*Margine a finire, mese per mese.*Previsto a finire € 19\.400,00/);
    expect(words).toMatch(/Ore di lavoro .* € 9\.000,00 \+€ 1\.500,00 Totale, 3 voci € 15\.200,00/);
    await goBack(page);
    await goBack(page);
    await expect(button(page, /^Residenza Po/)).toContainText('A finire19,6%');

    await button(page, /^Residenza Po/).click();
    await projectAction(page, 'Completa');
    await button(dialog(page), 'Non ora').click();
    await button(page, /^Economia/).click();
    await expect(region(page, 'Preventivo e consuntivo')).toContainText(
        /Subappalti\+€.1\.200,00.*Ore per pezzoPrevisto8,33 hConsuntivo10 h.*Consuntivo€.2\.040,00/,
    );
});

test('a change order that covers an overrun clears the alert, and deleting it brings it back', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    await job.owner.post(job.entriesUrl, invoice(2000, { estimatedCents: 0 }));
    const page = await openDevice(job.dashboard);
    await expect(alertCard(page, 'Previsione')).toBeVisible();
    await projectAction(page, 'Aggiungi variante');
    await fill(page, { Descrizione: 'Spallette', 'Ricavo in più': '2.500', 'Budget in più': '2.000' });
    await expect(text(page, /Margine a finire: €.2\.500,00/)).toBeVisible();
    await page.getByRole('switch', { name: /^Copre uno sforamento/ }).click();
    await saveExpecting(page, '4.500,00');
    await expect(alertCard(page, 'Previsione')).toBeHidden();

    await button(page, /^Economia/).click();
    await expect(region(page, 'Costi per categoria')).toContainText('senza preventivo');
    await button(page, 'Elimina la variante Spallette').click();
    await button(dialog(page), 'Elimina').click();
    await expect(text(page, 'Totale attuale')).toBeHidden();
    await goBack(page);
    await expect(forecastOnTile(page)).toContainText('€ 2.000,00€ 2.000,00 sotto l’obiettivo');
});

test('the dashboard says that hours have no cost, and leads to the field that gives them one', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const page = await openDevice(job.dashboard);
    await addEntry(page, { kind: 'Posa', Persone: '3', 'Ore a persona': '7:30' });
    await expect(economicTile(page)).toContainText('Le ore registrate (22,5) non hanno un costo');
    await button(page, 'Indica il costo orario').click();
    await expect(field(page, 'Costo orario')).toBeFocused();
    await fill(page, { 'Costo orario': '28,5' });
    await saveForm(page);
    await expect(button(page, /^Speso/)).toContainText('€ 641,25');
    await expect(economicTile(page)).not.toContainText('non hanno un costo');
});

test('a late date is refused with the range, which an Admin extends in one tap', async ({ server, openDevice }) => {
    const job = await openJob(server, SPLIT_JOB);
    const editor = await job.hire('Elio', 'editor', [job.project.id]);
    const [elios, annas] = [await openDevice({ ...job.dashboard, as: editor }), await openDevice(job.dashboard)];
    for (const page of [elios, annas]) {
        await startEntry(page, 'Cassa');
        await fill(page, { Importo: '4.800', Data: '30/11/27' });
        await button(page, 'Salva').click();
        await expect(page.getByRole('alert')).toHaveText(/e il 30\/10\/2027\. Un amministratore/);
    }
    await expect(button(elios, /^Consenti/)).toBeHidden();
    await editProject(job.owner, job.projectUrl, { client: 'Un altro' });
    await button(annas, 'Consenti registrazioni fino al 30/11/2027').click();
    await expect(button(annas, /^Consenti/)).toBeHidden();
    await saveForm(annas);
    expect(await job.owner.get(job.projectUrl)).toMatchObject({ entriesUntil: '2027-11-30', dueDate: '2027-09-30' });
    expect(await job.owner.list(job.entriesUrl)).toMatchObject([
        entry('cash', { id: expect.any(String), date: '2027-11-30' }),
    ]);
});
