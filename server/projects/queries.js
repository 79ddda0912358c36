import { randomUUID } from 'node:crypto';
import { pick } from '../../domain/records.js';
import { PROJECT_FIELDS, withProjectDefaults } from '../../domain/schemas/project.js';
import { projectSearchTextOf } from '../../domain/search.js';
import { grantedTo } from '../access/queries.js';
import { keyset } from '../db/paging.js';
import { deleteBy, insertInto, lockById, manyRows, oneRow, updateById } from '../db/queries.js';
import { isSearch, matchesSearch } from '../db/search.js';

export const insertProject = insertInto('projects');
export const lockProject = lockById('projects');
export const updateProjectRow = updateById('projects');
export const removeProject = deleteBy('projects', 'id');

const PLAN_FIELDS = [...PROJECT_FIELDS, 'coveredOverruns'];
const LIFE_COLUMNS = ['id', 'teamId', 'status', 'completedOn', 'version', 'createdAt', 'updatedAt'];
const STATE_COLUMNS = [...LIFE_COLUMNS, 'health', 'alertCount'];
const LEDGER_COLUMNS = ['stamp', 'lastSeq', 'actualCents', 'forecastCostCents', 'costsChangeOn'];
const PUBLIC_FIELDS = [...PLAN_FIELDS, ...STATE_COLUMNS, 'currency'];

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
    ...{ health: 'on_track', alertCount: 0, actualCents: 0, stamp: randomUUID() },
});

/** The project as the API shows it, plus the server's own bookkeeping in `ledger`. */
export const projectFrom = (row) =>
    Object.assign(planIn(row), pick(row, STATE_COLUMNS), { currency: 'EUR', ledger: pick(row, LEDGER_COLUMNS) });

export const presentProject = (project) => pick(project, PUBLIC_FIELDS);

const findProjectRow = oneRow((db, { id }) => db.selectFrom('projects').selectAll().where('id', '=', id));

export async function findProject(db, id) {
    const row = await findProjectRow(db, { id });
    return row && projectFrom(row);
}

export const projectPages = keyset(['projects.createdAt', 'projects.id']);

export const listProjects = manyRows((db, { teamId, archived, granteeId, ...page }) =>
    projectPages
        .apply(db.selectFrom('projects').selectAll(), page)
        .where('teamId', '=', teamId)
        .where('archived', '=', archived)
        .$if(Boolean(granteeId), (query) => query.where('id', 'in', grantedTo(db, granteeId)))
        .$if(isSearch(page), (query) => query.where(matchesSearch('projects', page))),
);

const PROJECTS_CONSULTED = 50;

export const latestProjects = manyRows((db, { teamId }) =>
    db
        .selectFrom('projects')
        .selectAll()
        .where('teamId', '=', teamId)
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .limit(PROJECTS_CONSULTED),
);
