import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { createEmitter } from '../utils/emitter';

const changes = createEmitter();
let floor = null;

const setFloor = (y) => {
    floor = y;
    changes.emit();
};

/** How far down the window a toast may reach, or null where the screen has no pinned buttons. */
export const useToastFloor = () => useSyncExternalStore(changes.subscribe, () => floor);

/** Props for the view that ends where a screen's pinned buttons begin. Toasts stay within it. */
export const useToastArea = () => {
    const navigation = useNavigation();
    const view = useRef(null);
    const measure = useCallback(
        () =>
            view.current?.measure(
                (x, y, width, height, left, top) => navigation.isFocused() && setFloor(top + height || null),
            ),
        [navigation],
    );
    useFocusEffect(
        useCallback(() => {
            measure();
            return () => setFloor(null);
        }, [measure]),
    );
    return { ref: view, onLayout: measure };
};
