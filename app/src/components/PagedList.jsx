import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { useScrollProps } from '../hooks/useScrollProps';
import Column from './Column';
import NoDataYet from './NoDataYet';

const Gap = () => <View style={styles.gap} />;

const keyOf = (item) => item.id;

/** A Screen's body for a `usePagedQuery` list. Only the rows near the viewport are drawn. */
const PagedList = ({ list: { query, items }, renderRow, header, empty, hasAddButton, ...listProps }) => (
    <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
            header ? (
                <Column gap="md" style={styles.header}>
                    {header}
                </Column>
            ) : null
        }
        ListEmptyComponent={query.data ? empty : <NoDataYet query={query} />}
        ListFooterComponent={
            query.hasNextPage ? (
                <View style={styles.footer}>
                    <NoDataYet query={query} count={1} />
                </View>
            ) : null
        }
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={2}
        windowSize={7}
        {...useScrollProps({ onRefresh: query.refetch, hasAddButton })}
        {...listProps}
    />
);

const styles = StyleSheet.create({
    gap: { height: SPACE.sm },
    header: { marginBottom: SPACE.md },
    footer: { marginTop: SPACE.sm },
});

export default PagedList;
