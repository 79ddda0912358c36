import { createRequire } from 'node:module';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const APP = join(ROOT, 'app');

/** The arguments of `spawn` that run Expo's command line in the app's folder, without its online services. */
export const expoCommand = (args, env) => [
    process.execPath,
    [createRequire(join(APP, 'package.json')).resolve('expo/bin/cli'), ...args],
    { cwd: APP, stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } },
];

/** Offline only if the user says so: Expo Go on an iPhone opens a project only when the command line is signed in. */
export const expoGoCommand = (serverUrl, args) =>
    expoCommand(['start', '--go', ...args], { EXPO_PUBLIC_API_URL: serverUrl, EXPO_OFFLINE: process.env.EXPO_OFFLINE });
