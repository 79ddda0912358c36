import { useWindowDimensions, View } from 'react-native';
import { Badge } from 'react-native-paper';
import AppText from '../components/primitives/AppText';
import Icon from '../components/primitives/Icon';
import Touchable from '../components/primitives/Touchable';
import { RADIUS, SIZE, SPACE } from '../constants/layout';
import { TYPEFACES } from '../constants/typography';
import { feelSelection } from '../device/haptics';
import { useTabBarOffset } from '../hooks/useBottomClearance';
import { themedStyles } from '../hooks/useTheme';
import { t } from '../locales';

const WIDEST = 440;

/** `counts` gives a tab's badge by its name.  */
const FloatingTabBar = ({ state, navigation, tabs, counts }) => {
    const styles = useStyles();
    const bottom = useTabBarOffset();
    const inset = Math.max(SPACE.lg, (useWindowDimensions().width - WIDEST) / 2);
    return (
        <View role="tablist" style={[styles.bar, { bottom, left: inset, right: inset }]}>
            {tabs.map(({ name, icon }, index) => {
                const isActive = state.index === index;
                const tone = isActive ? 'primary' : 'muted';
                const title = t(`tabs.${name}`);
                const count = counts[name];
                const open = () => {
                    feelSelection();
                    navigation.navigate(name, undefined, { merge: true });
                };
                return (
                    <Touchable
                        key={name}
                        role="tab"
                        aria-selected={isActive}
                        label={count ? `${title}: ${count}` : title}
                        onPress={open}
                        style={styles.tab}
                    >
                        <View>
                            <Icon name={icon} size={22} tone={tone} />
                            {count > 0 && (
                                <Badge size={18} maxFontSizeMultiplier={1} style={styles.badge}>
                                    {count > 99 ? '99+' : count}
                                </Badge>
                            )}
                        </View>
                        <AppText
                            variant={isActive ? 'captionStrong' : 'caption'}
                            tone={tone}
                            maxFontSizeMultiplier={1.1}
                        >
                            {title}
                        </AppText>
                        <View style={[styles.dot, isActive && styles.activeDot]} />
                    </Touchable>
                );
            })}
        </View>
    );
};

const useStyles = themedStyles((colors) => ({
    bar: {
        position: 'absolute',
        height: SIZE.tabBar,
        flexDirection: 'row',
        paddingHorizontal: SPACE.xs,
        borderRadius: RADIUS.tabBar,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
        boxShadow: colors.raisedShadow,
    },
    tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 1, paddingTop: SPACE.xs },
    badge: { position: 'absolute', top: -6, left: 14, maxWidth: 40, fontFamily: TYPEFACES.semibold, fontSize: 12 },
    dot: { width: 5, height: 5, borderRadius: RADIUS.round },
    activeDot: { backgroundColor: colors.primary },
}));

export default FloatingTabBar;
