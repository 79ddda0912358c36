import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useAccountCache } from '../../hooks/useAccountCache';
import { useAccountId } from '../../hooks/useAccountId';

const AccountCache = ({ children }) => {
    const accountId = useAccountId();
    const cache = useAccountCache(accountId);
    return (
        <PersistQueryClientProvider key={accountId} {...cache}>
            {children}
        </PersistQueryClientProvider>
    );
};

export default AccountCache;
