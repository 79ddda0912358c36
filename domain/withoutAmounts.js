// What a member who may see no money is shown. Every list here names what stays, so whatever is added later stays out.
import { healthOf } from './alerts/health.js';
import { ENTRY_KINDS, KIND_RULES } from './entryKinds/index.js';
import { pick } from './records.js';

const PLAIN_KINDS = ENTRY_KINDS.filter((kind) => KIND_RULES[kind].holdsNoMoney);
const ALERT_KINDS = ['deadline', 'delay', 'safety'];
const KPI_NAMES = ['time', 'productivity', 'safety'];
const THRESHOLDS = ['delayDays', 'safetyMin'];
const PLAN_FIELDS = [
    ...['name', 'client', 'category', 'siteType', 'startDate', 'dueDate', 'installStartDate', 'entriesUntil'],
    ...['workDays', 'holidays', 'plannedUnits', 'plannedHours'],
];
const LIFE_FIELDS = ['id', 'teamId', 'status', 'completedOn', 'archivedOn', 'createdAt'];

const seesOneOf =
    (names) =>
    ({ seesAmounts = true }, name) =>
        seesAmounts || names.includes(name);

/** Each is `(member, name) => boolean`. A report's sections without money are its KPIs. */
export const [seesEntryKind, seesAlertKind, seesSection] = [PLAIN_KINDS, ALERT_KINDS, KPI_NAMES].map(seesOneOf);

export const entryWithoutAmounts = (entry) => (PLAIN_KINDS.includes(entry.kind) ? entry : null);

export const alertWithoutAmounts = (alert) => (ALERT_KINDS.includes(alert.kind) ? alert : null);

/** Also takes a project's card or outline. */
export const projectWithoutAmounts = (project) => {
    const openAlerts = project.openAlerts.filter(alertWithoutAmounts);
    return {
        ...pick(project, [...LIFE_FIELDS, ...PLAN_FIELDS, 'timePct']),
        thresholds: project.thresholds && pick(project.thresholds, THRESHOLDS),
        openAlerts,
        alertCount: openAlerts.length,
        health: healthOf(openAlerts),
    };
};

export const dashboardWithoutAmounts = ({ project, alerts, today, kpis, entryCounts }) => ({
    project: projectWithoutAmounts(project),
    alerts: alerts.filter(alertWithoutAmounts),
    today,
    kpis: pick(kpis, KPI_NAMES),
    charts: {},
    entryCounts: pick(entryCounts, PLAIN_KINDS),
});

/** Whom a dashboard was made for. It tells a change of access before the member's own record is read again. */
export const readerOf = ({ kpis }) => ({ seesAmounts: 'economic' in kpis });

export const summaryWithoutAmounts = (summary) => pick(summary, ['projectCount', 'attentionCount']);

const whole = (details) => details;

const projectDetails = ({ fields }) => {
    if (!fields) return {};
    const shown = fields.filter((name) => PLAN_FIELDS.includes(name));
    return shown.length > 0 ? { fields: shown } : null;
};

const DETAILS_BY_SUBJECT = {
    team: whole,
    member: whole,
    invite: whole,
    report: whole,
    project: projectDetails,
    entry: entryWithoutAmounts,
    alert: alertWithoutAmounts,
};

/** The record with what may be shown of its details, or null if it is about money. */
export const activityWithoutAmounts = (record) => {
    const details = DETAILS_BY_SUBJECT[record.action.split('.')[0]]?.(record.details);
    return details ? { ...record, details } : null;
};
