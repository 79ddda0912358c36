import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** With `onPress` the whole card is a button, and must hold no other. */
const Card = ({ title, gap = 'md', selected, onPress, style, children, ...containerProps }) => {
    const styles = useStyles();
    const Container = onPress ? Touchable : View;
    return (
        <Container
            onPress={onPress}
            style={[styles.card, { gap: SPACE[gap] }, selected && styles.selected, style]}
            {...containerProps}
        >
            {title && (
                <AppText variant="heading" role="heading" aria-level={2}>
                    {title}
                </AppText>
            )}
            {children}
        </Container>
    );
};

const useStyles = themedStyles((colors) => ({
    card: {
        padding: SPACE.lg,
        borderRadius: RADIUS.lg,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
        boxShadow: colors.shadow,
    },
    selected: { padding: SPACE.lg - 1, borderWidth: 2, borderColor: colors.primaryFill },
}));

export default Card;
