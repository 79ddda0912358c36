import { setMaxListeners } from 'node:events';
import { command } from '../db/queries.js';
import { DAY, MINUTE, SECOND } from '../time.js';
import { messagesFor } from './recipients.js';
import { batchesOf, createRelay } from './relay.js';

const SHUTDOWN_GRACE = 2 * SECOND;
const RECEIPT_READY_AFTER = 15 * MINUTE;
const RECEIPT_KEPT = DAY;

export const forgetPushToken = command((db, { pushToken }) =>
    db.updateTable('sessions').set({ pushToken: null }).where('pushToken', '=', pushToken),
);

/** Pushes the alerts that a write has raised. Only the server that made the write does it, and the write never waits. */
export function createPush({ db, write, settings, clock, log }) {
    const tasks = new Set();
    const shutdown = new AbortController();
    // Each batch that waits for another try listens to it.
    setMaxListeners(0, shutdown.signal);
    const relay = createRelay(settings, shutdown.signal);
    // A restart forgets these tickets. The next push to a dead token brings the same receipt.
    const awaited = new Map();

    function inBackground(work, failure) {
        const task = work.catch((error) => log.error({ err: error }, failure)).finally(() => tasks.delete(task));
        tasks.add(task);
    }

    /** A ticket says whether the relay took a message, and its receipt whether Apple or Google did. */
    async function heed({ status, details }, pushToken) {
        if (details?.error === 'DeviceNotRegistered')
            await write((context) => forgetPushToken(context.db, { pushToken }));
        else if (status !== 'ok') log.warn({ reason: details?.error }, 'A push message was refused');
    }

    async function send(batch) {
        for (const [index, ticket] of (await relay.send(batch)).entries()) {
            if (ticket.id) awaited.set(ticket.id, { pushToken: batch[index].to, sentAt: clock() });
            await heed(ticket, batch[index].to);
        }
    }

    async function push(change) {
        for (const batch of batchesOf(await messagesFor(db, change))) {
            inBackground(send(batch), 'Push messages could not be sent');
        }
    }

    async function readReceipts() {
        const idsAged = (age) => [...awaited.keys()].filter((id) => clock() - awaited.get(id).sentAt >= age);
        for (const id of idsAged(RECEIPT_KEPT)) awaited.delete(id);
        for (const ids of batchesOf(idsAged(RECEIPT_READY_AFTER))) {
            for (const [id, receipt] of Object.entries(await relay.receiptsOf(ids))) {
                if (awaited.has(id)) await heed(receipt, awaited.get(id).pushToken);
                awaited.delete(id);
            }
        }
    }

    const onReceiptsDue = () => inBackground(readReceipts(), 'Push receipts could not be read');
    const timer = setInterval(onReceiptsDue, RECEIPT_READY_AFTER).unref();

    async function idle() {
        while (tasks.size > 0) await Promise.all(tasks);
    }

    return {
        notify(events) {
            if (!settings.pushUrl) return;
            for (const { message } of events.filter((event) => event.message?.raised?.length > 0)) {
                inBackground(push(message), 'An alert could not be pushed');
            }
        },
        idle,
        async close() {
            clearInterval(timer);
            const patience = setTimeout(() => shutdown.abort(), SHUTDOWN_GRACE);
            await idle();
            clearTimeout(patience);
        },
    };
}
