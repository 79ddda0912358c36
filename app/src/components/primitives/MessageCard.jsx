import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import AppText from './AppText';
import Card from './Card';
import IconBadge from './IconBadge';

/** An empty or failed state: what happened and what to do next. Its children are the buttons. */
const MessageCard = ({ icon, tone, title, hint, children }) => (
    <Card style={styles.card}>
        <IconBadge name={icon} tone={tone} size={64} />
        <AppText variant="value" centered>
            {title}
        </AppText>
        <AppText tone="muted" centered style={styles.hint}>
            {hint}
        </AppText>
        {children}
    </Card>
);

const styles = StyleSheet.create({
    card: { alignItems: 'center', paddingVertical: SPACE.xxl },
    hint: { width: 340 },
});

export default MessageCard;
