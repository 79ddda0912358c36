import { useController, useFormContext } from 'react-hook-form';
import { nationalHolidaysBetween, sortedUnique } from '../../../../domain/calendar';
import { readDate } from '../../../../domain/typed';
import { closureRules, runsOf, runTextOf } from '../../forms/projectForm';
import { useShownError } from '../../hooks/useErrorsInView';
import { useFeedback } from '../../hooks/useFeedback';
import { t } from '../../locales';
import { cleanTyped, readOrNull } from '../../utils/typedValues';
import DateField from '../form/DateField';
import FieldPair from '../form/FieldPair';
import Button from '../primitives/Button';
import Chip from '../primitives/Chip';
import Fold from '../primitives/Fold';
import Notice from '../primitives/Notice';
import Row from '../primitives/Row';

const HolidaysField = ({ hasErrors }) => {
    const form = useFormContext();
    const { toast } = useFeedback();
    const {
        field: { value: holidays, onChange },
        fieldState,
    } = useController({ name: 'holidays' });
    const error = fieldState.error?.message;
    const errorView = useShownError(error);
    const add = (dates) => onChange(sortedUnique([...holidays, ...dates]));

    const addNational = async () => {
        if (!(await form.trigger(['startDate', 'dueDate'], { shouldFocus: true }))) return;
        const national = nationalHolidaysBetween(
            ...form.getValues(['startDate', 'dueDate']).map((typed) => readOrNull(readDate, typed)),
        );
        if (national.length === 0) toast(t('holidays.noneInRange'));
        add(national);
    };

    const addClosure = () => {
        const { value: dates, fields = { closedFrom: t('holidays.firstDayMissing') } } = cleanTyped(
            form.getValues(),
            closureRules,
        );
        form.clearErrors(['closedFrom', 'closedTo']);
        if (!dates?.length)
            return Object.entries(fields).forEach(([name, message]) => form.setError(name, { message }));
        add(dates);
        form.resetField('closedFrom');
        form.resetField('closedTo');
    };

    return (
        <Fold
            icon="sun"
            title={t('holidays.title')}
            hint={t('holidays.count', { count: holidays.length })}
            forceOpen={hasErrors}
        >
            <Button small variant="secondary" icon="flag" label={t('holidays.addNational')} onPress={addNational} />
            <FieldPair>
                <DateField name="closedFrom" label={t('holidays.from')} />
                <DateField name="closedTo" label={t('holidays.to')} hint={t('holidays.toHint')} />
            </FieldPair>
            <Button small variant="secondary" icon="plus" label={t('holidays.addClosure')} onPress={addClosure} />
            {error && <Notice ref={errorView} role="alert" tone="bad" message={error} />}
            {holidays.length > 0 && (
                <Row wrap>
                    {runsOf(holidays).map((run) => (
                        <Chip
                            key={run.from}
                            text={runTextOf(run)}
                            label={t('holidays.remove', { days: runTextOf(run) })}
                            trailingIcon="x"
                            onPress={() => onChange(holidays.filter((date) => date < run.from || date > run.to))}
                        />
                    ))}
                </Row>
            )}
        </Fold>
    );
};

export default HolidaysField;
