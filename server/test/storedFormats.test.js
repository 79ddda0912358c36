// The files in fixtures/ are never made again: every release must open what any earlier one stored.
import assert from 'node:assert/strict';
import { copyFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { isOrder } from '../../domain/costLines.js';
import { figuresByTheBook } from '../../domain/test/byTheBook.js';
import { assertFigures } from '../../domain/test/support.js';
import { editProject, outlookOf, rowOf } from './support/money.js';
import { openFirm } from './support/people.js';
import { assertEqualsRecount } from './support/recount.js';
import { busyFirm, contentsOf, restoreOn, signInTo, snapshotOf, startKeyed, viewOf } from './support/snapshots.js';

const fixture = (name) => join(import.meta.dirname, 'fixtures', name);
const readFixture = async (name) => JSON.parse(await readFile(fixture(name)));

async function serverWith(t, file, at) {
    const isSnapshot = file.endsWith('.snapshot');
    const server = await startKeyed(t, isSnapshot ? {} : { DATABASE_URL: '' }, { at });
    if (isSnapshot) return restoreOn(server, fixture(file)).then(() => server);
    await server.app.close();
    await copyFile(fixture(file), join(server.settings.dataDir, 'database.sqlite'));
    await server.restart();
    return server;
}

/** `actual` without the fields that later releases have added. */
function shapedLike(expected, actual) {
    if (Array.isArray(actual)) return actual.map((item, index) => shapedLike(expected?.[index], item));
    if (!actual || !expected || typeof actual !== 'object') return actual;
    return Object.fromEntries(Object.keys(expected).map((key) => [key, shapedLike(expected[key], actual[key])]));
}

// Alerts follow today's rules: the forecast may add one, and an open one is worded anew.
const withoutAlertRules = (view) =>
    JSON.parse(JSON.stringify(view), (key, value) => {
        if (['alertCount', 'message'].includes(key)) return undefined;
        return Array.isArray(value) ? value.filter((item) => !(item?.kind === 'forecast' && item.severity)) : value;
    });

// Release 1.0.0 let an archived project's clock run on.
const withoutArchivedTrends = (view) =>
    JSON.parse(JSON.stringify(view), (key, value) => {
        if (value?.project?.status === 'archived') for (const kpi of Object.values(value.kpis)) kpi.trend = null;
        return value;
    });

/** Edits and then deletes every entry, comparing with a recount after each step. */
async function assertWritable(server, owner, projectId) {
    const url = `/projects/${projectId}`;
    const project = await editProject(owner, url, { name: 'Rinominato', hourlyCostCents: 3000 });
    async function assertCounted() {
        const { today, kpis } = await owner.get(`${url}/dashboard`);
        assertFigures(
            kpis.economic,
            figuresByTheBook(project, await owner.list(`${url}/entries`), { logsUpTo: today }),
        );
        await assertEqualsRecount(server, projectId);
    }
    for (const { id } of await owner.list(`${url}/entries`)) {
        const { version } = await owner.get(`${url}/entries/${id}`);
        await owner.patch(`${url}/entries/${id}`, { version, date: '2027-02-25', people: 2, supplier: 'Vetreria' });
        await assertCounted();
        await owner.delete(`${url}/entries/${id}`);
        await assertCounted();
    }
    assert.deepEqual((await owner.get(`${url}/dashboard`)).sums, {});
}

for (const [file, contents] of [
    ['schema-004.sqlite', 'contents.json'],
    ['format-1.snapshot', 'contents.json'],
    ['schema-010.sqlite', 'contents-010.json'],
    ['format-2.snapshot', 'contents-010.json'],
]) {
    test(`${file} opens whole, and takes edits and deletions`, async (t) => {
        const { owner: account, team, view } = await readFixture(contents);
        const server = await serverWith(t, file);
        const owner = await signInTo(server, account);
        const expected = withoutAlertRules(withoutArchivedTrends(view));
        assert.deepEqual(shapedLike(expected, withoutAlertRules(await viewOf(owner, team.id))), expected);
        await assertWritable(server, owner, (await owner.list(`/teams/${team.id}/projects`))[0].id);
    });
}

// In euros: what each job's order is for, then spent, on order and variance. orders.json has what release 1.0.0 showed.
const CORRECTED = {
    deposit: [12_000, 4000, 8000, 0],
    'deposit deleted': [12_000, 0, 12_000, 0],
    'deposit deleted and order retyped': [12_000, 0, 12_000, 0],
    'deposit corrected': [5000, 2000, 3000, 0],
    'rest of the order edited': [5500, 2000, 3500, 0],
    'deposit moved to another category': [3000, 2000, 3000, 0],
    'deposit and final': [5000, 5400, 0, 400],
    'final deleted': [0, 2000, 0, 0],
    'credit note': [0, 4500, 0, 2500],
};

for (const file of ['schema-004-orders.sqlite', 'format-1-orders.snapshot']) {
    test(`the orders that were billed in ${file} become linked lines`, async (t) => {
        const { owner: account, jobs } = await readFixture('orders.json');
        const server = await serverWith(t, file, '2027-04-12T09:00:00Z');
        const owner = await signInTo(server, account);
        for (const [name, { id, released }] of Object.entries(jobs)) {
            const ordered = (await owner.list(`/projects/${id}/entries`)).find(isOrder)?.estimatedCents ?? 0;
            const figures = (await outlookOf(owner, `/projects/${id}`)).slice(0, 3);
            assert.deepEqual([ordered / 100, ...figures], CORRECTED[name], name);
            assert.equal(figures[0] * 100, released.actualCents);
        }

        const url = `/projects/${jobs['deposit and final'].id}`;
        const lines = (await owner.list(`${url}/entries`)).map(({ date, authorName, final }) => [
            date,
            authorName,
            final,
        ]);
        assert.deepEqual(lines, [
            ['2027-04-06', 'Aldo', true],
            ['2027-03-20', 'Anna', false],
            ['2027-03-10', 'Anna', false],
        ]);
        const march = { periodFrom: '2027-03-01', periodTo: '2027-03-31', sections: ['economic'] };
        assert.deepEqual(rowOf((await owner.post(`${url}/export`, march)).kpis.economic), [2000, 3000, 0, 10_000]);
        for (const { id } of Object.values(jobs)) await assertWritable(server, owner, id);
    });
}

test('today’s snapshots have the columns of the newest format', async (t) => {
    const server = await startKeyed(t);
    const columnsIn = async (file) => {
        const { takenAt, ...tables } = await contentsOf(file);
        return Object.fromEntries(
            Object.entries(tables).map(([table, rows]) => [table, Object.keys([rows].flat()[0]).sort()]),
        );
    };
    const todays = await snapshotOf(server, (await busyFirm(server)).team);
    assert.deepEqual(await columnsIn(todays), await columnsIn(fixture('format-2.snapshot')));
});

test('a project stored before a threshold existed gets its default, and can be renamed', async (t) => {
    const server = await startKeyed(t);
    const { owner, project, projectUrl } = await openFirm(server);
    const { cashMinCents, ...thresholds } = project.thresholds;
    const plan = JSON.stringify({ ...project, thresholds, hourlyCostCents: undefined });
    await server.app.services.write(({ db }) => db.updateTable('projects').set({ plan }).execute());
    assertFigures(await editProject(owner, projectUrl, { name: 'Altro' }), {
        thresholds: project.thresholds,
        hourlyCostCents: null,
    });
});
