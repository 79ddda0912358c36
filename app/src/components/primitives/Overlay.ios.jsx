import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Not a Modal, which on iOS is a view controller: UIKit refuses to present one while another is open or still
 * closing, and React Native never tries again. A view on the window can follow or cover any other at once.
 */
const Overlay = ({ label, fades, onClose, children }) => {
    // The keyboard lies above the window, and would cover the buttons.
    useEffect(() => {
        Keyboard.dismiss();
    }, []);
    return (
        // Touches bubble along React's tree, and must not press whatever holds the overlay.
        <View style={styles.anchor} onStartShouldSetResponder={() => true}>
            <FullWindowOverlay>
                <Animated.View
                    collapsable={false}
                    entering={fades ? FadeIn.duration(200) : undefined}
                    style={StyleSheet.absoluteFill}
                    aria-label={label}
                    onAccessibilityEscape={onClose}
                >
                    {children}
                </Animated.View>
            </FullWindowOverlay>
        </View>
    );
};

const styles = StyleSheet.create({ anchor: { position: 'absolute' } });

export default Overlay;
