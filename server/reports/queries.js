import { pick } from '../../domain/records.js';
import { presumedAudienceOf } from '../../domain/report.js';
import { actorOf, nameOf } from '../account/queries.js';
import { keyset } from '../db/paging.js';
import { insertInto, manyRows, oneRow, updateById } from '../db/queries.js';

export const insertExport = insertInto('exports');
export const updateExport = updateById('exports');

const exportsOf = (db, projectId) =>
    db
        .selectFrom('exports')
        .selectAll()
        .select(nameOf('exports.createdBy', 'createdByName'))
        .where('projectId', '=', projectId);

export const findExport = oneRow((db, { id, projectId }) => exportsOf(db, projectId).where('id', '=', id));

export const exportPages = keyset(['exports.createdAt', 'exports.id']);

export const listExports = manyRows((db, { projectId, createdBy, ...page }) =>
    exportPages
        .apply(exportsOf(db, projectId), page)
        .$if(Boolean(createdBy), (query) => query.where('createdBy', '=', createdBy)),
);

export function presentExport(row) {
    const [createdBy, createdByName] = actorOf(row.createdBy, row.createdByName);
    const shown = pick(row, ['id', 'projectId', 'periodFrom', 'periodTo', 'fileUrl', 'createdAt']);
    const sections = JSON.parse(row.sections);
    return { ...shown, sections, audience: row.audience ?? presumedAudienceOf(sections), createdBy, createdByName };
}
