import { createSelector, createSlice } from '@reduxjs/toolkit';

/**
 * `items` by entry id: `{ accountId, teamId, teamName, projectId, projectName, entry, earlier, isRemoval, position,
 * rejection }`. `holdUp`, which is not stored, is the status of the retryable failure that the line is waiting on.
 */
const queueSlice = createSlice({
    name: 'queue',
    initialState: { items: {}, holdUp: null },
    reducers: {
        // Queuing an id again replaces the item and keeps its place: a double tap, a retry, a correction.
        entryQueued: {
            prepare: (item) => ({ payload: item, meta: { at: Date.now() } }),
            reducer: ({ items }, { payload, meta }) => {
                // The clock orders entries across browser tabs; it may also have been set back.
                const next = Object.values(items).reduce((last, { position }) => Math.max(last, position + 1), meta.at);
                const { id } = payload.entry;
                items[id] = { ...payload, position: items[id]?.position ?? next, rejection: null };
            },
        },
        entryRejected: ({ items }, { payload: { id, rejection } }) => {
            if (items[id]) items[id].rejection = rejection;
        },
        entryDropped: ({ items }, { payload: id }) => {
            delete items[id];
        },
        lineHeldUp: (queue, { payload: status }) => {
            queue.holdUp = status;
        },
        changedElsewhere: ({ items }, { payload: { written, removedIds } }) => {
            Object.assign(items, written);
            for (const id of removedIds) delete items[id];
        },
    },
});

export const { entryQueued, entryRejected, entryDropped, lineHeldUp, changedElsewhere } = queueSlice.actions;

/** One account's entries, in the order they are sent. */
export const selectQueue = createSelector(
    [(state) => state.queue.items, (_, accountId) => accountId],
    (items, accountId) =>
        Object.values(items)
            .filter((item) => item.accountId === accountId)
            .sort((a, b) => a.position - b.position),
);

export default queueSlice.reducer;
