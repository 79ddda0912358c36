import { CompiledQuery } from 'kysely';
import { nextTurn } from '../time.js';
import { isDiskFull, isOutOfReach } from './faults.js';
import { known } from './queries.js';

// PostgreSQL slows down for everyone while a transaction has more than 64 savepoints.
const MAX_BATCH = 48;

const BEGIN = known(CompiledQuery.raw('savepoint job'), { isCommand: true });
const [UNDO, RELEASE] = ['rollback to job', 'release job'].map((text) => CompiledQuery.raw(text));

/** Each of these two gives the function that settles its job. */
async function runAlone(transaction, job, atEnd) {
    const result = await job.work(transaction, atEnd);
    return () => job.resolve(result);
}

async function runInSavepoint(transaction, job, endings) {
    await transaction.executeQuery(BEGIN);
    try {
        const own = new Map();
        const settle = await runAlone(transaction, job, (key, work) => own.set(key, work));
        await transaction.executeQuery(RELEASE);
        for (const [key, work] of own) endings.set(key, work);
        return settle;
    } catch (error) {
        // These may have ended the whole transaction.
        if (isDiskFull(error) || isOutOfReach(error)) throw error;
        await transaction.executeQuery(UNDO);
        await transaction.executeQuery(RELEASE);
        return () => job.reject(error);
    }
}

async function commit(db, batch) {
    const outcomes = [];
    try {
        await db.transaction().execute(async (transaction) => {
            if (batch.length === 1) return outcomes.push(await runAlone(transaction, batch[0]));
            const endings = new Map();
            for (const job of batch) outcomes.push(await runInSavepoint(transaction, job, endings));
            for (const work of endings.values()) await work();
        });
        outcomes.forEach((settle) => settle());
    } catch (error) {
        batch.forEach((job) => job.reject(error));
    }
}

/**
 * Gives `transact(work, lane)`. A lane has one transaction at a time, and the writes that wait in it are committed
 * together, with one fsync. One that throws leaves no trace, and none is settled before the commit. `work` may await
 * only queries. In company it also gets `atEnd(key, ending)`: of the endings with one key, the last runs before the commit.
 */
export function groupCommit(db) {
    const lanes = new Map();

    async function drain(lane, queue) {
        while (queue.length > 0) {
            await nextTurn();
            await commit(db, queue.splice(0, MAX_BATCH));
        }
        lanes.delete(lane);
    }

    function enqueue(lane, job) {
        if (lanes.has(lane)) return lanes.get(lane).queue.push(job);
        const queue = [job];
        return lanes.set(lane, { queue, draining: drain(lane, queue) });
    }

    return {
        transact: (work, lane) => new Promise((resolve, reject) => enqueue(lane, { work, resolve, reject })),
        drained: () => Promise.all(Array.from(lanes.values(), ({ draining }) => draining)),
    };
}
