// Renders app/assets/mark.svg into the icons and splash images that app.json names. Run it after changing the mark.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumOnPath } from './chromium.js';
import { APP } from './expo.js';

const ASSETS = join(APP, 'assets');

// Top to bottom, because a diagonal gradient makes the PNG several times larger.
const BLUES = 'linear-gradient(#2376D8, #0E509E)';

// `share` is the mark's part of the width. Android may crop an adaptive icon to a circle of 61%.
const PICTURES = {
    icon: { size: 1024, share: 62, background: BLUES },
    favicon: { size: 48, share: 72, background: BLUES, radius: 22 },
    'adaptive-icon': { size: 1024, share: 44 },
    'notification-icon': { size: 96, share: 88 },
    splash: { size: 512, share: 66 },
    'splash-dark': { size: 512, share: 66, color: '#8ABDFB' },
};

const pageOf = ({ share, background = 'none', color = '#FFFFFF', radius = 0 }) => `
    <body style="margin: 0">
        <div style="height: 100vh; display: grid; place-items: center; background: ${background}; border-radius: ${radius}%">
            <div style="width: ${share}%; display: grid; color: ${color}">${readFileSync(join(ASSETS, 'mark.svg'))}</div>
        </div>
    </body>`;

const browser = await chromium.launch({ executablePath: chromiumOnPath() });
for (const [name, picture] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } });
    await page.setContent(pageOf(picture));
    await page.screenshot({ path: join(ASSETS, `${name}.png`), omitBackground: true });
}
await browser.close();
