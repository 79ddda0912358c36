// Bundles the app for iOS and Android, which catches imports that only the web accepts. The result is thrown away.
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { APP, expoCommand } from './expo.js';

const output = join(APP, '.expo', 'phone-bundles');
// Hermes's compiler is not published for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

execFileSync(
    ...expoCommand(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode]),
);
rmSync(output, { recursive: true });
