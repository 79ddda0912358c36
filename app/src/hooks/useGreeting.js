import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { greetingSet } from '../store/settingsSlice';

/** Signing in replaces the navigator, so the screen that must follow it is opened from the new one. */
export const useGreeting = () => {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const greeting = useSelector((state) => state.settings.greeting);
    useEffect(() => {
        if (!greeting) return;
        navigation.navigate(...greeting);
        dispatch(greetingSet(null));
    }, [greeting, navigation, dispatch]);
};
