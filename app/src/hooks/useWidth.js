import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SIZE } from '../constants/layout';

export const useHasTwoPanes = () => useWindowDimensions().width >= SIZE.twoPanesFrom;

/** `[width, onLayout]`: a view's own width, 0 until it is laid out. A hidden screen keeps its last one. */
export const useMeasuredWidth = () => {
    const [width, setWidth] = useState(0);
    return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
};
