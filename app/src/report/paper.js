/** A4, in points. */
export const PAPER = { width: 595, height: 842, border: 40 };

/** The printable area in CSS pixels on iOS, which fits 1.25 of them in a point. Chromium's is a little larger. */
export const PRINTABLE = {
    width: Math.floor((PAPER.width - 2 * PAPER.border) * 1.25),
    height: Math.floor((PAPER.height - 2 * PAPER.border) * 1.25),
};

/** The height of a line of a table, and what each row adds around its lines. */
export const TABLE_LINE = { height: 14, padding: 3 };
