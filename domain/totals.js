// A project's entries, folded into one small record per day. Every figure is computed from these records,
// so the work depends on the project's length and not on how many entries it has.
import { amountsOf, isUnforeseen, lineOf, noAmounts } from './costLines.js';
import { COST_CATEGORIES, ENTRY_KINDS } from './vocabulary.js';

const AMOUNTS = Object.keys(noAmounts());

// A kind's name counts its entries. A day holds these as a plain list of numbers, many times quicker to add than objects.
const SUMS = [
    ...ENTRY_KINDS,
    ...['bookedLines', 'billedCents', 'quotedCents', 'unforeseenCents', 'units', 'seconds', 'inCents', 'outCents'],
    ...AMOUNTS,
    ...COST_CATEGORIES.flatMap((category) => AMOUNTS.map((amount) => `${category}.${amount}`)),
];
const PLACES = new Map(SUMS.map((name, place) => [name, place]));

/** Gives `(totals) => number` for one of the sums, where `totals` is a day or the result of `totalOf`. */
export const sumNamed = (name) => {
    const place = PLACES.get(name);
    return (totals) => totals.sums[place];
};

export const totalOf = (days) => {
    const sums = SUMS.map(() => 0);
    for (const { sums: ofDay } of days) {
        for (let place = 0; place < SUMS.length; place++) sums[place] += ofDay[place];
    }
    return { sums };
};

/** Days are stored by name and without their zeros, so the order above is free to change. */
export const storedFormOf = ({ date, sums, safety }) => ({
    date,
    sums: Object.fromEntries(SUMS.map((name, place) => [name, sums[place]]).filter(([, sum]) => sum !== 0)),
    safety,
});

export const dayFromStored = ({ date, sums, safety }) => ({ date, sums: SUMS.map((name) => sums[name] ?? 0), safety });

export const emptyDay = (date) => dayFromStored({ date, sums: {}, safety: [] });

export const isEmptyDay = (day) => day.sums.every((sum) => sum === 0);

const costSums = (cost) => {
    const line = lineOf(cost);
    const amounts = Object.entries(amountsOf(cost));
    return [
        ...amounts,
        ...amounts.map(([amount, cents]) => [`${cost.category}.${amount}`, cents]),
        ['bookedLines', line === 'expected' ? 0 : 1],
        ['billedCents', line === 'billed' ? cost.actualCents : 0],
        ['quotedCents', line === 'billed' && cost.estimatedCents > 0 ? cost.actualCents : 0],
        ['unforeseenCents', isUnforeseen(cost) ? cost.actualCents : 0],
    ];
};

const SUMS_BY_KIND = {
    cost: costSums,
    // Whole seconds, because sums of decimal hours would drift as entries come and go.
    log: ({ units, hours }) => Object.entries({ units, seconds: Math.round(hours * 3600) }),
    cash: ({ direction, amountCents }) => [[direction === 'in' ? 'inCents' : 'outCents', amountCents]],
    safety: () => [],
};

// The safety index is clamped after each event, so events are kept in their order and cannot be summed.
const safetyAfter = ({ safety }, { seq, type }, sign) =>
    sign > 0 ? [...safety, [seq, type]].sort(([a], [b]) => a - b) : safety.filter(([otherSeq]) => otherSeq !== seq);

const changed = (day, entry, sign) => {
    const sums = [...day.sums];
    for (const [name, change] of [[entry.kind, 1], ...SUMS_BY_KIND[entry.kind](entry)])
        sums[PLACES.get(name)] += sign * change;
    return { date: day.date, sums, safety: entry.kind === 'safety' ? safetyAfter(day, entry, sign) : day.safety };
};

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

/** How many days there are up to `date`. Counted from the end, since the dates asked about are recent. */
const countUpTo = (days, date) => {
    let count = days.length;
    while (count > 0 && days[count - 1].date > date) count--;
    return count;
};

export const daysUpTo = (days, date) => days.slice(0, countUpTo(days, date));

export const daysAfter = (days, date) => days.slice(countUpTo(days, date));
