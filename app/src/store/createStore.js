import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import queueReducer, { changedElsewhere, entryDropped, entryQueued } from './queueSlice';
import { createQueueStorage } from './queueStorage';
import settingsReducer from './settingsSlice';

export const createStore = (deviceStorage) => {
    const queueStorage = createQueueStorage(deviceStorage);
    const queuedItems = () => store.getState().queue.items;

    // With its default timeout, redux-persist gives up on a slow read and starts from an empty state.
    const settingsConfig = { key: 'settings', version: 1, storage: deviceStorage, timeout: 0 };
    const queueConfig = {
        key: 'queue',
        storage: queueStorage.engineFor(queuedItems),
        timeout: 0,
        serialize: false,
        deserialize: false,
        // `enqueue` checks each write itself.
        writeFailHandler: () => {},
    };

    const store = configureStore({
        reducer: {
            settings: persistReducer(settingsConfig, settingsReducer),
            queue: persistReducer(queueConfig, queueReducer),
        },
        middleware: (defaults) => defaults({ serializableCheck: false }),
    });

    let persistor;
    const rehydrated = new Promise((resolve) => (persistor = persistStore(store, null, resolve)));

    /** Resolves to whether the entry is now on the device's storage. If it is not, it is not queued either. */
    const enqueue = async (item) => {
        const { id } = item.entry;
        const replaced = queuedItems()[id];
        store.dispatch(entryQueued(item));
        const queued = queuedItems()[id];
        await persistor.flush();
        // An item that has changed since was already answered by the server.
        if (queueStorage.holds(queued) || queuedItems()[id] !== queued) return true;
        store.dispatch(replaced ? changedElsewhere({ written: { [id]: replaced }, removedIds: [] }) : entryDropped(id));
        return false;
    };

    const catchUpQueue = () => queueStorage.catchUp((changes) => store.dispatch(changedElsewhere(changes)));

    return { store, rehydrated, enqueue, catchUpQueue };
};
