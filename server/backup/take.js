import { sql } from 'kysely';
import { manyRows } from '../db/queries.js';
import { findTeam } from '../teams/queries.js';
import { newSnapshotFile } from './folder.js';
import { writeSnapshot } from './format.js';
import { TABLES_OF_PROJECT, TABLES_OF_TEAM } from './tables.js';

// Only one page is in memory, and requests are answered between one and the next.
const PAGE_ROWS = 500;

const ACCESS_TABLES = ['memberships', 'grants', 'invites'];

function pager(table, parentColumn, { order, columns: saved }) {
    const columns = sql.join(order.map((name) => sql.ref(name)));
    const pageAfter = manyRows((db, { parentId, ...last }) =>
        db
            .selectFrom(table)
            .$call((query) => (saved ? query.select(saved) : query.selectAll()))
            .where(parentColumn, '=', parentId)
            .$if(order[0] in last, (query) => query.where(sql`(${columns}) > (${sql.join(Object.values(last))})`))
            .orderBy(columns)
            .limit(PAGE_ROWS),
    );
    return async function* (db, parentId) {
        let rows = await pageAfter(db, { parentId });
        while (rows.length > 0) {
            yield { table, rows };
            if (rows.length < PAGE_ROWS) return;
            const last = rows.at(-1);
            rows = await pageAfter(db, { parentId, ...Object.fromEntries(order.map((name) => [name, last[name]])) });
        }
    };
}

const pagersOf = (tables, parent) => Object.entries(tables).map(([table, saved]) => pager(table, parent, saved));
const [teamPagers, projectPagers] = [pagersOf(TABLES_OF_TEAM, 'teamId'), pagersOf(TABLES_OF_PROJECT, 'projectId')];

/** Parents come before their children. */
async function* pagesOf(db, teamId) {
    for (const pages of teamPagers) yield* pages(db, teamId);
    for (const { id } of await db.selectFrom('projects').select('id').where('teamId', '=', teamId).execute()) {
        for (const pages of projectPagers) yield* pages(db, id);
    }
}

/** Former members too, or a restore into an empty server would credit their entries to a deleted user. */
const accountsOf = manyRows((db, { teamId }) => {
    const namedIn = (column) =>
        db.selectFrom('activity').select(column).where('projectId', 'is', null).where('teamId', '=', teamId);
    const members = db.selectFrom('memberships').select('userId').where('teamId', '=', teamId);
    return db
        .selectFrom('users')
        .selectAll()
        .where('id', 'in', members.union(namedIn('actorId')).union(namedIn('targetId')));
});

/** Every name and address is in the head, so that erasing an account need not decrypt the rest. */
async function headOf(db, team, takenAt) {
    const head = { takenAt, team, users: await accountsOf(db, { teamId: team.id }) };
    for (const table of ACCESS_TABLES) {
        head[table] = await db.selectFrom(table).selectAll().where('teamId', '=', team.id).execute();
    }
    return head;
}

export const everyTeamId = async (db) => (await db.selectFrom('teams').select('id').execute()).map(({ id }) => id);

/** Gives the new file, or nothing when there is no such team. */
export function takeSnapshot({ database, settings, clock }, teamId) {
    return database.readAtOneInstant(async (db) => {
        const team = await findTeam(db, { id: teamId });
        if (!team) return undefined;
        const takenAt = clock().toISOString();
        const file = newSnapshotFile(settings.dataDir, teamId, takenAt);
        await writeSnapshot(file, database.secrets, await headOf(db, team, takenAt), pagesOf(db, teamId));
        return file;
    });
}
