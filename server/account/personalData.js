import { seesProject } from '../../domain/permissions.js';
import { recordActivity } from '../activity/record.js';
import { endSessionsOf } from '../auth/sessions.js';
import { recordErasure } from '../backup/erasure.js';
import { presentEntitlement } from '../billing/entitlement.js';
import { deleteBy, manyRows } from '../db/queries.js';
import { entriesByAuthor } from '../entries/queries.js';
import { presentEntry } from '../entries/rows.js';
import { Refusal } from '../errors.js';
import { listInvites, presentInvite } from '../invites/queries.js';
import { announceName, grantsOf, membershipsOf } from '../teams/members.js';
import { presentUser, removeUser } from './queries.js';

const removeInvitesTo = deleteBy('invites', 'email');

const actionsBy = manyRows((db, { userId }) =>
    db
        .selectFrom('activity')
        .select(['at', 'action', 'teamId', 'projectId'])
        .where('actorId', '=', userId)
        .orderBy('at'),
);

const signInsOf = manyRows((db, { userId }) =>
    db.selectFrom('sessions').select(['createdAt', 'rotatedAt as renewedAt', 'pushToken']).where('userId', '=', userId),
);

export async function personalDataOf(context) {
    const { db, caller, now } = context;
    const userId = caller.id;
    const grants = await grantsOf(db, { userId });
    const memberships = (await membershipsOf(db, { userId })).map((membership) => ({
        ...membership,
        projectIds: grants.filter(({ teamId }) => teamId === membership.teamId).map(({ projectId }) => projectId),
    }));

    // An entry's content is the firm's, so it is left out where the user may no longer see the project.
    function presentOwnEntry(row) {
        const { id, projectId, kind, date, createdAt } = row;
        const membership = memberships.find(({ teamId }) => teamId === row.teamId);
        return membership && seesProject(membership, projectId) ? presentEntry(row) : { id, kind, date, createdAt };
    }

    return {
        exportedAt: now,
        user: presentUser(caller),
        entitlement: presentEntitlement(caller, context),
        signIns: await signInsOf(db, { userId }),
        memberships,
        invites: (await listInvites(db, { email: caller.email })).map((invite) => presentInvite(invite, now)),
        entries: (await entriesByAuthor(db, { authorId: userId })).map(presentOwnEntry),
        activity: await actionsBy(db, { userId }),
    };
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
    await endSessionsOf(context, caller.id);
    await removeUser(db, { id: caller.id });
    await recordErasure(context, caller);
    return caller.email;
}
