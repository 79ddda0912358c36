import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { startServer } from './support/harness.js';
import { assertRefused, cost, openFirm, proveMailbox, signUp } from './support/people.js';

test('an invited Viewer proves the mailbox, accepts, and sees only the granted project', async (t) => {
    const server = await startServer(t, { env: { PUBLIC_URL: 'https://cantieri.example.com' } });
    const { owner, teamUrl, project, addProject } = await openFirm(server);
    const [, doomed] = [await addProject({ name: 'Riservato' }), await addProject()];
    const projectIds = [project.id, doomed.id];
    await owner.post(`${teamUrl}/invites`, { email: 'VERA@example.com', role: 'viewer', projectIds });
    await owner.delete(`/projects/${doomed.id}`);
    assert.match((await server.mailTo('vera@example.com'))[0].text, /Anna ti invita[^]*cantieri\.example\.com\/app\//);

    const vera = await signUp(server, 'Vera');
    const [invite] = await vera.list('/invites');
    assert.deepEqual([invite.teamName, invite.invitedByName, invite.status], ['Cantiere Nord', 'Anna', 'pending']);
    assertRefused(await vera.send('POST', `/invites/${invite.id}/accept`), 403, 'email_unverified');
    await proveMailbox(server, vera);
    assert.equal((await vera.post(`/invites/${invite.id}/accept`)).status, 'accepted');

    assert.deepEqual(
        (await vera.list(`${teamUrl}/projects`)).map(({ id }) => id),
        [project.id],
    );
    assert.deepEqual(await vera.list('/invites'), []);
    const again = await owner.send('POST', `${teamUrl}/invites`, { email: vera.email, role: 'admin' });
    assertRefused(again, 409, 'already_member');

    await owner.delete(`${teamUrl}/members/${vera.id}`);
    assertRefused(await vera.send('POST', `/invites/${invite.id}/accept`), 409, 'conflict');
    assertRefused(await vera.send('GET', teamUrl), 404, 'not_found');
});

test('an invite expires after 7 days, is revived by resending, and is replaced by a newer one', async (t) => {
    const server = await startServer(t);
    const { owner, teamUrl } = await openFirm(server);
    const vera = await signUp(server, 'Vera');
    await proveMailbox(server, vera);
    const inviteAs = (role) => owner.post(`${teamUrl}/invites`, { email: vera.email, role });
    const statuses = async () => (await owner.list(`${teamUrl}/invites`)).map(({ status }) => status);
    const first = await inviteAs('admin');

    server.advance(7 * DAY);
    assert.deepEqual([await statuses(), await vera.list('/invites')], [['expired'], []]);
    assertRefused(await vera.send('POST', `/invites/${first.id}/accept`), 409, 'invite_expired');
    assert.equal((await owner.post(`/invites/${first.id}/resend`)).status, 'pending');

    const second = await inviteAs('viewer');
    assertRefused(await vera.send('POST', `/invites/${first.id}/accept`), 409, 'conflict');
    await vera.post(`/invites/${second.id}/decline`);
    assert.deepEqual(await statuses(), ['declined', 'revoked']);
    assert.doesNotMatch(JSON.stringify(await owner.list('/activity')), /vera@/);
});

test('one mailbox cannot be flooded with invites', async (t) => {
    const { owner, teamUrl } = await openFirm(await startServer(t, { env: { RATE_LIMIT: 'on' } }));
    const { id } = await owner.post(`${teamUrl}/invites`, { email: 'vera@example.com', role: 'viewer' });
    for (let sent = 1; sent < 10; sent++) await owner.post(`/invites/${id}/resend`);
    assertRefused(await owner.send('POST', `/invites/${id}/resend`), 429, 'too_many_requests');
});

test('another team’s project cannot be granted', async (t) => {
    const server = await startServer(t);
    const { owner, teamUrl, hire } = await openFirm(server);
    const projectIds = [(await openFirm(server, { ownerName: 'Rita' })).project.id];
    const vera = await hire('Vera', 'viewer');
    assertRefused(await owner.send('PATCH', `${teamUrl}/members/${vera.id}`, { projectIds }), 400, 'invalid');
    const invite = { email: 'x@example.com', role: 'viewer', projectIds };
    assertRefused(await owner.send('POST', `${teamUrl}/invites`, invite), 400, 'invalid');
});

test('the Owner cannot be changed, removed or doubled, and anyone else may leave', async (t) => {
    const { owner, teamUrl, hire } = await openFirm(await startServer(t));
    const [aldo, vera] = [await hire('Aldo', 'admin'), await hire('Vera', 'viewer')];
    for (const person of [owner, aldo]) {
        assertRefused(
            await person.send('PATCH', `${teamUrl}/members/${owner.id}`, { role: 'viewer' }),
            403,
            'forbidden',
        );
        assertRefused(await person.send('DELETE', `${teamUrl}/members/${owner.id}`), 403, 'forbidden');
    }
    assertRefused(await owner.send('PATCH', `${teamUrl}/members/${aldo.id}`, { role: 'owner' }), 400, 'invalid');
    assertRefused(await owner.send('POST', `${teamUrl}/transfer`, { userId: vera.id }), 400, 'invalid');
    await vera.delete(`${teamUrl}/members/${vera.id}`);
    assert.deepEqual(await vera.list('/teams'), []);
    assert.equal((await owner.list('/activity'))[0].action, 'member.left');
});

test('simultaneous transfers, and an heir who leaves meanwhile, end with exactly one Owner', async (t) => {
    const { owner, teamUrl, hire } = await openFirm(await startServer(t));
    const admins = [await hire('Aldo', 'admin'), await hire('Bice', 'admin'), await hire('Ciro', 'admin')];
    const [, ...transfers] = await Promise.all([
        admins[0].send('DELETE', '/me'),
        ...admins.map(({ id }) => owner.send('POST', `${teamUrl}/transfer`, { userId: id })),
    ]);
    assert.equal(transfers.filter(({ status }) => status === 200).length, 1);

    const team = await owner.get(teamUrl);
    const owners = (await owner.list(`${teamUrl}/members`)).filter(({ role }) => role === 'owner');
    assert.deepEqual([team.role, owners.map(({ userId }) => userId)], ['admin', [team.ownerId]]);
});

test('deleting a team leaves none of its data and spares the others', async (t) => {
    const server = await startServer(t);
    const { owner, team, teamUrl, project, entriesUrl, hire } = await openFirm(server);
    const other = await openFirm(server, { ownerName: 'Rita' });
    await (await hire('Elio', 'editor', [project.id])).post(entriesUrl, cost(990_000));
    await owner.delete(teamUrl);
    const stored = JSON.stringify(await server.dump());
    assert.deepEqual(
        [team.id, project.id, other.project.id].map((id) => stored.includes(id)),
        [false, false, true],
    );
});

test('the activity of several teams is paged as one list, newest first', async (t) => {
    const { owner, entriesUrl } = await openFirm(await startServer(t));
    await owner.post('/teams', { name: 'Cantiere Sud' });
    await owner.post(entriesUrl, cost(100));
    const actions = [];
    for (let cursor = ''; cursor !== null;) {
        const page = await owner.get(`/activity?limit=1&cursor=${cursor}`);
        actions.push(...page.items.map(({ action }) => action));
        cursor = page.nextCursor;
    }
    assert.deepEqual(actions, ['entry.created', 'team.created', 'project.created', 'team.created']);
});

test('each team lists the caller’s own grants', async (t) => {
    const { owner, teamUrl, project, addProject, hire } = await openFirm(await startServer(t));
    const second = await addProject();
    const vera = await hire('Vera', 'viewer', [project.id]);
    await hire('Elio', 'editor', [second.id]);
    await vera.post('/teams', { name: 'Il mio team' });
    const grantsOf = async (person) => (await person.list('/teams')).map(({ projectIds }) => projectIds);
    assert.deepEqual([await grantsOf(vera), await grantsOf(owner)], [[[], [project.id]], [[]]]);
    await owner.patch(`${teamUrl}/members/${vera.id}`, { projectIds: [second.id] });
    assert.deepEqual(await grantsOf(vera), [[], [second.id]]);
    await owner.patch(`${teamUrl}/members/${vera.id}`, { role: 'admin' });
    assert.deepEqual(await grantsOf(vera), [[], []]);
});

test('an Admin’s pending invites end with their right to send them', async (t) => {
    const { owner, teamUrl, hire } = await openFirm(await startServer(t));
    const exits = {
        Aldo: ({ id }) => owner.patch(`${teamUrl}/members/${id}`, { role: 'editor' }),
        Bice: ({ id }) => owner.delete(`${teamUrl}/members/${id}`),
        Ciro: (admin) => admin.delete('/me'),
        Dora: ({ id }) => owner.post(`${teamUrl}/transfer`, { userId: id }),
    };
    const statuses = [];
    for (const [name, exit] of Object.entries(exits)) {
        const admin = await hire(name, 'admin');
        const { id } = await admin.post(`${teamUrl}/invites`, { email: `amico.${admin.email}`, role: 'admin' });
        await exit(admin);
        statuses.push((await owner.list(`${teamUrl}/invites`)).find((invite) => invite.id === id).status);
    }
    assert.deepEqual(statuses, ['revoked', 'revoked', 'revoked', 'pending']);
});

test('declining needs proof of the mailbox, and a resend that fails is not recorded as sent', async (t) => {
    const server = await startServer(t);
    const { owner, teamUrl } = await openFirm(server);
    const vera = await signUp(server, 'Vera');
    const invite = await owner.post(`${teamUrl}/invites`, { email: vera.email, role: 'viewer' });
    assertRefused(await vera.send('POST', `/invites/${invite.id}/decline`), 403, 'email_unverified');

    server.advance(DAY);
    t.mock.method(server.app.services.mailer, 'send', async () => false);
    assertRefused(await owner.send('POST', `/invites/${invite.id}/resend`), 503, 'mail_failed');
    assert.deepEqual(await owner.list(`${teamUrl}/invites`), [{ ...invite, mailFailed: true }]);
    assert.equal((await owner.list('/activity'))[0].action, 'invite.sent');
});
