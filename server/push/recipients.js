import { ALERT_CHANNEL_ID, noticeOf } from '../../domain/alerts/notice.js';
import { alertWithoutAmounts } from '../../domain/withoutAmounts.js';
import { togglesOf } from '../account/queries.js';
import { manyRows } from '../db/queries.js';
import { membersWhoSee } from '../teams/members.js';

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
    const { withAmounts, withoutAmounts } = await membersWhoSee(db, teamId, projectId);
    const mayKnow = ({ userId }, alert) =>
        withAmounts.includes(userId) || (withoutAmounts.includes(userId) && alertWithoutAmounts(alert));
    const devices = await devicesIn(db, { teamId });
    return raised.flatMap((alert) =>
        devices
            .filter((device) => mayKnow(device, alert) && togglesOf(device)[alert.kind])
            .map(({ pushToken }) => ({
                to: pushToken,
                channelId: ALERT_CHANNEL_ID,
                sound: 'default',
                ...noticeOf(change, alert),
            })),
    );
}
