import { View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { feelSelection } from '../../device/haptics';
import { themedStyles } from '../../hooks/useTheme';
import MenuRow from './MenuRow';

// The whole row is the switch, so the knob is only drawn: a real one would be a second, smaller control inside it.
const SwitchRow = ({ value, onChange, ...rowProps }) => {
    const styles = useStyles();
    const flip = () => {
        feelSelection();
        onChange(!value);
    };
    const knob = (
        <View style={[styles.track, value && styles.trackOn]}>
            <View style={styles.knob} />
        </View>
    );
    return <MenuRow role="switch" aria-checked={value} trailing={knob} onPress={flip} {...rowProps} />;
};

const useStyles = themedStyles((colors) => ({
    track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.outline },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.primaryFill },
    knob: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: colors.onGradient },
}));

export default SwitchRow;
