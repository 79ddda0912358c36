// With SCREENSHOT_DIR set, this also saves a picture of every stop.
import { accessFaultsOf, enlargeText, layoutFaultsOf } from './support/audit.js';
import { expect, PHONE, TABLET, test } from './support/fixtures.js';
import { fitterStopsOf, openTourFirm, SIGNED_OUT_STOPS, stopsOf } from './support/tour.js';

const LARGE_TEXT = 1.3;

const savePicture = (page, name) =>
    process.env.SCREENSHOT_DIR && page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${name}.png` });

const settle = async (page) => {
    await expect(page.getByRole('heading').first()).toBeVisible();
    // A long list keeps a placeholder after its last row.
    await expect(page.getByRole('progressbar', { name: 'Caricamento in corso' }).first()).not.toBeInViewport();
    let last;
    const isStill = async () => last === (last = await page.evaluate(() => document.body.innerHTML));
    await expect.poll(isStill, { intervals: [150] }).toBe(true);
};

const visit = async (page, look, [name, path, act]) => {
    await page.goto(path);
    await act?.(page);
    await settle(page);
    await savePicture(page, `${look}/${name}`);
    expect.soft([...(await accessFaultsOf(page)), ...(await layoutFaultsOf(page))], name).toEqual([]);
    await page.evaluate(enlargeText, LARGE_TEXT);
    await savePicture(page, `${look}-large-text/${name}`);
    expect.soft(await layoutFaultsOf(page), `${name}, with large text`).toEqual([]);
};

for (const [device, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
    for (const colorScheme of ['light', 'dark']) {
        test(`every screen on a ${device}, ${colorScheme}: accessible, unclipped and in Italian`, async ({
            server,
            openDevice,
        }) => {
            test.setTimeout(600_000);
            const look = `${device}-${colorScheme}`;
            const firm = await openTourFirm(server);
            const stranger = await openDevice({ viewport, colorScheme });
            for (const stop of SIGNED_OUT_STOPS) await visit(stranger, look, stop);
            const page = await openDevice({ ...firm.dashboard, viewport, colorScheme });
            for (const stop of stopsOf(firm)) await visit(page, look, stop);

            const fitter = await openDevice({ as: firm.member, team: firm.team, viewport, colorScheme });
            for (const stop of fitterStopsOf(firm)) await visit(fitter, look, stop);
        });
    }
}
