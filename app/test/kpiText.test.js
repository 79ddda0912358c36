import { kpiTextOf, trendTextOf } from '../src/wording/kpis';

test('a change too small to show has no direction', () => {
    expect([0, 0.04, -0.04].map((trend) => trendTextOf('time', trend))).toEqual(
        Array(3).fill({ sign: 0, text: 'Stabile in 7 gg' }),
    );
    expect(trendTextOf('cash', -1).sign).toBe(-1);
});

test('the time tile says that its figure is elapsed time, late or not', () => {
    const time = { timePct: 40, plannedDays: 10, elapsedDays: 4, daysLeft: 5, progressPct: 10 };
    for (const delayDays of [0, 3])
        expect(kpiTextOf('time', { ...time, delayDays }).caption).toMatch(/^Tempo trascorso/);
});

test('hours read as a duration', () => {
    const hoursOf = (hours) => kpiTextOf('productivity', { units: 1, hours, unitsPerHour: 1, indexPct: 1 }).facts[1][1];
    expect([1439 + 1 / 3, 1439.5, 8].map(hoursOf)).toEqual(['1.439 h 20 min', '1.439,5 h', '8 h']);
});
