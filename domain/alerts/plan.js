import { kpisOf } from '../kpis/index.js';
import { ALERT_KINDS } from '../vocabulary.js';
import { ALERT_CONDITIONS } from './conditions.js';
import { healthOf } from './health.js';
import { seenFigureOf } from './seen.js';

const ESCALATION_DAYS = 7;
const ESCALATION_MS = ESCALATION_DAYS * 24 * 3600 * 1000;

const wantedAlertOf = (kind, { severity, message, category = null }, since, now) =>
    severity === 'warning' && now - Date.parse(since) > ESCALATION_MS
        ? {
              kind,
              category,
              since,
              severity: 'critical',
              message: `${message}. Dura da più di ${ESCALATION_DAYS} giorni`,
          }
        : { kind, category, since, severity, message };

// The days spent in the archive do not count towards a warning's seven.
const resumedSince = ({ severity, since, resolvedAt }, now) =>
    severity === 'critical' ? since : new Date(Date.parse(since) + (now - Date.parse(resolvedAt))).toISOString();

const resolutionOf = (project, successor) => {
    if (successor) return successor.severity === 'critical' ? 'worsened' : 'eased';
    return project.status === 'archived' ? 'archived' : 'cleared';
};

/** What changes in an alert that stays: its words, and whether it still counts as seen. */
const revisionOf = (current, { message, category }, kpis, history) => {
    const wording = message !== current.message && { message, category };
    if (!current.acknowledgedBy) return wording;
    const seenFigure = seenFigureOf(current, kpis, history);
    if (seenFigure === null) return { ...wording, seenFigure, acknowledgedBy: null };
    return seenFigure === current.seenFigure ? wording : { ...wording, seenFigure };
};

/**
 * What must change for the `unresolved` alerts to match the figures at the Date `now`. An alert's `since` is when its
 * kind's condition began to hold, and outlives a change of severity. `suspended` are those that archiving resolved, when
 * the project is being restored. People are told of what is in `open` and in `repeat`.
 */
export const planAlerts = ({ now, unresolved, suspended = [], ...history }) => {
    const { project, days, today } = history;
    const kpis = kpisOf(project, days, today);
    const plan = { resolve: [], open: [], revise: [], repeat: [] };
    const openAlerts = [];

    for (const kind of ALERT_KINDS) {
        const [current, earlier] = [unresolved, suspended].map((alerts) => alerts.find((alert) => alert.kind === kind));
        const condition = project.status !== 'archived' && ALERT_CONDITIONS[kind](project, kpis, today);
        const sinceOf = () => current?.since ?? (earlier ? resumedSince(earlier, now) : now.toISOString());
        const wanted = condition && wantedAlertOf(kind, condition, sinceOf(), now);
        if (wanted) openAlerts.push({ kind, severity: wanted.severity });

        if (current && current.severity === wanted?.severity) {
            const revision = revisionOf(current, wanted, kpis, history);
            if (revision) plan.revise.push({ id: current.id, ...revision });
            if (revision.acknowledgedBy === null) plan.repeat.push(current);
            continue;
        }
        if (current) plan.resolve.push({ ...current, resolution: resolutionOf(project, wanted) });
        if (wanted) plan.open.push(wanted);
    }
    return { openAlerts, health: healthOf(openAlerts), alertCount: openAlerts.length, kpis, ...plan };
};
