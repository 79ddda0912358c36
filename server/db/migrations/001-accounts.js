import { childOf, createTable, FLAG, ID, indexOn, INTEGER, OPTIONAL_TEXT, TEXT } from './columns.js';

export async function up(db) {
    await createTable(db, 'users', {
        id: ID,
        email: TEXT,
        displayName: TEXT,
        passwordHash: OPTIONAL_TEXT,
        emailVerified: FLAG,
        theme: TEXT,
        notifications: TEXT,
        createdAt: TEXT,
        trialUsed: FLAG,
        onTrial: FLAG,
        renews: FLAG,
        entitledUntil: OPTIONAL_TEXT,
    });
    await indexOn(db, 'users', ['email']).unique().execute();

    await createTable(db, 'sessions', {
        id: ID,
        userId: ['text', childOf('users')],
        generation: INTEGER,
        rotatedAt: TEXT,
        codeVerifiedAt: OPTIONAL_TEXT,
        pushToken: OPTIONAL_TEXT,
        createdAt: TEXT,
    });
    await indexOn(db, 'sessions', ['userId']).execute();
    await indexOn(db, 'sessions', ['pushToken']).execute();

    await createTable(db, 'signInCodes', { id: ID, codeDigest: TEXT, tries: INTEGER, expiresAt: TEXT });
    await createTable(db, 'attempts', { id: ID, count: INTEGER, expiresAt: TEXT });
    await createTable(db, 'nightlyRuns', { id: ID, startedAt: TEXT, finishedAt: OPTIONAL_TEXT });
}
