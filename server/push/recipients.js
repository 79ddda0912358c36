import { ALERT_CHANNEL_ID, noticeOf } from '../../domain/alerts/notice.js';
import { togglesOf } from '../account/queries.js';
import { manyRows } from '../db/queries.js';
import { audienceOf } from '../teams/members.js';

const devicesIn = manyRows((db, { teamId }) =>
    db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .innerJoin('sessions', 'sessions.userId', 'users.id')
        .select(['sessions.userId', 'pushToken', 'notifications'])
        .where('teamId', '=', teamId)
        .where('pushToken', 'is not', null),
);

export async function messagesFor(db, change) {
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
