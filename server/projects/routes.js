import { cardFiguresOf } from '../../domain/dashboard.js';
import { check } from '../../domain/schemas/check.js';
import { visibleParts } from '../access/feeds.js';
import { needs } from '../access/guardRoutes.js';
import { planChangesOf, presentActivity } from '../activity/queries.js';
import { presentAlert, unresolvedOf } from '../alerts/queries.js';
import { searchPatternOf } from '../db/search.js';
import { largestOverruns, presentEntry } from '../entries/queries.js';
import { projectFilters } from '../http/filters.js';
import { queryOf } from '../http/input.js';
import { figuresOf } from './days.js';
import { editProject, eraseProject, LIFE_STEPS, openProject } from './life.js';
import { listProjects, presentProject, projectFrom, projectPages } from './queries.js';

async function listCards(context) {
    const { db, request, today } = context;
    const query = queryOf(request);
    const { archived, q } = check(projectFilters, query);
    const page = projectPages.read(query);
    const [visible] = await visibleParts(context);
    const filters = { archived: Number(archived === 'true'), pattern: searchPatternOf(q) };
    return projectPages.page(await listProjects(db, { ...visible, ...filters, ...page }), page, (row) => {
        const project = projectFrom(row);
        return Object.assign(presentProject(project), cardFiguresOf({ project, totals: project.ledger.totals, today }));
    });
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
    app.post('/teams/:teamId/projects', needs('team', 'project.create'), openProject);
    app.get('/projects/:projectId', reading(), ({ project }) => presentProject(project));
    app.get('/projects/:projectId/dashboard', reading(), showDashboard);
    app.get('/projects/:projectId/economics', reading(), showEconomics);
    app.patch('/projects/:projectId', managing(), editProject);
    app.delete('/projects/:projectId', managing(), eraseProject);
    for (const [name, handler] of Object.entries(LIFE_STEPS))
        app.post(`/projects/:projectId/${name}`, managing(), handler);
}
