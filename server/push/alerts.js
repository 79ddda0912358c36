import { ALERT_CHANNEL_ID, noticeOf } from '../../domain/alerts/notice.js';
import { togglesOf } from '../account/queries.js';
import { command, manyRows } from '../db/queries.js';
import { audienceOf } from '../teams/members.js';
import { SECOND } from '../time.js';
import { sendToRelay } from './sender.js';

const SHUTDOWN_GRACE = 2 * SECOND;

export const forgetPushToken = command((db, { pushToken }) =>
    db.updateTable('sessions').set({ pushToken: null }).where('pushToken', '=', pushToken),
);

const devicesIn = manyRows((db, { teamId }) =>
    db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .innerJoin('sessions', 'sessions.userId', 'users.id')
        .select(['sessions.userId', 'pushToken', 'notifications'])
        .where('teamId', '=', teamId)
        .where('pushToken', 'is not', null),
);

async function messagesFor(db, change) {
    const { teamId, projectId, raised } = change;
    const audience = await audienceOf(db, teamId, projectId);
    const devices = (await devicesIn(db, { teamId })).filter(({ userId }) => audience.includes(userId));
    return raised.flatMap((alert) =>
        devices
            .filter((device) => togglesOf(device)[alert.kind])
            .map(({ pushToken }) => ({
                to: pushToken,
                channelId: ALERT_CHANNEL_ID,
                sound: 'default',
                ...noticeOf(change, alert),
            })),
    );
}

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
