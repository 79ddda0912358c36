import { Modal, ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import { t } from '../locales';
import AppText from './AppText';
import Button from './Button';
import IconBadge from './IconBadge';

const ConfirmDialog = ({ title, message, confirmLabel, cancelLabel = t('common.cancel'), icon, danger, onAnswer }) => {
    const styles = useStyles();
    return (
        <Modal
            transparent
            statusBarTranslucent
            animationType="fade"
            supportedOrientations={['portrait', 'landscape']}
            aria-label={title}
            onRequestClose={() => onAnswer(false)}
        >
            <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
                <View style={styles.card}>
                    <IconBadge
                        name={icon ?? (danger ? 'alert-triangle' : 'help-circle')}
                        tone={danger ? 'bad' : 'primary'}
                        size={56}
                    />
                    <AppText variant="value" role="heading" centered>
                        {title}
                    </AppText>
                    <AppText tone="muted" centered>
                        {message}
                    </AppText>
                    <View style={styles.buttons}>
                        <Button
                            label={confirmLabel}
                            variant={danger ? 'danger' : 'primary'}
                            onPress={() => onAnswer(true)}
                        />
                        <Button label={cancelLabel} variant="plain" onPress={() => onAnswer(false)} />
                    </View>
                </View>
            </ScrollView>
        </Modal>
    );
};

const useStyles = themedStyles((colors) => ({
    backdrop: { backgroundColor: colors.backdrop },
    centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
    card: {
        width: '100%',
        maxWidth: 380,
        alignItems: 'center',
        gap: SPACE.md,
        padding: SPACE.xl,
        paddingBottom: SPACE.md,
        borderRadius: RADIUS.header,
        backgroundColor: colors.card,
    },
    buttons: { alignSelf: 'stretch', gap: SPACE.xs, marginTop: SPACE.sm },
}));

export default ConfirmDialog;
