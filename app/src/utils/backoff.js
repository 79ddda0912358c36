const FIRST_WAIT_MS = 500;

/** Doubles with each failure up to `longestMs`, with jitter so that a firm's phones do not all return at once. */
export const backoffMs = (failures, longestMs) =>
    Math.min(longestMs, FIRST_WAIT_MS * 2 ** failures) * (0.75 + Math.random() / 4);

export const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
