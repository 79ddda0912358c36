import { useNavigation } from '@react-navigation/native';
import { keys } from '../api/queryKeys';
import AddressReminder from '../components/account/AddressReminder';
import Button from '../components/Button';
import Card from '../components/Card';
import QueueReminder from '../components/entries/QueueReminder';
import Icon from '../components/Icon';
import MenuRow from '../components/MenuRow';
import MessageCard from '../components/MessageCard';
import NoDataYet from '../components/NoDataYet';
import Notice from '../components/Notice';
import RoundButton from '../components/RoundButton';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import ReceivedInvite from '../components/teams/ReceivedInvite';
import { useAccess } from '../hooks/useAccess';
import { useRefetch } from '../hooks/useAction';
import { useMyInvites } from '../hooks/useInvites';
import { useOpenTeam } from '../hooks/useOpenTeam';
import { useCurrentTeam, useTeams } from '../hooks/useTeams';
import { t } from '../locales';
import { joinDetails } from '../utils/entryText';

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
    const refetch = useRefetch();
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
            <ScrollBody onRefresh={() => refetch([keys.teams, keys.myInvites])}>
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
