export const TYPEFACES = {
    regular: 'Poppins_400Regular',
    medium: 'Poppins_500Medium',
    semibold: 'Poppins_600SemiBold',
    bold: 'Poppins_700Bold',
};

const textStyle = (weight, fontSize, lineHeight, letterSpacing = 0) => ({
    fontFamily: TYPEFACES[weight],
    fontSize,
    lineHeight,
    letterSpacing,
});

export const TEXT_STYLES = {
    display: textStyle('bold', 28, 36, -0.6),
    figure: textStyle('semibold', 24, 32, -0.5),
    title: textStyle('bold', 20, 28, -0.4),
    value: textStyle('semibold', 18, 26, -0.4),
    heading: textStyle('semibold', 16, 24, -0.2),
    input: textStyle('regular', 16, 24),
    strong: textStyle('semibold', 14, 21, -0.1),
    label: textStyle('medium', 14, 21, -0.1),
    body: textStyle('regular', 14, 21),
    captionStrong: textStyle('semibold', 12, 18),
    caption: textStyle('regular', 12, 18),
};
