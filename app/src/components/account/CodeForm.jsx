import { codeVerifySchema } from '../../../../domain/schemas/account';
import { InvalidInput } from '../../../../domain/schemas/check';
import { mailCodeTo } from '../../api/auth';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../locales';
import Button from '../Button';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';
import Notice from '../Notice';

const underCodeField = (error) => {
    throw error.code === 'wrong_code' ? new InvalidInput({ code: error.message }) : error;
};

/** Asks for the code that was just mailed to `email`, and gives `{ email, code }` to `onCode`. */
const CodeForm = ({ email, title, submitLabel, onCode, children }) => {
    const { form, submitWith } = useSchemaForm(codeVerifySchema, { email, code: '' });
    const submit = submitWith((emailAndCode) => onCode(emailAndCode).catch(underCodeField));
    const resend = useAction(() => mailCodeTo(email), { done: t('code.resent'), onDone: () => form.reset() });
    return (
        <FormScreen
            form={form}
            title={title}
            submit={{ label: submitLabel, onPress: submit }}
            asksBeforeLeaving={false}
        >
            <Notice icon="mail" title={t('code.checkMail')} message={t('code.sentTo', { email })} />
            <TextField
                name="code"
                type="whole"
                large
                autoFocus
                autoComplete="one-time-code"
                label={t('code.label')}
                hint={t('code.hint')}
                onSubmitEditing={submit}
            />
            <Button small variant="secondary" label={t('code.resend')} busy={resend.isPending} onPress={resend.run} />
            {children}
        </FormScreen>
    );
};

export default CodeForm;
