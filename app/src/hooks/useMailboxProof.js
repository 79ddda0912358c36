import { useSyncExternalStore } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { readMe } from '../api/account';
import { latestMailing, mailCodeTo, onMailing, proveMailbox, tryMailingCodeTo } from '../api/auth';
import { t } from '../locales';
import { useFeedback } from './useFeedback';
import { useReviseMe } from './useMe';

const prove = async (emailAndCode) => (await proveMailbox(emailAndCode)).user;

// The code is already spent if the reply to an earlier try was lost.
const proveUnlessProved = (emailAndCode) =>
    prove(emailAndCode).catch(async (error) => {
        const me = error.code === 'wrong_code' && (await readMe());
        return me.emailVerified ? me : Promise.reject(error);
    });

/** What became of the latest code asked for `email`, and `resend` to ask for another. */
export const useCodeMailing = (email, onResent) => {
    const { toast } = useFeedback();
    const latest = useSyncExternalStore(onMailing, latestMailing);
    const { mutate, isPending } = useMutation({
        mutationFn: () => mailCodeTo(email),
        onSuccess: () => {
            toast(t('code.resent'));
            onResent();
        },
    });
    return { mailing: latest?.email === email ? latest : null, resend: () => mutate(), isResending: isPending };
};

/** `open()` mails a code to the account's `email`, and opens Mailbox with `params`. */
export const useOpenMailbox = (email, params) => {
    const navigation = useNavigation();
    const { mutate, isPending } = useMutation({
        mutationFn: () => tryMailingCodeTo(email),
        onSuccess: () => navigation.navigate('Mailbox', params),
    });
    return { open: () => mutate(), isPending };
};

/** Gives `confirm({ email, code })` for the signed-in account's address. */
export const useAddressConfirmation = () => useReviseMe(proveUnlessProved);

/** Gives `prove({ email, code })`, after which a new password needs no current one. */
export const usePasswordProof = () => useReviseMe(prove);
