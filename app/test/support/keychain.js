// expo-secure-store over a map, failing where its Swift and Kotlin modules do.
import { Platform } from 'react-native';

const LONGEST_IOS_VALUE = 2048;

export const WHEN_UNLOCKED = { opensLocked: false, staysHere: false };
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = { opensLocked: true, staysHere: true };

/** `isLocked` is an iPhone's lock screen. `failing` lists what the system refuses: `read`, `write`, `delete`. */
export const keychain = Object.assign(new Map(), { isLocked: false, failing: [] });

const isIos = () => Platform.OS === 'ios';

const keepOnly = (isKept) => keychain.forEach((item, key) => isKept(item) || keychain.delete(key));

export const afterUninstall = () => keepOnly(isIos);

export const afterRestoreOnAnotherPhone = () => keepOnly(({ access }) => isIos() && !access.staysHere);

export const resetKeychain = () => Object.assign(keychain, { isLocked: false, failing: [] }).clear();

const check = (operation, key, access) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
    if (keychain.failing.includes(operation)) throw new Error(`Could not ${operation} the item ${key}`);
    if (isIos() && keychain.isLocked && access?.opensLocked === false) {
        throw new Error('User interaction is not allowed.');
    }
};

export const getItemAsync = async (key) => {
    const { value = null, access } = keychain.get(key) ?? {};
    check('read', key, access);
    return value;
};

export const setItemAsync = async (key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) => {
    // Updating an item changes its value alone.
    const access = keychain.get(key)?.access ?? keychainAccessible;
    check('write', key, access);
    if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
    if (isIos() && value.length > LONGEST_IOS_VALUE) throw new Error('The value is too large.');
    keychain.set(key, { value, access });
};

export const deleteItemAsync = async (key) => {
    try {
        check('delete', key);
        keychain.delete(key);
    } catch (error) {
        // The iOS module does not look at the result of a deletion.
        if (!isIos()) throw error;
    }
};
