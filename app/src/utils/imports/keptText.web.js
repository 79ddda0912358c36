// In IndexedDB, because a long review would take the room that localStorage must keep for the queue.
import { clear, createStore, get, set } from 'idb-keyval';
import { onDiscardOfPrivateFiles } from '../privateFiles';

const store = createStore('imports', 'texts');

onDiscardOfPrivateFiles(() => clear(store).catch(() => {}));

export const readKeptText = async (name) => get(name, store);

export const keepText = async (name, text) => set(name, text, store);
