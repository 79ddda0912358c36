import { showDate, showEuro, showPercent } from '../../../domain/display';
import { KPI_NAMES } from '../../../domain/vocabulary';
import { t } from '../locales';
import { kpiTextOf, PLAIN_KPIS } from '../wording/kpis';
import { html } from './html';
import { bar, fact, note, section, tile } from './parts';
import { column, table } from './table';

// The app says "a oggi", which is wrong on paper: here the figures name their day.
const headlineOf = (name, { kpis, asOf }) => {
    const date = showDate(asOf);
    if (name === 'economic') {
        const caption = t(kpis.economic.perUnit ? 'economic.finalMargin' : 'economic.forecastMargin');
        return { value: showEuro(kpis.economic.forecastMarginCents), caption };
    }
    return { ...kpiTextOf(name, kpis[name]), ...(name === 'cash' && { caption: t('report.balanceAt', { date }) }) };
};

export const kpiTiles = (report) => {
    const names = KPI_NAMES.filter((name) => report.kpis[name]);
    const tiles = names.map((name) => tile({ label: t(`kpi.names.${name}`), ...headlineOf(name, report) }));
    // Without the money, what a reader looks for first is how far the fitting has come.
    const progressPct = report.kpis.economic ? null : (report.kpis.time?.progressPct ?? null);
    const progress =
        progressPct !== null &&
        tile({
            label: t('kpi.progress'),
            value: showPercent(progressPct),
            caption: t('report.ofUnits', { count: report.project.plannedUnits }),
            tone: 'primary',
        });
    return tiles.length > 0 && section(null, html`<div class="row fitted">${progress}${tiles}</div>`);
};

const gauge = (label, pct, value = showPercent(pct)) =>
    pct !== null &&
    html`<div>
        <div class="spread">${label}<b>${value}</b></div>
        ${bar([{ pct, color: 'primaryFill' }])}
    </div>`;

const GAUGES = {
    time: ({ timePct, progressPct }) => [gauge(t('report.timeUsed'), timePct), gauge(t('kpi.progress'), progressPct)],
    safety: ({ index }) => gauge(t('kpi.safetyCaption'), index, index),
};

const detailOf = (name, report) => {
    const kpi = report.kpis[name];
    const { facts, value, caption } = headlineOf(name, report);
    const rows = name === 'cash' ? [...facts, [caption, value]] : facts;
    const words = html`<div class="stack">${GAUGES[name]?.(kpi)}${note(t(`kpi.how.${name}`))}</div>`;
    const figures = rows.map(([label, figure, reason]) => fact({ label, value: figure, caption: reason }));
    return section(
        t(`kpi.names.${name}`),
        html`<div class="row loose">${figures.length > 0 && html`<div>${figures}</div>`}${words}</div>`,
    );
};

export const kpiDetails = (report) =>
    PLAIN_KPIS.filter((name) => report.kpis[name]).map((name) => detailOf(name, report));

// The index forgets what is older than 90 days, and the period may be longer.
export const safetyEventsTable = ({ safetyEvents }) =>
    safetyEvents.length === 0
        ? section(t('report.safetyEvents'), html`<p>${t('report.noSafetyEvents')}</p>`)
        : table({
              title: t('report.safetyEvents'),
              columns: [column('date'), column('event', 'wide')],
              rows: safetyEvents.map(({ date, type }) => ({ cells: [showDate(date), t(`safetyTypes.${type}`)] })),
          });
