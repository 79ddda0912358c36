import { dashboardWithoutAmounts, projectWithoutAmounts, summaryWithoutAmounts } from '../../domain/withoutAmounts.js';
import { inList } from '../access/amounts.js';
import { needs } from '../access/guardRoutes.js';
import { planChangesOf, presentActivity } from '../activity/queries.js';
import { presentAlert, unresolvedOf } from '../alerts/queries.js';
import { largestOverruns } from '../entries/queries.js';
import { presentEntry } from '../entries/rows.js';
import { upToDate } from './catchUp.js';
import { figuresOf } from './days.js';
import { hideProject, purgeProject } from './deletion.js';
import { createProject, editProject, STATUS_STEPS, replayProject } from './writes.js';
import { listCards, showSummary } from './list.js';
import { proposeProject } from './proposal.js';
import { presentProject } from './queries.js';

async function showDashboard(context) {
    const { db, project } = context;
    const alerts = project.alertCount > 0 ? await unresolvedOf(db, project.id) : [];
    return { project: presentProject(project), alerts: alerts.map(presentAlert), ...(await figuresOf(context)) };
}

const showEconomics = async ({ db, project }) => ({
    overruns: (await largestOverruns(db, { projectId: project.id })).map(presentEntry),
    changes: (await planChangesOf(db, { projectId: project.id })).map(presentActivity),
});

export function projectRoutes(app) {
    const reading = (withoutAmounts) => needs('project', 'project.read', { withoutAmounts });
    const ofTeam = (withoutAmounts) => needs('team', 'team.read', { withoutAmounts });
    const managing = () => needs('project', 'project.manage');

    app.get('/teams/:teamId/projects', ofTeam(inList(projectWithoutAmounts)), upToDate(listCards));
    app.get('/teams/:teamId/summary', ofTeam(summaryWithoutAmounts), upToDate(showSummary));
    app.post('/teams/:teamId/projects', needs('team', 'project.create', { replay: replayProject }), createProject);
    app.get(
        '/teams/:teamId/project-proposal',
        needs('team', 'project.create', { isPaid: () => false }),
        proposeProject,
    );
    app.get(
        '/projects/:projectId',
        reading(projectWithoutAmounts),
        upToDate(({ project }) => presentProject(project)),
    );
    app.get('/projects/:projectId/dashboard', reading(dashboardWithoutAmounts), upToDate(showDashboard));
    app.get('/projects/:projectId/economics', reading(), showEconomics);
    app.patch('/projects/:projectId', managing(), editProject);
    app.delete(
        '/projects/:projectId',
        needs('project', 'project.manage', {}, { afterCommit: purgeProject }),
        hideProject,
    );
    for (const [name, handler] of Object.entries(STATUS_STEPS))
        app.post(`/projects/:projectId/${name}`, managing(), handler);
}
