import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { startServer } from './support/harness.js';
import { assertRefused, cost, entry, openFirm } from './support/people.js';

const totalsOf = async (person, entriesUrl, filter = '') =>
    Object.values((await person.get(`${entriesUrl}?kind=cost${filter}`)).totals);

test('an id sent again saves nothing, whatever happened since', async (t) => {
    const server = await startServer(t);
    const { owner, projectUrl, entriesUrl, addProject } = await openFirm(server);
    const [kept, deleted] = [cost(1000), cost(2000)];
    const taps = await Promise.all([kept, kept, deleted].map((body) => owner.send('POST', entriesUrl, body)));
    assert.deepEqual(taps.map(({ status }) => status).sort(), [200, 201, 201]);
    await owner.patch(`${entriesUrl}/${kept.id}`, { actualCents: 1500 });
    await owner.delete(`${entriesUrl}/${deleted.id}`);

    const elsewhere = `/projects/${(await addProject()).id}/entries`;
    for (const body of [kept, deleted]) assertRefused(await owner.send('POST', elsewhere, body), 409, 'conflict');

    await owner.post(`${projectUrl}/archive`);
    server.advance(15 * DAY);
    await owner.get('/me');
    const before = await server.dump();
    assert.equal((await owner.post(entriesUrl, { ...kept, id: kept.id.toUpperCase() })).actualCents, 1500);
    assert.equal((await owner.post(entriesUrl, deleted)).deleted, true);
    assert.deepEqual(await server.dump(), before);
});

test('50 simultaneous costs, some of them bad, give the right total and one budget alert', async (t) => {
    const { owner, entriesUrl } = await openFirm(await startServer(t));
    const bodies = Array.from({ length: 60 }, (_, index) => cost(index % 6 === 5 ? -1 : 21_000));
    const answers = await Promise.all(bodies.map((body) => owner.send('POST', entriesUrl, body)));
    assert.equal(answers.filter(({ status }) => status === 201).length, 50);
    assert.deepEqual(await totalsOf(owner, entriesUrl), [50, 1_050_000, 1_050_000, 0]);
    const alerts = await owner.list('/alerts?status=unresolved');
    assert.deepEqual(
        alerts.map(({ message }) => message),
        ['Budget superato di € 500,00 (105%). Voce più pesante: Materiali, € 10.500,00'],
    );
});

test('entries are filtered, searched as typed, totalled and paged', async (t) => {
    const { owner, entriesUrl } = await openFirm(await startServer(t));
    const odd = "D'Amico & Figli <b>PIÙ</b> 100% _x_";
    for (const body of [
        cost(100_000, { description: odd, date: '2027-03-05' }),
        cost(20_000, { description: 'reso', credit: true }),
        cost(0, { description: 'ordine 1000 axb', estimatedCents: 5000, category: 'labour' }),
        cost(700, { description: 'imprevisto', estimatedCents: 0, date: '2027-04-01' }),
        entry('cash', { description: 'acconto', direction: 'in', amountCents: 1 }),
    ]) {
        await owner.post(entriesUrl, body);
    }
    const found = async (query) =>
        (await owner.list(`${entriesUrl}?${new URLSearchParams(query)}`)).map((e) => e.description);
    for (const q of ['più', '100%', '_x_', "d'amico &"]) assert.deepEqual(await found({ q }), [odd]);
    assert.deepEqual(await found({ line: 'billed' }), ['imprevisto', odd]);
    assert.deepEqual(await found({ line: 'unforeseen' }), ['imprevisto']);
    assert.deepEqual(await found({ category: 'labour' }), ['ordine 1000 axb']);
    assert.deepEqual(await found({ direction: 'in' }), ['acconto']);
    assert.deepEqual(await found({ from: '2027-03-05', to: '2027-03-31' }), [odd]);
    assert.deepEqual(await totalsOf(owner, entriesUrl, '&to=2027-03-31'), [3, 80_000, 80_000, 5000]);
    assert.deepEqual(await totalsOf(owner, entriesUrl, '&q=niente'), [0, 0, 0, 0]);

    const { nextCursor: cursor } = await owner.get(`${entriesUrl}?limit=3`);
    assert.deepEqual(await found({ cursor }), ['ordine 1000 axb', 'reso']);
});

test('an entry outside the project’s dates is refused, but one left there stays editable', async (t) => {
    const { owner, projectUrl, entriesUrl } = await openFirm(await startServer(t));
    const { body } = await owner.send('POST', entriesUrl, cost(1, { date: '2027-01-29' }));
    assert.equal(body.fields.date, 'La data deve essere tra il 30/01/2027 e il 30/10/2027');
    const { id } = await owner.post(entriesUrl, cost(1));
    await owner.patch(projectUrl, { version: 1, startDate: '2027-06-01' });
    assert.equal((await owner.patch(`${entriesUrl}/${id}`, { actualCents: 2 })).actualCents, 2);
});

test('the activity keeps old and new amounts, and never the notes', async (t) => {
    const { owner, projectUrl, entriesUrl } = await openFirm(await startServer(t));
    for (const type of ['near_miss', 'near_miss', 'minor'])
        await owner.post(entriesUrl, entry('safety', { type, notes: 'Taglio' }));
    assert.equal((await owner.get(`${projectUrl}/dashboard`)).kpis.safety.index, 86);
    const { id } = await owner.post(entriesUrl, cost(100));
    await owner.patch(`${entriesUrl}/${id}`, { actualCents: 250 });

    const activity = await owner.list('/activity');
    const { action, actorName, projectName, details } = activity[0];
    assert.deepEqual([action, actorName, projectName], ['entry.updated', 'Anna', 'Villa Bianchi']);
    assert.deepEqual([details.before.actualCents, details.after.actualCents], [100, 250]);
    assert.doesNotMatch(JSON.stringify(activity), /Taglio/);
});
