import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { projectAsOf } from '../../domain/changeOrders.js';
import { isOrder } from '../../domain/costLines.js';
import { addDays } from '../../domain/dates.js';
import { pick, sumOf } from '../../domain/records.js';
import { checkEntry } from '../../domain/schemas/entry.js';
import { figuresByTheBook } from '../../domain/test/byTheBook.js';
import { assertFigures } from '../../domain/test/support.js';
import { CASH_DIRECTIONS, COST_CATEGORIES, SAFETY_TYPES } from '../../domain/vocabulary.js';
import { changesOf } from '../changeOrders/queries.js';
import { saveEntries } from '../entries/save.js';
import { findProject } from '../projects/queries.js';
import { startServer } from './support/harness.js';
import { cost, openFirm } from './support/people.js';
import { assertEqualsRecount } from './support/recount.js';

const TODAY = '2027-04-12';
const DATES = ['2027-02-20', '2027-03-01', '2027-03-31', '2027-04-10', '2027-04-15', '2027-06-30'];

const oneOf = (values) => fc.constantFrom(...values);
const cents = fc.nat(600_000);

const VERBS = {
    add: ({ url, fields }) => ['POST', `${url}/entries`, { ...fields, id: randomUUID() }],
    order: ({ url, fields }) => [
        'POST',
        `${url}/entries`,
        cost(0, { ...pick(fields, ['date', 'category', 'quotedCents']), estimatedCents: fields.amountCents }),
    ],
    bill: ({ url, fields, parent }) => [
        'POST',
        `${url}/entries`,
        { ...fields, kind: 'cost', id: randomUUID(), parentId: parent?.id },
    ],
    invoice: ({ url, fields, parent }) => [
        'POST',
        `${url}/entries/${parent?.id}/invoice`,
        { ...fields, id: randomUUID() },
    ],
    edit: ({ entryUrl, fields, edited }) => ['PATCH', entryUrl, pick(fields, edited)],
    link: ({ entryUrl, parent, fields }) => ['PATCH', entryUrl, { parentId: fields.final ? parent?.id : null }],
    move: ({ entryUrl, other }) => ['PATCH', entryUrl, { projectId: other.id }],
    delete: ({ entryUrl }) => ['DELETE', entryUrl],
    plan: ({ url, project, plan: { split, ...plan } }) => {
        const categoryBudgets = split && { material: plan.budgetCents - split, labour: split };
        return ['PATCH', url, { ...plan, categoryBudgets, version: project.version }];
    },
    change: ({ url, fields: { date, category, amountCents, units, final, credit } }) => {
        const amounts = {
            revenueCents: amountCents,
            categoryBudgets: { [category]: amountCents },
            plannedUnits: units,
        };
        return [
            'POST',
            `${url}/changes`,
            { date, description: 'Variante', ...amounts, covers: final, reduces: credit },
        ];
    },
    undoChange: ({ url, changes }) => ['DELETE', `${url}/changes/${changes[0]?.id}`],
};

// One record serves every verb and kind. Some steps are invalid, and must leave no trace.
const step = fc.record({
    verb: oneOf([...Object.keys(VERBS), 'add', 'add', 'order', 'bill', 'edit']),
    place: fc.nat(),
    edited: fc.subarray(
        ['date', 'category', 'actualCents', 'estimatedCents', 'quotedCents', 'credit', 'final', 'people'],
        { minLength: 1, maxLength: 3 },
    ),
    plan: fc.record({
        budgetCents: fc.integer({ min: 600_000, max: 2_000_000 }),
        split: fc.option(fc.integer({ min: 1, max: 600_000 }), { freq: 2 }),
        hourlyCostCents: fc.option(fc.nat(5000)),
    }),
    fields: fc.record({
        kind: oneOf(['cost', 'cost', 'log', 'log', 'cash', 'safety']),
        date: oneOf(DATES),
        category: oneOf(COST_CATEGORIES),
        actualCents: cents,
        estimatedCents: fc.option(cents, { freq: 2 }),
        quotedCents: fc.option(cents, { freq: 2 }),
        credit: oneOf([false, false, true]),
        final: fc.boolean(),
        units: fc.nat(9),
        hours: fc.nat(240).map((tenths) => tenths / 10),
        people: fc.integer({ min: 1, max: 4 }),
        direction: oneOf(CASH_DIRECTIONS),
        amountCents: cents,
        type: oneOf(SAFETY_TYPES),
    }),
});

const entriesOf = (owner, { id }) => owner.list(`/projects/${id}/entries?limit=200`);

/** Gives whether the server accepted the step. Most go to the first of the two jobs. */
async function take(owner, jobs, { verb, place, ...values }) {
    const [job, other] = place % 5 === 0 ? jobs.toReversed() : jobs;
    const url = `/projects/${job.id}`;
    const [project, entries, changes] = [
        await owner.get(url),
        await entriesOf(owner, job),
        await owner.list(`${url}/changes`),
    ];
    const anyOf = (items) => items[place % items.length];
    const parent = anyOf(entries.filter((line) => isOrder(line) || (values.fields.credit && line.kind === 'cost')));
    const entryUrl = `${url}/entries/${anyOf(entries)?.id}`;
    const { status } = await owner.send(...VERBS[verb]({ ...values, url, project, other, changes, parent, entryUrl }));
    assert.ok(status < 500);
    return status < 300;
}

async function assertPastByTheBook(owner, db, project, entries) {
    const changes = await changesOf(db, project.id);
    let spentSoFar = 0;
    let periodFrom = '2027-01-01';
    for (const date of DATES.filter((past) => past < TODAY)) {
        const choice = { periodFrom, periodTo: date, sections: ['economic', 'costTable'] };
        const { kpis, costTotals } = await owner.post(`/projects/${project.id}/export`, choice);
        const later = changes.filter((change) => change.date > date);
        const revenueCents =
            project.revenueCents - sumOf(later, (change) => change.revenueCents * (change.reduces ? -1 : 1));
        const expected = figuresByTheBook(projectAsOf(project, changes, date), entries, {
            costsUpTo: date,
            logsUpTo: date,
        });
        assertFigures(kpis.economic, { ...expected, revenueCents: Math.max(0, revenueCents) }, date);
        assert.equal((spentSoFar += costTotals.actualCents), expected.actualCents);
        periodFrom = addDays(date, 1);
    }
}

async function assertPresentByTheBook(owner, teamUrl, project, entries) {
    const url = `/projects/${project.id}`;
    const { kpis, charts, entryCounts } = await owner.get(`${url}/dashboard`);
    const { economic } = kpis;
    assertFigures(economic, figuresByTheBook(project, entries, { logsUpTo: TODAY }));
    assert.equal(
        sumOf(economic.causes, (cause) => cause.cents),
        economic.forecastCostCents - economic.budgetCents,
    );
    assertFigures(charts.margin.at(-1), {
        actualCents: economic.marginCents,
        forecastCents: economic.forecastMarginCents,
    });
    const card = (await owner.list(`${teamUrl}/projects?limit=2`)).find(({ id }) => id === project.id);
    assertFigures(card, pick(economic, ['marginPct', 'forecastMarginPct']));
    for (const filter of ['', '&from=2027-01-01']) {
        const { totals } = await owner.get(`${url}/entries?kind=cost${filter}`);
        assert.deepEqual(totals, {
            count: entryCounts.cost,
            ...pick(economic, ['actualCents', 'estimatedCents', 'expectedCents']),
        });
    }
    const labourTotalsOf = async (filter) =>
        (await owner.get(`${url}/entries?kind=cost&category=labour${filter}`)).totals;
    assert.deepEqual(await labourTotalsOf(''), await labourTotalsOf('&from=2027-01-01'));
    const { totals } = await owner.get(`${url}/entries?kind=cost&line=variance`);
    assert.equal(totals.actualCents - totals.estimatedCents, economic.varianceCents);
}

test('after any sequence of writes, the figures as of any date equal a recount, wherever they are shown', async (t) => {
    const server = await startServer(t, { at: `${TODAY}T10:00:00Z` });
    const { owner, teamUrl, addProject } = await openFirm(server);
    const accepted = Object.fromEntries(Object.keys(VERBS).map((verb) => [verb, 0]));
    let linkedLines = 0;

    const property = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 60, size: 'max' }), async (steps) => {
        const plan = { plannedUnits: 40, plannedHours: 300 };
        const jobs = [await addProject({ ...plan, hourlyCostCents: 2833 }), await addProject(plan)];
        for (const next of steps) accepted[next.verb] += Number(await take(owner, jobs, next));
        for (const { id } of jobs) {
            const [project, entries] = [await owner.get(`/projects/${id}`), await entriesOf(owner, { id })];
            linkedLines += entries.filter(({ parentId }) => parentId).length;
            await assertPresentByTheBook(owner, teamUrl, project, entries);
            await assertPastByTheBook(owner, server.app.services.db, project, entries);
            await assertEqualsRecount(server, id);
        }
    });
    await fc.assert(property, { seed: 20270301, numRuns: 25 });
    for (const [verb, count] of Object.entries({ ...accepted, linkedLines }))
        assert.ok(count >= 10, `${verb}: ${count}`);
});

/** Runs `work(save)` in one transaction, where `save(...amounts)` stores a list of costs. */
const inOneTransaction = (server, { team, project: { id }, owner }, work) =>
    server.app.services.write(async (outer) => {
        const context = { ...outer, team, project: await findProject(outer.db, id) };
        const authorship = { authorId: owner.id, version: 1, createdAt: outer.now, updatedAt: outer.now };
        const created = (amount) => ({ after: { ...checkEntry(cost(amount), context), ...authorship } });
        await work((...amounts) => saveEntries(context, amounts.map(created)));
    });

test('one transaction can save a list, and then another', async (t) => {
    const server = await startServer(t);
    const firm = await openFirm(server);
    await inOneTransaction(server, firm, (save) => save(900_000, 50_000).then(() => save(60_000)));
    const { kpis, alerts } = await firm.owner.get(`${firm.projectUrl}/dashboard`);
    assert.deepEqual([kpis.economic.actualCents, alerts.map(({ severity }) => severity)], [1_010_000, ['critical']]);
    assert.deepEqual(
        (await firm.owner.list(firm.entriesUrl)).map(({ actualCents }) => actualCents),
        [60_000, 50_000, 900_000],
    );
    await assertEqualsRecount(server, firm.project.id);
});

test('a write that is rolled back after its totals were cached leaves the figures as they were', async (t) => {
    const server = await startServer(t);
    const firm = await openFirm(server);
    const { owner, projectUrl, entriesUrl } = firm;
    await owner.post(entriesUrl, cost(100));
    const failing = inOneTransaction(server, firm, (save) => save(999_999).then(() => assert.fail('Interrupted')));
    await Promise.all([assert.rejects(failing, /Interrupted/), owner.post(entriesUrl, cost(50))]);
    const { kpis, alerts } = await owner.get(`${projectUrl}/dashboard`);
    assert.deepEqual([kpis.economic.actualCents, alerts], [150, []]);
});

test('a project counted by other rules is recounted at start-up', async (t) => {
    const server = await startServer(t, { durable: true });
    const { owner, projectUrl, entriesUrl } = await openFirm(server);
    await Promise.all(Array.from({ length: 510 }, () => owner.post(entriesUrl, cost(10, { estimatedCents: 7 }))));
    const urls = [`${projectUrl}/dashboard`, `${entriesUrl}?kind=cost&q=materiali`, `${projectUrl}/economics`];
    const before = await Promise.all(urls.map((url) => owner.get(url)));
    await server.app.services.write(async ({ db }) => {
        await db.deleteFrom('days').execute();
        await db.updateTable('entries').set({ actualCents: 0, overrunCents: 0, searchText: '' }).execute();
        await db.updateTable('projects').set({ countedAs: 'earlier rules' }).execute();
    });
    await server.restart();
    assert.deepEqual(await Promise.all(urls.map((url) => owner.get(url))), before);
});
