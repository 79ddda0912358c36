import { object } from 'yup';
import { sumOfParts } from '../budget.js';
import { countWorkingDays } from '../calendar.js';
import { yearOf } from '../dates.js';
import { showEuro, showNumber } from '../display.js';
import { LIMITS } from '../limits.js';
import { PROJECT_CATEGORIES, SITE_TYPES } from '../vocabulary.js';
import { check, InvalidInput, isRecord, requireRecord } from './check.js';
import {
    categoryAmounts,
    cents,
    choice,
    crossRule,
    date,
    decimal,
    isUsableDate,
    optionalText,
    setOf,
    text,
    uuid,
    versionNumber,
    wholeNumber,
} from './fields.js';

export const PROJECT_DEFAULTS = {
    category: 'mixed',
    siteType: 'residential',
    installStartDate: null,
    holidays: [],
    categoryBudgets: null,
    hourlyCostCents: null,
    entriesUntil: null,
    plannedUnits: 0,
    plannedHours: 0,
    thresholds: { budgetPct: 100, marginMinPct: 10, delayDays: 0, safetyMin: 80, cashMinCents: 0 },
};

/** A stored plan with the defaults of whatever has been added since it was saved. */
export const withProjectDefaults = (plan) => ({
    coveredOverruns: {},
    ...PROJECT_DEFAULTS,
    ...plan,
    thresholds: { ...PROJECT_DEFAULTS.thresholds, ...plan.thresholds },
});

const longestSpanFrom = (date) => `${yearOf(date) + LIMITS.projectYears}${date.slice(4)}`;

const dueDateProblem = (dueDate, { startDate }) => {
    if (!isUsableDate(startDate)) return null;
    if (dueDate <= startDate) return 'La consegna deve essere dopo la data di inizio';
    return dueDate > longestSpanFrom(startDate) && `Un progetto può durare al massimo ${LIMITS.projectYears} anni`;
};

const installStartProblem = (installStartDate, { startDate, dueDate }) =>
    isUsableDate(startDate) &&
    isUsableDate(dueDate) &&
    (installStartDate < startDate || installStartDate > dueDate) &&
    'L’inizio posa deve cadere tra la data di inizio e la consegna';

const entriesUntilProblem = (entriesUntil, { dueDate }) =>
    isUsableDate(dueDate) &&
    entriesUntil > longestSpanFrom(dueDate) &&
    `Le registrazioni possono arrivare al massimo a ${LIMITS.projectYears} anni dalla consegna`;

export const splitProblem = (categoryBudgets, { budgetCents }) =>
    Number.isInteger(budgetCents) &&
    sumOfParts(categoryBudgets) !== budgetCents &&
    `Le categorie sommano a ${showEuro(sumOfParts(categoryBudgets))}, ma il budget è ${showEuro(budgetCents)}`;

const isWeekday = (value) => Number.isInteger(value) && value >= 1 && value <= 7;

const projectSchema = object({
    name: text(1, LIMITS.projectName),
    client: optionalText(LIMITS.client),
    category: choice(PROJECT_CATEGORIES),
    siteType: choice(SITE_TYPES),
    startDate: date(),
    dueDate: date().test(crossRule(dueDateProblem)),
    installStartDate: date().nullable().test(crossRule(installStartProblem)),
    workDays: setOf(isWeekday, 14, 'I giorni lavorativi vanno da 1 (lunedì) a 7 (domenica)').test(
        crossRule((workDays) => workDays.length === 0 && 'Scegli almeno un giorno lavorativo'),
    ),
    holidays: setOf(isUsableDate, LIMITS.holidays, `Indica al massimo ${showNumber(LIMITS.holidays)} date valide`),
    budgetCents: cents(),
    categoryBudgets: categoryAmounts().test(crossRule(splitProblem)),
    revenueCents: cents(),
    hourlyCostCents: cents(LIMITS.hourlyCostCents).nullable(),
    entriesUntil: date().nullable().test(crossRule(entriesUntilProblem)),
    plannedUnits: wholeNumber(0, LIMITS.units),
    plannedHours: decimal(0, LIMITS.plannedHours),
    thresholds: object({
        budgetPct: wholeNumber(1, 1000),
        marginMinPct: wholeNumber(-100, 100),
        delayDays: wholeNumber(0, 3650),
        safetyMin: wholeNumber(0, 100),
        cashMinCents: cents(),
    }),
});

export const PROJECT_FIELDS = Object.keys(projectSchema.fields);

const thresholdsFrom = (given = {}, base) => {
    if (!isRecord(given)) throw new InvalidInput({ thresholds: 'Le soglie devono essere un oggetto' });
    return Object.fromEntries(Object.keys(base).map((name) => [name, given[name] ?? base[name]]));
};

/** A whole, valid project from a new one's fields, or from changes to the `stored` one. */
export const checkProject = (input, stored = PROJECT_DEFAULTS) => {
    const thresholds = thresholdsFrom(requireRecord(input).thresholds, stored.thresholds);
    const project = check(projectSchema, { ...input, thresholds }, { base: stored });
    if (countWorkingDays(project, project.startDate, project.dueDate) === 0) {
        throw new InvalidInput({ workDays: 'Tra inizio e consegna non resta nessun giorno lavorativo' });
    }
    return project;
};

export const versionSchema = object({ version: versionNumber() });

export const optionalVersionSchema = object({ version: versionNumber().optional() });

/** The id that a client may give to what it creates, so that sending it again creates nothing. */
export const clientIdSchema = object({ id: uuid().optional() });
