import { findUser } from '../account/queries.js';
import { insertInto } from '../db/queries.js';
import { OperatorError } from '../errors.js';
import { insertInvite } from '../invites/queries.js';
import { insertMembership } from '../teams/members.js';
import { insertTeam, removeTeam } from '../teams/queries.js';

const PERSON_COLUMNS = ['userId', 'authorId', 'actorId', 'targetId', 'createdBy', 'acknowledgedBy'];

const insertUser = insertInto('users');

/**
 * Adds the accounts that are missing, and changes none that exists. Gives `idsToday`, from a snapshot's account to
 * today's, and the addresses `leftOut`: anyone can register an address, so its new account takes the old one's place
 * only if it has proved the mailbox, or the operator names it as the Owner.
 */
export async function addMissingAccounts(db, users, ownerEmail) {
    const idsToday = new Map();
    const leftOut = [];
    for (const user of users) {
        // By id first: the account may have another address by now.
        const holder = (await findUser(db, { id: user.id })) ?? (await findUser(db, { email: user.email }));
        if (!holder) await insertUser(db, user);
        const isSamePerson = !holder || holder.id === user.id || holder.emailVerified || holder.email === ownerEmail;
        if (isSamePerson) idsToday.set(user.id, (holder ?? user).id);
        else leftOut.push(user.email);
    }
    return { idsToday, leftOut };
}

export function withIdsToday(row, idsToday) {
    const changed = PERSON_COLUMNS.filter((column) => idsToday.has(row[column]));
    return { ...row, ...Object.fromEntries(changed.map((column) => [column, idsToday.get(row[column])])) };
}

async function ownerIdOf(db, head, idsToday, ownerEmail) {
    const ownerId = ownerEmail ? (await findUser(db, { email: ownerEmail }))?.id : idsToday.get(head.team.ownerId);
    if (ownerId) return ownerId;
    throw new OperatorError(
        ownerEmail
            ? `No account has the address ${ownerEmail}.`
            : "The Owner's account was deleted, or its address now belongs to an account that has not proved the " +
                  'mailbox. Name the Owner with --owner <address>.',
    );
}

/** Brings back a team that is not there, with exactly one Owner. Gives the grants to add once the projects exist. */
export async function restoreTeam({ db, now }, head, idsToday, ownerEmail) {
    const teamId = head.team.id;
    const ownerId = await ownerIdOf(db, head, idsToday, ownerEmail);
    const ofToday = (rows) =>
        rows.filter(({ userId }) => idsToday.has(userId)).map((row) => withIdsToday(row, idsToday));
    const memberships = ofToday(head.memberships);
    const isOwners = ({ userId }) => userId === ownerId;

    // The server may have been stopped before it had purged the deleted team.
    await removeTeam(db, teamId);
    await insertTeam(db, { ...head.team, ownerId });
    await insertMembership(db, {
        teamId,
        userId: ownerId,
        joinedAt: now,
        ...memberships.find(isOwners),
        role: 'owner',
    });
    for (const member of memberships.filter((row) => !isOwners(row))) {
        await insertMembership(db, { ...member, role: member.role === 'owner' ? 'admin' : member.role });
    }
    for (const invite of head.invites) await insertInvite(db, withIdsToday(invite, idsToday));
    return ofToday(head.grants).filter((row) => !isOwners(row));
}
