import { addDays } from '../domain/dates.js';
import { cost, entry } from '../server/test/support/people.js';
import { expect, test } from './support/fixtures.js';
import { openCondominium, openJob } from './support/jobs.js';
import { printReport } from './support/reports.js';
import { button, choose, field, fill, projectAction, text, toggle } from './support/steps.js';

const AWKWARD = "D'Amico & Figli <b>più</b> 100% _x_";
const COST_HEADER = 'Data Voce Preventivo Effettivo Scostamento Da fatturare';
const DAY = 86_400_000;

const openExport = async (openDevice, device, audience) => {
    const page = await openDevice(device);
    await projectAction(page, 'Esporta PDF');
    if (audience) await choose(page, audience);
    return page;
};

const flip = (page, section) => page.getByRole('switch', { name: new RegExp(`^${section}`) }).click();

const expectNoBlankPage = (pages) => {
    for (const page of pages) expect(page.replace(/Uso interno|Pagina \d+ di \d+/g, '').trim()).not.toBe('');
};

test('check 10: last month’s report holds the five KPIs and the margin chart', async ({ server, openDevice }) => {
    const job = await openCondominium(server, '2027-05-19');
    const page = await openExport(openDevice, job.dashboard, 'Uso interno');
    await choose(page, 'Mese scorso');
    const { pages, words } = await printReport(page);

    for (const expected of [
        'Cantiere Nord',
        'Condominio Aurora',
        'Amministrazione Aurora',
        '01/04/2027 – 30/04/2027',
        'Economia € 28.700,00 Margine a finire',
        'Margine al 30/04/2027 € 60.300,00',
    ]) {
        expect(pages[0]).toContain(expected);
    }
    expect(pages[0]).toMatch(/Tempo [\d,]+% .*Produttività [\d,]+% .*Sicurezza \d+ .*Cassa € [\d.,]+/);
    expect(pages.find((content) => content.includes('Margine mese per mese'))).toMatch(
        /mar 27 apr 27 .*Effettivo € 60\.300,00/,
    );
    expect(words).toContain('Obiettivo € 33.000,00 Previsto a finire € 28.700,00');
    expect(words).toContain('Costi per categoria');
    expect(words).toContain('Posa, aprile');
    expect(words).not.toContain('Posa, prima metà di maggio');
    for (const content of pages) expect(content).toContain('Uso interno');
});

test('a client’s report holds no cost, budget or margin, unless they are switched on', async ({
    server,
    openDevice,
}) => {
    const job = await openCondominium(server, '2027-05-19');
    const page = await openExport(openDevice, job.dashboard, 'Per il cliente');
    const { html, words } = await printReport(page);

    expect(words).toContain('Avanzamento della posa 80,6%');
    expect(words).toContain('Sicurezza 98');
    const withoutCssProperty = html.replace(/margin(-top|-left)?:/g, '');
    expect(withoutCssProperty).not.toMatch(/cost|budget|margin|€|ricav|preventiv|cass[ae]|econom|interno/i);

    await flip(page, 'Cassa');
    await expect(text(page, 'Il cliente vedrà i tuoi importi: Cassa.')).toBeVisible();
    const withCash = await printReport(page);
    expect(withCash.words).toContain('Incassi € 84.700,00');
    expect(withCash.words).not.toMatch(/cost|budget|margin|interno/i);
});

test('with one cost, text is printed as typed and safety notes are not', async ({ server, openDevice }) => {
    const job = await openJob(server, { name: AWKWARD, client: AWKWARD });
    await job.owner.post(job.entriesUrl, cost(950_000, { description: AWKWARD, date: '2027-02-20' }));
    await job.owner.post(job.entriesUrl, entry('safety', { type: 'minor', notes: 'Taglio alla mano' }));
    const { html, pages, words } = await printReport(await openExport(openDevice, job.dashboard, 'Uso interno'));

    expect(pages[0]).toContain(`${AWKWARD} Cliente: ${AWKWARD}`);
    expect(words).toContain(`20/02/2027 ${AWKWARD}`);
    expect(words).toContain('Totale, 1 voce € 9.500,00');
    expect(html).not.toContain('Taglio');
    expectNoBlankPage(pages);
});

test('with 120 costs, each is printed once and under a table header', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const names = Array.from({ length: 120 }, (_, index) => `Lotto ${index}.`);
    for (const [index, name] of names.entries()) {
        const description = name + ' Profili e vetri'.repeat(index % 10 === 0 ? 25 : 0);
        await job.owner.post(job.entriesUrl, cost(1000, { description, date: addDays('2027-03-01', index) }));
    }
    const { pages, words } = await printReport(await openExport(openDevice, job.dashboard, 'Uso interno'));

    expect(words.match(/Lotto \d+\./g)).toEqual(names);
    const tablePages = pages.filter((content) => content.includes('Lotto'));
    expect(tablePages.length).toBeGreaterThan(1);
    for (const content of tablePages) expect(content.split(COST_HEADER)).toHaveLength(2);
    expect(tablePages.at(-1)).toContain('Totale, 120 voci € 1.200,00');
    expectNoBlankPage(pages);
});

test('nothing is exported without an audience, a valid period and a section', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openExport(openDevice, job.dashboard);
    await button(page, 'Crea il PDF').click();
    await expect(text(page, 'Scegli per chi è il report')).toBeVisible();

    await choose(page, 'Per il cliente');
    await choose(page, 'Altre date');
    await fill(page, { Dal: '10/3/2027', Al: '5/3/2027' });
    await flip(page, 'Tempo');
    await flip(page, 'Sicurezza');
    await button(page, 'Crea il PDF').click();
    await expect(text(page, 'La fine del periodo non può precedere l’inizio')).toBeVisible();
    await expect(text(page, 'Scegli almeno una sezione')).toBeVisible();
    await expect(field(page, 'Dal')).toHaveValue(/^10\/0?3\/2027$/);
    expect(await job.owner.list(`${job.projectUrl}/exports`)).toEqual([]);

    await fill(page, { Al: '15/3/2027' });
    await flip(page, 'Tempo');
    const { words } = await printReport(page);
    expect(words).toContain('10/03/2027 – 15/03/2027');
    expect(words).not.toContain('Sicurezza');
});

test('a Viewer of an expired team shares an archived project’s last export, but not offline', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const viewer = await job.hire('Vera', 'viewer', [job.project.id]);
    await viewer.post(`${job.projectUrl}/export`, {
        periodFrom: '2027-03-01',
        periodTo: '2027-03-10',
        sections: ['economic'],
    });
    await job.owner.post(`${job.projectUrl}/archive`);
    server.advance(20 * DAY);

    const page = await openExport(openDevice, { ...job.dashboard, as: viewer });
    await expect(text(page, 'Contiene importi riservati')).toBeVisible();
    const { words } = await printReport(page, 'Condividi di nuovo');
    expect(words).toMatch(/Uso interno.*01\/03\/2027 – 10\/03\/2027.*Economia € 4\.000,00/);
    await expect(text(page, /^Uso interno · 21\/03\/2027/)).toBeVisible();

    await page.context().setOffline(true);
    await expect(text(page, 'Serve la connessione: ora sei offline.')).toBeVisible();
    await expect(button(page, 'Crea il PDF')).toBeDisabled();
    await expect(button(page, 'Condividi di nuovo')).toBeDisabled();
});

test('a report lists the period’s safety events, is shared again for its audience, and only by its author', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server, { startDate: '2026-09-01' });
    await job.owner.post(job.entriesUrl, entry('safety', { type: 'lost_time', date: '2026-09-15', notes: 'Frattura' }));
    const page = await openDevice({ ...job.dashboard, path: `${job.dashboard.path}/esporta` });
    await choose(page, 'Per il cliente');
    await toggle(page, /^Produttività/);
    const { words } = await printReport(page);
    expect(words).toContain('15/09/2026 Infortunio con assenza');
    expect(words).not.toContain('Frattura');
    expect((await printReport(page, 'Condividi di nuovo')).words).not.toContain('Uso interno');

    await choose(page, 'Altre date');
    await fill(page, { Dal: '1/1/2020', Al: '31/1/2020' });
    await button(page, 'Crea il PDF').click();
    await expect(text(page, 'Il periodo è tutto fuori dal progetto')).toBeInViewport();

    const vera = await job.hire('Vera', 'viewer', [job.project.id]);
    const viewer = await openDevice({ as: vera, team: job.team, path: `${job.dashboard.path}/esporta` });
    await expect(text(viewer, 'Ancora nessuna')).toBeVisible();
});
