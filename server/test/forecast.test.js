import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startServer } from './support/harness.js';
import { editProject, inCents, invoice, order, outlookOf, rowOf, SPLIT_JOB } from './support/money.js';
import { assertRefused, entry, openFirm } from './support/people.js';

async function openJob(t, project) {
    const server = await startServer(t, { at: '2027-04-12T10:00:00Z', env: { TRIAL_DAYS: '999' } });
    const firm = await openFirm(server, { project });
    const { owner, projectUrl, entriesUrl } = firm;
    return {
        ...firm,
        server,
        changesUrl: `${projectUrl}/changes`,
        add: (body) => owner.post(entriesUrl, body),
        edit: (changes) => editProject(owner, projectUrl, changes),
        dashboard: () => owner.get(`${projectUrl}/dashboard`),
        forecast: async () => (await outlookOf(owner, projectUrl)).slice(3),
    };
}

const change = (fields) => ({ id: randomUUID(), date: '2027-04-12', description: 'Tapparelle', ...fields });
const log = (units, people, hours, date = '2027-04-01') => entry('log', { date, units, people, hours });
const unforeseen = (euros, fields) => invoice(euros, { estimatedCents: 0, ...fields });

test('a job with a split budget, a quote, priced hours and a change order', async (t) => {
    const { owner, entriesUrl, changesUrl, add, dashboard } = await openJob(t, SPLIT_JOB);
    const expect = async (...row) => {
        const { economic } = (await dashboard()).kpis;
        assert.deepEqual([...rowOf(economic), economic.orderVarianceCents / 100], row);
    };
    await add(order(46_000, { quotedCents: 4_300_000 }));
    await expect(0, 46_000, 0, 75_000, 3000);
    await add(log(6, 10, 8));
    await expect(2400, 46_000, 0, 75_000, 3000);
    await add(log(24, 11, 20, '2027-04-08'));
    await expect(9000, 46_000, 1500, 76_500, 3000);
    await add(invoice(6200, { category: 'subcontract' }));
    await expect(15_200, 46_000, 1500, 77_700, 3000);
    await owner.post(changesUrl, change({ revenueCents: 320_000, categoryBudgets: { material: 210_000 } }));
    await expect(15_200, 46_000, 1500, 79_800, 3000);

    const { kpis, alerts, charts } = await dashboard();
    const { revenueCents, availableCents, hoursCostCents, forecastTrend, causes, byCategory } = kpis.economic;
    assert.deepEqual(
        { revenueCents, availableCents, hoursCostCents, forecastTrend },
        inCents({ revenueCents: 99_200, availableCents: 12_900, hoursCostCents: 9000, forecastTrend: -400 }),
    );
    assert.deepEqual(causes, [
        { reason: 'variance', category: 'material', cents: 300_000 },
        { reason: 'hours', category: 'labour', cents: 150_000 },
        { reason: 'committed', category: 'subcontract', cents: 120_000 },
    ]);
    assert.deepEqual(
        byCategory.map((row) => row.forecastCostCents / 100),
        [53_100, 16_500, 6200, 2000, 2000],
    );
    assert.deepEqual(
        charts.margin.map((point) => [point.targetCents / 100, point.forecastCents / 100]),
        [
            [24_000, 19_800],
            [25_100, 19_400],
        ],
    );
    const { message, category } = alerts.find(({ kind }) => kind === 'forecast');
    assert.equal(category, 'material');
    assert.match(
        message,
        /budget di € 5\.700,00 .* margine di € 19\.400,00\. Causa principale: Materiali.*€ 3\.000,00/,
    );
    assert.equal(kpis.productivity.hours, 300);

    const listed = async (filter) => {
        const { totals, hoursLine } = await owner.get(`${entriesUrl}?kind=cost${filter}`);
        return [totals.actualCents / 100, hoursLine?.hours];
    };
    assert.deepEqual(await listed(''), [15_200, 300]);
    assert.deepEqual(await listed('&category=labour&from=2027-04-02'), [6600, 220]);
    assert.deepEqual(await listed('&line=billed'), [6200, undefined]);
});

test('an order beyond the budget is an alert at once, with its cause, though nothing has an estimate', async (t) => {
    const { add, dashboard } = await openJob(t, inCents({ budgetCents: 46_000, revenueCents: 62_000 }));
    await add(invoice(3000, { category: 'other' }));
    await add(order(56_000));
    const { project, kpis, alerts } = await dashboard();
    assert.deepEqual([project.health, kpis.economic.availableCents], ['at_risk', -1_300_000]);
    assert.deepEqual(
        alerts.map(({ kind, category }) => [kind, category]),
        [['forecast', 'material']],
    );
});

test('raising the budget covers the overrun already seen, and lowering it takes that back', async (t) => {
    const { add, edit, forecast } = await openJob(t);
    await add(unforeseen(2000));
    assert.deepEqual(await forecast(), [12_000, 'warning']);
    for (const [budget, expected] of [
        [12_000, [12_000]],
        [11_000, [12_000, 'warning']],
        [12_500, [12_500]],
        [10_000, [12_000, 'warning']],
        [12_000, [12_000]],
    ]) {
        await edit(inCents({ budgetCents: budget }));
        assert.deepEqual(await forecast(), expected, `${budget}`);
    }
    await add(unforeseen(500));
    assert.deepEqual(await forecast(), [12_500, 'warning']);

    await edit({ categoryBudgets: inCents({ material: 9000, labour: 3000 }) });
    assert.deepEqual(await forecast(), [12_500, 'warning']);
    await edit({ categoryBudgets: inCents({ material: 9500, labour: 2500 }) });
    assert.deepEqual(await forecast(), [12_000]);
    await edit({ categoryBudgets: null });
    assert.deepEqual(await forecast(), [12_000]);
});

test('a split that does not add up to the budget is refused', async (t) => {
    const { owner, projectUrl } = await openJob(t, SPLIT_JOB);
    for (const changes of [
        { budgetCents: 1 },
        { categoryBudgets: { material: 1 } },
        { categoryBudgets: { altro: 7_200_000 } },
    ]) {
        const { body } = await owner.send('PATCH', projectUrl, { version: 1, ...changes });
        assert.deepEqual(Object.keys(body.fields), ['categoryBudgets']);
    }
});

test('a change order covers only when it says so, is made once, and is taken back whole', async (t) => {
    const { owner, projectUrl, changesUrl, add, forecast, hire } = await openJob(t, { plannedHours: 0.1 });
    await add(unforeseen(2000));
    const { version, updatedAt, ...original } = await owner.get(projectUrl);
    const amounts = { revenueCents: 300_000, budgetCents: 200_000, plannedUnits: 2, plannedHours: 0.2 };
    for (const [covers, expected] of [
        [false, [14_000, 'warning']],
        [true, [12_000]],
    ]) {
        const body = change({ ...amounts, covers });
        const taps = await Promise.all([body, body].map((tap) => owner.send('POST', changesUrl, tap)));
        assert.deepEqual(taps.map(({ status }) => status).sort(), [200, 201]);
        assert.deepEqual(await forecast(), expected);
        assert.deepEqual(await owner.list(changesUrl), [taps[0].body]);

        await owner.delete(`${changesUrl}/${body.id}`);
        assertRefused(await owner.send('DELETE', `${changesUrl}/${body.id}`), 404, 'not_found');
        assert.equal((await owner.post(changesUrl, body)).deleted, true);
        assert.deepEqual({ ...(await owner.get(projectUrl)), version, updatedAt }, { ...original, version, updatedAt });
    }

    const aldo = await hire('Aldo', 'admin');
    await Promise.all(
        [owner, aldo].map((person) => person.post(changesUrl, change({ revenueCents: 100, reduces: true }))),
    );
    assert.equal((await owner.get(projectUrl)).revenueCents, 1_399_800);
    assertRefused(await owner.send('PATCH', projectUrl, { version, revenueCents: 1 }), 409, 'stale_version');
});

test('a change order that cannot be, or cannot be taken back, is refused with the reason', async (t) => {
    const { owner, changesUrl, edit } = await openJob(t, SPLIT_JOB);
    for (const [fields, reason] of [
        [{ revenueCents: 1, date: '2027-04-13' }, /data futura/],
        [{ revenueCents: 1, description: ' ' }, /obbligatorio/],
        [{}, /che cosa cambia/],
        [{ budgetCents: 1 }, /diviso per categoria/],
        [{ budgetCents: 1, categoryBudgets: { other: 2 } }, /sommano a € 0,02/],
        [{ categoryBudgets: { other: 200_001 }, reduces: true }, /Altro sotto zero/],
    ]) {
        assert.match((await owner.send('POST', changesUrl, change(fields))).body.message, reason);
    }
    const { id } = await owner.post(changesUrl, change({ plannedUnits: 10 }));
    await edit({ plannedUnits: 5 });
    assert.match((await owner.send('DELETE', `${changesUrl}/${id}`)).body.message, /pezzi da posare sotto zero/);
});

test('a post-dated log is priced from its day, on the card as on the tile', async (t) => {
    const { server, owner, teamUrl, add, dashboard } = await openJob(t, { hourlyCostCents: 3500 });
    await add(log(0, 5, 8, '2027-04-13'));
    const margins = async () => [
        (await owner.list(`${teamUrl}/projects`))[0].marginPct,
        (await dashboard()).kpis.economic.marginPct,
    ];
    assert.deepEqual(await margins(), [100, 100]);
    server.moveTo('2027-04-12T22:01:00Z');
    assert.deepEqual(await margins(), [90, 90]);
});

test('a new project is proposed the last one’s calendar and thresholds, and the last hourly cost', async (t) => {
    const { owner, teamUrl, addProject } = await openJob(t);
    const proposal = () => owner.get(`${teamUrl}/project-proposal`);
    assert.equal((await proposal()).hourlyCostCents, null);
    for (const hourlyCostCents of [2800, 3200]) await addProject({ hourlyCostCents });
    const { thresholds } = await addProject({
        workDays: [2, 6],
        holidays: ['2026-08-14', '2027-08-13'],
        thresholds: { marginMinPct: 18 },
    });
    assert.deepEqual(await proposal(), {
        hourlyCostCents: 3200,
        workDays: [2, 6],
        holidays: ['2027-08-13'],
        thresholds,
    });
});

test('a completed job gives its cost per unit, and alerts only past its budget', async (t) => {
    const job = await openJob(t, { plannedUnits: 10, plannedHours: 50, hourlyCostCents: 2500 });
    await job.add(log(10, 5, 8));
    await job.add(invoice(9000));
    await job.owner.post(`${job.projectUrl}/complete`);
    const { kpis, alerts } = await job.dashboard();
    assert.deepEqual(
        [kpis.economic.perUnit, alerts],
        [{ plannedHours: 5, hours: 4, budgetCents: 100_000, costCents: 100_000 }, []],
    );
    await job.add(invoice(0.01));
    assert.deepEqual(
        (await job.dashboard()).alerts.map(({ kind, severity }) => [kind, severity]),
        [['budget', 'critical']],
    );
});

test('a late entry keeps its date once the range is extended, and the due date stays', async (t) => {
    const { owner, entriesUrl, add, edit } = await openJob(t);
    const retention = entry('cash', { date: '2028-09-30', direction: 'in', amountCents: 1 });
    assert.match(
        (await owner.send('POST', entriesUrl, retention)).body.fields.date,
        /30\/10\/2027.*Registrazioni fino al/,
    );
    assert.equal((await edit({ entriesUntil: '2028-09-30' })).dueDate, '2027-09-30');
    await add(retention);
    assertRefused(await owner.send('POST', entriesUrl, invoice(1, { date: '2028-10-01' })), 400, 'invalid');
    await edit({ entriesUntil: null });
    assert.equal((await owner.patch(`${entriesUrl}/${retention.id}`, { amountCents: 2 })).amountCents, 2);
});
