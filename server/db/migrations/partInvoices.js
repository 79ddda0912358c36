// Up to schema 004 and snapshot format 1, a part invoice lowered its order and a final one overwrote it. `spentIds`
// says which order each invoice billed, and the activity what that order was. This rebuilds them as linked lines.
import { v5 as idFrom } from 'uuid';

const REBUILT_ORDERS = '3f0c6f0e-6f4b-4a0e-9a57-0d6c1b7f5e21';

const isBilled = ({ fields }) => !fields.credit && fields.actualCents > 0;

async function costRow(db, projectId, id) {
    const row = await db
        .selectFrom('entries')
        .selectAll()
        .where('projectId', '=', projectId)
        .where('id', '=', id)
        .executeTakeFirst();
    return row && { ...row, fields: JSON.parse(row.fields) };
}

const updateCost = (db, { id, fields }, changedFields, columns) =>
    db
        .updateTable('entries')
        .set({ ...columns, fields: JSON.stringify({ ...fields, ...changedFields }) })
        .where('id', '=', id)
        .execute();

/** Replays the records of an order and of its part invoices, to learn the whole amount ordered and the final invoice. */
function replayed(orderId, records) {
    const partCents = new Map();
    const order = {};
    for (const { action, targetId, actorId, at, details } of records) {
        const { before, after } = JSON.parse(details);
        if (action === 'entry.invoiced') order.cents ??= before.estimatedCents;
        if (targetId !== orderId) partCents.set(targetId, after?.actualCents ?? 0);
        else if (action === 'entry.invoiced') order.final = { before, actorId, at };
        else if (after && after.estimatedCents !== before.estimatedCents) {
            // Whoever retyped the order was typing what remained of it.
            order.cents = [...partCents.values()].reduce((sum, cents) => sum + cents, after.estimatedCents);
        }
    }
    return order;
}

/** The invoice keeps the id, which is the line that its users know, and the order comes back beside it. */
async function rebuildOrder(db, invoice, { before, actorId, at }, estimatedCents) {
    const id = idFrom(invoice.id, REBUILT_ORDERS);
    const { lastSeq } = await db
        .updateTable('projects')
        .set((eb) => ({ lastSeq: eb('lastSeq', '+', 1) }))
        .where('id', '=', invoice.projectId)
        .returning('lastSeq')
        .executeTakeFirstOrThrow();
    const fields = JSON.stringify({
        ...invoice.fields,
        description: before.description,
        estimatedCents,
        actualCents: 0,
    });
    await db
        .insertInto('entries')
        .values({ ...invoice, id, seq: lastSeq, date: before.date, fields })
        .execute();
    await updateCost(
        db,
        invoice,
        { estimatedCents: null, final: true },
        { parentId: id, authorId: actorId, createdAt: at },
    );
    return id;
}

async function linkToOrder(db, projectId, orderId, partIds, records) {
    const line = await costRow(db, projectId, orderId);
    if (!line?.fields.estimatedCents) return;
    const { cents = 0, final } = replayed(orderId, records);
    const parts = (await Promise.all(partIds.map((id) => costRow(db, projectId, id)))).filter(Boolean);
    // A part that has since become something else stays as it is, and keeps what it took from the order.
    const linkable = parts.filter((part) => isBilled(part) && part.fields.category === line.fields.category);
    const apart = parts.filter((part) => !linkable.includes(part));
    const estimatedCents = apart.reduce((left, part) => left - part.fields.actualCents, cents);
    if (estimatedCents <= 0 || (isBilled(line) && !final)) return;

    const parentId = isBilled(line) ? await rebuildOrder(db, line, final, estimatedCents) : orderId;
    if (!isBilled(line)) await updateCost(db, line, { estimatedCents });
    for (const part of linkable) await updateCost(db, part, { estimatedCents: null }, { parentId });
}

export async function linkPartInvoices(db, projectId) {
    const invoices = await db
        .selectFrom('spentIds')
        .select(['id', 'orderId'])
        .where('projectId', '=', projectId)
        .where('orderId', 'is not', null)
        .execute();
    if (invoices.length === 0) return;
    const orders = new Map(invoices.map(({ orderId }) => [orderId, { partIds: [], records: [] }]));
    for (const { id, orderId } of invoices) orders.get(orderId).partIds.push(id);

    const orderIds = new Map(invoices.map(({ id, orderId }) => [id, orderId]));
    const records = await db
        .selectFrom('activity')
        .select(['action', 'targetId', 'actorId', 'at', 'details'])
        .where('projectId', '=', projectId)
        .where('action', 'in', ['entry.invoiced', 'entry.updated', 'entry.deleted'])
        .orderBy('at')
        .orderBy('id')
        .execute();
    for (const record of records) orders.get(orderIds.get(record.targetId) ?? record.targetId)?.records.push(record);
    for (const [orderId, order] of orders) await linkToOrder(db, projectId, orderId, order.partIds, order.records);
}
