import { needsGrants } from '../../domain/permissions.js';
import { grantedTo } from '../access/queries.js';
import { isEntitled } from '../billing/entitlement.js';
import { keyset } from '../db/paging.js';
import { countAs, deleteBy, insertInto, lockById, manyRows, oneRow, updateById } from '../db/queries.js';
import { accessOf } from './members.js';

export const insertTeam = insertInto('teams');
export const lockTeam = lockById('teams');
export const updateTeam = updateById('teams');

export const findTeam = oneRow((db, { id }) =>
    db.selectFrom('teams').selectAll().where('id', '=', id).where('deletedAt', 'is', null),
);

export const removeProjectsOf = deleteBy('projects', 'teamId');
const removeTeamRow = deleteBy('teams', 'id');

/** Projects go first, so that a write still holding one of them can finish. */
export async function removeTeam(db, id) {
    await removeProjectsOf(db, { teamId: id });
    await removeTeamRow(db, { id });
}

const REMOVE_PEOPLE = ['memberships', 'invites'].map((table) => deleteBy(table, 'teamId'));

/** Nothing reaches a team but through its members, so without them it is gone, though its rows are yet to be purged. */
export async function hideTeam(db, id, deletedAt) {
    await updateTeam(db, { id, deletedAt });
    for (const remove of REMOVE_PEOPLE) await remove(db, { teamId: id });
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
        .select([
            'role',
            'seesAmounts',
            'allProjects',
            'owners.displayName as ownerName',
            'owners.renews',
            'owners.entitledUntil',
        ])
        .select((eb) => [
            unarchivedProjects(eb).as('teamProjects'),
            unarchivedProjects(eb).where('projects.id', 'in', grantedTo(db, userId)).as('grantedProjects'),
        ])
        .where('memberships.userId', '=', userId)
        .$call((query) => (teamId ? query.where('teams.id', '=', teamId) : teamPages.apply(query, page))),
);

export const presentTeam = (row, grants, now) => ({
    id: row.id,
    name: row.name,
    vatNumber: row.vatNumber,
    ownerId: row.ownerId,
    ownerName: row.ownerName,
    createdAt: row.createdAt,
    ...accessOf(row),
    projectIds: grants.filter(({ teamId }) => teamId === row.id).map(({ projectId }) => projectId),
    writable: isEntitled(row, now),
    projectCount: needsGrants(row) ? row.grantedProjects : row.teamProjects,
});
