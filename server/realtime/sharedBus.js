import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { command } from '../db/queries.js';
import { SECOND } from '../time.js';
import { createLocalBus } from './bus.js';

const CHANNEL = 'window_project_events';
const RETRY_AFTER = SECOND / 2;
const HEARTBEAT = 10 * SECOND;

const notifyAll = command((db, { payloads }) =>
    db
        .selectFrom(sql`unnest(${payloads}::text[])`.as('payload'))
        .select(sql`pg_notify(${CHANNEL}, payload)`.as('sent')),
);

/** The bus of servers that share a PostgreSQL database. */
export async function createSharedBus(connect, log) {
    const local = createLocalBus();
    const sender = randomUUID();
    let listener;
    let reconnecting;
    let isClosed = false;

    function receive({ payload }) {
        const { from, event } = JSON.parse(payload);
        if (from !== sender) local.publish([event]);
    }

    async function listen() {
        const client = await connect({ query_timeout: HEARTBEAT });
        client.on('notification', receive);
        await client.query(`listen ${CHANNEL}`).catch(async (error) => {
            await client.end();
            throw error;
        });
        // A connection that the network dropped in silence would wait for ever.
        const heartbeat = setInterval(() => client.query('select 1').catch(() => client.end()), HEARTBEAT);
        client.once('end', () => {
            clearInterval(heartbeat);
            reconnecting = reconnect();
        });
        listener = client;
    }

    async function reconnect() {
        while (!isClosed) {
            try {
                await listen();
                return local.publish([{ missedEvents: true }]);
            } catch (error) {
                log.error({ err: error }, 'The other servers cannot be heard');
                await pause(RETRY_AFTER);
            }
        }
    }

    await listen();
    return {
        ...local,
        /** PostgreSQL delivers these at the commit, and only then. One event each stays far under its 8000 bytes. */
        stage(db, events) {
            const payloads = events.map((event) => JSON.stringify({ from: sender, event }));
            return notifyAll(db, { payloads });
        },
        async close() {
            isClosed = true;
            await local.close();
            await reconnecting;
            await listener.end();
        },
    };
}
