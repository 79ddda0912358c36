import { useState, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { SIZE } from '../constants/layout';

const onResize = (listener) => {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
};

// A phone held sideways is wide but no tablet. The screen tells, since a keyboard can shrink the window.
const hasTwoPanes = () => {
    const { width, height } = Dimensions.get('screen');
    return Math.min(width, height) >= SIZE.tabletFrom && Dimensions.get('window').width >= SIZE.twoPanesFrom;
};

export const useHasTwoPanes = () => useSyncExternalStore(onResize, hasTwoPanes);

/** `[width, onLayout]`: a view's own width, 0 until it is laid out. A hidden screen keeps its last one. */
export const useMeasuredWidth = () => {
    const [width, setWidth] = useState(0);
    return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
};
