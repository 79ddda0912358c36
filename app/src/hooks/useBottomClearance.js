import { useContext } from 'react';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../constants/layout';

export const useTabBarOffset = () => Math.max(useSafeAreaInsets().bottom, SPACE.md);

/** How far content must stay from the bottom edge to clear the home bar, and the tab bar where there is one. */
export const useBottomClearance = () => {
    const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
    return useTabBarOffset() + (isInTabs ? SIZE.tabBar + SPACE.md : SPACE.xs);
};
