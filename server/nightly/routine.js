import { Cron } from 'croner';
import { removeExpiredCodes } from '../auth/codes.js';
import { removeLapsedAttempts } from '../auth/rateLimits.js';
import { removeIdleSessions } from '../auth/sessions.js';
import { command, manyRows, oneRow, updateById } from '../db/queries.js';
import { findProject, lockProject } from '../projects/queries.js';
import { settleProject } from '../projects/settle.js';
import { DAY, later } from '../time.js';

const SCHEDULE = ['0 6 * * *', { timezone: 'Europe/Rome' }];
// Small enough that requests are answered between one commit and the next.
const PROJECTS_PER_COMMIT = 20;

const unarchivedAfter = manyRows((db, { afterId }) =>
    db
        .selectFrom('projects')
        .select('id')
        .where('archived', '=', 0)
        .where('id', '>', afterId)
        .orderBy('id')
        .limit(PROJECTS_PER_COMMIT),
);

const findRun = oneRow((db, { id }) => db.selectFrom('nightlyRuns').selectAll().where('id', '=', id));
const updateRun = updateById('nightlyRuns');
const addRun = command((db, run) =>
    db
        .insertInto('nightlyRuns')
        .values(run)
        .onConflict((clash) => clash.doNothing()),
);

/** The latest 06:00 in Rome that is not after `now`, which names a night's run. */
function nightOf(now) {
    const candidates = new Cron(...SCHEDULE).nextRuns(3, new Date(later(now, -2 * DAY)));
    return candidates.map((date) => date.toISOString()).findLast((instant) => instant <= now);
}

async function evaluateProject(context, id) {
    await lockProject(context.db, { id });
    const project = await findProject(context.db, id);
    if (project) await settleProject(context.with({ team: { id: project.teamId }, project }));
}

export function createNightly({ db, write, clock, mailer, log }) {
    let running = Promise.resolve();
    let timer;
    let isClosing = false;

    async function evaluateAll() {
        let failed = 0;
        let batch = await unarchivedAfter(db, { afterId: '' });
        while (batch.length > 0 && !isClosing) {
            const evaluations = batch.map(({ id }) =>
                write((context) => evaluateProject(context, id)).catch((error) => {
                    failed += 1;
                    log.error({ err: error, projectId: id }, 'A project could not be evaluated');
                }),
            );
            await Promise.all(evaluations);
            batch = await unarchivedAfter(db, { afterId: batch.at(-1).id });
        }
        return failed;
    }

    async function runOnce() {
        const startedAt = clock().toISOString();
        const id = nightOf(startedAt);
        await write((context) => addRun(context.db, { id, startedAt }));
        const failed = await evaluateAll();
        await mailer.removeOldMail(startedAt);
        await write(async (context) => {
            await removeExpiredCodes(context);
            await removeLapsedAttempts(context);
            await removeIdleSessions(context);
            // A run that was cut short or left a project out is made again at the next start.
            if (!isClosing && failed === 0) await updateRun(context.db, { id, finishedAt: context.now });
        });
    }

    function run() {
        running = running.then(runOnce).catch((error) => log.error({ err: error }, 'The nightly run failed'));
        return running;
    }

    async function runIfDue() {
        const lastNight = await findRun(db, { id: nightOf(clock().toISOString()) });
        if (!lastNight?.finishedAt) await run();
    }

    return {
        run,
        async start() {
            await runIfDue();
            timer = new Cron(SCHEDULE[0], { ...SCHEDULE[1], unref: true, catch: true }, runIfDue);
        },
        close() {
            isClosing = true;
            timer?.stop();
            return running;
        },
    };
}
