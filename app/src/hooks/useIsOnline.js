import { useSyncExternalStore } from 'react';
import { onlineManager } from '@tanstack/react-query';
import { currentTrouble, onTroubleChange } from '../api/connection';

const isOnline = () => onlineManager.isOnline();

export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

/** `offline`, `serverFault`, `serverFull` or null. Each names the group of strings that words it. */
export const useTrouble = () => useSyncExternalStore(onTroubleChange, currentTrouble);
