import { RADIUS, SIZE, SPACE } from '../constants/layout';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useFeedback } from '../hooks/useFeedback';
import { themedStyles } from '../hooks/useTheme';
import Gradient from './Gradient';
import Icon from './Icon';
import Touchable from './Touchable';

/** An icon has no room for its `disabledReason`, so a tap says it. */
const AddButton = ({ label, disabledReason, onPress }) => {
    const styles = useStyles();
    const { toast } = useFeedback();
    return (
        <Touchable
            label={label}
            onPress={disabledReason ? () => toast(disabledReason) : onPress}
            style={[styles.button, disabledReason && styles.disabled, { bottom: useBottomClearance() }]}
        >
            <Gradient name="buttonGradient" style={styles.round} />
            <Icon name="plus" size={26} tone="onGradient" />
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
    disabled: { opacity: 0.5 },
    round: { borderRadius: RADIUS.round },
}));

export default AddButton;
