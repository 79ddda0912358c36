// Builds the web app into app/dist when its sources have changed.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { APP, expoCommand } from './expo.js';
import { whenChanged } from './stamp.js';

const APP_FILES = ['src', 'assets', 'App.js', 'index.js', 'app.json', 'babel.config.js', 'metro.config.js'];
const SOURCES = [...APP_FILES.map((name) => `app/${name}`), 'domain', 'package-lock.json', 'scripts/build.js'];
const DIST = join(APP, 'dist');

// Done once here, so that the server never spends a request's time on it.
const compressBundles = () => {
    for (const name of readdirSync(DIST, { recursive: true }).filter((file) => /\.(js|ttf)$/.test(file))) {
        const content = readFileSync(join(DIST, name));
        writeFileSync(join(DIST, `${name}.gz`), gzipSync(content, { level: 9 }));
        writeFileSync(
            join(DIST, `${name}.br`),
            brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
        );
    }
};

whenChanged(SOURCES, 'app/dist/.built', () => {
    console.error('Building the web app…');
    const [command, args, options] = expoCommand(['export', '--platform', 'web']);
    // Standard output stays clean, because `npm pack` prints its result there.
    execFileSync(command, args, { ...options, stdio: ['ignore', 2, 2] });
    compressBundles();
});
