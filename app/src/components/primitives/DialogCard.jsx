import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import AppText from './AppText';
import IconBadge from './IconBadge';
import Overlay from './Overlay';

/** A centred card over a backdrop. `children` fill its width under the message. */
const DialogCard = ({ title, message, icon, tone, onClose, children }) => {
    const styles = useStyles();
    return (
        <Overlay fades label={title} onClose={onClose}>
            <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
                <View style={styles.card}>
                    <IconBadge name={icon} tone={tone} size={56} />
                    <AppText variant="value" role="heading" centered>
                        {title}
                    </AppText>
                    <AppText tone="muted" centered>
                        {message}
                    </AppText>
                    <View style={styles.body}>{children}</View>
                </View>
            </ScrollView>
        </Overlay>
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
    body: { alignSelf: 'stretch', gap: SPACE.sm, marginTop: SPACE.sm },
}));

export default DialogCard;
