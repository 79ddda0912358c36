import { command } from '../db/queries.js';
import { SECOND } from '../time.js';
import { messagesFor } from './recipients.js';
import { sendToRelay } from './sender.js';

const SHUTDOWN_GRACE = 2 * SECOND;

export const forgetPushToken = command((db, { pushToken }) =>
    db.updateTable('sessions').set({ pushToken: null }).where('pushToken', '=', pushToken),
);

/** Pushes new and worsened alerts. Only the server that made the write does it, and the write never waits. */
export function createPush({ db, write, settings, log }) {
    const sending = new Set();
    const shutdown = new AbortController();

    async function push(change) {
        const deadTokens = await sendToRelay({ settings, log, signal: shutdown.signal }, await messagesFor(db, change));
        for (const pushToken of deadTokens) await write((context) => forgetPushToken(context.db, { pushToken }));
    }

    const idle = () => Promise.all(sending);

    return {
        notify(events) {
            if (!settings.pushUrl) return;
            for (const { message } of events.filter((event) => event.message?.raised?.length > 0)) {
                const task = push(message)
                    .catch((error) => log.error({ err: error }, 'An alert could not be pushed'))
                    .finally(() => sending.delete(task));
                sending.add(task);
            }
        },
        idle,
        async close() {
            const patience = setTimeout(() => shutdown.abort(), SHUTDOWN_GRACE);
            await idle();
            clearTimeout(patience);
        },
    };
}
