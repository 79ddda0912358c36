import { useMemo } from 'react';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createAccountCache } from '../api/queryCache';
import { useAccountId } from '../hooks/useAccountId';

const AccountCache = ({ children }) => {
    const accountId = useAccountId();
    const cache = useMemo(() => createAccountCache(accountId), [accountId]);
    return (
        <PersistQueryClientProvider key={accountId} {...cache}>
            {children}
        </PersistQueryClientProvider>
    );
};

export default AccountCache;
