import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pick } from '../../domain/records.js';
import { Refusal } from '../errors.js';
import { MINUTE, SECOND } from '../time.js';
import { LONG_READS } from './reads.js';

const STALLED_AFTER = 30 * SECOND;
const THREAD = {
    filename: new URL('worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    concurrentTasksPerWorker: 8,
    idleTimeout: MINUTE,
    // Otherwise the thread sleeps between tasks, and with it the reads that are under way.
    atomics: 'disabled',
    resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 160 },
};

/** Answers with one of `LONG_READS`: read at one instant, on a thread of its own, no faster than the client takes it. */
export function createLongReads({ settings, database, daysCache }) {
    const lastOfAccount = new Map();
    let thread;

    // One at a time for each account, so that nobody can take all of the thread's places.
    function inTurn(userId, work) {
        const turn = (lastOfAccount.get(userId) ?? Promise.resolve()).then(work);
        const over = turn
            .catch(() => {})
            .then(() => lastOfAccount.get(userId) === over && lastOfAccount.delete(userId));
        lastOfAccount.set(userId, over);
        return turn;
    }

    async function streamed({ caller, reply }, task) {
        thread ??= import('piscina').then(({ Piscina }) => new Piscina({ ...THREAD, workerData: settings }));
        const { readable, writable: output } = new TransformStream();
        const answer = Readable.fromWeb(readable).on('error', () => {});
        const run = async () => answer.destroyed || (await thread).run({ ...task, output }, { transferList: [output] });

        reply.raw.once('close', () => answer.destroy(new Refusal('invalid')));
        inTurn(caller.id, run).catch((error) => answer.destroy(error));
        // Until the first piece, a failure can still be answered as one.
        await once(answer, 'readable');
        reply.raw.setTimeout(STALLED_AFTER, () => reply.raw.destroy());
        return answer;
    }

    return {
        /** A read that `isShort` is done before a thread would have started. No other thread can see a database in memory. */
        async answer(context, name, input, { isShort, type = 'application/json; charset=utf-8' } = {}) {
            const instant = pick(context, ['now', 'today']);
            const whole = async (db) =>
                Readable.from(await buffer(await LONG_READS[name]({ ...instant, db, daysCache }, input)), {
                    objectMode: false,
                });
            const answer = await (isShort || (settings.inMemory && !settings.databaseUrl)
                ? database.readAtOneInstant(whole)
                : streamed(context, { name, instant, input }));
            context.reply.type(type);
            return answer;
        },

        close: async () => (await thread)?.destroy(),
    };
}
