import { useState } from 'react';
import EndedNotice from '../components/account/EndedNotice';
import NameField from '../components/account/NameField';
import Welcome from '../components/account/Welcome';
import FormScreen from '../components/form/FormScreen';
import PasswordInput from '../components/form/PasswordInput';
import TextField from '../components/form/TextField';
import Button from '../components/primitives/Button';
import Column from '../components/primitives/Column';
import Segmented from '../components/primitives/Segmented';
import { useSignInForm } from '../hooks/useSignIn';
import { optionsFrom, t } from '../locales';

const MODES = ['signIn', 'signUp'];

const SignInScreen = ({ navigation }) => {
    const [mode, setMode] = useState('signIn');
    const isNew = mode === 'signUp';
    const { form, submit, ended } = useSignInForm(isNew);
    const changeMode = (next) => {
        form.clearErrors();
        setMode(next);
    };
    const askForCode = (reason) => {
        const { email, displayName } = form.getValues();
        navigation.navigate('CodeSignIn', { email, displayName, reason });
    };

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
                        options={optionsFrom(MODES, 'auth.modes')}
                        value={mode}
                        onChange={changeMode}
                    />
                </>
            }
            submit={{ label: t(`auth.submit.${mode}`), onPress: submit }}
            secondary={{
                label: t('auth.useCode'),
                icon: 'mail',
                onPress: () => askForCode(mode),
            }}
            asksBeforeLeaving={false}
        >
            {ended && !isNew && <EndedNotice signIn={ended} />}
            {isNew && <NameField />}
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
