import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useIsCramped } from '../../hooks/useIsCramped';
import { themedStyles } from '../../hooks/useTheme';
import AppText from '../primitives/AppText';
import Column from '../primitives/Column';
import Row from '../primitives/Row';
import BackButton from './BackButton';
import HeaderBackdrop from './HeaderBackdrop';
import OfflineBanner from './OfflineBanner';

const LINE_LENGTH = 22;
const LONG_SUBTITLE = 28;
const CRAMPED_LENGTH = 60;

// Names are shown whole, in smaller type, because two jobs often differ only in their last word.
const titleVariantOf = ({ length }) => ['title', 'heading'][Math.ceil(length / LINE_LENGTH) - 1] ?? 'strong';

const withBothEnds = (name) =>
    name.length > CRAMPED_LENGTH ? `${name.slice(0, CRAMPED_LENGTH / 2 - 1)}…${name.slice(-CRAMPED_LENGTH / 2)}` : name;

/**
 * The gradient header and the body under it, whose first card overlaps the header's edge.
 * `left` is the back button unless given (null for none); `below` holds a search box or segments.
 */
const Screen = ({ title, subtitle, left, right, below, dataAt, squareHeader, children }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isCramped = useIsCramped();
    const gap = isCramped ? 'xs' : 'md';
    const padding = SPACE[gap] + SPACE.xs;
    const sides = { paddingLeft: insets.left, paddingRight: insets.right };
    return (
        <View style={styles.screen}>
            <View
                style={[
                    styles.header,
                    sides,
                    { paddingTop: insets.top + padding, paddingBottom: SIZE.headerOverlap + padding },
                ]}
            >
                <HeaderBackdrop square={squareHeader} />
                <Column gap={gap} style={styles.headerContent}>
                    <Row>
                        <View style={styles.side}>{left === undefined ? <BackButton /> : left}</View>
                        <Column fill>
                            <AppText
                                variant={titleVariantOf(title)}
                                tone="onGradient"
                                role="heading"
                                aria-level={1}

                                maxFontSizeMultiplier={1.3}
                                centered
                            >
                                {title}
                            </AppText>
                            {subtitle ? (
                                <AppText
                                    variant={subtitle.length > LONG_SUBTITLE ? 'captionStrong' : 'label'}
                                    tone="onGradient"
                                    maxFontSizeMultiplier={1.3}
                                    centered
                                >
                                    {isCramped ? withBothEnds(subtitle) : subtitle}
                                </AppText>
                            ) : null}
                        </Column>
                        <View style={styles.side}>{right}</View>
                    </Row>
                    <OfflineBanner dataAt={dataAt} />
                    {below && (
                        <Column gap="sm" style={styles.below}>
                            {below}
                        </Column>
                    )}
                </Column>
            </View>
            <View style={[styles.body, sides]}>{children}</View>
        </View>
    );
};

const useStyles = themedStyles((colors) => ({
    screen: { flex: 1, backgroundColor: colors.page },
    header: {
        borderBottomLeftRadius: RADIUS.header,
        borderBottomRightRadius: RADIUS.header,
        backgroundColor: colors.headerGradient[1],
    },
    headerContent: { paddingHorizontal: SPACE.lg },
    side: { minWidth: SIZE.touch, minHeight: SIZE.touch },
    below: { width: '100%', maxWidth: SIZE.formWidth - 2 * SPACE.lg, alignSelf: 'center' },
    body: { flex: 1, marginTop: -SIZE.headerOverlap },
}));

export default Screen;
