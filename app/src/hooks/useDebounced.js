import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

export const useDebounced = (value) => {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [value]);
    return settled;
};
