import { contentOf } from '../../domain/entries.js';
import { requireStillParent } from '../../domain/entryKinds/cost.js';
import { LIMITS } from '../../domain/limits.js';
import { linesAfter, purchaseIdOf, purchasesIn, withShares } from '../../domain/purchases.js';
import { isSame } from '../../domain/records.js';
import { conflict, invalidFields } from '../errors.js';
import { planDays } from '../projects/days.js';
import { settleProject } from '../projects/settle.js';
import { announce } from '../realtime/events.js';
import { entryRowsById, entryRowsByParent, insertEntries, removeEntries } from './batches.js';
import { purchaseLinesOf, updateEntry } from './queries.js';
import { derivedColumnsOf, entryFrom, rowOf } from './rows.js';

// A change of one entry leaves one purchase and joins another, and its answer needs their authors' names.
const READ_ONE_BY_ONE = 2;

async function linesOfPurchases(context, ids) {
    const { db, project, giveWay } = context;
    if (ids.length > READ_ONE_BY_ONE) {
        const rows = [...(await entryRowsById(db, ids, giveWay)), ...(await entryRowsByParent(db, ids, giveWay))];
        return rows.filter(({ projectId }) => projectId === project.id).map(entryFrom);
    }
    const lines = [];
    for (const id of ids) lines.push(...(await purchaseLinesOf(context, id)));
    return lines;
}

/** The stored entries that the changes touch: for a cost, every line of the purchases that it leaves and joins. */
async function touchedBy(context, changes) {
    const isCost = (entry) => entry?.kind === 'cost';
    const ids = changes.flatMap(({ before, after }) => [isCost(before) && purchaseIdOf(before), after?.parentId]);
    const touched = changes.map(({ before }) => before).filter((entry) => entry && !isCost(entry));
    return [...touched, ...(await linesOfPurchases(context, [...new Set(ids.filter(Boolean))]))];
}

function requireSound(lines) {
    const linked = lines.filter(({ parentId }) => parentId);
    if (linked.length === 0) return;
    requireStillParent(
        lines.find(({ parentId }) => !parentId),
        linked,
    );
    if (linked.length > LIMITS.linkedLines) {
        throw invalidFields({ parentId: `A una voce se ne collegano al massimo ${LIMITS.linkedLines}` });
    }
    // Two people who bill the same order at once would otherwise count its invoice twice.
    if (linked.filter(({ final }) => final).length > 1) throw conflict('Questo ordine ha già una fattura a saldo');
}

/**
 * All that saving the changes will write. It only reads, so a large save makes it before its transaction, where
 * `context.giveWay` lets other requests in between its steps.
 */
export async function planEntries(context, changes) {
    const { project, now, giveWay } = context;
    const touched = await touchedBy(context, changes);
    if (giveWay) await giveWay();
    const removed = withShares(touched);
    const stored = new Map(removed.map((entry) => [entry.id, entry]));
    let { lastSeq } = project.ledger;
    const stamped = (entry) => {
        const before = stored.get(entry.id);
        if (!before) return { ...entry, projectId: project.id, seq: ++lastSeq };
        const isEdited = !isSame(contentOf(before), contentOf(entry));
        return isEdited ? { ...entry, version: before.version + 1, updatedAt: now } : entry;
    };
    const lines = linesAfter(removed, changes).map(stamped);
    purchasesIn(lines).forEach(requireSound);
    if (giveWay) await giveWay();
    const added = withShares(lines);

    const [rows, created, updated] = [new Map(), [], []];
    for (const entry of added) {
        if (giveWay) await giveWay();
        const [before, row] = [stored.get(entry.id), rowOf(entry)];
        rows.set(entry.id, { ...row, authorName: entry.authorName });
        if (before?.version === entry.version && isSame(derivedColumnsOf(before), derivedColumnsOf(entry))) continue;
        (before ? updated : created).push(row);
    }
    for (const row of rows.values()) row.parentFields = rows.get(row.parentId)?.fields;
    const deleted = removed.map(({ id }) => id).filter((id) => !rows.has(id));
    const dayPlan = await planDays(context, { removed, added });
    return {
        stamp: project.ledger.stamp,
        lastSeq,
        removed,
        added,
        dayPlan,
        rows,
        writes: { created, updated, deleted },
    };
}

/**
 * The one way entries are stored. Each change is `{ before, after }`, without `before` for a new entry and without
 * `after` for a deletion. The lines linked to them follow. Gives the rows of all that remain, by id.
 * An earlier `plan` of the same changes is used if nothing has been written to the project since.
 */
export async function saveEntries(context, changes, { plan, sharesEvaluation } = {}) {
    const { db, project } = context;
    const { lastSeq, removed, added, dayPlan, rows, writes } =
        plan?.stamp === project.ledger.stamp ? plan : await planEntries(context, changes);
    await insertEntries(db, writes.created);
    for (const row of writes.updated) await updateEntry(db, row);
    await removeEntries(db, writes.deleted);
    for (const [deed, written] of Object.entries(writes)) {
        if (written.length > 0) announce(context, `entry.${deed}`, project.id);
    }
    project.ledger.lastSeq = lastSeq;
    await settleProject(context, { removed, added, dayPlan, sharesEvaluation });
    return rows;
}
