// The rows of a save, checked as typed costs are.
import { ENTRY_FIELDS } from '../../domain/entries.js';
import { IMPORT_LIMITS, TOO_MANY_ROWS } from '../../domain/imports/limits.js';
import { pick } from '../../domain/records.js';
import { InvalidInput, isRecord } from '../../domain/schemas/check.js';
import { checkEntry } from '../../domain/schemas/entry.js';
import { isUuid } from '../../domain/schemas/fields.js';
import { entryRowsById, usedAmong } from '../entries/batches.js';
import { entryFrom } from '../entries/rows.js';
import { requireUnused } from '../entries/writes.js';
import { invalidFields, Refusal } from '../errors.js';
import { checkShape, largeBodyOf } from '../http/input.js';

const ROW_FIELDS = ['id', 'date', ...ENTRY_FIELDS.cost];

const idIn = (value) => (isUuid(value) ? value.toLowerCase() : null);

const rowRefusal = (index, fields) =>
    new Refusal('invalid', {
        message: `Riga ${index + 1}: ${Object.values(fields)[0]}`,
        fields: Object.fromEntries(Object.entries(fields).map(([name, message]) => [`rows.${index}.${name}`, message])),
    });

/** The request's rows by project, each as `{ index, id, key, parentKey, input }`. */
export async function rowsByProject({ request, giveWay }) {
    const { rows } = largeBodyOf(request);
    if (!Array.isArray(rows) || rows.length === 0) throw invalidFields({ rows: 'Non ci sono righe da importare' });
    if (rows.length > IMPORT_LIMITS.rows) throw invalidFields({ rows: TOO_MANY_ROWS });
    const [byProject, ids] = [new Map(), new Set()];
    for (const [index, row] of rows.entries()) {
        await giveWay();
        if (!isRecord(row) || (row.kind ?? 'cost') !== 'cost')
            throw rowRefusal(index, { kind: 'Si importano solo costi' });
        const [id, projectId] = [idIn(row.id), idIn(row.projectId)];
        if (!projectId) throw rowRefusal(index, { projectId: 'Scegli il progetto' });
        if (id && ids.has(id)) throw rowRefusal(index, { id: 'Due righe hanno lo stesso identificativo' });
        ids.add(id);
        if (!byProject.has(projectId)) byProject.set(projectId, []);
        const input = Object.assign(pick(row, ROW_FIELDS), { kind: 'cost' });
        byProject.get(projectId).push({ index, id, key: row.key, parentKey: row.parentKey, input });
    }
    return byProject;
}

function checkedCost({ index, input }, options) {
    try {
        checkShape(input);
        return checkEntry(input, options);
    } catch (error) {
        throw error instanceof InvalidInput || error instanceof Refusal ? rowRefusal(index, error.fields) : error;
    }
}

/** A `parentKey` whose row is not among these, because it was left out or sent to another job, links nothing. */
function withParentIds(rows) {
    const idsByKey = new Map(rows.map(({ key, id }) => [key, id]));
    return rows.map((row) => {
        const parentId = !row.input.parentId && row.parentKey && idsByKey.get(row.parentKey);
        return parentId ? { ...row, input: { ...row.input, parentId } } : row;
    });
}

/**
 * The changes that add one project's rows. Given the `earlier` ones, made under the same version of the project, it
 * checks again only the linked rows, whose parents may have changed.
 */
export async function additionsOf(context, givenRows, earlier) {
    const { db, project, caller, now, giveWay } = context;
    const rows = withParentIds(givenRows);
    const linked = rows.filter(({ input }) => input.parentId);
    const parentIds = new Set(linked.map(({ input }) => idIn(input.parentId)).filter(Boolean));
    const parents = (await entryRowsById(db, [...parentIds], giveWay)).filter(
        ({ projectId }) => projectId === project.id,
    );
    const lines = new Map(
        [...parents.map(entryFrom), ...(earlier ?? []).map(({ after }) => after)].map((line) => [line.id, line]),
    );
    const authorship = { authorId: caller.id, createdAt: now, updatedAt: now, version: 1 };

    for (const row of [...(earlier ? [] : rows.filter(({ input }) => !input.parentId)), ...linked]) {
        const cost = checkedCost(row, { project, parent: lines.get(idIn(row.input.parentId)) });
        lines.set(row.id, Object.assign(cost, authorship));
        await giveWay?.();
    }
    requireUnused(
        await usedAmong(
            db,
            rows.map(({ id }) => id),
            giveWay,
        ),
    );
    return rows.map(({ id }) => ({ after: lines.get(id) }));
}
