import { v7 as newId } from 'uuid';
import { pick, sumOf } from '../../domain/records.js';
import { clientIdSchema } from '../../domain/schemas/project.js';
import { inviteSchema } from '../../domain/schemas/team.js';
import { refundAttempt, spendAttempt } from '../auth/rateLimits.js';
import { conflict, found, Refusal } from '../errors.js';
import { checkedBody, sentId } from '../http/input.js';
import { inviteMail } from '../mail/messages.js';
import { accessColumnsOf, checkedAccess, countMembers, findMemberRow } from '../teams/members.js';
import { lockTeam } from '../teams/queries.js';
import { DAY, later } from '../time.js';
import { announceInvite } from './announce.js';
import {
    countPendingToOthers,
    findInvite,
    insertInvite,
    presentInvite,
    revokePendingTo,
    updateInvite,
} from './queries.js';

const INVITE_LIFE = 7 * DAY;

export function requireUnanswered({ status }) {
    if (status !== 'pending') throw conflict('Questo invito non è più valido');
}

const mailLimitsOf = ({ caller }, { email }) => [
    ['inviteReceived', email],
    ['inviteSent', caller.id],
];

async function requireSendable(context, invite) {
    const { db, quotas, now } = context;
    const { teamId, email } = invite;
    if (await findMemberRow(db, { teamId, email })) throw new Refusal('already_member');
    const taken = [await countMembers(db, { teamId }), await countPendingToOthers(db, { teamId, email, now })];
    quotas.require('members', sumOf(taken, ({ count }) => count) + 1);
    for (const limit of mailLimitsOf(context, invite)) await spendAttempt(context, ...limit);
}

/** An address has one pending invite to a team: the latest. */
const supersedeOthers = (db, { id, teamId, email }) => revokePendingTo(db, { teamId, email, exceptId: id });

/** Gives whether the mail left. One that did not is noted on the invite, and counts against no limit. */
async function mail(context, invite) {
    if (await context.mailer.send(inviteMail(invite, context.settings.publicUrl))) return true;
    await context.write(async (writing) => {
        await updateInvite(writing.db, { id: invite.id, mailFailed: 1 });
        for (const limit of mailLimitsOf(context, invite)) await refundAttempt(writing, ...limit);
    });
    return false;
}

export async function replayInvite({ db, team, request, now }) {
    const invite = await findInvite(db, { id: sentId(request) });
    return invite?.teamId === team.id && presentInvite(invite, now);
}

export async function createInvite(context) {
    const { db, team, caller, request, reply, now } = context;
    const wanted = checkedBody(request, inviteSchema);
    const access = await checkedAccess(context, wanted);
    const invite = {
        id: checkedBody(request, clientIdSchema).id ?? newId(),
        teamId: team.id,
        email: wanted.email,
        ...accessColumnsOf(access),
        projectIds: JSON.stringify(access.projectIds),
        status: 'pending',
        mailFailed: 0,
        expiresAt: later(now, INVITE_LIFE),
        createdBy: caller.id,
        createdAt: now,
    };
    await requireSendable(context, invite);
    await supersedeOthers(db, invite);
    await insertInvite(db, invite);
    reply.code(201);
    return announceInvite(context, invite.id, 'invite.sent');
}

export const mailNewInvite = async (context, invite) =>
    context.reply.statusCode === 201 ? { ...invite, mailFailed: !(await mail(context, invite)) } : invite;

/** Gives the invite as it will be. Nothing of that is stored until the mail has left. */
export async function prepareResending(context) {
    const { target: invite, now } = context;
    requireUnanswered(invite);
    await requireSendable(context, invite);
    return presentInvite({ ...invite, expiresAt: later(now, INVITE_LIFE) }, now);
}

export async function resendInvite(context, invite) {
    if (!(await mail(context, invite))) throw new Refusal('mail_failed');
    const { id, teamId, expiresAt } = invite;
    return context.write(
        async (writing) => {
            const { db } = writing;
            await lockTeam(db, { id: teamId });
            requireUnanswered(found(await findInvite(db, { id })));
            await supersedeOthers(db, invite);
            await updateInvite(db, { id, expiresAt, mailFailed: 0 });
            return announceInvite(writing, id, 'invite.resent');
        },
        pick(context, ['caller']),
    );
}
