import { seesEveryProject } from '../../domain/permissions.js';
import { membershipsOf } from '../teams/members.js';
import { grantedTo } from './queries.js';

/** The parts of a feed that the caller may see: one project, or one part per team, each read along its own index. */
export async function visibleParts({ db, caller, role, team, project }) {
    if (project) return [{ projectId: project.id }];
    const memberships = team ? [{ teamId: team.id, role }] : await membershipsOf(db, { userId: caller.id });
    return memberships.map((membership) => ({
        teamId: membership.teamId,
        granteeId: seesEveryProject(membership.role) ? undefined : caller.id,
    }));
}

/** For a `where` on a table with `teamId` and `projectId`. A row of no project is for the whole team. */
export const withinPart =
    (db, table, { projectId, teamId, granteeId }) =>
    (eb) => {
        const column = `${table}.projectId`;
        if (projectId) return eb(column, '=', projectId);
        const ofTeam = eb(`${table}.teamId`, '=', teamId);
        return granteeId ? ofTeam.and(eb(column, 'is', null).or(column, 'in', grantedTo(db, granteeId))) : ofTeam;
    };
