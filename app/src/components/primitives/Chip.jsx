import { RADIUS, SPACE } from '../../constants/layout';
import { feelSelection } from '../../device/haptics';
import { themedStyles } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Chip = ({ text, icon, trailingIcon, selected, compact, onPress, ...touchableProps }) => {
    const styles = useStyles();
    const tone = selected ? 'onPrimary' : 'text';
    const press = () => {
        feelSelection();
        onPress();
    };
    return (
        <Touchable
            style={[styles.chip, compact && styles.compact, selected && styles.selected]}
            onPress={press}
            {...touchableProps}
        >
            {icon && <Icon name={icon} size={16} tone={selected ? tone : 'primary'} />}
            <AppText variant={selected ? 'strong' : 'label'} tone={tone} numberOfLines={2} style={styles.text}>
                {text}
            </AppText>
            {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
        </Touchable>
    );
};

const useStyles = themedStyles((colors) => ({
    chip: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.xs + 2,
        paddingHorizontal: SPACE.md,
        borderRadius: RADIUS.md,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.sunken,
    },
    compact: { flexGrow: 1, paddingHorizontal: SPACE.xs },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    text: { flexShrink: 1 },
}));

export default Chip;
