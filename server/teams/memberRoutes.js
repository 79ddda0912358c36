import { mayManageMember, seesProject, widensAccess } from '../../domain/permissions.js';
import { optionalVersionSchema } from '../../domain/schemas/project.js';
import { membershipSchema } from '../../domain/schemas/team.js';
import { needs } from '../access/guardRoutes.js';
import { recordActivity } from '../activity/record.js';
import { canKeepTeamWritable } from '../billing/entitlement.js';
import { found, Refusal, requireVersion } from '../errors.js';
import { checkedBody, queryOf, uncheckedBody } from '../http/input.js';
import { announceAccess } from '../realtime/events.js';
import * as members from './members.js';

const presentMember = (member, { role, now }) => ({
    teamId: member.teamId,
    userId: member.userId,
    role: member.role,
    projectIds: member.projectIds,
    version: member.version,
    joinedAt: member.joinedAt,
    displayName: member.displayName,
    email: member.email,
    ...(role === 'owner' && { canKeepTeamWritable: canKeepTeamWritable(member, now) }),
});

async function listTeamMembers(context) {
    const { db, team, caller, role, request } = context;
    const page = members.memberPages.read(queryOf(request));
    const rows = await members.listMembers(db, { teamId: team.id, ...page });
    const grants = await members.grantsOf(db, { teamId: team.id });
    const own = { role, projectIds: members.projectIdsIn(grants, caller.id) };
    const visible = grants.filter(({ projectId }) => seesProject(own, projectId));
    return members.memberPages.page(rows, page, (row) =>
        presentMember({ ...row, projectIds: members.projectIdsIn(visible, row.userId) }, context),
    );
}

const target = async ({ db, team, params }) => found(await members.findMember(db, team.id, params.userId));

function requireManageable({ role, target: member }) {
    if (!mayManageMember(role, member.role)) throw new Refusal('forbidden');
}

function asksForMore({ request, target: member }) {
    const { role, projectIds } = uncheckedBody(request);
    return widensAccess(member, { role: role ?? member.role, projectIds: Array.isArray(projectIds) ? projectIds : [] });
}

async function editMember(context) {
    const { db, team, request, target: member } = context;
    const wanted = checkedBody(request, membershipSchema, { base: member });
    const edited = { ...member, role: wanted.role, projectIds: await members.checkedGrants(context, wanted) };
    requireVersion(checkedBody(request, optionalVersionSchema).version, member);
    const { userId, role } = edited;
    await members.setRole(db, { teamId: team.id, userId, role });
    await members.replaceGrants(db, edited);
    await recordActivity(context, 'member.updated', userId, { role });
    announceAccess(context, userId, team.id);
    return presentMember({ ...edited, version: member.version + 1 }, context);
}

const isLeaving = ({ caller, target: member }) => member.userId === caller.id;

function requireRemovable(context) {
    if (!isLeaving(context) || context.role === 'owner') requireManageable(context);
}

async function dropMember(context) {
    const { db, team, target: member } = context;
    await members.removeMember(db, member);
    await recordActivity(context, isLeaving(context) ? 'member.left' : 'member.removed', member.userId);
    announceAccess(context, member.userId, team.id);
}

export function memberRoutes(app) {
    const editing = { target, guard: requireManageable, isPaid: asksForMore };
    app.get('/teams/:teamId/members', needs('team', 'team.read'), listTeamMembers);
    app.patch('/teams/:teamId/members/:userId', needs('team', 'member.manage', editing), editMember);
    app.delete(
        '/teams/:teamId/members/:userId',
        needs('team', 'team.read', { target, guard: requireRemovable }),
        dropMember,
    );
}
