import { useWatch } from 'react-hook-form';
import { showDate } from '../../../../domain/display';
import { optionsFrom, t } from '../../locales';
import { PERIODS } from '../../utils/periods';
import { presetPeriodOf, PRESETS } from '../../utils/report/choice';
import ChoiceField from '../form/ChoiceField';
import DateField from '../form/DateField';
import FieldPair from '../form/FieldPair';

const hintOf = (period, dashboard) => {
    if (!PERIODS[period]) return t(`export.periodHints.${period}`);
    const { from, to } = presetPeriodOf(period, dashboard);
    return t('export.periodHints.dates', { from: showDate(from), to: showDate(to) });
};

const PeriodFields = ({ dashboard }) => {
    const period = useWatch({ name: 'period' });
    return (
        <>
            <ChoiceField
                name="period"
                label={t('export.period')}
                options={[...optionsFrom(PRESETS, 'periods'), { value: 'custom', label: t('export.custom') }]}
                hint={hintOf(period, dashboard)}
            />
            {period === 'custom' && (
                <FieldPair>
                    <DateField name="periodFrom" label={t('export.from')} />
                    <DateField name="periodTo" label={t('export.to')} />
                </FieldPair>
            )}
        </>
    );
};

export default PeriodFields;
