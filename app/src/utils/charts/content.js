// What each chart shows: its points, lines and guides, their words, and the theme colour of each.
import { showDate, showEuro, showMonth, showMonthBriefly } from '../../../../domain/display';
import { t } from '../../locales';
import { varianceText } from '../economicText';

const WEEKS_WITHOUT_YEAR = 40;

const withSummary = (title, chart) => {
    const valuesAt = (index) => chart.lines.map(({ name, values }) => `${name} ${showEuro(values[index])}`).join(', ');
    const spokenPoints = chart.points.map(({ title: when }, index) => `${when}: ${valuesAt(index)}`);
    const spokenGuides = chart.guides.map(({ name, value }) => `${name} ${showEuro(value)}`);
    return { ...chart, title, summary: [title, ...spokenPoints, ...spokenGuides].join('. ') };
};

export const marginChartOf = (series, { targetCents, forecastCents }) =>
    withSummary(t('charts.margin'), {
        points: series.map(({ month, plannedCents, actualCents }) => ({
            label: showMonthBriefly(month),
            title: showMonth(month),
            note: varianceText(plannedCents - actualCents),
        })),
        lines: [
            {
                name: t('charts.planned'),
                color: 'outline',
                thickness: 2,
                values: series.map((point) => point.plannedCents),
            },
            {
                name: t('charts.actual'),
                color: 'primaryFill',
                thickness: 3,
                values: series.map((point) => point.actualCents),
            },
        ],
        guides: [
            { name: t('charts.target'), color: 'goodFill', dash: '7 5', value: targetCents },
            { name: t('charts.forecast'), color: 'warnFill', dash: '2 4', value: forecastCents },
        ],
    });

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
        guides: [],
    });
