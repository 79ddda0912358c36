// React Native's Modal as it behaves on iOS: one that opens while another is open or still closing never shows.
import { createElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

const CLOSING_MS = 300;

let busyUntil = 0;

const Modal = (props) => {
    const [isPresented] = useState(() => Platform.OS !== 'ios' || Date.now() >= busyUntil);
    useEffect(() => {
        if (!isPresented) return undefined;
        busyUntil = Infinity;
        return () => {
            busyUntil = Date.now() + CLOSING_MS;
        };
    }, [isPresented]);
    return isPresented && createElement('Modal', props);
};

export default Modal;
