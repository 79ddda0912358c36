import { v7 as newId } from 'uuid';
import { presumedAudienceOf, reportSpanOf } from '../../domain/report.js';
import { check } from '../../domain/schemas/check.js';
import { clientIdSchema } from '../../domain/schemas/project.js';
import { exportFileSchema, exportSchema } from '../../domain/schemas/report.js';
import { REPORT_SECTIONS } from '../../domain/vocabulary.js';
import { seesSection } from '../../domain/withoutAmounts.js';
import { amountsRefusal, holdsNoAmounts } from '../access/amounts.js';
import { needs } from '../access/guardRoutes.js';
import { recordActivity } from '../activity/record.js';
import { found, Refusal } from '../errors.js';
import { exportFilters } from '../http/filters.js';
import { checkedBody, queryOf, uncheckedBody } from '../http/input.js';
import { historyOf } from '../projects/days.js';
import { exportPages, findExport, insertExport, listExports, presentExport, updateExport } from './queries.js';

const FEW_ENTRIES = 1000;

/** An export sent again under its id stays one record, which takes the latest choice. */
async function recordExport(context) {
    const { db, project, caller, request, reply, now } = context;
    const {
        periodFrom,
        periodTo,
        sections,
        audience = presumedAudienceOf(sections),
    } = checkedBody(request, exportSchema, { context: { span: reportSpanOf(await historyOf(context)) } });
    const { id = newId() } = checkedBody(request, clientIdSchema);
    const choice = {
        id,
        periodFrom,
        periodTo,
        audience,
        sections: JSON.stringify(sections),
        fileUrl: null,
        createdAt: now,
    };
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

function answerWithReport(context, exported) {
    const { project, team, longReads } = context;
    const isShort = !exported.sections.includes('costTable') || project.ledger.entryCount <= FEW_ENTRIES;
    return longReads.answer(
        context,
        'report',
        { projectId: project.id, record: { ...exported, teamName: team.name } },
        { isShort },
    );
}

async function listProjectExports({ db, project, caller, request }) {
    const query = queryOf(request);
    const page = exportPages.read(query);
    const createdBy = check(exportFilters, query).mine === 'true' ? caller.id : undefined;
    return exportPages.page(await listExports(db, { projectId: project.id, createdBy, ...page }), page, presentExport);
}

async function recordFile({ db, request, target }) {
    const { fileUrl } = checkedBody(request, exportFileSchema);
    await updateExport(db, { id: target.id, fileUrl });
    return presentExport({ ...target, fileUrl });
}

function requireSections({ member, request }) {
    const asked = REPORT_SECTIONS.filter((section) => [uncheckedBody(request).sections].flat().includes(section));
    if (!asked.every((section) => seesSection(member, section))) throw amountsRefusal();
}

const ownExport = {
    withoutAmounts: holdsNoAmounts,
    target: async ({ db, project, params }) =>
        found(await findExport(db, { id: params.exportId, projectId: project.id })),
    guard({ caller, target }) {
        if (target.createdBy !== caller.id) throw new Refusal('forbidden');
    },
};

export function reportRoutes(app) {
    app.post(
        '/projects/:projectId/export',
        needs(
            'project',
            'project.export',
            { guard: requireSections, withoutAmounts: holdsNoAmounts },
            { pace: 'exports', afterCommit: answerWithReport },
        ),
        recordExport,
    );
    app.get(
        '/projects/:projectId/exports',
        needs('project', 'project.read', { withoutAmounts: holdsNoAmounts }),
        listProjectExports,
    );
    app.patch('/projects/:projectId/exports/:exportId', needs('project', 'project.export', ownExport), recordFile);
}
