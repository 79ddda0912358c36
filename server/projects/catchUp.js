// Figures move at midnight, and the nightly run comes at six. Whoever reads in between has the alerts evaluated first.
import { found } from '../errors.js';
import { findProject, notEvaluatedOn } from './queries.js';
import { evaluateProject } from './settle.js';

const PROJECTS_PER_COMMIT = 5;

const isOutdated = ({ status, ledger }, today) => status !== 'archived' && ledger.evaluatedOn !== today;

async function catchUp({ write, log }, due) {
    const evaluate = ({ id }) =>
        write((context) => evaluateProject(context, id, isOutdated)).catch((error) =>
            log.error({ err: error, projectId: id }, 'A project could not be evaluated'),
        );
    while (due.length > 0) await Promise.all(due.splice(0, PROJECTS_PER_COMMIT).map(evaluate));
}

/** Wraps a read of a project's figures, or of a team's. Where nothing can be written, it shows yesterday's alerts. */
export const upToDate = (handler) => async (context) => {
    const { db, team, project, today } = context;
    if (!project) await catchUp(context, await notEvaluatedOn(db, { teamId: team.id, today }));
    else if (isOutdated(project, today)) {
        await catchUp(context, [project]);
        context.project = found(await findProject(db, project.id));
    }
    return handler(context);
};
