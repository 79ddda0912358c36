import { createEmitter } from '../utils/emitter';
import { api } from './client';
import { fromThisDevice } from './deviceTokens';
import { publicRequest } from './http';
import { currentTokens, endSession, keepTokens } from './session';
import { endOnServer } from './signOuts';

const post = async (url, data) => publicRequest({ method: 'post', url, data: await fromThisDevice(data) });

const enter = async (url, data) => {
    const answer = await post(url, data);
    await keepTokens(answer);
    return answer;
};

let unansweredSignUp = null;

/** If the address is taken by this device's own earlier try, whose reply was lost, that account is signed in to. */
export const signUp = (account) =>
    enter('/auth/signup', account).catch((error) => {
        if (error.isRetryable) unansweredSignUp = account.email;
        if (error.code !== 'email_taken' || unansweredSignUp !== account.email) throw error;
        return signIn(account).then(
            () => api.patch('/me', { displayName: account.displayName }),
            () => Promise.reject(error),
        );
    });

export const signIn = (credentials) => enter('/auth/login', credentials);

const mailings = createEmitter();
let latest = null;

/** How the latest request for a code went: `{ email }`, with `whyUnsent` if it was refused. */
export const latestMailing = () => latest;

export const onMailing = mailings.subscribe;

const noteMailing = (mailing) => {
    latest = mailing;
    mailings.emit();
};

export const mailCodeTo = async (email) => {
    try {
        await post('/auth/code/request', { email });
        noteMailing({ email });
    } catch (error) {
        noteMailing({ email, whyUnsent: error.message });
        throw error;
    }
};

/** For when the code's form comes next either way: it shows a refusal, and an earlier code may still be good. */
export const tryMailingCodeTo = (email) => mailCodeTo(email).catch(() => {});

// Unless told otherwise, the server then answers `no_account` or `password_needed`, and the code stays good.
const ASK_FIRST = { createAccount: false, clearPassword: false };

export const signInByCode = (proof) => enter('/auth/code/verify', { ...ASK_FIRST, ...proof });

/** Sent as the signed-in account, so that the server keeps its password. */
export const proveMailbox = async (emailAndCode) =>
    api.post('/auth/code/verify', await fromThisDevice({ ...ASK_FIRST, ...emailAndCode }));

export const signOut = async () => {
    const tokens = currentTokens();
    if (tokens) await endOnServer(tokens.refreshToken);
    await endSession();
};
