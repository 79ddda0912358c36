import { sql } from 'kysely';
import { sumOf } from '../../domain/records.js';
import { grantedTo } from '../access/queries.js';
import { actorOf, nameOf } from '../account/queries.js';
import { keyset } from '../db/paging.js';
import { command, insertInto, manyRows, oneRow } from '../db/queries.js';
import { entryPages } from '../entries/queries.js';

export const insertImportPart = insertInto('imports');

export const markUndone = command((db, { teamId, id, undoneAt }) =>
    db.updateTable('imports').set({ undoneAt, entryIds: '[]' }).where('teamId', '=', teamId).where('id', '=', id),
);

const partsIn = (db, { teamId, granteeId }) =>
    db
        .selectFrom('imports')
        .innerJoin('projects', 'projects.id', 'imports.projectId')
        .where('imports.teamId', '=', teamId)
        .where('projects.deletedAt', 'is', null)
        .$if(Boolean(granteeId), (query) => query.where('imports.projectId', 'in', grantedTo(db, granteeId)));

const PART_COLUMNS = ['id', 'projectId', 'name', 'authorId', 'createdAt', 'undoneAt', 'rowCount', 'actualCents'];

const shownPartsIn = (db, visible) =>
    partsIn(db, visible)
        .select(PART_COLUMNS.map((column) => `imports.${column}`))
        .select(['projects.name as projectName', nameOf('imports.authorId', 'authorName')])
        .orderBy('projects.name');

/** An import's part in each project, or in those granted to `granteeId`. */
export const partsOfImport = manyRows((db, { id, createdAt, ...visible }) =>
    shownPartsIn(db, visible).where((eb) => eb.and({ 'imports.id': id, 'imports.createdAt': createdAt })),
);

const entryIdLists = manyRows((db, { teamId, id }) =>
    db.selectFrom('imports').select('entryIds').where('teamId', '=', teamId).where('id', '=', id),
);

export const entryIdsOfImport = async (db, key) =>
    (await entryIdLists(db, key)).flatMap(({ entryIds }) => JSON.parse(entryIds));

export const importPages = keyset(['imports.createdAt', 'imports.id']);

export const listImports = manyRows((db, slots) =>
    importPages.apply(partsIn(db, slots).select(['imports.createdAt', 'imports.id']).distinct(), slots),
);

const importCounts = oneRow((db, { teamId }) =>
    db
        .selectFrom('imports')
        .select((eb) => eb(eb.fn.countAll(), '+', eb.fn.count('undoneAt')).as('version'))
        .where('teamId', '=', teamId),
);

/** `{ version }`, which changes whenever the team saves or undoes an import. */
export const importsVersionOf = ({ db, team }) => importCounts(db, { teamId: team.id });

export const costPage = manyRows((db, { projectId, ...page }) =>
    entryPages.apply(
        db
            .selectFrom('entries')
            .select(['id', 'date', 'seq', 'parentId', 'line', 'expectedCents', 'fields'])
            .where('projectId', '=', projectId)
            .where('kind', '=', sql.lit('cost')),
        page,
    ),
);

export function presentImport(parts) {
    const [{ id, name, createdAt, undoneAt, ...first }] = parts;
    const [authorId, authorName] = actorOf(first.authorId, first.authorName);
    const projects = parts.map(({ projectId, projectName, rowCount, actualCents }) => ({
        projectId,
        projectName,
        rowCount,
        actualCents,
    }));
    const total = (figure) => sumOf(projects, (project) => project[figure]);
    return {
        id,
        name,
        createdAt,
        undoneAt,
        authorId,
        authorName,
        rowCount: total('rowCount'),
        actualCents: total('actualCents'),
        projects,
    };
}
