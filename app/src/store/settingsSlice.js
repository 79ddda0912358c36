import { createSlice } from '@reduxjs/toolkit';

const settingsSlice = createSlice({
    name: 'settings',
    initialState: { theme: 'system', teamId: null },
    reducers: {
        themeChosen: (settings, { payload }) => ({ ...settings, theme: payload }),
        teamChosen: (settings, { payload }) => ({ ...settings, teamId: payload }),
    },
});

export const { themeChosen, teamChosen } = settingsSlice.actions;

export default settingsSlice.reducer;
