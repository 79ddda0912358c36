import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { contentOf } from '../../domain/entries.js';
import { bill, openImportingFirm, valuesOf } from './support/imports.js';
import { creditNote, deposit, finalInvoice, invoice, order, outlookOf } from './support/money.js';
import { assertRefused, openFirm } from './support/people.js';
import { assertEqualsRecount } from './support/recount.js';
import { openSocket } from './support/sockets.js';

const importOf = (project, ...costs) => ({
    id: randomUUID(),
    rows: costs.map((cost) => ({ projectId: project.id, ...cost })),
});

test('imported rows are what the same costs would be if typed', async (t) => {
    const { server, owner, url, project, addProject } = await openImportingFirm(t);
    const someCosts = () => {
        const frames = order(5000, { quotedCents: 480_000, supplier: 'Neri', category: 'subcontract' });
        const small = Array.from({ length: 221 }, (_, index) => invoice(1, { date: `2027-04-${10 + (index % 21)}` }));
        return [frames, deposit(frames, 2000), finalInvoice(frames, 3400), creditNote(30), ...small];
    };
    const typed = await addProject();
    for (const cost of someCosts()) await owner.post(`/projects/${typed.id}/entries`, cost);
    const { status, body } = await owner.send('POST', url, importOf(project, ...someCosts()));
    assert.deepEqual([status, body.rowCount, body.actualCents, body.authorName], [201, 225, 559_100, 'Anna']);

    async function shownOf({ id }) {
        const { kpis, charts, alerts } = await owner.get(`/projects/${id}/dashboard`);
        const lines = await owner.list(`/projects/${id}/entries?to=2027-04-11`);
        const contents = lines.map((line) => ({ ...contentOf(line), parentId: Boolean(line.parentId) }));
        return { kpis, charts, alerts: valuesOf(alerts, 'kind', 'severity'), contents };
    }
    assert.deepEqual(await shownOf(project), await shownOf(typed));
    await assertEqualsRecount(server, project.id);
});

test('the effect shows each job’s forecast margin before and after, and saves nothing', async (t) => {
    const { server, owner, url, project, projectUrl } = await openImportingFirm(t);
    const body = importOf(project, invoice(4500, { estimatedCents: 200_000 }));
    const before = await server.dump();
    const [effect] = (await owner.post(`${url}/effect`, body)).projects;
    assert.deepEqual([effect.before.forecastMarginCents, effect.after.forecastMarginCents], [400_000, 150_000]);
    assert.deepEqual(await server.dump(), before);
    await owner.post(url, body);
    assert.equal((await owner.get(`${projectUrl}/dashboard`)).kpis.economic.forecastMarginCents, 150_000);
});

test('one refused row saves none, and is named', async (t) => {
    const { server, owner, url, project, entriesUrl, addProject } = await openImportingFirm(t);
    const archived = await addProject();
    await owner.post(`/projects/${archived.id}/archive`);
    const { project: foreign } = await openFirm(server, { ownerName: 'Rita' });
    const typed = await owner.post(entriesUrl, invoice(1));
    const good = invoice(5);
    const before = await server.dump();
    const refusals = [
        [{ date: '2030-01-01' }, 400, 'rows.1.date'],
        [{ actualCents: -1 }, 400, 'rows.1.actualCents'],
        [{ description: 'a\0b' }, 400, 'rows.1.description'],
        [{ projectId: null }, 400, 'rows.1.projectId'],
        [{ parentId: randomUUID() }, 400, 'rows.1.parentId'],
        [{ kind: 'cash' }, 400, 'rows.1.kind'],
        [{ id: good.id }, 400, 'rows.1.id'],
        [{ id: typed.id }, 409],
        [{ projectId: archived.id }, 409],
        [{ projectId: foreign.id }, 404],
    ];
    for (const [fields, ...expected] of refusals) {
        const { status, body } = await owner.send('POST', url, importOf(project, good, invoice(6, fields)));
        assert.deepEqual([status, ...Object.keys(body.fields ?? {})], expected);
    }
    assert.deepEqual(await server.dump(), before);
});

test('a job that fails while being written takes back the jobs written before it', async (t) => {
    const { server, owner, url, project, addProject } = await openImportingFirm(t);
    const [first, last] = [project, await addProject()].sort((a, b) => (a.id < b.id ? -1 : 1));
    server.app.services.quotas.most.entries = 1;
    const before = await server.dump();
    const body = importOf(last, invoice(1, { projectId: first.id }), invoice(2), invoice(3));
    assertRefused(await owner.send('POST', url, body), 409, 'quota_reached');
    assert.deepEqual(await server.dump(), before);
});

test('a save sent again, changed or at the same time, is saved once', async (t) => {
    const { owner, url, project, entriesUrl, hire } = await openImportingFirm(t);
    const body = importOf(project, invoice(5), invoice(6));
    const twins = await Promise.all([body, body, body].map((sent) => owner.send('POST', url, sent)));
    assert.deepEqual(valuesOf(twins, 'status').sort(), [200, 200, 201]);
    assert.deepEqual(await owner.post(url, { ...importOf(project, invoice(7)), id: body.id }), twins[0].body);
    assertRefused(await (await hire('Aldo', 'admin')).send('POST', url, body), 409, 'conflict');
    assert.deepEqual([(await owner.list(entriesUrl)).length, (await owner.list(url)).length], [2, 1]);
});

test('of two people who review the same invoices, the second is sent back to see them as duplicates', async (t) => {
    const { owner, url, project, entriesUrl, hire, rowsOf, bodyOf } = await openImportingFirm(t);
    const people = [owner, await hire('Elio', 'editor', [project.id])];
    const rows = await rowsOf(bill(), { projectId: project.id });
    const { version } = await owner.post(`${url}/known`, { lookups: [] });
    const answers = await Promise.all(people.map((person) => person.send('POST', url, { ...bodyOf(rows), version })));
    assert.deepEqual(answers.map(({ body }) => body.code).sort(), ['stale_version', undefined]);
    assert.equal((await owner.list(entriesUrl)).length, 1);
    assert.deepEqual(valuesOf(await rowsOf(bill()), 'duplicate'), [true]);
});

test('costs typed during an import are kept, with the right totals', async (t) => {
    const { server, owner, url, project, projectUrl, entriesUrl } = await openImportingFirm(t);
    const frames = await owner.post(entriesUrl, order(5000));
    const body = importOf(project, deposit(frames, 1000), ...Array.from({ length: 600 }, () => invoice(1)));
    let [isSaved, typedCount] = [false, 0];
    const saving = owner.post(url, body).finally(() => (isSaved = true));
    for (; !isSaved && typedCount < 150; typedCount++) await owner.post(entriesUrl, deposit(frames, 10));
    await saving;
    const typed = 10 * typedCount;
    assert.deepEqual(await outlookOf(owner, projectUrl), [1600 + typed, 4000 - typed, 0, 10_000]);
    await assertEqualsRecount(server, project.id);
});

test('each job gets one line of activity and its alerts, and only the gravest alert notifies', async (t) => {
    const { server, owner, url, project, entriesUrl, addProject } = await openImportingFirm(t);
    const [overrun, calm] = [await addProject({ name: 'Sforato' }), await addProject({ name: 'Tranquillo' })];
    const socket = await openSocket(server, owner);
    const elsewhere = [
        invoice(15_000, { projectId: overrun.id }),
        invoice(15_000, { projectId: calm.id }),
        creditNote(14_000, { projectId: calm.id }),
    ];
    await owner.post(url, importOf(project, invoice(9000), invoice(500), ...elsewhere));
    const alerts = await owner.list('/alerts');
    assert.deepEqual(new Set(valuesOf(alerts, 'projectId')), new Set([project.id, overrun.id]));
    assert.deepEqual(
        valuesOf(await owner.list(`/activity?projectId=${project.id}`), 'action', 'details').slice(0, -1),
        [['import.saved', { rowCount: 2, actualCents: 950_000 }]],
    );

    await owner.delete(`${entriesUrl}/${(await owner.list(entriesUrl))[0].id}`);
    const raised = (await socket.until('entry.deleted')).flatMap((message) => message.raised ?? []);
    assert.deepEqual(valuesOf(raised, 'severity'), ['critical']);
});
