import { useSyncExternalStore } from 'react';
import { onlineManager } from '@tanstack/react-query';

const isOnline = () => onlineManager.isOnline();

export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);
