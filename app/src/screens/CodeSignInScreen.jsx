import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { codeRequestSchema } from '../../../domain/schemas/account';
import { mailCodeTo, signInByCode } from '../api/auth';
import CodeForm from '../components/account/CodeForm';
import AppText from '../components/AppText';
import Button from '../components/Button';
import FormScreen from '../components/form/FormScreen';
import TextField from '../components/form/TextField';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { t } from '../locales';
import { greetingSet } from '../store/settingsSlice';

const greetingAfter = ({ isNew, passwordCleared }, isForgotten) => {
    if (isForgotten) return ['PasswordForm', { reason: 'forgotten' }];
    if (passwordCleared) return ['PasswordForm', { reason: 'cleared' }];
    return isNew ? ['Paywall'] : null;
};

const CodeSignInScreen = ({ route }) => {
    const { email = '', reason } = route.params ?? {};
    const isForgotten = reason === 'forgotten';
    const purpose = isForgotten ? 'forgotten' : 'signIn';
    const title = t(`code.titles.${purpose}`);
    const dispatch = useDispatch();
    const [mailedTo, setMailedTo] = useState(null);
    const { form, submitWith } = useSchemaForm(codeRequestSchema, { email });
    const send = submitWith(async (address) => {
        await mailCodeTo(address.email);
        setMailedTo(address.email);
    });
    const enter = async (emailAndCode) =>
        dispatch(greetingSet(greetingAfter(await signInByCode(emailAndCode), isForgotten)));

    if (mailedTo) {
        return (
            <CodeForm email={mailedTo} title={title} submitLabel={t(`code.submit.${purpose}`)} onCode={enter}>
                <Button small variant="plain" label={t('code.otherAddress')} onPress={() => setMailedTo(null)} />
            </CodeForm>
        );
    }
    return (
        <FormScreen
            form={form}
            title={title}
            submit={{ label: t('code.send'), onPress: send }}
            asksBeforeLeaving={false}
        >
            <AppText tone="muted">{t(`code.intros.${purpose}`)}</AppText>
            <TextField
                name="email"
                type="email"
                autoFocus={!email}
                label={t('auth.email')}
                placeholder={t('auth.emailPlaceholder')}
                onSubmitEditing={send}
            />
        </FormScreen>
    );
};

export default CodeSignInScreen;
