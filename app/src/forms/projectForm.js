import { sumOfParts } from '../../../domain/budget';
import { addDays, datesFromTo, daysBetween } from '../../../domain/dates';
import { showAmount, showDate, showHours, showNumber } from '../../../domain/display';
import { LIMITS } from '../../../domain/limits';
import { InvalidInput } from '../../../domain/schemas/check';
import { checkProject, PROJECT_DEFAULTS } from '../../../domain/schemas/project';
import { readAmount, readDate, readHours, readWholeNumber } from '../../../domain/typed';
import { t } from '../locales';
import { CATEGORY_READERS, categoryAmountsIn, typedCategoriesOf } from './categoryAmounts';

const USUAL_JOB_DAYS = 60;

export const THRESHOLD_NAMES = Object.keys(PROJECT_DEFAULTS.thresholds);

export const blankProject = (today) => ({
    ...PROJECT_DEFAULTS,
    name: '',
    client: '',
    startDate: today,
    dueDate: addDays(today, USUAL_JOB_DAYS),
    workDays: [1, 2, 3, 4, 5],
    budgetCents: null,
    revenueCents: null,
});

const shownUnless = (blank, value, show) => (value === blank ? '' : show(value));

export const typedProjectOf = ({ name, client, category, siteType, workDays, holidays, thresholds, ...project }) => ({
    name,
    client,
    category,
    siteType,
    workDays,
    holidays,
    closedFrom: '',
    closedTo: '',
    startDate: showDate(project.startDate),
    dueDate: showDate(project.dueDate),
    installStartDate: shownUnless(null, project.installStartDate, showDate),
    budgetCents: shownUnless(null, project.budgetCents, showAmount),
    isSplit: Boolean(project.categoryBudgets),
    ...typedCategoriesOf(project.categoryBudgets ?? {}),
    hourlyCostCents: shownUnless(null, project.hourlyCostCents, showAmount),
    entriesUntil: shownUnless(null, project.entriesUntil, showDate),
    revenueCents: shownUnless(null, project.revenueCents, showAmount),
    plannedUnits: shownUnless(0, project.plannedUnits, showNumber),
    plannedHours: shownUnless(0, project.plannedHours, showHours),
    ...Object.fromEntries(THRESHOLD_NAMES.map((threshold) => [threshold, String(thresholds[threshold])])),
    cashMinCents: showAmount(thresholds.cashMinCents),
});

/** The closure being typed: one day, a range, or nothing. */
export const closureRules = {
    readers: { closedFrom: readDate, closedTo: readDate },
    validate: ({ closedFrom, closedTo }) => {
        if (!closedFrom && !closedTo) return [];
        if (!closedFrom) throw new InvalidInput({ closedFrom: t('holidays.firstDayMissing') });
        const length = daysBetween(closedFrom, closedTo ?? closedFrom) + 1;
        if (length < 1) throw new InvalidInput({ closedTo: t('holidays.reversed') });
        if (length > LIMITS.holidays) throw new InvalidInput({ closedTo: t('holidays.tooLong') });
        return datesFromTo(closedFrom, closedTo ?? closedFrom);
    },
};

const budgetIn = (read) => {
    if (!read.isSplit) return { categoryBudgets: null };
    const categoryBudgets = categoryAmountsIn(read);
    return { categoryBudgets, budgetCents: read.budgetCents ?? (sumOfParts(categoryBudgets) || null) };
};

export const projectRules = ({ isSplit }) => ({
    readers: {
        ...closureRules.readers,
        startDate: readDate,
        dueDate: readDate,
        installStartDate: readDate,
        budgetCents: readAmount,
        ...(isSplit && CATEGORY_READERS),
        revenueCents: readAmount,
        hourlyCostCents: readAmount,
        entriesUntil: readDate,
        plannedUnits: readWholeNumber,
        plannedHours: readHours,
        ...Object.fromEntries(THRESHOLD_NAMES.map((name) => [name, readWholeNumber])),
        cashMinCents: readAmount,
    },
    validate: (read) =>
        checkProject({
            ...read,
            ...budgetIn(read),
            // A closure that was typed but not yet added with its button is meant too.
            holidays: [...read.holidays, ...closureRules.validate(read)],
            plannedUnits: read.plannedUnits ?? 0,
            plannedHours: read.plannedHours ?? 0,
            thresholds: read,
        }),
});

/** Sorted dates as `{ from, to }` runs, so that the August closure is one chip. */
export const runsOf = (dates) =>
    dates.reduce((runs, date) => {
        const last = runs.at(-1);
        if (last && addDays(last.to, 1) === date) last.to = date;
        else runs.push({ from: date, to: date });
        return runs;
    }, []);

export const runTextOf = ({ from, to }) => (from === to ? showDate(from) : `${showDate(from)} – ${showDate(to)}`);
