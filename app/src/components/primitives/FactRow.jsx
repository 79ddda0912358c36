import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

/** A label and its figure. With `onPress` it carries an `icon`: by default an "i", as tapping explains it. */
const FactRow = ({ label, caption, value, tone, icon = 'info', onPress }) => {
    const Container = onPress ? Touchable : View;
    return (
        <Container onPress={onPress} style={styles.row}>
            <Column style={styles.words}>
                <AppText>{label}</AppText>
                {caption ? (
                    <AppText variant="caption" tone="muted">
                        {caption}
                    </AppText>
                ) : null}
            </Column>
            <Row>
                <AppText variant="strong" tone={tone}>
                    {value}
                </AppText>
                {onPress && <Icon name={icon} size={16} tone="muted" />}
            </Row>
        </Container>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'flex-end',
        columnGap: SPACE.sm,
        paddingVertical: SPACE.xs + 2,
    },
    words: { flexGrow: 1, flexBasis: 130 },
});

export default FactRow;
