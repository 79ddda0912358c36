import { seesEveryProject } from '../../../domain/permissions';
import { InvalidInput } from '../../../domain/schemas/check';
import { inviteSchema } from '../../../domain/schemas/team';
import { keys } from '../api/queryKeys';
import { moveInvite, sendInvite } from '../api/teams';
import FormScreen from '../components/form/FormScreen';
import TextField from '../components/form/TextField';
import AccessFields from '../components/teams/AccessFields';
import AccessSummary from '../components/teams/AccessSummary';
import { useAccess } from '../hooks/useAccess';
import { useRefetch } from '../hooks/useAction';
import { useCreation } from '../hooks/useCreation';
import { useFeedback } from '../hooks/useFeedback';
import { withoutDeletedProjects } from '../hooks/useGrants';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { t } from '../locales';

const underEmailField = (error) => {
    throw error.code === 'already_member' ? new InvalidInput({ email: error.message }) : error;
};

const InviteFormScreen = ({ route, navigation }) => {
    const { teamId } = route.params;
    const { team, offlineReason } = useAccess(teamId);
    const { toast } = useFeedback();
    const refetch = useRefetch();
    const create = useCreation();
    const { form, submitWith } = useSchemaForm(inviteSchema, { email: '', role: 'editor', projectIds: [] }, teamId);
    const send = async (invite) => {
        const wanted = { ...invite, projectIds: seesEveryProject(invite.role) ? [] : invite.projectIds };
        const { mailFailed } = await create(wanted, {
            send: (body) => sendInvite(teamId, body).catch(underEmailField),
            undo: ({ id, status }) => status === 'pending' && moveInvite(id, 'revoke'),
        });
        refetch([keys.invites(teamId)]);
        toast(t(mailFailed ? 'invites.savedWithoutMail' : 'invites.sent'));
        navigation.goBack();
    };
    return (
        <FormScreen
            form={form}
            title={t('invites.newTitle')}
            subtitle={team?.name}
            submit={{ label: t('invites.send'), onPress: submitWith(withoutDeletedProjects(teamId, send)) }}
            summary={<AccessSummary />}
            disabledReason={offlineReason}
        >
            <TextField
                name="email"
                type="email"
                autoComplete="off"
                label={t('auth.email')}
                placeholder={t('auth.emailPlaceholder')}
                hint={t('invites.emailHint')}
            />
            <AccessFields teamId={teamId} />
        </FormScreen>
    );
};

export default InviteFormScreen;
