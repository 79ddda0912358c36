import { useNavigation } from '@react-navigation/native';
import Button from '../components/Button';
import Card from '../components/Card';
import QueueReminder from '../components/entries/QueueReminder';
import MenuRow from '../components/MenuRow';
import MessageCard from '../components/MessageCard';
import NoDataYet from '../components/NoDataYet';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import { useAccess } from '../hooks/useAccess';
import { useOpenTeam } from '../hooks/useOpenTeam';
import { useTeams } from '../hooks/useTeams';
import { t } from '../locales';
import { joinDetails } from '../utils/entryText';

const TeamsScreen = ({ isRoot }) => {
    const navigation = useNavigation();
    const query = useTeams();
    const openTeam = useOpenTeam();
    const { offlineReason } = useAccess();
    const teams = query.data;
    const createButton = (
        <Button
            icon="plus"
            label={t('teams.create')}
            disabled={Boolean(offlineReason)}
            onPress={() => navigation.navigate('TeamForm')}
        />
    );

    return (
        <Screen title={t('teams.title')} left={isRoot ? null : undefined} dataAt={query.dataUpdatedAt}>
            <ScrollBody onRefresh={query.refetch}>
                {isRoot && <QueueReminder />}
                {!teams && <NoDataYet query={query} />}
                {teams?.length === 0 && (
                    <MessageCard icon="users" title={t('teams.empty')} hint={t('teams.emptyHint')}>
                        {createButton}
                    </MessageCard>
                )}
                {teams?.map((team) => (
                    <Card key={team.id}>
                        <MenuRow
                            icon="users"
                            title={team.name}
                            hint={joinDetails([
                                t(`roles.${team.role}`),
                                t('teams.projectCount', { count: team.projectCount }),
                            ])}
                            onPress={() => openTeam(team.id)}
                        />
                    </Card>
                ))}
                {teams?.length > 0 && createButton}
            </ScrollBody>
        </Screen>
    );
};

export default TeamsScreen;
