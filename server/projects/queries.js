import { PROJECT_FIELDS } from '../../domain/schemas/project.js';
import { grantedTo } from '../access/queries.js';
import { keyset } from '../db/paging.js';
import { deleteBy, insertInto, lockById, manyRows, oneRow, updateById } from '../db/queries.js';
import { matchesSearch, searchTextOf } from '../db/search.js';

export const insertProject = insertInto('projects');
export const lockProject = lockById('projects');
export const updateProjectRow = updateById('projects');
export const removeProject = deleteBy('projects', 'id');

/** The columns that hold what the Project Form edits. */
export const planColumnsOf = (project) => ({
    name: project.name,
    searchText: searchTextOf(project.name, project.client),
    plan: JSON.stringify(Object.fromEntries(PROJECT_FIELDS.map((field) => [field, project[field]]))),
});

/** The project as the API shows it, plus `alertCount` and the server's own bookkeeping in `ledger`. */
export const projectFrom = (row) =>
    Object.assign(JSON.parse(row.plan), {
        id: row.id,
        teamId: row.teamId,
        currency: 'EUR',
        status: row.status,
        completedOn: row.completedOn,
        health: row.health,
        alertCount: row.alertCount,
        version: row.version,
        createdAt: row.createdAt,
        updatedAt: row.updatedAt,
        ledger: {
            stamp: row.stamp,
            lastSeq: row.lastSeq,
            totals: {
                actualCents: row.actualCents,
                estimatedCents: row.estimatedCents,
                expectedCents: row.expectedCents,
            },
        },
    });

export const presentProject = (project) => ({ ...project, ledger: undefined });

const findProjectRow = oneRow((db, { id }) => db.selectFrom('projects').selectAll().where('id', '=', id));

export async function findProject(db, id) {
    const row = await findProjectRow(db, { id });
    return row && projectFrom(row);
}

export const projectPages = keyset(['projects.createdAt', 'projects.id']);

export const listProjects = manyRows((db, { teamId, archived, granteeId, pattern, ...page }) =>
    projectPages
        .apply(db.selectFrom('projects').selectAll(), page)
        .where('teamId', '=', teamId)
        .where('archived', '=', archived)
        .$if(Boolean(granteeId), (query) => query.where('id', 'in', grantedTo(db, granteeId)))
        .$if(Boolean(pattern), (query) => query.where(matchesSearch('projects', pattern))),
);
