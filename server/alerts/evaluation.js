import { v7 as newId } from 'uuid';
import { planAlerts } from '../../domain/alerts/plan.js';
import { announce } from '../realtime/events.js';
import { insertAlert, standingAlertsOf, updateAlert } from './queries.js';

export const announceAlerts = (context, raised = []) =>
    announce(context, 'alert.changed', context.project.id, { projectName: context.project.name, raised });

/** Brings the locked project's alerts in line with its `days`, and gives the domain's plan. */
export async function evaluateAlerts(context, days) {
    const { db, project, today, now } = context;
    const unresolved = project.alertCount > 0 ? await standingAlertsOf(db, { projectId: project.id }) : [];
    const plan = planAlerts({ project, days, today, now: new Date(now), unresolved });

    for (const { id } of plan.resolve) await updateAlert(db, { id, resolved: 1, resolvedAt: now });
    for (const wording of plan.reword) await updateAlert(db, wording);
    const raised = [];
    for (const { raised: isRaised, ...alert } of plan.open) {
        const id = newId();
        await insertAlert(db, {
            ...alert,
            id,
            teamId: project.teamId,
            projectId: project.id,
            resolved: 0,
            createdAt: now,
        });
        if (isRaised) raised.push({ id, kind: alert.kind, severity: alert.severity });
    }
    if (plan.resolve.length + plan.reword.length + plan.open.length > 0) announceAlerts(context, raised);
    return plan;
}
