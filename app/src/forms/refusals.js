import { InvalidInput } from '../../../domain/schemas/check';
import { CATEGORY_FIELDS } from './categoryAmounts';

/** For a `catch` in a form's save: shows a refusal under the field that `fieldByCode` names for its code. */
export const underField = (fieldByCode) => (error) => {
    const field = fieldByCode[error.code];
    throw field ? new InvalidInput({ [field]: error.message }) : error;
};

/** Forms are flat: the server's `thresholds.budgetPct` is the form's `budgetPct`, and its categories are a field each. */
export const formFieldOf = (path) => (path === 'categoryBudgets' ? CATEGORY_FIELDS[0] : path.split('.').at(-1));
