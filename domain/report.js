import { dashboardOf } from './dashboard.js';
import { earlierOf } from './dates.js';
import { marginGuidesOf } from './series.js';
import { daysUpTo } from './totals.js';
import { KPI_NAMES, REPORT_SECTIONS } from './vocabulary.js';

export const AUDIENCE_SECTIONS = { internal: REPORT_SECTIONS, client: ['time', 'safety'] };

const MONEY_SECTIONS = ['economic', 'cash', 'marginChart', 'cashChart', 'costTable'];

export const showsMoney = (sections) => sections.some((section) => MONEY_SECTIONS.includes(section));

const HEADING_FIELDS = ['id', 'name', 'client', 'category', 'siteType', 'startDate', 'installStartDate', 'dueDate'];

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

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
        },
        kpis: pick(kpis, KPI_NAMES.filter(has)),
        charts: {
            ...(has('marginChart') && { margin: charts.margin, marginGuides: marginGuidesOf(kpis.economic) }),
            ...(has('cashChart') && { cash: charts.cash }),
        },
    };
};
