import { useState } from 'react';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Keyboard, Platform } from 'react-native';
import { dateFromParts } from '../../../../domain/dates';
import { useColors } from '../../hooks/useTheme';
import RoundButton from '../RoundButton';
import Sheet from '../Sheet';

// The picker works in the device's time zone, so only the calendar day goes in and comes out.
const localNoonOf = (date) => new Date(`${date}T12:00:00`);

const dateOf = (picked) => dateFromParts(picked.getFullYear(), picked.getMonth() + 1, picked.getDate());

const CalendarButton = ({ label, date, onPick }) => {
    const [isOpen, setIsOpen] = useState(false);
    const { isDark } = useColors();
    const picker = {
        mode: 'date',
        value: localNoonOf(date),
        onValueChange: (_, picked) => {
            setIsOpen(false);
            onPick(dateOf(picked));
        },
    };
    const open = () => {
        Keyboard.dismiss();
        if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
        else setIsOpen(true);
    };
    return (
        <>
            <RoundButton icon="calendar" tone="primary" label={label} onPress={open} />
            {isOpen && (
                <Sheet title={label} onClose={() => setIsOpen(false)}>
                    <DateTimePicker
                        {...picker}
                        display="inline"
                        locale="it-IT"
                        themeVariant={isDark ? 'dark' : 'light'}
                    />
                </Sheet>
            )}
        </>
    );
};

export default CalendarButton;
