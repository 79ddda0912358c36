import { CHANGE_FIELDS } from '../../domain/changeOrders.js';
import { pick } from '../../domain/records.js';
import { actorOf, nameOf } from '../account/queries.js';
import { deleteBy, insertInto, manyRows, oneRow } from '../db/queries.js';

const insertRow = insertInto('changeOrders');
export const removeChange = deleteBy('changeOrders', 'id');

export const insertChange = (db, { id, projectId, date, authorId, createdAt, ...fields }) =>
    insertRow(db, { id, projectId, date, authorId, createdAt, fields: JSON.stringify(fields) });

const changeFrom = ({ fields, ...row }) => ({ ...row, ...JSON.parse(fields) });

const changeOrders = (db) =>
    db.selectFrom('changeOrders').selectAll().select(nameOf('changeOrders.authorId', 'authorName'));

const rowWithId = oneRow((db, { id }) => changeOrders(db).where('id', '=', id));

/** In any project. */
export async function findChange(db, id) {
    const row = await rowWithId(db, { id });
    return row && changeFrom(row);
}

const rowsOf = manyRows((db, { projectId }) =>
    changeOrders(db).where('projectId', '=', projectId).orderBy('date').orderBy('createdAt').orderBy('id'),
);

/** Oldest first. */
export const changesOf = async (db, projectId) => (await rowsOf(db, { projectId })).map(changeFrom);

export function presentChange(change) {
    const [authorId, authorName] = actorOf(change.authorId, change.authorName);
    return { ...pick(change, ['id', 'projectId', ...CHANGE_FIELDS, 'createdAt']), authorId, authorName };
}
