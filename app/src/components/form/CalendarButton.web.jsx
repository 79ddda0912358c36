import { useRef } from 'react';
import { View } from 'react-native';
import RoundButton from '../primitives/RoundButton';

const ANCHOR = { position: 'absolute', inset: 0, width: '100%', visibility: 'hidden' };

// datetimepicker draws nothing on the web, so the browser's own calendar opens from a hidden input.
const CalendarButton = ({ label, date, onPick }) => {
    const input = useRef(null);
    return (
        <View>
            <input
                ref={input}
                type="date"
                value={date}
                style={ANCHOR}
                onChange={({ target }) => target.value && onPick(target.value)}
            />
            <RoundButton icon="calendar" tone="primary" label={label} onPress={() => input.current.showPicker()} />
        </View>
    );
};

export default CalendarButton;
