import { needsGrants } from '../../domain/permissions.js';
import { grantedTo } from './queries.js';

/** The parts of a feed that the caller may see: one project, or one part per team, each read along its own index. */
export const visibleParts = ({ caller, memberships, project }) =>
    memberships.map((member) => ({
        ...(project
            ? { projectId: project.id }
            : { teamId: member.teamId, granteeId: needsGrants(member) ? caller.id : undefined }),
        hidesAmounts: member.seesAmounts ? undefined : true,
    }));

/** For a `where` on a table with `teamId` and `projectId`. A row of no project is for the whole team. */
export const withinPart =
    (db, table, { projectId, teamId, granteeId }) =>
    (eb) => {
        const column = `${table}.projectId`;
        if (projectId) return eb(column, '=', projectId);
        const ofTeam = eb(`${table}.teamId`, '=', teamId);
        return granteeId ? ofTeam.and(eb(column, 'is', null).or(column, 'in', grantedTo(db, granteeId))) : ofTeam;
    };
