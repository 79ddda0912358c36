import { unitsDoneOf } from './time.js';

// Before this share of the units is fitted, the pace says little.
const PACE_COUNTS_FROM_PCT = 20;

const estimateOf = (project, { units, seconds }, costCents) => {
    const { plannedUnits, plannedHours, hourlyCostCents } = project;
    if (seconds === 0 || plannedUnits === 0 || plannedHours === 0) return costCents;
    const plannedCents = plannedHours * hourlyCostCents;
    if (units * 100 < plannedUnits * PACE_COUNTS_FROM_PCT) return Math.min(costCents, Math.round(plannedCents));
    return Math.round((plannedCents * unitsDoneOf(project, units)) / plannedUnits);
};

/** What the logged hours cost, rounded once on their total, and how far that is from the plan. */
export const hoursCostOf = (project, work) => {
    if (!project.hourlyCostCents) return { actualCents: 0, varianceCents: 0 };
    const actualCents = Math.round((work.seconds * project.hourlyCostCents) / 3600);
    return { actualCents, varianceCents: actualCents - estimateOf(project, work, actualCents) };
};
