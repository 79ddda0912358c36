// An import and its undoing are worked out before their transaction, project by project, so that it only has to write.
import { checkAccess } from '../access/check.js';
import { destinationOf } from '../entries/move.js';
import { planEntries } from '../entries/save.js';
import { requireUnarchived } from '../projects/writes.js';

/** The caller's context in each project. In a transaction this locks them, always in the same order. */
export async function enterProjects(context, projectIds) {
    const contexts = [];
    for (const id of [...new Set(projectIds)].sort()) {
        contexts.push(await destinationOf(context, id));
        await context.giveWay?.();
    }
    return contexts;
}

/** `{ project, changes, plan }` for one project. */
export async function prepare(context, changes) {
    requireUnarchived(context.project);
    return { project: context.project, changes, plan: await planEntries(context, changes) };
}

/** Of all the alerts that the transaction raises, only the gravest notifies. The others open without a sound. */
function keepOneNotice(events) {
    const raising = events
        .flatMap(({ message, withoutAmounts }) => [message, withoutAmounts])
        .filter((message) => message?.raised?.length > 0);
    const alerts = raising.flatMap(({ raised }) => raised);
    const gravest = alerts.find(({ severity }) => severity === 'critical') ?? alerts[0];
    for (const message of raising) message.raised = message.raised.filter(({ id }) => id === gravest.id);
}

/** Runs `work` in a transaction, behind the route's access check again: the caller's rights may have changed meanwhile. */
export const commit = ({ write, request, reply }, work) =>
    write(
        async (context) => {
            const answer = (await checkAccess(context, request.routeOptions.config.access)) ?? (await work(context));
            keepOneNotice(context.events);
            return answer;
        },
        { request, reply, isWrite: true },
    );
