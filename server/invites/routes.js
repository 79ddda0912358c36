import { needs, signedIn } from '../access/guardRoutes.js';
import { PER_ADDRESS } from '../auth/rateLimits.js';
import { found, Refusal } from '../errors.js';
import { queryOf } from '../http/input.js';
import { accessColumnsOf, existingProjectIds, insertMembership, replaceGrants } from '../teams/members.js';
import { lockTeam } from '../teams/queries.js';
import { announceInvite } from './announce.js';
import * as invites from './queries.js';
import {
    createInvite,
    mailNewInvite,
    prepareResending,
    replayInvite,
    requireUnanswered,
    resendInvite,
} from './sending.js';

const listing = (filterOf) => async (context) => {
    const page = invites.invitePages.read(queryOf(context.request));
    const rows = await invites.listInvites(context.db, { ...filterOf(context), ...page });
    return invites.invitePages.page(rows, page, (row) => invites.presentInvite(row, context.now));
};

const closingAs = (status) => async (context) => {
    const { db, target: invite } = context;
    requireUnanswered(invite);
    await invites.updateInvite(db, { id: invite.id, status });
    return announceInvite(context, invite.id, `invite.${status}`);
};

async function acceptInvite(context) {
    const { db, caller, target: invite, now } = context;
    const { id, teamId } = invite;
    requireUnanswered(invite);
    if (invites.statusOf(invite, now) === 'expired') throw new Refusal('invite_expired');
    await insertMembership(db, { teamId, userId: caller.id, ...accessColumnsOf(invite), joinedAt: now });
    const projectIds = await existingProjectIds(db, teamId, JSON.parse(invite.projectIds));
    await replaceGrants(db, { teamId, userId: caller.id, projectIds });
    await invites.updateInvite(db, { id, status: 'accepted' });
    return announceInvite(context, id, 'member.joined', caller.id);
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
        createInvite,
    );
    app.post(
        '/invites/:inviteId/resend',
        needs('team', 'invite.send', ofTeam, mailing(resendInvite)),
        prepareResending,
    );
    app.post('/invites/:inviteId/revoke', needs('team', 'member.manage', ofTeam), closingAs('revoked'));

    app.get(
        '/invites',
        signedIn(),
        listing(({ caller, now }) => ({ email: caller.email, pendingAt: now })),
    );
    app.post('/invites/:inviteId/accept', signedIn({ target: ownInvite, guard: requireProvenMailbox }), acceptInvite);
    app.post(
        '/invites/:inviteId/decline',
        signedIn({ target: ownInvite, guard: requireProvenMailbox }),
        closingAs('declined'),
    );
}
