import { randomUUID } from 'node:crypto';
import { OUR_FIRM } from '../scripts/demo/invoiceFiles.js';
import { bill, workbookOf } from '../server/test/support/imports.js';
import { invoice } from '../server/test/support/money.js';
import { answer, rowAction } from './support/account.js';
import { accessFaultsOf, layoutFaultsOf } from './support/audit.js';
import { expect, PHONE, TABLET, test } from './support/fixtures.js';
import { openFirmWithMonth, pickFiles, showGroup, tick } from './support/imports.js';
import { button, choose, COST_AMOUNT, dialog, field, fill, heading, tab, text } from './support/steps.js';

const { SCREENSHOT_DIR } = process.env;
const SHEET = { 'costi.csv': 'Data;Commessa;Descrizione;Importo\n1/3/27;Scuola Verdi;Viti;12,50' };

const pickOption = (page, name) => dialog(page).getByRole('radio', { name }).click();

const amountsIn = async (owner, { id }) =>
    (await owner.list(`/projects/${id}/entries`)).map(({ actualCents }) => actualCents).sort((a, b) => a - b);

const saveRows = async (page) => {
    await button(page, /^Continua con/).click();
    await button(page, /^Importa \d/).click();
};

/** Audits each step that it is called on and, with SCREENSHOT_DIR set, saves its picture. */
const inspector = (page, look) => async (step) => {
    let last;
    const isStill = async () => last === (last = await page.evaluate(() => document.body.innerHTML));
    await expect.poll(isStill, { intervals: [150] }).toBe(true);
    if (SCREENSHOT_DIR) await page.screenshot({ path: `${SCREENSHOT_DIR}/${look}/import-${step}.png` });
    expect.soft([...(await accessFaultsOf(page)), ...(await layoutFaultsOf(page))], step).toEqual([]);
};

const LOOKS = {
    'phone-light': { viewport: PHONE, colorScheme: 'light' },
    'tablet-dark': { viewport: TABLET, colorScheme: 'dark' },
    ...(SCREENSHOT_DIR && {
        'phone-dark': { viewport: PHONE, colorScheme: 'dark' },
        'tablet-light': { viewport: TABLET, colorScheme: 'light' },
    }),
};

for (const [look, device] of Object.entries(LOOKS)) {
    test(`a month of invoices is reviewed across a restart, saved and undone: ${look}`, async ({
        server,
        openDevice,
    }) => {
        const { owner, teamUrl, entriesUrl, month, importing } = await openFirmWithMonth(server);
        const page = await openDevice({ ...importing, ...device });
        const inspect = inspector(page, look);
        await expect(text(page, /^Ogni importazione resta/)).toBeVisible();
        await inspect('01-start');
        await pickFiles(page, month);
        await expect(field(page, 'Partita IVA della tua azienda')).toHaveValue(`IT${OUR_FIRM.vat}`);
        await inspect('02-vat-number');
        await button(page, 'Conferma').click();
        await expect(text(page, '107 pronte, 9 da assegnare, 4 già presenti')).toBeVisible();
        await inspect('03-review');

        await button(page, /^Canone/).click();
        await inspect('04-row');
        await answer(page, /^Non è un costo di commessa/);
        await expect(text(page, /^107 pronte, 8 da assegnare/)).toBeVisible();
        await tick(page, 'le righe di Trasporti Lampo');
        await inspect('05-selection');
        await button(page, 'Progetto').click();
        await inspect('06-jobs');
        await pickOption(page, 'Scuola Verdi');
        await rowAction(page, /^Vetrocamere.* n\. 112/, 'Dividi tra progetti');
        for (const [line, job] of Object.entries({ Vetrocamere: 'Villa', Distanziali: 'Scuola', Imballo: 'Scuola' })) {
            await button(page, new RegExp(`^${line}.*: Scegli$`)).click();
            await pickOption(page, job);
        }
        await inspect('07-split');
        await button(page, 'Dividi').click();
        await expect(text(page, /^113 pronte, 3 da assegnare/)).toBeVisible();

        await page.reload();
        await tick(page, 'Seleziona Vetrocamere');
        await button(page, 'Seleziona tutte').click();
        await button(page, 'Progetto').click();
        await pickOption(page, 'Condominio');
        await expect(text(page, 'Saldo dell’ordine “Telai in alluminio”')).toBeVisible();
        await inspect('08-ready');
        await showGroup(page, 'Già presenti');
        await inspect('09-duplicates');
        await showGroup(page, 'Saltate');
        await expect(page.getByRole('article')).toHaveText([/rotta\.xml.*danneggiato/, /fattura di vendita/]);
        await inspect('10-skipped');
        await button(page, 'Continua con 116 righe').click();
        await expect(page.getByRole('article', { name: 'Villa Bianchi' })).toHaveText(
            /Prima€.4\.000,00.*Dopo€.3\.600,00/,
        );
        await inspect('11-effect');
        await button(page, 'Importa 116 righe').click();
        await expect(heading(page, 'Importazioni passate')).toBeVisible();
        await inspect('12-saved');
        const supplies = 57 * (10_000 + 4000) + (114 * (5 + 118)) / 2;
        expect(await owner.list(`${teamUrl}/imports`)).toMatchObject([
            { name: 'febbraio.zip', rowCount: 116, actualCents: 540_000 + supplies },
        ]);

        const [balance] = await owner.list(`${entriesUrl}?q=saldo`);
        await owner.patch(`${entriesUrl}/${balance.id}`, { actualCents: 530_000 });
        await button(page, 'Annulla l’importazione').click();
        await expect(dialog(page)).toContainText('Saranno eliminate 116 voci. 1 è stata modificata dopo');
        await inspect('13-undo');
        await answer(page, 'Elimina le voci');
        await expect(text(page, /^Annullata$/)).toBeVisible();
        expect(await owner.list(entriesUrl)).toHaveLength(5);
        await button(page, /^Fornitori esclusi/).click();
        await inspect('14-ignored');
        await answer(page, 'Riammetti');
        await expect.poll(() => owner.list(`${teamUrl}/ignored-suppliers`)).toEqual([]);
    });

    test(`a workbook’s questions are asked once, and pasted rows join it: ${look}`, async ({ server, openDevice }) => {
        const { owner, school, importing } = await openFirmWithMonth(server);
        const page = await openDevice({ ...importing, ...device, path: `progetto/${school.id}/costi` });
        const inspect = inspector(page, look);
        const sheetOf = (...row) => [['Quando', 'Descrizione', 'Totale'], row];
        const sheets = {
            Febbraio: sheetOf(new Date('2027-02-10'), 'Viti', 122),
            Marzo: sheetOf('31/4/27', 'Vetri', 244),
        };
        await button(page, 'Importa costi').click();
        await pickFiles(page, { 'costi.xlsx': await workbookOf(sheets) });
        await tick(page, 'Marzo');
        await inspect('15-sheets');
        await button(page, 'Continua').click();
        await button(page, 'Data: Nessuna').click();
        await pickOption(page, 'Quando');
        await inspect('16-columns');
        await button(page, 'Continua').click();
        await choose(page, 'Sì, al 22%');
        await inspect('17-vat-rate');
        await button(page, 'Continua').click();

        await expect(text(page, /riga 2: Data “31\/4\/27”/)).toBeVisible();
        await inspect('18-faulty');
        await rowAction(page, /^Vetri/, /^Correggi la riga/);
        await expect(field(page, COST_AMOUNT)).toHaveValue('200,00');
        await inspect('19-correction');
        await fill(page, { Data: '30/4/27' });
        await choose(page, 'Materiali');
        await button(page, 'Applica').click();
        await expect(text(page, /^2 pronte$/)).toBeVisible();
        await inspect('20-doubtful');

        await button(page, 'Indietro').click();
        await pickFiles(page, { 'fattura.pdf': '%PDF-1.7' });
        await expect(page.getByRole('alert')).toContainText('fattura.pdfUn PDF non si può importare');
        await inspect('21-refused');
        await button(page, 'Incolla righe').click();
        await fill(page, { 'Righe copiate da Excel': 'Data\tDescrizione\tImporto\n1/3/27\tCaffè più acqua\t3,8' });
        await inspect('22-paste');
        await button(page, 'Leggi le righe').click();
        await tick(page, 'le righe di Senza fornitore');
        await button(page, 'Categoria').click();
        await pickOption(page, 'Trasporti');
        await saveRows(page);
        await expect(text(page, '3 righe importate')).toBeVisible();
        expect(await owner.list(`/projects/${school.id}/entries`)).toMatchObject([
            { date: '2027-04-30', actualCents: 20_000, category: 'material' },
            { description: 'Caffè più acqua', actualCents: 380, category: 'transport' },
            { date: '2027-02-10', actualCents: 10_000, category: 'transport' },
        ]);
    });
}

test('an Editor divides a dropped invoice by amounts, and is asked the VAT number once', async ({
    server,
    openDevice,
}) => {
    const { owner, project, school, hire, importing } = await openFirmWithMonth(server);
    const page = await openDevice({ ...importing, as: await hire('Elio', 'editor', [project.id, school.id]) });
    await expect(text(page, /trascinare qui/)).toBeVisible();
    await page.evaluate(
        (content) => {
            const dataTransfer = new DataTransfer();
            dataTransfer.items.add(new File([content], 'fattura.xml'));
            document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true, cancelable: true }));
        },
        bill({ number: '900' }),
    );
    await button(page, 'Conferma').click();

    const divide = async (first, second) => {
        await rowAction(page, /^Vetri/, 'Dividi tra progetti');
        await expect(tab(page, 'Per righe')).toBeHidden();
        for (const [number, job] of [
            [1, 'Villa'],
            [2, 'Scuola'],
        ]) {
            await button(page, `Progetto ${number}: Scegli`).click();
            await expect(dialog(page).getByRole('radio')).toHaveCount(2);
            await pickOption(page, job);
        }
        await fill(page, { 'Importo 1': first, 'Importo 2': '1' });
        await expect(button(page, 'Dividi')).toBeDisabled();
        await inspector(page, 'phone-light')('23-amounts');
        await fill(page, { 'Importo 2': second });
        await button(page, 'Dividi').click();
    };
    await divide('60', '40');
    await rowAction(page, /^Vetri €.60,00/, 'Riunisci le parti');
    await divide('70,5', '29,50');
    await button(page, 'Indietro').click();
    await pickFiles(page, { 'altra.xml': bill({ number: '901' }) });
    await saveRows(page);
    await expect(text(page, '0 pronte, 1 da assegnare')).toBeVisible();
    expect(await amountsIn(owner, school)).toEqual([2950]);

    await rowAction(page, 'Scarta le righe', 'Scarta le righe');
    await expect(text(page, 'Costi senza ribatterli')).toBeVisible();
});

test('a save whose reply is lost is stored once, also after a restart', async ({ server, openDevice }) => {
    const { owner, school, importing } = await openFirmWithMonth(server);
    const page = await openDevice(importing);
    await pickFiles(page, SHEET);
    await page.route(/\/imports$/, (route) =>
        route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.fallback(),
    );
    await saveRows(page);
    await expect(page.getByRole('alert').filter({ hasText: /server/ })).toBeVisible();
    await page.unrouteAll();
    await page.goto(importing.path);
    await button(page, 'Riprendi').click();
    await button(page, 'Importa 1 riga').click();
    await expect(text(page, '1 riga importata')).toBeVisible();
    expect(await amountsIn(owner, school)).toEqual([1250]);
});

test('what a colleague imports or changes meanwhile sends the user back to the rows', async ({
    server,
    openDevice,
}) => {
    const { owner, teamUrl, school, importing } = await openFirmWithMonth(server);
    const page = await openDevice(importing);
    const overtakenBy = async (deed) => {
        await button(page, 'Continua con 1 riga').click();
        await expect(text(page, 'Dopo')).toBeVisible();
        await deed();
        await button(page, 'Importa 1 riga').click();
    };
    await pickFiles(page, SHEET);
    const rows = [invoice(12.5, { projectId: school.id, description: 'Viti' })];
    await overtakenBy(() => owner.post(`${teamUrl}/imports`, { id: randomUUID(), rows }));
    await expect(text(page, '0 pronte, 1 già presente')).toBeVisible();

    await rowAction(page, /^Viti/, 'Importa comunque');
    await overtakenBy(() => owner.patch(`/projects/${school.id}`, { version: 1, startDate: '2027-06-01' }));
    await expect(text(page, /riga 2: La data deve essere tra/)).toBeVisible();
    expect(await amountsIn(owner, school)).toEqual([1250]);
});

test('reading shows its progress, outlasts a lost connection, and can be cancelled', async ({ server, openDevice }) => {
    const page = await openDevice((await openFirmWithMonth(server)).importing);
    const files = { ...SHEET, 'altri.csv': 'Data;Importo\n2/3/27;5' };
    await page.route(/preview.*altri/, () => {}, { times: 1 });
    await pickFiles(page, files);
    await expect(page.getByRole('progressbar', { name: 'Leggo il file 2 di 2' })).toBeVisible();
    await inspector(page, 'phone-light')('24-progress');
    await button(page, 'Annulla').click();
    await expect(text(page, 'Costi senza ribatterli')).toBeVisible();

    await page.route(/preview.*altri/, (route) => route.abort(), { times: 1 });
    await pickFiles(page, files);
    await button(page, 'Riprova').last().click();
    await expect(text(page, '1 pronta, 1 da assegnare')).toBeVisible();
});
