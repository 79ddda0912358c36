import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** `tone` is `primary`, `good`, `warn`, `bad` or `muted`. */
const Pill = ({ label, tone = 'muted', icon }) => {
    const colors = useColors();
    return (
        <Row gap="xs" style={[styles.pill, { backgroundColor: colors[`${tone}Soft`] ?? colors.sunken }]}>
            {icon && <Icon name={icon} tone={tone} size={13} />}
            <AppText variant="captionStrong" tone={tone} style={styles.label}>
                {label}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    pill: { maxWidth: '100%', paddingHorizontal: SPACE.sm + 2, paddingVertical: 3, borderRadius: RADIUS.md },
    label: { flexShrink: 1 },
});

export default Pill;
