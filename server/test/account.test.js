import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from './support/harness.js';
import { assertRefused, cost, entry, openFirm, signUp } from './support/people.js';

test('a profile changes one field at a time', async (t) => {
    const anna = await signUp(await startServer(t), 'Anna');
    await anna.patch('/me', { theme: 'dark', pushToken: 'telefono', notifications: { cash: false } });
    const user = await anna.patch('/me', { displayName: 'Anna Rossi', notifications: { delay: false } });
    assert.deepEqual([user.displayName, user.theme, user.pushToken], ['Anna Rossi', 'dark', 'telefono']);
    assert.deepEqual(
        Object.keys(user.notifications).filter((kind) => !user.notifications[kind]),
        ['delay', 'cash'],
    );
    assert.equal((await anna.patch('/me', { pushToken: null })).pushToken, null);
});

test('deleting an account leaves its name and address nowhere, and its entries in place', async (t) => {
    const server = await startServer(t);
    const { owner, teamUrl, projectUrl, entriesUrl, hire } = await openFirm(server);
    const zeno = await hire('Zenobia', 'editor');
    await owner.patch(`${teamUrl}/members/${zeno.id}`, { role: 'admin' });
    await zeno.post(entriesUrl, cost(950_000));
    await zeno.post(`/alerts/${(await zeno.list('/alerts'))[0].id}/acknowledge`);
    await zeno.post(`${projectUrl}/export`, { periodFrom: '2027-03-01', periodTo: '2027-03-01', sections: ['time'] });
    await zeno.post(`${teamUrl}/invites`, { email: 'altri@example.com', role: 'viewer' });

    const ownTeam = await zeno.post('/teams', { name: 'Il mio team' });
    assertRefused(await zeno.send('DELETE', '/me'), 409, 'owns_team');
    await zeno.delete(`/teams/${ownTeam.id}`);
    await zeno.delete('/me');

    assertRefused(await zeno.send('GET', '/me'), 401, 'unauthenticated');
    assert.doesNotMatch(JSON.stringify(await server.dump()), /zenobia/i);
    assert.deepEqual(await server.mailTo(zeno.email), []);
    const [kept] = await owner.list(entriesUrl);
    const activity = await owner.list('/activity');
    assert.deepEqual([kept.authorId, kept.actualCents], [null, 950_000]);
    const labels = [
        kept.authorName,
        (await owner.list('/alerts'))[0].acknowledgedByName,
        (await owner.list(`${projectUrl}/exports`))[0].createdByName,
        (await owner.list(`${teamUrl}/invites`))[0].invitedByName,
        activity.find(({ action }) => action === 'entry.created').actorName,
        activity.find(({ action }) => action === 'member.updated').details.memberName,
    ];
    assert.deepEqual(new Set(labels), new Set(['Utente eliminato']));
});

test('the download holds the user’s own data, no secret, and no figure they may no longer see', async (t) => {
    const { owner, teamUrl, project, entriesUrl, hire } = await openFirm(await startServer(t));
    const elio = await hire('Elio', 'editor', [project.id]);
    await owner.post(entriesUrl, cost(111));
    await elio.post(entriesUrl, entry('log', { units: 2, hours: 7.5, notes: 'Primo piano' }));

    const data = await elio.get('/me/data');
    assert.deepEqual(
        [data.user.email, data.memberships[0].projectIds, data.invites.length],
        [elio.email, [project.id], 1],
    );
    assert.deepEqual(
        data.entries.map(({ notes }) => notes),
        ['Primo piano'],
    );
    assert.deepEqual(data.activity.map(({ action }) => action).sort(), ['entry.created', 'member.joined']);
    assert.doesNotMatch(JSON.stringify(data), /argon2|anna@/);

    await owner.patch(`${teamUrl}/members/${elio.id}`, { projectIds: [] });
    assert.deepEqual(Object.keys((await elio.get('/me/data')).entries[0]), ['id', 'kind', 'date', 'createdAt']);
});
