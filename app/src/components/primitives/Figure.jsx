import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

/** A small label over its value, for a wrapping Row. `swatch` is the theme colour that it has in a bar or chart. */
const Figure = ({ label, value, caption, variant = 'strong', tone = 'text', swatch, onPress, style }) => {
    const colors = useColors();
    const Container = onPress ? Touchable : View;
    return (
        <Container onPress={onPress} style={[styles.figure, style]}>
            <Row gap="xs">
                {swatch && <View style={[styles.swatch, { backgroundColor: colors[swatch] }]} />}
                <AppText variant="caption" tone="muted">
                    {label}
                </AppText>
            </Row>
            <AppText variant={variant} tone={tone} maxFontSizeMultiplier={1.5}>
                {value}
            </AppText>
            {caption && (
                <AppText variant="caption" tone="muted">
                    {caption}
                </AppText>
            )}
        </Container>
    );
};

const styles = StyleSheet.create({
    figure: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center' },
    swatch: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.round },
});

export default Figure;
