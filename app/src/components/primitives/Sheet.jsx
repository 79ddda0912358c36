import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import { t } from '../../locales';
import AppText from './AppText';
import Overlay from './Overlay';
import RoundButton from './RoundButton';
import Row from './Row';

const Backdrop = (props) => (
    <View aria-hidden style={useStyles().layer}>
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            accessible={false}
            accessibilityRole={null}
        />
    </View>
);

// The library's own handle and background announce themselves in English, as sliders.
const Handle = () => <View style={useStyles().handle} />;

const Background = ({ style }) => <View style={[style, useStyles().background]} />;

/** A bottom sheet, open while it is rendered. */
const Sheet = ({ title, onClose, children }) => {
    const styles = useStyles();
    const sheet = useRef(null);
    const insets = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    const slideAway = () => sheet.current.close();
    return (
        <Overlay label={title} onClose={onClose}>
            <GestureHandlerRootView style={styles.layer}>
                <BottomSheet
                    ref={sheet}
                    enablePanDownToClose
                    overDragResistanceFactor={0}
                    onClose={onClose}
                    topInset={insets.top + SPACE.xxl}
                    animationConfigs={{ duration: 200 }}
                    backdropComponent={Backdrop}
                    handleComponent={Handle}
                    backgroundComponent={Background}
                    style={{ marginHorizontal: Math.max(0, (width - SIZE.formWidth) / 2) }}
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                >
                    <BottomSheetScrollView tabIndex={0}>
                        <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.xl }]}>
                            <Row>
                                <AppText variant="value" role="heading" aria-level={2} fill>
                                    {title}
                                </AppText>
                                <RoundButton icon="x" label={t('common.close')} onPress={slideAway} />
                            </Row>
                            {children}
                        </View>
                    </BottomSheetScrollView>
                </BottomSheet>
            </GestureHandlerRootView>
        </Overlay>
    );
};

const useStyles = themedStyles((colors) => ({
    layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
    background: { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel, backgroundColor: colors.card },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: 4,
        marginVertical: SPACE.sm,
        borderRadius: 2,
        backgroundColor: colors.outline,
    },
    content: { gap: SPACE.sm, paddingHorizontal: SPACE.xl },
}));

export default Sheet;
