import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { themeChosen, themeSaved } from '../store/settingsSlice';
import { useIsOnline } from './useIsOnline';
import { useMe, useReviseMe } from './useMe';

/** A theme chosen here is sent to the account when the server answers; otherwise the account's theme is taken. */
export const useAccountTheme = (accountId) => {
    const dispatch = useDispatch();
    const reviseMe = useReviseMe();
    const isOnline = useIsOnline();
    const theme = useSelector((state) => state.settings.theme);
    const isOwed = useSelector((state) => state.settings.themeOwedTo === accountId);
    const { data: me, isFetchedAfterMount, isSuccess } = useMe();
    // The copy cached on the device may be older than the last choice.
    const accountTheme = isFetchedAfterMount && isSuccess ? me.theme : undefined;

    useEffect(() => {
        if (!isOwed || !isOnline) return;
        // After a failure the theme stays owed, and is sent at the next start or reconnection.
        reviseMe({ theme }).then(
            () => dispatch(themeSaved(theme)),
            () => {},
        );
    }, [isOwed, isOnline, theme, reviseMe, dispatch]);

    useEffect(() => {
        if (accountTheme && !isOwed) dispatch(themeChosen(accountTheme));
    }, [accountTheme, isOwed, dispatch]);
};
