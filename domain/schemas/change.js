import { object } from 'yup';
import { sumOfParts } from '../budget.js';
import { CHANGE_AMOUNTS } from '../changeOrders.js';
import { earlierOf } from '../dates.js';
import { showDate } from '../display.js';
import { entryDateRangeOf } from '../entries.js';
import { LIMITS } from '../limits.js';
import { COST_CATEGORY_NAMES } from '../vocabulary.js';
import { check, InvalidInput } from './check.js';
import { categoryAmounts, cents, crossRule, date, decimal, flag, text, uuid, wholeNumber } from './fields.js';
import { splitProblem } from './project.js';

const dateProblem = (changeDate, _, { project, today }) => {
    if (changeDate > today) return 'Una variante non può avere una data futura';
    // A contract can change before work starts, so today is always allowed.
    const { from } = entryDateRangeOf(project);
    return (
        changeDate < from && changeDate < today && `La data non può precedere il ${showDate(earlierOf(from, today))}`
    );
};

const changeSchema = object({
    id: uuid().optional(),
    date: date().test(crossRule(dateProblem)),
    description: text(1, LIMITS.description),
    revenueCents: cents().default(0),
    budgetCents: cents().optional(),
    categoryBudgets: categoryAmounts().default(null).test(crossRule(splitProblem)),
    plannedUnits: wholeNumber(0, LIMITS.units).default(0),
    plannedHours: decimal(0, LIMITS.plannedHours).default(0),
    reduces: flag().default(false),
    covers: flag().default(false),
});

/** A whole, valid change order. Its budget may be given as a total, by category, or both. */
export const checkChange = (input, { project, today }) => {
    const given = check(changeSchema, input, { context: { project, today } });
    const budgetCents = given.budgetCents ?? sumOfParts(given.categoryBudgets ?? {});
    const change = { ...given, budgetCents, covers: given.covers && !given.reduces };
    if (project.categoryBudgets && budgetCents > 0 && !change.categoryBudgets) {
        throw new InvalidInput({ categoryBudgets: 'Il budget è diviso per categoria: indica quali cambiano' });
    }
    if (CHANGE_AMOUNTS.every((name) => change[name] === 0)) {
        throw new InvalidInput({ revenueCents: 'Indica che cosa cambia: ricavo, budget, pezzi oppure ore' });
    }
    return change;
};

const CONTRACT_LIMITS = {
    revenueCents: ['il ricavo', LIMITS.cents],
    budgetCents: ['il budget', LIMITS.cents],
    plannedUnits: ['i pezzi da posare', LIMITS.units],
    plannedHours: ['le ore previste', LIMITS.plannedHours],
};

/** Refuses a step that would leave the project's amounts out of range. `step` is the subject of the message. */
export const requireContractInRange = (project, step) => {
    const refuse = (field, what, where) => {
        throw new InvalidInput({ [field]: `${step} porterebbe ${what} ${where}` });
    };
    for (const [category, amount] of Object.entries(project.categoryBudgets ?? {})) {
        if (amount < 0) refuse('categoryBudgets', `il budget di ${COST_CATEGORY_NAMES[category]}`, 'sotto zero');
    }
    for (const [name, [what, max]] of Object.entries(CONTRACT_LIMITS)) {
        if (project[name] < 0) refuse(name, what, 'sotto zero');
        if (project[name] > max) refuse(name, what, 'oltre il massimo consentito');
    }
};
