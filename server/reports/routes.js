import { v7 as newId } from 'uuid';
import { sumOfCosts } from '../../domain/kpis/economic.js';
import { reportOf } from '../../domain/report.js';
import { exportFileSchema, exportSchema } from '../../domain/schemas/report.js';
import { needs } from '../access/guardRoutes.js';
import { recordActivity } from '../activity/record.js';
import { allEntries, presentEntry } from '../entries/queries.js';
import { found, Refusal } from '../errors.js';
import { checkedBody, queryOf } from '../http/input.js';
import { storedDaysOf } from '../projects/days.js';
import { exportPages, findExport, insertExport, listExports, presentExport, updateExport } from './queries.js';

async function costTableOf({ db, project }, from, to) {
    const costs = (await allEntries(db, { projectId: project.id, onlyCosts: true, from, to })).map(presentEntry);
    return { costs, costTotals: { count: costs.length, ...sumOfCosts(costs) } };
}

async function exportReport(context) {
    const { db, team, project, caller, request, reply, now, today } = context;
    const { periodFrom, periodTo, sections } = checkedBody(request, exportSchema);
    const row = {
        id: newId(),
        projectId: project.id,
        periodFrom,
        periodTo,
        sections: JSON.stringify(sections),
        fileUrl: null,
        createdBy: caller.id,
        createdAt: now,
    };
    await insertExport(db, row);
    await recordActivity(context, 'report.exported', row.id, { periodFrom, periodTo });
    reply.code(201);
    return {
        ...presentExport({ ...row, createdByName: caller.displayName }),
        ...reportOf({ project, days: await storedDaysOf(context), today, periodTo, sections }),
        teamName: team.name,
        ...(sections.includes('costTable') && (await costTableOf(context, periodFrom, periodTo))),
    };
}

async function listProjectExports({ db, project, request }) {
    const page = exportPages.read(queryOf(request));
    return exportPages.page(await listExports(db, { projectId: project.id, ...page }), page, presentExport);
}

async function recordFile({ db, request, target }) {
    const { fileUrl } = checkedBody(request, exportFileSchema);
    await updateExport(db, { id: target.id, fileUrl });
    return presentExport({ ...target, fileUrl });
}

const ownExport = {
    target: async ({ db, project, params }) =>
        found(await findExport(db, { id: params.exportId, projectId: project.id })),
    guard({ caller, target }) {
        if (target.createdBy !== caller.id) throw new Refusal('forbidden');
    },
};

export function reportRoutes(app) {
    app.post('/projects/:projectId/export', needs('project', 'project.export'), exportReport);
    app.get('/projects/:projectId/exports', needs('project', 'project.read'), listProjectExports);
    app.patch('/projects/:projectId/exports/:exportId', needs('project', 'project.export', ownExport), recordFile);
}
