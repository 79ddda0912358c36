import { useState } from 'react';
import { signInSchema, signUpSchema } from '../../../domain/schemas/account';
import { check } from '../../../domain/schemas/check';
import { signIn, signUp } from '../api/auth';
import FormScreen from '../components/form/FormScreen';
import PasswordInput from '../components/form/PasswordInput';
import TextField from '../components/form/TextField';
import Segmented from '../components/Segmented';
import { useTypedForm } from '../hooks/useTypedForm';
import { optionsFrom, t } from '../locales';

const MODES = { signIn: { schema: signInSchema, send: signIn }, signUp: { schema: signUpSchema, send: signUp } };

const SignInScreen = () => {
    const [mode, setMode] = useState('signIn');
    const { schema, send } = MODES[mode];
    const { form, submitWith } = useTypedForm({
        defaultValues: { displayName: '', email: '', password: '' },
        rulesFor: () => ({ validate: (typed) => check(schema, typed) }),
    });
    const submit = submitWith(send);
    const changeMode = (next) => {
        form.clearErrors();
        setMode(next);
    };
    const isNew = mode === 'signUp';

    return (
        <FormScreen
            form={form}
            title={t('common.appName')}
            subtitle={t('auth.tagline')}
            left={null}
            below={
                <Segmented
                    label={t('auth.modeLabel')}
                    options={optionsFrom(Object.keys(MODES), 'auth.modes')}
                    value={mode}
                    onChange={changeMode}
                />
            }
            submit={{ label: t(`auth.submit.${mode}`), onPress: submit }}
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
            <PasswordInput
                name="password"
                label={t('auth.password')}
                isNew={isNew}
                hint={isNew && t('auth.passwordHint')}
                onSubmitEditing={submit}
            />
        </FormScreen>
    );
};

export default SignInScreen;
