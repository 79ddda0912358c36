// When the nightly run happens, and what it may remove.
import assert from 'node:assert/strict';
import { copyFile } from 'node:fs/promises';
import { test } from 'node:test';
import { buildServer } from '../app.js';
import { ACCOUNTS, newSnapshotFile, removeExpired } from '../backup/folder.js';
import { DAY, HOUR, later, SECOND } from '../time.js';
import { openFirm } from './support/people.js';
import { filesOf, snapshotOf, startKeyed } from './support/snapshots.js';

async function passNights(server, count) {
    for (let night = 0; night < count; night++) {
        server.advance(DAY);
        await server.app.runNightly();
    }
}

async function assertKept(server, files) {
    const stored = [...(await filesOf(server)), ...(await filesOf(server, ACCOUNTS))];
    assert.ok(files.length > 0);
    assert.deepEqual(
        files.filter((file) => !stored.includes(file)),
        [],
    );
}

test('a snapshot goes after 30 days and nights, even while a project cannot be evaluated', async (t) => {
    const server = await startKeyed(t);
    const [{ team }, rita] = [await openFirm(server), await openFirm(server, { ownerName: 'Rita' })];
    await passNights(server, 1);
    await rita.owner.delete(rita.teamUrl);
    await server.app.services.write(({ db }) => db.updateTable('projects').set({ plan: 'damaged' }).execute());
    const counts = () =>
        Promise.all([ACCOUNTS, team.id, rita.team.id].map(async (subject) => (await filesOf(server, subject)).length));

    await passNights(server, 30);
    assert.deepEqual(await counts(), [31, 31, 1]);
    await passNights(server, 1);
    assert.deepEqual(await counts(), [31, 31, 0]);
});

for (const nights of [2, 35]) {
    test(`after ${nights} nights, a clock a year ahead removes no snapshot and ends no sign-in`, async (t) => {
        const server = await startKeyed(t);
        const { owner, teamUrl } = await openFirm(server);
        await passNights(server, nights);
        await owner.delete(teamUrl);
        const files = [...(await filesOf(server)), ...(await filesOf(server, ACCOUNTS))];
        const { sessions } = await server.dump();

        server.advance(365 * DAY);
        await server.restart();
        await server.app.runNightly();
        await assertKept(server, files);
        await passNights(server, 3);
        assert.deepEqual((await server.dump()).sessions, sessions);

        server.advance(-367 * DAY);
        await server.restart();
        assert.equal((await owner.get('/me')).id, owner.id);
    });
}

test('a night that was run early, by a wrong clock, is run again when it comes', async (t) => {
    const server = await startKeyed(t);
    for (const step of [DAY, -DAY]) {
        server.advance(step);
        await server.restart();
    }
    await openFirm(server);
    server.advance(DAY);
    await server.restart();
    assert.equal((await filesOf(server)).length, 1);
});

test('nights on a full disk do not count towards a snapshot’s age', async (t) => {
    const server = await startKeyed(t);
    const { owner, teamUrl } = await openFirm(server);
    await passNights(server, 1);
    await owner.delete(teamUrl);
    const files = await filesOf(server);

    const fullDisk = () => Promise.reject(new Error('ENOSPC'));
    const failing = t.mock.method(server.app.services.database, 'readAtOneInstant', fullDisk);
    await passNights(server, 40);
    failing.mock.restore();
    await passNights(server, 30);
    await assertKept(server, files);
    await passNights(server, 1);
    assert.deepEqual(await filesOf(server), []);
});

test('a server that leaves the nights to another keeps a live team’s newest snapshot', async (t) => {
    const server = await startKeyed(t);
    const { dataDir } = server.settings;
    const { team } = await openFirm(server);
    await snapshotOf(server, team);
    server.advance(HOUR);
    const newest = await snapshotOf(server, team);
    const now = later(server.now().toISOString(), 90 * DAY);
    const misdated = newSnapshotFile(dataDir, team.id, later(now, 365 * DAY));
    await copyFile(newest, misdated);

    await removeExpired(dataDir, { expiredBefore: later(now, -30 * DAY), now, live: [team.id] });
    assert.deepEqual(await filesOf(server), [newest, misdated]);
});

test('a sign-in that has really been idle for 90 days is removed', async (t) => {
    const server = await startKeyed(t, {}, { durable: false });
    await openFirm(server);
    await passNights(server, 90);
    assert.equal((await server.dump()).sessions.length, 1);
    await passNights(server, 1);
    assert.deepEqual((await server.dump()).sessions, []);
});

test('the server answers before it has made up a missed night', async (t) => {
    const server = await startKeyed(t);
    await openFirm(server);
    await server.app.close();
    server.advance(DAY);

    server.app = await buildServer({ settings: server.settings, clock: server.now });
    const { database, nightly } = server.app.services;
    const { readAtOneInstant } = database;
    const meanwhile = server.request('GET', '/health').then(async ({ status }) => [status, await filesOf(server)]);
    t.mock.method(database, 'readAtOneInstant', (work) => meanwhile.then(() => readAtOneInstant(work)));
    assert.deepEqual(await meanwhile, [200, []]);
    await nightly.idle();
    assert.equal((await filesOf(server)).length, 1);
});

for (const [change, ...mornings] of [
    ['forward', '2027-03-27T05:00:00Z', '2027-03-28T04:00:00Z', '2027-03-29T04:00:00Z'],
    ['back', '2027-10-30T04:00:00Z', '2027-10-31T05:00:00Z', '2027-11-01T05:00:00Z'],
]) {
    test(`the timer runs each night once, at 06:00 in Rome, also when the clocks go ${change}`, async (t) => {
        t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.parse(mornings[0]) - HOUR });
        // PostgreSQL's driver needs real timers.
        const server = await startKeyed(t, { DATABASE_URL: '' }, { at: Date.now() });
        await openFirm(server);
        const runs = t.mock.method(server.app.services.database, 'claimNight').mock;
        async function doneBy(instant) {
            while (Date.now() < instant) {
                const step = Math.min(HOUR, instant - Date.now());
                server.advance(step);
                t.mock.timers.tick(step);
                await new Promise(setImmediate);
                await server.app.services.nightly.idle();
            }
            return [runs.callCount(), (await filesOf(server)).length];
        }

        for (const [earlier, morning] of mornings.map(Date.parse).entries()) {
            assert.deepEqual(await doneBy(morning - SECOND), [earlier, earlier]);
            assert.deepEqual(await doneBy(morning), [earlier + 1, earlier + 1]);
        }
    });
}
