import FormScreen from '../components/form/FormScreen';
import TextField from '../components/form/TextField';
import PendingScreen from '../components/screen/PendingScreen';
import { useAccess } from '../hooks/useAccess';
import { useTeamForm } from '../hooks/useTeamForm';
import { useTeam, useTeams } from '../hooks/useTeams';
import { t } from '../locales';

const TeamForm = ({ team }) => {
    const { offlineReason } = useAccess();
    const { form, save } = useTeamForm(team);

    return (
        <FormScreen
            form={form}
            title={t(team ? 'teams.rename' : 'teams.newTitle')}
            submit={{ label: t(team ? 'common.save' : 'teams.create'), onPress: save }}
            disabledReason={offlineReason}
        >
            <TextField
                name="name"
                autoFocus
                label={t('teams.name')}
                hint={t('teams.nameHint')}
                onSubmitEditing={save}
            />
        </FormScreen>
    );
};

const TeamFormScreen = ({ route }) => {
    const teamId = route.params?.teamId;
    const query = useTeams();
    const team = useTeam(teamId);
    if (teamId && !team) return <PendingScreen query={query} isGone={Boolean(query.data)} title={t('teams.rename')} />;
    return <TeamForm team={team} />;
};

export default TeamFormScreen;
