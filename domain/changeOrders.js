// A project's own fields hold the present contract. A change order records one step to it, which can be taken back.
import { coversAfter, poolsOf, sumOfParts, takenFromLargest, withoutEmpty } from './budget.js';
import { largestOf, pick } from './records.js';
import { PLAN_AMOUNTS } from './vocabulary.js';

export const CHANGE_AMOUNTS = ['revenueCents', 'budgetCents', 'plannedUnits', 'plannedHours'];
export const CHANGE_FIELDS = ['date', 'description', ...CHANGE_AMOUNTS, 'categoryBudgets', 'reduces', 'covers'];

export const signOf = ({ reduces }) => (reduces ? -1 : 1);

const shifted = (parts, by, sign) => ({
    ...parts,
    ...Object.fromEntries(
        Object.entries(withoutEmpty(by)).map(([name, cents]) => [name, (parts[name] ?? 0) + sign * cents]),
    ),
});

// A change order from before the budget was split names no category, so it moves the largest.
const categoriesMovedBy = ({ categoryBudgets }, change, sign) => {
    if (change.categoryBudgets) return change.categoryBudgets;
    if (sign < 0) return takenFromLargest(categoryBudgets, change.budgetCents);
    const [largest] = largestOf(Object.entries(categoryBudgets), ([, cents]) => cents) ?? ['other'];
    return { [largest]: change.budgetCents };
};

// Hours have decimals, and adding then taking away must give back the same number.
const plus = (amount, step) => (step === 0 ? amount : Number((amount + step).toFixed(8)));

const moved = (project, change, sign) => ({
    ...project,
    ...Object.fromEntries(CHANGE_AMOUNTS.map((name) => [name, plus(project[name], sign * change[name])])),
    categoryBudgets:
        project.categoryBudgets && shifted(project.categoryBudgets, categoriesMovedBy(project, change, sign), sign),
});

/** `{ project, change }` once the change order is made: it remembers what it covered, as `coveredOverruns`. */
export const withChange = (project, change, byCategory) => {
    const after = moved(project, change, signOf(change));
    if (change.covers) after.coveredOverruns = coversAfter(project, after, byCategory);
    const coveredOverruns = withoutEmpty(shifted(after.coveredOverruns, project.coveredOverruns, -1));
    return { project: after, change: { ...change, coveredOverruns } };
};

const coversWithout = (project, { coveredOverruns: covered }) => {
    const hasSamePools = Object.keys(covered).every((pool) => poolsOf(project).includes(pool));
    const taken = hasSamePools ? covered : takenFromLargest(project.coveredOverruns, sumOfParts(covered));
    return withoutEmpty(shifted(project.coveredOverruns, taken, -1));
};

/** An amount comes out negative where a later edit has left less than the change order added. */
export const withoutChange = (project, change) => ({
    ...moved(project, change, -signOf(change)),
    coveredOverruns: coversWithout(project, change),
});

const neverNegative = (project) => {
    const amounts = Object.fromEntries(CHANGE_AMOUNTS.map((name) => [name, Math.max(0, project[name])]));
    const categoryBudgets = project.categoryBudgets && withoutEmpty(project.categoryBudgets);
    const split = categoryBudgets && { categoryBudgets, budgetCents: sumOfParts(categoryBudgets) };
    return { ...project, ...amounts, ...split };
};

/** The project without the change orders dated after `date`. `changes` are oldest first. */
export const projectAsOf = (project, changes, date) => {
    const later = changes.filter((change) => change.date > date);
    return later.length === 0 ? project : neverNegative(later.reduceRight(withoutChange, project));
};

export const originalContractOf = (project, changes) => {
    const takenBack = changes.reduceRight((contract, change) => moved(contract, change, -signOf(change)), project);
    return pick(neverNegative(takenBack), PLAN_AMOUNTS);
};
