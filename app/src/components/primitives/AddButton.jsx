import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useFeedback } from '../../hooks/useFeedback';
import { themedStyles } from '../../hooks/useTheme';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import Touchable from './Touchable';

/** An icon has no room for its `disabledReason`, so a tap says it. With `isNamed` it shows its label. */
const AddButton = ({ label, isNamed, disabledReason, onPress }) => {
    const styles = useStyles();
    const { toast } = useFeedback();
    return (
        <Touchable
            label={label}
            onPress={disabledReason ? () => toast(disabledReason) : onPress}
            style={[
                styles.button,
                isNamed && styles.named,
                disabledReason && styles.disabled,
                { bottom: useBottomClearance() },
            ]}
        >
            <Gradient name="buttonGradient" style={styles.round} />
            <Icon name={isNamed ? 'folder-plus' : 'plus'} size={isNamed ? 20 : 26} tone="onGradient" />
            {isNamed && (
                <AppText variant="strong" tone="onGradient">
                    {label}
                </AppText>
            )}
        </Touchable>
    );
};

const useStyles = themedStyles((colors) => ({
    button: {
        position: 'absolute',
        right: SPACE.lg,
        width: SIZE.floatingButton,
        height: SIZE.floatingButton,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.round,
        boxShadow: colors.raisedShadow,
    },
    named: { width: 'auto', flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
    disabled: { opacity: 0.5 },
    round: { borderRadius: RADIUS.round },
}));

export default AddButton;
