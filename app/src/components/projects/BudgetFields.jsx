import { useController, useFormContext, useWatch } from 'react-hook-form';
import { showAmount, showEuro } from '../../../../domain/display';
import { targetMarginOf } from '../../../../domain/kpis/economic';
import { percent } from '../../../../domain/kpis/ratio';
import { sumOf } from '../../../../domain/records';
import { readAmount } from '../../../../domain/typed';
import { CATEGORY_FIELDS } from '../../forms/categoryAmounts';
import { t } from '../../locales';
import { readOrNull } from '../../utils/typedValues';
import { shareOfRevenueText, signedText } from '../../wording/money';
import FieldPair from '../form/FieldPair';
import TextField from '../form/TextField';
import Button from '../primitives/Button';
import Notice from '../primitives/Notice';
import SwitchRow from '../primitives/SwitchRow';
import CategoryAmountFields from './CategoryAmountFields';

const useAmounts = (names) => useWatch({ name: names }).map((typed) => readOrNull(readAmount, typed));

const TargetMargin = ({ revenueCents, budgetCents }) => {
    if (revenueCents === null || budgetCents === null) return null;
    const target = targetMarginOf({ revenueCents, budgetCents });
    const message = t('projectForm.target', {
        amount: showEuro(target),
        share: shareOfRevenueText(percent(target, revenueCents)),
    });
    return <Notice tone={target < 0 ? 'warn' : 'primary'} message={message} />;
};

/** Revenue and budget. A split budget left blank is the sum of its categories. */
const BudgetFields = () => {
    const form = useFormContext();
    const { field: isSplit } = useController({ name: 'isSplit' });
    const [revenueCents, budgetCents] = useAmounts(['revenueCents', 'budgetCents']);
    const splitCents = sumOf(useAmounts(CATEGORY_FIELDS), (cents) => cents ?? 0);
    const labelled = (name) => ({
        name,
        label: t(`projectFields.${name}`),
        type: 'amount',
        hint: t('projectForm.netOfVat'),
    });
    const takeSum = () =>
        form.setValue('budgetCents', showAmount(splitCents), { shouldDirty: true, shouldValidate: true });
    const hasSum = isSplit.value && splitCents > 0;
    return (
        <>
            <FieldPair>
                <TextField {...labelled('revenueCents')} />
                <TextField {...labelled('budgetCents')} {...(hasSum && { placeholder: showAmount(splitCents) })} />
            </FieldPair>
            <TargetMargin revenueCents={revenueCents} budgetCents={budgetCents ?? (hasSum ? splitCents : null)} />
            <SwitchRow
                title={t('projectForm.split')}
                hint={t('projectForm.splitHint')}
                value={isSplit.value}
                onChange={isSplit.onChange}
            />
            {isSplit.value && <CategoryAmountFields />}
            {isSplit.value && budgetCents !== null && budgetCents !== splitCents && (
                <Notice tone="warn" message={signedText('projectForm.splitGap', splitCents - budgetCents)}>
                    {hasSum && (
                        <Button
                            small
                            variant="plain"
                            label={t('projectForm.takeSum', { amount: showEuro(splitCents) })}
                            onPress={takeSum}
                        />
                    )}
                </Notice>
            )}
        </>
    );
};

export default BudgetFields;
