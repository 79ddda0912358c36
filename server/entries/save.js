import { contentOf } from '../../domain/entries.js';
import { LIMITS } from '../../domain/limits.js';
import { linesAfter, purchaseIdOf, purchasesIn, withShares } from '../../domain/purchases.js';
import { isSame } from '../../domain/records.js';
import { requireStillParent } from '../../domain/schemas/entry.js';
import { conflict, invalidFields } from '../errors.js';
import { settleProject } from '../projects/settle.js';
import { announce } from '../realtime/events.js';
import { insertEntry, purchaseLinesOf, removeEntry, updateEntry } from './queries.js';
import { derivedColumnsOf, rowOf } from './rows.js';

/** The stored entries that the changes touch: for a cost, every line of the purchases that it leaves and joins. */
async function touchedBy(context, changes) {
    const isCost = (entry) => entry?.kind === 'cost';
    const ids = changes.flatMap(({ before, after }) => [isCost(before) && purchaseIdOf(before), after?.parentId]);
    const touched = changes.map(({ before }) => before).filter((entry) => entry && !isCost(entry));
    for (const id of new Set(ids.filter(Boolean))) touched.push(...(await purchaseLinesOf(context, id)));
    return touched;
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
 * The one way entries are stored. Each change is `{ before, after }`, without `before` for a new entry and without
 * `after` for a deletion. The lines linked to them follow. Gives the rows of all that remain, by id.
 */
export async function saveEntries(context, changes) {
    const { db, project, now } = context;
    const removed = withShares(await touchedBy(context, changes));
    const stored = new Map(removed.map((entry) => [entry.id, entry]));
    const stamped = (entry) => {
        const before = stored.get(entry.id);
        if (!before) return { ...entry, projectId: project.id, seq: ++project.ledger.lastSeq };
        const isEdited = !isSame(contentOf(before), contentOf(entry));
        return isEdited ? { ...entry, version: before.version + 1, updatedAt: now } : entry;
    };
    const lines = linesAfter(removed, changes).map(stamped);
    purchasesIn(lines).forEach(requireSound);
    const added = withShares(lines);

    const rows = new Map();
    const events = new Set();
    for (const entry of added) {
        const [before, row] = [stored.get(entry.id), rowOf(entry)];
        rows.set(entry.id, { ...row, authorName: entry.authorName });
        if (before?.version === entry.version && isSame(derivedColumnsOf(before), derivedColumnsOf(entry))) continue;
        await (before ? updateEntry : insertEntry)(db, row);
        events.add(before ? 'entry.updated' : 'entry.created');
    }
    for (const { id } of removed.filter((entry) => !rows.has(entry.id))) {
        await removeEntry(db, { id });
        events.add('entry.deleted');
    }
    for (const type of events) announce(context, type, project.id);
    await settleProject(context, { removed, added });
    for (const row of rows.values()) row.parentFields = rows.get(row.parentId)?.fields;
    return rows;
}
