import { proveMailbox } from '../api/auth';
import CodeForm from '../components/account/CodeForm';
import WithMe from '../components/account/WithMe';
import AppText from '../components/AppText';
import { useFeedback } from '../hooks/useFeedback';
import { useJoinTeam } from '../hooks/useInvites';
import { t } from '../locales';

/** A signed-in user proves their mailbox: to accept the invite `inviteId`, or else to replace a forgotten password. */
const MailboxScreen = ({ route, navigation }) => {
    const inviteId = route.params?.inviteId;
    const joinTeam = useJoinTeam();
    const { toast } = useFeedback();
    const title = t('code.titles.mailbox');
    // The code is spent by now, so this form has nothing left to retry.
    const leaveWith = ({ message }) => {
        toast(message);
        navigation.goBack();
    };
    const prove = async (emailAndCode) => {
        await proveMailbox(emailAndCode);
        if (inviteId) await joinTeam(inviteId).catch(leaveWith);
        else navigation.popTo('PasswordForm', { reason: 'forgotten' });
    };
    return (
        <WithMe title={title}>
            {({ email }) => (
                <CodeForm
                    email={email}
                    title={title}
                    submitLabel={t(`code.submit.${inviteId ? 'invite' : 'forgotten'}`)}
                    onCode={prove}
                >
                    {inviteId && <AppText tone="muted">{t('code.whyForInvite')}</AppText>}
                </CodeForm>
            )}
        </WithMe>
    );
};

export default MailboxScreen;
