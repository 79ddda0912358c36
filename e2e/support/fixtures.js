import { test as base, expect } from '@playwright/test';
import { startServer } from '../../server/test/support/harness.js';
import { PASSWORD, succeeded } from '../../server/test/support/people.js';
import { readSettings } from '../../server/settings.js';
import { PHONE, seedDevice } from './device.js';

export { PHONE, TABLET } from './device.js';

export const test = base.extend({
    /** The real server, serving the real web build, on a clock that stands at Monday 1 March 2027 until moved. */
    // eslint-disable-next-line no-empty-pattern
    server: async ({}, use) => {
        const cleanUps = [];
        const { webAppDir } = readSettings({});
        await use(await startServer({ after: (cleanUp) => cleanUps.push(cleanUp) }, { settings: { webAppDir } }));
        for (const cleanUp of cleanUps) await cleanUp();
    },

    /** `openDevice({ as, team, path, ...contextOptions })`: a browser of its own, on the server's day, signed in if asked. */
    openDevice: async ({ browser, server }, use) => {
        const contexts = [];
        const crashes = [];
        await use(async ({ as: person, team, path = '', ...options } = {}) => {
            const baseURL = `${await server.address()}/app/`;
            // Far from Rome, so that a date that passes through the device's time zone shows up as a fault.
            const context = await browser.newContext({
                baseURL,
                viewport: PHONE,
                locale: 'it-IT',
                timezoneId: 'Pacific/Honolulu',
                ...options,
            });
            contexts.push(context);
            context.on('weberror', (event) => crashes.push(event.error().stack));
            await context.clock.setSystemTime(server.now());
            if (person) {
                const signedIn = await server.post('/auth/login', { email: person.email, password: PASSWORD });
                await seedDevice(context, succeeded(signedIn), team?.id);
            }
            const page = await context.newPage();
            await page.goto(path);
            return page;
        });
        for (const context of contexts) await context.close();
        expect(crashes).toEqual([]);
    },
});

export { expect };
