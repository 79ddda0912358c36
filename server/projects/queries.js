import { randomUUID } from 'node:crypto';
import { romeDateAt } from '../../domain/dates.js';
import { pick } from '../../domain/records.js';
import { PROJECT_FIELDS, withProjectDefaults } from '../../domain/schemas/project.js';
import { projectSearchTextOf } from '../../domain/search.js';
import { grantedTo } from '../access/queries.js';
import { keyset } from '../db/paging.js';
import { countAs, deleteBy, insertInto, lockById, manyRows, oneRow, updateById } from '../db/queries.js';
import { isSearch, matchesSearch } from '../db/search.js';

export const insertProject = insertInto('projects');
export const lockProject = lockById('projects');
export const updateProjectRow = updateById('projects');
export const removeProject = deleteBy('projects', 'id');

const PLAN_FIELDS = [...PROJECT_FIELDS, 'coveredOverruns'];
const LIFE_COLUMNS = ['id', 'teamId', 'status', 'completedOn', 'version', 'createdAt', 'updatedAt'];
const STATE_COLUMNS = [...LIFE_COLUMNS, 'health', 'alertCount'];
const LEDGER_COLUMNS = ['stamp', 'lastSeq', 'evaluatedOn'];
const PUBLIC_FIELDS = [...PLAN_FIELDS, ...STATE_COLUMNS, 'currency', 'archivedOn', 'openAlerts'];

/** The columns that cannot be recomputed. */
export const PROJECT_SOURCE_COLUMNS = [...LIFE_COLUMNS, 'archived', 'lastSeq', 'plan'];

/** The columns that hold what the Project Form edits. */
export const planColumnsOf = (project) => ({
    name: project.name,
    searchText: projectSearchTextOf(project),
    plan: JSON.stringify(pick(project, PLAN_FIELDS)),
});

const planIn = (row) => withProjectDefaults(JSON.parse(row.plan));

/** A whole row from its source columns. Its figures are right once it is settled or recounted. */
export const newProjectRow = (source) => ({
    ...source,
    ...planColumnsOf(planIn(source)),
    ...{ health: 'on_track', alertCount: 0, stamp: randomUUID() },
});

/** The project as the API shows it, plus the server's own bookkeeping in `ledger`. */
export function projectFrom(row) {
    const outline = JSON.parse(row.outline);
    return Object.assign(planIn(row), pick(row, STATE_COLUMNS), {
        currency: 'EUR',
        // Nothing changes an archived project, so its last change was the archiving.
        archivedOn: row.archived ? romeDateAt(row.updatedAt) : null,
        openAlerts: outline.openAlerts,
        ledger: Object.assign(pick(row, LEDGER_COLUMNS), outline),
    });
}

export const presentProject = (project) => pick(project, PUBLIC_FIELDS);

/** A deleted project keeps its row until its entries have been purged. */
const liveProjects = (db) => db.selectFrom('projects').where('projects.deletedAt', 'is', null);

const findProjectRow = oneRow((db, { id }) => liveProjects(db).selectAll().where('id', '=', id));

export async function findProject(db, id) {
    const row = await findProjectRow(db, { id });
    return row && projectFrom(row);
}

export const projectPages = keyset(['projects.createdAt', 'projects.id']);

const matching = (db, { teamId, archived, granteeId, ...slots }) =>
    liveProjects(db)
        .where((eb) => eb.and({ teamId, archived }))
        .$if(Boolean(granteeId), (query) => query.where('id', 'in', grantedTo(db, granteeId)))
        .$if(isSearch(slots), (query) => query.where(matchesSearch('projects', slots)));

// Each of these takes a `teamId`, and may be narrowed by `archived`, `granteeId` and a search.
export const listProjects = manyRows((db, slots) => projectPages.apply(matching(db, slots).selectAll(), slots));
export const projectIdRows = manyRows((db, slots) =>
    matching(db, slots).select('id').orderBy('searchText').orderBy('id'),
);
export const countProjects = oneRow((db, slots) => matching(db, slots).select(countAs('count')));
const outlineRows = manyRows((db, slots) => matching(db, slots).select(['id', 'createdAt', 'health', 'outline']));

export const listOutlines = async (db, filters) =>
    (await outlineRows(db, filters)).map(({ id, createdAt, health, outline }) =>
        Object.assign(JSON.parse(outline), { id, createdAt, health }),
    );

export async function rowsWithIds(db, ids) {
    const rows = ids.length > 0 ? await liveProjects(db).selectAll().where('id', 'in', ids).execute() : [];
    return ids.flatMap((id) => rows.find((row) => row.id === id) ?? []);
}

export const notEvaluatedOn = manyRows((db, { teamId, today }) =>
    db
        .selectFrom('projects')
        .select('id')
        .where('teamId', '=', teamId)
        .where('archived', '=', 0)
        .where('evaluatedOn', '!=', today),
);
