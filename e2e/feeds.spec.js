import { cost } from '../server/test/support/people.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import {
    addEntry,
    alertCard,
    button,
    choose,
    economicTile,
    goBack,
    kpiTile,
    projectAction,
    tab,
    text,
} from './support/steps.js';

test('check 8: a daily log on one device reaches the feed and the KPIs of another', async ({ server, openDevice }) => {
    const job = await openJob(server, { plannedUnits: 40, plannedHours: 80 });
    const elio = await job.hire('Elio', 'editor', [job.project.id]);
    const watcher = await openDevice(job.dashboard);
    const fitter = await openDevice({ ...job.dashboard, as: elio });
    const log = (units) => addEntry(fitter, { kind: 'Posa', 'Pezzi posati': units, 'Ore a persona': '8' });

    await expect(kpiTile(watcher, 'Produttività')).toContainText('—');
    await log('4');
    await expect(kpiTile(watcher, 'Produttività')).toContainText('100%');

    await projectAction(watcher, 'Attività del progetto');
    await expect(text(watcher, 'Elio ha registrato un rapportino')).toBeVisible();
    await log('2');
    await expect(text(watcher, '2 pezzi posati, 8 h, 01/03/2027')).toBeVisible();
    await goBack(watcher);
    await expect(kpiTile(watcher, 'Produttività')).toContainText('75%');
});

test('Alerts counts, acknowledges, opens the project and keeps what was resolved', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openDevice({ ...job.dashboard, path: 'avvisi' });
    await expect(text(page, 'Nessun avviso aperto')).toBeVisible();
    const { id } = await job.owner.post(job.entriesUrl, cost(950_000));
    await expect(tab(page, 'Avvisi: 1')).toBeVisible();
    await button(page, 'Ho visto').click();
    await expect(alertCard(page, 'Budget')).toContainText('visto da Anna');
    await button(page, /Villa Bianchi/).click();
    await expect(economicTile(page)).toBeVisible();
    await goBack(page);

    await job.owner.delete(`${job.entriesUrl}/${id}`);
    await expect(tab(page, /^Avvisi$/)).toBeVisible();
    await tab(page, 'Risolti').click();
    await expect(alertCard(page, 'Budget')).toContainText('Risolto');
});

test('Activity shows old and new amounts, and filters by project', async ({ server, openDevice }) => {
    const job = await openJob(server);
    await job.addProject({ name: 'Scuola Manzoni' });
    const { id } = await job.owner.post(job.entriesUrl, cost(10_000));
    await job.owner.patch(`${job.entriesUrl}/${id}`, { actualCents: 12_550 });
    await job.owner.patch(job.projectUrl, { budgetCents: 1_100_000, version: job.project.version });
    const page = await openDevice({ ...job.dashboard, path: 'attivita' });
    await expect(text(page, 'Importo da € 100,00 a € 125,50')).toBeVisible();
    await expect(text(page, 'Budget da € 10.000,00 a € 11.000,00')).toBeVisible();

    await button(page, 'Progetto: Tutti i progetti').click();
    await choose(page, 'Scuola Manzoni');
    await expect(button(page, /^Anna ha/)).toHaveText([/ha creato il progetto/]);
});

test('an alert that turned critical is not among the resolved, and an archived job’s is not “Risolto”', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    await job.owner.post(job.entriesUrl, cost(950_000));
    await job.owner.post(job.entriesUrl, cost(150_000));
    const page = await openDevice({ ...job.dashboard, path: 'avvisi' });
    await tab(page, 'Risolti').click();
    await expect(text(page, 'Nessun avviso risolto')).toBeVisible();

    await job.owner.post(`${job.projectUrl}/archive`);
    await alertCard(page, 'Budget').getByText('Progetto archiviato').click();
    await expect(economicTile(page)).toContainText(/Archiviato.*110%/);
    await expect(text(page, /In linea|Nessun avviso|7\sgg/)).toBeHidden();
});
