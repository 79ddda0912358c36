import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import { t } from '../../locales';
import Card from './Card';
import Column from './Column';

const LINE_WIDTHS = ['55%', '90%', '70%'];

const LoadingCards = ({ count = 3 }) => {
    const styles = useStyles();
    const opacity = useSharedValue(1);
    useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: 700 }), -1, true)), [opacity]);
    const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
    return (
        <Column gap="md" role="progressbar" aria-label={t('common.loading')}>
            {Array.from({ length: count }, (_, index) => (
                <Card key={index}>
                    <Animated.View style={[styles.lines, pulse]}>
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
