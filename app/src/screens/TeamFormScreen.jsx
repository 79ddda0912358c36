import { teamSchema } from '../../../domain/schemas/team';
import { keys } from '../api/queryKeys';
import { addTeam, reviseTeam } from '../api/teams';
import FormScreen from '../components/form/FormScreen';
import TextField from '../components/form/TextField';
import { useAccess } from '../hooks/useAccess';
import { useRefetch } from '../hooks/useAction';
import { useCreation } from '../hooks/useCreation';
import { useOpenTeam } from '../hooks/useOpenTeam';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { t } from '../locales';

const TeamFormScreen = () => {
    const refetch = useRefetch();
    const openTeam = useOpenTeam();
    const create = useCreation();
    const { offlineReason } = useAccess();
    const { form, submitWith } = useSchemaForm(teamSchema, { name: '' });
    const save = submitWith(async (team) => {
        const { id } = await create(team, { send: addTeam, amend: (stored) => reviseTeam(stored.id, team) });
        await refetch([keys.teams, keys.entitlement]);
        openTeam(id);
    });
    return (
        <FormScreen
            form={form}
            title={t('teams.newTitle')}
            submit={{ label: t('teams.create'), onPress: save }}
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

export default TeamFormScreen;
