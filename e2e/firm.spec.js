import readWorkbook from 'read-excel-file/node';
import { cost, entry, openFirm } from '../server/test/support/people.js';
import { answer, outliveTrial } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { button, choose, dialog, economicTile, field, fill, goBack, projectCards, text } from './support/steps.js';

const summary = (page) => page.getByRole('region', { name: 'Riepilogo' });

/** Villa Bianchi is the oldest and fine, Scuola Pascoli is 3.000 over, and Hotel Lago is the newest and due first. */
const openThreeJobs = async (server) => {
    const firm = await openFirm(server);
    server.advance(1000);
    const school = await firm.addProject({ name: 'Scuola Pascoli', dueDate: '2027-10-29' });
    server.advance(1000);
    await firm.addProject({ name: 'Hotel Lago', dueDate: '2027-06-30' });
    await firm.owner.post(`/projects/${school.id}/entries`, cost(300_000, { estimatedCents: 0, description: '=1+1' }));
    await firm.owner.post(firm.entriesUrl, entry('cash', { direction: 'in', amountCents: 420_000 }));
    return { ...firm, list: { as: firm.owner, team: firm.team } };
};

test('Projects opens on the whole firm, worst first, and each figure leads to its jobs, offline too', async ({
    server,
    openDevice,
}) => {
    const firm = await openThreeJobs(server);
    const page = await openDevice(firm.list);
    await expect(button(summary(page), /€/)).toHaveText([
        /21,4%.*€ 9.000,00/,
        /-€ 3.000,00/,
        /€ 42.000,00/,
        /€ 4.200,00/,
    ]);
    await expect(projectCards(page)).toHaveText([/^Scuola Pascoli.*€ 3.000,00 sotto l’obiettivo/, /^Hotel/, /^Villa/]);

    await button(page, '1 da controllare').click();
    await expect(projectCards(page)).toHaveText([/^Scuola/]);
    await button(summary(page), /^Cassa/).click();
    await expect(projectCards(page).last()).toContainText('Saldo di cassa€ 4.200,00');

    await firm.owner.post(firm.entriesUrl, entry('cash', { direction: 'out', amountCents: 20_000 }));
    await expect(summary(page)).toContainText('€ 4.000,00');

    await page.context().setOffline(true);
    await button(summary(page), /^Dall’obiettivo/).click();
    await expect(projectCards(page)).toHaveText([/^Scuola/]);
    await button(page, /mostra tutti$/).click();
    await expect(projectCards(page)).toHaveCount(3);
});

test('the chosen order is kept, and the list waits for a finger to lift before it reorders', async ({
    server,
    openDevice,
}) => {
    const firm = await openThreeJobs(server);
    const page = await openDevice(firm.list);
    await projectCards(page).first().hover();
    await page.mouse.down();
    await firm.owner.post(firm.entriesUrl, cost(500_000, { estimatedCents: 0 }));
    await expect(projectCards(page)).toHaveText([/^Scuola/, /^Hotel/, /^Villa.*€ 5.000,00 sotto/]);
    await page.mouse.move(2, 400);
    await page.mouse.up();
    await expect(projectCards(page)).toHaveText([/^Villa/, /^Scuola/, /^Hotel/]);

    await button(page, /^Ordina/).click();
    await choose(page, 'Per data di consegna');
    await expect(projectCards(page)).toHaveText([/^Hotel/, /^Villa/, /^Scuola/]);
    await page.reload();
    await expect(projectCards(page)).toHaveText([/^Hotel/, /^Villa/, /^Scuola/]);

    await page.context().setOffline(true);
    await button(page, 'Ordina: Per data di consegna').click();
    await choose(page, 'Prima i più recenti');
    await expect(projectCards(page)).toHaveText([/^Hotel/, /^Scuola/, /^Villa/]);
});

test('the spreadsheet downloads for a period, without a subscription, and a refusal is said', async ({
    server,
    openDevice,
}) => {
    const firm = await openThreeJobs(server);
    outliveTrial(server);
    const page = await openDevice(firm.list);
    await button(page, 'Esporta in Excel').click();
    await choose(page, 'Questo mese');

    const refusal = { status: 429, json: { code: 'rate_limited', message: 'Troppe esportazioni' } };
    await page.route('**/spreadsheet?*', (route) => route.fulfill(refusal), { times: 1 });
    await button(page, 'Crea il file Excel').click();
    await expect(text(page, 'Troppe esportazioni')).toBeVisible();

    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Crea il file Excel').click()]);
    expect(download.suggestedFilename()).toBe('Commesse_2027-03-01_2027-03-31.xlsx');
    const sheets = await readWorkbook(await download.path());
    expect(sheets.map(({ sheet }) => sheet)).toEqual(['Commesse', 'Costi', 'Cassa', 'Rapportini']);
    expect(sheets[1].data[1]).toEqual(expect.arrayContaining(['Scuola Pascoli', '=1+1', 3000]));
});

test('a team is renamed, and another Admin’s new name is not replaced unseen', async ({ server, openDevice }) => {
    const firm = await openFirm(server);
    const page = await openDevice({ as: firm.owner, team: firm.team, path: `team/${firm.team.id}/membri` });
    await button(page, 'Rinomina il team').click();
    await fill(page, { 'Nome del team': 'Rossi Serramenti' });
    await firm.owner.patch(firm.teamUrl, { name: 'Infissi Rossi' });
    await button(page, 'Salva').click();
    await expect(dialog(page)).toContainText('“Infissi Rossi”');
    await page.getByRole('radio', { name: /Il tuo$/ }).click();
    await answer(page, 'Conferma e salva');
    await expect(text(page, 'Team rinominato')).toBeVisible();
    expect((await firm.owner.get(firm.teamUrl)).name).toBe('Rossi Serramenti');
});

test('a new project proposes the last one’s calendar, thresholds and hourly cost', async ({ server, openDevice }) => {
    const usual = { workDays: [1, 2, 3, 4, 5, 6], holidays: ['2027-03-29'], hourlyCostCents: 3200 };
    const firm = await openFirm(server, { project: { ...usual, thresholds: { marginMinPct: 18 } } });
    const page = await openDevice({ as: firm.owner, team: firm.team });
    await button(page, 'Crea progetto').click();
    await expect(field(page, 'Costo orario')).toHaveValue('32,00');
    await goBack(page);

    await button(page, 'Crea progetto').click();
    await expect(text(page, '1 giorno escluso')).toBeVisible();
    await fill(page, { 'Nome del progetto': 'Hotel Lago', 'Ricavo a contratto': '900', 'Budget dei costi': '600' });
    await button(page, 'Crea progetto').click();
    await expect(economicTile(page)).toBeVisible();
    const [created] = await firm.owner.list(`${firm.teamUrl}/projects?q=hotel`);
    expect(created).toMatchObject({ ...usual, thresholds: { marginMinPct: 18 } });
});
