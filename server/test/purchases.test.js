import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import { REPORT_SECTIONS } from '../../domain/vocabulary.js';
import { startServer } from './support/harness.js';
import { creditNote, deposit, finalInvoice, invoice, order, outlookOf } from './support/money.js';
import { assertRefused, openFirm } from './support/people.js';

/** A budget of 10.000 and a revenue of 14.000. */
async function openJob(t, { project, ...options } = {}) {
    const server = await startServer(t, { env: { TRIAL_DAYS: '365' }, ...options });
    const firm = await openFirm(server, { project });
    const { owner, projectUrl, entriesUrl } = firm;
    const urlOf = ({ id }) => `${entriesUrl}/${id}`;
    return {
        ...firm,
        server,
        urlOf,
        add: (body) => owner.post(entriesUrl, body),
        edit: (line, changes) => owner.patch(urlOf(line), changes),
        remove: (line) => owner.delete(urlOf(line)),
        expect: async (...outlook) => assert.deepEqual(await outlookOf(owner, projectUrl), outlook),
    };
}

test('an order, its deposit, its final invoice and a credit note', async (t) => {
    const { owner, entriesUrl, urlOf, add, expect } = await openJob(t);
    const frames = await add(order(5000, { description: 'Telai' }));
    await expect(0, 5000, 0, 10_000);
    const first = await add(deposit(frames, 2000));
    await expect(2000, 3000, 0, 10_000);
    assert.deepEqual(await owner.list(`${entriesUrl}?line=expected`), [{ ...frames, openCents: 300_000 }]);
    assert.equal(first.parent.description, 'Telai');

    await add(finalInvoice(frames, 3400));
    await expect(5400, 0, 400, 10_400, 'warning');
    assert.deepEqual(await owner.list(`${entriesUrl}?kind=cost&line=expected`), []);
    await add(creditNote(400, { parentId: frames.id }));
    await expect(5000, 0, 0, 10_000);

    const { lines } = await owner.get(`${urlOf(first)}/purchase`);
    assert.deepEqual(lines[0], { ...frames, openCents: 0, closed: true });
    assert.deepEqual(
        lines.map(({ varianceCents }) => varianceCents),
        [0, 0, 40_000, -40_000],
    );
});

const ON_AN_ORDER_OF_5000 = {
    'a deposit deleted': [
        async (job, frames) => job.remove(await job.add(deposit(frames, 2000))),
        [0, 5000, 0, 10_000],
    ],
    'a deposit credited in full': [
        (job, frames) => job.add(deposit(frames, 2000)).then(() => job.add(creditNote(2000, { parentId: frames.id }))),
        [0, 5000, 0, 10_000],
    ],
    'a deposit of 200 corrected to 2.000': [
        async (job, frames) => job.edit(await job.add(deposit(frames, 200)), { actualCents: 200_000 }),
        [2000, 3000, 0, 10_000],
    ],
    'a final invoice deleted': [
        async (job, frames) => job.remove(await job.add(finalInvoice(frames, 5400))),
        [0, 5000, 0, 10_000],
    ],
    'two deposits of 3.000': [
        (job, frames) => Promise.all([3000, 3000].map((euros) => job.add(deposit(frames, euros)))),
        [6000, 0, 1000, 11_000, 'warning'],
    ],
    'an invoice linked later': [
        async (job, frames) => job.edit(await job.add(invoice(2000, { estimatedCents: 1 })), { parentId: frames.id }),
        [2000, 3000, 0, 10_000],
    ],
    'a final invoice unlinked': [
        async (job, frames) => job.edit(await job.add(finalInvoice(frames, 2000)), { parentId: null }),
        [2000, 5000, 0, 10_000],
    ],
    'the order deleted under its final invoice': [
        (job, frames) => job.add(finalInvoice(frames, 5400)).then(() => job.remove(frames)),
        [5400, 0, 0, 10_000],
    ],
};

for (const [title, [act, outlook]] of Object.entries(ON_AN_ORDER_OF_5000)) {
    test(`an order of 5.000 with ${title}`, async (t) => {
        const job = await openJob(t);
        await act(job, await job.add(order(5000)));
        await job.expect(...outlook);
    });
}

test('deleting a deposit keeps the whole order, and its warning', async (t) => {
    const { add, remove, expect } = await openJob(t);
    await remove(await add(deposit(await add(order(12_000)), 4000)));
    await expect(0, 12_000, 0, 12_000, 'warning');
    await add(invoice(3000));
    await expect(3000, 12_000, 0, 15_000, 'critical');
});

test('a credit note hides no other overrun, and the lines behind the variance add up to it', async (t) => {
    const { owner, entriesUrl, add, expect } = await openJob(t);
    await add(invoice(4500, { category: 'labour', estimatedCents: 200_000 }));
    const materials = await add(invoice(3000));
    await add(creditNote(3000));
    await expect(4500, 0, 2500, 12_500, 'warning');
    await add(creditNote(100, { parentId: materials.id }));
    await add(finalInvoice(await add(order(1000)), 900));

    const { items, totals } = await owner.get(`${entriesUrl}?kind=cost&line=variance`);
    assert.deepEqual(
        items.map(({ varianceCents }) => varianceCents),
        [-10_000, 250_000],
    );
    assert.equal(totals.actualCents - totals.estimatedCents, 240_000);
    await expect(5300, 0, 2400, 12_400, 'warning');
});

test('December’s report is the same after January’s invoice and change order', async (t) => {
    const project = { startDate: '2026-11-02', budgetCents: 3_100_000, revenueCents: 7_000_000 };
    const { server, owner, projectUrl, add } = await openJob(t, { project, at: '2027-01-04T09:00:00Z' });
    const frames = await add(order(55_000, { date: '2026-12-10' }));
    const period = { id: randomUUID(), periodFrom: '2026-12-01', periodTo: '2026-12-31', sections: REPORT_SECTIONS };
    const december = async () => ({ ...(await owner.post(`${projectUrl}/export`, period)), createdAt: null });
    const before = await december();
    assert.deepEqual([before.costs[0].openCents, before.kpis.economic.forecastMarginCents], [5_500_000, 1_500_000]);

    server.moveTo('2027-01-06T09:00:00Z');
    await add(finalInvoice(frames, 56_000, { date: '2027-01-06' }));
    const change = { date: '2027-01-05', description: 'Persiane', revenueCents: 900_000, budgetCents: 700_000 };
    await owner.post(`${projectUrl}/changes`, { ...change, covers: true, plannedUnits: 3 });
    assert.deepEqual(await december(), before);
    assert.equal((await owner.list(`${projectUrl}/exports`)).length, 1);
});

test('any Editor bills an order, signs the invoice, and alone may change it', async (t) => {
    const { project, entriesUrl, urlOf, add, hire } = await openJob(t);
    const [elio, ezio] = [await hire('Elio', 'editor', [project.id]), await hire('Ezio', 'editor', [project.id])];
    const annas = await add(order(1000, { supplier: 'Vetreria Sud', category: 'other' }));
    const part = { id: randomUUID(), date: '2027-03-02', actualCents: 40_000, final: false, documentNumber: '7/A' };
    const answer = await elio.post(`${urlOf(annas)}/invoice`, part);
    const { billed, order: left } = answer;
    assert.deepEqual(
        [billed.id, billed.authorName, billed.supplier, billed.category, left.estimatedCents, left.openCents],
        [part.id, 'Elio', 'Vetreria Sud', 'other', 100_000, 60_000],
    );
    assert.deepEqual(await elio.post(`${urlOf(annas)}/invoice`, { ...part, actualCents: 1 }), answer);

    const elios = await elio.post(entriesUrl, order(500));
    const last = await ezio.post(`${urlOf(elios)}/invoice`, { ...part, id: randomUUID(), final: true });
    assert.deepEqual([last.billed.authorName, last.order], ['Ezio', null]);
    assertRefused(await elio.send('PATCH', urlOf(last.billed), { actualCents: 1 }), 403, 'forbidden');
    assertRefused(await elio.send('POST', `${urlOf(elios)}/invoice`, { ...part, id: randomUUID() }), 409, 'conflict');
});

test('of two people at once, neither replaces the other unseen', async (t) => {
    const { owner, entriesUrl, urlOf, add, hire, expect } = await openJob(t);
    const aldo = await hire('Aldo', 'admin');
    const frames = await add(order(5000));
    const statusesOf = async (request) =>
        (await Promise.all([owner, aldo].map(request))).map(({ status }) => status).sort();

    const edit = (person) => person.send('PATCH', urlOf(frames), { version: 1, description: person.displayName });
    assert.deepEqual(await statusesOf(edit), [200, 409]);
    assertRefused(await owner.send('DELETE', `${urlOf(frames)}?version=1`), 409, 'stale_version');
    assert.equal((await owner.patch(urlOf(frames), { version: 2, actualCents: 0 })).version, 2);

    await Promise.all([
        owner.patch(urlOf(frames), { version: 2, estimatedCents: 600_000 }),
        add(deposit(frames, 1000)),
    ]);
    await expect(1000, 5000, 0, 10_000);
    assert.deepEqual(
        await statusesOf((person) => person.send('POST', entriesUrl, finalInvoice(frames, 5000))),
        [201, 409],
    );
    await expect(6000, 0, 0, 10_000);
});

test('linked lines follow their parent, and a link that makes no sense is refused', async (t) => {
    const { owner, entriesUrl, urlOf, add, edit, addProject } = await openJob(t);
    const [frames, alone] = [await add(order(5000)), await add(invoice(100, { category: 'other' }))];
    const note = await add(creditNote(10, { parentId: alone.id }));
    await edit(alone, { parentId: frames.id });
    await edit(frames, { category: 'subcontract' });
    const { parentId, category, version } = await owner.get(urlOf(note));
    assert.deepEqual([parentId, category, version], [frames.id, 'subcontract', 3]);

    const elsewhere = await owner.post(`/projects/${(await addProject()).id}/entries`, order(1));
    const plain = await add(invoice(1));
    for (const [method, url, body, field] of [
        ['POST', entriesUrl, deposit(elsewhere, 1), 'parentId'],
        ['POST', entriesUrl, deposit(plain, 1), 'parentId'],
        ['POST', entriesUrl, order(1, { parentId: frames.id }), 'parentId'],
        ['POST', entriesUrl, creditNote(1, { parentId: alone.id }), 'parentId'],
        ['PATCH', urlOf(plain), { credit: true, parentId: plain.id }, 'parentId'],
        ['PATCH', urlOf(alone), { category: 'other' }, 'category'],
        ['PATCH', urlOf(frames), { actualCents: 5 }, 'actualCents'],
    ]) {
        assert.deepEqual(Object.keys((await owner.send(method, url, body)).body.fields), [field]);
    }

    await Promise.all(Array.from({ length: LIMITS.linkedLines - 2 }, () => add(deposit(frames, 1))));
    assert.match((await owner.send('POST', entriesUrl, deposit(frames, 1))).body.message, /al massimo 200/);
});

test('a purchase moves to another job whole, once, and back', async (t) => {
    const { server, owner, project, entriesUrl, urlOf, add, edit, expect, addProject, hire } = await openJob(t);
    const [other, later] = [await addProject(), await addProject({ startDate: '2027-06-01' })];
    const elio = await hire('Elio', 'editor', [project.id, other.id]);
    const frames = await add(order(12_000));
    const elios = await elio.post(entriesUrl, deposit(frames, 4000));
    const rival = await openFirm(server, { ownerName: 'Rita' });
    const ownTeam = await owner.post('/teams', { name: 'Altra ditta' });
    const foreign = await owner.post(`/teams/${ownTeam.id}/projects`, { ...other, id: randomUUID() });
    for (const [person, { id: projectId }, status] of [
        [elio, other, 403],
        [elio, later, 403],
        [owner, later, 400],
        [owner, foreign, 400],
        [owner, rival.project, 404],
    ]) {
        assert.equal((await person.send('PATCH', urlOf(elios), { projectId })).status, status);
    }

    const moved = await edit(elios, { projectId: other.id, version: 1 });
    assert.deepEqual([moved.projectId, moved.parentId, moved.authorName], [other.id, frames.id, 'Elio']);
    assert.deepEqual(await edit(elios, { projectId: other.id, version: 1 }), moved);
    assert.equal((await elio.send('POST', entriesUrl, { ...elios, projectId: undefined })).status, 200);
    await expect(0, 0, 0, 10_000);
    assert.deepEqual(await outlookOf(owner, `/projects/${other.id}`), [4000, 8000, 0, 12_000, 'warning']);

    await owner.patch(`/projects/${other.id}/entries/${frames.id}`, { projectId: project.id });
    await expect(4000, 8000, 0, 12_000, 'warning');
});

test('costs are found by supplier, document number and category, and an old open order is still offered', async (t) => {
    const { owner, projectUrl, entriesUrl, add } = await openJob(t);
    const frames = await add(order(5000, { supplier: 'Vetreria Cantù', date: '2027-02-10' }));
    const part = await add(deposit(frames, 1, { documentNumber: 'FT 118/27', date: '2027-02-11' }));
    await Promise.all(Array.from({ length: 110 }, () => add(invoice(1, { category: 'other' }))));
    const found = async (q) => (await owner.list(`${entriesUrl}?${new URLSearchParams({ q })}`)).map(({ id }) => id);
    assert.deepEqual([await found('CANTÙ'), await found('118/27')], [[frames.id], [part.id]]);
    assert.deepEqual(await found('materiali'), [part.id, frames.id]);

    const { lines } = await owner.get(`${projectUrl}/recent-purchases`);
    assert.deepEqual([lines.length, lines[0].id, lines[1].parentId], [102, frames.id, frames.id]);
});
