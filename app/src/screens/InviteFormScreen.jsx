import FormScreen from '../components/form/FormScreen';
import TextField from '../components/form/TextField';
import AccessFields from '../components/teams/AccessFields';
import AccessSummary from '../components/teams/AccessSummary';
import { useAccess } from '../hooks/useAccess';
import { useInviteForm } from '../hooks/useAccessForms';
import { t } from '../locales';

const InviteFormScreen = ({ route }) => {
    const { teamId } = route.params;
    const { team, offlineReason } = useAccess(teamId);
    const { form, send } = useInviteForm(teamId);

    return (
        <FormScreen
            form={form}
            title={t('invites.newTitle')}
            subtitle={team?.name}
            submit={{ label: t('invites.send'), onPress: send }}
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
