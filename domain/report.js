import { CHANGE_FIELDS, originalContractOf } from './changeOrders.js';
import { dashboardOf } from './dashboard.js';
import { earlierOf, laterOf } from './dates.js';
import { entryDateRangeOf, isUpcoming } from './entries.js';
import { historyAsOf } from './history.js';
import { isCompletedBy } from './kpis/time.js';
import { pick } from './records.js';
import { KPI_NAMES, REPORT_SECTIONS } from './vocabulary.js';

export const AUDIENCE_SECTIONS = { internal: REPORT_SECTIONS, client: ['time', 'safety'] };

const MONEY_SECTIONS = ['economic', 'cash', 'marginChart', 'cashChart', 'costTable'];

export const moneySectionsOf = (sections) => MONEY_SECTIONS.filter((section) => sections.includes(section));

/** For an export that does not say whom it is for: whatever goes beyond the client's sections counts as internal. */
export const presumedAudienceOf = (sections) =>
    sections.every((section) => AUDIENCE_SECTIONS.client.includes(section)) ? 'client' : 'internal';

/** The dates that a report can say something about: those open to entries, those that have some, and an overdue job's. */
export const reportSpanOf = ({ project, days, today }) => {
    const { from, to } = entryDateRangeOf(project);
    const dates = [from, to, project.completedOn ?? today, days[0]?.date, days.at(-1)?.date].filter(Boolean);
    return { from: dates.reduce(earlierOf), to: dates.reduce(laterOf) };
};

const safetyEventsOf = ({ days, today }, { periodFrom, periodTo }) =>
    days
        .filter(({ date }) => date >= periodFrom && date <= periodTo)
        .flatMap(({ date, safety }) => safety.map(([, type]) => ({ date, type })))
        .filter((event) => !isUpcoming({ kind: 'safety', ...event }, today));

const HEADING_FIELDS = ['id', 'name', 'client', 'category', 'siteType', 'startDate', 'installStartDate', 'dueDate'];

// What the Economic figures are measured against.
const economicPlanOf = (project, asOf) => ({
    ...pick(project, ['revenueCents', 'budgetCents', 'categoryBudgets', 'hourlyCostCents']),
    thresholds: pick(project.thresholds, ['budgetPct', 'marginMinPct']),
    completedOn: isCompletedBy(project, asOf) ? project.completedOn : null,
});

/** The figures as of the period's end. Whatever belongs to a section that is off is left out altogether. */
export const reportOf = (history, { periodFrom, periodTo, sections }) => {
    const past = historyAsOf(history, periodTo);
    const { project, changes, today: asOf } = past;
    const { kpis, charts } = dashboardOf(past);
    const has = (section) => sections.includes(section);
    return {
        asOf,
        project: {
            ...pick(project, HEADING_FIELDS),
            ...((has('time') || has('productivity')) && { plannedUnits: project.plannedUnits }),
            ...(has('productivity') && { plannedHours: project.plannedHours }),
            ...(has('economic') && economicPlanOf(project, asOf)),
        },
        ...(has('economic') && {
            progressPct: kpis.time.progressPct,
            originalContract: originalContractOf(project, changes),
            changeOrders: changes.map((change) => pick(change, ['id', ...CHANGE_FIELDS])),
        }),
        ...(has('safety') && { safetyEvents: safetyEventsOf(past, { periodFrom, periodTo }) }),
        kpis: pick(kpis, KPI_NAMES.filter(has)),
        charts: {
            ...(has('marginChart') && { margin: charts.margin }),
            ...(has('cashChart') && { cash: charts.cash }),
        },
    };
};
