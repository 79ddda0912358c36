// The review's rows as the user goes through them.
import { isDoubtful, readinessOf } from '../../../domain/imports/readiness';
import { t } from '../locales';
import { counted } from '../wording/importTotals';

/** What needs the user comes first. */
export const GROUPS = ['unassigned', 'faulty', 'doubtful', 'ready', 'duplicate', 'out', 'skipped'];

const SUMMARISED = ['unassigned', 'faulty', 'duplicate'];

/** The `doubtful` rows are among the `ready` ones too. */
export const groupsOf = (rows, skipped) => {
    const groups = { ...Object.fromEntries(GROUPS.map((name) => [name, []])), skipped };
    for (const row of rows) groups[readinessOf(row)].push(row);
    return { ...groups, doubtful: groups.ready.filter(isDoubtful) };
};

export const summaryTextOf = (groups) =>
    ['ready', ...SUMMARISED.filter((name) => groups[name].length > 0)]
        .map((name) => counted(`summary.${name}`, groups[name].length))
        .join(', ');

const supplierTitleOf = ({ supplier, supplierVat }) => supplier || supplierVat || t('imports.noSupplier');

// Rows under one title are likely to get the same answer, and can be selected together.
const titleOf = (group, row, projectsById) => {
    if (!row.projectId) return row.projectText || supplierTitleOf(row);
    return group === 'doubtful' ? supplierTitleOf(row) : projectsById.get(row.projectId).name;
};

/** A group as list items: `{ key, title, rows }` for a heading, and `{ key, row }` or `{ key, skipped }` for a line. */
export const itemsOfGroup = (group, { groups, projectsById }) => {
    if (group === 'skipped') {
        const items = groups.skipped.map((skipped, place) => ({ key: `skipped ${place}`, skipped }));
        return items.sort((a, b) => Number(!a.skipped.unreadable) - Number(!b.skipped.unreadable));
    }
    const sections = new Map();
    for (const row of groups[group]) {
        const title = titleOf(group, row, projectsById);
        if (!sections.has(title)) sections.set(title, []);
        sections.get(title).push(row);
    }
    return [...sections].flatMap(([title, rows]) => [
        { key: `title ${title}`, title, rows },
        ...rows.map((row) => ({ key: row.key, row })),
    ]);
};

/** The jobs that can take the rows, by name, after those that the rows mention. */
export const projectOptionsOf = ({ projectsById }, rows) => {
    const mentioned = new Set(rows.flatMap(({ candidateIds }) => candidateIds));
    const rankOf = ({ id, status }) => (mentioned.has(id) ? 0 : 1 + Number(status !== 'active'));
    return [...projectsById.values()]
        .filter(({ status }) => status !== 'archived')
        .sort((a, b) => rankOf(a) - rankOf(b) || a.name.localeCompare(b.name))
        .map(({ id, name, client }) => ({ value: id, label: name, hint: client }));
};
