import { v7 as newId } from 'uuid';
import { clientIdSchema } from '../../domain/schemas/project.js';
import { inviteSchema } from '../../domain/schemas/team.js';
import { needs, signedIn } from '../access/guardRoutes.js';
import { findUser } from '../account/queries.js';
import { recordActivity } from '../activity/record.js';
import { PER_ADDRESS, spendAttempt } from '../auth/rateLimits.js';
import { conflict, found, Refusal } from '../errors.js';
import { checkedBody, queryOf, sentId } from '../http/input.js';
import { inviteMail } from '../mail/messages.js';
import { announceAccess } from '../realtime/events.js';
import { checkedGrants, existingProjectIds, findMemberRow, insertMembership, replaceGrants } from '../teams/members.js';
import { lockTeam } from '../teams/queries.js';
import { DAY, later } from '../time.js';
import * as invites from './queries.js';

const INVITE_LIFE = 7 * DAY;

const listing = (filterOf) => async (context) => {
    const page = invites.invitePages.read(queryOf(context.request));
    const rows = await invites.listInvites(context.db, { ...filterOf(context), ...page });
    return invites.invitePages.page(rows, page, (row) => invites.presentInvite(row, context.now));
};

/** Records what happened to an invite, tells its addressee's devices, and gives the invite as it now is. */
async function conclude(context, id, action, targetId = id) {
    const { db, now } = context;
    const invite = invites.presentInvite(await invites.findInvite(db, { id }), now);
    await recordActivity({ ...context, team: { id: invite.teamId } }, action, targetId, { role: invite.role });
    const addressee = await findUser(db, { email: invite.email });
    if (addressee) announceAccess(context, addressee.id, invite.teamId);
    return invite;
}

/** An address has one pending invite to a team: the latest. */
async function makeWayFor(context, { id, teamId, email }) {
    if (await findMemberRow(context.db, { teamId, email })) throw new Refusal('already_member');
    await spendAttempt(context, 'inviteReceived', email);
    await spendAttempt(context, 'inviteSent', context.caller.id);
    await invites.revokePendingTo(context.db, { teamId, email, exceptId: id });
}

async function replayInvite({ db, team, request, now }) {
    const invite = await invites.findInvite(db, { id: sentId(request) });
    return invite?.teamId === team.id && invites.presentInvite(invite, now);
}

async function sendInvite(context) {
    const { db, team, caller, request, reply, now } = context;
    const wanted = checkedBody(request, inviteSchema);
    const invite = {
        id: checkedBody(request, clientIdSchema).id ?? newId(),
        teamId: team.id,
        email: wanted.email,
        role: wanted.role,
        projectIds: JSON.stringify(await checkedGrants(context, wanted)),
        status: 'pending',
        mailFailed: 0,
        expiresAt: later(now, INVITE_LIFE),
        createdBy: caller.id,
        createdAt: now,
    };
    await makeWayFor(context, invite);
    await invites.insertInvite(db, invite);
    reply.code(201);
    return conclude(context, invite.id, 'invite.sent');
}

async function mailInvite({ mailer, settings, write }, invite) {
    const mailFailed = !(await mailer.send(inviteMail(invite, settings.publicUrl)));
    if (mailFailed !== invite.mailFailed) {
        await write(({ db }) => invites.updateInvite(db, { id: invite.id, mailFailed: Number(mailFailed) }));
    }
    return { ...invite, mailFailed };
}

const mailNewInvite = (context, invite) => (context.reply.statusCode === 201 ? mailInvite(context, invite) : invite);

async function mailInviteAgain(context, invite) {
    const mailed = await mailInvite(context, invite);
    if (mailed.mailFailed) throw new Refusal('mail_failed');
    return mailed;
}

function requireUnanswered({ status }) {
    if (status !== 'pending') throw conflict('Questo invito non è più valido');
}

async function resendInvite(context) {
    const { db, target: invite, now } = context;
    requireUnanswered(invite);
    await makeWayFor(context, invite);
    await invites.updateInvite(db, { id: invite.id, expiresAt: later(now, INVITE_LIFE) });
    return conclude(context, invite.id, 'invite.resent');
}

const closingAs = (status) => async (context) => {
    const { db, target: invite } = context;
    requireUnanswered(invite);
    await invites.updateInvite(db, { id: invite.id, status });
    return conclude(context, invite.id, `invite.${status}`);
};

async function acceptInvite(context) {
    const { db, caller, target: invite, now } = context;
    const { id, teamId, role } = invite;
    requireUnanswered(invite);
    if (invites.statusOf(invite, now) === 'expired') throw new Refusal('invite_expired');
    await insertMembership(db, { teamId, userId: caller.id, role, joinedAt: now });
    const projectIds = await existingProjectIds(db, teamId, JSON.parse(invite.projectIds));
    await replaceGrants(db, { teamId, userId: caller.id, projectIds });
    await invites.updateInvite(db, { id, status: 'accepted' });
    return conclude(context, id, 'member.joined', caller.id);
}

const inviteInPath = async ({ db, params }) => found(await invites.findInvite(db, { id: params.inviteId }));

async function ownInvite(context) {
    const { email, teamId } = await inviteInPath(context);
    found(email === context.caller.email);
    await lockTeam(context.db, { id: teamId });
    return inviteInPath(context);
}

function requireProvenMailbox({ caller }) {
    if (!caller.emailVerified) throw new Refusal('email_unverified');
}

export function inviteRoutes(app) {
    const ofTeam = { via: async (context) => (await inviteInPath(context)).teamId, target: inviteInPath };
    const mailing = (afterCommit) => ({ afterCommit, rateLimit: PER_ADDRESS.mail });

    app.get(
        '/teams/:teamId/invites',
        needs('team', 'member.manage'),
        listing(({ team }) => ({ teamId: team.id })),
    );
    app.post(
        '/teams/:teamId/invites',
        needs('team', 'invite.send', { replay: replayInvite }, mailing(mailNewInvite)),
        sendInvite,
    );
    app.post('/invites/:inviteId/resend', needs('team', 'invite.send', ofTeam, mailing(mailInviteAgain)), resendInvite);
    app.post('/invites/:inviteId/revoke', needs('team', 'member.manage', ofTeam), closingAs('revoked'));

    app.get(
        '/invites',
        signedIn(),
        listing(({ caller, now }) => ({ email: caller.email, pendingAt: now })),
    );
    app.post('/invites/:inviteId/accept', signedIn({ target: ownInvite, guard: requireProvenMailbox }), acceptInvite);
    app.post('/invites/:inviteId/decline', signedIn({ target: ownInvite }), closingAs('declined'));
}
