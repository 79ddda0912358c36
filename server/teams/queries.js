import { seesEveryProject } from '../../domain/permissions.js';
import { grantedTo } from '../access/queries.js';
import { isEntitled } from '../billing/entitlement.js';
import { keyset } from '../db/paging.js';
import { countAs, deleteBy, insertInto, lockById, manyRows, oneRow, updateById } from '../db/queries.js';

export const insertTeam = insertInto('teams');
export const lockTeam = lockById('teams');
export const updateTeam = updateById('teams');

export const findTeam = oneRow((db, { id }) => db.selectFrom('teams').selectAll().where('id', '=', id));

export const removeProjectsOf = deleteBy('projects', 'teamId');
const removeTeamRow = deleteBy('teams', 'id');

/** Projects go first, so that a write still holding one of them can finish. */
export async function removeTeam(db, id) {
    await removeProjectsOf(db, { teamId: id });
    await removeTeamRow(db, { id });
}

export const teamPages = keyset(['teams.createdAt', 'teams.id']);

const unarchivedProjects = (eb) =>
    eb
        .selectFrom('projects')
        .select(countAs('count'))
        .whereRef('projects.teamId', '=', 'teams.id')
        .where('archived', '=', 0);

export const teamsOf = manyRows((db, { userId, teamId, ...page }) =>
    db
        .selectFrom('memberships')
        .innerJoin('teams', 'teams.id', 'memberships.teamId')
        .innerJoin('users as owners', 'owners.id', 'teams.ownerId')
        .selectAll('teams')
        .select(['memberships.role', 'owners.displayName as ownerName', 'owners.renews', 'owners.entitledUntil'])
        .select((eb) => [
            unarchivedProjects(eb).as('allProjects'),
            unarchivedProjects(eb).where('projects.id', 'in', grantedTo(db, userId)).as('grantedProjects'),
        ])
        .where('memberships.userId', '=', userId)
        .$call((query) => (teamId ? query.where('teams.id', '=', teamId) : teamPages.apply(query, page))),
);

export const presentTeam = (row, grants, now) => ({
    id: row.id,
    name: row.name,
    ownerId: row.ownerId,
    ownerName: row.ownerName,
    createdAt: row.createdAt,
    role: row.role,
    projectIds: grants.filter(({ teamId }) => teamId === row.id).map(({ projectId }) => projectId),
    writable: isEntitled(row, now),
    projectCount: seesEveryProject(row.role) ? row.allProjects : row.grantedProjects,
});
