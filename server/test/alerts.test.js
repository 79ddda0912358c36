import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, SECOND } from '../time.js';
import { startServer } from './support/harness.js';
import { assertRefused, cost, entry, openFirm } from './support/people.js';
import { assertEqualsRecount } from './support/recount.js';

const env = { TRIAL_DAYS: '365' };
const unresolved = (person) => person.list('/alerts?status=unresolved');
const openKindsOf = async (person) =>
    (await unresolved(person)).map(({ kind, severity }) => `${kind} ${severity}`).sort();

async function nightAt(server, instant) {
    server.moveTo(instant);
    await server.app.runNightly();
}

test('a warning turns critical after more than 7 days, acknowledged or not', async (t) => {
    const server = await startServer(t, { env });
    const { owner, projectUrl, entriesUrl } = await openFirm(server);
    await owner.post(entriesUrl, entry('cash', { direction: 'out', amountCents: 100 }));
    const [warning] = await unresolved(owner);
    const seen = await owner.post(`/alerts/${warning.id}/acknowledge`);
    assert.deepEqual([seen.status, seen.acknowledgedByName], ['acknowledged', 'Anna']);

    await nightAt(server, server.now().getTime() + 7 * DAY);
    assert.deepEqual(await unresolved(owner), [seen]);
    await nightAt(server, server.now().getTime() + SECOND);
    const [critical] = await unresolved(owner);
    assert.deepEqual([critical.severity, critical.status, critical.since], ['critical', 'open', warning.since]);
    assert.match(critical.message, /più di 7 giorni/);
    assert.equal((await owner.get(projectUrl)).health, 'critical');
    assert.deepEqual(
        (await owner.list('/alerts')).map(({ status }) => status),
        ['open', 'resolved'],
    );
    assertRefused(await owner.send('POST', `/alerts/${warning.id}/acknowledge`), 409, 'conflict');
});

test('a safety alert clears when the injury leaves the 90-day window', async (t) => {
    const server = await startServer(t, { env });
    const { owner, entriesUrl } = await openFirm(server);
    await owner.post(entriesUrl, entry('safety', { type: 'lost_time' }));
    await nightAt(server, '2027-05-29T04:00:00Z');
    assert.deepEqual(await openKindsOf(owner), ['safety critical']);
    await nightAt(server, '2027-05-30T04:00:00Z');
    assert.deepEqual(await openKindsOf(owner), []);
});

test('an overdue job raises deadline and delay alerts until it is completed', async (t) => {
    const server = await startServer(t, { env });
    const { owner, projectUrl } = await openFirm(server, { project: { dueDate: '2027-03-19', plannedUnits: 10 } });
    await nightAt(server, '2027-03-23T05:00:00Z');
    assert.deepEqual(await openKindsOf(owner), ['deadline warning', 'delay warning']);
    await owner.post(`${projectUrl}/complete`);
    assert.deepEqual(await openKindsOf(owner), []);
});

for (const [season, eve, sixInRome] of [
    ['winter time', '2027-03-26', '2027-03-27T05:00:00Z'],
    ['the night the clocks go forward', '2027-03-27', '2027-03-28T04:00:00Z'],
    ['the night they go back', '2027-10-30', '2027-10-31T05:00:00Z'],
]) {
    test(`a night missed at 06:00 in Rome is made up at start-up: ${season}`, async (t) => {
        const server = await startServer(t, { env, durable: true, at: `${eve}T12:00:00Z` });
        const { owner, entriesUrl } = await openFirm(server, { project: { dueDate: '2027-12-31' } });
        await owner.post(entriesUrl, entry('cash', { direction: 'out', amountCents: 1, date: sixInRome.slice(0, 10) }));

        server.moveTo(Date.parse(sixInRome) - SECOND);
        await server.restart();
        assert.deepEqual(await openKindsOf(owner), []);
        server.moveTo(sixInRome);
        await server.restart();
        assert.deepEqual(await openKindsOf(owner), ['cash warning']);
    });
}

test('one failing project does not stop the night, and requests are answered meanwhile', async (t) => {
    const server = await startServer(t, { env: { ...env, LOG_LEVEL: 'error' } });
    const { owner, project, entriesUrl, addProject } = await openFirm(server);
    await owner.post(entriesUrl, cost(1));
    await Promise.all(Array.from({ length: 120 }, () => addProject({ dueDate: '2027-03-19' })));
    await server.app.services.write(({ db }) =>
        db.updateTable('projects').set({ plan: 'damaged' }).where('id', '=', project.id).execute(),
    );

    server.moveTo('2027-03-18T05:00:00Z');
    await owner.get('/me');
    let isOver = false;
    const night = server.app.runNightly().then(() => (isOver = true));
    const totals = new Set();
    while (!isOver) {
        totals.add((await owner.get('/alerts?status=unresolved&limit=1')).total);
        await new Promise(setImmediate);
    }
    await night;
    assert.ok([...totals].some((total) => total > 0 && total < 120));
    assert.equal((await owner.get('/alerts?status=unresolved')).total, 120);
    assert.deepEqual(
        server.logged.map((line) => JSON.parse(line).projectId),
        [project.id],
    );
});

test('costs that are committed together raise their alert once, with the figure after them all', async (t) => {
    const server = await startServer(t);
    const { owner, entriesUrl, projectUrl, project } = await openFirm(server);
    const raised = [];
    server.app.services.bus.subscribe((events) =>
        raised.push(...events.flatMap(({ message }) => message?.raised ?? [])),
    );
    const saves = [...Array.from({ length: 19 }, () => cost(50_000)), cost(-1)].map((body) =>
        owner.send('POST', entriesUrl, body),
    );
    assert.deepEqual(
        (await Promise.all(saves)).map(({ status }) => status),
        [...Array(19).fill(201), 400],
    );

    const { alerts, project: after } = await owner.get(`${projectUrl}/dashboard`);
    assert.match(alerts[0].message, /^Budget usato al 95%: restano € 500,00/);
    assert.deepEqual([after.health, raised.map(({ id }) => id)], ['at_risk', alerts.map(({ id }) => id)]);
    await assertEqualsRecount(server, project.id);
});

test('an alert that only changed severity can be left out of the resolved ones', async (t) => {
    const { owner, entriesUrl } = await openFirm(await startServer(t));
    const resolutions = async (filter = '') =>
        (await owner.list(`/alerts?status=resolved${filter}`)).map(({ resolution }) => resolution);
    const first = await owner.post(entriesUrl, cost(950_000));
    await owner.post(entriesUrl, cost(50_000));
    assert.deepEqual([await resolutions(), await resolutions('&superseded=false')], [['worsened'], []]);
    await owner.delete(`${entriesUrl}/${first.id}`);
    assert.deepEqual(await resolutions('&superseded=false'), ['cleared']);
});
