import WithMe from '../components/account/WithMe';
import FormScreen from '../components/form/FormScreen';
import PasswordInput from '../components/form/PasswordInput';
import Button from '../components/primitives/Button';
import Notice from '../components/primitives/Notice';
import { useAccess } from '../hooks/useAccess';
import { usePasswordForm } from '../hooks/useCredentialForms';
import { useOpenMailbox } from '../hooks/useMailboxProof';
import { t } from '../locales';

const REASONS = ['forgotten', 'cleared'];

const PasswordForm = ({ me, reason }) => {
    const { offlineReason } = useAccess();
    const { form, save } = usePasswordForm();
    const recovery = useOpenMailbox(me.email, { reason: 'forgotten' });

    return (
        <FormScreen
            form={form}
            title={t('password.title')}
            submit={{ label: t('password.save'), onPress: save }}
            disabledReason={offlineReason}
        >
            {REASONS.includes(reason) && <Notice icon="key" message={t(`password.reasons.${reason}`)} />}
            {me.hasPassword && !reason && (
                <>
                    <PasswordInput name="currentPassword" label={t('password.current')} />
                    <Button
                        small
                        variant="plain"
                        label={t('auth.forgotten')}
                        busy={recovery.isPending}
                        onPress={recovery.open}
                    />
                </>
            )}
            <PasswordInput
                isNew
                name="password"
                label={t('password.title')}
                hint={t('password.hint')}
                onSubmitEditing={save}
            />
        </FormScreen>
    );
};

/** `reason` says why the user is here straight after a code, when no current password is needed. */
const PasswordFormScreen = ({ route }) => (
    <WithMe title={t('password.title')}>{(me) => <PasswordForm me={me} reason={route.params?.reason} />}</WithMe>
);

export default PasswordFormScreen;
