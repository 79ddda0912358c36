// How far each reviewed row is from being saved. Only `ready` rows are saved.
import { isLeftOut } from './review.js';

export const readinessOf = (row) => {
    if (isLeftOut(row)) return row.duplicate ? 'duplicate' : 'out';
    if (!row.projectId) return 'unassigned';
    return row.problem ? 'faulty' : 'ready';
};

export const isReady = (row) => readinessOf(row) === 'ready';

export const needsUser = (row) => ['unassigned', 'faulty'].includes(readinessOf(row));

export const mayRepeat = (row) => row.possibleDuplicate && row.choice !== 'in';

/** It will be saved, but is worth a look: it resembles another cost, or nothing has told its category. */
export const isDoubtful = (row) => isReady(row) && (mayRepeat(row) || !row.categoryFrom);
