import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Touchable from './Touchable';

/** A line of a card or sheet. `disabledReason` disables it and takes the hint's place. */
const MenuRow = ({ icon, tone = 'primary', title, hint, disabledReason, trailing, onPress, ...containerProps }) => {
    const Container = onPress ? Touchable : View;
    const caption = disabledReason ?? hint;
    return (
        <Container
            onPress={onPress}
            disabled={onPress && Boolean(disabledReason)}
            style={styles.row}
            {...containerProps}
        >
            {icon && <IconBadge name={icon} tone={tone} />}
            <Column fill>
                <AppText variant="label" tone={tone === 'bad' ? 'bad' : 'text'}>
                    {title}
                </AppText>
                {caption ? (
                    <AppText variant="caption" tone="muted">
                        {caption}
                    </AppText>
                ) : null}
            </Column>
            {trailing === undefined && onPress ? <Icon name="chevron-right" tone="muted" /> : trailing}
        </Container>
    );
};

const styles = StyleSheet.create({
    row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
});

export default MenuRow;
