import { oneRow } from '../db/queries.js';

const withMember = (query, userId) =>
    query
        .innerJoin('memberships', 'memberships.teamId', 'teams.id')
        .innerJoin('users as owners', 'owners.id', 'teams.ownerId')
        .select([
            'teams.name as teamName',
            'role',
            'seesAmounts',
            'allProjects',
            'owners.renews',
            'owners.entitledUntil',
        ])
        .where('memberships.userId', '=', userId);

/** The caller's access and the Owner's entitlement, or nothing for someone who is not a member. */
export const memberInTeam = oneRow((db, { id, userId }) =>
    withMember(db.selectFrom('teams'), userId).select('teams.id as teamId').where('teams.id', '=', id),
);

/** The same, with the project's row and the caller's grant on it. */
export const memberInProject = oneRow((db, { id, userId }) =>
    withMember(db.selectFrom('projects').innerJoin('teams', 'teams.id', 'projects.teamId'), userId)
        .leftJoin('grants', (join) =>
            join.onRef('grants.projectId', '=', 'projects.id').on('grants.userId', '=', userId),
        )
        .selectAll('projects')
        .select('grants.projectId as grantedId')
        .where('projects.id', '=', id)
        .where('projects.deletedAt', 'is', null),
);

/** For a `where`: the projects granted to a user. */
export const grantedTo = (db, userId) => db.selectFrom('grants').select('projectId').where('userId', '=', userId);
