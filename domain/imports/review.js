// The server runs this for a preview, and the app again after each of the user's choices.
import { extended, pick } from '../records.js';
import { dateRangeProblem } from '../schemas/entry.js';
import { repeatsAmong } from './duplicates.js';
import { identityOf, isSameSupplier, supplierLookupsOf, withIdentityOf } from './identity.js';
import { proposeLinks } from './links.js';

const SUMMARY_FIELDS = [
    'projectId',
    'date',
    'description',
    'supplier',
    'documentNumber',
    'actualCents',
    'estimatedCents',
    'credit',
    'file',
    'rowNumber',
];

const ROWS_PER_STEP = 200;
const UNLINKED = { parentId: null, parentKey: null, parentFrom: null, final: false };

const summaryOf = (cost) => (cost && !cost.isUnseen ? pick(cost, SUMMARY_FIELDS) : null);

const lastCostFinder = (stored) => {
    const latest = new Map();
    for (const cost of stored.filter(({ projectId }) => projectId)) {
        for (const lookup of supplierLookupsOf(identityOf(cost))) {
            if (!(latest.get(lookup)?.date >= cost.date)) latest.set(lookup, cost);
        }
    }
    return (supplier) =>
        supplierLookupsOf(supplier)
            .map((lookup) => latest.get(lookup))
            .find((cost) => cost && isSameSupplier(supplier, identityOf(cost)));
};

const projectProblemFinder = (projectsById) => {
    const problems = new Map();
    const problemOf = (project, date) =>
        project.status === 'archived'
            ? `“${project.name}” è archiviato: ripristinalo, o scegli un altro progetto`
            : dateRangeProblem(date, project) || null;
    return ({ projectId, date }) => {
        if (!projectId) return null;
        if (!problems.has(projectId + date))
            problems.set(projectId + date, problemOf(projectsById.get(projectId), date));
        return problems.get(projectId + date);
    };
};

/** `choice` is the user's `in` or `out`. Without one, only a duplicate stays out. */
export const isLeftOut = ({ choice, duplicate }) => (choice ? choice === 'out' : duplicate);

/** The work of `reviewOf`, with pauses in which a server can answer others. The last step gives the rows. */
export function* stepsOfReview(rows, { stored, projects }) {
    const projectsById = new Map(projects.map((project) => [project.id, project]));
    const repeats = repeatsAmong(rows, stored);
    yield;
    const lastCostFrom = lastCostFinder(stored);
    const reviewed = [];
    for (const [index, given] of rows.entries()) {
        const { same, alike } = repeats[index];
        const row = withIdentityOf(given, extended(given, { parent: null }));
        Object.assign(row, {
            duplicate: Boolean(same),
            possibleDuplicate: Boolean(alike),
            match: summaryOf(same ?? alike),
        });
        if (row.parentFrom !== 'user') Object.assign(row, UNLINKED);
        if (!projectsById.has(row.projectId)) Object.assign(row, { projectId: null, projectFrom: null });
        if (!['file', 'user'].includes(row.categoryFrom)) {
            const last = lastCostFrom(identityOf(row));
            Object.assign(row, { category: last?.category ?? 'other', categoryFrom: last ? 'supplier' : null });
        }
        reviewed.push(row);
        if (index % ROWS_PER_STEP === 0) yield;
    }
    yield;
    proposeLinks(
        reviewed.filter((row) => !row.fault && !isLeftOut(row)),
        stored,
    );
    yield;
    const projectProblemOf = projectProblemFinder(projectsById);
    for (const row of reviewed) {
        Object.assign(row, { problem: row.fault ?? projectProblemOf(row), parent: summaryOf(row.parent) });
    }
    yield reviewed;
}

/**
 * The rows with their proposals made afresh, and with `duplicate`, `possibleDuplicate`, `match`, `parent` and `problem`.
 * `known` has `stored`, the saved costs that bear on them, and `projects`, those that the user may write to.
 */
export const reviewOf = (rows, known) => [...stepsOfReview(rows, known)].at(-1);
