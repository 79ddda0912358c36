import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { planAlerts } from '../alerts/plan.js';
import { cost, daysFrom, projectWith, SEEDED } from './support.js';

const START = '2027-03-01T08:00:00.000Z';
const LONG = { dueDate: '2027-12-31' };

const planFor = (entries, fields, { at = START, unresolved = [] } = {}) =>
    planAlerts({
        project: projectWith({ ...LONG, ...fields }),
        days: daysFrom(entries),
        today: at.slice(0, 10),
        now: new Date(at),
        unresolved,
    });

const alertOf = (kind, ...args) => planFor(...args).open.find((alert) => alert.kind === kind);

test('budget alerts start exactly at their thresholds and quote the figures', () => {
    const budgetAlert = (cents, fields) => {
        const alert = alertOf('budget', [cost(cents)], fields);
        return alert && `${alert.severity}: ${alert.message.split('. Voce')[0]}`;
    };
    assert.equal(budgetAlert(899_999), undefined);
    assert.equal(budgetAlert(900_000), 'warning: Budget usato al 90%: restano € 1.000,00');
    assert.equal(budgetAlert(999_600), 'warning: Budget usato al 99,96%: restano € 4,00');
    assert.equal(budgetAlert(1_000_000), 'critical: Budget raggiunto (100%)');
    assert.equal(budgetAlert(1_010_000), 'critical: Budget superato di € 100,00 (101%)');
    assert.equal(budgetAlert(1, { budgetCents: 0 }), 'critical: Budget superato di € 0,01');
    assert.match(budgetAlert(720_000, { thresholds: { budgetPct: 80 } }), /^warning/);
    assert.equal(alertOf('budget', [], { budgetCents: 0 }), undefined);
});

test('a budget alert names the category that overspent most', () => {
    const alert = alertOf('budget', [
        cost(800_000, { estimatedCents: 790_000 }),
        cost(150_000, { category: 'labour', estimatedCents: 100_000 }),
    ]);
    assert.equal(alert.category, 'labour');
    assert.match(alert.message, /Manodopera, € 500,00 oltre il previsto$/);
});

test('without any estimate it names the largest category, or the one furthest over its own budget', () => {
    const costs = [cost(800_000), cost(150_000, { category: 'labour' })];
    assert.match(alertOf('budget', costs).message, /Voce più pesante: Materiali, € 8\.000,00$/);
    const categoryBudgets = { material: 900_000, labour: 100_000 };
    assert.match(alertOf('budget', costs, { categoryBudgets }).message, /Manodopera, € 500,00 oltre il suo budget$/);
});

test('the forecast alert follows the early notice while something is left to spend, and a loss is critical', () => {
    const ordering = (estimatedCents, fields) => alertOf('forecast', [cost(0, { estimatedCents })], fields);
    const severities = [1_020_000, 1_020_001, 1_400_000, 1_400_001].map((cents) => ordering(cents)?.severity);
    assert.deepEqual(severities, [undefined, 'warning', 'warning', 'critical']);
    assert.equal(ordering(1_100_000, { thresholds: { budgetPct: 110 } }), undefined);
    assert.equal(alertOf('forecast', [cost(1_100_000)]), undefined);
    assert.equal(
        ordering(1_500_000).message,
        'Di questo passo supererai il budget di € 5.000,00 e chiuderai in perdita di € 1.000,00. ' +
            'Causa principale: Materiali, speso e ordinato oltre il budget (+€ 5.000,00)',
    );
    assert.match(
        ordering(1, { revenueCents: 1_100_000 }).message,
        /\(9,1%\), sotto il minimo \(10%\)\. .* budget è troppo alto/,
    );
});

test('margin, safety and cash alerts start just under their minimum', () => {
    const date = '2027-03-01';
    const injuries = Array(2).fill({ kind: 'safety', date, type: 'minor' });
    assert.equal(alertOf('margin', [cost(1_260_000)]), undefined);
    assert.match(
        alertOf('margin', [cost(1_260_001)]).message,
        /^Margine a € 1\.399,99 \(9,99%\), sotto il minimo \(10%\)/,
    );
    assert.equal(alertOf('safety', injuries), undefined);
    assert.match(
        alertOf('safety', [...injuries, { kind: 'safety', date, type: 'near_miss' }]).message,
        /a 78, sotto il minimo di 80/,
    );
    assert.equal(alertOf('cash', []), undefined);
    assert.match(alertOf('cash', [{ kind: 'cash', date, direction: 'out', amountCents: 1 }]).message, /-€ 0,01/);
});

test('deadline and delay alerts follow the calendar, until the project is completed', () => {
    const kindsOn = (day, units, fields) =>
        planFor(
            [{ kind: 'log', date: '2027-03-01', units, hours: 8 }],
            { dueDate: '2027-03-12', ...fields },
            { at: `${day}T08:00:00Z` },
        ).open.map((alert) => alert.kind);
    assert.deepEqual(kindsOn('2027-03-04', 0), []);
    assert.deepEqual(kindsOn('2027-03-05', 0), ['deadline']);
    assert.deepEqual(kindsOn('2027-03-05', 9, { plannedUnits: 10 }), []);
    assert.deepEqual(kindsOn('2027-03-20', 8, { plannedUnits: 10 }), ['deadline', 'delay']);
    assert.deepEqual(kindsOn('2027-03-20', 8, { plannedUnits: 10, thresholds: { delayDays: 7 } }), ['deadline']);
    assert.deepEqual(
        kindsOn('2027-03-20', 8, { plannedUnits: 10, status: 'completed', completedOn: '2027-03-19' }),
        [],
    );
});

test('a warning turns critical after more than 7 days, and the clock outlives a change of severity', () => {
    const entries = [cost(950_000)];
    const unresolved = planFor([cost(1_010_000)]).open;
    const [fallback] = planFor(entries, {}, { unresolved, at: '2027-03-03T08:00:00.000Z' }).open;
    assert.deepEqual([fallback.severity, fallback.since], ['warning', START]);

    assert.deepEqual(planFor(entries, {}, { unresolved: [fallback], at: '2027-03-08T08:00:00.000Z' }).open, []);
    const { open, resolve, health } = planFor(entries, {}, { unresolved: [fallback], at: '2027-03-08T08:00:00.001Z' });
    assert.deepEqual([resolve, health], [[{ ...fallback, resolution: 'worsened' }], 'critical']);
    assert.match(open[0].message, /più di 7 giorni/);
});

test('after a plan is applied nothing is left to do, and archiving resolves everything', () => {
    fc.assert(
        fc.property(fc.nat(2_000_000), fc.nat(2_000_000), (before, after) => {
            const earlier = planFor([cost(before + 1)]).open.map((alert) => ({ ...alert, id: alert.kind }));
            const entries = [cost(after + 1)];
            const plan = planFor(entries, {}, { unresolved: earlier });
            const kept = earlier.filter((alert) => !plan.resolve.some(({ id }) => id === alert.id));
            const unresolved = [
                ...kept.map((alert) => ({ ...alert, ...plan.revise.find(({ id }) => id === alert.id) })),
                ...plan.open,
            ];
            assert.equal(new Set(unresolved.map((alert) => alert.kind)).size, plan.alertCount);
            const { open, resolve, revise } = planFor(entries, {}, { unresolved });
            assert.deepEqual([open, resolve, revise], [[], [], []]);
            assert.deepEqual(
                planFor(entries, { status: 'archived' }, { unresolved }).resolve.length,
                unresolved.length,
            );
        }),
        SEEDED,
    );
});
