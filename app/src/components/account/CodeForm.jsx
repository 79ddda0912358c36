import { codeVerifySchema } from '../../../../domain/schemas/account';
import { underField } from '../../forms/refusals';
import { useCodeMailing } from '../../hooks/useMailboxProof';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../locales';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';
import Button from '../primitives/Button';
import Notice from '../primitives/Notice';

const codeSchema = codeVerifySchema.pick(['email', 'code']);

const MailNotice = ({ email, mailing }) => (
    <Notice
        role="status"
        icon="mail"
        tone={mailing?.whyUnsent ? 'warn' : 'primary'}
        title={mailing?.whyUnsent ?? t('code.checkMail')}
        message={t(mailing && !mailing.whyUnsent ? 'code.sentTo' : 'code.typeEarlier', { email })}
    />
);

/** Asks for a code that was mailed to `email`, and gives `{ email, code }` to `onCode`. */
const CodeForm = ({ email, title, submitLabel, onCode, children }) => {
    const { form, submitWith } = useSchemaForm(codeSchema, { email, code: '' });
    const submit = submitWith((emailAndCode) => onCode(emailAndCode).catch(underField({ wrong_code: 'code' })));
    const { mailing, resend, isResending } = useCodeMailing(email, form.reset);
    return (
        <FormScreen
            form={form}
            title={title}
            submit={{ label: submitLabel, onPress: submit }}
            asksBeforeLeaving={false}
        >
            <MailNotice email={email} mailing={mailing} />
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
            <Button small variant="secondary" label={t('code.resend')} busy={isResending} onPress={resend} />
            {children}
        </FormScreen>
    );
};

export default CodeForm;
