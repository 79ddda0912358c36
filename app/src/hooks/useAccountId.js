import { useSyncExternalStore } from 'react';
import { onAccountChange, signedInAccountId } from '../api/session';

export const useAccountId = () => useSyncExternalStore(onAccountChange, signedInAccountId);
