// A project's entries, folded into one small record per day. Every figure is computed from these records,
// so the work depends on the project's length and not on how many entries it has.
import { ENTRY_KINDS, KIND_RULES } from './entryKinds/index.js';
import { withShares } from './purchases.js';
import { sumOf } from './records.js';

// A kind's name counts its entries.
const COUNTED_AT_ONCE = [...ENTRY_KINDS, ...KIND_RULES.cost.sumNames];

/** A day holds these as a plain list of numbers, many times quicker to add than objects. */
export const SUM_NAMES = [
    ...new Set([...COUNTED_AT_ONCE, ...Object.values(KIND_RULES).flatMap(({ sumNames }) => sumNames)]),
];
const PLACES = new Map(SUM_NAMES.map((name, place) => [name, place]));

/** Gives `(totals) => number` for one of the sums, where `totals` is a day or the result of `totalOf`. */
export const sumNamed = (name) => {
    const place = PLACES.get(name);
    return (totals) => totals.sums[place];
};

/** Sums travel and are stored by name and without their zeros, so the order above is free to change. */
export const namedSumsOf = ({ sums }) => {
    const named = {};
    for (const [name, place] of PLACES) if (sums[place] !== 0) named[name] = sums[place];
    return named;
};

export const totalsFromNamed = (named) => ({ sums: SUM_NAMES.map((name) => named[name] ?? 0) });

const NO_TOTALS = totalsFromNamed({});

const addedUp = (days, today, start) => {
    const sums = [...start.sums];
    for (const { date, sums: ofDay } of days) {
        const counted = date > today ? COUNTED_AT_ONCE.length : SUM_NAMES.length;
        for (let place = 0; place < counted; place++) sums[place] += ofDay[place];
    }
    return { sums };
};

const RUN_LENGTH = 16;
const knownRuns = new WeakMap();

/** A run of days as one. A day is replaced and never changed, so the sum is kept while the run has the same days. */
const foldedRun = (run) => {
    const known = knownRuns.get(run[0]);
    if (known?.run.every((day, place) => day === run[place])) return known;
    const { date } = run[RUN_LENGTH - 1];
    return knownRuns.set(run[0], { date, sums: addedUp(run, date, NO_TOTALS).sums, run }).get(run[0]);
};

/** The days added to `start`. Costs count whatever their date; work and cash only up to today. */
export const totalOf = (days, today, start = NO_TOTALS) => {
    const runs = [];
    let next = 0;
    while (days[next + RUN_LENGTH - 1]?.date <= today) runs.push(foldedRun(days.slice(next, (next += RUN_LENGTH))));
    return addedUp([...runs, ...days.slice(next)], today, start);
};

const KIND_COUNTS = ENTRY_KINDS.map(sumNamed);

export const entryCountOf = (days) => {
    const total = totalOf(days, days[days.length - 1]?.date);
    return sumOf(KIND_COUNTS, (countIn) => countIn(total));
};

export const storedFormOf = (day) => ({ date: day.date, sums: namedSumsOf(day), safety: day.safety });

export const dayFromStored = ({ date, sums, safety }) => ({ date, ...totalsFromNamed(sums), safety });

export const emptyDay = (date) => dayFromStored({ date, sums: {}, safety: [] });

export const isEmptyDay = (day) => day.sums.every((sum) => sum === 0);

// The safety index is clamped after each event, so events are kept in their order and cannot be summed.
const safetyAfter = ({ safety }, { seq, type }, sign) =>
    sign > 0 ? [...safety, [seq, type]].sort(([a], [b]) => a - b) : safety.filter(([otherSeq]) => otherSeq !== seq);

const changed = (day, entry, sign) => {
    const sums = [...day.sums];
    for (const [name, change] of [[entry.kind, 1], ...KIND_RULES[entry.kind].sumsOf(entry)])
        sums[PLACES.get(name)] += sign * change;
    return { date: day.date, sums, safety: entry.kind === 'safety' ? safetyAfter(day, entry, sign) : day.safety };
};

/**
 * `entry` comes from `withShares`, and its `seq` is its order of saving within the project.
 * Neither function changes the day it is given.
 */
export const dayWith = (day, entry) => changed(day, entry, 1);

export const dayWithout = (day, entry) => changed(day, entry, -1);

export const byDate = (a, b) => (a.date < b.date ? -1 : Number(a.date > b.date));

/** Adds entries from `withShares` to a Map of days by date. */
export const countInto = (days, entries) => {
    for (const entry of entries) days.set(entry.date, dayWith(days.get(entry.date) ?? emptyDay(entry.date), entry));
    return days;
};

/** The days of these entries in date order, as every function here expects them. */
export const daysOf = (entries) => [...countInto(new Map(), withShares(entries)).values()].sort(byDate);

/** How many days there are up to `date`. Counted from the end, since the dates asked about are recent. */
const countUpTo = (days, date) => {
    let count = days.length;
    while (count > 0 && days[count - 1].date > date) count--;
    return count;
};

export const daysUpTo = (days, date) => days.slice(0, countUpTo(days, date));

export const daysAfter = (days, date) => days.slice(countUpTo(days, date));
