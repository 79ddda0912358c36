import { addDays } from '../../domain/dates.js';
import { listProjects, projectFrom, projectPages } from './queries.js';

const PROJECTS_CONSULTED = 50;
// A job may be entered after it has started. Older closures would only pile up from one project to the next.
const CLOSURES_KEPT_DAYS = 90;

/** What a new project takes over from the team's last one. The hourly cost is the last that any of them had. */
export async function proposeProject({ db, team, today }) {
    const tabs = [0, 1].map((archived) =>
        listProjects(db, { teamId: team.id, archived, rowLimit: PROJECTS_CONSULTED }),
    );
    const projects = projectPages.merge(await Promise.all(tabs)).map(projectFrom);
    const [last] = projects;
    return {
        hourlyCostCents: projects.find(({ hourlyCostCents }) => hourlyCostCents)?.hourlyCostCents ?? null,
        workDays: last?.workDays,
        holidays: last?.holidays.filter((date) => date >= addDays(today, -CLOSURES_KEPT_DAYS)),
        thresholds: last?.thresholds,
    };
}
