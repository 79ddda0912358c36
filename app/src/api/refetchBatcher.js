// One write sends several events, and an emptied queue sends hundreds. Each pause is longer than the one before,
// until one passes in silence: a lone change shows at once, and a burst costs a handful of refetches.
const PAUSES_MS = [20, 250, 600, 1200, 2000];

export const createRefetchBatcher = (invalidate) => {
    const stale = new Map();
    let timer = null;

    const flushAfter = (step) => {
        timer = setTimeout(() => {
            timer = null;
            if (stale.size === 0) return;
            invalidate([...stale.values()]);
            stale.clear();
            flushAfter(Math.min(step + 1, PAUSES_MS.length - 1));
        }, PAUSES_MS[step]);
    };

    return {
        add: (queryKeys) => {
            for (const queryKey of queryKeys) stale.set(queryKey.join('/'), queryKey);
            if (timer === null) flushAfter(0);
        },
        stop: () => clearTimeout(timer),
    };
};
