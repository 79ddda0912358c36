import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { startServer } from './support/harness.js';
import { assertRefused, cost, openFirm, signUp } from './support/people.js';

const summaryOf = ({ active, trial, renews, expiresAt }) => [active, trial, renews, expiresAt?.slice(0, 10)];

test('the trial starts with the first team, is given once, and its end stops writes but not reads', async (t) => {
    const server = await startServer(t);
    const newcomer = await (await signUp(server, 'Nino')).get('/me/entitlement');
    assert.deepEqual([newcomer.active, newcomer.trialAvailable, newcomer.trialDays], [false, true, 14]);

    const { owner, teamUrl, project, projectUrl, entriesUrl, hire } = await openFirm(server);
    const editor = await hire('Elio', 'editor', [project.id]);
    await editor.post('/me/entitlement/purchase');
    assert.deepEqual(summaryOf(await owner.get('/me/entitlement')), [true, true, false, '2027-03-15']);

    server.advance(14 * DAY);
    const [own, members] = [
        await owner.send('POST', entriesUrl, cost(1)),
        await editor.send('POST', entriesUrl, cost(1)),
    ];
    assertRefused(own, 402, 'subscription_required');
    assert.match(own.body.message, /Attiva l’abbonamento/);
    assert.match(members.body.message, /chiedi al proprietario/);
    assertRefused(await owner.send('POST', '/me/entitlement/trial'), 409, 'conflict');
    assert.equal((await editor.get(teamUrl)).writable, false);
    assert.equal((await editor.get(`${projectUrl}/dashboard`)).kpis.economic.actualCents, 0);
});

test('a subscription keeps the rest of the trial, renews weekly, and runs to its expiry once cancelled', async (t) => {
    const server = await startServer(t);
    const { owner, entriesUrl } = await openFirm(server);
    await owner.post('/me/entitlement/purchase');
    assert.deepEqual(summaryOf(await owner.post('/me/entitlement/purchase')), [true, false, true, '2027-03-22']);

    server.advance(30 * DAY);
    assert.deepEqual(summaryOf(await owner.post('/me/entitlement/cancel')), [true, false, false, '2027-04-05']);
    await owner.post(entriesUrl, cost(1));
    server.advance(5 * DAY);
    assert.equal((await owner.post('/me/entitlement/restore')).active, false);
    assert.deepEqual(summaryOf(await owner.post('/me/entitlement/purchase')), [true, false, true, '2027-04-12']);
});

test('without a subscription access can be taken away, and a transfer starts the heir’s trial', async (t) => {
    const server = await startServer(t);
    const { owner, teamUrl, project, hire } = await openFirm(server);
    const [aldo, bice] = [await hire('Aldo', 'admin'), await hire('Bice', 'admin')];
    server.advance(14 * DAY);
    const edit = async (changes) => (await owner.send('PATCH', `${teamUrl}/members/${bice.id}`, changes)).status;

    assert.equal(await edit({ role: 'editor', projectIds: [project.id] }), 200);
    assert.equal(await edit({ role: 'viewer' }), 200);
    assert.equal(await edit({ role: 'editor' }), 402);
    assert.equal(await edit({ projectIds: [] }), 200);
    assert.equal(await edit({ projectIds: [project.id] }), 402);

    const keepers = async (person) =>
        (await person.list(`${teamUrl}/members`)).map((member) => member.canKeepTeamWritable);
    assert.deepEqual(await keepers(owner), [true, true, false]);
    assert.deepEqual(await keepers(aldo), [undefined, undefined, undefined]);
    assert.equal((await owner.post(`${teamUrl}/transfer`, { userId: aldo.id })).writable, true);
});
