// An amount for each cost category, as five fields of a form.
import { showAmount } from '../../../domain/display';
import { readAmount } from '../../../domain/typed';
import { COST_CATEGORIES } from '../../../domain/vocabulary';

export const categoryFieldOf = (category) => `${category}Cents`;

export const CATEGORY_FIELDS = COST_CATEGORIES.map(categoryFieldOf);

export const CATEGORY_READERS = Object.fromEntries(CATEGORY_FIELDS.map((name) => [name, readAmount]));

export const typedCategoriesOf = (amounts) =>
    Object.fromEntries(
        COST_CATEGORIES.map((category) => [
            categoryFieldOf(category),
            category in amounts ? showAmount(amounts[category]) : '',
        ]),
    );

/** A blank field is a category left out. */
export const categoryAmountsIn = (read) =>
    Object.fromEntries(
        COST_CATEGORIES.map((category) => [category, read[categoryFieldOf(category)]]).filter(
            ([, cents]) => cents !== null,
        ),
    );
