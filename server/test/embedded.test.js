// What is particular to the embedded database. The other files run on any database.
import assert from 'node:assert/strict';
import { readdir, readFile, rename, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { buildServer } from '../app.js';
import { readSettings } from '../settings.js';
import { startServer } from './support/harness.js';
import { assertRefused, cost, openFirm } from './support/people.js';

const startEmbedded = (t) => startServer(t, { durable: true, env: { DATABASE_URL: '' } });

test('the data is encrypted, private to its owner, and there after a restart', async (t) => {
    const server = await startEmbedded(t);
    const { owner, projectUrl, entriesUrl } = await openFirm(server);
    await owner.post(entriesUrl, cost(950_000));
    const before = await owner.get(`${projectUrl}/dashboard`);

    const { dataDir } = server.settings;
    const files = (await readdir(dataDir)).filter((name) => name !== 'outbox');
    assert.deepEqual(files.sort(), [
        'data.key',
        'database.sqlite',
        'database.sqlite-shm',
        'database.sqlite-wal',
        'writer.lock',
    ]);
    for (const name of files) {
        assert.doesNotMatch(await readFile(join(dataDir, name), 'latin1'), /Bianchi|SQLite format/);
        assert.equal((await stat(join(dataDir, name))).mode & 0o077, 0, name);
    }
    const { rows } = await sql`select * from pragma_synchronous, pragma_journal_mode`.execute(server.app.services.db);
    assert.deepEqual(rows, [{ synchronous: 2, journal_mode: 'wal' }]);

    await server.restart();
    assert.deepEqual(await owner.get(`${projectUrl}/dashboard`), before);
});

test('data that is in use, has lost its key or comes from a newer release refuses to start', async (t) => {
    const server = await startEmbedded(t);
    const { settings } = server;
    await assert.rejects(buildServer({ settings }), /is in use/);
    await server.app.services.write(({ db }) =>
        db
            .insertInto('kysely_migration')
            .values({ name: '999-future', timestamp: '2099-01-01T00:00:00.000Z' })
            .execute(),
    );
    await server.app.close();

    await assert.rejects(buildServer({ settings }), /newer release/);
    await assert.rejects(buildServer({ settings: { ...settings, dataKey: 'k'.repeat(32) } }), /key does not open/);
    await rename(join(settings.dataDir, 'data.key'), join(settings.dataDir, 'elsewhere'));
    await assert.rejects(buildServer({ settings }), /lost its key/);
    assert.ok(!(await readdir(settings.dataDir)).includes('data.key'));
});

test('a full disk is an error, and exactly the acknowledged entries are kept', async (t) => {
    const server = await startEmbedded(t);
    const { owner, entriesUrl } = await openFirm(server);
    const capPages = (pages) => sql.raw(`pragma max_page_count = ${pages}`).execute(server.app.services.db);
    const saveFive = () => Promise.all([1, 2, 3, 4, 5].map(() => owner.send('POST', entriesUrl, cost(100))));

    const answers = await saveFive();
    await capPages(1);
    while (answers.every(({ status }) => status === 201)) answers.push(...(await saveFive()));
    assertRefused(
        answers.find(({ status }) => status !== 201),
        507,
        'storage_full',
    );
    await capPages(100_000);
    answers.push(...(await saveFive()));

    const saved = answers.filter(({ status }) => status === 201).map(({ body }) => body.id);
    const { items, totals } = await owner.get(`${entriesUrl}?kind=cost&limit=200`);
    assert.deepEqual([items.map(({ id }) => id).sort(), totals.actualCents], [saved.sort(), saved.length * 100]);
    assert.equal(answers.at(-1).status, 201);
});

test('no reader sees a row before its commit', async (t) => {
    const server = await startEmbedded(t);
    const { db, write } = server.app.services;
    let reading;
    const abandoned = write(async (context) => {
        await context.db.insertInto('attempts').values({ id: 'x', count: 1, expiresAt: context.now }).execute();
        reading = db.selectFrom('attempts').selectAll().execute();
        await new Promise(setImmediate);
        throw new Error('Abandoned');
    });
    await assert.rejects(abandoned, /Abandoned/);
    assert.deepEqual(await reading, []);
});

test('a bad setting is named, and a key is not echoed', () => {
    for (const [name, value] of Object.entries({
        PORT: 'tre',
        DATA_KEY: 'corta',
        TRUST_PROXY: 'true',
        RATE_LIMIT: 'no',
    })) {
        assert.throws(
            () => readSettings({ [name]: value }),
            ({ message }) => message.includes(name) && !message.includes('corta'),
        );
    }
});
