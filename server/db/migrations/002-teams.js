import { sql } from 'kysely';
import { childOf, createTable, FLAG, ID, indexOn, OPTIONAL_TEXT, TEXT } from './columns.js';

// Columns that only say who did something have no foreign key: the name is looked up when reading, and an id that
// matches no account reads as a deleted user.
export async function up(db) {
    const teamId = ['text', childOf('teams')];

    await createTable(db, 'teams', {
        id: ID,
        name: TEXT,
        ownerId: ['text', (column) => column.notNull().references('users.id')],
        createdAt: TEXT,
    });
    await indexOn(db, 'teams', ['ownerId']).execute();

    const membership = { teamId, userId: ['text', childOf('users')], role: TEXT, joinedAt: TEXT };
    await createTable(db, 'memberships', membership, ['teamId', 'userId']);
    await indexOn(db, 'memberships', ['userId']).execute();
    await indexOn(db, 'memberships', ['teamId']).unique().where(sql.ref('role'), '=', 'owner').execute();

    await createTable(db, 'invites', {
        id: ID,
        teamId,
        email: TEXT,
        role: TEXT,
        projectIds: TEXT,
        status: TEXT,
        mailFailed: FLAG,
        expiresAt: TEXT,
        createdBy: TEXT,
        createdAt: TEXT,
    });
    await indexOn(db, 'invites', ['teamId', 'createdAt', 'id']).execute();
    await indexOn(db, 'invites', ['email']).execute();

    const activity = {
        id: TEXT,
        teamId,
        projectId: OPTIONAL_TEXT,
        actorId: OPTIONAL_TEXT,
        action: TEXT,
        targetType: TEXT,
        targetId: TEXT,
        details: TEXT,
        changesPlan: FLAG,
        at: TEXT,
    };
    // The key is the feed's own order, which spares every write one index.
    await createTable(db, 'activity', activity, ['teamId', 'at', 'id']);
    await indexOn(db, 'activity', ['projectId', 'at', 'id']).execute();
    await indexOn(db, 'activity', ['projectId', 'changesPlan', 'at', 'id']).where('changesPlan', '=', 1).execute();
    // Who has ever been in a team, without a pass over all that its projects recorded.
    await indexOn(db, 'activity', ['teamId', 'projectId', 'targetId']).where('projectId', 'is', null).execute();
}
