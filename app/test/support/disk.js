/** A device's storage that outlives the app's restarts, and can be made to fail. */
export const createDisk = () => {
    const records = new Map();
    const disk = {
        records,
        failsToRead: false,
        failsToWrite: false,
        getAllKeys: async () => (disk.failsToRead ? Promise.reject(new Error('I/O error')) : [...records.keys()]),
        getItem: async (key) => records.get(key) ?? null,
        multiGet: async (keys) => keys.map((key) => [key, records.get(key) ?? null]),
        setItem: async (key, value) =>
            disk.failsToWrite ? Promise.reject(new Error('Disk full')) : records.set(key, value),
        removeItem: async (key) => records.delete(key),
    };
    return disk;
};
