import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { startServer } from './support/harness.js';
import { assertRefused, cost, entry, openFirm, PROJECT } from './support/people.js';

const condominium = JSON.parse(readFileSync(new URL('../../domain/test/condominium.json', import.meta.url)));

const severitiesOf = (alerts) => Object.fromEntries(alerts.map(({ kind, severity }) => [kind, severity]));

function assertIncludes(actual, expected, path) {
    if (expected !== null && typeof expected === 'object') {
        for (const key of Object.keys(expected)) assertIncludes(actual[key], expected[key], `${path}.${key}`);
    } else if (typeof expected === 'number' && !Number.isInteger(expected)) {
        assert.ok(Math.abs(actual - expected) < 1e-9, `${path}: ${actual} is not ${expected}`);
    } else {
        assert.equal(actual, expected, path);
    }
}

test('costs raise a budget warning, then a critical alert, and deleting one takes it back', async (t) => {
    const { owner, teamUrl, projectUrl, entriesUrl } = await openFirm(await startServer(t));
    const dashboard = () => owner.get(`${projectUrl}/dashboard`);
    const fresh = await dashboard();
    assert.deepEqual([fresh.kpis.time.timePct, fresh.kpis.economic.marginCents, fresh.alerts], [0, 1_400_000, []]);

    await owner.post(entriesUrl, cost(950_000));
    assert.deepEqual(severitiesOf((await dashboard()).alerts), { budget: 'warning' });

    const second = await owner.post(entriesUrl, cost(60_000));
    const over = await dashboard();
    assert.deepEqual(severitiesOf(over.alerts), { budget: 'critical' });
    assert.equal(
        over.alerts[0].message,
        'Budget superato di € 100,00 (101%). Voce più pesante: Materiali, € 10.100,00',
    );
    const [card] = await owner.list(`${teamUrl}/projects`);
    assert.deepEqual([card.health, card.alertCount, card.version], ['critical', 1, 1]);

    await owner.delete(`${entriesUrl}/${second.id}`);
    assert.deepEqual(severitiesOf((await dashboard()).alerts), { budget: 'warning' });
    assert.equal((await owner.get(projectUrl)).health, 'at_risk');
});

test('the condominium job gives its figures on each of its days', async (t) => {
    const server = await startServer(t, { env: { TRIAL_DAYS: '365' } });
    const { owner, addProject } = await openFirm(server);
    for (const { today, kpis, charts, alerts } of condominium.days) {
        server.moveTo(`${today}T10:00:00Z`);
        const url = `/projects/${(await addProject(condominium.project)).id}`;
        for (const fields of condominium.entries.filter(({ date }) => date <= today)) {
            await owner.post(`${url}/entries`, entry(fields.kind, fields));
        }
        const dashboard = await owner.get(`${url}/dashboard`);
        assertIncludes(dashboard, { today, kpis, charts }, today);
        assert.deepEqual(severitiesOf(dashboard.alerts), alerts);
    }
});

test('an edit needs the current version, re-evaluates at once and keeps the old amounts', async (t) => {
    const { owner, projectUrl, entriesUrl } = await openFirm(await startServer(t));
    await owner.post(entriesUrl, cost(500_000, { estimatedCents: 400_000 }));
    await owner.post(entriesUrl, cost(1000, { estimatedCents: 2000 }));

    const edited = await owner.patch(projectUrl, { version: 1, budgetCents: 450_000, thresholds: { safetyMin: 70 } });
    assert.deepEqual([edited.version, edited.health, edited.thresholds.budgetPct], [2, 'critical', 100]);
    assert.deepEqual(await owner.get(projectUrl), edited);
    const stale = await owner.send('PATCH', projectUrl, { version: 1, name: 'Altro' });
    assertRefused(stale, 409, 'stale_version');
    assert.equal(stale.body.message, 'Modificato da un altro utente');
    await owner.patch(projectUrl, { version: 2, name: 'Villa Verdi' });

    const { overruns, changes } = await owner.get(`${projectUrl}/economics`);
    assert.deepEqual(
        overruns.map(({ actualCents }) => actualCents),
        [500_000],
    );
    assert.deepEqual(
        changes.map(({ details }) => details),
        [
            { fields: ['budgetCents', 'thresholds'], budgetCents: { from: 1_000_000, to: 450_000 } },
            { budgetCents: 1_000_000, revenueCents: 1_400_000 },
        ],
    );
    assert.equal((await owner.list('/alerts'))[0].category, 'material');
});

test('of simultaneous edits of one version, one wins', async (t) => {
    const { owner, projectUrl } = await openFirm(await startServer(t));
    const answers = await Promise.all(
        ['A', 'B', 'C'].map((name) => owner.send('PATCH', projectUrl, { version: 1, name })),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409]);
});

test('a bad project is refused field by field, and nothing is saved', async (t) => {
    const { owner, teamUrl } = await openFirm(await startServer(t));
    const bad = { ...PROJECT, dueDate: '2027-02-01', budgetCents: -1, thresholds: { budgetPct: 0 } };
    const answer = await owner.send('POST', `${teamUrl}/projects`, bad);
    assertRefused(answer, 400, 'invalid');
    assert.deepEqual(Object.keys(answer.body.fields).sort(), ['budgetCents', 'dueDate', 'thresholds.budgetPct']);
    assert.equal((await owner.list(`${teamUrl}/projects`)).length, 1);
});

test('archiving resolves alerts and freezes the project, and restoring brings back its status', async (t) => {
    const server = await startServer(t);
    const { owner, teamUrl, projectUrl, entriesUrl } = await openFirm(server);
    const saved = await owner.post(entriesUrl, cost(1_050_000));
    server.advance(2 * DAY);
    assert.equal((await owner.post(`${projectUrl}/complete`)).completedOn, '2027-03-03');

    const { version } = await owner.post(`${projectUrl}/archive`);
    assert.deepEqual(await owner.list('/alerts?status=unresolved'), []);
    assert.equal((await owner.list(`${teamUrl}/projects`)).length, 0);
    assert.equal((await owner.list(`${teamUrl}/projects?archived=true`)).length, 1);
    for (const [method, url, body] of [
        ['POST', entriesUrl, cost(1)],
        ['PATCH', `${entriesUrl}/${saved.id}`, { actualCents: 1 }],
        ['DELETE', `${entriesUrl}/${saved.id}`],
        ['PATCH', projectUrl, { version, name: 'Altro' }],
        ['POST', `${projectUrl}/reopen`],
    ]) {
        assertRefused(await owner.send(method, url, body), 409, 'archived');
    }
    assertRefused(await owner.send('POST', entriesUrl, cost(-1)), 400, 'invalid');

    const restored = await owner.post(`${projectUrl}/restore`);
    assert.deepEqual([restored.status, restored.health], ['completed', 'critical']);
    const reopened = await owner.post(`${projectUrl}/reopen`);
    assert.deepEqual([reopened.status, reopened.completedOn], ['active', null]);
});

test('deleting a project leaves one record, which only Admin and Owner see', async (t) => {
    const server = await startServer(t);
    const { owner, project, projectUrl, entriesUrl, hire } = await openFirm(server);
    const editor = await hire('Elio', 'editor', [project.id]);
    await editor.post(entriesUrl, cost(990_000, { description: 'Profili speciali' }));
    await owner.delete(projectUrl);

    assertRefused(await owner.send('GET', projectUrl), 404, 'not_found');
    const [record] = await owner.list('/activity');
    assert.deepEqual([record.action, record.projectName, record.projectId], ['project.deleted', 'Villa Bianchi', null]);
    assert.doesNotMatch(JSON.stringify(await editor.list('/activity')), /Villa Bianchi/);
    assert.doesNotMatch(JSON.stringify(await server.dump()), /Profili speciali/);
});

test('projects are searched by name or client, and paged without gaps', async (t) => {
    const { owner, teamUrl, addProject } = await openFirm(await startServer(t));
    for (const name of ['Uno', 'Due', 'Tre']) await addProject({ name, client: 'CITTÀ di Lodi' });
    const url = `${teamUrl}/projects?limit=2&q=${encodeURIComponent('città')}`;
    const first = await owner.get(url);
    const second = await owner.get(`${url}&cursor=${first.nextCursor}`);
    assert.deepEqual(
        [...first.items, ...second.items].map(({ name }) => name),
        ['Tre', 'Due', 'Uno'],
    );
    assert.equal(second.nextCursor, null);
});

test('the dashboard follows the date in Rome with no write in between', async (t) => {
    const server = await startServer(t);
    const { owner, projectUrl } = await openFirm(server);
    const elapsedAt = async (instant) => {
        server.moveTo(instant);
        return (await owner.get(`${projectUrl}/dashboard`)).kpis.time.elapsedDays;
    };
    assert.deepEqual([await elapsedAt('2027-03-01T22:59:59Z'), await elapsedAt('2027-03-01T23:00:00Z')], [0, 1]);
});
