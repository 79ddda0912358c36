import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { feelSelection } from '../../device/haptics';
import { themedStyles } from '../../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** The header's pill of tabs. `options` is `[{ value, label }]`. */
const Segmented = ({ label, options, value, onChange }) => {
    const styles = useStyles();
    return (
        <View role="tablist" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === value;
                const select = () => {
                    feelSelection();
                    onChange(option.value);
                };
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={select}
                        style={[styles.segment, isSelected && styles.selected]}
                    >
                        <AppText variant="strong" tone={isSelected ? 'gradientThumbText' : 'onGradient'} centered>
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
};

const useStyles = themedStyles((colors) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: 2,
        borderRadius: RADIUS.header,
        backgroundColor: colors.gradientTrack,
    },
    segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.sm, borderRadius: RADIUS.round },
    selected: { backgroundColor: colors.onGradient },
}));

export default Segmented;
