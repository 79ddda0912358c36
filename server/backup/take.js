import { everyPage } from '../db/paging.js';
import { manyRows } from '../db/queries.js';
import { findTeam } from '../teams/queries.js';
import { ACCOUNTS, newSnapshotFile } from './folder.js';
import { writeSnapshot } from './format.js';
import { TABLES_OF_PROJECT, TABLES_OF_TEAM } from './tables.js';

const ACCESS_TABLES = ['memberships', 'invites'];
// With what has been deleted, so that a server restored from nothing does not let it come back.
const ACCOUNT_TABLES = ['users', 'erasedAccounts', 'retiredIds'];

function pager(table, parentColumn, { order, columns }) {
    const pages = everyPage(order, (db, { parentId }) =>
        db
            .selectFrom(table)
            .$call((query) => (columns ? query.select(columns) : query.selectAll()))
            .$if(Boolean(parentColumn), (query) => query.where(parentColumn, '=', parentId)),
    );
    return async function* (db, parentId) {
        for await (const rows of pages(db, { parentId })) yield { table, rows };
    };
}

const pagersOf = (tables, parent) => Object.entries(tables).map(([table, saved]) => pager(table, parent, saved));
const [teamPagers, projectPagers] = [pagersOf(TABLES_OF_TEAM, 'teamId'), pagersOf(TABLES_OF_PROJECT, 'projectId')];
const accountPagers = ACCOUNT_TABLES.map((table) => pager(table, null, { order: ['id'] }));

async function* accountPages(db) {
    for (const pages of accountPagers) yield* pages(db);
}

/** Parents come before their children. A deleted project may not have been purged yet, and its rows are left out. */
async function* pagesOf(db, teamId) {
    const projects = await db.selectFrom('projects').select(['id', 'deletedAt']).where('teamId', '=', teamId).execute();
    const deleted = new Set(projects.filter(({ deletedAt }) => deletedAt).map(({ id }) => id));
    const isKept = (row) => !deleted.has(row.projectId ?? row.id) || row.action === 'project.deleted';
    for (const pages of teamPagers) {
        for await (const { table, rows } of pages(db, teamId)) {
            if (rows.some(isKept)) yield { table, rows: rows.filter(isKept) };
        }
    }
    for (const { id } of projects.filter(isKept)) {
        for (const pages of projectPagers) yield* pages(db, id);
    }
}

/** Former members too, or a restore into an empty server would credit their entries to a deleted user. */
const accountsOf = manyRows((db, { teamId }) => {
    const everJoinedOrLeft = db
        .selectFrom('activity')
        .select('targetId')
        .where('projectId', 'is', null)
        .where('teamId', '=', teamId)
        .where('targetType', '=', 'member');
    const members = db.selectFrom('memberships').select('userId').where('teamId', '=', teamId);
    return db.selectFrom('users').selectAll().where('id', 'in', members.union(everJoinedOrLeft));
});

const grantPages = everyPage(['userId', 'projectId'], (db, { teamId }) =>
    db.selectFrom('grants').selectAll().where('teamId', '=', teamId),
);

/** Every name and address is in the head, so that erasing an account need not decrypt the rest. */
async function headOf(db, team, takenAt) {
    const head = { takenAt, team, users: await accountsOf(db, { teamId: team.id }) };
    for (const table of ACCESS_TABLES) {
        head[table] = await db.selectFrom(table).selectAll().where('teamId', '=', team.id).execute();
    }
    // A large team has 100,000 of these.
    head.grants = [];
    for await (const rows of grantPages(db, { teamId: team.id })) head.grants.push(...rows);
    return head;
}

async function teamContents(db, takenAt, id) {
    const team = await findTeam(db, { id });
    return team && { head: await headOf(db, team, takenAt), pages: pagesOf(db, id) };
}

// All of them, since an account that joins or leaves a team between two snapshots could be missed by both.
async function accountContents(db, takenAt) {
    const anyone = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
    return anyone && { head: { takenAt }, pages: accountPages(db) };
}

/** In the order in which to restore them. */
export async function everySubject(db) {
    const teams = await db.selectFrom('teams').select('id').where('deletedAt', 'is', null).execute();
    return [ACCOUNTS, ...teams.map(({ id }) => id)];
}

/** Gives the new file, or nothing when there is no such team, or no account. */
export function takeSnapshot({ database, settings, clock }, subject) {
    return database.readAtOneInstant(async (db) => {
        const takenAt = clock().toISOString();
        const contents = await (subject === ACCOUNTS ? accountContents : teamContents)(db, takenAt, subject);
        if (!contents) return undefined;
        const file = newSnapshotFile(settings.dataDir, subject, takenAt);
        await writeSnapshot(file, database.secrets, contents.head, contents.pages);
        return file;
    });
}
