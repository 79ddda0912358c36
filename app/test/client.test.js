import { answer, network, timeOut } from './support/network';
import { onlineManager } from '@tanstack/react-query';
import { api, request } from '../src/api/client';
import { noteServerAnswered } from '../src/api/connection';
import { publicRequest } from '../src/api/http';
import { currentTokens, signedInAccountId } from '../src/api/session';
import { signUpSomeone } from './support/firm';

const refreshCount = () => network.sent.filter(({ url }) => url === '/auth/refresh').length;

const refuseCurrentToken = (otherwise = (_, deliver) => deliver()) => {
    const refused = `Bearer ${currentTokens().accessToken}`;
    let hasRefreshed = false;
    network.intercept = (sent, deliver) => {
        hasRefreshed ||= sent.url === '/auth/refresh';
        const isRefused = !hasRefreshed && sent.headers.Authorization === refused;
        return isRefused ? answer(401, 'unauthenticated') : otherwise(sent, deliver);
    };
};

let account;
beforeEach(async () => {
    account = await signUpSomeone();
});
afterEach(noteServerAnswered);

test('five requests that get 401 together share one refresh, and nobody is signed out', async () => {
    refuseCurrentToken();
    const users = await Promise.all(Array.from({ length: 5 }, () => api.get('/me')));
    expect(users.map((user) => user.email)).toEqual(Array(5).fill(account.email));
    expect(refreshCount()).toBe(1);
});

test('a token about to expire is renewed before it is used', async () => {
    currentTokens().refreshAt = Date.now();
    await api.get('/me');
    expect(network.sent.slice(-2).map(({ url }) => url)).toEqual(['/auth/refresh', '/me']);
});

test('a refresh without an answer keeps the sign-in, and marks the app offline', async () => {
    refuseCurrentToken(timeOut);
    await expect(api.get('/me')).rejects.toMatchObject({ status: 0, isRetryable: true });
    expect([signedInAccountId(), onlineManager.isOnline()]).toEqual([account.accountId, false]);
});

test('a sign-in that the server has ended returns to Sign In', async () => {
    await publicRequest({ method: 'post', url: '/auth/logout', data: { refreshToken: currentTokens().refreshToken } });
    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
    expect([signedInAccountId(), refreshCount()]).toEqual([null, 1]);
});

test('a refusal is final, with the server’s words', async () => {
    network.intercept = () => answer(403, 'forbidden', 'Operazione non consentita');
    await expect(api.get('/me')).rejects.toMatchObject({ message: 'Operazione non consentita', isRetryable: false });
    expect(refreshCount()).toBe(0);
});

test('a Wi-Fi portal’s page is not taken for a successful save', async () => {
    network.intercept = () => ({ status: 200, headers: { 'content-type': 'text/html' }, data: '<h1>Benvenuto</h1>' });
    await expect(api.post('/teams', { name: 'Cantiere Sud' })).rejects.toMatchObject({ status: 0, isRetryable: true });
});

test('a request is never sent as another account', async () => {
    await signUpSomeone();
    network.sent = [];
    await expect(request({ accountId: account.accountId, url: '/me' })).rejects.toMatchObject({ isRetryable: true });
    expect(network.sent).toEqual([]);
});
