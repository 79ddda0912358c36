import { PASSWORD, signUp } from '../server/test/support/people.js';
import { DAY, MINUTE } from '../server/time.js';
import { answer, signInAs, storedKeys } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { openJob } from './support/jobs.js';
import { addEntry, button, COST_AMOUNT, economicTile, field, text } from './support/steps.js';

const openWithCostWaiting = async (openDevice, job) => {
    const page = await openDevice(job.dashboard);
    await expect(economicTile(page)).toBeVisible();
    await page.context().setOffline(true);
    await addEntry(page, { [COST_AMOUNT]: '250' });
    return page;
};

const expectCostSaved = (job) =>
    expect.poll(() => job.owner.list(job.entriesUrl)).toMatchObject([{ actualCents: 25_000 }]);

test('a refresh whose reply is lost, and a day without signal, sign nobody out', async ({ server, openDevice }) => {
    const job = await openJob(server);
    const page = await openWithCostWaiting(openDevice, job);
    let lostStatus;
    const loseReply = async (route) => {
        lostStatus = (await route.fetch()).status();
        server.advance(DAY);
        await route.abort();
    };
    await page.route('**/auth/refresh', loseReply, { times: 1 });
    server.advance(20 * MINUTE);
    await page.context().setOffline(false);
    await page.waitForResponse((response) => response.url().endsWith('/auth/refresh') && response.ok());
    await expectCostSaved(job);
    await expect(economicTile(page)).toContainText('250,00');
    expect(lostStatus).toBe(200);
});

test('a sign-in that ends says why and what is waiting, which leaves after signing in', async ({
    server,
    openDevice,
}) => {
    const job = await openJob(server);
    const page = await openWithCostWaiting(openDevice, job);
    const password = 'persiane in legno';
    await job.owner.put('/me/password', { password, currentPassword: PASSWORD });
    await page.context().setOffline(false);
    const notice = text(page, 'La password è stata cambiata da un altro dispositivo. 1 registrazione è in attesa');
    await expect(notice).toBeVisible();

    await page.reload();
    await expect(notice).toBeVisible();
    await expect(field(page, 'E-mail')).toHaveValue(job.owner.email);
    await signInAs(page, job.owner, password);
    await expectCostSaved(job);
});

test('a sign-out made offline reaches other tabs at once, and the server at the next start', async ({
    server,
    openDevice,
}) => {
    const page = await openDevice({ as: await signUp(server, 'Anna'), path: 'account' });
    const device = page.context();
    const otherTab = await device.newPage();
    await otherTab.goto('account');
    await expect(button(otherTab, 'Esci')).toBeVisible();
    const sessionCount = async () => (await server.dump()).sessions.length;
    await button(page, 'Esci').click();
    await device.setOffline(true);
    await answer(page, 'Esci');
    for (const open of [page, otherTab]) {
        await expect(button(open, 'Accedi')).toBeVisible();
        await expect(open.getByText('L’accesso è terminato')).toHaveCount(0);
        await open.close();
    }
    await device.setOffline(false);
    expect(await sessionCount()).toBe(2);

    const reopened = await device.newPage();
    await reopened.goto('');
    await expect.poll(sessionCount).toBe(1);
    await expect.poll(() => storedKeys(reopened, 'signOuts.')).toEqual([]);
});
