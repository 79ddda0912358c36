/** Items filed under several keys each. A key holds at most `perKey`, so that a search stays short whatever a file holds. */
export const createLookup = (perKey = 100) => {
    const lists = new Map();
    return {
        /** Whether there was room under any of the keys. */
        add(keys, item) {
            const withRoom = keys.filter((key) => !(lists.get(key)?.length >= perKey));
            for (const key of withRoom) {
                if (lists.has(key)) lists.get(key).push(item);
                else lists.set(key, [item]);
            }
            return withRoom.length > 0;
        },
        find(keys, matches) {
            for (const key of keys) {
                const item = lists.get(key)?.find(matches);
                if (item) return item;
            }
            return undefined;
        },
        under: (keys) => keys.flatMap((key) => lists.get(key) ?? []),
    };
};
