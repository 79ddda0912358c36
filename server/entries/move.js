// Moving an entry to another job of the team. A cost takes its whole purchase with it.
import { entryDigest } from '../../domain/entries.js';
import { actionToChange, may } from '../../domain/permissions.js';
import { purchaseIdOf } from '../../domain/purchases.js';
import { dateRangeProblem } from '../../domain/schemas/entry.js';
import { enterProject } from '../access/check.js';
import { recordActivity } from '../activity/record.js';
import { invalidFields, Refusal } from '../errors.js';
import { sentId } from '../http/input.js';
import { requireUnarchived } from '../projects/writes.js';
import { findEntryRow, purchaseLinesOf, spendId } from './queries.js';
import { presentEntry } from './rows.js';
import { saveEntries } from './save.js';

const NOT_ALL_YOURS = 'Ci sono voci collegate inserite da altri: può spostarle un amministratore';

/** The caller's context in the other project, which is locked too. */
export async function destinationOf(context, projectId) {
    const destination = { ...context };
    await enterProject(destination, projectId, 'entry.create');
    if (destination.team.id !== context.team.id)
        throw invalidFields({ projectId: 'Scegli un progetto di questo team' });
    return destination;
}

export async function moveEntry(context, destination, entry) {
    const { db, project, caller, member, now } = context;
    const lines = entry.kind === 'cost' ? await purchaseLinesOf(context, purchaseIdOf(entry)) : [entry];
    if (!lines.every((line) => may(member, actionToChange(line, caller.id)))) {
        throw new Refusal('forbidden', { message: NOT_ALL_YOURS });
    }
    const problem = lines.map(({ date }) => dateRangeProblem(date, destination.project)).find(Boolean);
    if (problem)
        throw invalidFields({ projectId: `Non rientra nelle date di “${destination.project.name}”. ${problem}` });
    requireUnarchived(destination.project);

    const leaving = lines.toSorted((a, b) => a.seq - b.seq).map((before) => ({ before }));
    const arriving = leaving.map(({ before }) => ({
        after: { ...before, version: before.version + 1, updatedAt: now },
    }));
    await saveEntries(context, leaving);
    const rows = await saveEntries(destination, arriving);
    for (const { id } of lines) await spendId(db, { id, projectId: project.id });

    // Neither record names the other project, which its readers may not be allowed to see.
    const details = { kind: entry.kind, linkedLines: lines.length - 1 };
    await recordActivity(context, 'entry.movedOut', entry.id, { ...details, before: entryDigest(entry) });
    await recordActivity(destination, 'entry.movedIn', entry.id, { ...details, after: entryDigest(entry) });
    return rows.get(entry.id);
}

/** A move sent again finds the entry where it was going. */
export async function replayMove(context) {
    const { request, params, target } = context;
    const projectId = sentId(request, 'projectId');
    if (target || !projectId) return null;
    const row = await findEntryRow(await destinationOf(context, projectId), params.entryId);
    return row && presentEntry(row);
}
