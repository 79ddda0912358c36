import { sumOf } from '../../domain/records.js';
import { listEntries } from '../entries/queries.js';
import { findProject, projectIdRows } from '../projects/queries.js';
import { SHEETS } from './sheets.js';
import { workbookPiecesOf } from './workbook.js';

/** In order of name. A job that was archived by the period's end is there only if it has entries in it. */
async function jobsIn({ db }, part, { from, to }) {
    const jobs = [];
    for (const { id } of await projectIdRows(db, part)) {
        const project = await findProject(db, id);
        const wasOpen = !project.archivedOn || project.archivedOn > to;
        if (wasOpen || (await listEntries(db, { projectId: id, from, to, rowLimit: 1 })).length > 0) jobs.push(project);
    }
    return jobs;
}

async function* pagesWithTotal({ columns, pagesOf }, context, jobs, period) {
    const keys = columns.filter(({ isSummed }) => isSummed).map(({ key }) => key);
    const totalNamed = (project) => ({ project, isTotal: true, ...Object.fromEntries(keys.map((key) => [key, 0])) });
    // The app's summary leaves the archive out.
    const [total, unarchived] = ['Totale', 'Totale senza archiviati'].map(totalNamed);

    for (const project of jobs) {
        for await (const records of pagesOf({ ...context, project }, period)) {
            for (const key of keys) {
                const sum = sumOf(records, (record) => record[key] ?? 0);
                total[key] += sum;
                if (!project.archivedOn) unarchived[key] += sum;
            }
            yield records.map((record) => Object.assign(record, { project: project.name }));
        }
    }
    yield keys.every((key) => total[key] === unarchived[key]) ? [total] : [total, unarchived];
}

/** `part` names the team and the grants. */
export async function spreadsheetOf(context, { part, period }) {
    const jobs = await jobsIn(context, part, period);
    return workbookPiecesOf(SHEETS.map((sheet) => ({ ...sheet, pages: pagesWithTotal(sheet, context, jobs, period) })));
}
