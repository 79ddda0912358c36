import { v7 as newId } from 'uuid';
import { PLAN_AMOUNTS } from '../../domain/vocabulary.js';
import { activityWithoutAmounts } from '../../domain/withoutAmounts.js';
import { insertInto } from '../db/queries.js';
import { announce, announceToAll } from '../realtime/events.js';

const insertActivity = insertInto('activity');

const targetTypeOf = (action) => (action === 'team.transferred' ? 'member' : action.split('.')[0]);

/** `details` must hold no name, address or notes: people are named when the record is read. */
export async function recordActivity(context, action, targetId, details = {}) {
    const { db, team, project, caller, now } = context;
    const projectId = project?.id ?? null;
    await insertActivity(db, {
        id: newId(),
        teamId: team.id,
        projectId,
        actorId: caller.id,
        action,
        targetType: targetTypeOf(action),
        targetId,
        details: JSON.stringify(details),
        changesPlan: Number(PLAN_AMOUNTS.some((name) => name in details)),
        at: now,
    });
    announce(context, 'activity.added', projectId);
    if (activityWithoutAmounts({ action, details })) announceToAll(context, projectId);
}
