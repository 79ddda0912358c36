import { Snackbar } from 'react-native-paper';
import { RADIUS, SIZE, SPACE } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import AppText from './AppText';

// Above the tab bar and the floating button, and transparent to taps: it never stands in the way.
const Toast = ({ message, onGone }) => {
    const styles = useStyles();
    return (
        <Snackbar
            visible
            duration={3500}
            onDismiss={onGone}
            wrapperStyle={styles.place}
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
    place: { bottom: SIZE.tabBar + SIZE.floatingButton + SPACE.xxl, alignItems: 'center', pointerEvents: 'none' },
    toast: { width: '90%', maxWidth: 480, borderRadius: RADIUS.md, backgroundColor: colors.text },
}));

export default Toast;
