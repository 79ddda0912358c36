import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { mayBecomeOwner, mayManageMember } from '../../../../domain/permissions';
import { useAccess } from '../../hooks/useAccess';
import { useAccountId } from '../../hooks/useAccountId';
import { useMemberSteps } from '../../hooks/useMembers';
import { t } from '../../locales';
import { describeAccess } from '../../wording/access';
import { questionFrom } from '../../wording/questions';
import ActionSheet from '../primitives/ActionSheet';
import Card from '../primitives/Card';
import Icon from '../primitives/Icon';
import MenuRow from '../primitives/MenuRow';

const ROLE_ICONS = { owner: 'award', admin: 'shield', editor: 'edit-3', viewer: 'eye' };

const useMemberActions = (team) => {
    const teamId = team.id;
    const navigation = useNavigation();
    const { can, offlineReason } = useAccess(teamId);
    const { removal, transfer } = useMemberSteps(teamId);

    return (member) => {
        const names = { name: member.displayName, team: team.name };
        const transferQuestion = questionFrom(member.canKeepTeamWritable ? 'transfer' : 'transferToLapsed', names);
        return [
            {
                icon: 'key',
                title: t('members.access'),
                onPress: () => navigation.navigate('MemberForm', { teamId, userId: member.userId }),
            },
            can('team.transfer') &&
                mayBecomeOwner(member.role) && {
                    icon: 'award',
                    title: t('members.transfer'),
                    onPress: () => transfer.ask(transferQuestion, member),
                },
            {
                icon: 'user-x',
                tone: 'bad',
                title: t('members.remove'),
                onPress: () => removal.ask({ ...questionFrom('removeMember', names), icon: 'user-x' }, member),
            },
        ].map((action) => action && { ...action, disabledReason: offlineReason });
    };
};

/** Its children close the card: the button that invites. */
const MembersCard = ({ team, members, children }) => {
    const accountId = useAccountId();
    const { can } = useAccess(team.id);
    const actionsFor = useMemberActions(team);
    const [chosenId, setChosenId] = useState(null);
    const chosen = members.find(({ userId }) => userId === chosenId);
    return (
        <Card title={t('members.count', { count: members.length })} gap="sm">
            {members.map((member) => {
                const isMe = member.userId === accountId;
                const isManaged = !isMe && mayManageMember(team.role, member.role);
                // Other members are not told of grants that they lack, so their count would be wrong.
                const access = can('member.manage') ? describeAccess(member) : t(`roles.${member.role}`);
                return (
                    <MenuRow
                        key={member.userId}
                        icon={ROLE_ICONS[member.role]}
                        title={isMe ? t('members.you', { name: member.displayName }) : member.displayName}
                        hint={`${access}\n${member.email}`}
                        trailing={isManaged && <Icon name="more-vertical" tone="muted" />}
                        onPress={isManaged ? () => setChosenId(member.userId) : undefined}
                    />
                );
            })}
            {children}
            {chosen && (
                <ActionSheet
                    title={chosen.displayName}
                    actions={actionsFor(chosen)}
                    onClose={() => setChosenId(null)}
                />
            )}
        </Card>
    );
};

export default MembersCard;
