import { useQueryClient } from '@tanstack/react-query';
import { refetchUnder } from '../api/queryCache';

export const useRefetch = () => {
    const queryClient = useQueryClient();
    return (queryKeys) => refetchUnder(queryClient, queryKeys);
};

/** A handler for pulling down to refresh. */
export const useRefresh = (queryKeys) => {
    const refetch = useRefetch();
    return () => refetch(queryKeys);
};
