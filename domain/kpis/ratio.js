export const ratio = (dividend, divisor) => (divisor === 0 ? null : dividend / divisor);

export const percent = (part, whole) => ratio(part * 100, whole);
