import { useEffect, useSyncExternalStore } from 'react';
import { keepText, readKeptText } from '../device/keptFiles';
import { onDiscardOfPrivateFiles } from '../device/privateFiles';
import { t } from '../locales';
import { createEmitter } from '../utils/emitter';
import { useAccountId } from './useAccountId';
import { useFeedback } from './useFeedback';

// What was kept in another format is not read.
const FORMAT = 1;

const values = new Map();
const changes = createEmitter();

const hold = (key, value) => {
    values.set(key, value);
    changes.emit();
};

const load = async (key) => {
    const value = await readKeptText(key)
        .then(JSON.parse)
        .catch(() => null);
    if (!values.has(key)) hold(key, value);
};

onDiscardOfPrivateFiles(() => [...values.keys()].forEach((key) => hold(key, null)));

/**
 * `[value, change]` for something that the device keeps while the account is signed in. The value is undefined until
 * it has been read, and null if there is none. `change` takes a function of the latest value.
 */
export const useKeptValue = (name) => {
    const key = `${name}.${useAccountId()}.${FORMAT}.json`;
    const { toast } = useFeedback();
    useEffect(() => {
        if (!values.has(key)) load(key);
    }, [key]);
    const change = (next) => {
        hold(key, next(values.get(key)));
        return keepText(key, JSON.stringify(values.get(key))).catch(() => toast(t('imports.notKept')));
    };
    return [useSyncExternalStore(changes.subscribe, () => values.get(key)), change];
};
