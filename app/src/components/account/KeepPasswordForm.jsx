import { signInSchema } from '../../../../domain/schemas/account';
import { underField } from '../../forms/refusals';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../locales';
import FormScreen from '../form/FormScreen';
import PasswordInput from '../form/PasswordInput';
import Button from '../primitives/Button';
import Notice from '../primitives/Notice';

const typedPasswordSchema = signInSchema.pick(['password']);

/** The first code of an address that somebody else may have registered. The password shows that nobody did. */
const KeepPasswordForm = ({ email, title, onAnswer }) => {
    const { form, submitWith } = useSchemaForm(typedPasswordSchema, { password: '' });
    const keep = submitWith((typed) => onAnswer(typed).catch(underField({ wrong_credentials: 'password' })));
    const clearing = useAction(() => onAnswer({ clearPassword: true }));
    return (
        <FormScreen
            form={form}
            title={title}
            submit={{ label: t('auth.submit.signIn'), onPress: keep }}
            asksBeforeLeaving={false}
        >
            <Notice
                role="status"
                icon="key"
                title={t('keepPassword.title')}
                message={t('keepPassword.message', { email })}
            />
            <PasswordInput
                name="password"
                autoFocus
                label={t('auth.password')}
                hint={t('keepPassword.withoutHint')}
                onSubmitEditing={keep}
            />
            <Button
                small
                variant="plain"
                label={t('keepPassword.without')}
                busy={clearing.isPending}
                onPress={clearing.run}
            />
        </FormScreen>
    );
};

export default KeepPasswordForm;
