import { v7 as newId } from 'uuid';
import { planAlerts } from '../../domain/alerts/plan.js';
import { clockOf } from '../../domain/history.js';
import { pick } from '../../domain/records.js';
import { alertWithoutAmounts } from '../../domain/withoutAmounts.js';
import { announce } from '../realtime/events.js';
import { alertsToEvaluate, insertAlert, updateAlert } from './queries.js';

/** `changed` are the alerts concerned, and `raised` those of which people are notified. */
function announceAlerts(context, changed, raised) {
    const { id, name: projectName } = context.project;
    const event = announce(context, 'alert.changed', id, { projectName, raised });
    if (changed.some(alertWithoutAmounts))
        event.withoutAmounts = { ...event.message, raised: raised.filter(alertWithoutAmounts) };
}

/** Brings the locked project's alerts in line with its `days`, and gives the domain's plan. */
export async function evaluateAlerts(context, days, suspended) {
    const { db, project, today, now } = context;
    const { id: projectId, teamId } = project;
    const unresolved = project.alertCount > 0 ? await alertsToEvaluate(db, { projectId }) : [];
    const plan = planAlerts({
        project,
        days,
        today: clockOf(project, today),
        now: new Date(now),
        unresolved,
        suspended,
    });
    const opened = plan.open.map((alert) => ({
        ...alert,
        id: newId(),
        teamId,
        projectId,
        resolved: 0,
        createdAt: now,
    }));

    for (const { id, resolution } of plan.resolve)
        await updateAlert(db, { id, resolved: 1, resolvedAt: now, resolution });
    for (const revision of plan.revise) await updateAlert(db, revision);
    for (const alert of opened) await insertAlert(db, alert);

    const brief = (alert) => pick(alert, ['id', 'kind', 'severity']);
    // Devices show each notice once, and this alert has had one.
    const raised = [...opened.map(brief), ...plan.repeat.map((alert) => ({ ...brief(alert), noticeId: newId() }))];
    const revised = unresolved.filter(({ id }) => plan.revise.some((revision) => revision.id === id));
    const changed = [...plan.resolve, ...revised, ...opened];
    if (changed.length > 0) announceAlerts(context, changed, raised);
    return plan;
}
