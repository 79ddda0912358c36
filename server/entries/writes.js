import { billOrder, isOrder } from '../../domain/costLines.js';
import { entryDigest } from '../../domain/entries.js';
import { checkEntry, checkInvoice } from '../../domain/schemas/entry.js';
import { isUuid } from '../../domain/schemas/fields.js';
import { recordActivity } from '../activity/record.js';
import { conflict } from '../errors.js';
import { bodyOf, uncheckedBody } from '../http/input.js';
import { requireUnarchived } from '../projects/life.js';
import { settleProject } from '../projects/settle.js';
import { announce } from '../realtime/events.js';
import { findEntry, insertEntry, presentEntry, removeEntry, rowOf, spendId, updateEntry, usesOfId } from './queries.js';

const ID_TAKEN = 'Questo identificativo è già usato da un’altra registrazione';

function sentId({ request }) {
    const { id } = uncheckedBody(request);
    return isUuid(id) ? id.toLowerCase() : null;
}

export const usesOfSentId = (context) => usesOfId(context.db, { id: sentId(context) });

/** The one way an entry is stored: it replaces `before` when there is one, and `created` is new. */
async function save(context, { before, after, created }) {
    const { db, project } = context;
    if (after) await updateEntry(db, rowOf(after));
    else if (before) await removeEntry(db, { id: before.id });
    if (before) announce(context, after ? 'entry.updated' : 'entry.deleted', project.id);
    if (created) {
        await insertEntry(db, rowOf(created));
        announce(context, 'entry.created', project.id);
    }
    await settleProject(context, {
        removed: [before].filter(Boolean),
        added: [after, created].filter(Boolean),
        columns: { lastSeq: created?.seq },
    });
}

const asNew = ({ project, caller, now }, fields) => ({
    ...fields,
    projectId: project.id,
    seq: project.ledger.lastSeq + 1,
    authorId: caller.id,
    authorName: caller.displayName,
    createdAt: now,
    updatedAt: now,
});

export async function replayEntry(context) {
    const { project, target: uses } = context;
    if (!uses.some(({ projectId }) => projectId === project.id)) return null;
    const entry = await findEntry(context, sentId(context));
    return entry ? presentEntry(entry) : { id: sentId(context), projectId: project.id, deleted: true };
}

export async function addEntry(context) {
    const { project, request, reply, target: uses } = context;
    const created = asNew(context, checkEntry(bodyOf(request), { project }));
    requireUnarchived(project);
    if (uses.length > 0) throw conflict(ID_TAKEN);
    await save(context, { created });
    await recordActivity(context, 'entry.created', created.id, { kind: created.kind, after: entryDigest(created) });
    reply.code(201);
    return presentEntry(created);
}

const changeOf = (before, after) => ({
    kind: before.kind,
    before: entryDigest(before),
    after: after && entryDigest(after),
});

export async function editEntry(context) {
    const { project, request, now, target: before } = context;
    const after = { ...before, ...checkEntry(bodyOf(request), { project, stored: before }), updatedAt: now };
    requireUnarchived(project);
    await save(context, { before, after });
    await recordActivity(context, 'entry.updated', before.id, changeOf(before, after));
    return presentEntry(after);
}

export async function dropEntry(context) {
    const { db, project, target: before } = context;
    requireUnarchived(project);
    await save(context, { before });
    await spendId(db, { id: before.id, projectId: project.id });
    await recordActivity(context, 'entry.deleted', before.id, changeOf(before));
}

const presentInvoice = (billed, order) => ({
    billed: billed ? presentEntry(billed) : null,
    order: order ? presentEntry(order) : null,
});

export async function replayInvoice(context) {
    const { project, params, target: line } = context;
    const isThisInvoice = ({ projectId, orderId }) => projectId === project.id && orderId === params.entryId;
    if (!(await usesOfSentId(context)).some(isThisInvoice)) return null;
    const part = await findEntry(context, sentId(context));
    return line && isOrder(line) ? presentInvoice(part, line) : presentInvoice(part ?? line, null);
}

export async function invoiceOrder(context) {
    const { db, project, request, now, target: before } = context;
    const invoice = checkInvoice(bodyOf(request), { project, order: before });
    requireUnarchived(project);
    if (!isOrder(before)) throw conflict('Questa voce non è un ordine ancora da fatturare');
    if ((await usesOfSentId(context)).length > 0) throw conflict(ID_TAKEN);

    const { billed, order } = billOrder({ ...before, updatedAt: now }, invoice);
    const created = order && asNew(context, billed);
    await save(context, { before, after: order ?? billed, created });
    await spendId(db, { id: invoice.id, projectId: project.id, orderId: before.id });
    await recordActivity(context, 'entry.invoiced', billed.id, { ...changeOf(before, billed), final: invoice.final });
    return presentInvoice(created ?? billed, order);
}
