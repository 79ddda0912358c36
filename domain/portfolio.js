// A firm's jobs together. Each is given by its outline, or by its card, which has the same fields.
import { percent } from './kpis/ratio.js';
import { pick, sumOf } from './records.js';

const SUMMED = [
    'revenueCents',
    'budgetCents',
    'actualCents',
    'expectedCents',
    'forecastCostCents',
    'forecastMarginCents',
    'gapCents',
];

/** The few figures of a job that ranking and summing need. */
export const outlineOf = ({ dueDate }, { economic, cash }) => ({
    ...pick(economic, [...SUMMED, 'earlyNotice']),
    balanceCents: cash.balanceCents,
    dueDate,
});

/** The jobs behind each of the summary's figures. */
export const PROJECT_FOCUSES = {
    attention: ({ health, earlyNotice = false }) => health !== 'on_track' || earlyNotice,
    below_target: ({ gapCents }) => gapCents < 0,
    negative_cash: ({ balanceCents }) => balanceCents < 0,
};

export const summaryOf = (projects) => {
    const sums = Object.fromEntries(
        [...SUMMED, 'balanceCents'].map((name) => [name, sumOf(projects, (project) => project[name])]),
    );
    return {
        projectCount: projects.length,
        attentionCount: projects.filter(PROJECT_FOCUSES.attention).length,
        ...sums,
        forecastMarginPct: percent(sums.forecastMarginCents, sums.revenueCents),
    };
};

const WORST_FIRST = ['critical', 'at_risk', 'on_track'];
// Sixteen digits whatever the sign, so that numbers sort as text.
const inDigits = (number) => 5e15 + number;

/** Each gives a text by which jobs sort, and from which a page can go on.  */
export const PROJECT_RANKINGS = {
    risk: ({ earlyNotice, gapCents, health, dueDate, id }) =>
        [earlyNotice ? inDigits(gapCents) : 'none', WORST_FIRST.indexOf(health), dueDate, id].join('_'),
    due: ({ dueDate, id }) => `${dueDate}_${id}`,
    newest: ({ createdAt, id }) => `${createdAt}_${id}`,
};

/** `[{ rank, project }]` in order, from past the rank `after` if that is given. */
export const ranked = (projects, sort, after) => {
    const precedes = (a, b) => (sort === 'newest' ? a > b : a < b);
    return projects
        .map((project) => ({ rank: PROJECT_RANKINGS[sort](project), project }))
        .filter(({ rank }) => !after || precedes(after, rank))
        .sort((a, b) => (precedes(a.rank, b.rank) ? -1 : 1));
};
