import { countWorkingDays } from '../calendar.js';
import { addDays, earlierOf } from '../dates.js';
import { percent } from './ratio.js';

export const isCompletedBy = (project, today) => Boolean(project.completedOn) && project.completedOn <= today;

const lastCountedDay = (project, today) => (project.completedOn ? earlierOf(project.completedOn, today) : today);

export const unitsDoneOf = (project, units) => Math.min(units, project.plannedUnits);

export const scheduleOf = (project, today) => {
    const { startDate, dueDate } = project;
    const yesterday = addDays(lastCountedDay(project, today), -1);
    const plannedDays = countWorkingDays(project, startDate, dueDate);
    const elapsedDays = countWorkingDays(project, startDate, earlierOf(yesterday, dueDate));
    return { plannedDays, elapsedDays, timePct: percent(elapsedDays, plannedDays) };
};

const delayDaysOf = (project, units, day) => {
    const { plannedUnits } = project;
    if (plannedUnits === 0) return null;
    if (units >= plannedUnits) return 0;
    const fittingStart = project.installStartDate ?? project.startDate;
    const fittingDays = countWorkingDays(project, fittingStart, project.dueDate);
    const spentDays = countWorkingDays(project, fittingStart, addDays(day, -1));
    // One division, last, so that a delay of exactly one day is not floored to 0.
    return Math.max(0, Math.floor((spentDays * plannedUnits - units * fittingDays) / plannedUnits));
};

export const timeOf = (project, { units }, today) => {
    const day = lastCountedDay(project, today);
    return {
        daysLeft: countWorkingDays(project, addDays(day, 1), project.dueDate),
        ...scheduleOf(project, today),
        progressPct: percent(unitsDoneOf(project, units), project.plannedUnits),
        delayDays: delayDaysOf(project, units, day),
    };
};
