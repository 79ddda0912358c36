// The sign-in's tokens through restarts, reinstalls and a secure store that fails, against the real server.
import { answer, network, timeOut } from './support/network';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native/pure';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { MAX_DEVICE_TOKENS } from '../../domain/schemas/account';

const { keychain, afterRestoreOnAnotherPhone, afterUninstall, resetKeychain } = jest.requireMock('expo-secure-store');

const OUTSIDE_THE_APP = ['axios', 'expo-secure-store', '@react-native-async-storage/async-storage', 'react-native'].map(
    (name) => [name, require(name)],
);

let app;
let account;
let stopSending;

const stopApp = () => {
    stopSending?.();
    app?.noteServerAnswered();
};

/** Loads the app's API modules afresh, so that only what they stored is left. */
const restartApp = async () => {
    stopApp();
    jest.resetModules();
    for (const [name, module] of OUTSIDE_THE_APP) jest.setMock(name, module);
    app = {
        ...require('../src/api/auth'),
        ...require('../src/api/client'),
        ...require('../src/api/connection'),
        ...require('../src/api/session'),
        ...require('./support/firm'),
    };
    await app.loadSession();
    stopSending = require('../src/api/signOuts').keepSendingSignOuts();
};

const readMeAfterRefresh = () => {
    app.currentTokens().refreshAt = Date.now();
    return app.api.get('/me');
};

const statusWith = ({ accessToken }) =>
    require('axios')
        .get(`${process.env.EXPO_PUBLIC_API_URL}/me`, {
            headers: { Authorization: `Bearer ${accessToken}` },
            validateStatus: null,
        })
        .then(({ status }) => status);

const expectEndedOnServer = (tokens) =>
    waitFor(async () => expect([await statusWith(tokens), keychain.has('signOuts.owed')]).toEqual([401, false]), {
        timeout: 20_000,
    });

const sentTo = (url) => network.sent.filter((sent) => sent.url === url).map(({ data }) => JSON.parse(data ?? null));

beforeEach(async () => {
    resetKeychain();
    await AsyncStorage.clear();
    await restartApp();
    account = await app.signUpSomeone();
});
afterEach(stopApp);

test('tokens live in the secure store alone, through a restart and until sign-out', async () => {
    const tokens = app.currentTokens();
    await restartApp();
    expect(app.currentTokens()).toEqual(tokens);
    const ordinary = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    for (const secret of [tokens.accessToken, tokens.refreshToken]) expect(ordinary).not.toContain(secret);

    await app.signOut();
    await expectEndedOnServer(tokens);
    expect([...keychain.keys()]).toEqual(['device.tokens']);
});

test('a refresh whose reply was lost is sent again after a restart', async () => {
    network.intercept = (_, deliver) => deliver().then(timeOut);
    await expect(readMeAfterRefresh()).rejects.toMatchObject({ isRetryable: true });
    network.intercept = null;
    await restartApp();
    expect((await readMeAfterRefresh()).email).toBe(account.email);
    const [lost, repeated] = sentTo('/auth/refresh');
    expect(repeated).toEqual(lost);
});

test('renewed tokens that cannot be stored are never used, and the sign-in lasts', async () => {
    keychain.failing = ['write'];
    await expect(readMeAfterRefresh()).rejects.toMatchObject({
        isRetryable: true,
        message: expect.stringMatching(/salvare l’accesso/),
    });
    expect(sentTo('/me')).toEqual([]);
    keychain.failing = [];
    expect((await readMeAfterRefresh()).email).toBe(account.email);
});

test('a locked phone starts signed in, and renews its tokens', async () => {
    keychain.isLocked = true;
    await restartApp();
    expect((await readMeAfterRefresh()).email).toBe(account.email);
});

test.each([
    ['cannot be read', () => (keychain.failing = ['read'])],
    ['has lost its key', () => keychain.clear()],
])('a secure store that %s does not end a sign-in that is in use', async (_, fail) => {
    fail();
    await readMeAfterRefresh();
    keychain.failing = [];
    await restartApp();
    expect(app.signedInAccountId()).toBe(account.accountId);
});

test('ordinary storage that cannot be read is not taken for a reinstall', async () => {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));
    await restartApp();
    expect((await readMeAfterRefresh()).email).toBe(account.email);
});

test('a reinstalled app starts signed out, and ends the sign-in that the Keychain kept', async () => {
    const tokens = app.currentTokens();
    afterUninstall();
    await AsyncStorage.clear();
    await restartApp();
    expect([app.signedInAccountId(), app.lastSignIn(), keychain.has('session.tokens')]).toEqual([null, null, false]);
    if (Platform.OS === 'ios') await expectEndedOnServer(tokens);
});

test('an upgrade from 1.0.0 stays signed in', async () => {
    resetKeychain();
    await SecureStore.setItemAsync('session.tokens', JSON.stringify(app.currentTokens()));
    await AsyncStorage.clear();
    await AsyncStorage.setItem(`cache.${account.accountId}`, '{}');
    await restartApp();
    await AsyncStorage.removeItem(`cache.${account.accountId}`);
    await restartApp();
    expect((await readMeAfterRefresh()).email).toBe(account.email);
});

test('a backup restored on another phone does not take the first one’s sign-in', async () => {
    const tokens = app.currentTokens();
    afterRestoreOnAnotherPhone();
    await restartApp();
    expect([app.signedInAccountId(), await statusWith(tokens)]).toEqual([null, 200]);
    expect(app.lastSignIn()).toEqual({ accountId: account.accountId, email: account.email });
});

test('tokens that could not be deleted do not undo a sign-out', async () => {
    keychain.failing = ['write', 'delete'];
    network.intercept = timeOut;
    const tokens = app.currentTokens();
    await app.signOut();
    await waitFor(() => expect(app.currentTrouble()).toBe('offline'));
    keychain.failing = [];
    network.intercept = null;
    await restartApp();
    expect(app.signedInAccountId()).toBeNull();
    await expectEndedOnServer(tokens);
});

test.each([
    ['without signal', timeOut],
    ['while the server cannot save', () => answer(507, 'storage_full')],
])('a sign-out %s reaches the server after a restart, and spares the next sign-in', async (_, fail) => {
    const tokens = app.currentTokens();
    network.intercept = ({ url }, deliver) => (url === '/auth/logout' ? fail() : deliver());
    await app.signOut();
    await app.signIn(account);
    expect(await statusWith(tokens)).toBe(200);

    network.intercept = null;
    await restartApp();
    await expectEndedOnServer(tokens);
    expect(await statusWith(app.currentTokens())).toBe(200);
});

test('why the server ended a sign-in outlives a restart, and a deleted account leaves no address', async () => {
    await app.api.delete('/me');
    await expect(app.api.get('/me')).rejects.toMatchObject({ status: 401 });
    await restartApp();
    expect(app.lastSignIn()).toEqual({
        accountId: account.accountId,
        ending: { reason: 'accountDeleted', message: 'L’account è stato eliminato.' },
    });
});

test('a shared phone shows one device token for each of its latest accounts', async () => {
    const shown = async () => {
        await app.mailCodeTo(account.email);
        return sentTo('/auth/code/request').at(-1).deviceTokens;
    };
    await app.signIn(account);
    await readMeAfterRefresh();
    const first = await shown();
    expect(first).toHaveLength(1);

    for (let added = 0; added < MAX_DEVICE_TOKENS; added++) await app.signUpSomeone();
    expect(new Set([...first, ...(await shown())]).size).toBe(1 + MAX_DEVICE_TOKENS);
});
