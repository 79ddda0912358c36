import { StyleSheet } from 'react-native';
import AppText from '../primitives/AppText';
import Column from '../primitives/Column';
import IconBadge from '../primitives/IconBadge';
import Pill from '../primitives/Pill';
import Row from '../primitives/Row';

/** A line of a list of entries. `marks` are Pill props; falsy ones are skipped. */
const SummaryLine = ({ icon, tone, title, detail, figure, marks, isWhole, children }) => (
    <Row top gap="md">
        {icon && <IconBadge name={icon} tone={tone} size={36} />}
        <Column fill gap="xs">
            <Column>
                <Row wrap top>
                    <AppText variant="label" numberOfLines={isWhole ? undefined : 3} style={styles.title}>
                        {title}
                    </AppText>
                    <AppText variant="strong">{figure}</AppText>
                </Row>
                <AppText variant="caption" tone="muted">
                    {detail}
                </AppText>
            </Column>
            {children}
            {marks.some(Boolean) && (
                <Row wrap>
                    {marks.filter(Boolean).map((mark) => (
                        <Pill key={mark.label} {...mark} />
                    ))}
                </Row>
            )}
        </Column>
    </Row>
);

const styles = StyleSheet.create({ title: { flexGrow: 1, flexBasis: 120 } });

export default SummaryLine;
