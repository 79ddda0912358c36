import { needsGrants, tidiedAccess } from '../../domain/permissions.js';
import { pick } from '../../domain/records.js';
import { keyset } from '../db/paging.js';
import { command, countAs, deleteBy, insertInto, manyRows, oneRow } from '../db/queries.js';
import { invalidFields } from '../errors.js';
import { projectIdRows } from '../projects/queries.js';
import { announce } from '../realtime/events.js';

export const insertMembership = insertInto('memberships');
const removeMembership = deleteBy('memberships', 'teamId', 'userId');
export const insertGrant = insertInto('grants');
const removeGrants = deleteBy('grants', 'teamId', 'userId');

/** A row of memberships or invites as the domain's member, but for its grants. */
export const accessOf = ({ role, seesAmounts, allProjects }) => ({
    role,
    seesAmounts: Boolean(seesAmounts),
    allProjects: Boolean(allProjects),
});

export const accessColumnsOf = ({ role, seesAmounts, allProjects }) => ({
    role,
    seesAmounts: Number(seesAmounts),
    allProjects: Number(allProjects),
});

export const updateMembership = command((db, { teamId, userId, ...columns }) =>
    db
        .updateTable('memberships')
        .set((eb) => ({ ...columns, version: eb('version', '+', 1) }))
        .where('teamId', '=', teamId)
        .where('userId', '=', userId),
);

export const membershipsOf = manyRows((db, { userId }) =>
    db
        .selectFrom('memberships')
        .innerJoin('teams', 'teams.id', 'memberships.teamId')
        .select(['teamId', 'teams.name as teamName', 'role', 'seesAmounts', 'allProjects', 'joinedAt'])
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

export const countMembers = oneRow((db, { teamId }) =>
    db.selectFrom('memberships').select(countAs('count')).where('teamId', '=', teamId),
);

/** Takes a membership's row. */
export const withGrants = async (db, row) => ({
    ...row,
    ...accessOf(row),
    projectIds: (await grantsOf(db, pick(row, ['teamId', 'userId']))).map(({ projectId }) => projectId),
});

export async function findMember(db, teamId, userId) {
    const row = await findMemberRow(db, { teamId, userId });
    return row && withGrants(db, row);
}

const rolesAndGrants = manyRows((db, { teamId, projectId }) =>
    db
        .selectFrom('memberships')
        .leftJoin('grants', (join) =>
            join.onRef('grants.userId', '=', 'memberships.userId').on('grants.projectId', '=', projectId),
        )
        .select(['memberships.userId', 'role', 'seesAmounts', 'allProjects', 'grants.projectId'])
        .where('memberships.teamId', '=', teamId),
);

/** The ids of the members who may see a project, or of all when `projectId` is null: `{ withAmounts, withoutAmounts }`. */
export async function membersWhoSee(db, teamId, projectId) {
    const audience = { withAmounts: [], withoutAmounts: [] };
    for (const member of await rolesAndGrants(db, { teamId, projectId })) {
        if (!projectId || member.projectId || !needsGrants(member))
            audience[member.seesAmounts ? 'withAmounts' : 'withoutAmounts'].push(member.userId);
    }
    return audience;
}

export async function existingProjectIds(db, teamId, projectIds) {
    if (projectIds.length === 0) return [];
    const existing = new Set((await projectIdRows(db, { teamId })).map(({ id }) => id));
    return projectIds.filter((id) => existing.has(id));
}

/** The access to store for a member or an invite. */
export async function checkedAccess({ db, team }, wanted) {
    const access = tidiedAccess(wanted);
    if ((await existingProjectIds(db, team.id, access.projectIds)).length < access.projectIds.length) {
        throw invalidFields({ projectIds: 'Uno dei progetti scelti non esiste in questo team' });
    }
    return access;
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
