import { COST_CATEGORIES, COST_CATEGORY_NAMES } from '../../../../domain/vocabulary';
import { categoryFieldOf } from '../../forms/categoryAmounts';
import FieldPair from '../form/FieldPair';
import TextField from '../form/TextField';

const CategoryAmountFields = () => (
    <FieldPair minWidth={140}>
        {COST_CATEGORIES.map((category) => (
            <TextField
                key={category}
                name={categoryFieldOf(category)}
                type="amount"
                label={COST_CATEGORY_NAMES[category]}
            />
        ))}
    </FieldPair>
);

export default CategoryAmountFields;
