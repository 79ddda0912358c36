export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { sm: 8, md: 14, lg: 20, header: 24, tabBar: 25, panel: 32, round: 999 };

export const SIZE = {
    touch: 44,
    field: 56,
    floatingButton: 56,
    tabBar: 68,
    headerOverlap: 28,
    formWidth: 600,
    contentWidth: 820,
    listPane: 340,
    twoPanesFrom: 760,
    tabletFrom: 600,
};
