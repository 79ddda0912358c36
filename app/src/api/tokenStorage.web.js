const KEY = 'session.tokens';

export const readTokens = async () => JSON.parse(localStorage.getItem(KEY));

export const writeTokens = async (tokens) =>
    tokens ? localStorage.setItem(KEY, JSON.stringify(tokens)) : localStorage.removeItem(KEY);
