import { useCallback } from 'react';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { readMe, reviseMe } from '../api/account';
import { keys } from '../api/queryKeys';

export const ME_QUERY = { queryKey: keys.me, queryFn: readMe };

export const useMe = () => useQuery(ME_QUERY);

/** Saves changes to the account, and shows the server's answer without asking for it again. */
export const useReviseMe = () => {
    const queryClient = useQueryClient();
    return useCallback(
        async (changes) => {
            const me = await reviseMe(changes);
            // A read that started earlier would bring the old values back.
            await queryClient.cancelQueries({ queryKey: keys.me });
            queryClient.setQueryData(keys.me, me);
        },
        [queryClient],
    );
};
