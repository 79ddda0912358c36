import { may } from '../../domain/permissions.js';
import { pick } from '../../domain/records.js';
import { ROLES } from '../../domain/vocabulary.js';
import { actorOf, nameOf } from '../account/queries.js';
import { keyset } from '../db/paging.js';
import { command, countAs, insertInto, manyRows, oneRow, updateById } from '../db/queries.js';
import { accessOf } from '../teams/members.js';

export const insertInvite = insertInto('invites');
export const updateInvite = updateById('invites');

export const revokePendingTo = command((db, { teamId, email, exceptId }) =>
    db
        .updateTable('invites')
        .set({ status: 'revoked' })
        .where((eb) => eb.and({ teamId, email, status: 'pending' }))
        .where('id', '!=', exceptId),
);

/** An invite is worth only as much as its sender's right to send it. Gives the addresses. */
export const revokeOrphans = manyRows((db, { teamId }) =>
    db
        .updateTable('invites')
        .set({ status: 'revoked' })
        .where((eb) => eb.and({ teamId, status: 'pending' }))
        .where(
            'createdBy',
            'not in',
            db
                .selectFrom('memberships')
                .select('userId')
                .where('teamId', '=', teamId)
                .where(
                    'role',
                    'in',
                    ROLES.filter((role) => may({ role }, 'invite.send')),
                ),
        )
        .returning('email'),
);

export const countPendingToOthers = oneRow((db, { teamId, email, now }) =>
    db
        .selectFrom('invites')
        .select(countAs('count'))
        .where((eb) => eb.and({ teamId, status: 'pending' }))
        .where('email', '!=', email)
        .where('expiresAt', '>', now),
);

const invites = (db) =>
    db
        .selectFrom('invites')
        .innerJoin('teams', 'teams.id', 'invites.teamId')
        .selectAll('invites')
        .select(['teams.name as teamName', nameOf('invites.createdBy', 'invitedByName')]);

export const findInvite = oneRow((db, { id }) => invites(db).where('invites.id', '=', id));

export const invitePages = keyset(['invites.createdAt', 'invites.id']);

export const listInvites = manyRows((db, { teamId, email, pendingAt, ...page }) =>
    invites(db)
        .where(teamId ? 'teamId' : 'email', '=', teamId ?? email)
        .$if(Boolean(pendingAt), (query) => query.where('status', '=', 'pending').where('expiresAt', '>', pendingAt))
        .$if(Boolean(page.rowLimit), (query) => invitePages.apply(query, page)),
);

export const statusOf = ({ status, expiresAt }, now) => (status === 'pending' && expiresAt <= now ? 'expired' : status);

export function presentInvite(row, now) {
    const [createdBy, invitedByName] = actorOf(row.createdBy, row.invitedByName);
    const projectIds = JSON.parse(row.projectIds);
    return {
        ...pick(row, ['id', 'teamId', 'teamName', 'email', 'expiresAt', 'createdAt']),
        ...accessOf(row),
        projectIds,
        status: statusOf(row, now),
        mailFailed: Boolean(row.mailFailed),
        createdBy,
        invitedByName,
    };
}
