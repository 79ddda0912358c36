import { v7 as newId } from 'uuid';
import { reportOf } from '../../domain/report.js';
import { clientIdSchema } from '../../domain/schemas/project.js';
import { exportFileSchema, exportSchema } from '../../domain/schemas/report.js';
import { needs } from '../access/guardRoutes.js';
import { recordActivity } from '../activity/record.js';
import { costTableOf } from '../entries/costTotals.js';
import { found, Refusal } from '../errors.js';
import { checkedBody, queryOf } from '../http/input.js';
import { historyOf } from '../projects/days.js';
import { exportPages, findExport, insertExport, listExports, presentExport, updateExport } from './queries.js';

/** An export sent again under its id stays one record, which takes the latest choice. */
async function recordExport(context, { periodFrom, periodTo, sections }) {
    const { db, project, caller, request, reply, now } = context;
    const { id = newId() } = checkedBody(request, clientIdSchema);
    const choice = { id, periodFrom, periodTo, sections: JSON.stringify(sections), fileUrl: null, createdAt: now };
    const row = { ...choice, projectId: project.id, createdBy: caller.id };
    const earlier = await findExport(db, { id, projectId: project.id });
    if (earlier?.createdBy === caller.id) await updateExport(db, choice);
    else {
        await insertExport(db, row);
        reply.code(201);
    }
    if (earlier?.periodFrom !== periodFrom || earlier.periodTo !== periodTo) {
        await recordActivity(context, 'report.exported', id, { periodFrom, periodTo });
    }
    return presentExport({ ...row, createdByName: caller.displayName });
}

async function exportReport(context) {
    const choice = checkedBody(context.request, exportSchema);
    const { periodFrom: from, periodTo: to, sections } = choice;
    return {
        ...(await recordExport(context, choice)),
        ...reportOf(await historyOf(context), choice),
        teamName: context.team.name,
        ...(sections.includes('costTable') && (await costTableOf(context, { from, to }))),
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
