import { standingOf } from '../standing.js';
import { economicOf } from './economic.js';
import { productivityOf } from './productivity.js';
import { timeOf } from './time.js';

export const kpisOf = (project, days, today) => {
    const standing = standingOf(days, today);
    const { inCents, outCents } = standing;
    return {
        time: timeOf(project, standing, today),
        economic: economicOf(project, standing, today),
        productivity: productivityOf(project, standing),
        safety: { index: standing.safetyIndex },
        cash: { inCents, outCents, balanceCents: inCents - outCents },
    };
};
