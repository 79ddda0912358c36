import WithMe from '../components/account/WithMe';
import FormScreen from '../components/form/FormScreen';
import PasswordInput from '../components/form/PasswordInput';
import TextField from '../components/form/TextField';
import { useAccess } from '../hooks/useAccess';
import { useAddressForm } from '../hooks/useCredentialForms';
import { t } from '../locales';

const AddressForm = ({ email }) => {
    const { offlineReason } = useAccess();
    const { form, save } = useAddressForm(email);
    return (
        <FormScreen
            form={form}
            title={t('address.correct')}
            submit={{ label: t('address.save'), onPress: save }}
            disabledReason={offlineReason}
        >
            <TextField name="email" type="email" autoFocus label={t('auth.email')} hint={t('address.correctHint')} />
            <PasswordInput name="currentPassword" label={t('password.current')} onSubmitEditing={save} />
        </FormScreen>
    );
};

const AddressFormScreen = () => (
    <WithMe title={t('address.correct')}>{({ email }) => <AddressForm email={email} />}</WithMe>
);

export default AddressFormScreen;
