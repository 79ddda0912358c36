import { cost, openFirm, signUp } from '../server/test/support/people.js';
import { DAY } from '../server/time.js';
import { answer, breakMail, outliveTrial, rowAction, typeMailedCode } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import { button, dialog, economicTile, fill, goBack, heading, tab, text } from './support/steps.js';

const membersAs = (person, { team }) => ({ as: person, team, path: `team/${team.id}/membri` });

const invite = async (page, email) => {
    await fill(page, { 'E-mail': email });
    await button(page, 'Invia l’invito').click();
};

test('check 6: an invited Viewer accepts, sees only the granted project and cannot add', async ({
    server,
    openDevice,
}) => {
    const firm = await openFirm(server);
    await firm.addProject({ name: 'Capannone riservato' });
    const vera = await signUp(server, 'Vera');
    const viewer = await openDevice({ as: vera });
    await expect(text(viewer, 'Nessun team')).toBeVisible();

    const owner = await openDevice({ as: firm.owner, team: firm.team });
    await button(owner, 'Membri del team').click();
    await button(owner, 'Invita una persona').click();
    await owner.getByRole('radio', { name: /^Osservatore/ }).click();
    await expect(text(owner, 'Un Osservatore vede anche costi e margini')).toBeVisible();
    await owner.getByRole('switch', { name: /^Villa Bianchi/ }).click();
    await invite(owner, 'Vera@Example.com');
    await expect(button(owner, /^vera@example.com/)).toContainText('Osservatore · 1 progetto');

    await expect(text(viewer, 'Anna ti invita nel team come Osservatore')).toBeVisible();
    await button(viewer, 'Accetta').click();
    await typeMailedCode(viewer, server, vera.email);
    await button(viewer, 'Conferma e accetta').click();
    await expect(button(viewer, /^Villa Bianchi/)).toBeVisible();
    await expect(viewer.getByText('Capannone riservato')).toHaveCount(0);
    await button(viewer, /^Villa Bianchi/).click();
    await expect(economicTile(viewer)).toBeVisible();
    await expect(button(viewer, 'Aggiungi registrazione')).toHaveCount(0);
    await expect(heading(owner, '2 membri')).toBeVisible();
    expect((await vera.get('/me')).hasPassword).toBe(true);
});

test('an invite is refused for a member, survives a mail failure, expires, and is resent and revoked', async ({
    server,
    openDevice,
}) => {
    const firm = await openFirm(server);
    const repairMail = await breakMail(server);
    const page = await openDevice(membersAs(firm.owner, firm));
    await button(page, 'Invita una persona').click();
    await invite(page, firm.owner.email);
    await expect(text(page, 'Questa persona fa già parte del team')).toBeVisible();
    await invite(page, 'ugo@example.com');
    const row = /^ugo@example.com/;
    await expect(button(page, row)).toContainText('E-mail non partita');

    await repairMail();
    server.advance(8 * DAY);
    const later = await openDevice(membersAs(firm.owner, firm));
    await expect(button(later, row)).toContainText('Scaduto il 08/03/2027');
    await rowAction(later, row, 'Invia di nuovo');
    await expect(button(later, row)).toContainText('Scade il 16/03/2027');
    expect(await server.mailTo('ugo@example.com')).toHaveLength(1);
    await rowAction(later, row, 'Revoca l’invito');
    await expect(button(later, row)).toBeHidden();
});

test('a member of several teams is told of invites, answers them, switches and leaves', async ({
    server,
    openDevice,
}) => {
    const firm = await openFirm(server);
    const elio = await firm.hire('Elio', 'editor');
    for (const name of ['Cantiere Sud', 'Cantiere Est']) {
        const { id } = await firm.owner.post('/teams', { name });
        await firm.owner.post(`/teams/${id}/invites`, { email: elio.email, role: 'admin' });
    }
    const page = await openDevice({ as: elio, team: firm.team });
    await tab(page, 'Impostazioni: 2').click();
    await button(page, /^I tuoi team/).click();
    await button(page.getByRole('article', { name: 'Invito a Cantiere Est' }), 'Rifiuta').click();
    await answer(page, 'Rifiuta');
    await expect(page.getByRole('article')).toHaveCount(1);
    await button(page, 'Accetta').click();
    await expect(button(page, 'Crea progetto')).toBeVisible();

    await button(page, 'Cambia team').click();
    await button(page, /^Cantiere Nord/).click();
    await button(page, 'Membri del team').click();
    await expect(heading(page, '2 membri')).toBeVisible();
    await expect(button(page, /Invita|Elimina|Anna/)).toHaveCount(0);
    await button(page, /^Lascia il team/).click();
    await answer(page, 'Lascia il team');
    await expect(button(page, /^Cantiere/)).toHaveText([/Cantiere Sud/]);
});

test('a lowered role, a revoked grant and a removal reach an open dashboard', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const elio = await job.hire('Elio', 'editor', [job.project.id]);
    const editor = await openDevice({ ...job.dashboard, as: elio });
    await expect(button(editor, 'Aggiungi registrazione')).toBeVisible();
    const owner = await openDevice(membersAs(job.owner, job));
    const changeAccess = async (role, name) => {
        await rowAction(owner, /^Elio/, 'Ruolo e progetti');
        await owner.getByRole(role, { name }).click();
        await button(owner, 'Salva').click();
    };

    await changeAccess('radio', /^Osservatore/);
    await expect(button(editor, 'Aggiungi registrazione')).toBeHidden();
    await expect(button(owner, /^Elio/)).toContainText('Osservatore · 1 progetto');
    await changeAccess('switch', /^Villa Bianchi/);
    await expect(text(editor, 'Non più disponibile')).toBeVisible();
    await expect(editor.getByText('Villa Bianchi')).toHaveCount(0);

    await rowAction(owner, /^Elio/, 'Rimuovi dal team');
    await answer(owner, 'Rimuovi');
    await goBack(editor);
    await expect(text(editor, 'Nessun team')).toBeVisible();
});

test('a write that the role has just lost shows "Operazione non consentita"', async ({ server, openDevice }) => {
    const job = await openJob(server);
    await job.owner.post(job.entriesUrl, cost(950_000));
    const elio = await job.hire('Elio', 'editor', [job.project.id]);
    const page = await openDevice({ as: elio, team: job.team, path: 'avvisi' });
    await page.route('**/acknowledge', async (route) => {
        await job.owner.patch(`${job.teamUrl}/members/${elio.id}`, { role: 'viewer' });
        await route.continue();
    });
    await button(page, 'Ho visto').click();
    await expect(text(page, 'Operazione non consentita')).toBeVisible();
    await expect(button(page, 'Ho visto')).toBeHidden();
    expect(await job.owner.list('/alerts')).toMatchObject([{ status: 'open' }]);
});

test('ownership goes to an admin only, who can then delete the team', async ({ server, openDevice }) => {
    const firm = await openFirm(server);
    await firm.hire('Elio', 'editor');
    const ada = await firm.hire('Ada', 'admin');
    const heir = await openDevice(membersAs(ada, firm));
    await expect(button(heir, /^Elio/)).toBeVisible();
    await expect(button(heir, /^Anna|^Elimina team/)).toHaveCount(0);

    const page = await openDevice(membersAs(firm.owner, firm));
    await button(page, /^Elio/).click();
    await expect(button(dialog(page), /Ruolo|Trasferisci|Rimuovi/)).toHaveText([/Ruolo/, /Rimuovi/]);
    await answer(page, 'Chiudi');
    await rowAction(page, /^Ada/, 'Trasferisci la proprietà');
    await answer(page, 'Trasferisci');
    await expect(button(page, /^Lascia il team/)).toBeVisible();

    await button(heir, /^Elimina team/).click();
    await answer(heir, 'Elimina team');
    await expect(text(heir, 'Nessun team')).toBeVisible();
    await expect(text(page, 'Non più disponibile')).toBeVisible();
});

test('a transfer to an admin without an entitlement warns first', async ({ server, openDevice }) => {
    const firm = await openFirm(server);
    const ada = await firm.hire('Ada', 'admin');
    await ada.post('/me/entitlement/trial');
    outliveTrial(server);
    const page = await openDevice(membersAs(firm.owner, firm));
    await rowAction(page, /^Ada/, 'Trasferisci la proprietà');
    await expect(dialog(page)).toContainText('Il team andrà in sola lettura');
    await answer(page, 'Annulla');
    expect((await firm.owner.get(firm.teamUrl)).role).toBe('owner');
});

test('offline, member actions are disabled with the reason', async ({ server, openDevice }) => {
    const firm = await openFirm(server);
    const page = await openDevice(membersAs(firm.owner, firm));
    await expect(button(page, 'Invita una persona')).toBeEnabled();
    await page.context().setOffline(true);
    await expect(button(page, 'Invita una persona')).toBeDisabled();
    await expect(button(page, /^Elimina team Serve la connessione/)).toBeDisabled();
});

test('declining asks for the mailed code, and an invite that has expired leaves the list', async ({
    server,
    openDevice,
}) => {
    const firm = await openFirm(server);
    const vera = await signUp(server, 'Vera');
    const inviteVera = () => firm.owner.post(`${firm.teamUrl}/invites`, { email: vera.email, role: 'viewer' });
    await inviteVera();
    const page = await openDevice({ as: vera });
    await button(page, 'Rifiuta').click();
    await answer(page, 'Rifiuta');
    await typeMailedCode(page, server, vera.email);
    await button(page, 'Conferma e rifiuta').click();
    await expect(text(page, 'Nessun team')).toBeVisible();

    await inviteVera();
    await expect(button(page, 'Accetta')).toBeVisible();
    server.advance(8 * DAY);
    await button(page, 'Accetta').click();
    await expect(text(page, /scaduto/)).toBeVisible();
    await expect(button(page, 'Accetta')).toBeHidden();
});

test('a changed or deleted name reaches an open screen', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const elio = await job.hire('Elio', 'editor', [job.project.id]);
    await elio.post(job.entriesUrl, cost(100));
    const page = await openDevice({ ...job.dashboard, path: `${job.dashboard.path}/costi` });
    await expect(page.getByRole('article')).toContainText('Elio');
    await elio.patch('/me', { displayName: 'Elio Verdi' });
    await expect(page.getByRole('article')).toContainText('Elio Verdi');
    await elio.delete('/me');
    await expect(page.getByRole('article')).toContainText('Utente eliminato');
});
