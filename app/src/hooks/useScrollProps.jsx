import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { probeServer } from '../api/connection';
import { SIZE, SPACE } from '../constants/layout';
import { useBottomClearance } from './useBottomClearance';
import { useIsOnline } from './useIsOnline';

/** What every scrolling body shares: a readable width, room under it, and pull to refresh. */
export const useScrollProps = ({ onRefresh, hasAddButton }) => {
    const [isRefreshing, setIsRefreshing] = useState(false);
    const isOnline = useIsOnline();
    const paddingBottom = useBottomClearance() + (hasAddButton ? SIZE.floatingButton + SPACE.md : SPACE.sm);
    const refresh = async () => {
        setIsRefreshing(true);
        await (isOnline ? onRefresh() : probeServer());
        setIsRefreshing(false);
    };
    return {
        contentContainerStyle: [styles.content, { paddingBottom }],
        keyboardShouldPersistTaps: 'handled',
        tabIndex: 0,
        refreshControl: onRefresh && <RefreshControl refreshing={isRefreshing && isOnline} onRefresh={refresh} />,
    };
};

const styles = StyleSheet.create({
    content: { width: '100%', maxWidth: SIZE.contentWidth, alignSelf: 'center', paddingHorizontal: SPACE.lg },
});
