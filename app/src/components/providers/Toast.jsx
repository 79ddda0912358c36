import { Keyboard, useWindowDimensions } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useTabBarOffset } from '../../hooks/useBottomClearance';
import { themedStyles } from '../../hooks/useTheme';
import { useToastFloor } from '../../hooks/useToastFloor';
import AppText from '../primitives/AppText';

const TABS_AND_ADD_BUTTON = SIZE.tabBar + SPACE.md + SIZE.floatingButton;

// Above the keyboard and whatever is pinned to the bottom, and transparent to taps.
const Toast = ({ message, onGone }) => {
    const styles = useStyles();
    const aboveButtons = useWindowDimensions().height - useTabBarOffset() - TABS_AND_ADD_BUTTON;
    const floor = useToastFloor() ?? Math.min(aboveButtons, Keyboard.metrics?.()?.screenY || Infinity);
    return (
        <Snackbar
            visible
            duration={3500}
            onDismiss={onGone}
            wrapperStyle={[styles.place, { height: floor }]}
            style={styles.toast}
            pointerEvents="none"
        >
            <AppText variant="label" tone="card">
                {message}
            </AppText>
        </Snackbar>
    );
};

const useStyles = themedStyles((colors) => ({
    place: {
        top: 0,
        bottom: 'auto',
        paddingBottom: 0,
        justifyContent: 'flex-end',
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: { width: '90%', maxWidth: 480, borderRadius: RADIUS.md, backgroundColor: colors.text },
}));

export default Toast;
