import { may, needsEntitlement, needsGrants } from '../../domain/permissions.js';
import { isUuid } from '../../domain/schemas/fields.js';
import { lockUser } from '../account/queries.js';
import { callerOf } from '../auth/caller.js';
import { isEntitled } from '../billing/entitlement.js';
import { found, Refusal } from '../errors.js';
import { lockProject, projectFrom } from '../projects/queries.js';
import { accessOf, membershipsOf } from '../teams/members.js';
import { lockTeam } from '../teams/queries.js';
import { amountsRefusal, hidesAmounts } from './amounts.js';
import { memberInProject, memberInTeam } from './queries.js';

const READING_ACTIONS = ['project.read', 'project.export'];
const ASK_THE_OWNER = 'L’abbonamento del team è scaduto: chiedi al proprietario di rinnovarlo';

function idFrom(text) {
    found(isUuid(text));
    return text.toLowerCase();
}

function enter(context, row) {
    const { teamId, teamName } = found(row);
    context.member = { teamId, ...accessOf(row) };
    context.memberships = [context.member];
    context.role = row.role;
    context.team = { id: teamId, name: teamName, writable: isEntitled(row, context.now) };
}

async function enterTeam(context, id) {
    if (context.isWrite) await lockTeam(context.db, { id });
    enter(context, await memberInTeam(context.db, { id, userId: context.caller.id }));
}

export async function enterProject(context, id, action) {
    if (context.isWrite) await lockProject(context.db, { id });
    const row = await memberInProject(context.db, { id, userId: context.caller.id });
    enter(context, row);
    if (needsGrants(context.member) && !row.grantedId) {
        throw new Refusal(READING_ACTIONS.includes(action) ? 'not_found' : 'forbidden');
    }
    context.project = projectFrom(row);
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
        else context.memberships = await membershipsOf(context.db, { userId: context.caller.id });
        if (teamId) found(context.team.id === idFrom(teamId));
    },
};

export function requirePermission({ member }, action) {
    if (!may(member, action)) throw new Refusal('forbidden');
}

/**
 * The one access check, refusing in the order 401, 404, 403, 402. It adds `caller`, `params` and, by scope, `role`,
 * `member`, `memberships`, `team` and `project` to the context.
 * A route declares its `scope` and `action`, and may add:
 * - `via(context)`: the team's or project's id, when the path names something inside it;
 * - `target(context)`: loads what the request acts on, as `context.target`;
 * - `replay(context)`: the answer to a request that was already saved, which is then returned from here;
 * - `guard(context)`: throws the refusals that depend on the target;
 * - `withoutAmounts(answer, context)`: what a member who may see no money gets of the answer. Without it they are refused;
 * - `isPaid(context)`: whether the entitlement is needed, where the action alone does not say.
 */
export async function checkAccess(context, access) {
    const { db, request, isWrite } = context;
    if (isWrite && access.scope === 'account') await lockUser(db, { id: request.token.userId });
    context.caller = await callerOf(context, request.token);
    context.params = Object.fromEntries(Object.entries(request.params).map(([name, id]) => [name, idFrom(id)]));

    await SCOPES[access.scope](context, access);
    if (access.action) requirePermission(context, access.action);
    if (hidesAmounts(context) && !access.withoutAmounts) throw amountsRefusal();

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
