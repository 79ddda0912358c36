import { useEffect, useMemo } from 'react';
import { hashKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { firstPageOf } from '../api/queryCache';
import { useIsOnline } from './useIsOnline';

const SEARCH_KEPT_MS = 60_000;

const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];

const latestListUnder = (queryClient, queryKey, isWider) =>
    queryClient
        .getQueryCache()
        .findAll({ queryKey })
        .filter((list) => list.state.data?.pages && isWider(list.queryKey.at(-1)))
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)[0]?.state.data;

/**
 * One of the server's cursor lists. `readPage` gets `params` plus the cursor; `items` joins the pages, and `name`
 * changes with the params. Offline, a list that was never read is made by `narrow(items)` from one whose params are
 * `isWider`; it `isPartial` unless the device holds all of that one.
 */
export const usePagedQuery = (key, params, readPage, { isWider, narrow, enabled } = {}) => {
    const queryClient = useQueryClient();
    const isOnline = useIsOnline();
    const queryKey = [...key, params];
    const query = useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => readPage({ ...params, cursor: pageParam ?? undefined }),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        enabled,
        ...(params.q && { gcTime: SEARCH_KEPT_MS }),
    });

    // Otherwise coming back to a list that was scrolled far would refetch every page of it.
    const name = hashKey(queryKey);
    useEffect(
        () => () => {
            const left = queryClient.getQueryCache().get(name);
            if (left?.state.data && !left.isActive()) left.setState({ data: firstPageOf(left.state.data) });
        },
        [queryClient, name],
    );

    const items = useMemo(() => itemsOf(query.data), [query.data]);
    const wider = !isOnline && !query.data && narrow && latestListUnder(queryClient, key, isWider);
    if (!wider) return { query, name, items, isKnown: Boolean(query.data), firstPage: query.data?.pages[0] };
    const isPartial = Boolean(wider.pages.at(-1).nextCursor);
    return { query, name, items: narrow(itemsOf(wider)), isKnown: !isPartial, isPartial };
};
