import { cost, openFirm } from '../server/test/support/people.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import {
    button,
    choose,
    COST_AMOUNT,
    economicTile,
    field,
    fill,
    projectCards,
    SEARCH_PROJECTS,
    startEntry,
    tab,
    text,
} from './support/steps.js';

const SEARCH_COSTS = 'Cerca voce, fornitore, numero';

test('projects are found however they are spelled, from the top, offline, and in the archive', async ({
    server,
    openDevice,
}) => {
    const firm = await openFirm(server, { project: { name: 'Asilo Sant’Anna' } });
    await firm.owner.post(`${firm.projectUrl}/archive`);
    await firm.addProject({ name: 'Scuola di Cantù' });
    for (let number = 1; number <= 9; number++)
        await firm.addProject({ name: `Villetta ${number}`, dueDate: `2027-09-0${number}` });
    const page = await openDevice({ as: firm.owner, team: firm.team });

    await fill(page, { [SEARCH_PROJECTS]: 'villetta' });
    await expect(page.getByRole('region', { name: 'Riepilogo' })).toBeHidden();
    await fill(page, { [SEARCH_PROJECTS]: '' });
    await button(page, /^Villetta 7/).scrollIntoViewIfNeeded();
    await fill(page, { [SEARCH_PROJECTS]: 'villetta' });
    await expect(button(page, /^Villetta 1/)).toBeInViewport();

    await fill(page, { [SEARCH_PROJECTS]: "sant'anna" });
    await button(page, /guarda in Archiviati/).click();
    await expect(projectCards(page)).toHaveText([/^Asilo.*Archiviato/]);

    await tab(page, /^Attivi$/).click();
    await page.context().setOffline(true);
    await fill(page, { [SEARCH_PROJECTS]: 'cantu scuola' });
    await expect(projectCards(page)).toHaveText([/^Scuola di Cantù/]);
});

test('offline, a search of costs gives its matches and no total of another list', async ({ server, openDevice }) => {
    const job = await openJob(server);
    await job.owner.post(job.entriesUrl, cost(10_000, { description: 'Telai' }));
    await job.owner.post(job.entriesUrl, cost(25_000, { description: 'Vetri' }));
    await job.owner.post(job.entriesUrl, cost(0, { estimatedCents: 5000, date: '2027-02-10' }));
    const page = await openDevice({ ...job.dashboard, path: `${job.dashboard.path}/costi` });
    await expect(text(page, '€ 350,00')).toBeVisible();

    await page.context().setOffline(true);
    await fill(page, { [SEARCH_COSTS]: 'telai' });
    await expect(page.getByRole('article')).toHaveText([/Telai/]);
    await expect(text(page, '€ 350,00')).toBeHidden();

    await button(page, /^Periodo/).click();
    await choose(page, 'febbraio 2027');
    await expect(text(page, 'Serve la connessione')).toBeVisible();
});

test('jobs that differ in their last letter can be told apart on a small phone', async ({ server, openDevice }) => {
    const name = 'Sostituzione serramenti Condominio Residenza Le Magnolie - Scala A';
    const firm = await openFirm(server, { project: { name } });
    const page = await openDevice({ as: firm.owner, team: firm.team });
    const expectWhole = async () => {
        const shown = page.getByText(name).filter({ visible: true }).last();
        expect(
            await shown.evaluate((node) => [
                node.scrollHeight - node.clientHeight > 4,
                node.scrollWidth > node.clientWidth,
            ]),
        ).toEqual([false, false]);
    };

    await expectWhole();
    await projectCards(page).click();
    await expect(economicTile(page)).toBeVisible();
    await expectWhole();
    await startEntry(page);
    await expect(field(page, COST_AMOUNT)).toBeVisible();
    await expectWhole();
});
