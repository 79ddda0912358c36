import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenMailbox } from '../../hooks/useMailboxProof';
import { useUnconfirmedAddress } from '../../hooks/useMe';
import { t } from '../../locales';
import Card from '../primitives/Card';
import MenuRow from '../primitives/MenuRow';

/** Stays until the address is confirmed. It is checked first, because a code sent to a typo lets a stranger in. */
const AddressReminder = () => {
    const navigation = useNavigation();
    const { confirm } = useFeedback();
    const email = useUnconfirmedAddress();
    const mailbox = useOpenMailbox(email);
    if (!email) return null;

    const ask = async () => {
        const answer = await confirm({
            icon: 'mail',
            title: t('address.check'),
            message: t('address.checkHint', { email }),
            choices: [{ value: 'correct', label: t('address.correct') }],
            confirmLabel: t('code.send'),
        });
        if (answer === 'correct') navigation.navigate('AddressForm');
        else if (answer) mailbox.open();
    };
    return (
        <Card>
            <MenuRow
                icon="mail"
                tone="warn"
                title={t('address.reminder')}
                hint={email}
                disabledReason={mailbox.isPending ? t('address.sending') : undefined}
                onPress={ask}
            />
        </Card>
    );
};

export default AddressReminder;
