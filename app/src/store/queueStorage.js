import { createTurns } from '../utils/turns';

// The queue's storage engine for redux-persist: one key per entry, and only differences are written.
// So two browser tabs cannot overwrite each other, and a failed read can never be followed by a wipe.
export const QUEUE_KEY_PREFIX = 'queue.';
// Format 2 only adds fields, but a release that ignored them would save an entry that is waiting to be removed.
const FORMAT_VERSION = 2;
const READABLE_VERSIONS = [1, FORMAT_VERSION];

// A record that is damaged, or from a later release, is left on the device untouched.
const itemIn = (text) => {
    try {
        const { version, item } = JSON.parse(text);
        return READABLE_VERSIONS.includes(version) && item.entry.id ? item : null;
    } catch {
        return null;
    }
};

const recordOf = (item) => JSON.stringify({ version: FORMAT_VERSION, item });

export const createQueueStorage = (deviceStorage) => {
    let stored = new Map();
    const inTurn = createTurns();

    const readChanges = async () => {
        const keys = (await deviceStorage.getAllKeys()).filter((key) => key.startsWith(QUEUE_KEY_PREFIX));
        const records = await deviceStorage.multiGet(keys);
        const items = records.map(([, text]) => itemIn(text)).filter(Boolean);
        const before = stored;
        stored = new Map(items.map((item) => [item.entry.id, item]));
        const isChanged = ([id, item]) => recordOf(item) !== recordOf(before.get(id));
        return {
            written: Object.fromEntries([...stored].filter(isChanged)),
            removedIds: [...before.keys()].filter((id) => !stored.has(id)),
        };
    };

    const writeChanges = async (items) => {
        // Removals first: on a full device they make room.
        for (const id of [...stored.keys()].filter((storedId) => !items[storedId])) {
            await deviceStorage.removeItem(QUEUE_KEY_PREFIX + id);
            stored.delete(id);
        }
        for (const [id, item] of Object.entries(items)) {
            if (holds(item)) continue;
            await deviceStorage.setItem(QUEUE_KEY_PREFIX + id, recordOf(item));
            stored.set(id, item);
        }
    };

    const holds = (item) => {
        const storedItem = stored.get(item.entry.id);
        return storedItem === item || recordOf(storedItem) === recordOf(item);
    };

    return {
        holds,
        /** Tells `apply` what other tabs wrote, before any further write of this one. */
        catchUp: (apply) => inTurn(async () => apply(await readChanges())),
        /** `latestItems` is read when the write's turn comes, so a waiting write cannot undo a catch-up. */
        engineFor: (latestItems) => ({
            getItem: () => inTurn(async () => ({ items: (await readChanges()).written })),
            setItem: () => inTurn(() => writeChanges(latestItems())),
        }),
    };
};
