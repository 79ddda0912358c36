import * as SecureStore from 'expo-secure-store';

// By default a locked iPhone refuses its items, and a backup copies them to the next phone, where one sign-in in two
// places would end both.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS Keychain keeps its items when the app is removed, and does not report a deletion that fails. */
export const MAY_HOLD_LEFTOVERS = true;

export const readSecret = async (key) => JSON.parse(await SecureStore.getItemAsync(key));

export const writeSecret = (key, value) =>
    value ? SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS) : SecureStore.deleteItemAsync(key);
