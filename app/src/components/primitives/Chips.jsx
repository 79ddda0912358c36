import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import Chip from './Chip';

const toggled = (values, value) =>
    values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** A choice among `options` (`{ value, label, icon?, spoken? }`). With `multiple`, `value` is a list. */
const Chips = ({ label, options, value, onChange, multiple, compact, disabled }) => (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={[styles.group, compact && styles.compact]}>
        {options.map((option) => {
            const isSelected = multiple ? value.includes(option.value) : value === option.value;
            return (
                <Chip
                    key={option.value}
                    role={multiple ? 'checkbox' : 'radio'}
                    aria-checked={isSelected}
                    label={option.spoken}
                    text={option.label}
                    icon={option.icon}
                    selected={isSelected}
                    compact={compact}
                    disabled={disabled}
                    onPress={() => onChange(multiple ? toggled(value, option.value) : option.value)}
                />
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    compact: { gap: 2 },
});

export default Chips;
