import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser on PATH, or undefined, which makes Playwright use its own. */
export const chromiumOnPath = () =>
    process.env.PATH.split(delimiter)
        .flatMap((folder) => NAMES.map((name) => join(folder, name)))
        .find(existsSync);
