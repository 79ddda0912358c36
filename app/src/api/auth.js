import { publicRequest } from './client';
import { currentTokens, endSession, keepTokens } from './session';

const post = (url, data) => publicRequest({ method: 'post', url, data });

export const signUp = async (account) => keepTokens(await post('/auth/signup', account));

export const signIn = async (credentials) => keepTokens(await post('/auth/login', credentials));

export const signOut = async () => {
    const { refreshToken } = currentTokens();
    await endSession();
    // The device is signed out even without signal; the server then lets the sign-in expire.
    post('/auth/logout', { refreshToken }).catch(() => {});
};
