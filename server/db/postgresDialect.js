import { Socket } from 'node:net';
import { PostgresDialect } from 'kysely';
import { knownStatements } from './queries.js';

/**
 * Planning and round trips are most of what a save costs here. So a known statement is prepared once on each
 * connection, and in a transaction a command is sent without waiting: its failure is thrown by the next statement that
 * is waited for, which at the latest is the commit.
 */
function pipelined(client) {
    const unanswered = [];
    let isInTransaction = false;
    return {
        async query(text, values) {
            const { name, isCommand } = knownStatements.get(text) ?? {};
            const answer = client.query({ name, text, values });
            isInTransaction ||= text === 'begin';
            if (isInTransaction && isCommand) {
                unanswered.push(answer);
                answer.catch(() => {});
                return {};
            }
            const earlier = unanswered.splice(0);
            // What is being undone may well have failed.
            return text.startsWith('rollback') ? answer : (await Promise.all([...earlier, answer])).at(-1);
        },
        release: (isBroken) => client.release(isBroken),
    };
}

/** Sends the statements of one tick with one system call. */
class GatheringSocket extends Socket {
    write(...given) {
        this.cork();
        process.nextTick(() => this.uncork());
        return super.write(...given);
    }
}

export const PIPELINING = { pipeline: true, stream: () => new GatheringSocket() };

/** `pool` must have the options `PIPELINING`. */
export const postgresDialect = (pool) =>
    new PostgresDialect({ pool: { connect: () => pool.connect().then(pipelined), end: () => pool.end() } });
