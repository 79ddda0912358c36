import { isDeepStrictEqual } from 'node:util';
import { v7 as newId } from 'uuid';
import { checkProject, PROJECT_FIELDS, versionSchema } from '../../domain/schemas/project.js';
import { PLAN_AMOUNTS } from '../../domain/vocabulary.js';
import { removeActivityOf } from '../activity/queries.js';
import { recordActivity } from '../activity/record.js';
import { Refusal } from '../errors.js';
import { bodyOf, checkedBody } from '../http/input.js';
import { announce, announceAccess } from '../realtime/events.js';
import { grantsOf } from '../teams/members.js';
import { findProject, insertProject, planColumnsOf, presentProject, removeProject } from './queries.js';
import { settleProject } from './settle.js';

export function requireUnarchived({ status }) {
    if (status === 'archived') throw new Refusal('archived');
}

async function publish(context, action, details, columns) {
    const { id } = context.project;
    announce(context, 'project.updated', id);
    const settled = await settleProject(context, { columns });
    await recordActivity(context, action, id, details);
    return presentProject(settled);
}

export async function openProject(context) {
    const { db, team, request, reply, now } = context;
    const plan = checkProject(bodyOf(request));
    const id = newId();
    await insertProject(db, {
        id,
        teamId: team.id,
        ...planColumnsOf(plan),
        ...{ status: 'active', archived: 0, version: 1, health: 'on_track', alertCount: 0 },
        ...{ actualCents: 0, estimatedCents: 0, expectedCents: 0, lastSeq: 0, stamp: id },
        createdAt: now,
        updatedAt: now,
    });
    reply.code(201);
    const { budgetCents, revenueCents } = plan;
    const project = await findProject(db, id);
    return publish(context.with({ project }), 'project.created', { budgetCents, revenueCents });
}

function revise(context, changes, action, details) {
    const project = { ...context.project, ...changes, version: context.project.version + 1, updatedAt: context.now };
    const { status, completedOn, version, updatedAt } = project;
    const life = { status, archived: Number(status === 'archived'), completedOn, version, updatedAt };
    return publish(context.with({ project }), action, details, { ...planColumnsOf(project), ...life });
}

export function editProject(context) {
    const { project, request } = context;
    const plan = checkProject(bodyOf(request), project);
    const { version } = checkedBody(request, versionSchema);
    requireUnarchived(project);
    if (version !== project.version) throw new Refusal('stale_version');

    const fields = PROJECT_FIELDS.filter((field) => !isDeepStrictEqual(plan[field], project[field]));
    if (fields.length === 0) return presentProject(project);
    const amounts = PLAN_AMOUNTS.filter((field) => fields.includes(field)).map((field) => [
        field,
        { from: project[field], to: plan[field] },
    ]);
    return revise(context, plan, 'project.updated', { fields, ...Object.fromEntries(amounts) });
}

/** A step that finds the project already there changes nothing, so a double tap is harmless. */
const step = (action, changesOf) => (context) => {
    const changes = changesOf(context.project, context.today);
    return changes.status === context.project.status
        ? presentProject(context.project)
        : revise(context, changes, action);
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
    await removeActivityOf(db, { projectId });
    daysCache.delete(projectId);
    // The grants went with the project, so only those who see every project are shown this record.
    announce(context, 'project.updated', projectId);
    await recordActivity(context, 'project.deleted', projectId, { projectName: project.name });
}
