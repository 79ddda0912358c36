import { nextTurn } from '../time.js';

const SLICE_MS = 5;

/** The context with `giveWay()`, which long work awaits between its steps. It is not for use inside a transaction. */
export function inSlices(context) {
    let since = performance.now();
    async function giveWay() {
        if (performance.now() - since < SLICE_MS) return;
        await nextTurn();
        since = performance.now();
    }
    return { ...context, giveWay };
}
