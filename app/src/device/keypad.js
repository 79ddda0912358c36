import { Platform } from 'react-native';

/**
 * The keypad for dates and hours. Only iOS has one with "/" and ":". Android's has a point, so there the examples,
 * which `keys` picks, are spelled 01.03.2027 and 7.5.
 */
export const FIGURES_KEYPAD = Platform.select({
    android: { type: 'numeric', keys: 'digits' },
    default: { type: 'numbers-and-punctuation', keys: 'punctuation' },
});
