import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { readMe, reviseMe } from '../api/account';
import { keys } from '../api/queryKeys';
import { useRefresh } from './useRefetch';

export const ME_QUERY = { queryKey: keys.me, queryFn: readMe };

export const useMe = () => useQuery(ME_QUERY);

export const useUnconfirmedAddress = () => {
    const me = useMe().data;
    return me?.emailVerified === false ? me.email : undefined;
};

/** Changes the account through `write`, and shows the account that it resolves to without asking for it again. */
export const useReviseMe = (write = reviseMe) => {
    const queryClient = useQueryClient();
    return useCallback(
        async (changes) => {
            const me = await write(changes);
            // A read that started earlier would bring the old values back.
            await queryClient.cancelQueries({ queryKey: keys.me });
            queryClient.setQueryData(keys.me, me);
        },
        [queryClient, write],
    );
};

export const useAccountRefresh = () => useRefresh([keys.me, keys.entitlement, keys.myInvites]);
