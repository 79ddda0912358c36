import { cardFiguresOf } from '../../domain/dashboard.js';
import { PROJECT_FOCUSES, ranked, summaryOf } from '../../domain/portfolio.js';
import { check } from '../../domain/schemas/check.js';
import { projectWithoutAmounts } from '../../domain/withoutAmounts.js';
import { visibleParts } from '../access/feeds.js';
import { pageSizeOf } from '../db/paging.js';
import { searchSlotsOf } from '../db/search.js';
import { projectFilters } from '../http/filters.js';
import { queryOf } from '../http/input.js';
import { listOutlines, listProjects, presentProject, projectFrom, projectPages, rowsWithIds } from './queries.js';

const cardOf = (row, today) => {
    const project = projectFrom(row);
    return Object.assign(presentProject(project), cardFiguresOf({ project, outline: project.ledger, today }));
};

// An order or a count that followed from money would give it away.
async function visibleOutlines(context, filters) {
    const outlines = await listOutlines(context.db, { ...visibleParts(context)[0], ...filters });
    return context.member.seesAmounts ? outlines : outlines.map(projectWithoutAmounts);
}

async function newestPage(context, filters, query) {
    const page = projectPages.read(query);
    const rows = await listProjects(context.db, { ...visibleParts(context)[0], ...filters, ...page });
    return projectPages.page(rows, page, (row) => cardOf(row, context.today));
}

async function rankedPage(context, filters, { sort = 'newest', only, cursor, limit }) {
    const size = pageSizeOf({ limit });
    const outlines = await visibleOutlines(context, filters);
    const rest = ranked(only ? outlines.filter(PROJECT_FOCUSES[only]) : outlines, sort, cursor);
    const rows = await rowsWithIds(
        context.db,
        rest.slice(0, size).map(({ project }) => project.id),
    );
    return {
        items: rows.map((row) => cardOf(row, context.today)),
        nextCursor: rest.length > size ? rest[size - 1].rank : null,
    };
}

export function listCards(context) {
    const query = queryOf(context.request);
    const { archived, q, sort = 'newest', only } = check(projectFilters, query);
    const filters = { archived: Number(archived === 'true'), ...searchSlotsOf(q) };
    return (sort === 'newest' && !only ? newestPage : rankedPage)(context, filters, query);
}

export const showSummary = async (context) => summaryOf(await visibleOutlines(context, { archived: 0 }));
