import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { startServer } from './support/harness.js';
import { cost, entry, openFirm } from './support/people.js';
import { openSocket } from './support/sockets.js';

async function openWatched(t, project) {
    const server = await startServer(t, { env: { TRIAL_DAYS: '365' } });
    const firm = await openFirm(server, { project });
    const { owner, projectUrl, entriesUrl } = firm;
    const dashboard = () => owner.get(`${projectUrl}/dashboard`);
    const alertOf = async (kind) => (await dashboard()).alerts.find((alert) => alert.kind === kind);
    return {
        ...firm,
        server,
        dashboard,
        alertOf,
        add: (body) => owner.post(entriesUrl, body),
        see: async (kind) => owner.post(`/alerts/${(await alertOf(kind)).id}/acknowledge`),
        statusOf: async (kind) => (await alertOf(kind)).status,
    };
}

test('a resolved alert says whether it cleared, worsened, eased or was archived', async (t) => {
    const { owner, projectUrl, entriesUrl, add } = await openWatched(t);
    const costs = [await add(cost(950_000)), await add(cost(60_000))];
    for (const { id } of costs.toReversed()) await owner.delete(`${entriesUrl}/${id}`);
    await add(cost(950_000));
    assert.equal((await owner.list('/alerts'))[0].resolution, null);
    await owner.post(`${projectUrl}/archive`);
    assert.deepEqual((await owner.list('/alerts')).map(({ resolution }) => resolution).reverse(), [
        'worsened',
        'eased',
        'cleared',
        'archived',
    ]);
});

test('a new incident asks to be seen again and notifies, also with the index at 0', async (t) => {
    const { server, owner, entriesUrl, add, see, statusOf } = await openWatched(t);
    const injury = () => add(entry('safety', { type: 'lost_time' }));
    const [first] = await Promise.all([1, 2, 3, 4, 5, 6].map(injury));
    const { id } = await see('safety');
    await owner.delete(`${entriesUrl}/${first.id}`);
    await add(entry('safety', { type: 'inspection_ok' }));
    assert.equal(await statusOf('safety'), 'acknowledged');

    const socket = await openSocket(server, owner);
    await injury();
    const [raised] = (await socket.until('alert.changed')).at(-1).raised;
    assert.deepEqual([await statusOf('safety'), raised.id, typeof raised.noticeId], ['open', id, 'string']);
});

test('money asks to be seen again past 2% of the budget, and delay after 5 more days', async (t) => {
    const { server, add, see, statusOf } = await openWatched(t, { plannedUnits: 10 });
    await add(cost(1_000_000));
    await see('budget');
    for (const [cents, status] of [
        [15_000, 'acknowledged'],
        [5000, 'acknowledged'],
        [1, 'open'],
    ]) {
        await add(cost(cents));
        assert.equal(await statusOf('budget'), status);
    }

    server.moveTo('2027-03-02T08:00:00Z');
    await see('delay');
    for (const [day, status] of [
        ['08', 'acknowledged'],
        ['09', 'open'],
    ]) {
        server.moveTo(`2027-03-${day}T07:00:00Z`);
        assert.equal(await statusOf('delay'), status);
    }
});

test('the archive stops a project’s clock, and restoring keeps each alert’s severity', async (t) => {
    const { server, owner, teamUrl, projectUrl, add, dashboard } = await openWatched(t, { plannedUnits: 10 });
    const severities = async () =>
        Object.fromEntries((await dashboard()).alerts.map(({ kind, severity }) => [kind, severity]));
    await add(entry('cash', { direction: 'out', amountCents: 1 }));
    server.advance(8 * DAY);
    assert.deepEqual(await severities(), { cash: 'critical', delay: 'warning' });

    await owner.post(`${projectUrl}/archive`);
    const { kpis } = await dashboard();
    server.advance(40 * DAY);
    await owner.post(`${projectUrl}/archive`);
    assert.deepEqual((await dashboard()).kpis, kpis);
    assert.equal((await owner.list(`${teamUrl}/projects?archived=true`))[0].timePct, kpis.time.timePct);
    await owner.post(`${projectUrl}/restore`);
    assert.deepEqual(await severities(), { cash: 'critical', delay: 'warning' });
});

test('after midnight, figures and alerts agree before the nightly run', async (t) => {
    const { server, owner, teamUrl, add, dashboard } = await openWatched(t);
    await add(entry('cash', { direction: 'out', amountCents: 100, date: '2027-03-02' }));
    await add(entry('cash', { direction: 'in', amountCents: 100, date: '2027-03-03' }));
    server.moveTo('2027-03-01T23:30:00Z');
    const { kpis, project } = await dashboard();
    assert.deepEqual([kpis.cash.balanceCents, project.health], [-100, 'at_risk']);
    server.advance(DAY);
    const [card] = await owner.list(`${teamUrl}/projects`);
    assert.deepEqual([card.balanceCents, card.health], [0, 'on_track']);
});
