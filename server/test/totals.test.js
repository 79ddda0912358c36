import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { dashboardOf } from '../../domain/dashboard.js';
import { daysOf, storedFormOf } from '../../domain/totals.js';
import { CASH_DIRECTIONS, COST_CATEGORIES, SAFETY_TYPES } from '../../domain/vocabulary.js';
import { allEntries, entryFrom } from '../entries/queries.js';
import { settleProject } from '../projects/settle.js';
import { findProject } from '../projects/queries.js';
import { startServer } from './support/harness.js';
import { cost, openFirm } from './support/people.js';

const oneOf = (values) => fc.constantFrom(...values);
const cents = fc.oneof(fc.constant(0), fc.nat(600_000));
const date = oneOf(['2027-02-20', '2027-03-01', '2027-03-31', '2027-04-10', '2027-04-15', '2027-06-30']);

// One record serves every kind, since a schema takes only its own fields. Some are invalid, and must leave no trace.
const step = fc.record({
    verb: oneOf(['add', 'add', 'add', 'edit', 'delete', 'invoice']),
    pick: fc.nat(),
    kind: oneOf(['cost', 'cost', 'cost', 'log', 'cash', 'safety']),
    fields: fc.record({
        date,
        category: oneOf(COST_CATEGORIES),
        actualCents: cents,
        estimatedCents: fc.option(cents),
        credit: oneOf([false, false, false, true]),
        final: fc.boolean(),
        units: fc.nat(9),
        hours: fc.nat(240).map((tenths) => tenths / 10),
        direction: oneOf(CASH_DIRECTIONS),
        amountCents: cents,
        type: oneOf(SAFETY_TYPES),
    }),
});

async function take(owner, url, { verb, pick, kind, fields }) {
    const saved = await owner.list(url);
    const candidates = verb === 'invoice' ? saved.filter(({ actualCents }) => actualCents === 0) : saved;
    const chosen = `${url}/${candidates[pick % candidates.length]?.id}`;
    const requests = {
        add: ['POST', url, { id: randomUUID(), kind, ...fields }],
        edit: ['PATCH', chosen, fields],
        delete: ['DELETE', chosen],
        invoice: ['POST', `${chosen}/invoice`, { id: randomUUID(), ...fields }],
    };
    assert.ok((await owner.send(...requests[verb])).status < 500);
}

test('after any sequence of writes the totals equal a recount, and card, tile, list and chart agree', async (t) => {
    const server = await startServer(t, { at: '2027-04-12T10:00:00Z' });
    const { db } = server.app.services;
    const { owner, teamUrl, addProject } = await openFirm(server);

    const property = fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 40, size: 'max' }), async (steps) => {
        const project = await addProject({ plannedUnits: 40, plannedHours: 300 });
        const url = `/projects/${project.id}`;
        for (const next of steps) await take(owner, `${url}/entries`, next);

        const days = daysOf((await allEntries(db, { projectId: project.id })).map(entryFrom));
        const stored = await db
            .selectFrom('days')
            .select('totals')
            .where('projectId', '=', project.id)
            .orderBy('date')
            .execute();
        assert.deepEqual(
            stored.map(({ totals }) => JSON.parse(totals)),
            days.map(storedFormOf),
        );

        const { today, kpis, charts, entryCounts } = await owner.get(`${url}/dashboard`);
        const recounted = JSON.parse(JSON.stringify(dashboardOf({ project, days, today })));
        assert.deepEqual({ today, kpis, charts, entryCounts }, recounted);

        const { actualCents, estimatedCents, expectedCents, marginCents, marginPct, forecastMarginPct } = kpis.economic;
        const [card] = await owner.list(`${teamUrl}/projects?limit=1`);
        assert.deepEqual([card.marginPct, card.forecastMarginPct], [marginPct, forecastMarginPct]);
        assert.equal(charts.margin.at(-1).actualCents, marginCents);
        for (const filter of ['', '&from=2027-01-01']) {
            const { totals } = await owner.get(`${url}/entries?kind=cost${filter}`);
            assert.deepEqual(totals, { count: entryCounts.cost, actualCents, estimatedCents, expectedCents });
        }
    });
    await fc.assert(property, { seed: 20270301, numRuns: 30 });
});

test('a write that is rolled back after its totals were cached leaves the figures as they were', async (t) => {
    const server = await startServer(t);
    const { owner, team, project, projectUrl, entriesUrl } = await openFirm(server);
    await owner.post(entriesUrl, cost(100));
    const failing = server.app.services.write(async (context) => {
        const locked = context.with({ team, project: await findProject(context.db, project.id) });
        await settleProject(locked, { added: [cost(999_999)] });
        throw new Error('Interrupted');
    });
    await Promise.all([assert.rejects(failing, /Interrupted/), owner.post(entriesUrl, cost(50))]);
    const { kpis, alerts } = await owner.get(`${projectUrl}/dashboard`);
    assert.deepEqual([kpis.economic.actualCents, alerts], [150, []]);
});
