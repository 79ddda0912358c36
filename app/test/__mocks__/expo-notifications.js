// Jest gives this to every test in place of the package, whose native half jest-expo fakes only in part.
import { useSyncExternalStore } from 'react';
import { createEmitter } from '../../src/utils/emitter';

const taps = createEmitter();
let response = null;

/** For tests: the user taps a notification with this content. */
export const tap = (content) => {
    response = content && { notification: { request: { content } } };
    taps.emit();
};

const granted = async () => ({ granted: true, canAskAgain: true });

export const useLastNotificationResponse = () => useSyncExternalStore(taps.subscribe, () => response);
export const clearLastNotificationResponse = () => tap(null);
export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = jest.fn(granted);
export const requestPermissionsAsync = jest.fn(granted);
export const scheduleNotificationAsync = jest.fn();
export const getExpoPushTokenAsync = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const unregisterForNotificationsAsync = jest.fn();
