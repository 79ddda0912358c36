import { isDeepStrictEqual } from 'node:util';
import { v7 as newId } from 'uuid';
import { coversAfter } from '../../domain/budget.js';
import { checkProject, clientIdSchema, PROJECT_FIELDS, versionSchema } from '../../domain/schemas/project.js';
import { PLAN_AMOUNTS } from '../../domain/vocabulary.js';
import { recordActivity } from '../activity/record.js';
import { alertsSuspendedAt } from '../alerts/queries.js';
import { replayDeleted } from '../db/retiredIds.js';
import { Refusal, requireVersion } from '../errors.js';
import { bodyOf, checkedBody, sentId } from '../http/input.js';
import { announce } from '../realtime/events.js';
import { figuresOf } from './days.js';
import { countProjects, findProject, insertProject, newProjectRow, planColumnsOf, presentProject } from './queries.js';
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
    context.quotas.require('projects', (await countProjects(db, { teamId: team.id })).count + 1);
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
const step = (action, changesOf) => (context, settlement) => {
    const changes = changesOf(context.project, context.today);
    return changes.status === context.project.status
        ? presentProject(context.project)
        : reviseProject(context, changes, { action, ...settlement });
};

const unarchivedStep = (action, changesOf) => (context) => {
    requireUnarchived(context.project);
    return step(action, changesOf)(context);
};

const unarchive = step('project.restored', ({ completedOn }) => ({
    status: completedOn ? 'completed' : 'active',
    archivedOn: null,
}));

export const STATUS_STEPS = {
    complete: unarchivedStep('project.completed', (project, today) => ({ status: 'completed', completedOn: today })),
    reopen: unarchivedStep('project.reopened', () => ({ status: 'active', completedOn: null })),
    archive: step('project.archived', (project, today) => ({ status: 'archived', archivedOn: today })),
    async restore(context) {
        const { id: projectId, updatedAt: resolvedAt } = context.project;
        return unarchive(context, { suspended: await alertsSuspendedAt(context.db, { projectId, resolvedAt }) });
    },
};
