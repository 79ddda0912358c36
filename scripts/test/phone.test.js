import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, readFile, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { temporaryDir } from '../../server/test/support/harness.js';
import { APP, expoCommand, expoGoCommand, ROOT } from '../expo.js';

test('builds never use Expo’s services, and Expo Go does unless the user says otherwise', () => {
    const offlineFlagOf = ([, , { env }]) => env.EXPO_OFFLINE;
    delete process.env.EXPO_OFFLINE;
    assert.equal(offlineFlagOf(expoCommand(['export'])), '1');
    assert.equal(offlineFlagOf(expoGoCommand('http://localhost:3000', [])), undefined);
    process.env.EXPO_OFFLINE = '1';
    assert.equal(offlineFlagOf(expoGoCommand('http://localhost:3000', [])), '1');
});

test('the generated iOS project starts from a scene and is Italian', async (t) => {
    const copy = await temporaryDir();
    t.after(() => rm(copy, { recursive: true }));
    for (const name of ['app.json', 'package.json', 'assets']) {
        await cp(join(APP, name), join(copy, name), { recursive: true });
    }
    await symlink(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
    const [command, args, options] = expoCommand(['prebuild', '--no-install', '--platform', 'ios'], { CI: '1' });
    execFileSync(command, args, { ...options, cwd: copy, stdio: 'pipe' });

    const read = (name) => readFile(join(copy, 'ios/CruscottoSerramenti', name), 'utf8');
    const plist = (await read('Info.plist')).replace(/\s/g, '');
    assert.match(plist, /UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate</);
    assert.match(await read('AppDelegate.swift'), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
    assert.match(plist, /CFBundleDevelopmentRegion<\/key><string>it</);
    assert.match(plist, /CFBundleLocalizations<\/key><array><string>it<\/string><\/array>/);
    assert.doesNotMatch(plist, /UsageDescription<\/key><string>Allow/, 'a library’s English permission text');
});
