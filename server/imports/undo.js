import { object } from 'yup';
import { actionToChange } from '../../domain/permissions.js';
import { check } from '../../domain/schemas/check.js';
import { requirePermission } from '../access/check.js';
import { visibleParts } from '../access/feeds.js';
import { recordActivity } from '../activity/record.js';
import { entryRowsById, entryRowsByParent } from '../entries/batches.js';
import { entryFrom } from '../entries/rows.js';
import { saveEntries } from '../entries/save.js';
import { conflict, found } from '../errors.js';
import { versionFilter } from '../http/filters.js';
import { queryOf } from '../http/input.js';
import { findProject } from '../projects/queries.js';
import { commit, enterProjects, prepare } from './commit.js';
import { entryIdsOfImport, markUndone, partsOfImport, presentImport } from './queries.js';
import { totalsOf } from './save.js';

const CHANGED_AGAIN = 'Nel frattempo altre voci sono state modificate o collegate: controlla e riprova';

const undoFilter = object({ changedCount: versionFilter.fields.version });

const keyOf = ({ team, params }) => ({ teamId: team.id, id: params.importId });

export const findImport = async (context) =>
    partsOfImport(context.db, { ...visibleParts(context)[0], id: context.params.importId });

export const requireUndoable = (context) =>
    requirePermission(context, actionToChange(found(context.target[0]), context.caller.id));

/** The import's lines that are still there, wherever in the team they have been moved. */
async function remainingRowsOf(context) {
    const { db, team, giveWay } = context;
    const rows = await entryRowsById(db, await entryIdsOfImport(db, keyOf(context)), giveWay);
    const projectIds = new Set(rows.map(({ projectId }) => projectId));
    for (const id of projectIds) if ((await findProject(db, id))?.teamId !== team.id) projectIds.delete(id);
    return rows.filter(({ projectId }) => projectIds.has(projectId));
}

/** `related` are lines that may point to the imported ones. */
function changesSince(imported, related) {
    const ids = new Set(imported.map(({ id }) => id));
    return {
        editedCount: imported.filter(({ version }) => version > 1).length,
        linkedCount: related.filter(({ id, parentId }) => ids.has(parentId) && !ids.has(id)).length,
    };
}

export async function showImport(context) {
    const { db, target: parts, giveWay } = context;
    found(parts[0]);
    const rows = await remainingRowsOf(context);
    await enterProjects(
        context,
        rows.map(({ projectId }) => projectId),
    );
    const linked = await entryRowsByParent(
        db,
        rows.map(({ id }) => id),
        giveWay,
    );
    return { ...presentImport(parts), remainingCount: rows.length, ...changesSince(rows, linked) };
}

/** The lines are read again after their projects, so that a stamp that still holds vouches for them. */
async function prepareRemovals(context) {
    const projectIds = (await remainingRowsOf(context)).map(({ projectId }) => projectId);
    const contexts = await enterProjects(context, projectIds);
    const changes = new Map(contexts.map(({ project }) => [project.id, []]));
    for (const row of await remainingRowsOf(context)) {
        if (!changes.has(row.projectId)) throw conflict(CHANGED_AGAIN);
        changes.get(row.projectId).push({ before: entryFrom(row) });
        await context.giveWay?.();
    }
    const prepared = [];
    for (const inProject of contexts) prepared.push(await prepare(inProject, changes.get(inProject.project.id)));
    return prepared;
}

const linesIn = ({ changes }) => changes.map(({ before }) => before);

function requireAsSeen(prepared, changedCount) {
    const since = changesSince(
        prepared.flatMap(linesIn),
        prepared.flatMap(({ plan }) => plan.removed),
    );
    if (since.editedCount + since.linkedCount > Number(changedCount ?? Infinity)) throw conflict(CHANGED_AGAIN);
}

export async function undoImport(outer) {
    const early = await prepareRemovals(outer);
    const { changedCount } = check(undoFilter, queryOf(outer.request));
    await commit(outer, async (context) => {
        const { db, target, now } = context;
        if (target[0].undoneAt) return;
        const enter = (prepared) =>
            enterProjects(
                context,
                prepared.map(({ project }) => project.id),
            );
        const locked = await enter(early);
        const isCurrent = locked.every(({ project }, index) => project.ledger.stamp === early[index].plan.stamp);
        const prepared = isCurrent ? early : await prepareRemovals(context);
        requireAsSeen(prepared, changedCount);
        for (const [index, inProject] of (isCurrent ? locked : await enter(prepared)).entries()) {
            await saveEntries(inProject, prepared[index].changes, { plan: prepared[index].plan });
            await recordActivity(inProject, 'import.undone', target[0].id, totalsOf(linesIn(prepared[index])));
        }
        await markUndone(db, { ...keyOf(context), undoneAt: now });
    });
}
