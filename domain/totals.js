// A project's entries, folded into one small record per day. Every figure is computed from these records,
// so the work depends on the project's length and not on how many entries it has. They are stored as JSON.
import { amountsOf, isUnforeseen, lineOf } from './costLines.js';

export const emptyDay = (date) => ({ date, counts: {}, sums: {}, costs: {}, safety: [] });

export const isEmptyDay = (day) => Object.keys(day.counts).length === 0;

// Zeros are left out, which keeps records small and makes an undone entry leave no trace.
const plus = (totals, changes, sign) => {
    const result = { ...totals };
    for (const [name, change] of Object.entries(changes)) {
        result[name] = (result[name] ?? 0) + sign * change;
        if (result[name] === 0) delete result[name];
    }
    return result;
};

const costChanges = (day, cost, sign) => {
    const line = lineOf(cost);
    const sums = {
        bookedLines: line === 'expected' ? 0 : 1,
        billedCents: line === 'billed' ? cost.actualCents : 0,
        quotedCents: line === 'billed' && cost.estimatedCents > 0 ? cost.actualCents : 0,
        unforeseenCents: isUnforeseen(cost) ? cost.actualCents : 0,
    };
    const costs = { ...day.costs, [cost.category]: plus(day.costs[cost.category], amountsOf(cost), sign) };
    if (Object.keys(costs[cost.category]).length === 0) delete costs[cost.category];
    return { costs, sums: plus(day.sums, sums, sign) };
};

const CHANGES_BY_KIND = {
    cost: costChanges,
    // Whole seconds, because sums of decimal hours would drift as entries come and go.
    log: (day, { units, hours }, sign) => ({
        sums: plus(day.sums, { units, seconds: Math.round(hours * 3600) }, sign),
    }),
    cash: (day, { direction, amountCents }, sign) => ({
        sums: plus(day.sums, { [direction === 'in' ? 'inCents' : 'outCents']: amountCents }, sign),
    }),
    // The index is clamped after each event, so their order matters and they cannot be summed.
    safety: (day, { seq, type }, sign) => ({
        safety:
            sign > 0
                ? [...day.safety, [seq, type]].sort(([a], [b]) => a - b)
                : day.safety.filter(([otherSeq]) => otherSeq !== seq),
    }),
};

const changed = (day, entry, sign) => ({
    ...day,
    counts: plus(day.counts, { [entry.kind]: 1 }, sign),
    ...CHANGES_BY_KIND[entry.kind](day, entry, sign),
});

/** `entry.seq` is its order of saving within the project. Neither function changes the day it is given. */
export const dayWith = (day, entry) => changed(day, entry, 1);

export const dayWithout = (day, entry) => changed(day, entry, -1);

export const byDate = (a, b) => (a.date < b.date ? -1 : Number(a.date > b.date));

/** A recount from the entries: the days in date order, as every function here expects them. */
export const daysOf = (entries) => {
    const days = new Map();
    for (const entry of entries) days.set(entry.date, dayWith(days.get(entry.date) ?? emptyDay(entry.date), entry));
    return [...days.values()].sort(byDate);
};

export const daysUpTo = (days, date) => days.filter((day) => day.date <= date);
