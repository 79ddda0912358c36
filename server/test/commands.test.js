import assert from 'node:assert/strict';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { test } from 'node:test';
import { snapshotsDir } from '../backup/folder.js';
import { buildServer } from '../app.js';
import { explained } from '../commands/faults.js';
import { environmentOf, runCommand, spawnServer } from './support/command.js';
import { startServer, temporaryDir } from './support/harness.js';
import { openFirm, signUp } from './support/people.js';
import { busyFirm, filesOf, KEY, signInTo, snapshotOf, startKeyed } from './support/snapshots.js';

function assertFailed({ status, errors }, reason) {
    assert.match(errors, reason);
    assert.deepEqual([status, errors.trim().split('\n').length], [1, 1]);
}

/** No file can grow past this many blocks of 512 bytes. */
const withRoomFor = (blocks) => ({ through: ['/bin/sh', '-c', `ulimit -f ${blocks}; exec "$@"`, 'sh'] });

test('the operator makes, lists and verifies snapshots beside the server, and restores once it is stopped', async (t) => {
    const server = await startKeyed(t);
    const { team } = await busyFirm(server);
    const snapshot = (...args) => runCommand(server.settings, ['snapshot', ...args]);

    const file = (await snapshot('make', team.id)).output.trim();
    assert.deepEqual(await filesOf(server), [file]);
    const [listed, verified, refused] = await Promise.all([
        snapshot('list', team.id),
        snapshot('verify'),
        snapshot('restore', file),
    ]);
    assert.ok(listed.output.startsWith(`${file}  "Cantiere Nord" at `));
    assert.match(verified.output, /intact: "Cantiere Nord" .*projects: 2, entries: 6/);
    assertFailed(refused, /is in use/);

    await server.app.close();
    assert.match((await snapshot('restore', file)).output, /is saved in .*\nRestored "Cantiere Nord"/);
});

test('the manual’s move to another database keeps an account without a team, and its subscription', async (t) => {
    const [source, target] = [await startKeyed(t, { DATABASE_URL: '' }), await startKeyed(t)];
    await openFirm(source);
    const sola = await signUp(source, 'Sola');
    const entitlement = await sola.post('/me/entitlement/purchase');
    await sola.delete(`/teams/${(await sola.post('/teams', { name: 'Chiusa' })).id}`);
    await (await signUp(source, 'Ugo')).delete('/me');

    await target.app.close();
    const printed = [];
    for (const file of (await runCommand(source.settings, ['snapshot', 'make'])).output.trim().split('\n')) {
        printed.push((await runCommand(target.settings, ['snapshot', 'restore', file])).output);
    }
    assert.match(printed.join(''), /^Restored the accounts at .*accounts: 2\)\nRestored "Cantiere Nord".*\n$/);
    await target.restart();
    const [moved, original] = [await target.dump(), await source.dump()];
    for (const table of ['users', 'erasedAccounts', 'retiredIds']) assert.deepEqual(moved[table], original[table]);
    assert.deepEqual(await (await signInTo(target, sola)).get('/me/entitlement'), entitlement);
});

test('a damaged file and a wrong or missing key are refused, and not even a folder is made', async (t) => {
    const server = await startKeyed(t);
    const file = await snapshotOf(server, (await openFirm(server)).team);
    const { dataDir } = server.settings;
    const cut = join(dataDir, 'cut');
    await writeFile(cut, (await readFile(file)).subarray(0, -1));
    const inNewFolder = (dataKey, ...args) => runCommand({ dataDir: join(dataDir, 'new'), dataKey }, args);

    const [damaged, wrongKey, noKey, noDatabase, verified] = await Promise.all([
        inNewFolder(KEY, 'snapshot', 'restore', cut),
        inNewFolder('k'.repeat(32), 'snapshot', 'restore', file),
        inNewFolder(undefined, 'snapshot', 'restore', file),
        inNewFolder(undefined, 'snapshot', 'make'),
        inNewFolder(KEY, 'snapshot', 'verify', cut, file),
    ]);
    assertFailed(damaged, /is damaged/);
    assertFailed(wrongKey, /another key/);
    assertFailed(noKey, /lost its key/);
    assertFailed(noDatabase, /no database/);
    assertFailed(verified, /cut is damaged/);
    assert.match(verified.output, /intact/);
    assert.ok(!(await readdir(dataDir)).includes('new'));

    assert.equal((await inNewFolder(KEY, 'snapshot', 'restore', file)).status, 0);
});

test('snapshots that have lost their key stop a server from generating another', async (t) => {
    const server = await startServer(t, { durable: true, env: { DATABASE_URL: '' } });
    await snapshotOf(server, (await openFirm(server)).team);
    await server.app.close();
    const inData = (name) => join(server.settings.dataDir, name);
    await Promise.all([rm(inData('data.key')), rm(inData('database.sqlite'))]);
    await assert.rejects(buildServer({ settings: server.settings }), /lost its key/);
});

test('a snapshot that does not fit on the disk is an error, and leaves no file', async (t) => {
    const server = await startKeyed(t);
    const { team } = await busyFirm(server);
    assertFailed(await runCommand(server.settings, ['snapshot', 'make', team.id], withRoomFor(2)), /disk .* is full/);
    assert.deepEqual(await readdir(snapshotsDir(server.settings.dataDir)), []);
});

test('a start on a full disk says so wherever it stops, and the next one with room succeeds', async (t) => {
    const dataDir = await temporaryDir();
    t.after(() => rm(dataDir, { recursive: true }));
    // At the generated key, at the database's first page, at the index of its log, and in the migrations.
    for (const [blocks, dataKey] of [[0], [1, KEY], [16, KEY], [80, KEY]]) {
        assertFailed(await runCommand({ dataDir, dataKey }, [], withRoomFor(blocks)), /disk .* is full/);
    }
    const server = await spawnServer(environmentOf({ dataDir, dataKey: KEY }));
    await signUp(server, 'Anna').finally(() => server.stop('SIGTERM'));
});

test('a SQLite addon that npm did not build is answered with the commands that build it', () => {
    const loadAddon = createRequire(import.meta.resolve('better-sqlite3-multiple-ciphers'))('bindings');
    assert.throws(
        () => loadAddon('never_built.node'),
        (error) => /allowScripts\.(\S+)=true\n +npm rebuild \1$/.test(explained(error)),
    );
});

test('the command explains itself, and refuses what it does not know', async () => {
    const [help, version, unknown, incomplete] = await Promise.all(
        [['snapshot', '--help'], ['--version'], ['toString'], ['snapshot', 'restore']].map((args) =>
            runCommand({}, args),
        ),
    );
    assert.match(help.output, /snapshot restore <file>/);
    assert.match(version.output, /^\d+\.\d+\.\d+\n$/);
    assertFailed(unknown, /See --help/);
    assertFailed(incomplete, /See --help/);
});
