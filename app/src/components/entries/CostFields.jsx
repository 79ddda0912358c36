import { useController, useWatch } from 'react-hook-form';
import { COST_CATEGORIES, COST_CATEGORY_NAMES, COST_LINES } from '../../../../domain/vocabulary';
import { optionsFrom, t } from '../../locales';
import ChoiceField from '../form/ChoiceField';
import DateField from '../form/DateField';
import FieldPair from '../form/FieldPair';
import TextField from '../form/TextField';
import SwitchRow from '../SwitchRow';

export const CATEGORY_OPTIONS = COST_CATEGORIES.map((value) => ({ value, label: COST_CATEGORY_NAMES[value] }));

const CostFields = ({ autoFocus }) => {
    const line = useWatch({ name: 'line' });
    const { field: unforeseen } = useController({ name: 'unforeseen' });
    const isBilled = line === 'billed';
    return (
        <>
            <TextField
                name="actualCents"
                type="amount"
                large
                autoFocus={autoFocus}
                label={t(`entryForm.amounts.${line}`)}
            />
            <ChoiceField name="category" label={t('entryForm.category')} options={CATEGORY_OPTIONS} />
            <ChoiceField
                name="line"
                label={t('entryForm.line')}
                options={optionsFrom(COST_LINES, 'costLines')}
                hint={t(`entryForm.lineHints.${line}`)}
            />
            <TextField
                name="description"
                label={t('entryForm.description')}
                placeholder={t('entryForm.costPlaceholder')}
            />
            <FieldPair>
                <DateField name="date" label={t('entryForm.date')} />
                {isBilled && !unforeseen.value && (
                    <TextField
                        name="estimatedCents"
                        type="amount"
                        label={t('entryForm.estimate')}
                        placeholder={t('form.optional')}
                        hint={t('entryForm.estimateHint')}
                    />
                )}
            </FieldPair>
            {isBilled && (
                <SwitchRow
                    title={t('costMarks.unforeseen')}
                    hint={t('entryForm.unforeseenHint')}
                    value={unforeseen.value}
                    onChange={unforeseen.onChange}
                />
            )}
        </>
    );
};

export default CostFields;
