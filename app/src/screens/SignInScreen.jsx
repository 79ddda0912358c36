import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { signInSchema, signUpSchema } from '../../../domain/schemas/account';
import { signIn, signUp } from '../api/auth';
import Welcome from '../components/account/Welcome';
import Button from '../components/Button';
import Column from '../components/Column';
import FormScreen from '../components/form/FormScreen';
import PasswordInput from '../components/form/PasswordInput';
import TextField from '../components/form/TextField';
import Segmented from '../components/Segmented';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { optionsFrom, t } from '../locales';
import { greetingSet } from '../store/settingsSlice';

const SCHEMAS = { signIn: signInSchema, signUp: signUpSchema };

const SignInScreen = ({ navigation }) => {
    const dispatch = useDispatch();
    const [mode, setMode] = useState('signIn');
    const isNew = mode === 'signUp';
    const { form, submitWith } = useSchemaForm(SCHEMAS[mode], { displayName: '', email: '', password: '' });
    const submit = submitWith(async (account) => {
        await (isNew ? signUp : signIn)(account);
        if (isNew) dispatch(greetingSet(['Paywall']));
    });
    const changeMode = (next) => {
        form.clearErrors();
        setMode(next);
    };
    const askForCode = (reason) => navigation.navigate('CodeSignIn', { email: form.getValues('email'), reason });

    return (
        <FormScreen
            form={form}
            title={t('common.appName')}
            left={null}
            below={
                <>
                    <Welcome />
                    <Segmented
                        label={t('auth.modeLabel')}
                        options={optionsFrom(Object.keys(SCHEMAS), 'auth.modes')}
                        value={mode}
                        onChange={changeMode}
                    />
                </>
            }
            submit={{ label: t(`auth.submit.${mode}`), onPress: submit }}
            secondary={{ label: t('auth.useCode'), icon: 'mail', onPress: askForCode }}
            asksBeforeLeaving={false}
        >
            {isNew && (
                <TextField
                    name="displayName"
                    label={t('auth.displayName')}
                    autoComplete="name"
                    autoCapitalize="words"
                />
            )}
            <TextField name="email" type="email" label={t('auth.email')} placeholder={t('auth.emailPlaceholder')} />
            <Column gap="xs">
                <PasswordInput
                    name="password"
                    label={t('auth.password')}
                    isNew={isNew}
                    hint={isNew && t('auth.passwordHint')}
                    onSubmitEditing={submit}
                />
                {!isNew && (
                    <Button small variant="plain" label={t('auth.forgotten')} onPress={() => askForCode('forgotten')} />
                )}
            </Column>
        </FormScreen>
    );
};

export default SignInScreen;
