import { useNavigation } from '@react-navigation/native';
import { addressSchema, passwordSchema } from '../../../domain/schemas/account';
import { correctAddress, setPassword } from '../api/account';
import { tryMailingCodeTo } from '../api/auth';
import { keys } from '../api/queryKeys';
import { underField } from '../forms/refusals';
import { t } from '../locales';
import { useFeedback } from './useFeedback';
import { useReviseMe } from './useMe';
import { useRefetch } from './useRefetch';
import { useSchemaForm } from './useSchemaForm';

const underItsField = underField({ email_taken: 'email', wrong_credentials: 'currentPassword' });

export const usePasswordForm = () => {
    const navigation = useNavigation();
    const refetch = useRefetch();
    const { toast } = useFeedback();
    const { form, submitWith } = useSchemaForm(passwordSchema, { currentPassword: '', password: '' });

    const explain = (error) => {
        // A code stands in for the current password only for a while.
        if (error.fields?.currentPassword) navigation.setParams({ reason: undefined });
        return underItsField(error);
    };
    const save = submitWith(async (passwords) => {
        await setPassword(passwords).catch(explain);
        refetch([keys.me]);
        toast(t('password.saved'));
        navigation.goBack();
    });
    return { form, save };
};

/** Corrects an address that is not confirmed yet, and goes on to its code. */
export const useAddressForm = (email) => {
    const navigation = useNavigation();
    const refetch = useRefetch();
    const correct = useReviseMe(correctAddress);
    const { form, submitWith } = useSchemaForm(addressSchema, { email, currentPassword: '' });

    const save = submitWith(async (address) => {
        await correct(address).catch(underItsField);
        refetch([keys.myInvites]);
        await tryMailingCodeTo(address.email);
        navigation.popTo('Mailbox');
    });
    return { form, save };
};
