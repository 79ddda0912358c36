// The four plain KPIs in words. Shared by the tiles, their detail screens and the report.
import { NO_VALUE, showDuration, showEuro, showNumber, showPercent, withSign } from '../../../domain/display';
import { t } from '../locales';

const days = (count) => t('kpi.days', { count });

const timeText = ({ timePct, plannedDays, elapsedDays, daysLeft, progressPct, delayDays }) => ({
    value: showPercent(timePct),
    caption: delayDays > 0 ? t('kpi.late', { count: delayDays }) : t('kpi.elapsed', { elapsedDays, plannedDays }),
    facts: [
        [t('kpi.plannedDays'), days(plannedDays)],
        [t('kpi.elapsedDays'), days(elapsedDays)],
        [t('kpi.daysLeft'), days(daysLeft)],
        [t('kpi.progress'), showPercent(progressPct), progressPct === null && t('kpi.noPlannedUnits')],
        [
            t('kpi.delay'),
            delayDays === null ? NO_VALUE : days(delayDays),
            delayDays === null && t('kpi.noPlannedUnits'),
        ],
    ],
});

const productivityText = ({ units, hours, unitsPerHour, indexPct }) => {
    const whyNoIndex = indexPct === null && t(unitsPerHour === null ? 'kpi.noHours' : 'kpi.noPlan');
    return {
        value: showPercent(indexPct, 90),
        caption: whyNoIndex || t('kpi.rate', { rate: showNumber(unitsPerHour, 2) }),
        facts: [
            [t('kpi.units'), showNumber(units)],
            [t('kpi.hours'), showDuration(hours)],
            [t('kpi.unitsPerHour'), showNumber(unitsPerHour, 2), unitsPerHour === null && t('kpi.noHours')],
        ],
    };
};

const safetyText = ({ index }) => ({ value: showNumber(index), caption: t('kpi.safetyCaption'), facts: [] });

const cashText = ({ inCents, outCents, balanceCents }) => ({
    value: showEuro(balanceCents),
    caption: t('kpi.cashCaption'),
    facts: [
        [t('kpi.cashIn'), showEuro(inCents)],
        [t('kpi.cashOut'), showEuro(outCents)],
    ],
});

const TEXTS = { time: timeText, productivity: productivityText, safety: safetyText, cash: cashText };

export const PLAIN_KPIS = Object.keys(TEXTS);

/** `{ value, caption, facts }`, where a fact is `[label, value, why it has no value]`. */
export const kpiTextOf = (name, kpi) => TEXTS[name](kpi);

const showPoints = (points) => t('entries.points', { points: showNumber(points, 1) });

/** `{ sign, text }`. A change too small to show is none. */
export const trendTextOf = (name, trend) => {
    const sign = Math.sign(Number(trend.toFixed(1))) || 0;
    const change = withSign(trend, name === 'economic' || name === 'cash' ? showEuro : showPoints);
    return { sign, text: sign === 0 ? t('kpi.steady') : t('kpi.trend', { change }) };
};
