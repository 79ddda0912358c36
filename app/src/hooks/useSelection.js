import { useState } from 'react';

/** The `keys` of the ticked rows. */
export const useSelection = () => {
    const [keys, setKeys] = useState(() => new Set());
    const mark = (rows, isTicked) =>
        setKeys((last) => {
            const next = new Set(last);
            for (const { key } of rows) next[isTicked ? 'add' : 'delete'](key);
            return next;
        });
    return { keys, mark, clear: () => setKeys(new Set()) };
};
