import assert from 'node:assert/strict';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { dashboardOf } from '../../domain/dashboard.js';
import { daysOf } from '../../domain/totals.js';
import { environmentOf, spawnServer } from './support/command.js';
import { temporaryDir } from './support/harness.js';
import { cost, openFirm } from './support/people.js';
import { dropDatabase, newDatabase } from './support/postgres.js';

const WRITERS = 8;

/** A firm on a real process, which `server.start()` replaces once it has stopped. */
async function firmOnProcess(t) {
    const settings = { dataDir: await temporaryDir(), databaseUrl: await newDatabase() };
    const server = { start: async () => Object.assign(server, await spawnServer(environmentOf(settings))) };
    t.after(async () => {
        await server.stop('SIGKILL');
        await Promise.all([rm(settings.dataDir, { recursive: true }), dropDatabase(settings.databaseUrl)]);
    });
    await server.start();
    return { server, settings, ...(await openFirm(server)) };
}

/** Saves from several writers, and sends the signal among them. Gives the acknowledged ids and how the process ended. */
async function saveUntil({ server, owner, entriesUrl }, savesBeforeSignal, signal) {
    const acknowledged = [];
    let stopping;
    async function keepSaving() {
        for (;;) {
            const body = cost(1000 + acknowledged.length, { date: `2027-03-1${acknowledged.length % 10}` });
            const answer = await owner.send('POST', entriesUrl, body).catch(() => null);
            if (!answer) return;
            assert.equal(answer.status, 201);
            if (acknowledged.push(body.id) === savesBeforeSignal) stopping = server.stop(signal);
        }
    }
    await Promise.all(Array.from({ length: WRITERS }, keepSaving));
    return { acknowledged, ending: await stopping };
}

async function assertNothingLost({ owner, project, projectUrl, entriesUrl }, acknowledged) {
    const entries = [];
    for (let cursor = ''; cursor !== null;) {
        const page = await owner.get(`${entriesUrl}?limit=200&cursor=${cursor}`);
        entries.push(...page.items);
        cursor = page.nextCursor;
    }
    const stored = new Set(entries.map(({ id }) => id));
    assert.deepEqual(
        acknowledged.filter((id) => !stored.has(id)),
        [],
    );
    const { today, kpis } = await owner.get(`${projectUrl}/dashboard`);
    assert.deepEqual(kpis.economic, dashboardOf({ project, days: daysOf(entries), changes: [], today }).kpis.economic);
    const { totals } = await owner.get(`${entriesUrl}?kind=cost`);
    assert.deepEqual([totals.count, totals.actualCents], [entries.length, kpis.economic.actualCents]);
}

test('20 rounds of kill -9 during saves lose no acknowledged entry, and the totals equal a recount', async (t) => {
    const firm = await firmOnProcess(t);
    const acknowledged = [];
    for (let round = 0; round < 20; round++) {
        const outcome = await saveUntil(firm, 1 + ((round * 7) % 30), 'SIGKILL');
        assert.deepEqual(outcome.ending, [null, 'SIGKILL']);
        acknowledged.push(...outcome.acknowledged);
        await firm.server.start();
        await assertNothingLost(firm, acknowledged);
    }
    await firm.server.stop('SIGKILL');
    for (const file of await readdir(firm.settings.dataDir, { recursive: true, withFileTypes: true })) {
        if (file.isFile()) assert.doesNotMatch(await readFile(join(file.parentPath, file.name), 'latin1'), /Bianchi/);
    }
});

test('SIGTERM during saves ends the process cleanly, and loses none', async (t) => {
    const firm = await firmOnProcess(t);
    const { acknowledged, ending } = await saveUntil(firm, 20, 'SIGTERM');
    assert.deepEqual(ending, [0, null]);
    assert.ok(!(await readdir(firm.settings.dataDir)).includes('database.sqlite-wal'));
    await firm.server.start();
    await assertNothingLost(firm, acknowledged);
});
