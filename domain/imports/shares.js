// Dividing one document between jobs. A share is `{ projectId, actualCents, description? }`.
import { showEuro } from '../display.js';
import { LIMITS } from '../limits.js';
import { sumOf } from '../records.js';

/** `cents` in proportion to the weights. Running totals are rounded, so the parts always add up. */
const apportioned = (cents, weights) => {
    const upTo = (count) => Math.round(cents * (sumOf(weights.slice(0, count)) / sumOf(weights)));
    return weights.map((_, place) => upTo(place + 1) - upTo(place));
};

/** `projectIds` has the job of each line. What the lines miss, such as a discount, is spread over them. */
export const sharesByLines = ({ lines, actualCents }, projectIds) => {
    const jobs = [...new Set(projectIds)];
    const linesByJob = jobs.map((projectId) => lines.filter((_, place) => projectIds[place] === projectId));
    const sums = linesByJob.map((own) => sumOf(own, ({ amountCents }) => amountCents));
    return apportioned(actualCents, sums).map((cents, place) => {
        const description = linesByJob[place].map((line) => line.description).join('; ');
        return { projectId: jobs[place], actualCents: cents, description: description.slice(0, LIMITS.description) };
    });
};

/** Why the shares do not divide the row, or nothing. */
export const sharesProblem = (row, shares) => {
    if (shares.some(({ projectId }) => !projectId)) return 'Scegli il progetto di ogni parte';
    if (new Set(shares.map(({ projectId }) => projectId)).size < 2) return 'Scegli almeno due progetti diversi';
    if (!shares.every(({ actualCents }) => actualCents > 0))
        return 'Ogni progetto deve avere un importo maggiore di zero';
    const missingCents = row.actualCents - sumOf(shares, ({ actualCents }) => actualCents);
    if (missingCents === 0) return undefined;
    const gap = `${missingCents > 0 ? 'mancano' : 'sono di troppo'} ${showEuro(Math.abs(missingCents))}`;
    return `Le parti devono dare ${showEuro(row.actualCents)}: ${gap}`;
};

/** The rows that take the place of `row`. Its estimate, if it has one, is divided as its amount is. */
export const partsOf = (row, shares, newKey) => {
    const amounts = shares.map(({ actualCents }) => actualCents);
    return shares.map((share, place) => ({
        ...row,
        ...share,
        key: newKey(),
        partOf: row.key,
        projectFrom: 'user',
        parentFrom: null,
        estimatedCents: row.estimatedCents && apportioned(row.estimatedCents, amounts)[place],
        lines: [],
    }));
};
