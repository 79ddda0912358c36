import { useEffect, useMemo } from 'react';
import { hashKey, keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { firstPageOf } from '../api/queryCache';

const SEARCH_KEPT_MS = 60_000;

/** One of the server's cursor lists. `readPage` gets `params` plus the cursor; `items` joins the pages. */
export const usePagedQuery = (key, params, readPage) => {
    const queryClient = useQueryClient();
    const queryKey = [...key, params];
    const query = useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => readPage({ ...params, cursor: pageParam ?? undefined }),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        ...(params.q && { gcTime: SEARCH_KEPT_MS, placeholderData: keepPreviousData }),
    });

    // Otherwise coming back to a list that was scrolled far would refetch every page of it.
    const queryHash = hashKey(queryKey);
    useEffect(
        () => () => {
            const left = queryClient.getQueryCache().get(queryHash);
            if (left?.state.data && !left.isActive()) left.setState({ data: firstPageOf(left.state.data) });
        },
        [queryClient, queryHash],
    );

    const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
    return { query, items, firstPage: query.data?.pages[0] };
};
