import { seesEveryProject, seesProject } from '../../domain/permissions.js';
import { keyset } from '../db/paging.js';
import { command, deleteBy, insertInto, manyRows, oneRow } from '../db/queries.js';
import { invalidFields } from '../errors.js';
import { announce } from '../realtime/events.js';

export const insertMembership = insertInto('memberships');
const removeMembership = deleteBy('memberships', 'teamId', 'userId');
export const insertGrant = insertInto('grants');
const removeGrants = deleteBy('grants', 'teamId', 'userId');

export const setRole = command((db, { teamId, userId, role }) =>
    db
        .updateTable('memberships')
        .set((eb) => ({ role, version: eb('version', '+', 1) }))
        .where('teamId', '=', teamId)
        .where('userId', '=', userId),
);

export const membershipsOf = manyRows((db, { userId }) =>
    db
        .selectFrom('memberships')
        .innerJoin('teams', 'teams.id', 'memberships.teamId')
        .select(['teamId', 'teams.name as teamName', 'role', 'joinedAt'])
        .where('userId', '=', userId),
);

/** Takes any of `teamId`, `userId` and `projectId`. */
export const grantsOf = manyRows((db, filter) =>
    db
        .selectFrom('grants')
        .selectAll()
        .where((eb) => eb.and(filter))
        .orderBy('projectId'),
);

const membersIn = (db, teamId) =>
    db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .selectAll('memberships')
        .select(['displayName', 'email', 'trialUsed', 'renews', 'entitledUntil'])
        .where('teamId', '=', teamId);

export const memberPages = keyset(['memberships.joinedAt', 'memberships.userId']);

export const listMembers = manyRows((db, { teamId, ...page }) => memberPages.apply(membersIn(db, teamId), page));

export const findMemberRow = oneRow((db, { teamId, userId, email }) =>
    membersIn(db, teamId).where(userId ? 'userId' : 'email', '=', userId ?? email),
);

export const projectIdsIn = (grants, userId) =>
    grants.filter((grant) => grant.userId === userId).map(({ projectId }) => projectId);

export async function findMember(db, teamId, userId) {
    const row = await findMemberRow(db, { teamId, userId });
    return row && { ...row, projectIds: projectIdsIn(await grantsOf(db, { teamId, userId }), userId) };
}

const rolesAndGrants = manyRows((db, { teamId, projectId }) =>
    db
        .selectFrom('memberships')
        .leftJoin('grants', (join) =>
            join.onRef('grants.userId', '=', 'memberships.userId').on('grants.projectId', '=', projectId),
        )
        .select(['memberships.userId', 'role', 'grants.projectId'])
        .where('memberships.teamId', '=', teamId),
);

/** The ids of the members who may see a project, or of all of them when `projectId` is null. */
export async function audienceOf(db, teamId, projectId) {
    const sees = (row) => !projectId || seesProject({ role: row.role, projectIds: [row.projectId] }, projectId);
    return (await rolesAndGrants(db, { teamId, projectId })).filter(sees).map(({ userId }) => userId);
}

const projectsIn = manyRows((db, { teamId }) => db.selectFrom('projects').select('id').where('teamId', '=', teamId));

export async function existingProjectIds(db, teamId, projectIds) {
    const existing = new Set((await projectsIn(db, { teamId })).map(({ id }) => id));
    return projectIds.filter((id) => existing.has(id));
}

/** The grants to store for a role: none for one that sees every project. */
export async function checkedGrants({ db, team }, { role, projectIds }) {
    if (seesEveryProject(role)) return [];
    if ((await existingProjectIds(db, team.id, projectIds)).length < projectIds.length) {
        throw invalidFields({ projectIds: 'Uno dei progetti scelti non esiste in questo team' });
    }
    return projectIds;
}

export async function replaceGrants(db, { teamId, userId, projectIds }) {
    await removeGrants(db, { teamId, userId });
    for (const projectId of projectIds) await insertGrant(db, { teamId, userId, projectId });
}

export async function removeMember(db, { teamId, userId }) {
    await removeGrants(db, { teamId, userId });
    await removeMembership(db, { teamId, userId });
}

/** A name is shown in every team that its owner has been in, and those that they are still in are told at once. */
export async function announceName(context) {
    for (const { teamId } of await membershipsOf(context.db, { userId: context.caller.id }))
        announce({ ...context, team: { id: teamId } }, 'name.changed', null);
}
