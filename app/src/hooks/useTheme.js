import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { LIGHT_COLORS } from '../constants/colors';

export const ColorsContext = createContext(LIGHT_COLORS);

export const useColors = () => useContext(ColorsContext);

/** Makes a `useStyles` hook from `(colors) => styles`. Each theme's sheet is built once. */
export const themedStyles = (stylesFor) => {
    const sheets = new Map();
    const sheetFor = (colors) => {
        if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(stylesFor(colors)));
        return sheets.get(colors);
    };
    return function useStyles() {
        return sheetFor(useColors());
    };
};
