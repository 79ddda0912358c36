import { v7 as newId } from 'uuid';
import { mayBecomeOwner } from '../../domain/permissions.js';
import { clientIdSchema } from '../../domain/schemas/project.js';
import { teamChangeSchema, teamSchema, transferSchema } from '../../domain/schemas/team.js';
import { holdsNoAmounts } from '../access/amounts.js';
import { needs, signedIn } from '../access/guardRoutes.js';
import { lockedUser } from '../account/queries.js';
import { recordActivity } from '../activity/record.js';
import { changeEntitlement } from '../billing/changes.js';
import { trialStarted } from '../billing/entitlement.js';
import { replayDeleted, retireId } from '../db/retiredIds.js';
import { found, invalidFields, Refusal } from '../errors.js';
import { checkedBody, queryOf, sentId } from '../http/input.js';
import { announce, announceAccess } from '../realtime/events.js';
import { memberRoutes } from './memberRoutes.js';
import {
    findMemberRow,
    grantsOf,
    insertMembership,
    membershipsOf,
    membersWhoSee,
    updateMembership,
} from './members.js';
import { findTeam, hideTeam, insertTeam, presentTeam, teamPages, teamsOf, updateTeam } from './queries.js';

async function listTeams({ db, caller, request, now }) {
    const page = teamPages.read(queryOf(request));
    const rows = await teamsOf(db, { userId: caller.id, ...page });
    const grants = await grantsOf(db, { userId: caller.id });
    return teamPages.page(rows, page, (row) => presentTeam(row, grants, now));
}

async function showTeam({ db, caller, team, now }) {
    const membership = { userId: caller.id, teamId: team.id };
    const [row] = await teamsOf(db, membership);
    return presentTeam(found(row), await grantsOf(db, membership), now);
}

async function replayTeam(context) {
    const { db, caller, request } = context;
    const id = sentId(request);
    if (!id) return null;
    if (!(await findTeam(db, { id }))) return replayDeleted(context, id);
    return (await findMemberRow(db, { teamId: id, userId: caller.id })) && showTeam({ ...context, team: { id } });
}

async function createTeam(context) {
    const { db, caller, request, reply, now } = context;
    const { id = newId() } = checkedBody(request, clientIdSchema);
    const team = { id, ...checkedBody(request, teamSchema), ownerId: caller.id, createdAt: now };
    const owned = (await membershipsOf(db, { userId: caller.id })).filter(({ role }) => role === 'owner');
    context.quotas.require('teams', owned.length + 1);
    await changeEntitlement(context, caller, trialStarted);
    await insertTeam(db, team);
    await insertMembership(db, { teamId: team.id, userId: caller.id, role: 'owner', joinedAt: now });
    const inTeam = { ...context, team };
    await recordActivity(inTeam, 'team.created', team.id);
    announceAccess(context, caller.id, team.id);
    reply.code(201);
    return showTeam(inTeam);
}

async function editTeam(context) {
    const { db, team, request } = context;
    const { name, vatNumber } = checkedBody(request, teamChangeSchema, { base: await findTeam(db, { id: team.id }) });
    await updateTeam(db, { id: team.id, vatNumber });
    if (name !== team.name) {
        await updateTeam(db, { id: team.id, name });
        await recordActivity(context, 'team.renamed', team.id);
    }
    return showTeam(context);
}

async function dissolveTeam(context) {
    const { db, team } = context;
    for (const userId of Object.values(await membersWhoSee(db, team.id, null)).flat())
        announceAccess(context, userId, team.id);
    await hideTeam(db, team.id, context.now);
    await retireId(context, team.id);
    return team.id;
}

const purgeTeam = ({ purger }, id) => purger.start('teams', id);

async function transferTeam(context) {
    const { db, team, caller, request } = context;
    const { userId } = checkedBody(request, transferSchema);
    const member = await findMemberRow(db, { teamId: team.id, userId });
    if (!mayBecomeOwner(member?.role)) throw invalidFields({ userId: 'Scegli un amministratore del team' });
    // The lock keeps the account from being deleted as it becomes the Owner.
    const heir = await lockedUser(db, userId);
    if (!heir) throw new Refusal('conflict');

    await changeEntitlement(context, heir, trialStarted);
    await updateMembership(db, { teamId: team.id, userId: caller.id, role: 'admin' });
    await updateMembership(db, { teamId: team.id, userId, role: 'owner' });
    await updateTeam(db, { id: team.id, ownerId: userId });
    await recordActivity(context, 'team.transferred', userId);
    announce(context, 'access.changed', null);
    return showTeam(context);
}

export function teamRoutes(app) {
    app.get('/teams', signedIn(), listTeams);
    app.post('/teams', signedIn({ replay: replayTeam, isPaid: ({ caller }) => caller.trialUsed }), createTeam);
    app.get('/teams/:teamId', needs('team', 'team.read', { withoutAmounts: holdsNoAmounts }), showTeam);
    app.patch('/teams/:teamId', needs('team', 'team.rename'), editTeam);
    app.delete('/teams/:teamId', needs('team', 'team.delete', {}, { afterCommit: purgeTeam }), dissolveTeam);
    app.post('/teams/:teamId/transfer', needs('team', 'team.transfer'), transferTeam);
    memberRoutes(app);
}
