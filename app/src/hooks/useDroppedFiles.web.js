import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { chosenFileOf } from '../device/chooseFiles.web';

// The whole window takes them: a file dropped beside a target would make the browser leave the app.
export const useDroppedFiles = (onFiles) => {
    const [isOver, setIsOver] = useState(false);
    const isFocused = useIsFocused();
    useEffect(() => {
        if (!isFocused) return undefined;
        const listening = new AbortController();
        const onDrag = (event) => {
            event.preventDefault();
            setIsOver(event.type === 'dragover');
            if (event.type === 'drop') onFiles([...event.dataTransfer.files].map(chosenFileOf));
        };
        for (const type of ['dragover', 'dragleave', 'drop'])
            window.addEventListener(type, onDrag, { signal: listening.signal });
        return () => listening.abort();
    }, [isFocused, onFiles]);
    return { canDrop: window.matchMedia('(pointer: fine)').matches, isOver };
};
