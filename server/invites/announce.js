import { findUser } from '../account/queries.js';
import { recordActivity } from '../activity/record.js';
import { announceAccess } from '../realtime/events.js';
import { findInvite, presentInvite, revokeOrphans } from './queries.js';

async function tellAddressee(context, { email, teamId }) {
    const addressee = await findUser(context.db, { email });
    if (addressee) announceAccess(context, addressee.id, teamId);
}

/** Records what happened to an invite, tells its addressee's devices, and gives the invite as it now is. */
export async function announceInvite(context, id, action, targetId = id) {
    const invite = presentInvite(await findInvite(context.db, { id }), context.now);
    await recordActivity({ ...context, team: { id: invite.teamId } }, action, targetId, { role: invite.role });
    await tellAddressee(context, invite);
    return invite;
}

/** Follows any change that may have cost somebody the right to invite. */
export async function revokeOrphanedInvites(context, teamId) {
    for (const { email } of await revokeOrphans(context.db, { teamId }))
        await tellAddressee(context, { email, teamId });
}
