// The whole app's start-up and sign-out on each phone platform, against the real server.
import { killApp, launchApp, setAirplaneMode } from './support/phone';

const SLOW_MS = 120_000;

const launchSignedIn = () => launchApp(() => require('./support/firm').signUpSomeone());

test(
    'a sign-out in airplane mode outlives a killed app, and takes the push token with it',
    async () => {
        const app = await launchSignedIn();
        await require('../src/api/account').reviseMe({ pushToken: 'ExponentPushToken[phone]' });
        await app.press('Impostazioni');
        setAirplaneMode(true);
        await require('../src/api/auth').signOut();
        await app.see('Password dimenticata?');
        await killApp();

        const restarted = await launchApp();
        await restarted.see(/^Offline/);
        const { keychain } = require('expo-secure-store');
        expect(keychain.has('signOuts.owed')).toBe(true);
        setAirplaneMode(false);
        await restarted.until(() => expect(keychain.has('signOuts.owed')).toBe(false));
        await require('../src/api/auth').signIn(app.prepared);
        expect((await require('../src/api/account').readMyData()).signIns).toMatchObject([{ pushToken: null }]);
    },
    SLOW_MS,
);

test(
    'an app started before the secure store opens says so, and is signed in once it comes to the front',
    async () => {
        await (await launchSignedIn()).see('I tuoi team');
        await killApp();
        const { keychain } = require('expo-secure-store');
        keychain.failing = ['read'];
        const app = await launchApp();
        await app.see(/non riesce più a leggere l’accesso/);

        keychain.failing = [];
        const listeners = require('react-native').AppState.addEventListener.mock.calls;
        for (const [event, listener] of listeners) if (event === 'change') listener('active');
        await app.see('I tuoi team');
    },
    SLOW_MS,
);
