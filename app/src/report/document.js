// The report as one self-contained HTML page. The server sends only the sections asked for, and only those are drawn.
import { showDate, showInstant } from '../../../domain/display';
import { t } from '../locales';
import { joinDetails } from '../utils/details';
import { cashChartSection, marginChartSections } from './charts';
import { contractTable, editsTable } from './contract';
import { costTable, overrunsTable } from './costs';
import { categoryTable, causesSection, figuresSection, outcomeTable } from './economic';
import { html } from './html';
import { kpiDetails, kpiTiles, safetyEventsTable } from './kpis';
import { note } from './parts';
import { stylesOf } from './styles';

const NAME_IN_FILE_LENGTH = 60;

// With the longest names.
const HEADING_HEIGHT = 260;

export const rangeText = (from, to) => t('report.range', { from: showDate(from), to: showDate(to) });

const slugOf = (text) =>
    text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .slice(0, NAME_IN_FILE_LENGTH)
        .match(/[a-z0-9]+/gi)
        ?.join('-');

const headingOf = ({ teamName, project, periodFrom, periodTo, asOf, createdAt, createdByName }, stamp) => {
    const detail = (label, value) => html`<div>${note(label)}<b>${value}</b></div>`;
    const kind = [t(`projectCategories.${project.category}`), t(`siteTypes.${project.siteType}`)];
    return html`<header>
            <div class="spread">
                <b>${joinDetails([teamName, t('report.title')])}</b>${stamp && html`<b class="stamp">${stamp}</b>`}
            </div>
            <h1>${project.name}</h1>
            <p class="lead">${project.client && `${t('projectFields.client')}: ${project.client}`}</p>
            <div class="row fitted">
                ${detail(t('report.period'), rangeText(periodFrom, periodTo))}
                ${detail(t('report.asOf'), showDate(asOf))}
                ${detail(t('report.works'), rangeText(project.startDate, project.dueDate))}
                ${detail(t('projectFields.category'), joinDetails(kind))}
            </div>
        </header>
        <div class="aside">
            ${note(t('report.madeBy', { time: showInstant(createdAt), name: createdByName, app: t('common.appName') }))}
        </div>`;
};

const sectionsOf = (report) => {
    const { kpis, charts, costs, sections } = report;
    return [
        kpiTiles(report),
        kpis.economic && [
            figuresSection(report),
            causesSection(report),
            (kpis.economic.perUnit ? outcomeTable : categoryTable)(report),
            contractTable(report),
        ],
        charts.margin && marginChartSections(charts),
        kpis.economic && [costs && overrunsTable(report), editsTable(report)],
        kpiDetails(report),
        report.safetyEvents && safetyEventsTable(report),
        charts.cash && cashChartSection(charts),
        costs && costTable(report, sections.length === 1 ? HEADING_HEIGHT : 0),
    ];
};

/** `{ name, html }`: the name has no extension, and is safe in any file system and as a mail attachment. */
export const documentOf = (report, audience) => {
    const stamp = audience === 'client' ? '' : t('export.audiences.internal');
    const name = [t('report.fileName'), slugOf(report.project.name), report.periodFrom, report.periodTo, slugOf(stamp)]
        .filter(Boolean)
        .join('_');
    const page = html`<!DOCTYPE html>
        <html lang="it">
            <head>
                <meta charset="utf-8" />
                <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
                <title>${name}</title>
                ${stylesOf(stamp)}
            </head>
            <body>
                ${headingOf(report, stamp)} ${sectionsOf(report)}
            </body>
        </html>`;
    return { name, html: page.source };
};
