import * as SecureStore from 'expo-secure-store';

const KEY = 'session.tokens';

export const readTokens = async () => JSON.parse(await SecureStore.getItemAsync(KEY));

export const writeTokens = (tokens) =>
    tokens ? SecureStore.setItemAsync(KEY, JSON.stringify(tokens)) : SecureStore.deleteItemAsync(KEY);
