import { StyleSheet, Text } from 'react-native';
import { TEXT_STYLES } from '../../constants/typography';
import { useColors } from '../../hooks/useTheme';
import { keepAmountsWhole } from '../../wording/wholeAmounts';

/** `variant` names a text style, `tone` a theme colour. `fill` takes the free width of a row. */
const AppText = ({ variant = 'body', tone = 'text', centered, fill, style, children, ...textProps }) => {
    const colors = useColors();
    return (
        <Text
            maxFontSizeMultiplier={2}
            style={[
                variants[variant],
                styles.text,
                { color: colors[tone] },
                centered && styles.centered,
                fill && styles.fill,
                style,
            ]}
            {...textProps}
        >
            {typeof children === 'string' && children.includes('€') ? keepAmountsWhole(children) : children}
        </Text>
    );
};

const variants = StyleSheet.create(TEXT_STYLES);

const styles = StyleSheet.create({
    text: { maxWidth: '100%' },
    centered: { textAlign: 'center' },
    fill: { flex: 1, minWidth: 0 },
});

export default AppText;
