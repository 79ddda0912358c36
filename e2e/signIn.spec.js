import { openFirm, PASSWORD, proveMailbox, requestCode, signUp } from '../server/test/support/people.js';
import { MINUTE } from '../server/time.js';
import { answer, breakMail, CODE_FIELD, signInAs, typeMailedCode } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { button, dialog, field, fill, heading, tab, text } from './support/steps.js';

const NEW_PASSWORD = 'persiane in legno';
const WAIT = 'Troppi tentativi: riprova tra 15 minuti';

const askForCode = async (page, server, email) => {
    await fill(page, { 'E-mail': email });
    await button(page, 'Invia il codice').click();
    await typeMailedCode(page, server, email);
};

const choosePassword = async (page) => {
    await fill(page, { 'Nuova password': NEW_PASSWORD });
    await button(page, 'Salva la password').click();
    await expect(text(page, 'Password salvata')).toBeVisible();
};

const statusOfSignIn = async (server, { email }) =>
    (await server.post('/auth/login', { email, password: NEW_PASSWORD })).status;

test('a code makes an account with the typed name, after a failed mail and a wrong code', async ({
    server,
    openDevice,
}) => {
    const repairMail = await breakMail(server);
    const page = await openDevice();
    await tab(page, 'Registrati').click();
    await fill(page, { 'Nome e cognome': 'Nina Neri', 'E-mail': ' Nina@Example.com ' });
    await button(page, 'Usa un codice').click();
    await button(page, 'Invia il codice').click();
    await expect(text(page, 'Non è stato possibile inviare l’e-mail')).toBeVisible();
    expect(page.url()).not.toMatch(/nina/i);

    await repairMail();
    await button(page, 'Invia il codice').click();
    await typeMailedCode(page, server, 'nina@example.com');
    const code = await field(page, CODE_FIELD).inputValue();
    await fill(page, { [CODE_FIELD]: code === '000000' ? '111111' : '000000' });
    await button(page, 'Crea account').click();
    await expect(text(page, 'Codice errato o scaduto')).toBeVisible();

    await fill(page, { [CODE_FIELD]: code });
    await button(page, 'Crea account').click();
    await button(page, 'Inizia la prova gratuita').click();
    await expect(heading(page, 'I tuoi team')).toBeVisible();
    await button(page, 'Impostazioni').click();
    await expect(text(page, 'Nina Neri')).toBeVisible();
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

test('a forgotten password with an unknown address says so after the code, and asks', async ({
    server,
    openDevice,
}) => {
    const page = await openDevice({ path: 'codice?reason=forgotten' });
    const email = 'nina@example.com';
    await askForCode(page, server, email);
    await button(page, 'Continua').click();
    await expect(text(page, `Nessun account con ${email}`)).toBeVisible();
    expect((await server.dump()).users).toEqual([]);

    server.advance(10 * MINUTE);
    await fill(page, { 'Nome e cognome': 'Nina Neri' });
    await button(page, 'Crea account').click();
    await expect(text(page, 'il codice è scaduto')).toBeVisible();
    await button(page, 'Invia un nuovo codice').click();
    await expect(text(page, 'Nuovo codice inviato')).toBeVisible();
    await typeMailedCode(page, server, email);
    await button(page, 'Continua').click();
    await fill(page, { 'Nome e cognome': 'Nina Neri' });
    await button(page, 'Crea account').click();
    await expect(button(page, 'Inizia la prova gratuita')).toBeVisible();
    expect((await server.dump()).users).toEqual([expect.stringContaining('Nina Neri')]);
});

test('the first code of an address keeps the password that is typed with it', async ({ server, openDevice }) => {
    const anna = await signUp(server, 'Anna');
    const page = await openDevice({ path: 'codice' });
    await askForCode(page, server, anna.email);
    await button(page, 'Accedi').click();
    await fill(page, { Password: 'sbagliata' });
    await button(page, 'Accedi').click();
    await expect(text(page, 'La password non è corretta')).toBeVisible();
    await fill(page, { Password: PASSWORD });
    await button(page, 'Accedi').click();
    await expect(heading(page, 'I tuoi team')).toBeVisible();
    expect(await anna.get('/me')).toMatchObject({ emailVerified: true, hasPassword: true });
});

test('without the password, the first code clears it and asks for a new one', async ({ server, openDevice }) => {
    const anna = await signUp(server, 'Anna');
    const page = await openDevice({ path: 'codice' });
    await askForCode(page, server, anna.email);
    await button(page, 'Accedi').click();
    await button(page, 'Continua senza password').click();
    await expect(text(page, 'la password precedente non vale più')).toBeVisible();
    await choosePassword(page);
    expect(await statusOfSignIn(server, anna)).toBe(200);
});

test('a mistyped address is pointed out after sign-up, corrected and confirmed', async ({ server, openDevice }) => {
    const bruno = await signUp(server, 'Bruno');
    const page = await openDevice();
    await tab(page, 'Registrati').click();
    await fill(page, { 'Nome e cognome': 'Anna Rossi', 'E-mail': 'ana@example.com', Password: NEW_PASSWORD });
    await button(page, 'Crea account').click();
    await button(page, 'Non ora').click();
    await expect(button(page, /^Crea .*team/)).toBeEnabled();
    const reminder = button(page, /^Conferma la tua e-mail/);
    await reminder.click();
    await expect(dialog(page)).toContainText('ana@example.com');
    await answer(page, 'Correggi l’indirizzo');
    await fill(page, { 'E-mail': bruno.email, 'Password attuale': NEW_PASSWORD });
    await button(page, 'Salva e invia il codice').click();
    await expect(text(page, 'Esiste già un account con questa e-mail')).toBeVisible();

    const email = 'anna@example.com';
    await fill(page, { 'E-mail': email });
    await button(page, 'Salva e invia il codice').click();
    await typeMailedCode(page, server, email);
    await page.route('**/auth/code/verify', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, 'Conferma').click();
    await expect(page.getByRole('alert')).toContainText('server');
    await button(page, 'Conferma').click();
    await expect(text(page, 'E-mail confermata')).toBeVisible();
    await expect(heading(page, 'I tuoi team')).toBeVisible();
    await expect(reminder).toHaveCount(0);
    expect([await statusOfSignIn(server, { email }), await server.mailTo('ana@example.com')]).toEqual([200, []]);
});

test('a refused code gives the wait, and an earlier one can still be typed', async ({ server, openDevice }) => {
    server.settings.rateLimit = true;
    const anna = await signUp(server, 'Anna');
    const nina = { email: 'nina@example.com' };
    for (let asked = 0; asked < 5; asked++) for (const { email } of [anna, nina]) await requestCode(server, email);

    const signedOut = await openDevice({ path: 'codice' });
    await fill(signedOut, { 'E-mail': nina.email });
    await button(signedOut, 'Invia il codice').click();
    await expect(text(signedOut, WAIT)).toBeVisible();
    await button(signedOut, 'Ho già un codice').click();
    await typeMailedCode(signedOut, server, nina.email);
    await button(signedOut, 'Accedi').click();
    await expect(button(signedOut, 'Crea account')).toBeVisible();

    const signedIn = await openDevice({ as: anna, path: 'account' });
    await button(signedIn, /^Conferma la tua e-mail/).click();
    await answer(signedIn, 'Invia il codice');
    await expect(text(signedIn, WAIT)).toBeVisible();
    await typeMailedCode(signedIn, server, anna.email);
    await button(signedIn, 'Conferma').click();
    await expect(text(signedIn, 'E-mail confermata')).toBeVisible();
});

test('wrong passwords from the same network do not stop a device that has signed in before', async ({
    server,
    openDevice,
}) => {
    server.settings.rateLimit = true;
    const anna = await signUp(server, 'Anna');
    const known = await openDevice();
    await signInAs(known, anna);
    await button(known, 'Impostazioni').click();
    await button(known, 'Esci').click();
    await answer(known, 'Esci');
    for (let tries = 0; tries < 10; tries++) await statusOfSignIn(server, anna);

    const unknown = await openDevice();
    await signInAs(unknown, anna);
    await expect(text(unknown, WAIT)).toBeVisible();
    await signInAs(known, anna);
    await expect(heading(known, 'I tuoi team')).toBeVisible();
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
