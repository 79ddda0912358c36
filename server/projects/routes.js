import { cardFiguresOf } from '../../domain/dashboard.js';
import { check } from '../../domain/schemas/check.js';
import { visibleParts } from '../access/feeds.js';
import { needs } from '../access/guardRoutes.js';
import { planChangesOf, presentActivity } from '../activity/queries.js';
import { presentAlert, unresolvedOf } from '../alerts/queries.js';
import { searchSlotsOf } from '../db/search.js';
import { largestOverruns } from '../entries/queries.js';
import { presentEntry } from '../entries/rows.js';
import { projectFilters } from '../http/filters.js';
import { queryOf } from '../http/input.js';
import { figuresOf } from './days.js';
import { createProject, editProject, eraseProject, LIFE_STEPS, replayProject } from './life.js';
import { latestProjects, listProjects, presentProject, projectFrom, projectPages } from './queries.js';

/** The row holds a card's costs, until a post-dated log starts to count. */
async function cardOf(context, project) {
    const { today } = context;
    const isOutdated = project.ledger.costsChangeOn !== null && project.ledger.costsChangeOn <= today;
    const costs = isOutdated ? (await figuresOf({ ...context, project })).kpis.economic : project.ledger;
    return Object.assign(presentProject(project), cardFiguresOf({ project, costs, today }));
}

async function listCards(context) {
    const { db, request } = context;
    const query = queryOf(request);
    const { archived, q } = check(projectFilters, query);
    const page = projectPages.read(query);
    const [visible] = await visibleParts(context);
    const filters = { archived: Number(archived === 'true'), ...searchSlotsOf(q) };
    const rows = await listProjects(db, { ...visible, ...filters, ...page });
    const { items, nextCursor } = projectPages.page(rows, page, (row) => cardOf(context, projectFrom(row)));
    return { items: await Promise.all(items), nextCursor };
}

async function proposeProject({ db, team }) {
    const projects = (await latestProjects(db, { teamId: team.id })).map(projectFrom);
    return { hourlyCostCents: projects.find(({ hourlyCostCents }) => hourlyCostCents)?.hourlyCostCents ?? null };
}

async function showDashboard(context) {
    const { db, project } = context;
    const alerts = project.alertCount > 0 ? await unresolvedOf(db, project.id) : [];
    return { ...(await figuresOf(context)), project: presentProject(project), alerts: alerts.map(presentAlert) };
}

const showEconomics = async ({ db, project }) => ({
    overruns: (await largestOverruns(db, { projectId: project.id })).map(presentEntry),
    changes: (await planChangesOf(db, { projectId: project.id })).map(presentActivity),
});

export function projectRoutes(app) {
    const reading = () => needs('project', 'project.read');
    const managing = () => needs('project', 'project.manage');

    app.get('/teams/:teamId/projects', needs('team', 'team.read'), listCards);
    app.post('/teams/:teamId/projects', needs('team', 'project.create', { replay: replayProject }), createProject);
    app.get(
        '/teams/:teamId/project-proposal',
        needs('team', 'project.create', { isPaid: () => false }),
        proposeProject,
    );
    app.get('/projects/:projectId', reading(), ({ project }) => presentProject(project));
    app.get('/projects/:projectId/dashboard', reading(), showDashboard);
    app.get('/projects/:projectId/economics', reading(), showEconomics);
    app.patch('/projects/:projectId', managing(), editProject);
    app.delete('/projects/:projectId', managing(), eraseProject);
    for (const [name, handler] of Object.entries(LIFE_STEPS))
        app.post(`/projects/:projectId/${name}`, managing(), handler);
}
