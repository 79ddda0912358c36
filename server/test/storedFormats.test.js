// The files in fixtures/ are never made again: every release must open what any earlier one stored.
import assert from 'node:assert/strict';
import { copyFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { contentsOf, restoreOn, signInTo, snapshotOf, startKeyed, viewOf } from './support/snapshots.js';

const fixture = (name) => join(import.meta.dirname, 'fixtures', name);
const { owner, team, view } = JSON.parse(await readFile(fixture('contents.json')));

/** `actual` without the fields that later releases have added. */
function shapedLike(expected, actual) {
    if (Array.isArray(actual)) return actual.map((item, index) => shapedLike(expected?.[index], item));
    if (!actual || !expected || typeof actual !== 'object') return actual;
    return Object.fromEntries(Object.keys(expected).map((key) => [key, shapedLike(expected[key], actual[key])]));
}

async function assertWhole(server) {
    assert.deepEqual(shapedLike(view, await viewOf(await signInTo(server, owner), team.id)), view);
}

test('a database of schema 004 opens whole', async (t) => {
    const server = await startKeyed(t, { DATABASE_URL: '' });
    await server.app.close();
    await copyFile(fixture('schema-004.sqlite'), join(server.settings.dataDir, 'database.sqlite'));
    await server.restart();
    await assertWhole(server);
});

test('a snapshot of format 1 restores whole, and today’s have the same columns', async (t) => {
    const server = await startKeyed(t);
    await restoreOn(server, fixture('format-1.snapshot'));
    await assertWhole(server);

    const columnsIn = async (file) => {
        const { takenAt, ...tables } = await contentsOf(file);
        return Object.entries(tables).map(([table, rows]) => [table, Object.keys([rows].flat()[0]).sort()]);
    };
    assert.deepEqual(await columnsIn(await snapshotOf(server, team)), await columnsIn(fixture('format-1.snapshot')));
});
