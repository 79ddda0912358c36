import { check } from '../../domain/schemas/check.js';
import { alertWithoutAmounts, seesAlertKind } from '../../domain/withoutAmounts.js';
import { inFeed } from '../access/amounts.js';
import { visibleParts } from '../access/feeds.js';
import { needs } from '../access/guardRoutes.js';
import { recordActivity } from '../activity/record.js';
import { conflict, found } from '../errors.js';
import { alertFilters } from '../http/filters.js';
import { queryOf } from '../http/input.js';
import { requireUnarchived } from '../projects/writes.js';
import { settleProject } from '../projects/settle.js';
import { alertPages, countAlerts, findAlert, listAlerts, presentAlert, updateAlert } from './queries.js';

const RESOLVED_FLAGS = { unresolved: [0], resolved: [1], any: [0, 1] };

async function listVisibleAlerts(context) {
    const { db, request } = context;
    const query = queryOf(request);
    const { status = 'any', superseded } = check(alertFilters, query);
    const page = alertPages.read(query);
    const parts = visibleParts(context).flatMap((part) =>
        RESOLVED_FLAGS[status].map((resolved) => ({
            ...part,
            resolved,
            skipsSuperseded: (resolved && superseded === 'false') || undefined,
        })),
    );
    const lists = await Promise.all(parts.map((part) => listAlerts(db, { ...part, ...page })));
    const answer = alertPages.page(alertPages.merge(lists), page, presentAlert);
    if (status !== 'unresolved' || query.cursor) return answer;
    const counts = await Promise.all(parts.map((part) => countAlerts(db, part)));
    return { ...answer, total: counts.reduce((sum, { count }) => sum + count, 0) };
}

const alertInPath = async ({ db, params }) => found(await findAlert(db, { id: params.alertId }));

async function acknowledge(context) {
    const { db, caller, project, target: alert } = context;
    requireUnarchived(project);
    if (alert.resolved) throw conflict('Questo avviso è già stato risolto');
    if (alert.acknowledgedBy) return presentAlert(alert);
    await updateAlert(db, { id: alert.id, acknowledgedBy: caller.id });
    await recordActivity(context, 'alert.acknowledged', alert.id, { kind: alert.kind, severity: alert.severity });
    // The evaluation notes the figure that was seen.
    await settleProject(context);
    return presentAlert(await alertInPath(context));
}

export function alertRoutes(app) {
    const ofProject = {
        via: async (context) => (await alertInPath(context)).projectId,
        target: alertInPath,
        guard: ({ member, target }) => found(seesAlertKind(member, target.kind)),
        withoutAmounts: alertWithoutAmounts,
    };
    app.get('/alerts', needs('feed', undefined, { withoutAmounts: inFeed(alertWithoutAmounts) }), listVisibleAlerts);
    app.post('/alerts/:alertId/acknowledge', needs('project', 'alert.acknowledge', ofProject), acknowledge);
}
