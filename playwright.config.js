import { defineConfig } from '@playwright/test';
import { chromiumOnPath } from './scripts/chromium.js';

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    timeout: 120_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: { actionTimeout: 15_000, launchOptions: { executablePath: chromiumOnPath() } },
});
