import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dashboardOf } from '../dashboard.js';
import { addDays } from '../dates.js';
import { economicAfter } from '../preview.js';
import { withShares } from '../purchases.js';
import { sumOf } from '../records.js';
import { dayWith, dayWithout, emptyDay } from '../totals.js';
import { COST_CATEGORIES } from '../vocabulary.js';
import { figuresByTheBook } from './byTheBook.js';
import { assertFigures, cost, daysFrom, projectWith, SEEDED } from './support.js';

const TODAY = '2027-03-10';

const dashboardWith = (entries, fields, today = TODAY) =>
    dashboardOf({ project: projectWith(fields), days: daysFrom(entries), changes: [], today });

const economicWith = (entries, fields) => dashboardWith(entries, fields).kpis.economic;

const order = (estimatedCents) => cost(0, { estimatedCents });

test('a cost of 1.000 and a credit note of 200 make an actual cost of 800', () => {
    assertFigures(economicWith([cost(100_000), cost(20_000, { credit: true })]), {
        actualCents: 80_000,
        varianceCents: 0,
        marginCents: 1_320_000,
    });
});

test('the forecast is the budget plus the overspend seen, and never less than spent and ordered', () => {
    const forecastOf = (entries, fields) => economicWith(entries, fields).forecastCostCents;
    assert.equal(forecastOf([cost(100_000, { estimatedCents: 300_000 })]), 1_000_000);
    assert.equal(
        forecastOf([cost(300_000, { estimatedCents: 250_000 }), cost(7000, { estimatedCents: 0 })]),
        1_057_000,
    );
    assert.equal(forecastOf([cost(300_000), order(900_000)]), 1_200_000);
    assert.equal(forecastOf([cost(300_000), order(100_000)], { status: 'completed', completedOn: TODAY }), 400_000);
});

test('the early notice starts above 102% of the budget, or under the minimum margin', () => {
    const overrunBy = (cents) => [cost(cents, { estimatedCents: 0 })];
    assert.equal(economicWith(overrunBy(20_000)).earlyNotice, false);
    assert.equal(economicWith(overrunBy(20_001)).earlyNotice, true);
    assert.equal(economicWith([], { budgetCents: 900_000, revenueCents: 1_000_000 }).earlyNotice, false);
    assert.equal(economicWith([], { budgetCents: 900_001, revenueCents: 1_000_000 }).earlyNotice, true);
});

test('a ratio without a divisor is null', () => {
    assertFigures(economicWith([], { budgetCents: 0, revenueCents: 0 }), {
        marginPct: null,
        budgetUsedPct: null,
        forecastMarginPct: null,
        costPerformance: null,
        estimateCoveragePct: null,
    });
    assert.equal(economicWith([cost(100, { credit: true })], { plannedUnits: 5 }).costPerformance, null);
});

test('it says how much has a real estimate, and when hours have no labour cost', () => {
    const log = { kind: 'log', date: TODAY, units: 1, hours: 8 };
    const entries = [cost(500, { estimatedCents: 400 }), cost(300), cost(200, { estimatedCents: 0 }), order(900), log];
    assertFigures(economicWith(entries), {
        estimateCoveragePct: 50,
        unquotedCents: 300,
        unforeseenCents: 200,
        labourMissing: true,
    });
    assert.equal(economicWith([log, cost(100, { category: 'labour' })]).labourMissing, false);
});

test('the margin chart spans billed lines and the project so far, but no order', () => {
    const monthsOf = (entries, today) =>
        dashboardWith(entries, { dueDate: '2027-05-31' }, today).charts.margin.map(({ month }) => month);
    assert.deepEqual(monthsOf([], '2027-01-15'), ['2027-03']);
    assert.deepEqual(monthsOf([], '2028-01-15'), ['2027-03', '2027-04', '2027-05']);
    assert.deepEqual(monthsOf([cost(1, { date: '2027-02-20' }), cost(1, { date: '2027-04-02' })], TODAY), [
        '2027-02',
        '2027-03',
        '2027-04',
    ]);
    assert.deepEqual(monthsOf([{ ...order(1), date: '2027-05-02' }], TODAY), ['2027-03']);
});

test('hours are compared with the plan only from a fifth of the units, and rounded once', () => {
    const plan = { hourlyCostCents: 1001, plannedUnits: 10, plannedHours: 10 };
    const hoursWith = (units, hours, fields) => {
        const half = { kind: 'log', date: TODAY, hours: hours / 2 };
        const { hoursCostCents, varianceCents } = economicWith([{ ...half, units }, half], { ...plan, ...fields });
        return [hoursCostCents, varianceCents];
    };
    assert.deepEqual(hoursWith(1, 1), [1001, 0]);
    assert.deepEqual(hoursWith(1, 12), [12_012, 2002]);
    assert.deepEqual(hoursWith(2, 1), [1001, -1001]);
    assert.deepEqual(hoursWith(99, 12), [12_012, 2002]);
    assert.deepEqual(hoursWith(5, 12, { plannedHours: 0 }), [12_012, 0]);
    assert.deepEqual(hoursWith(5, 12, { hourlyCostCents: null }), [0, 0]);
});

test('the causes of a saving start from the largest saving', () => {
    const costs = [cost(650_000), cost(310_000, { category: 'labour' })];
    const categoryBudgets = { material: 690_000, labour: 300_000, other: 10_000 };
    const { causes } = economicWith(costs, { categoryBudgets, status: 'completed', completedOn: TODAY });
    assert.deepEqual(
        causes.map(({ cents }) => cents),
        [-40_000, -10_000, 10_000],
    );
});

test('a category’s quote holds only what somebody entered', () => {
    const [material] = economicWith([cost(500, { estimatedCents: 400 }), cost(300), order(900)]).byCategory;
    assertFigures(material, { quotedCents: 400, withoutQuoteCents: 1200, budgetCents: null, forecastCostCents: null });
});

const amount = fc.integer({ min: 1, max: 5_000_000 });
const anyDate = fc.nat(70).map((offset) => addDays('2027-02-01', offset));
const anyParent = fc.oneof(
    fc.record({ actualCents: amount, estimatedCents: fc.oneof(amount, fc.constantFrom(null, 0)) }),
    fc.record({ actualCents: fc.constant(0), estimatedCents: amount, quotedCents: fc.option(amount) }),
);
const anyLinked = fc.record({ actualCents: amount, credit: fc.boolean(), date: anyDate });

const anyPurchase = fc
    .tuple(
        fc.uuid(),
        anyParent,
        anyDate,
        fc.constantFrom(...COST_CATEGORIES),
        fc.array(anyLinked, { maxLength: 3 }),
        fc.boolean(),
    )
    .map(([id, parent, date, category, linked, isClosed]) => [
        cost(0, { ...parent, id, date, category }),
        ...linked
            .filter(({ credit }) => credit || parent.actualCents === 0)
            .map((line, index) =>
                cost(0, {
                    ...line,
                    id: id + index,
                    parentId: id,
                    category,
                    final: isClosed && !line.credit && index === 0,
                }),
            ),
    ]);
const anyLog = fc.record({
    kind: fc.constant('log'),
    date: anyDate,
    units: fc.nat(9),
    hours: fc.nat(24),
    people: fc.constant(3),
});
const anyEntries = fc.array(fc.oneof(anyPurchase, anyLog), { maxLength: 8 }).map((groups) => groups.flat());

const anyPlan = fc.record({
    hourlyCostCents: fc.option(fc.nat(5000)),
    plannedUnits: fc.nat(60),
    plannedHours: fc.nat(900),
    categoryBudgets: fc.constantFrom(null, { material: 700_000, labour: 300_000 }),
});

test('tile, categories, causes, chart and the form’s preview agree with the formulas, to the cent', () => {
    fc.assert(
        fc.property(anyPlan, anyEntries, anyEntries, anyEntries, (plan, kept, removed, added) => {
            const project = projectWith(plan);
            const { kpis, charts } = dashboardWith([...kept, ...added], plan);
            const { trend, forecastTrend, ...economic } = kpis.economic;
            assertFigures(economic, figuresByTheBook(project, [...kept, ...added], { logsUpTo: TODAY }));
            assert.equal(sumOf(economic.causes, ({ cents }) => -cents) + 0, economic.gapCents);
            if (plan.categoryBudgets) {
                assert.equal(
                    sumOf(economic.byCategory, (row) => row.forecastCostCents),
                    economic.forecastCostCents,
                );
            }
            assertFigures(charts.margin.at(-1), {
                plannedCents: economic.marginCents + economic.varianceCents,
                actualCents: economic.marginCents,
                forecastCents: economic.forecastMarginCents,
            });
            const before = { ...dashboardWith([...kept, ...removed], plan), project };
            assert.deepEqual(economicAfter(before, { added, removed }), economic);
        }),
        SEEDED,
    );
});

test('taking entries out of a day, in any order, leaves no trace', () => {
    fc.assert(
        fc.property(anyEntries.map(withShares), (entries) => {
            assert.deepEqual(
                entries.reduce(dayWithout, entries.reduceRight(dayWith, emptyDay(TODAY))),
                emptyDay(TODAY),
            );
        }),
        SEEDED,
    );
});
