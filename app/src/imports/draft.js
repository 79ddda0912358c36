// A review in progress: the rows as read, with the user's choices. Each function gives the next draft.
import { ENTRY_FIELDS } from '../../../domain/entries';
import { documentLookupsOf, identityOf, isSameSupplier } from '../../../domain/imports/identity';
import { needsUser } from '../../../domain/imports/readiness';
import { partsOf } from '../../../domain/imports/shares';
import { pick } from '../../../domain/records';
import { newId } from '../utils/ids';

const blankDraft = () => ({
    id: newId(),
    // Changes whenever the rows may match other stored costs than before.
    revision: 0,
    names: [],
    rows: [],
    skipped: [],
    // The rows that have been divided, by key.
    wholes: {},
    // `{ keys, version, rest }` of a save whose answer has not come. `rest` is the draft that follows it.
    sent: null,
});

const revised = (draft) => ({ ...draft, revision: draft.revision + 1 });

const withRows = (draft, change) => ({ ...draft, rows: draft.rows.flatMap(change) });

export const withFindings = (given, { names, rows, skipped }) => {
    const draft = given ?? blankDraft();
    return revised({
        ...draft,
        names: [...new Set([...draft.names, ...names])],
        rows: [...draft.rows, ...rows],
        skipped: [...draft.skipped, ...skipped],
    });
};

export const withChoice = (draft, keys, fields) => {
    const chosen = new Set(keys);
    return withRows(draft, (row) => (chosen.has(row.key) ? { ...row, ...fields } : row));
};

export const withProject = (draft, keys, projectId) =>
    withChoice(draft, keys, { projectId, projectFrom: 'user', parentFrom: null });

export const withCorrection = (draft, row, cost) => {
    const parentKey = draft.rows.find(({ key }) => key === cost.parentId)?.key ?? null;
    const fields = {
        ...pick(cost, ['date', ...ENTRY_FIELDS.cost]),
        supplierVat: row.supplierVat,
        parentId: parentKey ? null : cost.parentId,
        parentKey,
        // A row that has never had a link may still be proposed one.
        parentFrom: cost.parentId || row.parentFrom ? 'user' : null,
        projectId: row.projectId,
        projectFrom: 'user',
        categoryFrom: 'user',
        fault: null,
    };
    return revised(withChoice(draft, [row.key], fields));
};

export const withoutSupplierOf = (draft, cost) =>
    withRows(draft, (row) => (isSameSupplier(identityOf(row), identityOf(cost)) ? { ...row, choice: 'out' } : row));

export const withDivided = (draft, key, shares) => {
    const whole = draft.rows.find((row) => row.key === key);
    const divided = withRows(draft, (row) => (row === whole ? partsOf(whole, shares, newId) : row));
    return revised({ ...divided, wholes: { ...draft.wholes, [key]: whole } });
};

export const withRejoined = (draft, key) => {
    const { [key]: whole, ...wholes } = draft.wholes;
    const first = draft.rows.find(({ partOf }) => partOf === key);
    const rows = draft.rows.map((row) => (row === first ? whole : row)).filter(({ partOf }) => partOf !== key);
    return revised({ ...draft, rows, wholes });
};

/** What is left to review once the `saved` rows are stored, or null. */
export const draftAfterSaving = (draft, reviewed, saved) => {
    const marksOf = (row) =>
        [row.partOf, ...documentLookupsOf(identityOf(row), identityOf(row).number)].filter(Boolean);
    const savedMarks = new Set(saved.flatMap(marksOf));
    const rows = reviewed
        .filter(needsUser)
        // The rest of a divided document is no duplicate of the part just saved, and cannot be joined to it again.
        .map((row) =>
            marksOf(row).some((mark) => savedMarks.has(mark)) ? { ...row, choice: 'in', partOf: null } : row,
        );
    return rows.length > 0 ? { ...draft, id: newId(), rows, skipped: [], sent: null } : null;
};

/** A row as the server saves it. Its key becomes its id, so that no retry can store it twice. */
export const costOfRow = (row) => ({
    ...pick(row, ['projectId', 'date', ...ENTRY_FIELDS.cost]),
    id: row.key,
    kind: 'cost',
    parentId: row.parentId ?? row.parentKey,
});
