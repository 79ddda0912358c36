import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

const HELD_MS = 3000;

const inOrderOf = (earlier, items) => [...new Map([...earlier, ...items].map((item) => [item.id, item])).values()];

/**
 * Keeps a list's rows where they are while it is touched, and for a moment after. Their contents stay live, and new
 * rows wait at the end. `touchProps` are for the view around the list.
 */
export const useSteadyOrder = ({ name, items }) => {
    const [held, setHeld] = useState(null);
    const release = useRef();

    useEffect(() => () => clearTimeout(release.current), []);
    // Whoever comes back from another screen has no finger on the list.
    if (!useIsFocused() && held) setHeld(null);

    const hold = () => {
        clearTimeout(release.current);
        setHeld((earlier) => (earlier?.name === name && earlier.items.length > 0 ? earlier : { name, items }));
    };
    const holdBriefly = () => {
        hold();
        release.current = setTimeout(() => setHeld(null), HELD_MS);
    };

    return {
        items: held?.name === name ? inOrderOf(held.items, items) : items,
        onScroll: holdBriefly,
        touchProps: {
            onTouchStart: hold,
            onTouchEnd: holdBriefly,
            onTouchCancel: holdBriefly,
            onMouseMove: holdBriefly,
            onMouseDown: hold,
            onMouseUp: holdBriefly,
        },
    };
};
