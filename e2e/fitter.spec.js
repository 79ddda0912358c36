import { cost, proveMailbox, signUp } from '../server/test/support/people.js';
import { rowAction } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import { printReport } from './support/reports.js';
import {
    button,
    choose,
    economicTile,
    field,
    fill,
    kpiTile,
    projectAction,
    projectCards,
    saveForm,
    startEntry,
    toggle,
} from './support/steps.js';

const JOB = { hourlyCostCents: 3171, plannedUnits: 40, plannedHours: 80 };

const storedCache = (page) =>
    page.evaluate(() =>
        Object.keys(localStorage)
            .filter((key) => key.startsWith('cache.'))
            .map((key) => localStorage[key])
            .join(),
    );

test('a fitter invited without amounts sees every job, no money, and logs a day in three taps', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server, JOB);
    await job.owner.post(job.entriesUrl, cost(1_234_567));
    const fabio = await signUp(server, 'Fabio');
    await proveMailbox(server, fabio);

    const owner = await openDevice({ ...job.dashboard, path: `team/${job.team.id}/membri` });
    await button(owner, 'Invita una persona').click();
    await fill(owner, { 'E-mail': fabio.email });
    await toggle(owner, /^Vede gli importi/);
    await toggle(owner, 'Tutti i progetti, anche futuri');
    await button(owner, 'Invia l’invito').click();
    await expect(button(owner, /^fabio@/)).toContainText('tutti i progetti · senza importi');
    await job.addProject({ name: 'Scuola Pascoli' });

    const page = await openDevice({ as: fabio });
    const refused = [];
    page.on('response', (response) => response.status() >= 400 && refused.push(response.url()));
    await button(page, 'Accetta').click();
    await expect(projectCards(page)).toHaveText([/In linea/, /In linea/]);
    await expect(page.locator('body')).not.toContainText(/€|Margine|Excel/);

    await button(page, /^Villa Bianchi/).click();
    await startEntry(page);
    await expect(field(page, 'Ore a persona')).toBeFocused();
    await page.keyboard.type('8');
    await expect(page.getByRole('tablist', { name: 'Tipo di registrazione' })).toHaveText('PosaSicurezza');
    await saveForm(page);
    await expect(kpiTile(page, 'Produttività')).toContainText('0%');
    await expect(page.locator('body')).not.toContainText(/€|Economia|Cassa|costi/);

    await projectAction(page, 'Esporta PDF');
    await choose(page, 'Uso interno');
    const { words } = await printReport(page);
    expect(words).toContain('Ore lavorate 8 h');
    expect(words).not.toContain('€');
    expect(refused).toEqual([]);
});

test('turning the amounts off empties an open screen and the device, and turning them on brings them back', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server, JOB);
    await job.owner.post(job.entriesUrl, cost(1_234_567));
    const fabio = await job.hire('Fabio', 'editor', [job.project.id]);
    const page = await openDevice({ ...job.dashboard, as: fabio });
    await button(page, /^Speso/).click();
    await expect.poll(() => storedCache(page)).toContain('1234567');

    const owner = await openDevice({ ...job.dashboard, path: `team/${job.team.id}/membri` });
    const flip = async () => {
        await rowAction(owner, /^Fabio/, 'Ruolo e progetti');
        await toggle(owner, /^Vede gli importi/);
        await saveForm(owner);
    };

    // Nothing of the projects can be read again, so only forgetting can take the figures away.
    const held = [];
    await page.route(/\/(projects|summary|alerts)/, (route) => held.push(route));
    await flip();
    await expect(page.locator('body')).not.toContainText('€');
    await expect.poll(() => storedCache(page)).not.toMatch(/Cents|€/);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await Promise.allSettled(held.map((route) => route.continue()));

    await button(page, 'Torna indietro').click();
    await expect(kpiTile(page, 'Tempo')).toBeVisible();
    await flip();
    await expect(economicTile(page)).toContainText('€ 12.345,67');
});
