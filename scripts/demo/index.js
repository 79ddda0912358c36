import { addDays, romeDateAt } from '../../domain/dates.js';
import { buildServer } from '../../server/app.js';
import { readSettings } from '../../server/settings.js';
import { openFirm } from './firm.js';
import { JOBS } from './jobs.js';
import { stepsOf } from './steps.js';

const MINUTES_BETWEEN_STEPS = 23;

/**
 * The demo's server, not yet listening. Its months of history go through the real routes while its clock is set back,
 * so the activity and the alerts carry believable times. It takes no setting from the environment.
 */
export async function buildDemo({ dataDir, clock = () => new Date() }) {
    const today = romeDateAt(clock());
    const steps = JOBS.flatMap((job) => stepsOf(job, today)).sort((a, b) => a.date.localeCompare(b.date));

    let past = new Date(`${addDays(steps[0].date, -1)}T09:00:00Z`);
    const settings = readSettings({ DATA_DIR: dataDir, RATE_LIMIT: 'off', LOG_LEVEL: 'error' });
    const server = await buildServer({ settings, clock: () => past ?? clock() });
    const firm = await openFirm(server, dataDir);

    for (const { date, take } of steps) {
        const afternoon = Date.parse(`${date}T14:00:00Z`);
        past = new Date(Math.max(afternoon, past.getTime()) + MINUTES_BETWEEN_STEPS * 60_000);
        await take(firm);
    }
    past = null;
    await server.runNightly();
    return server;
}
