import { showDate } from '../../../../domain/display';
import { readDate } from '../../../../domain/typed';
import { FIGURES_KEYPAD } from '../../device/keypad';
import { t } from '../../locales';
import { todayInRome } from '../../utils/today';
import { readOrNull } from '../../utils/typedValues';
import CalendarButton from './CalendarButton';
import InputBox from './InputBox';

/** A date that can be typed or picked. `value` is the text; on leaving the field it is respelled as it was read. */
const DateInput = ({ value, onChange, onBlur, ...inputProps }) => {
    const date = readOrNull(readDate, value);
    const respell = () => {
        if (date && showDate(date) !== value) onChange(showDate(date));
        onBlur?.();
    };
    const calendar = !inputProps.readOnly && (
        <CalendarButton
            label={t('form.openCalendar', { field: inputProps.label })}
            date={date ?? todayInRome()}
            onPick={(picked) => onChange(showDate(picked))}
        />
    );
    return (
        <InputBox
            value={value}
            onChangeText={onChange}
            onBlur={respell}
            placeholder={t(`form.datePlaceholders.${FIGURES_KEYPAD.keys}`)}
            keyboardType={FIGURES_KEYPAD.type}
            autoCorrect={false}
            trailing={calendar}
            {...inputProps}
        />
    );
};

export default DateInput;
