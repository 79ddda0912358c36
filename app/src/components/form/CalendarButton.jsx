import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { dateFromParts } from '../../../../domain/dates';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../locales';
import Button from '../primitives/Button';
import RoundButton from '../primitives/RoundButton';
import Sheet from '../primitives/Sheet';

// The picker works in the device's time zone, so only the calendar day goes in and comes out.
const localNoonOf = (date) => new Date(`${date}T12:00:00`);

const dateOf = (picked) => dateFromParts(picked.getFullYear(), picked.getMonth() + 1, picked.getDate());

const pickerFor = (date, onChange) => ({
    mode: 'date',
    value: localNoonOf(date),
    onValueChange: (_, picked) => onChange(dateOf(picked)),
});

// iOS reports every turn of the month and year wheels as a change, so the choice waits for the button.
const CalendarSheet = ({ label, date, onPick, onClose }) => {
    const [shownDate, setShownDate] = useState(date);
    const { isDark } = useColors();
    const choose = () => {
        onClose();
        onPick(shownDate);
    };
    return (
        <Sheet title={label} onClose={onClose}>
            <DateTimePicker
                {...pickerFor(shownDate, setShownDate)}
                display="inline"
                locale="it-IT"
                themeVariant={isDark ? 'dark' : 'light'}
            />
            <Button label={t('form.useDate')} onPress={choose} />
        </Sheet>
    );
};

const CalendarButton = ({ label, date, onPick }) => {
    const [isOpen, setIsOpen] = useState(false);
    const open = () => {
        Keyboard.dismiss();
        if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerFor(date, onPick));
        else setIsOpen(true);
    };
    return (
        <>
            <RoundButton icon="calendar" tone="primary" label={label} onPress={open} />
            {isOpen && <CalendarSheet label={label} date={date} onPick={onPick} onClose={() => setIsOpen(false)} />}
        </>
    );
};

export default CalendarButton;
