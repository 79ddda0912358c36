import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import { t } from '../../locales';
import Card from './Card';
import Column from './Column';

const LINE_WIDTHS = ['55%', '90%', '70%'];

const LoadingCards = ({ count = 3 }) => {
    const styles = useStyles();
    const [opacity] = useState(() => new Animated.Value(1));
    useEffect(() => {
        const fadeTo = (toValue) =>
            Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
        const pulse = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(1)]));
        pulse.start();
        return pulse.stop;
    }, [opacity]);

    return (
        <Column gap="md" role="progressbar" aria-label={t('common.loading')}>
            {Array.from({ length: count }, (_, index) => (
                <Card key={index}>
                    <Animated.View style={[styles.lines, { opacity }]}>
                        {LINE_WIDTHS.map((width) => (
                            <View key={width} style={[styles.line, { width }]} />
                        ))}
                    </Animated.View>
                </Card>
            ))}
        </Column>
    );
};

const useStyles = themedStyles((colors) => ({
    lines: { gap: SPACE.md },
    line: { height: 14, borderRadius: RADIUS.sm, backgroundColor: colors.border },
}));

export default LoadingCards;
