import { seesProject } from '../../domain/permissions.js';
import { pick } from '../../domain/records.js';
import { seesEntryKind } from '../../domain/withoutAmounts.js';
import { recordActivity } from '../activity/record.js';
import { endSessionsOf } from '../auth/sessions.js';
import { recordErasure } from '../backup/erasure.js';
import { presentEntitlement } from '../billing/entitlement.js';
import { everyPage } from '../db/paging.js';
import { deleteBy, manyRows } from '../db/queries.js';
import { everyEntryPage } from '../entries/queries.js';
import { presentEntry } from '../entries/rows.js';
import { Refusal } from '../errors.js';
import { revokeOrphanedInvites } from '../invites/announce.js';
import { listInvites, presentInvite } from '../invites/queries.js';
import { projectIdRows } from '../projects/queries.js';
import { accessOf, announceName, grantsOf, membershipsOf } from '../teams/members.js';
import { presentUser, removeUser } from './queries.js';

const removeInvitesTo = deleteBy('invites', 'email');

const actionPages = everyPage(['at', 'id'], (db, { teamId, userId }) =>
    db.selectFrom('activity').selectAll().where('teamId', '=', teamId).where('actorId', '=', userId),
);

// Creating or joining a team is recorded, so this also finds the teams that they have left.
const teamsEverJoined = manyRows((db, { userId }) =>
    db
        .selectFrom('teams')
        .select('id')
        .where('deletedAt', 'is', null)
        .where(
            'id',
            'in',
            db
                .selectFrom('activity')
                .select('teamId')
                .where('projectId', 'is', null)
                .where('actorId', '=', userId)
                .union(db.selectFrom('memberships').select('teamId').where('userId', '=', userId)),
        ),
);

const signInsOf = manyRows((db, { userId }) =>
    db.selectFrom('sessions').select(['createdAt', 'rotatedAt as renewedAt', 'pushToken']).where('userId', '=', userId),
);

/** For `jsonPiecesOf`. `account` is the part that the caller's own row gives. */
export async function everythingStoredAbout({ db, now }, account) {
    const { id: userId, email } = account.user;
    const grants = await grantsOf(db, { userId });
    const memberships = (await membershipsOf(db, { userId })).map((membership) => ({
        ...membership,
        ...accessOf(membership),
        projectIds: grants.filter(({ teamId }) => teamId === membership.teamId).map(({ projectId }) => projectId),
    }));
    const teams = await teamsEverJoined(db, { userId });

    async function* entries() {
        for (const { id: teamId } of teams) {
            const member = memberships.find((membership) => membership.teamId === teamId);
            // An entry's content is the firm's, so it is left out where the user may no longer see it.
            const present = (row) =>
                member && seesProject(member, row.projectId)
                    ? presentEntry(row)
                    : pick(row, ['id', 'kind', 'date', 'createdAt']);
            const isShown = ({ kind }) => seesEntryKind(member ?? {}, kind);
            for (const { id: projectId } of await projectIdRows(db, { teamId })) {
                for await (const rows of everyEntryPage(db, { projectId, authorId: userId }))
                    yield rows.filter(isShown).map(present);
            }
        }
    }

    async function* activity() {
        for (const { id: teamId } of teams) {
            for await (const rows of actionPages(db, { teamId, userId }))
                yield rows.map((row) => pick(row, ['at', 'action', 'teamId', 'projectId']));
        }
    }

    return {
        exportedAt: now,
        ...account,
        signIns: await signInsOf(db, { userId }),
        memberships,
        invites: (await listInvites(db, { email })).map((invite) => presentInvite(invite, now)),
        entries: entries(),
        activity: activity(),
    };
}

export function personalDataOf(context) {
    const { caller, longReads } = context;
    context.quotas.pace('exports', caller.id);
    return longReads.answer(context, 'personalData', {
        user: presentUser(caller),
        entitlement: presentEntitlement(caller, context),
    });
}

/** The name is stored only in the account, and the address only there and in invites. Gives the address. */
export async function eraseAccount(context) {
    const { db, caller } = context;
    const memberships = await membershipsOf(db, { userId: caller.id });
    if (memberships.some(({ role }) => role === 'owner')) throw new Refusal('owns_team');
    for (const { teamId } of memberships)
        await recordActivity({ ...context, team: { id: teamId } }, 'member.left', caller.id);
    await announceName(context);
    await removeInvitesTo(db, { email: caller.email });
    await endSessionsOf(context, caller.id, { reason: 'accountDeleted' });
    await removeUser(db, { id: caller.id });
    for (const { teamId } of memberships) await revokeOrphanedInvites(context, teamId);
    await recordErasure(context, caller);
    return caller.email;
}
