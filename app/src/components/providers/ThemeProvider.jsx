import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { DARK_COLORS, LIGHT_COLORS } from '../../constants/colors';
import { TYPEFACES } from '../../constants/typography';
import { ColorsContext } from '../../hooks/useTheme';

const materialThemeOf = (colors) => {
    const base = colors.isDark ? MD3DarkTheme : MD3LightTheme;
    return {
        ...base,
        fonts: configureFonts({ config: { fontFamily: TYPEFACES.regular, letterSpacing: 0 } }),
        colors: {
            ...base.colors,
            primary: colors.primary,
            outlineVariant: colors.border,
            error: colors.badge,
            onError: colors.onGradient,
        },
    };
};

const ThemeProvider = ({ children }) => {
    const chosen = useSelector((state) => state.settings.theme);
    const system = useColorScheme();
    const colors = (chosen === 'system' ? system : chosen) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
    const materialTheme = useMemo(() => materialThemeOf(colors), [colors]);
    return (
        <ColorsContext value={colors}>
            <PaperProvider theme={materialTheme}>{children}</PaperProvider>
        </ColorsContext>
    );
};

export default ThemeProvider;
