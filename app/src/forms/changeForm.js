import { poolsOf, uncoveredIn } from '../../../domain/budget';
import { withChange } from '../../../domain/changeOrders';
import { showDate } from '../../../domain/display';
import { economicAfter } from '../../../domain/preview';
import { sumOf } from '../../../domain/records';
import { checkChange, requireContractInRange } from '../../../domain/schemas/change';
import { readAmount, readDate, readHours, readWholeNumber } from '../../../domain/typed';
import { CATEGORY_READERS, categoryAmountsIn, typedCategoriesOf } from './categoryAmounts';

export const blankTypedChange = (today) => ({
    description: '',
    direction: 'adds',
    revenueCents: '',
    budgetCents: '',
    ...typedCategoriesOf({}),
    plannedUnits: '',
    plannedHours: '',
    covers: false,
    date: showDate(today),
});

/** The overruns that a change order could still cover. */
export const uncoveredOf = ({ project, kpis }) =>
    sumOf(poolsOf(project), (pool) => uncoveredIn(project, kpis.economic.byCategory, pool));

/** The clean value is `{ change, economic }`: the request, and the figures that would follow from it. */
export const changeRules = (dashboard, today) => ({
    readers: {
        date: readDate,
        revenueCents: readAmount,
        budgetCents: readAmount,
        ...CATEGORY_READERS,
        plannedUnits: readWholeNumber,
        plannedHours: readHours,
    },
    validate: (read) => {
        const { project, kpis } = dashboard;
        const budget = project.categoryBudgets
            ? { categoryBudgets: categoryAmountsIn(read), budgetCents: undefined }
            : { budgetCents: read.budgetCents ?? 0 };
        const fields = {
            ...read,
            ...budget,
            revenueCents: read.revenueCents ?? 0,
            plannedUnits: read.plannedUnits ?? 0,
            plannedHours: read.plannedHours ?? 0,
            reduces: read.direction === 'reduces',
        };
        const change = checkChange(fields, { project, today });
        const amended = withChange(project, change, kpis.economic.byCategory).project;
        requireContractInRange(amended, 'La variante');
        return { change, economic: economicAfter(dashboard, { project: amended }) };
    },
});
