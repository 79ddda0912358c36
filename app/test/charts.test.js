import { addDays, addMonths } from '../../domain/dates';
import { cashChartOf, MARGIN_CHARTS } from '../src/wording/charts';
import { AXIS_FONT_SIZE, chartGeometryOf } from '../src/utils/chartGeometry';

const SIZE = { width: 294, height: 200 };

const chartOf = (actuals, view = 'booked') =>
    MARGIN_CHARTS[view](
        actuals.map((actualCents, index) => ({
            month: addMonths('2027-03', index),
            ...{ plannedCents: actualCents && actualCents + 5000, actualCents },
            ...{ targetCents: 400_000, forecastCents: actualCents - 1_100_000 },
        })),
    );

const CHARTS = {
    'no figures at all': chartOf([0]),
    'one month': chartOf([1_400_000]),
    '36 months': chartOf(Array.from({ length: 36 }, (_, month) => 90_000_000 - month * 2_000_000)),
    'a negative margin': chartOf([500_000, -250_000, -1_300_000]),
    'a fading forecast': chartOf([1_400_000, 900_000], 'forecast'),
    'the largest amounts': chartOf([99_999_999_999, -99_999_999_999]),
    'an overdrawn cash balance': cashChartOf([{ weekStart: '2027-03-01', balanceCents: -1 }]),
};

test.each(Object.entries(CHARTS))(
    'a chart with %s stays inside its plot, with a zero line and labels apart',
    (_, chart) => {
        const { plot, ticks, labels, lines, indexAt } = chartGeometryOf(chart, SIZE);
        const places = lines.flatMap((line) => line.places);
        for (const { y } of [...places, ...ticks]) {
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
        'Margine mese per mese. marzo 2027: Pianificato € 14.050,00, Effettivo € 14.000,00',
    );
    expect(CHARTS['a fading forecast'].summary).toMatch(
        /aprile 2027: Obiettivo € 4\.000,00, Previsto a finire -€ 2\.000,00$/,
    );
});

test('the cash chart’s labels never touch, however many weeks it has', () => {
    for (const width of [260, 294, 330, 640]) {
        for (let weeks = 2; weeks <= 160; weeks++) {
            const series = Array.from({ length: weeks }, (_, week) => ({
                weekStart: addDays('2027-01-04', 7 * week),
                balanceCents: 1_250_000,
            }));
            const { labels } = chartGeometryOf(cashChartOf(series), { width, height: 200 });
            const gaps = labels.slice(1).map(({ x }, index) => x - labels[index].x);
            expect(Math.min(...gaps)).toBeGreaterThan(labels[0].label.length * AXIS_FONT_SIZE * 0.6);
        }
    }
});
