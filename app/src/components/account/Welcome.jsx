import { Image, useWindowDimensions } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useIsCramped } from '../../hooks/useIsCramped';
import { themedStyles } from '../../hooks/useTheme';
import { t } from '../../locales';
import AppText from '../primitives/AppText';
import Column from '../primitives/Column';

const SHOWN_FROM_HEIGHT = 700;

/** The first screen's picture and promise. It gives way to the fields wherever room is short. */
const Welcome = () => {
    const styles = useStyles();
    if (useIsCramped(SHOWN_FROM_HEIGHT * useWindowDimensions().fontScale)) return null;
    return (
        <Column gap="sm" style={styles.welcome}>
            <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.icon} />
            <AppText variant="label" tone="onGradient" centered>
                {t('auth.promise')}
            </AppText>
        </Column>
    );
};

const useStyles = themedStyles((colors) => ({
    welcome: { alignItems: 'center', marginTop: -SPACE.sm, marginBottom: SPACE.xs },
    icon: { width: 72, height: 72, borderRadius: RADIUS.lg, borderWidth: 2, borderColor: colors.gradientGlass },
}));

export default Welcome;
