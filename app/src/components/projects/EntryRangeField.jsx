import { useWatch } from 'react-hook-form';
import { showDate } from '../../../../domain/display';
import { entryDateRangeOf } from '../../../../domain/entries';
import { readDate } from '../../../../domain/typed';
import { t } from '../../locales';
import { readOrNull } from '../../utils/typedValues';
import DateField from '../form/DateField';
import Fold from '../primitives/Fold';

/** Says which dates the project's entries may have, and opens on the field that extends them. */
const EntryRangeField = ({ hasErrors }) => {
    const [startDate, dueDate, entriesUntil] = useWatch({ name: ['startDate', 'dueDate', 'entriesUntil'] }).map(
        (typed) => readOrNull(readDate, typed),
    );
    const range = startDate && dueDate && entryDateRangeOf({ startDate, dueDate, entriesUntil });
    return (
        <Fold
            icon="calendar"
            title={t('projectForm.range')}
            hint={range && t('projectForm.rangeDates', { from: showDate(range.from), to: showDate(range.to) })}
            forceOpen={hasErrors}
        >
            <DateField
                name="entriesUntil"
                label={t('projectFields.entriesUntil')}
                hint={t('projectForm.entriesUntilHint')}
            />
        </Fold>
    );
};

export default EntryRangeField;
