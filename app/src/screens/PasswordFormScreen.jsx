import { passwordSchema } from '../../../domain/schemas/account';
import { InvalidInput } from '../../../domain/schemas/check';
import { setPassword } from '../api/account';
import { mailCodeTo } from '../api/auth';
import { keys } from '../api/queryKeys';
import WithMe from '../components/account/WithMe';
import Button from '../components/Button';
import FormScreen from '../components/form/FormScreen';
import PasswordInput from '../components/form/PasswordInput';
import Notice from '../components/Notice';
import { useAccess } from '../hooks/useAccess';
import { useAction, useRefetch } from '../hooks/useAction';
import { useFeedback } from '../hooks/useFeedback';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { t } from '../locales';

const REASONS = ['forgotten', 'cleared'];

const PasswordForm = ({ me, reason, navigation }) => {
    const refetch = useRefetch();
    const { toast } = useFeedback();
    const { offlineReason } = useAccess();
    const { form, submitWith } = useSchemaForm(passwordSchema, { currentPassword: '', password: '' });
    const recovery = useAction(() => mailCodeTo(me.email), { onDone: () => navigation.navigate('Mailbox') });

    const explain = (error) => {
        // A code stands in for the current password only for a while.
        if (error.fields?.currentPassword) navigation.setParams({ reason: undefined });
        throw error.code === 'wrong_credentials' ? new InvalidInput({ currentPassword: error.message }) : error;
    };
    const save = submitWith(async (passwords) => {
        await setPassword(passwords).catch(explain);
        refetch([keys.me]);
        toast(t('password.saved'));
        navigation.goBack();
    });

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
                        onPress={recovery.run}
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
const PasswordFormScreen = ({ route, navigation }) => (
    <WithMe title={t('password.title')}>
        {(me) => <PasswordForm me={me} reason={route.params?.reason} navigation={navigation} />}
    </WithMe>
);

export default PasswordFormScreen;
