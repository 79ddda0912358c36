import { useNavigation } from '@react-navigation/native';
import AddressReminder from '../components/account/AddressReminder';
import QueueReminder from '../components/entries/QueueReminder';
import Button from '../components/primitives/Button';
import Card from '../components/primitives/Card';
import Icon from '../components/primitives/Icon';
import MenuRow from '../components/primitives/MenuRow';
import MessageCard from '../components/primitives/MessageCard';
import Notice from '../components/primitives/Notice';
import RoundButton from '../components/primitives/RoundButton';
import NoDataYet from '../components/screen/NoDataYet';
import Screen from '../components/screen/Screen';
import ScrollBody from '../components/screen/ScrollBody';
import ReceivedInvite from '../components/teams/ReceivedInvite';
import { useAccess } from '../hooks/useAccess';
import { useMyInvites } from '../hooks/useInvites';
import { useOpenTeam } from '../hooks/useOpenTeam';
import { useCurrentTeam, useTeams, useTeamsRefresh } from '../hooks/useTeams';
import { t } from '../locales';
import { joinDetails } from '../utils/details';

const TeamChoice = ({ team, isCurrent, onPress }) => (
    <Card selected={isCurrent} aria-current={isCurrent} onPress={onPress}>
        <MenuRow
            icon="users"
            title={team.name}
            hint={joinDetails([
                t(`roles.${team.role}`),
                t('teams.projectCount', { count: team.projectCount }),
                !team.writable && t('teams.readOnly'),
            ])}
            trailing={isCurrent ? <Icon name="check" /> : <Icon name="chevron-right" tone="muted" />}
        />
    </Card>
);

const TeamsScreen = ({ isRoot }) => {
    const navigation = useNavigation();
    const query = useTeams();
    const invites = useMyInvites().data ?? [];
    const currentId = useCurrentTeam()?.id;
    const openTeam = useOpenTeam();
    const refresh = useTeamsRefresh();
    const { offlineReason } = useAccess();
    const teams = query.data;
    const isEmpty = teams?.length === 0 && invites.length === 0;
    const createButton = (
        <Button
            icon="plus"
            variant={isEmpty ? 'primary' : 'secondary'}
            label={t('teams.create')}
            disabled={Boolean(offlineReason)}
            onPress={() => navigation.navigate('TeamForm')}
        />
    );
    const settingsButton = (
        <RoundButton glass icon="settings" label={t('tabs.Settings')} onPress={() => navigation.navigate('Account')} />
    );

    return (
        <Screen
            title={t('teams.title')}
            left={isRoot ? null : undefined}
            right={settingsButton}
            dataAt={query.dataUpdatedAt}
        >
            <ScrollBody onRefresh={refresh}>
                {isRoot && <QueueReminder />}
                {invites.map((invite) => (
                    <ReceivedInvite key={invite.id} invite={invite} />
                ))}
                {invites.length === 0 && <AddressReminder />}
                {!teams && <NoDataYet query={query} />}
                {teams?.map((team) => (
                    <TeamChoice
                        key={team.id}
                        team={team}
                        isCurrent={team.id === currentId}
                        onPress={() => openTeam(team.id)}
                    />
                ))}
                {isEmpty ? (
                    <MessageCard icon="users" title={t('teams.empty')} hint={t('teams.emptyHint')}>
                        {createButton}
                    </MessageCard>
                ) : (
                    teams && createButton
                )}
                {teams && offlineReason && <Notice tone="warn" message={t('teams.offline')} />}
            </ScrollBody>
        </Screen>
    );
};

export default TeamsScreen;
