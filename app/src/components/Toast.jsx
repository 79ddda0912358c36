import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import AppText from './AppText';

// Over the header, where no keyboard hides it, and transparent to taps.
const Toast = ({ message, onGone }) => {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    return (
        <Snackbar
            visible
            duration={3500}
            onDismiss={onGone}
            wrapperStyle={[styles.place, { top }]}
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
    place: { bottom: 'auto', alignItems: 'center', pointerEvents: 'none' },
    toast: { width: '90%', maxWidth: 480, borderRadius: RADIUS.md, backgroundColor: colors.text },
}));

export default Toast;
