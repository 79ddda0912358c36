import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { billOrder } from '../costLines.js';
import { cardFiguresOf, dashboardOf } from '../dashboard.js';
import { addDays } from '../dates.js';
import { figuresAfter, sumOfCosts } from '../kpis/economic.js';
import { dayWith, dayWithout, emptyDay } from '../totals.js';
import { COST_CATEGORIES } from '../vocabulary.js';
import { assertFigures, cost, daysFrom, projectWith, SEEDED } from './support.js';

const TODAY = '2027-03-10';

const dashboardWith = (entries, fields, today = TODAY) =>
    dashboardOf({ project: projectWith(fields), days: daysFrom(entries), today });

const economicWith = (entries, fields) => dashboardWith(entries, fields).kpis.economic;

const order = (estimatedCents) => cost(0, { estimatedCents });

test('a cost of 1.000 and a credit note of 200 make an actual cost of 800', () => {
    assertFigures(economicWith([cost(100_000), cost(20_000, { credit: true })]), {
        actualCents: 80_000,
        varianceCents: -20_000,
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

test('an invoice bills its order exactly once', () => {
    const ordered = { ...order(360_000), id: 'order', description: 'Opere murarie' };
    const deposit = billOrder(ordered, { id: 'deposit', date: TODAY, actualCents: 100_000, final: false });
    assert.deepEqual(sumOfCosts([deposit.billed, deposit.order]), {
        actualCents: 100_000,
        estimatedCents: 100_000,
        expectedCents: 260_000,
    });
    const balance = billOrder(deposit.order, { id: 'balance', date: TODAY, actualCents: 275_000, final: true });
    assert.deepEqual([balance.order, balance.billed.id], [null, 'order']);
    assert.deepEqual(sumOfCosts([deposit.billed, balance.billed]), {
        actualCents: 375_000,
        estimatedCents: 360_000,
        expectedCents: 0,
    });
    assert.throws(() => billOrder(ordered, { date: TODAY, actualCents: 360_000, final: false }), /Saldo/);
});

const amount = fc.integer({ min: 1, max: 5_000_000 });
const anyCost = fc
    .tuple(
        fc.oneof(
            fc.record({ actualCents: amount, estimatedCents: fc.oneof(amount, fc.constantFrom(null, 0)) }),
            fc.record({ actualCents: fc.constant(0), estimatedCents: amount }),
            fc.record({ actualCents: amount, credit: fc.constant(true) }),
        ),
        fc.constantFrom(...COST_CATEGORIES),
        fc.nat(70),
    )
    .map(([line, category, offset]) => cost(0, { ...line, category, date: addDays('2027-02-01', offset) }));

test('card, tile, categories, chart and the form’s preview agree to the cent', () => {
    fc.assert(
        fc.property(fc.array(anyCost), anyCost, anyCost, (costs, before, after) => {
            const project = projectWith();
            const {
                kpis: { economic },
                charts,
            } = dashboardWith([...costs, after]);
            const totals = sumOfCosts([...costs, after]);
            assertFigures(economic, totals);
            assert.equal(
                economic.byCategory.reduce((sum, row) => sum + row.varianceCents, 0),
                economic.varianceCents,
            );
            assert.equal(charts.margin.at(-1).actualCents, economic.marginCents);
            assert.equal(charts.margin.at(-1).plannedCents - economic.marginCents, economic.varianceCents);
            assert.equal(cardFiguresOf({ project, totals, today: TODAY }).marginPct, economic.marginPct);
            assertFigures(
                economic,
                figuresAfter(project, economicWith([...costs, before]), { added: [after], removed: [before] }, TODAY),
            );
        }),
        SEEDED,
    );
});

test('taking entries out of a day, in any order, leaves no trace', () => {
    fc.assert(
        fc.property(fc.array(anyCost), (costs) => {
            assert.deepEqual(costs.reduce(dayWithout, costs.reduceRight(dayWith, emptyDay(TODAY))), emptyDay(TODAY));
        }),
        SEEDED,
    );
});
