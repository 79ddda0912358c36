import { useFormContext, useWatch } from 'react-hook-form';
import { showDate } from '../../../../domain/display';
import { entryDateRangeOf } from '../../../../domain/entries';
import { readDate } from '../../../../domain/typed';
import { useAccess } from '../../hooks/useAccess';
import { useRangeExtension } from '../../hooks/useProject';
import { t } from '../../locales';
import { readOrNull } from '../../utils/typedValues';
import DateField from '../form/DateField';
import Button from '../primitives/Button';
import Column from '../primitives/Column';

/** An entry's date. Past the project's range, an Admin can extend the range to it with one tap. */
const EntryDateField = ({ project, hint }) => {
    const form = useFormContext();
    const { can, offlineReason } = useAccess(project.teamId);
    const date = readOrNull(readDate, useWatch({ name: 'date' }));
    const extension = useRangeExtension(project, () => form.clearErrors('date'));
    const isLate = date > entryDateRangeOf(project).to;
    return (
        <Column gap="sm">
            <DateField name="date" label={t('entryForm.date')} hint={hint} />
            {isLate && can('project.manage') && (
                <Button
                    small
                    variant="secondary"
                    icon="calendar"
                    label={t('entryForm.extend', { date: showDate(date) })}
                    busy={extension.isPending}
                    disabled={Boolean(offlineReason)}
                    onPress={() => extension.run(date)}
                />
            )}
        </Column>
    );
};

export default EntryDateField;
