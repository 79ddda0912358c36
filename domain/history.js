// A project's history is `{ project, days, changes, today }`: all that its figures are computed from.
import { projectAsOf } from './changeOrders.js';
import { addDays, earlierOf } from './dates.js';
import { hoursCostOf } from './kpis/hours.js';
import { workOf } from './kpis/productivity.js';
import { sumOf } from './records.js';
import { daysUpTo, sumNamed, totalOf } from './totals.js';
import { COST_CATEGORIES } from './vocabulary.js';

/** The project's own today: archiving stops its clock. */
export const clockOf = ({ archivedOn }, today) => (archivedOn ? earlierOf(archivedOn, today) : today);

/** The history as it stood at the end of `date`. From today on it is the present one, where costs count at once. */
export const historyAsOf = (history, date) => {
    const { project, days, changes, today } = history;
    if (date >= today) return history;
    return {
        project: projectAsOf(project, changes, date),
        days: daysUpTo(days, date),
        changes: changes.filter((change) => change.date <= date),
        today: date,
    };
};

const hoursUpTo = (history, date) => {
    const { project, days, today } = historyAsOf(history, date);
    const work = workOf(totalOf(days, today));
    return { ...work, ...hoursCostOf(project, work) };
};

/**
 * The computed line that hours add to a period's costs, or null: `{ hours, hourlyCostCents, actualCents, varianceCents }`.
 * It is the difference of two running totals, so that periods add up to the cent.
 */
export const hoursLineOf = (history, { from, to = history.today }) => {
    const { hourlyCostCents } = history.project;
    if (!hourlyCostCents) return null;
    const [before, after] = [hoursUpTo(history, from ? addDays(from, -1) : ''), hoursUpTo(history, to)];
    const [seconds, actualCents, varianceCents] = ['seconds', 'actualCents', 'varianceCents'].map(
        (name) => after[name] - before[name],
    );
    return seconds || varianceCents ? { hours: seconds / 3600, hourlyCostCents, actualCents, varianceCents } : null;
};

/** The totals of a list of costs, with its hours. */
export const withHoursLine = (totals, hoursLine) =>
    hoursLine
        ? {
              ...totals,
              actualCents: totals.actualCents + hoursLine.actualCents,
              estimatedCents: totals.estimatedCents + hoursLine.actualCents - hoursLine.varianceCents,
          }
        : totals;

const BOOKED = COST_CATEGORIES.map((category) => sumNamed(`${category}.actualCents`));

/** The actual cost of a period: its invoices less its credit notes, and its hours. */
export const costIn = (history, period) => {
    const days = history.days.filter(({ date }) => date >= period.from && date <= period.to);
    return sumOf(BOOKED, (centsOn) => sumOf(days, centsOn)) + (hoursLineOf(history, period)?.actualCents ?? 0);
};
