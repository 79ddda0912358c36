import { createSlice } from '@reduxjs/toolkit';

const settingsSlice = createSlice({
    name: 'settings',
    initialState: {
        theme: 'system',
        // The account that has yet to be told of the theme chosen on this device.
        themeOwedTo: null,
        teamId: null,
        // The `[route, params]` to open over the first screen after signing in.
        greeting: null,
        hasAskedToNotify: false,
        projectSort: 'risk',
        // By account: the kind of entry on which the form opens.
        lastEntryKinds: {},
    },
    reducers: {
        themeChosen: {
            prepare: (theme, accountId = null) => ({ payload: { theme, themeOwedTo: accountId } }),
            reducer: (settings, { payload }) => ({ ...settings, ...payload }),
        },
        themeSaved: (settings, { payload }) =>
            settings.theme === payload ? { ...settings, themeOwedTo: null } : settings,
        teamChosen: (settings, { payload }) => ({ ...settings, teamId: payload }),
        projectSortChosen: (settings, { payload }) => ({ ...settings, projectSort: payload }),
        greetingSet: (settings, { payload }) => ({ ...settings, greeting: payload }),
        entryKindUsed: ({ lastEntryKinds }, { payload: { accountId, kind } }) => {
            lastEntryKinds[accountId] = kind;
        },
        askedToNotify: (settings) => ({ ...settings, hasAskedToNotify: true }),
    },
});

export const { themeChosen, themeSaved, teamChosen, projectSortChosen, greetingSet, entryKindUsed, askedToNotify } =
    settingsSlice.actions;

export default settingsSlice.reducer;
