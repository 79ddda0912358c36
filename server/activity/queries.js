import { sql } from 'kysely';
import { withinPart } from '../access/feeds.js';
import { actorOf, nameOf } from '../account/queries.js';
import { keyset } from '../db/paging.js';
import { deleteBy, manyRows } from '../db/queries.js';

const NAMING_A_MEMBER = ['team.transferred', 'member.updated', 'member.removed'];

export const removeActivityIn = deleteBy('activity', 'teamId');

const activity = (db) =>
    db
        .selectFrom('activity')
        .leftJoin('projects', (join) =>
            join.onRef('projects.id', '=', 'activity.projectId').on('projects.deletedAt', 'is', null),
        )
        .selectAll('activity')
        .select('projects.name as projectName')
        .select([nameOf('activity.actorId', 'actorName'), nameOf('activity.targetId', 'memberName')]);

export const activityPages = keyset(['activity.at', 'activity.id']);

export const listActivity = manyRows((db, slots) =>
    activityPages.apply(activity(db).where(withinPart(db, 'activity', slots)), slots),
);

export const planChangesOf = manyRows((db, { projectId }) =>
    activity(db)
        .where('activity.projectId', '=', projectId)
        .where('changesPlan', '=', sql.lit(1))
        .orderBy('at', 'desc')
        .orderBy('activity.id', 'desc'),
);

export const isAwaitingPurge = ({ projectId, projectName, action }) =>
    projectId !== null && projectName === null && action !== 'project.deleted';

export function presentActivity(row) {
    const { id, teamId, action, targetType, targetId, at } = row;
    const [actorId, actorName] = actorOf(row.actorId, row.actorName);
    // A deleted project leaves one record, which keeps its name.
    const { projectName = row.projectName, ...details } = JSON.parse(row.details);
    if (NAMING_A_MEMBER.includes(action)) details.memberName = actorOf(targetId, row.memberName)[1];
    const projectId = row.projectName === null ? null : row.projectId;
    return { id, teamId, projectId, projectName, actorId, actorName, action, targetType, targetId, details, at };
}
