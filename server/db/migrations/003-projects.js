import { sql } from 'kysely';
import { childOf, createTable, FLAG, ID, indexOn, INTEGER, OPTIONAL_TEXT, TEXT } from './columns.js';

const teamId = ['text', childOf('teams')];
const projectId = ['text', childOf('projects')];
const amounts = { actualCents: INTEGER, estimatedCents: INTEGER, expectedCents: INTEGER };

async function createProjects(db) {
    await createTable(db, 'projects', {
        id: ID,
        teamId,
        name: TEXT,
        status: TEXT,
        archived: FLAG,
        completedOn: OPTIONAL_TEXT,
        version: INTEGER,
        health: TEXT,
        alertCount: INTEGER,
        ...amounts,
        lastSeq: INTEGER,
        stamp: TEXT,
        createdAt: TEXT,
        updatedAt: TEXT,
        searchText: TEXT,
        plan: TEXT,
    });
    await indexOn(db, 'projects', ['teamId', 'archived', 'createdAt', 'id']).execute();

    await createTable(db, 'grants', { teamId, userId: ['text', childOf('users')], projectId }, ['userId', 'projectId']);
    await indexOn(db, 'grants', ['projectId']).execute();
    await indexOn(db, 'grants', ['teamId', 'userId']).execute();
}

async function createEntries(db) {
    await createTable(db, 'entries', {
        id: ID,
        projectId,
        seq: INTEGER,
        kind: TEXT,
        date: TEXT,
        authorId: TEXT,
        createdAt: TEXT,
        updatedAt: TEXT,
        // The columns from here to searchText follow from `fields`, and serve filters and sums.
        category: OPTIONAL_TEXT,
        direction: OPTIONAL_TEXT,
        line: OPTIONAL_TEXT,
        unforeseen: FLAG,
        ...amounts,
        varianceCents: INTEGER,
        searchText: TEXT,
        fields: TEXT,
    });
    await indexOn(db, 'entries', ['projectId', 'date', 'seq']).execute();
    await indexOn(db, 'entries', ['projectId', 'kind', 'date', 'seq']).where(sql.ref('kind'), '!=', 'cost').execute();
    // Holds all that a cost filter reads, so that a filtered total never visits the rows.
    await db.schema
        .createIndex('entries_costs')
        .on('entries')
        .columns([
            'projectId',
            'kind',
            'date',
            'seq',
            'category',
            'line',
            'unforeseen',
            ...Object.keys(amounts),
            'searchText',
        ])
        .where('kind', '=', 'cost')
        .execute();
    await indexOn(db, 'entries', ['projectId', 'varianceCents', 'seq']).where('varianceCents', '>', 0).execute();

    // The ids of deleted entries and of invoices, so that sending one again saves nothing.
    await createTable(db, 'spentIds', { id: ID, projectId, orderId: OPTIONAL_TEXT });
    await indexOn(db, 'spentIds', ['projectId']).execute();

    await createTable(db, 'days', { projectId, date: TEXT, totals: TEXT }, ['projectId', 'date']);
}

async function createAlerts(db) {
    await createTable(db, 'alerts', {
        id: ID,
        teamId,
        projectId,
        kind: TEXT,
        severity: TEXT,
        message: TEXT,
        category: OPTIONAL_TEXT,
        since: TEXT,
        resolved: FLAG,
        resolvedAt: OPTIONAL_TEXT,
        acknowledgedBy: OPTIONAL_TEXT,
        createdAt: TEXT,
    });
    await indexOn(db, 'alerts', ['projectId', 'kind']).unique().where(sql.ref('resolved'), '=', 0).execute();
    await indexOn(db, 'alerts', ['projectId', 'resolved', 'createdAt', 'id']).execute();
    await indexOn(db, 'alerts', ['teamId', 'resolved', 'createdAt', 'id']).execute();
}

export async function up(db) {
    await createProjects(db);
    await createEntries(db);
    await createAlerts(db);
    await createTable(db, 'exports', {
        id: ID,
        projectId,
        periodFrom: TEXT,
        periodTo: TEXT,
        sections: TEXT,
        fileUrl: OPTIONAL_TEXT,
        createdBy: TEXT,
        createdAt: TEXT,
    });
    await indexOn(db, 'exports', ['projectId', 'createdAt', 'id']).execute();
}
