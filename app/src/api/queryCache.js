import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, QueryCache, QueryClient } from '@tanstack/react-query';
import { CACHE_FORMAT, upgradedCache } from './cacheFormat';
import { onAccountChange, signedInAccountId } from './session';

// Android's AsyncStorage holds about 2 MB a key and 6 MB in all, and the queue must always fit.
const MAX_STORED_CHARACTERS = 900_000;

const WRITE_PAUSE_MS = 500;

const storageKeyOf = (accountId) => `cache.${accountId}`;

onAccountChange(
    ({ previousAccountId }) => previousAccountId && AsyncStorage.removeItem(storageKeyOf(previousAccountId)),
);

export const firstPageOf = (data) =>
    data?.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

// A failed refetch must not cost the data that is there, so every stored query counts as a success.
const storable = (query) => ({
    ...query,
    state: {
        ...query.state,
        data: firstPageOf(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
    },
});

// What must open without signal is teams, projects and dashboards. Then come the orders to bill, and last the long lists.
const EXPENDABILITY = { recentPurchases: 1, entries: 2, purchase: 2, activity: 2 };
const expendabilityOf = ({ queryKey }) => EXPENDABILITY[queryKey[2]] ?? 0;

export const serializeWithinLimit = (stored) => {
    let room = MAX_STORED_CHARACTERS;
    const queries = stored.clientState.queries
        .map(storable)
        .sort((a, b) => expendabilityOf(a) - expendabilityOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .filter((query) => (room -= JSON.stringify(query).length) >= 0);
    return JSON.stringify({ ...stored, clientState: { queries, mutations: [] } });
};

// The library writes at the first change, which is in the very frame that a tap is waiting for.
const afterAPause = (persister) => {
    let waiting = null;
    const write = () => {
        persister.persistClient(waiting);
        waiting = null;
    };
    return {
        ...persister,
        persistClient: (client) => {
            if (!waiting) setTimeout(write, WRITE_PAUSE_MS);
            waiting = client;
        },
    };
};

const dropWhatIsRefused = (error, query) => {
    if (error.status === 403 || error.status === 404) query.setState({ data: undefined });
};

/** Each account has its own cache, in memory and on the device. */
export const createAccountCache = (accountId) => ({
    client: new QueryClient({
        queryCache: new QueryCache({ onError: dropWhatIsRefused }),
        defaultOptions: {
            // The socket says when data is stale; the minute only covers a socket that is down.
            queries: {
                staleTime: 60_000,
                gcTime: Infinity,
                retry: (failures, error) => error.isRetryable && failures < 2,
            },
            mutations: { networkMode: 'always' },
        },
    }),
    persistOptions: {
        maxAge: Infinity,
        buster: CACHE_FORMAT,
        dehydrateOptions: {
            shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isUnstored,
            shouldDehydrateMutation: () => false,
        },
        persister: afterAPause(
            createAsyncStoragePersister({
                key: storageKeyOf(accountId),
                serialize: serializeWithinLimit,
                deserialize: (text) => upgradedCache(JSON.parse(text)),
                storage: {
                    getItem: (key) => AsyncStorage.getItem(key),
                    removeItem: (key) => AsyncStorage.removeItem(key),
                    // A throttled write can arrive after the sign-out that cleared the cache.
                    setItem: (key, value) =>
                        accountId && accountId === signedInAccountId() && AsyncStorage.setItem(key, value),
                },
            }),
        ),
    },
});

/** After a change of role or grant: what is on screen is asked for again, the rest is forgotten. */
export const forgetUnseen = (queryClient) => {
    queryClient.removeQueries({ type: 'inactive' });
    return queryClient.invalidateQueries();
};

/** Also what is on screen: it must not outlast a connection that fails before it is read again. */
export const forgetProjects = (queryClient) =>
    queryClient.resetQueries({ predicate: ({ queryKey: [scope] }) => scope === 'team' || scope === 'project' });

/** In one pass, so that a query under two of the keys is read once. Resolves when those on screen have been. */
export const refetchUnder = (queryClient, queryKeys) =>
    queryClient.invalidateQueries({
        predicate: (query) => queryKeys.some((key) => partialMatchKey(query.queryKey, key)),
    });
