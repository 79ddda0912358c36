import { isInvoice, isOrder } from '../../domain/costLines.js';
import { contentOf, entryDigest } from '../../domain/entries.js';
import { invoiceSchema } from '../../domain/entryKinds/cost.js';
import { isSame, pick } from '../../domain/records.js';
import { check } from '../../domain/schemas/check.js';
import { checkEntry, entryChangeSchema } from '../../domain/schemas/entry.js';
import { recordActivity } from '../activity/record.js';
import { conflict, requireVersion } from '../errors.js';
import { versionFilter } from '../http/filters.js';
import { bodyOf, checkedBody, queryOf, sentId } from '../http/input.js';
import { requireUnarchived } from '../projects/writes.js';
import { destinationOf, moveEntry } from './move.js';
import { findEntry, findEntryRow, spendId, usesOfId } from './queries.js';
import { entryFrom, presentEntry } from './rows.js';
import { saveEntries } from './save.js';

export const usesOfSentId = (context) => usesOfId(context.db, { id: sentId(context.request) });

export function requireUnused(uses) {
    if (uses.length > 0) throw conflict('Questo identificativo è già usato da un’altra registrazione');
}

/** Gives the rows of the new entry's purchase. */
async function create(context, fields, parent) {
    const { caller, now } = context;
    const authorship = { authorId: caller.id, authorName: caller.displayName, createdAt: now, updatedAt: now };
    const entry = { version: 1, ...fields, ...authorship };
    const rows = await saveEntries(context, [{ after: entry }], { sharesEvaluation: true });
    const details = { kind: entry.kind, after: entryDigest(entry) };
    if (parent && isInvoice(entry)) {
        const billing = { ...details, before: entryDigest(parent), final: entry.final };
        await recordActivity(context, 'entry.invoiced', entry.id, billing);
    } else await recordActivity(context, 'entry.created', entry.id, details);
    return rows;
}

export async function replayEntry(context) {
    const { project, request, target: uses } = context;
    if (!uses.some(({ projectId }) => projectId === project.id)) return null;
    const row = await findEntryRow(context, sentId(request));
    return row ? presentEntry(row) : { id: sentId(request), projectId: project.id, deleted: true };
}

export async function addEntry(context) {
    const { project, request, reply, target: uses } = context;
    const parent = await findEntry(context, sentId(request, 'parentId'));
    const fields = checkEntry(bodyOf(request), { project, parent });
    requireUnarchived(project);
    requireUnused(uses);
    const rows = await create(context, fields, parent);
    reply.code(201);
    return presentEntry(rows.get(fields.id));
}

async function revise(context, before, after) {
    if (isSame(contentOf(before), contentOf(after))) return context.target;
    const rows = await saveEntries(context, [{ before, after }]);
    const details = { kind: before.kind, before: entryDigest(before), after: entryDigest(after) };
    await recordActivity(context, 'entry.updated', before.id, details);
    return rows.get(before.id);
}

export async function editEntry(context) {
    const { project, request } = context;
    const before = entryFrom(context.target);
    const { version, projectId = project.id } = checkedBody(request, entryChangeSchema);
    const destination = projectId !== project.id && (await destinationOf(context, projectId));
    const parent = await findEntry(context, sentId(request, 'parentId') ?? before.parentId);
    const fields = checkEntry(bodyOf(request), { project: (destination || context).project, stored: before, parent });
    requireUnarchived(project);
    requireVersion(version, before);
    const row = await revise(context, before, { ...before, ...fields });
    return presentEntry(destination ? await moveEntry(context, destination, entryFrom(row)) : row);
}

export async function dropEntry(context) {
    const { db, project, request } = context;
    const before = entryFrom(context.target);
    const { version } = check(versionFilter, queryOf(request));
    requireUnarchived(project);
    requireVersion(version && Number(version), before);
    await saveEntries(context, [{ before }]);
    await spendId(db, { id: before.id, projectId: project.id });
    await recordActivity(context, 'entry.deleted', before.id, { kind: before.kind, before: entryDigest(before) });
}

const presentInvoice = (billed, order) => ({
    billed: billed ? presentEntry(billed) : null,
    order: order?.line === 'expected' ? presentEntry(order) : null,
});

export async function replayInvoice(context) {
    const { project, request, target: order } = context;
    if (!(await usesOfSentId(context)).some(({ projectId }) => projectId === project.id)) return null;
    const billed = await findEntryRow(context, sentId(request));
    return billed && order && billed.parentId !== order.id ? null : presentInvoice(billed, order);
}

export async function invoiceOrder(context) {
    const { project, request, target } = context;
    const order = entryFrom(target);
    const body = bodyOf(request);
    const invoice = {
        ...pick(body, ['id', 'date', 'documentNumber']),
        ...checkedBody(request, invoiceSchema),
        ...{ description: body.description || order.description, supplier: body.supplier ?? order.supplier },
        ...{ kind: 'cost', parentId: order.id, supplierVat: body.supplierVat ?? order.supplierVat },
    };
    if (!isOrder(order) || target.line === 'closed') throw conflict('Questa voce non è un ordine ancora da fatturare');
    // An order left outside the range by a change of the project's dates can still be billed on its own date.
    const fields = checkEntry(invoice, { project, parent: order, storedDate: order.date });
    requireUnarchived(project);
    requireUnused(await usesOfSentId(context));
    const rows = await create(context, fields, order);
    return presentInvoice(rows.get(fields.id), rows.get(order.id));
}
