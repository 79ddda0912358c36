export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Instants are ISO strings in UTC everywhere, so they compare and sort as text. */
export const later = (instant, milliseconds) => new Date(Date.parse(instant) + milliseconds).toISOString();

/** Whether two instants are at most `span` apart, in either order: the clock may have been set back. */
export const areWithin = (span, first, second) => Math.abs(Date.parse(first) - Date.parse(second)) <= span;

/** Settles as `work` does, or with nothing once the time is up. The work goes on. */
export function atMost(milliseconds, work) {
    let timer;
    const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, milliseconds)));
    return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}

/** Lets waiting requests in. SQLite answers without leaving the thread, so awaiting a query does not. */
export const nextTurn = () => new Promise(setImmediate);
