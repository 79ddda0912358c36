import assert from 'node:assert/strict';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { snapshotsDir } from '../backup/folder.js';
import { buildServer } from '../app.js';
import { runCommand } from './support/command.js';
import { startServer } from './support/harness.js';
import { openFirm } from './support/people.js';
import { busyFirm, filesOf, KEY, snapshotOf, startKeyed } from './support/snapshots.js';

function assertFailed({ status, errors }, reason) {
    assert.match(errors, reason);
    assert.deepEqual([status, errors.trim().split('\n').length], [1, 1]);
}

test('the operator makes, lists and verifies snapshots beside the server, and restores once it is stopped', async (t) => {
    const server = await startKeyed(t);
    const { team } = await busyFirm(server);
    const snapshot = (...args) => runCommand(server.settings, ['snapshot', ...args]);

    const file = (await snapshot('make')).output.trim();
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
    await busyFirm(server);
    const through = ['/bin/sh', '-c', 'ulimit -f 2; exec "$@"', 'sh'];
    assertFailed(await runCommand(server.settings, ['snapshot', 'make'], { through }), /EFBIG/);
    assert.deepEqual(await readdir(snapshotsDir(server.settings.dataDir)), []);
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
