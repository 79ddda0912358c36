import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const ROOMY_FROM_HEIGHT = 560;

const onKeyboardChange = (listener) => {
    const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event) => Keyboard.addListener(event, listener));
    return () => subscriptions.forEach((subscription) => subscription.remove());
};

const keyboardHeight = () => Keyboard.metrics?.()?.height ?? 0;

/** Whether little height is left, under the keyboard or on a phone held sideways: headers and footers then shrink. */
export const useIsCramped = (roomyFrom = ROOMY_FROM_HEIGHT) =>
    useWindowDimensions().height - useSyncExternalStore(onKeyboardChange, keyboardHeight) < roomyFrom;
