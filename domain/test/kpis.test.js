import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dashboardOf } from '../dashboard.js';
import { assertFigures, cost, daysFrom, projectWith } from './support.js';

const dashboardOn = (today, entries, fields) =>
    dashboardOf({ changes: [], project: projectWith(fields), days: daysFrom(entries), today });

const log = (date, units, hours = 8) => ({ kind: 'log', date, units, hours });
const event = (date, type) => ({ kind: 'safety', date, type });
const cash = (date, direction, amountCents) => ({ kind: 'cash', date, direction, amountCents });

test('time counts the days before today and stops at 100%', () => {
    const timeOn = (today) => dashboardOn(today, []).kpis.time;
    assertFigures(timeOn('2027-02-25'), {
        plannedDays: 10,
        elapsedDays: 0,
        timePct: 0,
        daysLeft: 11,
        progressPct: null,
        delayDays: null,
    });
    assertFigures(timeOn('2027-03-01'), { timePct: 0, daysLeft: 9 });
    assertFigures(timeOn('2027-03-08'), { timePct: 50, daysLeft: 4, trend: 50 });
    assertFigures(timeOn('2027-06-01'), { timePct: 100, daysLeft: 0 });
});

test('delay counts from the start of fitting, runs past the due date, and is exact', () => {
    const delayOn = (today, units, fields) =>
        dashboardOn(today, [log('2027-03-01', units)], { plannedUnits: 10, ...fields }).kpis.time.delayDays;
    assert.equal(delayOn('2027-03-05', 3), 1);
    assert.equal(delayOn('2027-03-11', 7), 1);
    assert.equal(delayOn('2027-03-05', 0, { installStartDate: '2027-03-08' }), 0);
    assert.equal(delayOn('2027-03-22', 9), 6);
    assert.equal(delayOn('2027-03-22', 12), 0);
});

test('a completed project’s time stops on its day of completion', () => {
    assertFigures(dashboardOn('2027-04-01', [], { status: 'completed', completedOn: '2027-03-08' }).kpis.time, {
        timePct: 50,
        daysLeft: 4,
    });
});

test('productivity needs hours, and its index a plan', () => {
    const plan = { plannedUnits: 10, plannedHours: 80 };
    const logs = [log('2027-03-01', 1, 7.1), log('2027-03-01', 2, 7.2), log('2027-03-09', 5)];
    assertFigures(dashboardOn('2027-03-02', [], plan).kpis.productivity, {
        unitsPerHour: null,
        indexPct: null,
        trend: null,
    });
    assertFigures(dashboardOn('2027-03-02', logs).kpis.productivity, { units: 3, hours: 14.3, indexPct: null });
    assertFigures(dashboardOn('2027-03-02', [log('2027-03-01', 3, 12)], plan).kpis.productivity, {
        unitsPerHour: 0.25,
        indexPct: 200,
    });
});

test('the safety index is clamped at each step over 90 days', () => {
    const indexOn = (today, ...events) => dashboardOn(today, events).kpis.safety.index;
    const [first, second] = ['2027-03-01', '2027-03-02'];
    assert.equal(indexOn(first, event(first, 'near_miss'), event(first, 'near_miss'), event(first, 'minor')), 86);
    assert.equal(indexOn(second, event(first, 'inspection_ok'), event(first, 'minor')), 90);
    assert.equal(indexOn(second, event(second, 'inspection_ok'), event(first, 'minor')), 92);
    assert.equal(indexOn(second, ...Array(5).fill(event(first, 'lost_time')), event(second, 'inspection_ok')), 2);
    assert.deepEqual(
        ['2027-05-29', '2027-05-30'].map((today) => indexOn(today, event(first, 'minor'))),
        [90, 100],
    );
});

test('costs and incidents count at once; work, cash and inspections from their date', () => {
    const date = '2027-03-10';
    const entries = [
        cost(500, { date }),
        event(date, 'minor'),
        event(date, 'inspection_ok'),
        log(date, 4),
        cash(date, 'in', 900),
    ];
    assertFigures(dashboardOn('2027-03-09', entries), {
        kpis: {
            economic: { actualCents: 500 },
            safety: { index: 90 },
            productivity: { units: 0 },
            cash: { balanceCents: 0 },
        },
        charts: { cash: [] },
    });
    assertFigures(dashboardOn(date, entries).kpis, {
        safety: { index: 92 },
        productivity: { units: 4 },
        cash: { balanceCents: 900 },
    });
});

test('the cash chart has every week, and trends look back 7 days', () => {
    const entries = [
        cash('2027-03-07', 'in', 1000),
        cash('2027-03-22', 'out', 1500),
        cost(300, { date: '2027-03-16' }),
        cost(50, { date: '2027-03-17' }),
    ];
    const { charts, kpis } = dashboardOn('2027-03-23', entries);
    assert.deepEqual(
        charts.cash.map(({ weekStart, balanceCents }) => [weekStart.slice(5), balanceCents]),
        [
            ['03-01', 1000],
            ['03-08', 1000],
            ['03-15', 1000],
            ['03-22', -500],
        ],
    );
    assert.deepEqual([kpis.cash.trend, kpis.economic.trend], [-1500, -50]);
});
