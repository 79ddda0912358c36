import { api, usableTokens } from './client';
import { currentTokens, noteAddress, signedInAccountId } from './session';

const withAddressNoted = async (me) => {
    await noteAddress(me);
    return me;
};

export const readMe = () => api.get('/me').then(withAddressNoted);

export const correctAddress = (address) => api.put('/me/email', address).then(withAddressNoted);

export const reviseMe = (changes) => api.patch('/me', changes);

export const setPassword = async (passwords) => {
    await api.put('/me/password', passwords);
    // A new password makes every device a stranger, until a refresh brings it a new device token.
    usableTokens(signedInAccountId(), currentTokens()).catch(() => {});
};

export const readMyData = () => api.get('/me/data');

export const removeMe = () => api.delete('/me');
