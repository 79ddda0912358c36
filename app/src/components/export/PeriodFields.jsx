import { useWatch } from 'react-hook-form';
import { optionsFrom, t } from '../../locales';
import ChoiceField from '../form/ChoiceField';
import DateField from '../form/DateField';
import FieldPair from '../form/FieldPair';

/** The form's `period`: one of `presets`, or `custom` with two dates in the fields `names`. */
const PeriodFields = ({ presets, names: [from, to], hintOf }) => {
    const period = useWatch({ name: 'period' });
    return (
        <>
            <ChoiceField
                name="period"
                label={t('export.period')}
                options={[...optionsFrom(presets, 'periods'), { value: 'custom', label: t('export.custom') }]}
                hint={hintOf(period)}
            />
            {period === 'custom' && (
                <FieldPair>
                    <DateField name={from} label={t('export.from')} />
                    <DateField name={to} label={t('export.to')} />
                </FieldPair>
            )}
        </>
    );
};

export default PeriodFields;
