import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles, useColors } from '../../hooks/useTheme';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import Touchable from './Touchable';

const TONES = {
    primary: 'onGradient',
    secondary: 'primary',
    plain: 'primary',
    danger: 'onGradient',
    softDanger: 'bad',
};

const Button = ({ label, icon, variant = 'primary', small, grow, busy, disabled, style, ...touchableProps }) => {
    const styles = useStyles();
    const colors = useColors();
    const tone = TONES[variant];
    return (
        <Touchable
            label={label}
            disabled={disabled || busy}
            aria-busy={busy}
            style={[styles.button, styles[variant], !small && styles.large, grow && styles.grow, style]}
            {...touchableProps}
        >
            {variant === 'primary' && <Gradient name="buttonGradient" />}
            {busy ? (
                <ActivityIndicator aria-hidden color={colors[tone]} />
            ) : (
                icon && <Icon name={icon} tone={tone} size={18} />
            )}
            <AppText variant={small ? 'strong' : 'heading'} tone={tone} centered style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
};

const useStyles = themedStyles((colors) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.md,
        overflow: 'hidden',
    },
    large: { minHeight: 52, paddingHorizontal: SPACE.lg },
    grow: { flexGrow: 1 },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.buttonGradient[1] },
    secondary: { backgroundColor: colors.primarySoft },
    danger: { backgroundColor: colors.badge },
    softDanger: { backgroundColor: colors.badSoft },
}));

export default Button;
