import { nextTurn } from '../time.js';

const MAX_BATCH = 64;

/**
 * Gives `transact(work)`, which commits the writes that arrive together with one fsync. Each runs in its own savepoint,
 * so one that throws leaves no trace, and none is settled before the commit. `work` may await only queries.
 */
export function groupCommit(db, sqlite) {
    const [begin, undo, release] = ['savepoint', 'rollback to', 'release'].map((verb) => sqlite.prepare(`${verb} job`));
    const queue = [];
    let draining = null;

    async function attempt(transaction, job) {
        begin.run();
        try {
            const result = await job.work(transaction);
            release.run();
            return () => job.resolve(result);
        } catch (error) {
            if (!sqlite.inTransaction) throw error;
            undo.run();
            release.run();
            return () => job.reject(error);
        }
    }

    async function commit(batch) {
        const outcomes = [];
        try {
            await db.transaction().execute(async (transaction) => {
                for (const job of batch) outcomes.push(await attempt(transaction, job));
            });
            outcomes.forEach((settle) => settle());
        } catch (error) {
            batch.forEach((job) => job.reject(error));
        }
    }

    async function drain() {
        while (queue.length > 0) {
            await nextTurn();
            await commit(queue.splice(0, MAX_BATCH));
        }
        draining = null;
    }

    return {
        transact: (work) =>
            new Promise((resolve, reject) => {
                queue.push({ work, resolve, reject });
                draining ??= drain();
            }),
        drained: () => draining,
    };
}
