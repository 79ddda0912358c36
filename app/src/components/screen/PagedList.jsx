import { useEffect, useRef } from 'react';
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

// Drawn with the last row. `onEndReached` is missed when that row comes after the last scroll, or during a refetch.
const NextPage = ({ query: { hasNextPage, fetchStatus, isError, fetchNextPage } }) => {
    const isDue = hasNextPage && fetchStatus === 'idle' && !isError;
    useEffect(() => {
        if (isDue) fetchNextPage();
    }, [isDue, fetchNextPage]);
    return null;
};

/** A Screen's body for a `usePagedQuery` list. Only the rows near the viewport are drawn. */
const PagedList = ({ list, renderRow, header, footer, empty, hasAddButton, ...listProps }) => {
    const { query, name, items, isKnown, isPartial } = list;
    const colors = useColors();
    const scroller = useRef(null);

    useEffect(() => {
        scroller.current.scrollToOffset({ offset: 0, animated: false });
    }, [name]);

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
            renderItem={({ item, index }) => (
                <>
                    {renderRow(item)}
                    {index === items.length - 1 && <NextPage query={query} />}
                </>
            )}
            ItemSeparatorComponent={Gap}
            ListHeaderComponent={
                header || caveat ? (
                    <Column gap="md" style={styles.header}>
                        {header}
                        {caveat}
                    </Column>
                ) : null
            }
            ListEmptyComponent={
                query.hasNextPage ? <NextPage query={query} /> : isKnown ? empty : <NoDataYet query={query} />
            }
            ListFooterComponent={more ? <View style={styles.footer}>{more}</View> : null}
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
