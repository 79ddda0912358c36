import { onlineManager } from '@tanstack/react-query';
import { api } from './client';
import { publicRequest } from './http';
import { currentTokens, endSession, keepTokens } from './session';

const post = (url, data) => publicRequest({ method: 'post', url, data });

const enter = async (url, data) => {
    const answer = await post(url, data);
    await keepTokens(answer);
    return answer;
};

let unansweredSignUp = null;

/** If the address is taken by this device's own earlier try, whose reply was lost, that account is signed in to. */
export const signUp = (account) =>
    enter('/auth/signup', account).catch((error) => {
        if (error.isPassing) unansweredSignUp = account.email;
        if (error.code !== 'email_taken' || unansweredSignUp !== account.email) throw error;
        return signIn(account).then(
            () => api.patch('/me', { displayName: account.displayName }),
            () => Promise.reject(error),
        );
    });

export const signIn = (credentials) => enter('/auth/login', credentials);

export const mailCodeTo = (email) => post('/auth/code/request', { email });

export const signInByCode = (emailAndCode) => enter('/auth/code/verify', emailAndCode);

/** Sent as the signed-in account, so that the server keeps its password. */
export const proveMailbox = (emailAndCode) => api.post('/auth/code/verify', emailAndCode);

const backOnline = () =>
    new Promise((resolve) => {
        const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && resolve(unsubscribe()));
    });

// The device's push token belongs to the sign-in, so the server must hear of its end, however late.
const endOnServer = (refreshToken) =>
    post('/auth/logout', { refreshToken }).catch(
        ({ status }) => status === 0 && backOnline().then(() => endOnServer(refreshToken)),
    );

/** The device is signed out at once, even without signal. */
export const signOut = async () => {
    const { refreshToken } = currentTokens();
    await endSession();
    endOnServer(refreshToken);
};
