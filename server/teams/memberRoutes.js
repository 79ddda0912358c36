import { mayManageMember, needsGrants, widensAccess } from '../../domain/permissions.js';
import { changesBetween } from '../../domain/records.js';
import { optionalVersionSchema } from '../../domain/schemas/project.js';
import { membershipSchema } from '../../domain/schemas/team.js';
import { holdsNoAmounts } from '../access/amounts.js';
import { needs } from '../access/guardRoutes.js';
import { recordActivity } from '../activity/record.js';
import { canKeepTeamWritable } from '../billing/entitlement.js';
import { found, Refusal, requireVersion } from '../errors.js';
import { checkedBody, queryOf, uncheckedBody } from '../http/input.js';
import { revokeOrphanedInvites } from '../invites/announce.js';
import { announceAccess } from '../realtime/events.js';
import { nextTurn } from '../time.js';
import * as members from './members.js';

const MANY_GRANTS = 50;

const presentMember = (member, { role, now }) => ({
    teamId: member.teamId,
    userId: member.userId,
    ...members.accessOf(member),
    projectIds: member.projectIds,
    version: member.version,
    joinedAt: member.joinedAt,
    displayName: member.displayName,
    email: member.email,
    ...(role === 'owner' && { canKeepTeamWritable: canKeepTeamWritable(member, now) }),
});

async function listTeamMembers(context) {
    const { db, team, caller, member, request } = context;
    const page = members.memberPages.read(queryOf(request));
    const rows = await members.listMembers(db, { teamId: team.id, ...page });
    const { items, nextCursor } = members.memberPages.page(rows, page, (row) => row);
    const own = needsGrants(member) && new Set((await members.findMember(db, team.id, caller.id))?.projectIds);
    const presented = [];
    for (const row of items) {
        const other = await members.withGrants(db, row);
        presented.push(
            presentMember({ ...other, projectIds: other.projectIds.filter((id) => !own || own.has(id)) }, context),
        );
        if (other.projectIds.length > MANY_GRANTS) await nextTurn();
    }
    return { items: presented, nextCursor };
}

const target = async ({ db, team, params }) => found(await members.findMember(db, team.id, params.userId));

function requireManageable({ role, target: member }) {
    if (!mayManageMember(role, member.role)) throw new Refusal('forbidden');
}

function asksForMore({ request, target: member }) {
    const body = uncheckedBody(request);
    const asked = Object.fromEntries(
        ['role', 'seesAmounts', 'allProjects'].map((name) => [name, body[name] ?? member[name]]),
    );
    return widensAccess(member, { ...asked, projectIds: Array.isArray(body.projectIds) ? body.projectIds : [] });
}

async function editMember(context) {
    const { db, team, request, target: member } = context;
    const edited = {
        ...member,
        ...(await members.checkedAccess(context, checkedBody(request, membershipSchema, { base: member }))),
    };
    requireVersion(checkedBody(request, optionalVersionSchema).version, member);
    const { userId, role, seesAmounts } = edited;

    await members.updateMembership(db, { teamId: team.id, userId, ...members.accessColumnsOf(edited) });
    await members.replaceGrants(db, edited);
    await revokeOrphanedInvites(context, team.id);
    await recordActivity(context, 'member.updated', userId, { role, ...changesBetween(member, { seesAmounts }) });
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
    await revokeOrphanedInvites(context, team.id);
    await recordActivity(context, isLeaving(context) ? 'member.left' : 'member.removed', member.userId);
    announceAccess(context, member.userId, team.id);
}

export function memberRoutes(app) {
    const editing = { target, guard: requireManageable, isPaid: asksForMore };
    app.get('/teams/:teamId/members', needs('team', 'team.read', { withoutAmounts: holdsNoAmounts }), listTeamMembers);
    app.patch('/teams/:teamId/members/:userId', needs('team', 'member.manage', editing), editMember);
    app.delete(
        '/teams/:teamId/members/:userId',
        needs('team', 'team.read', { target, guard: requireRemovable, withoutAmounts: holdsNoAmounts }),
        dropMember,
    );
}
