import { useEffect, useState } from 'react';
import { useFonts } from 'expo-font';
import { watchConnection } from '../api/connection';
import { loadSession } from '../api/session';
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
    return isLoaded && (hasFonts || Boolean(fontError));
};
