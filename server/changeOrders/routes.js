import { v7 as newId } from 'uuid';
import { CHANGE_FIELDS, withChange, withoutChange } from '../../domain/changeOrders.js';
import { LIMITS } from '../../domain/limits.js';
import { pick } from '../../domain/records.js';
import { checkChange, requireContractInRange } from '../../domain/schemas/change.js';
import { needs } from '../access/guardRoutes.js';
import { spendId } from '../entries/queries.js';
import { requireUnused, usesOfSentId } from '../entries/writes.js';
import { found, invalidFields } from '../errors.js';
import { bodyOf, sentId } from '../http/input.js';
import { figuresOf, historyOf } from '../projects/days.js';
import { requireUnarchived, reviseProject } from '../projects/writes.js';
import { announceToAll } from '../realtime/events.js';
import { changesOf, findChange, insertChange, presentChange, removeChange } from './queries.js';

// They are few by limit, so there is one page.
const listChanges = async ({ db, project }) => ({
    items: (await changesOf(db, project.id)).map(presentChange).reverse(),
    nextCursor: null,
});

async function replayChange(context) {
    const { db, project, request } = context;
    const id = sentId(request);
    const change = await findChange(db, id);
    if (change?.projectId === project.id) return presentChange(change);
    const isSpent = (await usesOfSentId(context)).some(({ projectId }) => projectId === project.id);
    return isSpent && { id, projectId: project.id, deleted: true };
}

async function amendContract(context, amended, action, change) {
    const { db, project } = context;
    await reviseProject(context, amended, {
        action,
        targetId: change.id,
        details: { change: pick(change, CHANGE_FIELDS) },
        changes: await changesOf(db, project.id),
    });
    if (change.plannedUnits > 0 || change.plannedHours > 0) announceToAll(context, project.id);
}

async function addChange(context) {
    const { db, project, caller, request, reply, now, today } = context;
    const wanted = { id: newId(), ...checkChange(bodyOf(request), { project, today }) };
    const { byCategory } = (await figuresOf(context)).kpis.economic;
    const { project: amended, change } = withChange(project, wanted, byCategory);
    requireContractInRange(amended, 'La variante');
    if ((await historyOf(context)).changes.length >= LIMITS.changeOrders) {
        throw invalidFields({ description: `Un progetto può avere al massimo ${LIMITS.changeOrders} varianti` });
    }
    requireUnarchived(project);
    requireUnused([...(await usesOfSentId(context)), await findChange(db, change.id)].filter(Boolean));

    const stored = { ...change, projectId: project.id, authorId: caller.id, createdAt: now };
    await insertChange(db, stored);
    await amendContract(context, amended, 'change.created', change);
    reply.code(201);
    return presentChange({ ...stored, authorName: caller.displayName });
}

async function changeInPath({ db, project, params }) {
    const change = await findChange(db, params.changeId);
    return found(change?.projectId === project.id && change);
}

async function dropChange(context) {
    const { db, project, target: change } = context;
    const amended = withoutChange(project, change);
    requireContractInRange(amended, 'Dopo le modifiche successive, eliminare la variante');
    requireUnarchived(project);
    await removeChange(db, { id: change.id });
    await spendId(db, { id: change.id, projectId: project.id });
    await amendContract(context, amended, 'change.deleted', change);
}

export function changeOrderRoutes(app) {
    const changes = '/projects/:projectId/changes';
    app.get(changes, needs('project', 'project.read'), listChanges);
    app.post(changes, needs('project', 'project.manage', { replay: replayChange }), addChange);
    app.delete(`${changes}/:changeId`, needs('project', 'project.manage', { target: changeInPath }), dropChange);
}
