import { useWatch } from 'react-hook-form';
import { costEffectOf } from '../../utils/costEffect';
import { cleanTyped } from '../../utils/typedValues';
import Notice from '../Notice';

/** What the surrounding form would do to the budget, as soon as it holds a valid value. */
const CostEffect = ({ dashboard, rulesFor, changeOf, subject }) => {
    const typed = useWatch();
    const { value } = cleanTyped(typed, rulesFor(typed));
    return value ? <Notice role="status" {...costEffectOf(dashboard, changeOf(value), subject)} /> : null;
};

export default CostEffect;
