import { useState } from 'react';
import { showInstant } from '../../../../domain/display';
import { useAccess } from '../../hooks/useAccess';
import { useSentInviteStep, useTeamInvites } from '../../hooks/useInvites';
import { t } from '../../locales';
import { describeAccess } from '../../wording/access';
import ActionSheet from '../primitives/ActionSheet';
import Card from '../primitives/Card';
import Icon from '../primitives/Icon';
import MenuRow from '../primitives/MenuRow';
import NoDataYet from '../screen/NoDataYet';

const LOOKS = {
    pending: { icon: 'mail' },
    expired: { icon: 'clock', tone: 'warn' },
    mailFailed: { icon: 'alert-triangle', tone: 'warn' },
};

const stateOf = ({ status, mailFailed }) => (status === 'pending' && mailFailed ? 'mailFailed' : status);

const SentInvitesCard = ({ teamId }) => {
    const query = useTeamInvites(teamId);
    const { paid, offlineReason } = useAccess(teamId);
    const [chosen, setChosen] = useState(null);
    const move = useSentInviteStep(teamId);

    if (!query.data) return <NoDataYet query={query} count={1} />;
    if (query.data.length === 0) return null;

    const actionsFor = ({ id }) =>
        [
            {
                icon: 'send',
                title: t('invites.resend'),
                onPress: paid('invite.send', () => move.run({ id, step: 'resend' })),
            },
            {
                icon: 'x-circle',
                tone: 'bad',
                title: t('invites.revoke'),
                onPress: () => move.run({ id, step: 'revoke' }),
            },
        ].map((action) => ({ ...action, disabledReason: offlineReason }));

    return (
        <Card title={t('invites.unanswered')} gap="sm">
            {query.data.map((invite) => {
                const state = stateOf(invite);
                const stateText = t(`invites.states.${state}`, { time: showInstant(invite.expiresAt) });
                return (
                    <MenuRow
                        key={invite.id}
                        {...LOOKS[state]}
                        title={invite.email}
                        hint={`${describeAccess(invite)}\n${stateText}`}
                        trailing={<Icon name="more-vertical" tone="muted" />}
                        onPress={() => setChosen(invite)}
                    />
                );
            })}
            {chosen && (
                <ActionSheet title={chosen.email} actions={actionsFor(chosen)} onClose={() => setChosen(null)} />
            )}
        </Card>
    );
};

export default SentInvitesCard;
