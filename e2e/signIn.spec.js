import { openFirm, proveMailbox, signUp } from '../server/test/support/people.js';
import { breakMail, CODE_FIELD, signInAs, typeMailedCode } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { button, field, fill, heading, text } from './support/steps.js';

const NEW_PASSWORD = 'persiane in legno';

const choosePassword = async (page) => {
    await fill(page, { 'Nuova password': NEW_PASSWORD });
    await button(page, 'Salva la password').click();
    await expect(text(page, 'Password salvata')).toBeVisible();
};

const statusOfSignIn = async (server, { email }) =>
    (await server.post('/auth/login', { email, password: NEW_PASSWORD })).status;

test('a code makes an account, after a failed mail and a wrong code', async ({ server, openDevice }) => {
    const repairMail = await breakMail(server);
    const page = await openDevice();
    await fill(page, { 'E-mail': ' Nina@Example.com ' });
    await button(page, 'Usa un codice').click();
    await button(page, 'Invia il codice').click();
    await expect(text(page, 'Non è stato possibile inviare l’e-mail')).toBeVisible();
    expect(page.url()).not.toMatch(/nina/i);

    await repairMail();
    await button(page, 'Invia il codice').click();
    await typeMailedCode(page, server, 'nina@example.com');
    const code = await field(page, CODE_FIELD).inputValue();
    await fill(page, { [CODE_FIELD]: code === '000000' ? '111111' : '000000' });
    await button(page, 'Accedi').click();
    await expect(text(page, 'Codice errato o scaduto')).toBeVisible();

    await fill(page, { [CODE_FIELD]: code });
    await button(page, 'Accedi').click();
    await button(page, 'Inizia la prova gratuita').click();
    await expect(heading(page, 'I tuoi team')).toBeVisible();
    await button(page, 'Impostazioni').click();
    await expect(text(page, 'Dura fino al 15/03/2027')).toBeVisible();
});

test('a forgotten password is replaced through a code', async ({ server, openDevice }) => {
    const { owner } = await openFirm(server);
    await proveMailbox(server, owner);
    const page = await openDevice();
    await signInAs(page, owner, 'non la ricordo');
    await expect(text(page, 'E-mail o password non corretti')).toBeVisible();
    await button(page, 'Password dimenticata?').click();
    await button(page, 'Invia il codice').click();
    await typeMailedCode(page, server, owner.email);
    await button(page, 'Continua').click();
    await choosePassword(page);
    await expect(button(page, /^Cantiere Nord/)).toBeVisible();
    expect(await statusOfSignIn(server, owner)).toBe(200);
});

test('the first code of an unproven address clears its password and asks for a new one', async ({
    server,
    openDevice,
}) => {
    const anna = await signUp(server, 'Anna');
    const page = await openDevice();
    await button(page, 'Usa un codice').click();
    await expect(heading(page, 'Accedi con un codice')).toBeVisible();
    await fill(page, { 'E-mail': anna.email });
    await button(page, 'Invia il codice').click();
    await typeMailedCode(page, server, anna.email);
    await button(page, 'Accedi').click();
    await expect(text(page, 'la password precedente non vale più')).toBeVisible();
    await choosePassword(page);
    expect(await statusOfSignIn(server, anna)).toBe(200);
});

test('changing the password needs the current one, or a code', async ({ server, openDevice }) => {
    const anna = await signUp(server, 'Anna');
    const page = await openDevice({ as: anna, path: 'account' });
    await button(page, 'Cambia password').click();
    await fill(page, { 'Password attuale': 'sbagliata', 'Nuova password': NEW_PASSWORD });
    await button(page, 'Salva la password').click();
    await expect(text(page, 'La password attuale non è corretta')).toBeVisible();
    expect(await statusOfSignIn(server, anna)).toBe(401);

    await button(page, 'Password dimenticata?').click();
    await typeMailedCode(page, server, anna.email);
    await button(page, 'Continua').click();
    await choosePassword(page);
    expect(await statusOfSignIn(server, anna)).toBe(200);
});
