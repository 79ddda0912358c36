import { isDeepStrictEqual } from 'node:util';
import { v7 as newId } from 'uuid';
import { coversAfter } from '../../domain/budget.js';
import { checkProject, clientIdSchema, PROJECT_FIELDS, versionSchema } from '../../domain/schemas/project.js';
import { PLAN_AMOUNTS } from '../../domain/vocabulary.js';
import { removeActivityOf } from '../activity/queries.js';
import { recordActivity } from '../activity/record.js';
import { replayDeleted, retireId } from '../db/retiredIds.js';
import { Refusal, requireVersion } from '../errors.js';
import { bodyOf, checkedBody, sentId } from '../http/input.js';
import { announce, announceAccess } from '../realtime/events.js';
import { grantsOf } from '../teams/members.js';
import { figuresOf } from './days.js';
import { findProject, insertProject, newProjectRow, planColumnsOf, presentProject, removeProject } from './queries.js';
import { COUNTED_AS } from './recount.js';
import { settleProject } from './settle.js';

export function requireUnarchived({ status }) {
    if (status === 'archived') throw new Refusal('archived');
}

async function publish(context, { action, targetId = context.project.id, details, ...settlement }) {
    announce(context, 'project.updated', context.project.id);
    await settleProject(context, settlement);
    await recordActivity(context, action, targetId, details);
    return presentProject(context.project);
}

export async function replayProject(context) {
    const { db, team, request } = context;
    const id = sentId(request);
    if (!id) return null;
    const project = await findProject(db, id);
    if (!project) return replayDeleted(context, id);
    return project.teamId === team.id && presentProject(project);
}

export async function createProject(context) {
    const { db, team, request, reply, now } = context;
    const plan = checkProject(bodyOf(request));
    const { id = newId() } = checkedBody(request, clientIdSchema);
    const life = { status: 'active', archived: 0, version: 1, lastSeq: 0, createdAt: now, updatedAt: now };
    await insertProject(db, newProjectRow({ id, teamId: team.id, ...life, plan: JSON.stringify(plan) }));
    reply.code(201);
    const { budgetCents, revenueCents } = plan;
    return publish(
        { ...context, project: await findProject(db, id) },
        { action: 'project.created', details: { budgetCents, revenueCents }, columns: { countedAs: COUNTED_AS } },
    );
}

/** Stores a new version of the project. `record` has the activity's `action`, `details` and `targetId`. */
export function reviseProject(context, fields, record) {
    const { project, now } = context;
    Object.assign(project, fields, { version: project.version + 1, updatedAt: now });
    const { status, completedOn, version, updatedAt } = project;
    const life = { status, archived: Number(status === 'archived'), completedOn, version, updatedAt };
    return publish(context, { ...record, columns: { ...planColumnsOf(project), ...life } });
}

export async function editProject(context) {
    const { project, request } = context;
    const plan = checkProject(bodyOf(request), project);
    const { version } = checkedBody(request, versionSchema);
    requireUnarchived(project);
    requireVersion(version, project);

    const fields = PROJECT_FIELDS.filter((field) => !isDeepStrictEqual(plan[field], project[field]));
    if (fields.length === 0) return presentProject(project);
    const amounts = PLAN_AMOUNTS.filter((field) => fields.includes(field)).map((field) => [
        field,
        { from: project[field], to: plan[field] },
    ]);
    const coveredOverruns = coversAfter(project, plan, (await figuresOf(context)).kpis.economic.byCategory);
    const details = { fields, ...Object.fromEntries(amounts) };
    return reviseProject(context, { ...plan, coveredOverruns }, { action: 'project.updated', details });
}

/** A step that finds the project already there changes nothing, so a double tap is harmless. */
const step = (action, changesOf) => (context) => {
    const changes = changesOf(context.project, context.today);
    return changes.status === context.project.status
        ? presentProject(context.project)
        : reviseProject(context, changes, { action });
};

const unarchivedStep = (action, changesOf) => (context) => {
    requireUnarchived(context.project);
    return step(action, changesOf)(context);
};

export const LIFE_STEPS = {
    complete: unarchivedStep('project.completed', (project, today) => ({ status: 'completed', completedOn: today })),
    reopen: unarchivedStep('project.reopened', () => ({ status: 'active', completedOn: null })),
    archive: step('project.archived', () => ({ status: 'archived' })),
    restore: step('project.restored', ({ completedOn }) => ({ status: completedOn ? 'completed' : 'active' })),
};

export async function eraseProject(context) {
    const { db, team, project, daysCache } = context;
    const projectId = project.id;
    for (const { userId } of await grantsOf(db, { projectId })) announceAccess(context, userId, team.id);
    await removeProject(db, { id: projectId });
    await retireId(context, projectId);
    await removeActivityOf(db, { projectId });
    daysCache.delete(projectId);
    // The grants went with the project, so only those who see every project are shown this record.
    announce(context, 'project.updated', projectId);
    await recordActivity(context, 'project.deleted', projectId, { projectName: project.name });
}
