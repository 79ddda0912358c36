import { cost } from '../server/test/support/people.js';
import { expect, PHONE, TABLET, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import {
    addEntry,
    alertCard,
    button,
    COST_AMOUNT,
    dialog,
    field,
    fill,
    goBack,
    heading,
    kpiTile,
    projectAction,
    saveForm,
    startEntry,
    tab,
    text,
} from './support/steps.js';

test('check 5: two near misses and a minor injury make a safety index of 86', async ({ server, openDevice }) => {
    const page = await openDevice((await openJob(server)).dashboard);
    for (const type of ['Quasi infortunio', 'Quasi infortunio', 'Infortunio lieve']) {
        await addEntry(page, { kind: 'Sicurezza', choices: [type] });
    }
    await expect(kpiTile(page, 'Sicurezza')).toContainText('86Su 100');
    await kpiTile(page, 'Sicurezza').click();
    await expect(page.getByRole('article')).toHaveText([/Infortunio lieve-10 punti/, /-2 punti/, /-2 punti/]);
});

test('next month’s receipt is marked as upcoming and does not clear today’s cash alert', async ({
    server,
    openDevice,
}) => {
    const page = await openDevice((await openJob(server)).dashboard);
    await addEntry(page, { kind: 'Cassa', choices: ['Pagamento'], Importo: '500' });
    await addEntry(page, { kind: 'Cassa', choices: ['Incasso'], Importo: '9.000', Data: '1/4/27' });
    await alertCard(page, 'Cassa').getByText('Saldo di cassa a -€ 500,00').click();
    await expect(page.getByRole('article').first()).toContainText('Futuro: conta dalla sua data');
});

test('check 11: an archived project moves to Archiviati and is read-only until restored', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    await job.owner.post(job.entriesUrl, cost(1_050_000, { description: 'Profili' }));
    const page = await openDevice(job.dashboard);
    await projectAction(page, 'Completa');
    await button(dialog(page), 'Archivia').click();
    await expect(text(page, 'Progetto archiviato, in sola lettura')).toBeVisible();
    await expect(button(page, 'Aggiungi registrazione')).toBeHidden();
    await expect(alertCard(page, 'Budget')).toBeHidden();

    await button(page, /^Speso/).click();
    await button(page, /^Profili/).click();
    await expect(heading(page, 'Costo')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);

    await page.goto('progetti');
    await expect(text(page, 'Nessun progetto')).toBeVisible();
    await tab(page, 'Archiviati').click();
    await button(page, /^Villa Bianchi/).click();
    await projectAction(page, 'Ripristina');
    await expect(alertCard(page, 'Budget')).toBeVisible();
    await projectAction(page, 'Riapri');
    await expect(text(page, 'Progetto riaperto')).toBeVisible();
    expect((await job.owner.get(job.projectUrl)).status).toBe('active');
});

for (const [device, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
    test(`deleting a project on a ${device} asks first and says what will go`, async ({ server, openDevice }) => {
        const job = await openJob(server);
        await job.addProject({ name: 'Scuola Pascoli' });
        await job.owner.post(job.entriesUrl, cost(100));
        const page = await openDevice({ ...job.dashboard, viewport });
        await projectAction(page, 'Elimina progetto');
        await expect(dialog(page)).toContainText('“Villa Bianchi” sarà eliminato per tutto il team, con 1 costo');
        await button(dialog(page), 'Elimina progetto').click();
        await expect(button(page, /^Scuola Pascoli/)).toBeVisible();
        await expect(text(page, 'Villa Bianchi')).toBeHidden();
        await expect(heading(page, 'Scuola Pascoli')).toHaveCount(Number(device === 'tablet'));
    });
}

test('a tablet has two panes, and resizing loses neither the selection nor a half-filled form', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    await job.addProject({ name: 'Scuola Pascoli' });
    const page = await openDevice({ ...job.dashboard, path: '', viewport: TABLET });
    const expectPanes = async (count) => {
        await expect(heading(page, 'Progetti')).toHaveCount(count - 1);
        await expect(heading(page, 'Villa Bianchi')).toBeVisible();
    };
    await button(page, /^Villa Bianchi/).click();
    await expectPanes(2);

    await startEntry(page);
    await fill(page, { [COST_AMOUNT]: '125' });
    await page.setViewportSize(PHONE);
    await expect(field(page, COST_AMOUNT)).toHaveValue('125');
    await saveForm(page);
    await expectPanes(1);

    await page.setViewportSize(TABLET);
    await expectPanes(2);
    await page.setViewportSize(PHONE);
    await expectPanes(1);
    await goBack(page);
    await expect(heading(page, 'Progetti')).toBeVisible();
});
