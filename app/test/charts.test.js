import { addMonths } from '../../domain/dates';
import { cashChartOf, marginChartOf } from '../src/utils/charts/content';
import { chartGeometryOf } from '../src/utils/charts/geometry';

const SIZE = { width: 294, height: 200 };

const chartOf = (actuals, guides = { targetCents: 400_000, forecastCents: 300_000 }) =>
    marginChartOf(
        actuals.map((actualCents, index) => ({
            month: addMonths('2027-03', index),
            plannedCents: actualCents + 5000,
            actualCents,
        })),
        guides,
    );

const CHARTS = {
    'no figures at all': marginChartOf([{ month: '2027-03', plannedCents: 0, actualCents: 0 }], {
        targetCents: 0,
        forecastCents: 0,
    }),
    'one month': chartOf([1_400_000]),
    '36 months': chartOf(Array.from({ length: 36 }, (_, month) => 90_000_000 - month * 2_000_000)),
    'a negative margin': chartOf([500_000, -250_000, -1_300_000], { targetCents: 100_000, forecastCents: -1_500_000 }),
    'the largest amounts': chartOf([99_999_999_999, -99_999_999_999]),
    'an overdrawn cash balance': cashChartOf([{ weekStart: '2027-03-01', balanceCents: -1 }]),
};

test.each(Object.entries(CHARTS))(
    'a chart with %s stays inside its plot, with a zero line and labels apart',
    (_, chart) => {
        const { plot, ticks, labels, lines, guides, indexAt } = chartGeometryOf(chart, SIZE);
        const places = lines.flatMap((line) => line.places);
        for (const { y } of [...places, ...guides, ...ticks]) {
            expect(y).toBeGreaterThanOrEqual(plot.top);
            expect(y).toBeLessThanOrEqual(plot.bottom);
        }
        expect(lines[0].places.map(({ x }) => indexAt(x))).toEqual(chart.points.map((__, index) => index));
        expect(ticks.filter((tick) => tick.isZero).map((tick) => tick.label)).toEqual(['€ 0']);
        expect(new Set(ticks.map((tick) => tick.label)).size).toBe(ticks.length);
        expect(labels.at(-1).label).toBe(chart.points.at(-1).label);
        labels.slice(1).forEach(({ x }, index) => expect(x - labels[index].x).toBeGreaterThan(36));
    },
);

test('a loss is drawn under the zero line', () => {
    const { ticks, lines } = chartGeometryOf(CHARTS['a negative margin'], SIZE);
    const zero = ticks.find((tick) => tick.isZero).y;
    expect(lines[1].places.map(({ y }) => y > zero)).toEqual([false, true, true]);
});

test('the text alternative reads out every figure', () => {
    expect(CHARTS['one month'].summary).toBe(
        'Margine mese per mese. marzo 2027: Da preventivo € 14.050,00, Effettivo € 14.000,00. Obiettivo € 4.000,00. Previsto a finire € 3.000,00',
    );
});
