// Proposes a row's job from the names and clients that it mentions. Where two jobs fit alike, it proposes neither.
import { firmKeyOf, holdsWords, wordsOf } from '../../../domain/imports/identity.js';

// A job called "A" or "PVC" would be found in any invoice.
const SHORTEST_NAME = 4;

const isOpen = ({ status }) => status !== 'archived';

/** "Villa Bianchi 2" in a text is not also a mention of "Villa Bianchi". */
function mentionedIn(text, jobs, field) {
    const found = jobs.filter((job) => job[field].length >= SHORTEST_NAME && text.includes(` ${job[field]} `));
    const withoutLonger = (name) =>
        found.reduce(
            (rest, other) => (other[field].length > name.length ? rest.replaceAll(other[field], '|') : rest),
            text,
        );
    return found.filter((job) => holdsWords(withoutLonger(job[field]), job[field]));
}

function proposalAmong(found, projectFrom) {
    if (found.length === 0) return undefined;
    if (found.length === 1) return { projectId: found[0].id, projectFrom };
    return { candidateIds: found.slice(0, 20).map(({ id }) => id) };
}

function proposalFromTexts(texts, jobs) {
    const text = ` ${texts.filter(Boolean).map(wordsOf).join(' | ')} `;
    return (
        proposalAmong(mentionedIn(text, jobs, 'name'), 'name') ??
        proposalAmong(mentionedIn(text, jobs, 'client'), 'client')
    );
}

function proposalFromColumn(cell, jobs) {
    const [name, client] = [wordsOf(cell), firmKeyOf(cell)];
    const open = jobs.filter(isOpen);
    const among = (candidates, fits, projectFrom) => proposalAmong(candidates.filter(fits), projectFrom);
    return (
        among(jobs, (job) => job.fullName === cell, 'file') ??
        among(jobs, (job) => name && job.name === name, 'file') ??
        among(open, (job) => client && job.client === client, 'client') ??
        proposalFromTexts([cell], open) ??
        among(open, (job) => name.length >= SHORTEST_NAME && holdsWords(job.name, name), 'name') ??
        {}
    );
}

/**
 * Gives `({ projectText, mentions }) => fields of the row`. `projectText` is a sheet's own column for the job, and
 * `mentions` are lists of texts, the most telling first. A row that names no job goes to `projectId`, if there is one.
 */
export function createJobFinder(projects, projectId) {
    const jobs = projects.map(({ id, name, client, status }) => ({
        id,
        status,
        fullName: name,
        name: wordsOf(name),
        client: firmKeyOf(client),
    }));
    const open = jobs.filter(isOpen);
    const byCell = new Map();
    return ({ projectText, mentions }) => {
        if (projectText) {
            if (!byCell.has(projectText)) byCell.set(projectText, proposalFromColumn(projectText, jobs));
            return byCell.get(projectText);
        }
        for (const texts of mentions) {
            const proposal = proposalFromTexts(texts, open);
            if (proposal) return proposal;
        }
        return projectId ? { projectId, projectFrom: 'request' } : {};
    };
}
