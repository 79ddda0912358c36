import { may, needsEntitlement, seesProject } from '../../domain/permissions.js';
import { isUuid } from '../../domain/schemas/fields.js';
import { lockUser } from '../account/queries.js';
import { callerOf } from '../auth/caller.js';
import { isEntitled } from '../billing/entitlement.js';
import { found, Refusal } from '../errors.js';
import { lockProject, projectFrom } from '../projects/queries.js';
import { lockTeam } from '../teams/queries.js';
import { projectStanding, teamStanding } from './queries.js';

const READING_ACTIONS = ['project.read', 'project.export'];
const ASK_THE_OWNER = 'L’abbonamento del team è scaduto: chiedi al proprietario di rinnovarlo';

function idFrom(text) {
    found(isUuid(text));
    return text.toLowerCase();
}

function enter(context, standing) {
    context.role = found(standing).role;
    context.team = { id: standing.teamId, name: standing.teamName, writable: isEntitled(standing, context.now) };
}

async function enterTeam(context, id) {
    if (context.isWrite) await lockTeam(context.db, { id });
    enter(context, await teamStanding(context.db, { id, userId: context.caller.id }));
}

export async function enterProject(context, id, action) {
    if (context.isWrite) await lockProject(context.db, { id });
    const standing = await projectStanding(context.db, { id, userId: context.caller.id });
    enter(context, standing);
    if (!seesProject({ role: standing.role, projectIds: [standing.grantedId] }, id)) {
        throw new Refusal(READING_ACTIONS.includes(action) ? 'not_found' : 'forbidden');
    }
    context.project = projectFrom(standing);
}

/** How each scope finds what a request is about. A write locks that row first, so what is checked stays true. */
export const SCOPES = {
    async account() {},
    team: async (context, { via }) => enterTeam(context, via ? await via(context) : context.params.teamId),
    project: async (context, { via, action }) =>
        enterProject(context, via ? await via(context) : context.params.projectId, action),
    // A list across the caller's teams, which `?teamId=` or `?projectId=` may narrow.
    async feed(context) {
        const { teamId, projectId } = context.request.query;
        if (projectId) await enterProject(context, idFrom(projectId), 'project.read');
        else if (teamId) await enterTeam(context, idFrom(teamId));
        if (teamId) found(context.team.id === idFrom(teamId));
    },
};

export function requirePermission({ role }, action) {
    if (!may(role, action)) throw new Refusal('forbidden');
}

/**
 * The one access check, refusing in the order 401, 404, 403, 402. It adds `caller`, `params` and, by scope, `role`,
 * `team` and `project` to the context. A route declares its `scope` and `action`, and may add:
 * - `via(context)`: the team's or project's id, when the path names something inside it;
 * - `target(context)`: loads what the request acts on, as `context.target`;
 * - `replay(context)`: the answer to a request that was already saved, which is then returned from here;
 * - `guard(context)`: throws the refusals that depend on the target;
 * - `isPaid(context)`: whether the entitlement is needed, where the action alone does not say.
 */
export async function checkAccess(context, access) {
    const { db, request, isWrite } = context;
    if (isWrite && access.scope === 'account') await lockUser(db, { id: request.token.userId });
    context.caller = await callerOf(context, request.token);
    context.params = Object.fromEntries(Object.entries(request.params).map(([name, id]) => [name, idFrom(id)]));

    await SCOPES[access.scope](context, access);
    if (access.action) requirePermission(context, access.action);

    context.target = await access.target?.(context);
    const replayed = await access.replay?.(context);
    if (replayed) return replayed;
    access.guard?.(context);

    const isPaid = access.isPaid ? access.isPaid(context) : access.action && needsEntitlement(access.action);
    if (isPaid && !(context.team ? context.team.writable : isEntitled(context.caller, context.now))) {
        throw new Refusal(
            'subscription_required',
            context.team && context.role !== 'owner' ? { message: ASK_THE_OWNER } : {},
        );
    }
    return undefined;
}
