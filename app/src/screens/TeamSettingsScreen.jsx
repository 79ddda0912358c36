import { ROLES } from '../../../domain/vocabulary';
import Button from '../components/primitives/Button';
import Card from '../components/primitives/Card';
import Column from '../components/primitives/Column';
import Fold from '../components/primitives/Fold';
import MenuRow from '../components/primitives/MenuRow';
import Notice from '../components/primitives/Notice';
import PendingScreen from '../components/screen/PendingScreen';
import Screen from '../components/screen/Screen';
import ScrollBody from '../components/screen/ScrollBody';
import MembersCard from '../components/teams/MembersCard';
import SentInvitesCard from '../components/teams/SentInvitesCard';
import TeamExitCard from '../components/teams/TeamExitCard';
import { useAccess } from '../hooks/useAccess';
import { useMembers, useMembersRefresh } from '../hooks/useMembers';
import { t } from '../locales';

const TeamSettingsScreen = ({ route, navigation }) => {
    const { teamId } = route.params;
    const { team, can, paid, offlineReason } = useAccess(teamId);
    const query = useMembers(teamId);
    const refresh = useMembersRefresh(teamId);
    const title = t('projects.teamSettings');
    if (!team || !query.data) return <PendingScreen query={query} title={title} />;

    return (
        <Screen title={title} subtitle={team.name} dataAt={query.dataUpdatedAt}>
            <ScrollBody onRefresh={refresh}>
                <MembersCard team={team} members={query.data}>
                    {can('invite.send') && (
                        <Button
                            icon="user-plus"
                            label={t('invites.new')}
                            disabled={Boolean(offlineReason)}
                            onPress={paid('invite.send', () => navigation.navigate('InviteForm', { teamId }))}
                        />
                    )}
                    {can('invite.send') && offlineReason && <Notice tone="warn" message={offlineReason} />}
                </MembersCard>
                {can('member.manage') && <SentInvitesCard teamId={teamId} />}
                <Card gap="xs">
                    {can('team.rename') && (
                        <MenuRow
                            icon="edit-2"
                            title={t('teams.rename')}
                            disabledReason={offlineReason}
                            onPress={paid('team.rename', () => navigation.navigate('TeamName', { teamId }))}
                        />
                    )}
                    <Fold icon="help-circle" title={t('members.rolesExplained')}>
                        <Column gap="xs">
                            {ROLES.map((role) => (
                                <MenuRow key={role} title={t(`roles.${role}`)} hint={t(`roleHints.${role}`)} />
                            ))}
                        </Column>
                    </Fold>
                </Card>
                <TeamExitCard team={team} />
            </ScrollBody>
        </Screen>
    );
};

export default TeamSettingsScreen;
