import { aboutFile } from '../../domain/imports/limits.js';
import { Refusal } from '../errors.js';
import { MINUTE, SECOND } from '../time.js';

const WORKER = {
    filename: new URL('reading/readFile.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5 * SECOND,
    resourceLimits: { maxOldGenerationSizeMb: 96, maxYoungGenerationSizeMb: 8 },
};

const PATIENCE = MINUTE;
const TOO_HEAVY = 'Il file è troppo complesso da leggere: dividilo in più parti';

/** Reads one file at a time on a thread of its own, which starts with the first file and ends when idle. */
export function createReader() {
    let pool;
    let turn = Promise.resolve();

    async function run(task, cancellation) {
        pool ??= import('piscina').then(({ Piscina }) => new Piscina(WORKER).on('error', () => {}));
        const timer = setTimeout(() => cancellation.abort(), PATIENCE);
        // A small buffer shares its memory with others, and is copied.
        const transferList = task.bytes.length > Buffer.poolSize ? [task.bytes.buffer] : [];
        try {
            return await (await pool).run(task, { signal: cancellation.signal, transferList });
        } catch (error) {
            if (cancellation.signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY') return { refusal: TOO_HEAVY };
            throw error;
        } finally {
            clearTimeout(timer);
        }
    }

    return {
        /** The reading stops if the caller of `reply` hangs up. */
        async read(task, reply) {
            const cancellation = new AbortController();
            reply.raw.once('close', () => cancellation.abort());
            const reading = turn.then(() => run(task, cancellation));
            turn = reading.then(
                () => {},
                () => {},
            );
            const { refusal, ...findings } = await reading;
            if (refusal) throw new Refusal('invalid', { message: aboutFile(task.name, refusal) });
            return findings;
        },
        close: async () => (await pool)?.destroy(),
    };
}
