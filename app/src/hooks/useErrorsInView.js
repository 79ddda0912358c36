import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { SPACE } from '../constants/layout';

// Focusing a field opens the keyboard, which takes its room a moment later.
const KEYBOARD_OPENS_WITHIN_MS = 1000;

export const ShownErrorsContext = createContext(null);

/** The ref for a view that shows `error`, by which the form finds it. `focusName` is the typed field in it, if any. */
export const useShownError = (error, focusName) => {
    const shown = useContext(ShownErrorsContext);
    const view = useRef(null);
    useEffect(() => {
        if (!error || !shown) return;
        const place = { view: view.current, focusName };
        shown.add(place);
        return () => shown.delete(place);
    }, [error, focusName, shown]);
    return view;
};

const topmostOf = async (places, content) => {
    const measure = (place) =>
        new Promise((resolve) =>
            place.view.measureLayout(content, (_, top, __, height) => resolve({ ...place, top, bottom: top + height })),
        );
    return (await Promise.all([...places].map(measure))).sort((a, b) => a.top - b.top)[0];
};

/**
 * After each refusal, scrolls to the topmost error. One that no field shows becomes the form's own, beside the button.
 * `shown` is the value of ShownErrorsContext, and `scrollProps` are for the ScrollView.
 */
export const useErrorsInView = (form) => {
    const { errors, submitCount } = useFormState({ control: form.control });
    const [shown] = useState(() => new Set());
    const scroll = useRef(null);
    const height = useRef(0);
    const refusedAt = useRef(0);

    const scrollToError = async () => {
        const place = await topmostOf(shown, scroll.current.getInnerViewRef());
        if (!place) return undefined;
        // An error is under its field, which may be taller than the room there is.
        const y = Math.max(0, place.top - SPACE.xl, place.bottom + SPACE.sm - height.current);
        scroll.current?.scrollTo({ y, animated: false });
        return place;
    };

    const onSubmitted = useEffectEvent(async () => {
        const [first] = Object.values(errors);
        if (!first || errors.root) return;
        refusedAt.current = Date.now();
        const place = await scrollToError();
        if (!place) form.setError('root', { message: first.message });
        else if (place.focusName) form.setFocus(place.focusName);
    });
    useEffect(() => {
        onSubmitted();
    }, [submitCount]);

    const onLayout = ({ nativeEvent: { layout } }) => {
        const hasShrunk = layout.height < height.current;
        height.current = layout.height;
        if (hasShrunk && Date.now() - refusedAt.current < KEYBOARD_OPENS_WITHIN_MS) scrollToError();
    };

    return { shown, scrollProps: { ref: scroll, onLayout } };
};
