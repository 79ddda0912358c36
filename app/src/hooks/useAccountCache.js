import { useMemo } from 'react';
import { createAccountCache } from '../api/queryCache';

export const useAccountCache = (accountId) => useMemo(() => createAccountCache(accountId), [accountId]);
