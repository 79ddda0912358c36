import { useEffect, useState } from 'react';
import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { watchConnection } from '../api/connection';
import { loadSession, signedInAccountId } from '../api/session';
import { keepSendingSignOuts } from '../api/signOuts';
import { FONT_FILES } from '../constants/fontFiles';
import { rehydrated } from '../store';

/** True once the fonts, the sign-in and the device's stored state are loaded. None of them waits for the server. */
export const useStartUp = () => {
    const [hasFonts, fontError] = useFonts(FONT_FILES);
    const [isLoaded, setIsLoaded] = useState(false);
    useEffect(() => {
        Promise.allSettled([loadSession(), rehydrated]).then(() => setIsLoaded(true));
        return watchConnection();
    }, []);
    useEffect(() => keepSendingSignOuts(), []);
    // The system may start the app while the phone is locked, and its secure store with it.
    useEffect(() => focusManager.subscribe((isFocused) => isFocused && !signedInAccountId() && loadSession()), []);
    return isLoaded && (hasFonts || Boolean(fontError));
};
