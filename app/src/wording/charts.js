// What each chart shows: its points and lines, their words, and the theme colour of each.
import { showDate, showEuro, showMonth, showMonthBriefly } from '../../../domain/display';
import { t } from '../locales';
import { signedText } from './money';

const WEEKS_WITHOUT_YEAR = 40;

const withSummary = (title, chart) => {
    const valuesAt = (index) => chart.lines.map(({ name, values }) => `${name} ${showEuro(values[index])}`).join(', ');
    const spokenPoints = chart.points.map(({ title: when }, index) => `${when}: ${valuesAt(index)}`);
    return { ...chart, title, summary: [title, ...spokenPoints].join('. ') };
};

const monthlyChartOf = (title, series, noteOf, lines) =>
    withSummary(title, {
        points: series.map((point) => ({
            label: showMonthBriefly(point.month),
            title: showMonth(point.month),
            note: noteOf(point),
        })),
        lines: lines.map(({ name, field, ...look }) => ({
            name: t(`charts.${name}`),
            values: series.map((point) => point[field]),
            ...look,
        })),
    });

/** The margin chart's two views, each `(series) => chart`. */
export const MARGIN_CHARTS = {
    booked: (series) =>
        monthlyChartOf(
            t('charts.margin'),
            series,
            (point) => signedText('economic.againstExpected', point.plannedCents - point.actualCents),
            [
                { name: 'planned', field: 'plannedCents', color: 'outline', thickness: 2 },
                { name: 'actual', field: 'actualCents', color: 'primaryFill', thickness: 3 },
            ],
        ),
    forecast: (series) =>
        monthlyChartOf(
            t('charts.forecastMargin'),
            // A dashboard cached by an earlier release has no forecast for its months.
            series.filter((point) => 'forecastCents' in point),
            (point) => signedText('economic.againstTarget', point.forecastCents - point.targetCents),
            [
                { name: 'target', field: 'targetCents', color: 'goodFill', thickness: 2, dash: '7 5' },
                { name: 'forecast', field: 'forecastCents', color: 'primaryFill', thickness: 3 },
            ],
        ),
};

export const cashChartOf = (series) =>
    withSummary(t('charts.cash'), {
        points: series.map(({ weekStart }) => ({
            label: series.length > WEEKS_WITHOUT_YEAR ? showDate(weekStart) : showDate(weekStart).slice(0, 5),
            title: t('charts.weekOf', { date: showDate(weekStart) }),
        })),
        lines: [
            {
                name: t('charts.balance'),
                color: 'primaryFill',
                thickness: 3,
                values: series.map((point) => point.balanceCents),
            },
        ],
    });
