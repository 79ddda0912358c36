// `{ accountId, email, ending }` of the latest sign-in on this install. Unlike the tokens, it goes with the app.
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session.last';

export const readLastSignIn = async () => JSON.parse(await AsyncStorage.getItem(KEY));

export const writeLastSignIn = (signIn) => AsyncStorage.setItem(KEY, JSON.stringify(signIn));

/** Release 1.0.0 kept no such record. There, an account's offline copy shows that it is signed in. */
export const wasSignedInBeforeUpgrade = async (accountId) =>
    (await AsyncStorage.getAllKeys()).includes(`cache.${accountId}`);
