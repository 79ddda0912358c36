import { contentOf } from '../../domain/entries.js';
import { ENTRY_KINDS, KIND_RULES } from '../../domain/entryKinds/index.js';
import { actionToChange } from '../../domain/permissions.js';
import { inOrderOfCounting, purchaseIdOf } from '../../domain/purchases.js';
import { changesBetween } from '../../domain/records.js';
import { entryWithoutAmounts, seesEntryKind } from '../../domain/withoutAmounts.js';
import { amountsRefusal, inList } from '../access/amounts.js';
import { requirePermission } from '../access/check.js';
import { needs } from '../access/guardRoutes.js';
import { found } from '../errors.js';
import { uncheckedBody } from '../http/input.js';
import { listProjectEntries } from './list.js';
import { replayMove } from './move.js';
import { findEntryRow, purchaseRows, recentPurchaseRows } from './queries.js';
import { entryFrom, presentEntry } from './rows.js';
import { addEntry, dropEntry, editEntry, invoiceOrder, replayEntry, replayInvoice, usesOfSentId } from './writes.js';

async function showPurchase({ db, target }) {
    const rows = await purchaseRows(db, { id: purchaseIdOf(found(target)) });
    return { lines: rows.sort(inOrderOfCounting).map(presentEntry) };
}

// Devices keep this for each job, so a line leaves out what is at its default.
async function listRecentPurchases({ db, project }) {
    const rows = await recentPurchaseRows(db, { projectId: project.id });
    const brief = (cost) => ({ id: cost.id, ...changesBetween(KIND_RULES.cost.defaults, contentOf(cost)) });
    return { teamId: project.teamId, lines: rows.sort(inOrderOfCounting).map(entryFrom).map(brief) };
}

const target = (context) => findEntryRow(context, context.params.entryId);

function requireKind({ member }, kind) {
    if (ENTRY_KINDS.includes(kind) && !seesEntryKind(member, kind)) throw amountsRefusal();
}

function requireChangeable(context) {
    requireKind(context, found(context.target).kind);
    requirePermission(context, actionToChange(context.target, context.caller.id));
}

const ONE_ENTRY = {
    target,
    guard: (context) => found(seesEntryKind(context.member, found(context.target).kind)),
    withoutAmounts: entryWithoutAmounts,
};

const NEW_ENTRY = {
    target: usesOfSentId,
    replay: replayEntry,
    guard: (context) => requireKind(context, uncheckedBody(context.request).kind),
    withoutAmounts: (answer) => (answer.deleted ? answer : entryWithoutAmounts(answer)),
};

export function entryRoutes(app) {
    const entries = '/projects/:projectId/entries';
    const entry = `${entries}/:entryId`;
    const reading = (rules) => needs('project', 'project.read', rules);
    const adding = (rules) => needs('project', 'entry.create', rules);
    const changing = (rules) =>
        needs('project', 'entry.changeOwn', { ...ONE_ENTRY, guard: requireChangeable, ...rules });

    app.get(entries, reading({ withoutAmounts: inList(entryWithoutAmounts) }), listProjectEntries);
    app.post(entries, adding(NEW_ENTRY), addEntry);
    app.get(entry, reading(ONE_ENTRY), (context) => presentEntry(context.target));
    app.patch(entry, changing({ replay: replayMove }), editEntry);
    app.delete(entry, changing(), dropEntry);
    app.get(
        `${entry}/purchase`,
        reading({ ...ONE_ENTRY, withoutAmounts: ({ lines }) => ({ lines: lines.filter(entryWithoutAmounts) }) }),
        showPurchase,
    );
    app.post(
        `${entry}/invoice`,
        adding({ target, replay: replayInvoice, guard: (context) => found(context.target) }),
        invoiceOrder,
    );
    app.get('/projects/:projectId/recent-purchases', reading(), listRecentPurchases);
}
