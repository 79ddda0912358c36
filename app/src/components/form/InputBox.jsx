import { useState } from 'react';
import { TextInput } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import { themedStyles, useColors } from '../../hooks/useTheme';
import AppText from '../primitives/AppText';
import Row from '../primitives/Row';
import Labelled from './Labelled';

const InputBox = ({ name, label, hint, error, unit, trailing, large, style, onBlur, ...inputProps }) => {
    const styles = useStyles();
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);
    const blur = () => {
        setIsFocused(false);
        onBlur?.();
    };
    const isLocked = inputProps.readOnly;
    return (
        <Labelled label={label} hint={hint} error={error} focusName={name} style={style}>
            <Row
                gap="xs"
                style={[
                    styles.box,
                    !trailing && styles.padded,
                    isFocused && styles.focused,
                    error && styles.invalid,
                    isLocked && styles.locked,
                ]}
            >
                {unit && (
                    <AppText variant={large ? 'value' : 'input'} tone="muted" style={styles.unit}>
                        {unit}
                    </AppText>
                )}
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    placeholderTextColor={colors.muted}
                    maxFontSizeMultiplier={2}
                    onFocus={() => setIsFocused(true)}
                    onBlur={blur}
                    style={[styles.input, large && styles.large, inputProps.multiline && styles.multiline]}
                    {...inputProps}
                />
                {trailing}
            </Row>
        </Labelled>
    );
};

const useStyles = themedStyles((colors) => ({
    box: {
        paddingLeft: SPACE.md,
        borderRadius: RADIUS.md,
        borderWidth: 2,
        borderColor: colors.border,
    },
    padded: { paddingRight: SPACE.xs },
    focused: { borderColor: colors.primaryFill },
    invalid: { borderColor: colors.badFill },
    locked: { backgroundColor: colors.sunken },
    unit: { marginRight: SPACE.xs },
    input: {
        ...TEXT_STYLES.input,
        // iOS sets a single line off-centre when it has a line height.
        lineHeight: undefined,
        flex: 1,
        minWidth: 0,
        minHeight: SIZE.field - 4,
        color: colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    large: { ...TEXT_STYLES.figure, lineHeight: undefined },
    multiline: { minHeight: 92, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));

export default InputBox;
