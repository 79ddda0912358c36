import CodeForm from '../components/account/CodeForm';
import WithMe from '../components/account/WithMe';
import Button from '../components/primitives/Button';
import { useFeedback } from '../hooks/useFeedback';
import { useAddressConfirmation, usePasswordProof } from '../hooks/useMailboxProof';
import { t } from '../locales';

const Confirmation = ({ navigation, ...formProps }) => {
    const confirmAddress = useAddressConfirmation();
    const { toast } = useFeedback();
    const confirm = async (emailAndCode) => {
        await confirmAddress(emailAndCode);
        toast(t('address.confirmed'));
        navigation.goBack();
    };
    return (
        <CodeForm {...formProps} submitLabel={t('code.submit.confirm')} onCode={confirm}>
            <Button
                small
                variant="plain"
                label={t('address.correct')}
                onPress={() => navigation.navigate('AddressForm')}
            />
        </CodeForm>
    );
};

const PasswordRecovery = ({ navigation, ...formProps }) => {
    const prove = usePasswordProof();
    const recover = async (emailAndCode) => {
        await prove(emailAndCode);
        navigation.popTo('PasswordForm', { reason: 'forgotten' });
    };
    return <CodeForm {...formProps} submitLabel={t('code.submit.forgotten')} onCode={recover} />;
};

/** A signed-in user proves their mailbox: to confirm the address, or to replace a forgotten password. */
const MailboxScreen = ({ route, navigation }) => {
    const Form = route.params?.reason === 'forgotten' ? PasswordRecovery : Confirmation;
    const title = t('code.titles.mailbox');
    return (
        <WithMe title={title}>
            {({ email }) => <Form key={email} email={email} title={title} navigation={navigation} />}
        </WithMe>
    );
};

export default MailboxScreen;
