import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useTheme';

const FROM = { x: 0, y: 0 };
const TO = { x: 1, y: 1 };

/** The diagonal blue, filling its parent. `name` is `headerGradient` or `buttonGradient`. */
const Gradient = ({ name, style, children }) => (
    <LinearGradient colors={useColors()[name]} start={FROM} end={TO} style={[StyleSheet.absoluteFill, style]}>
        {children}
    </LinearGradient>
);

export default Gradient;
