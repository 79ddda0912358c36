import { signedAmountOf } from '../../domain/imports/rows.js';
import { importSchema } from '../../domain/imports/schemas.js';
import { needsGrants } from '../../domain/permissions.js';
import { economicAfter } from '../../domain/preview.js';
import { pick, sumOf } from '../../domain/records.js';
import { check } from '../../domain/schemas/check.js';
import { visibleParts } from '../access/feeds.js';
import { recordActivity } from '../activity/record.js';
import { saveEntries } from '../entries/save.js';
import { conflict, Refusal, requireVersion } from '../errors.js';
import { checkShape, largeBodyOf, sentId } from '../http/input.js';
import { figuresOf } from '../projects/days.js';
import { grantsOf } from '../teams/members.js';
import { commit, enterProjects, prepare } from './commit.js';
import { additionsOf, rowsByProject } from './costs.js';
import { importsVersionOf, insertImportPart, partsOfImport, presentImport } from './queries.js';

const MARGINS = ['forecastMarginCents', 'forecastMarginPct', 'gapCents', 'earlyNotice'];

export const totalsOf = (costs) => ({ rowCount: costs.length, actualCents: sumOf(costs, signedAmountOf) });

/** Whatever the rows are, and so before the subscription is asked for. */
export async function requireSomeProject({ db, team, caller, member }) {
    if (needsGrants(member) && (await grantsOf(db, { teamId: team.id, userId: caller.id })).length === 0)
        throw new Refusal('forbidden');
}

export async function replayImport(context) {
    const { db, team, caller, request } = context;
    const id = sentId(request);
    const [saved] = id ? await partsOfImport(db, { teamId: team.id, id }) : [];
    if (!saved) return null;
    const parts = await partsOfImport(db, { ...visibleParts(context)[0], id });
    if (saved.authorId !== caller.id || parts.length === 0)
        throw conflict('Questo identificativo è già usato da un’altra importazione');
    return presentImport(parts);
}

async function prepareAll(context, rows) {
    const prepared = new Map();
    for (const inProject of await enterProjects(context, rows.keys())) {
        const { id } = inProject.project;
        prepared.set(id, await prepare(inProject, await additionsOf(inProject, rows.get(id))));
    }
    return prepared;
}

/** Each job's forecast margin before and after the rows. It refuses what the save would, and saves nothing. */
export async function showEffect(context) {
    const projects = [];
    for (const { project, changes, plan } of (await prepareAll(context, await rowsByProject(context))).values()) {
        const figures = await figuresOf({ ...context, project });
        await context.giveWay();
        projects.push({
            projectId: project.id,
            projectName: project.name,
            ...totalsOf(changes.map(({ after }) => after)),
            before: pick(figures.kpis.economic, MARGINS),
            after: pick(economicAfter(figures, { ...plan, project }), MARGINS),
        });
    }
    return { projects };
}

async function upToDate(context, rows, earlier) {
    const { ledger, version } = context.project;
    if (ledger.stamp === earlier.plan.stamp) return earlier;
    return prepare(
        context,
        await additionsOf(context, rows, version === earlier.project.version ? earlier.changes : undefined),
    );
}

async function importRows(outer) {
    const { request, reply } = outer;
    const rows = await rowsByProject(outer);
    const prepared = await prepareAll(outer, rows);
    const heading = pick(largeBodyOf(request), Object.keys(importSchema.fields));
    checkShape(heading);
    const { id, name, version } = check(importSchema, heading);

    return commit(outer, async (context) => {
        const { db, team, caller, now } = context;
        requireVersion(version, await importsVersionOf(context));
        for (const inProject of await enterProjects(context, rows.keys())) {
            const projectId = inProject.project.id;
            const { changes, plan } = await upToDate(inProject, rows.get(projectId), prepared.get(projectId));
            await saveEntries(inProject, changes, { plan });
            const costs = changes.map(({ after }) => after);
            const [totals, entryIds] = [totalsOf(costs), JSON.stringify(costs.map((cost) => cost.id))];
            await insertImportPart(db, {
                id,
                projectId,
                teamId: team.id,
                name,
                authorId: caller.id,
                createdAt: now,
                ...totals,
                entryIds,
            });
            await recordActivity(inProject, 'import.saved', id, totals);
        }
        reply.code(201);
        return presentImport(await partsOfImport(db, { teamId: team.id, id }));
    });
}

// The same request, sent twice at once, would otherwise be refused for the rows that its twin has just saved.
export const saveImport = (context) =>
    importRows(context).catch(async (error) => (await replayImport(context)) ?? Promise.reject(error));
