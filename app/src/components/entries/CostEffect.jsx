import { useWatch } from 'react-hook-form';
import { useIsCramped } from '../../hooks/useIsCramped';
import { cleanTyped } from '../../utils/typedValues';
import { costEffectOf } from '../../wording/costEffect';
import AppText from '../primitives/AppText';
import Notice from '../primitives/Notice';

/** What the surrounding form would do to the budget, as soon as it holds a valid value. */
const CostEffect = ({ dashboard, rulesFor, before, known, subject }) => {
    const typed = useWatch();
    const isCramped = useIsCramped();
    const { value } = cleanTyped(typed, rulesFor(typed));
    const effect = value && costEffectOf(dashboard, { before, after: value }, { known, subject });
    if (!effect) return null;
    return isCramped ? (
        <AppText role="status" variant="captionStrong" tone={effect.tone}>
            {effect.title}
        </AppText>
    ) : (
        <Notice role="status" {...effect} />
    );
};

export default CostEffect;
