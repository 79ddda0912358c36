import { clear, createStore, get, set } from 'idb-keyval';

// In IndexedDB, because a long review would take the room that localStorage must keep for the queue.
const store = createStore('imports', 'texts');

export const removePrivateFiles = () => clear(store).catch(() => {});

export const readKeptText = async (name) => get(name, store);

export const keepText = async (name, text) => set(name, text, store);
