import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../locales';
import Column from '../primitives/Column';
import Notice from '../primitives/Notice';
import NoDataYet from './NoDataYet';

const Gap = () => <View style={styles.gap} />;

const keyOf = (item) => item.id;

/** A Screen's body for a `usePagedQuery` list. Only the rows near the viewport are drawn. */
const PagedList = ({ list, renderRow, header, footer, empty, hasAddButton, ...listProps }) => {
    const { query, name, items, isKnown, isPartial } = list;
    const colors = useColors();
    const scroller = useRef(null);

    useEffect(() => {
        scroller.current.scrollToOffset({ offset: 0, animated: false });
    }, [name]);

    // A list reports its end once. If it is being refetched just then, the next page must wait for that.
    const [endReached, setEndReached] = useState(null);
    const end = `${name} ${query.data?.pages.length}`;
    const { fetchNextPage } = query;
    const wantsMore = endReached === end && query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;
    useEffect(() => {
        if (wantsMore) fetchNextPage();
    }, [wantsMore, end, fetchNextPage]);

    const isStuck = query.isError || query.isPaused;
    const next = isStuck ? (
        <NoDataYet query={query} count={1} />
    ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    );
    const more = query.hasNextPage ? next : footer;
    const caveat = isPartial && items.length > 0 && (
        <Notice tone="warn" icon="wifi-off" message={t('offline.partial')} />
    );

    return (
        <FlatList
            ref={scroller}
            data={items}
            keyExtractor={keyOf}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Gap}
            ListHeaderComponent={
                header || caveat ? (
                    <Column gap="md" style={styles.header}>
                        {header}
                        {caveat}
                    </Column>
                ) : null
            }
            ListEmptyComponent={isKnown ? empty : <NoDataYet query={query} />}
            ListFooterComponent={more ? <View style={styles.footer}>{more}</View> : null}
            onEndReached={() => setEndReached(end)}
            onEndReachedThreshold={2}
            windowSize={7}
            {...useScrollProps({ onRefresh: query.refetch, hasAddButton })}
            {...listProps}
        />
    );
};

const styles = StyleSheet.create({
    gap: { height: SPACE.sm },
    header: { marginBottom: SPACE.md },
    footer: { marginTop: SPACE.sm },
});

export default PagedList;
