import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from '../../constants/layout';

/** The base of everything that can be tapped: a thumb's size, a role, and a visible press. */
const Touchable = ({ role = 'button', label, disabled, style, onPress, ...pressableProps }) => (
    <Pressable
        role={role}
        aria-label={label}
        disabled={disabled}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
        {...pressableProps}
    />
);

const styles = StyleSheet.create({
    target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.5 },
});

export default Touchable;
