import { dashboardOf } from './dashboard.js';
import { earlierOf } from './dates.js';
import { isCompletedBy } from './kpis/time.js';
import { marginGuidesOf } from './series.js';
import { daysUpTo } from './totals.js';
import { KPI_NAMES, REPORT_SECTIONS } from './vocabulary.js';

export const AUDIENCE_SECTIONS = { internal: REPORT_SECTIONS, client: ['time', 'safety'] };

const MONEY_SECTIONS = ['economic', 'cash', 'marginChart', 'cashChart', 'costTable'];

export const moneySectionsOf = (sections) => MONEY_SECTIONS.filter((section) => sections.includes(section));

/** An export does not record whom it was for, so whatever goes beyond the client's sections counts as internal. */
export const audienceOf = (sections) =>
    sections.every((section) => AUDIENCE_SECTIONS.client.includes(section)) ? 'client' : 'internal';

const HEADING_FIELDS = ['id', 'name', 'client', 'category', 'siteType', 'startDate', 'installStartDate', 'dueDate'];

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

// What the Economic figures are measured against.
const economicPlanOf = (project, asOf) => ({
    ...pick(project, ['revenueCents', 'budgetCents']),
    thresholds: pick(project.thresholds, ['budgetPct', 'marginMinPct']),
    completedOn: isCompletedBy(project, asOf) ? project.completedOn : null,
});

/** The figures as of the period's end. Whatever belongs to a section that is off is left out altogether. */
export const reportOf = ({ project, days, today, periodTo, sections }) => {
    const asOf = earlierOf(periodTo, today);
    const { kpis, charts } = dashboardOf({ project, days: asOf < today ? daysUpTo(days, asOf) : days, today: asOf });
    const has = (section) => sections.includes(section);
    return {
        asOf,
        project: {
            ...pick(project, HEADING_FIELDS),
            ...((has('time') || has('productivity')) && { plannedUnits: project.plannedUnits }),
            ...(has('productivity') && { plannedHours: project.plannedHours }),
            ...(has('economic') && economicPlanOf(project, asOf)),
        },
        ...(has('economic') && { progressPct: kpis.time.progressPct }),
        kpis: pick(kpis, KPI_NAMES.filter(has)),
        charts: {
            ...(has('marginChart') && { margin: charts.margin, marginGuides: marginGuidesOf(kpis.economic) }),
            ...(has('cashChart') && { cash: charts.cash }),
        },
    };
};
