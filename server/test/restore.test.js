import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { updateUser } from '../account/queries.js';
import { restoreSnapshot } from '../backup/restore.js';
import { openDatabase } from '../db/index.js';
import { DAY, SECOND } from '../time.js';
import { assertRefused, cost, openFirm, proveMailbox, signUp } from './support/people.js';
import { ONLY_ON_POSTGRES } from './support/postgres.js';
import {
    busyFirm,
    filesOf,
    restoreOn,
    signInTo,
    snapshotOf,
    snapshotOfAccounts,
    startKeyed,
    viewOf,
} from './support/snapshots.js';

const rolesIn = async (person, teamUrl) =>
    (await person.list(`${teamUrl}/members`)).map(({ displayName, role }) => `${displayName} ${role}`).sort();

for (const [title, options, env] of [
    ['snapshot, wipe, restore: everything reads as before', {}, {}],
    ['a team moves from the embedded database to PostgreSQL', ONLY_ON_POSTGRES, { DATABASE_URL: '' }],
]) {
    test(title, options, async (t) => {
        const [source, empty] = [await startKeyed(t, env), await startKeyed(t)];
        const { owner, team, entriesUrl, elio } = await busyFirm(source);
        await restoreOn(empty, await snapshotOf(source, team));
        assert.deepEqual(await viewOf(await signInTo(empty, owner), team.id), await viewOf(owner, team.id));
        assert.equal((await (await signInTo(empty, elio)).send('POST', entriesUrl, cost(1))).status, 201);
    });
}

test('a restore saves the team first, keeps today’s people and touches no other team', async (t) => {
    const server = await startKeyed(t);
    const { owner, team, teamUrl, project, projectUrl, entriesUrl, elio, addProject, hire } = await busyFirm(server);
    const other = await openFirm(server, { ownerName: 'Rita' });
    const dashboard = await owner.get(`${projectUrl}/dashboard`);
    const file = await snapshotOf(server, team);

    await owner.post(entriesUrl, cost(70_000));
    await other.owner.post(other.entriesUrl, cost(1));
    const vera = await hire('Vera', 'viewer', [project.id, (await addProject()).id]);
    await owner.delete(`${teamUrl}/members/${elio.id}`);
    await owner.post(`/invites/${(await owner.list(`${teamUrl}/invites`))[1].id}/revoke`);
    await owner.post(`${teamUrl}/transfer`, { userId: (await hire('Aldo', 'admin')).id });
    const [before, dumped] = [await viewOf(owner, team.id), await server.dump()];

    const { savedFile } = await restoreOn(server, file);
    assert.deepEqual(await vera.get(`${projectUrl}/dashboard`), dashboard);
    assert.deepEqual((await vera.get(teamUrl)).projectIds, [project.id]);
    assertRefused(await elio.send('GET', projectUrl), 404, 'not_found');
    const restored = await server.dump();
    for (const table of ['users', 'teams', 'memberships', 'invites']) assert.deepEqual(restored[table], dumped[table]);
    const ofOther = (dump) =>
        Object.values(dump)
            .flat()
            .filter((row) => row.includes(other.team.id) || row.includes(other.project.id));
    assert.deepEqual(ofOther(restored), ofOther(dumped));
    const oldStamps = dumped.projects.map((row) => JSON.parse(row)).filter(({ teamId }) => teamId === team.id);
    assert.ok(oldStamps.every(({ stamp }) => !restored.projects.join().includes(stamp)));

    await restoreOn(server, savedFile);
    const members = `${teamUrl}/members`;
    assert.deepEqual({ ...(await viewOf(owner, team.id)), [members]: before[members] }, before);
});

test('a deleted team comes back with today’s alerts, and without an account deleted since', async (t) => {
    const server = await startKeyed(t);
    const { owner, team, teamUrl, entriesUrl, elio } = await busyFirm(server);
    const file = await snapshotOf(server, team);
    const copyKeptElsewhere = await readFile(file);
    await owner.delete(teamUrl);
    await elio.delete('/me');
    server.advance(29 * DAY);
    await server.app.runNightly();
    await writeFile(file, copyKeptElsewhere);

    await restoreOn(server, file);
    assert.deepEqual(await rolesIn(owner, teamUrl), ['Anna owner']);
    assert.doesNotMatch(JSON.stringify(await server.dump()), /\belio\b/i);
    assert.equal((await owner.list(`${entriesUrl}?kind=log`))[0].authorName, 'Utente eliminato');
    const budget = (await owner.list('/alerts?status=unresolved')).find(({ kind }) => kind === 'budget');
    assert.equal(budget.severity, 'critical');
});

test('what is deleted and not yet purged is in no snapshot, and in no restore’s way', async (t) => {
    const server = await startKeyed(t);
    const { owner, team, teamUrl, projectUrl } = await busyFirm(server);
    const [before, whole] = [await viewOf(owner, team.id), await snapshotOf(server, team)];
    t.mock.method(server.app.services.purger, 'start', async () => {});
    await owner.delete(projectUrl);
    const lessened = await snapshotOf(server, team);
    await owner.delete(teamUrl);
    assert.equal(await snapshotOf(server, team), undefined);

    await restoreOn(server, whole);
    assert.deepEqual(await viewOf(owner, team.id), before);
    const { counts } = await restoreOn(server, lessened);
    assert.deepEqual([counts.projects, counts.entries, counts.alerts], [1, 0, undefined]);
});

test('a restore explains the resolved alerts that format 1 did not, and revokes a deleted Admin’s invites', async (t) => {
    const server = await startKeyed(t);
    const { owner, team, teamUrl, entriesUrl, hire } = await openFirm(server);
    const admin = await hire('Aldo', 'admin');
    const invite = await admin.post(`${teamUrl}/invites`, { email: 'atteso@example.com', role: 'viewer' });
    for (const cents of [950_000, 60_000]) await owner.post(entriesUrl, cost(cents));
    await server.app.services.write(({ db }) => db.updateTable('alerts').set({ resolution: null }).execute());
    const file = await snapshotOf(server, team);
    await owner.delete(teamUrl);
    await admin.delete('/me');

    await restoreOn(server, file);
    assert.equal((await owner.list('/alerts?status=resolved'))[0].resolution, 'worsened');
    assert.equal((await owner.list(`${teamUrl}/invites`)).find(({ id }) => id === invite.id).status, 'revoked');
});

test('a team whose Owner has deleted their account needs a new one named', async (t) => {
    const server = await startKeyed(t);
    const { owner, team, teamUrl, elio } = await busyFirm(server);
    const file = await snapshotOf(server, team);
    await assert.rejects(restoreOn(server, file, { ownerEmail: elio.email }), /keeps today's Owner/);
    await owner.delete(teamUrl);
    await owner.delete('/me');

    const before = await server.dump();
    await assert.rejects(restoreOn(server, file), /--owner/);
    await assert.rejects(restoreOn(server, file, { ownerEmail: owner.email }), /No account has the address/);
    assert.deepEqual(await server.dump(), before);
    await restoreOn(server, file, { ownerEmail: elio.email });
    assert.deepEqual(await rolesIn(elio, teamUrl), ['Elio owner']);
    assert.deepEqual((await elio.get(teamUrl)).projectIds, []);
});

test('an address’s new account takes the old one’s place only if it has proved the mailbox', async (t) => {
    const [source, server] = [await startKeyed(t), await startKeyed(t)];
    const { team, teamUrl, entriesUrl } = await busyFirm(source);
    const file = await snapshotOf(source, team);
    const [anna, stranger] = [await signUp(server, 'Anna'), await signUp(server, 'Elio')];
    await assert.rejects(restoreOn(server, file), /--owner/);

    await proveMailbox(server, anna);
    const franca = await signUp(server, 'Franca');
    await proveMailbox(server, franca);
    assert.deepEqual((await restoreOn(server, file)).leftOut, [stranger.email]);
    assert.deepEqual([await rolesIn(anna, teamUrl), await stranger.list('/teams')], [['Anna owner'], []]);
    assert.equal((await anna.list(`${entriesUrl}?q=telai`))[0].authorId, franca.id);

    server.advance(SECOND);
    await franca.delete('/me');
    await restoreOn(server, file);
    assert.doesNotMatch(JSON.stringify(await server.dump()), /franca/i);
});

test('restoring the accounts changes none that exists, and brings back none that was deleted', async (t) => {
    const [server, empty] = [await startKeyed(t), await startKeyed(t)];
    const [anna, bruno] = [await signUp(server, 'Anna'), await signUp(server, 'Bruno')];
    const old = await snapshotOfAccounts(server);
    const copyKeptElsewhere = await readFile(old);
    await anna.patch('/me', { displayName: 'Anna Neri' });
    await bruno.delete('/me');
    const restoreOld = (target) => writeFile(old, copyKeptElsewhere).then(() => restoreOn(target, old));

    const before = await server.dump();
    await restoreOld(server);
    assert.deepEqual(await server.dump(), before);
    await assert.rejects(restoreOn(server, old, { ownerEmail: anna.email }), /not a team/);

    await restoreOn(empty, await snapshotOfAccounts(server));
    await restoreOld(empty);
    assert.deepEqual((await empty.dump()).users, before.users);
});

test('an account that has changed its address keeps its place, and the old address’s holder gets none', async (t) => {
    const server = await startKeyed(t);
    const { owner, team, teamUrl } = await openFirm(server);
    const file = await snapshotOf(server, team);
    await owner.delete(teamUrl);
    await server.app.services.write(({ db }) => updateUser(db, { id: owner.id, email: 'giusta@example.com' }));
    const stranger = await signUp(server, 'Anna');
    await proveMailbox(server, stranger);

    await restoreOn(server, file);
    assert.deepEqual([(await owner.get(teamUrl)).role, await stranger.list('/teams')], ['owner', []]);
});

test('a restore that fails half-way changes nothing', async (t) => {
    const server = await startKeyed(t);
    const { owner, team, projectUrl, entriesUrl } = await openFirm(server);
    const other = await openFirm(server, { ownerName: 'Rita' });
    const { id } = await owner.post(entriesUrl, cost(1));
    const file = await snapshotOf(server, team);
    await owner.delete(projectUrl);
    await other.owner.post(other.entriesUrl, cost(2, { id }));

    const before = await server.dump();
    await assert.rejects(restoreOn(server, file), /unique/i);
    assert.deepEqual(await server.dump(), before);
});

test('a team made under a known id does not receive that id’s snapshot', async (t) => {
    const [source, server] = [await startKeyed(t), await startKeyed(t)];
    const { team } = await openFirm(source);
    server.advance(SECOND);
    await (await signUp(server, 'Rita')).post('/teams', { id: team.id, name: 'Altra ditta' });
    await assert.rejects(restoreOn(server, await snapshotOf(source, team)), /Another team/);
});

test('a restore and a server shut each other out', async (t) => {
    const server = await startKeyed(t);
    const file = await snapshotOf(server, (await openFirm(server)).team);
    await assert.rejects(restoreSnapshot({ settings: server.settings, clock: server.now }, file), /is in use/);
    assert.deepEqual(await filesOf(server), [file]);

    await server.app.close();
    const restoring = await openDatabase(server.settings, 'restorer');
    await assert.rejects(server.restart(), /is in use/);
    await restoring.close();
    await server.restart();
});
