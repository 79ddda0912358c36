// One write sends several events, and an emptied queue sends hundreds. Each pause is longer than the one before,
// until one passes in silence: a lone change shows at once, and a burst costs a handful of refetches.
const PAUSES_MS = [20, 250, 600, 1200, 2000];

export const createRefetchBatcher = (invalidate) => {
    const stale = new Map();
    let timer = null;
    let isInBurst = false;

    const flushAfter = (step) => {
        timer = setTimeout(() => flush(step), PAUSES_MS[step]);
    };

    const flush = (step) => {
        timer = null;
        isInBurst = stale.size > 0;
        if (!isInBurst) return;
        invalidate([...stale.values()]);
        stale.clear();
        flushAfter(Math.min(step + 1, PAUSES_MS.length - 1));
    };

    return {
        add: (queryKeys) => {
            for (const queryKey of queryKeys) stale.set(queryKey.join('/'), queryKey);
            if (timer === null) flushAfter(0);
        },
        /** For what the user is waiting to see. It goes ahead of the rest, and of the drawing of the next screen. */
        hurry: (queryKey) => {
            if (isInBurst) return;
            isInBurst = true;
            clearTimeout(timer);
            stale.delete(queryKey.join('/'));
            invalidate([queryKey]);
            flushAfter(1);
        },
        stop: () => clearTimeout(timer),
    };
};
