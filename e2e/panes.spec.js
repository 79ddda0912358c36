import { cost, PROJECT } from '../server/test/support/people.js';
import { answer } from './support/account.js';
import { expect, PHONE, TABLET, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import {
    button,
    economicTile,
    fill,
    heading,
    projectAction,
    projectCards,
    SEARCH_PROJECTS,
    tab,
} from './support/steps.js';

const selectedCard = (page) => projectCards(page).and(page.locator('[aria-current=true]'));

const expectBothOn = async (page, name) => {
    await expect(heading(page, name)).toBeVisible();
    await expect(selectedCard(page)).toContainText(name);
};

test('rotating opens no project that nobody chose', async ({ server, openDevice }) => {
    const page = await openDevice({ ...(await openJob(server)).dashboard, path: '' });
    await expect(projectCards(page)).toHaveCount(1);
    await page.setViewportSize({ width: 844, height: 390 });
    await expect.poll(async () => (await projectCards(page).boundingBox()).width).toBeGreaterThan(700);

    await page.setViewportSize(TABLET);
    await expectBothOn(page, 'Villa Bianchi');
    await expect(button(page, 'Crea progetto')).toHaveText(/Crea progetto/);
    await page.setViewportSize(PHONE);
    await expect(page).toHaveURL(/progetti$/);
    await expect(economicTile(page)).toBeHidden();
});

test('rotating during the delete question ends on the list', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const school = await job.addProject({ name: 'Scuola Pascoli' });
    await job.addProject({ name: 'Hotel Lago' });
    const page = await openDevice(job.dashboard);
    const deleteWhileTurningTo = async (viewport) => {
        await projectAction(page, 'Elimina progetto');
        await page.setViewportSize(viewport);
        await expect(page).toHaveURL(viewport === TABLET ? /progetti\?/ : /progetto\//);
        await answer(page, 'Elimina progetto');
    };

    await deleteWhileTurningTo(TABLET);
    await expect(projectCards(page)).toHaveCount(2);
    await expect(selectedCard(page)).toHaveCount(1);

    await button(page, new RegExp(`^${school.name}`)).click();
    await deleteWhileTurningTo(PHONE);
    await expect(projectCards(page)).toHaveText([/^Hotel Lago/]);
});

test('a tablet’s panes agree after a search, an alert, an archiving and another person’s deletion', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    await job.owner.post(job.entriesUrl, cost(950_000));
    for (let number = 1; number <= 5; number++) await job.addProject({ name: `Scuola ${number}`, client: '' });
    const page = await openDevice({ ...job.dashboard, path: '', viewport: TABLET });
    await expectBothOn(page, 'Villa Bianchi');

    await fill(page, { [SEARCH_PROJECTS]: 'scuola 3' });
    await expect(projectCards(page)).toHaveCount(1);
    await button(page, 'Crea progetto').click();
    await fill(page, { 'Nome del progetto': 'Hotel Lago', 'Ricavo a contratto': '900', 'Budget dei costi': '600' });
    await button(page, 'Crea progetto').click();
    await expectBothOn(page, 'Hotel Lago');

    await projectAction(page, 'Archivia');
    await expect(projectCards(page)).toHaveText([/^Hotel Lago.*Archiviato/]);

    await tab(page, /^Avvisi/).click();
    await button(page, /Villa Bianchi/).click();
    await expectBothOn(page, 'Villa Bianchi');

    await job.owner.delete(job.projectUrl);
    await button(page, 'Torna indietro').click();
    await expect(selectedCard(page)).toContainText('Scuola');
});

test('switching team on a tablet leaves nothing of the other team', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const other = await job.owner.post('/teams', { name: 'Cantiere Sud' });
    await job.owner.post(`/teams/${other.id}/projects`, { ...PROJECT, name: 'Hotel Lago' });
    const page = await openDevice({ ...job.dashboard, viewport: TABLET });
    await expectBothOn(page, 'Villa Bianchi');
    await button(page, 'Cambia team').click();
    await button(page, /^Cantiere Sud/).click();
    await expectBothOn(page, 'Hotel Lago');
});
