// Two people at once, and replies that never arrive.
import { datesFromTo } from '../domain/dates.js';
import { deposit, invoice, order } from '../server/test/support/money.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import {
    button,
    choose,
    COST_AMOUNT,
    cutSocket,
    dialog,
    field,
    fill,
    heading,
    ORDER_AMOUNT,
    projectAction,
    saveForm,
    tab,
    text,
} from './support/steps.js';

const CONFIRM = 'Conferma e salva';

/** Presses the button while the next request of that method reaches the server and its reply is lost. */
const pressAndLoseReply = async (page, label, method) => {
    let isLost = false;
    await page.route('**/*', (route) => {
        if (isLost || route.request().method() !== method) return route.fallback();
        isLost = true;
        return route.fetch().then(() => route.abort());
    });
    await button(page, label).click();
    await expect(text(page, 'Ora il server funziona, ma non ha confermato')).toBeVisible();
    await expect(button(page, label)).toBeEnabled();
};

test('the project form shows the other person’s values, and no second tap replaces them', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const page = await openDevice(job.dashboard);
    await projectAction(page, 'Modifica progetto');
    await fill(page, { Cliente: 'Famiglia Verdi', 'Budget dei costi': '10.500' });
    await button(page, /^Festività e chiusure/).click();
    await fill(page, { 'Chiuso dal': '24/6/27' });
    const closure = datesFromTo('2027-08-09', '2027-08-22');
    await job.owner.patch(job.projectUrl, { version: 1, budgetCents: 1_100_000, holidays: closure });

    await button(page, 'Salva').dblclick();
    await expect(heading(page, 'Modificato da un altro utente')).toBeVisible();
    await expect(dialog(page)).toContainText('In più: 09/08/2027 – 22/08/2027');
    await expect(button(page, CONFIRM)).toBeDisabled();
    await button(page, 'Torna al modulo').click();
    await expect(field(page, 'Budget dei costi')).toHaveValue('10.500');
    await button(page, 'Salva').click();
    await expect(button(page, CONFIRM)).toBeDisabled();
    expect((await job.owner.get(job.projectUrl)).version).toBe(2);

    await choose(page, /^€.11\.000,00 Dell’altro utente/);
    await saveForm(page, CONFIRM);
    await expect
        .poll(() => job.owner.get(job.projectUrl))
        .toMatchObject({ client: 'Famiglia Verdi', budgetCents: 1_100_000, holidays: ['2027-06-24', ...closure] });
});

test('an entry edited by two people, and an order billed while it is edited', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const glass = await job.owner.post(job.entriesUrl, invoice(100, { description: 'Vetri', category: 'other' }));
    const frames = await job.owner.post(job.entriesUrl, order(5000, { description: 'Telai' }));
    const page = await openDevice({ ...job.dashboard, path: `${job.dashboard.path}/costi` });
    await button(page, /^Vetri/).click();
    await fill(page, { [COST_AMOUNT]: '120' });
    await job.owner.patch(`${job.entriesUrl}/${glass.id}`, { actualCents: 15_000, supplier: 'Neri' });
    await button(page, 'Salva').click();
    await expect(dialog(page)).toContainText(/Fattura €.150,00.*Da — a “Neri”/);
    await choose(page, /120,00 Il tuo/);
    await saveForm(page, CONFIRM);
    await expect(button(page, /^Vetri.*120,00.*Neri/)).toBeVisible();

    await button(page, /^Telai/).click();
    await button(page, 'Modifica').click();
    await fill(page, { [ORDER_AMOUNT]: '6.000' });
    await job.owner.post(job.entriesUrl, deposit(frames, 2000));
    await button(page, 'Salva').click();
    await expect(dialog(page)).toContainText(/Ancora da fatturareDa €.5\.000,00 a €.3\.000,00/);
    await saveForm(page, CONFIRM);
    await expect.poll(async () => (await job.owner.get(`${job.entriesUrl}/${frames.id}`)).openCents).toBe(400_000);

    await button(page, 'Elimina registrazione').click();
    await expect(dialog(page)).toContainText('6.000,00');
    await job.owner.patch(`${job.entriesUrl}/${frames.id}`, { estimatedCents: 700_000 });
    await button(dialog(page), 'Elimina').click();
    await expect(dialog(page)).toContainText(/Modificato da un altro utente.*7\.000,00/);
    await button(dialog(page), 'Annulla').click();
    expect(await job.owner.list(job.entriesUrl)).toHaveLength(3);
});

test('the member form does not give back a grant that another Admin has removed', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const school = await job.addProject({ name: 'Scuola Verdi' });
    const elio = await job.hire('Elio', 'editor', [job.project.id]);
    const page = await openDevice({ ...job.dashboard, path: `team/${job.team.id}/membri/${elio.id}` });
    await page.getByRole('switch', { name: /^Scuola Verdi/ }).click();
    await job.owner.patch(`${job.teamUrl}/members/${elio.id}`, { projectIds: [] });
    await button(page, 'Salva').click();
    await expect(dialog(page)).toContainText('Non più: Villa Bianchi');
    await saveForm(page, CONFIRM);
    await expect.poll(async () => (await elio.get(job.teamUrl)).projectIds).toEqual([school.id]);
});

test('after a lost reply, an edit taken back is saved as taken back', async ({ server, openDevice }) => {
    const job = await openJob(server);
    await job.owner.post(job.entriesUrl, invoice(100));
    const page = await openDevice({ ...job.dashboard, path: `${job.dashboard.path}/costi` });
    await button(page, /€.100,00/).click();
    await fill(page, { [COST_AMOUNT]: '900' });
    await pressAndLoseReply(page, 'Salva', 'PATCH');
    await fill(page, { [COST_AMOUNT]: '100' });
    await saveForm(page);
    expect(await job.owner.list(job.entriesUrl)).toMatchObject([{ actualCents: 10_000, version: 3 }]);
});

const CREATIONS = {
    team: {
        pathOf: () => 'team/nuovo',
        submit: 'Crea team',
        typed: [{ 'Nome del team': 'Cantiere Sd' }, { 'Nome del team': 'Cantiere Sud' }],
        listOf: () => '/teams',
        stored: [{ name: 'Cantiere Sud' }, { name: 'Cantiere Nord' }],
    },
    project: {
        pathOf: () => 'scheda-progetto',
        submit: 'Crea progetto',
        typed: [
            { 'Nome del progetto': 'Scuola', 'Ricavo a contratto': '900', 'Budget dei costi': '50' },
            { 'Budget dei costi': '500' },
        ],
        listOf: (job) => `${job.teamUrl}/projects`,
        stored: [{ name: 'Scuola', budgetCents: 50_000 }, { name: 'Villa Bianchi' }],
    },
    'change order': {
        pathOf: (job) => `${job.dashboard.path}/variante`,
        submit: 'Salva',
        typed: [{ Descrizione: 'Persiane', 'Ricavo in più': '30' }, { 'Ricavo in più': '300' }],
        listOf: (job) => `${job.projectUrl}/changes`,
        stored: [{ revenueCents: 30_000 }],
    },
    invite: {
        pathOf: (job) => `team/${job.team.id}/invito`,
        submit: 'Invia l’invito',
        typed: [{ 'E-mail': 'eloi@example.com' }, { 'E-mail': 'elio@example.com' }],
        listOf: (job) => `${job.teamUrl}/invites`,
        stored: expect.arrayContaining([
            expect.objectContaining({ email: 'elio@example.com', status: 'pending' }),
            expect.objectContaining({ email: 'eloi@example.com', status: 'revoked' }),
        ]),
    },
};

for (const [subject, { pathOf, submit, typed, listOf, stored }] of Object.entries(CREATIONS)) {
    test(`a new ${subject}, corrected after a lost reply, is stored once and as corrected`, async ({
        server,
        openDevice,
    }) => {
        const job = await openJob(server);
        server.advance(1000);
        const page = await openDevice({ ...job.dashboard, path: pathOf(job) });
        await fill(page, typed[0]);
        await pressAndLoseReply(page, submit, 'POST');
        await fill(page, typed[1]);
        await button(page, submit).click();
        await expect(field(page, Object.keys(typed[1])[0])).toBeHidden();
        expect(await job.owner.list(listOf(job))).toMatchObject(stored);
    });
}

test('signing up again after a lost reply enters the account that was made', async ({ openDevice }) => {
    const page = await openDevice();
    await tab(page, 'Registrati').click();
    await fill(page, { 'Nome e cognome': 'Anna', 'E-mail': 'anna@example.com', Password: 'finestre in pvc' });
    await pressAndLoseReply(page, 'Crea account', 'POST');
    await button(page, 'Crea account').click();
    await expect(field(page, 'E-mail')).toBeHidden();
});

test('the member and invite forms save without a ticked project that has been deleted', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const school = await job.addProject({ name: 'Scuola Verdi' });
    const elio = await job.hire('Elio', 'editor', [school.id]);
    const member = await openDevice({ ...job.dashboard, path: `team/${job.team.id}/membri/${elio.id}` });
    const invite = await openDevice({ ...job.dashboard, path: `team/${job.team.id}/invito` });
    await cutSocket(invite);
    await fill(invite, { 'E-mail': 'vera@example.com' });
    await invite.getByRole('switch', { name: /^Scuola Verdi/ }).click();
    for (const page of [member, invite]) await page.getByRole('switch', { name: /^Villa Bianchi/ }).click();
    await expect(text(member, '2 progetti')).toBeVisible();

    await job.owner.delete(`/projects/${school.id}`);
    await expect(text(member, '1 progetto')).toBeVisible();
    await saveForm(member);
    await button(invite, 'Invia l’invito').click();
    await expect(button(invite, 'Invia l’invito')).toBeHidden();
    expect((await elio.get(job.teamUrl)).projectIds).toEqual([job.project.id]);
    const [sent] = await job.owner.list(`${job.teamUrl}/invites`);
    expect(sent).toMatchObject({ email: 'vera@example.com', projectIds: [job.project.id] });
});
