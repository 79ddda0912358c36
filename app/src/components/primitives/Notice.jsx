import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';

const ICONS = { primary: 'info', good: 'check-circle', warn: 'alert-triangle', bad: 'alert-octagon' };

/** A tinted message inside a card or form. */
const Notice = ({ tone = 'primary', icon = ICONS[tone], title, message, children, ...viewProps }) => {
    const colors = useColors();
    return (
        <Row top style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]} {...viewProps}>
            <Column style={styles.icon}>
                <Icon name={icon} tone={tone} size={17} />
            </Column>
            <Column fill>
                {title && (
                    <AppText variant="strong" tone={tone}>
                        {title}
                    </AppText>
                )}
                {message && <AppText>{message}</AppText>}
                {children}
            </Column>
        </Row>
    );
};

const styles = StyleSheet.create({
    notice: { padding: SPACE.md, borderRadius: RADIUS.md },
    icon: { paddingTop: 2 },
});

export default Notice;
