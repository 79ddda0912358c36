import { setTimeout as pause } from 'node:timers/promises';
import { Cron } from 'croner';
import { removeExpiredCodes } from '../auth/codes.js';
import { removeLapsedAttempts } from '../auth/rateLimits.js';
import { removeIdleSessions } from '../auth/sessions.js';
import { removeExpired, storedSnapshots } from '../backup/folder.js';
import { everySubject, takeSnapshot } from '../backup/take.js';
import { manyRows } from '../db/queries.js';
import { evaluateProject } from '../projects/settle.js';
import { DAY, later, SECOND } from '../time.js';
import { addRun, findRun, provenTimes, removeFutureRuns, updateRun } from './runs.js';

const SCHEDULE = ['0 6 * * *', { timezone: 'Europe/Rome' }];
// Small enough that requests are answered between one commit and the next.
const PROJECTS_PER_COMMIT = 20;
const ASK_AGAIN_AFTER = SECOND / 2;
const REMOVERS = [removeExpiredCodes, removeLapsedAttempts, removeIdleSessions];

const unarchivedAfter = manyRows((db, { afterId }) =>
    db
        .selectFrom('projects')
        .select('id')
        .where('archived', '=', 0)
        .where('teamId', 'not in', db.selectFrom('teams').select('id').where('deletedAt', 'is not', null))
        .where('id', '>', afterId)
        .orderBy('id')
        .limit(PROJECTS_PER_COMMIT),
);

/** The latest 06:00 in Rome that is not after `now`, which names a night's run. */
function nightOf(now) {
    const candidates = new Cron(...SCHEDULE).nextRuns(3, new Date(later(now, -2 * DAY)));
    return candidates.map((date) => date.toISOString()).findLast((instant) => instant <= now);
}

export function createNightly(services) {
    const { database, db, write, settings, clock, mailer, eraser, log } = services;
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

    /** A team that has had its snapshot since `night` began is left out, so a repeated run adds only what is missing. */
    async function snapshotAll(night) {
        // One dated in the future, by a clock that was wrong, does not count.
        const isRecent = ({ takenAt }) => takenAt >= night && takenAt <= clock().toISOString();
        const recent = (await storedSnapshots(settings.dataDir)).filter(isRecent);
        const done = new Set(recent.map(({ subject }) => subject));
        let failed = 0;
        for (const subject of await everySubject(db)) {
            if (isClosing || done.has(subject)) continue;
            await takeSnapshot(services, subject).catch((error) => {
                failed += 1;
                log.error({ err: error, subject }, 'A snapshot could not be made');
            });
        }
        return failed;
    }

    async function removeLapsedRows(context) {
        const { provenNow } = await provenTimes(context.db, context.now);
        if (!provenNow) return;
        for (const remove of REMOVERS) await remove({ ...context, now: provenNow });
    }

    /** The work that one server does for all. */
    async function runShared(isForced) {
        await write(removeFutureRuns);
        const startedAt = clock().toISOString();
        const id = nightOf(startedAt);
        if (!isForced && (await findRun(db, { id }))?.finishedAt) return;
        await write((context) => addRun(context.db, { id, startedAt }));
        const isEvaluated = (await evaluateAll()) === 0;
        const isBackedUp = (await snapshotAll(id)) === 0 && !isClosing;
        await write(async (context) => {
            if (isBackedUp) await updateRun(context.db, { id, backedUp: 1 });
            // A run that was cut short or left something out is made again at the next start.
            if (isBackedUp && isEvaluated) await updateRun(context.db, { id, finishedAt: context.now });
            await removeLapsedRows(context);
        });
    }

    // The other servers wait their turn, so that one takes over if the first dies.
    async function runInTurn(isForced) {
        while (!isClosing && !(await database.claimNight(() => runShared(isForced)))) await pause(ASK_AGAIN_AFTER);
    }

    /** Each server does this for its own data folder, also after a failed run: the disk may be full. */
    async function tidyFolder() {
        const now = clock().toISOString();
        const { expiredBefore } = await provenTimes(db, now);
        if (expiredBefore) await removeExpired(settings.dataDir, { expiredBefore, now, live: await everySubject(db) });
        await eraser.run();
        await mailer.removeOldMail(now);
    }

    function run(isForced) {
        const onFault = (error) => log.error({ err: error }, 'The nightly run failed');
        running = running.then(() => runInTurn(isForced).catch(onFault).then(tidyFolder).catch(onFault));
        return running;
    }

    return {
        run: () => run(true),
        /** A missed night is made up in the background, so that the server listens at once. */
        start() {
            run(false);
            timer = new Cron(SCHEDULE[0], { ...SCHEDULE[1], unref: true, catch: true }, () => run(false));
        },
        idle: () => running,
        close() {
            isClosing = true;
            timer?.stop();
            eraser.stop();
            return running;
        },
    };
}
