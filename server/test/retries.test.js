import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startServer } from './support/harness.js';
import { assertRefused, openFirm, PROJECT } from './support/people.js';

for (const [subject, listOf, fields, urlOf] of [
    ['team', () => '/teams', { name: 'Cantiere Sud' }, (id) => `/teams/${id}`],
    ['project', ({ teamUrl }) => `${teamUrl}/projects`, PROJECT, (id) => `/projects/${id}`],
]) {
    test(`a ${subject} sent again is made once, stays deleted, and is nobody else’s`, async (t) => {
        const server = await startServer(t);
        const [firm, rival] = [await openFirm(server), await openFirm(server, { ownerName: 'Rita' })];
        const { owner } = firm;
        const body = { ...fields, id: randomUUID() };
        const taps = await Promise.all([body, body].map((tap) => owner.send('POST', listOf(firm), tap)));
        assert.deepEqual(taps.map(({ status }) => status).sort(), [200, 201]);
        assert.equal((await owner.post(listOf(firm), { ...body, name: 'Corretto' })).name, fields.name);
        assert.equal((await owner.list(listOf(firm))).length, 2);
        assertRefused(await rival.owner.send('POST', listOf(rival), body), 409, 'conflict');

        await owner.delete(urlOf(body.id));
        assert.deepEqual(await owner.post(listOf(firm), body), { id: body.id, deleted: true });
        assert.equal((await owner.list(listOf(firm))).length, 1);
    });
}

test('an invite sent again is one invite and one mail', async (t) => {
    const server = await startServer(t);
    const { owner, teamUrl } = await openFirm(server);
    const body = { id: randomUUID(), email: 'elio@example.com', role: 'editor' };
    const invite = await owner.post(`${teamUrl}/invites`, body);
    assert.deepEqual(await owner.post(`${teamUrl}/invites`, body), invite);
    assert.deepEqual([await owner.list(`${teamUrl}/invites`), (await server.mailTo(body.email)).length], [[invite], 1]);
});

test('a member’s access, saved from an old reading, gives back nothing that was just removed', async (t) => {
    const { owner, teamUrl, project, hire } = await openFirm(await startServer(t));
    const elio = await hire('Elio', 'editor', [project.id]);
    const url = `${teamUrl}/members/${elio.id}`;
    assert.equal((await owner.patch(url, { version: 1, projectIds: [] })).version, 2);
    assertRefused(await owner.send('PATCH', url, { version: 1, projectIds: [project.id] }), 409, 'stale_version');
    assert.deepEqual((await elio.get(teamUrl)).projectIds, []);
});
