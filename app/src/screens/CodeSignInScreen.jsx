import { useState } from 'react';
import CodeForm from '../components/account/CodeForm';
import KeepPasswordForm from '../components/account/KeepPasswordForm';
import NameField from '../components/account/NameField';
import NewAccountForm from '../components/account/NewAccountForm';
import FormScreen from '../components/form/FormScreen';
import TextField from '../components/form/TextField';
import AppText from '../components/primitives/AppText';
import Button from '../components/primitives/Button';
import { CODE_PURPOSES, useCodeRequestForm, useCodeSignIn } from '../hooks/useSignIn';
import { t } from '../locales';

const CodeSteps = ({ person, purpose, title, onOtherAddress }) => {
    const { email } = person;
    const { question, enter } = useCodeSignIn(person, purpose);

    if (question === 'password_needed') return <KeepPasswordForm email={email} title={title} onAnswer={enter} />;
    if (question === 'no_account') {
        return <NewAccountForm email={email} title={title} onAnswer={enter} onOtherAddress={onOtherAddress} />;
    }
    return (
        <CodeForm email={email} title={title} submitLabel={t(`code.submit.${purpose}`)} onCode={enter}>
            <Button small variant="plain" label={t('code.otherAddress')} onPress={onOtherAddress} />
        </CodeForm>
    );
};

const CodeSignInScreen = ({ route }) => {
    const { email = '', displayName = '', reason } = route.params ?? {};
    const purpose = CODE_PURPOSES.includes(reason) ? reason : 'signIn';
    const isNew = purpose === 'signUp';
    const title = t(`code.titles.${purpose}`);
    const [person, setPerson] = useState(null);
    const { form, send, skip } = useCodeRequestForm({ email, displayName }, isNew, setPerson);

    if (person) {
        return <CodeSteps person={person} purpose={purpose} title={title} onOtherAddress={() => setPerson(null)} />;
    }
    return (
        <FormScreen
            form={form}
            title={title}
            submit={{ label: t('code.send'), onPress: send }}
            asksBeforeLeaving={false}
        >
            <AppText tone="muted">{t(`code.intros.${purpose}`)}</AppText>
            {isNew && <NameField />}
            <TextField
                name="email"
                type="email"
                autoFocus={!email && !isNew}
                label={t('auth.email')}
                placeholder={t('auth.emailPlaceholder')}
                onSubmitEditing={send}
            />
            <Button small variant="plain" label={t('code.haveOne')} onPress={skip} />
        </FormScreen>
    );
};

export default CodeSignInScreen;
