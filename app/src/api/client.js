import { t } from '../locales';
import { ApiError } from './ApiError';
import { publicRequest } from './http';
import { acceptEnding, currentTokens, keepRenewal, loadSession, signedInAccountId } from './session';

const signedOut = () => new ApiError({ status: 401, code: 'signed_out', message: t('errors.signedOut') });

const renewTokens = async (stale) => {
    // Another browser tab may have renewed them already.
    await loadSession();
    const { refreshToken } = stale;
    if (currentTokens()?.refreshToken !== refreshToken) return;
    try {
        await keepRenewal(stale, await publicRequest({ method: 'post', url: '/auth/refresh', data: { refreshToken } }));
    } catch (error) {
        if (error.code !== 'unauthenticated') throw error;
        await acceptEnding(stale, error);
    }
};

let renewal = null;

const renewOnce = (stale) => (renewal ??= renewTokens(stale).finally(() => (renewal = null)));

const tokensOf = (accountId) => {
    if (!accountId || accountId !== signedInAccountId()) throw signedOut();
    return currentTokens();
};

/** Tokens that are not about to expire, and are not the `refused` ones. */
export const usableTokens = async (accountId, refused) => {
    const tokens = tokensOf(accountId);
    if (tokens.accessToken === refused?.accessToken || Date.now() >= tokens.refreshAt) await renewOnce(tokens);
    return tokensOf(accountId);
};

/** A signed-in call. It is never sent as another account than the one it was made for. */
export const request = async ({ accountId = signedInAccountId(), ...config }) => {
    const sendWith = ({ accessToken }) =>
        publicRequest({ ...config, headers: { ...config.headers, Authorization: `Bearer ${accessToken}` } });
    const tokens = await usableTokens(accountId);
    try {
        return await sendWith(tokens);
    } catch (error) {
        if (error.code !== 'unauthenticated') throw error;
        return sendWith(await usableTokens(accountId, tokens));
    }
};

export const api = {
    get: (url, params) => request({ url, params }),
    post: (url, data = {}) => request({ method: 'post', url, data }),
    put: (url, data) => request({ method: 'put', url, data }),
    patch: (url, data) => request({ method: 'patch', url, data }),
    delete: (url, params) => request({ method: 'delete', url, params }),
};

/** Every item of a list that is short by nature, such as a team's members. */
export const allItemsOf = async (url, params, cursor) => {
    const { items, nextCursor } = await api.get(url, { ...params, limit: 200, cursor });
    return nextCursor ? [...items, ...(await allItemsOf(url, params, nextCursor))] : items;
};
