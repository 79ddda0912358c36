import { recordActivity } from '../activity/record.js';
import { deleteBy } from '../db/queries.js';
import { retireId } from '../db/retiredIds.js';
import { announce, announceAccess } from '../realtime/events.js';
import { grantsOf } from '../teams/members.js';
import { updateProjectRow } from './queries.js';

const removeGrantsOn = deleteBy('grants', 'projectId');
const removeAlertsOf = deleteBy('alerts', 'projectId', 'resolved');

export async function hideProject(context) {
    const { db, team, project, daysCache, now } = context;
    const projectId = project.id;
    for (const { userId } of await grantsOf(db, { projectId })) announceAccess(context, userId, team.id);
    await updateProjectRow(db, { id: projectId, archived: 1, deletedAt: now });
    await removeGrantsOn(db, { projectId });
    await removeAlertsOf(db, { projectId, resolved: 0 });
    await retireId(context, projectId);
    daysCache.delete(projectId);

    // With the grants gone, only those who see every project are shown this record.
    announce(context, 'project.updated', projectId);
    await recordActivity(context, 'project.deleted', projectId, { projectName: project.name });
    return projectId;
}

export const purgeProject = ({ purger }, id) => purger.start('projects', id);
