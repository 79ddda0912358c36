import { v7 as newId } from 'uuid';
import { ALERT_KINDS, DELETED_USER_NAME } from '../../domain/vocabulary.js';
import { deleteBy, lockById, oneRow, updateById } from '../db/queries.js';

export const lockUser = lockById('users');
export const updateUser = updateById('users');
export const removeUser = deleteBy('users', 'id');

export const findUser = oneRow((db, { id, email }) =>
    db
        .selectFrom('users')
        .selectAll()
        .where(id ? 'id' : 'email', '=', id ?? email),
);

/** The account as it is once nobody else can change it. */
export async function lockedUser(db, id) {
    await lockUser(db, { id });
    return findUser(db, { id });
}

const insertUnlessTaken = oneRow((db, user) =>
    db
        .insertInto('users')
        .values(user)
        .onConflict((clash) => clash.column('email').doNothing())
        .returningAll(),
);

/** Gives nothing when the address already has an account. */
export const createUser = ({ db, now }, { email, displayName, passwordHash = null }) =>
    insertUnlessTaken(db, {
        id: newId(),
        email,
        displayName,
        passwordHash,
        emailVerified: 0,
        theme: 'system',
        notifications: '{}',
        createdAt: now,
        trialUsed: 0,
        onTrial: 0,
        renews: 0,
    });

export const togglesOf = (user) => ({
    ...Object.fromEntries(ALERT_KINDS.map((kind) => [kind, true])),
    ...JSON.parse(user.notifications),
});

export const presentUser = (user) => ({
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    createdAt: user.createdAt,
    theme: user.theme,
    pushToken: user.pushToken ?? null,
    emailVerified: Boolean(user.emailVerified),
    hasPassword: Boolean(user.passwordHash),
    notifications: togglesOf(user),
});

/** For a `select`: the name of the user in `column`, which is null once the account is deleted. */
export const nameOf = (column, alias) => (eb) =>
    eb.selectFrom('users').select('displayName').whereRef('users.id', '=', column).as(alias);

/** Who did something, as `[id, name]`, from their id and what `nameOf` found. */
export function actorOf(userId, name) {
    if (!userId) return [null, null];
    return name === null ? [null, DELETED_USER_NAME] : [userId, name];
}
