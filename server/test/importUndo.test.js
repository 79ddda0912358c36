import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../time.js';
import { importerOf, openImportingFirm, valuesOf } from './support/imports.js';
import { deposit, finalInvoice, invoice, order, outlookOf } from './support/money.js';
import { assertRefused, openFirm } from './support/people.js';
import { assertEqualsRecount } from './support/recount.js';
import { restoreOn, signInTo, snapshotOf, startKeyed } from './support/snapshots.js';

test('undoing takes back every row, reopens their orders, and can be repeated', async (t) => {
    const { server, owner, url, project, projectUrl, entriesUrl, bodyOf } = await openImportingFirm(t);
    const frames = await owner.post(entriesUrl, order(5000));
    const body = bodyOf([finalInvoice(frames, 5400), invoice(9000)], { projectId: project.id });
    const { id } = await owner.post(url, body);
    await Promise.all([owner.delete(`${url}/${id}`), owner.delete(`${url}/${id}`)]);
    await owner.delete(`${url}/${id}`);

    assert.ok((await owner.post(url, body)).undoneAt, 'A late retry of the save brings nothing back');
    assert.deepEqual(await outlookOf(owner, projectUrl), [0, 5000, 0, 10_000]);
    assert.deepEqual(await owner.list('/alerts?status=unresolved'), []);
    const actions = valuesOf(await owner.list(`/activity?projectId=${project.id}`), 'action');
    assert.deepEqual(actions.slice(0, 3), ['import.undone', 'import.saved', 'entry.created']);
    await assertEqualsRecount(server, project.id);
});

test('lines edited, moved or linked since are counted first, and a change after that stops the undoing', async (t) => {
    const { server, owner, url, project, entriesUrl, addProject, bodyOf } = await openImportingFirm(t);
    const other = await addProject();
    const body = bodyOf([order(100), invoice(1), invoice(2), invoice(3), invoice(4)], { projectId: project.id });
    const [frames, edited, moved, deleted, late] = body.rows;
    const importUrl = `${url}/${(await owner.post(url, body)).id}`;
    const linked = await owner.post(entriesUrl, deposit(frames, 40));
    await owner.patch(`${entriesUrl}/${edited.id}`, { actualCents: 999 });
    await owner.patch(`${entriesUrl}/${moved.id}`, { projectId: other.id });
    await owner.delete(`${entriesUrl}/${deleted.id}`);
    const { remainingCount, editedCount, linkedCount } = await owner.get(importUrl);
    assert.deepEqual([remainingCount, editedCount, linkedCount], [4, 2, 1]);

    await owner.patch(`${entriesUrl}/${late.id}`, { description: 'Corretta' });
    assertRefused(await owner.send('DELETE', `${importUrl}?changedCount=3`), 409, 'conflict');
    await owner.delete(`${importUrl}?changedCount=4`);
    assert.deepEqual(valuesOf(await owner.list(entriesUrl), 'id', 'parentId'), [[linked.id, null]]);
    assert.deepEqual(await owner.list(`/projects/${other.id}/entries`), []);
    for (const { id } of [project, other]) await assertEqualsRecount(server, id);
});

test('an Editor sees their projects’ part of past imports, and undoes only their own', async (t) => {
    const firm = await openImportingFirm(t);
    const { server, owner, url, project, addProject, hire, save } = firm;
    const [secret, editor] = [await addProject(), await hire('Elio', 'editor', [project.id])];
    const shared = await save([invoice(1, { projectId: project.id }), invoice(2, { projectId: secret.id })]);
    server.advance(MINUTE);
    const hidden = await save([invoice(4)], { projectId: secret.id });
    server.advance(MINUTE);
    const own = await importerOf(server, firm, editor).save([invoice(8)], { projectId: project.id });

    assert.deepEqual(valuesOf(await editor.list(url), 'actualCents'), [800, 100]);
    const { items, nextCursor } = await owner.get(`${url}?limit=2`);
    const older = await owner.list(`${url}?cursor=${nextCursor}`);
    assert.deepEqual(valuesOf([...items, ...older], 'actualCents'), [800, 400, 300]);
    assertRefused(await editor.send('DELETE', `${url}/${shared.id}`), 403, 'forbidden');
    assertRefused(await editor.send('DELETE', `${url}/${hidden.id}`), 404, 'not_found');
    await editor.delete(`${url}/${own.id}`);
});

test('an archived job stops the whole undoing, and a deleted one takes its part with it', async (t) => {
    const { server, owner, url, teamUrl, project, entriesUrl, addProject, save } = await openImportingFirm(t);
    const other = await addProject();
    const { id } = await save([invoice(1, { projectId: project.id }), invoice(2, { projectId: other.id })]);
    await owner.post(`/projects/${other.id}/archive`);
    assertRefused(await owner.send('DELETE', `${url}/${id}`), 409, 'archived');
    assert.equal((await owner.list(entriesUrl)).length, 1);

    await owner.delete(`/projects/${other.id}`);
    assert.deepEqual(valuesOf(await owner.list(url), 'actualCents'), [100]);
    await owner.delete(`${url}/${id}`);
    assert.deepEqual(await owner.list(entriesUrl), []);
    await owner.delete(teamUrl);
    await server.app.services.purger.finishTeamsOf(owner.id);
    assert.deepEqual((await server.dump()).imports, []);
});

test('a restored firm has its VAT number, its ignored suppliers and imports that can be undone', async (t) => {
    const [source, empty] = [await startKeyed(t), await startKeyed(t)];
    const firm = await openFirm(source);
    const { teamUrl, entriesUrl } = firm;
    const { url, save } = importerOf(source, firm, firm.owner);
    const saved = await save([invoice(5)], { projectId: firm.project.id });
    await firm.owner.patch(teamUrl, { vatNumber: '09990000011' });
    await firm.owner.post(`${teamUrl}/ignored-suppliers`, { supplier: 'Telefonia', ignored: true });
    await restoreOn(empty, await snapshotOf(source, firm.team));

    const owner = await signInTo(empty, firm.owner);
    assert.equal((await owner.get(teamUrl)).vatNumber, '09990000011');
    assert.deepEqual(valuesOf(await owner.list(`${teamUrl}/ignored-suppliers`), 'supplier'), ['Telefonia']);
    assert.deepEqual(await owner.list(url), [saved]);
    await owner.delete(`${url}/${saved.id}`);
    assert.deepEqual(await owner.list(entriesUrl), []);
});
