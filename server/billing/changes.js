import { updateUser } from '../account/queries.js';
import { announceAccess, announce } from '../realtime/events.js';
import { membershipsOf } from '../teams/members.js';

/** Applies one of the changes in `entitlement.js` to a locked account, and tells the teams that it keeps writable. */
export async function changeEntitlement(context, account, change) {
    const columns = change(account, context);
    if (!columns) return account;
    await updateUser(context.db, { id: account.id, ...columns });
    const owned = (await membershipsOf(context.db, { userId: account.id })).filter(({ role }) => role === 'owner');
    for (const { teamId } of owned) announce({ ...context, team: { id: teamId } }, 'access.changed', null);
    if (owned.length === 0) announceAccess(context, account.id, null);
    return { ...account, ...columns };
}
