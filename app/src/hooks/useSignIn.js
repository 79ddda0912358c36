import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { codeRequestSchema, nameSchema, signInSchema, signUpSchema } from '../../../domain/schemas/account';
import { mailCodeTo, signIn, signInByCode, signUp } from '../api/auth';
import { lastSignIn } from '../api/session';
import { t } from '../locales';
import { greetingSet } from '../store/settingsSlice';
import { useFeedback } from './useFeedback';
import { useSchemaForm } from './useSchemaForm';

// What the user agrees to by asking for a code for that purpose. The rest is asked after the code.
const CONSENTS = { signIn: {}, signUp: { createAccount: true }, forgotten: { clearPassword: true } };
const QUESTIONS = ['no_account', 'password_needed'];

export const CODE_PURPOSES = Object.keys(CONSENTS);

const namedRequestSchema = codeRequestSchema.concat(nameSchema);

const greetingAfter = ({ isNew, passwordCleared }, purpose) => {
    if (isNew) return ['Paywall'];
    if (purpose === 'forgotten') return ['PasswordForm', { reason: 'forgotten' }];
    return passwordCleared ? ['PasswordForm', { reason: 'cleared' }] : null;
};

/** Signs in, or up if `isNew`, with a password. `ended` is the device's previous sign-in, if it had one. */
export const useSignInForm = (isNew) => {
    const dispatch = useDispatch();
    const [ended] = useState(lastSignIn);
    const blank = { displayName: '', email: ended?.email ?? '', password: '' };
    const { form, submitWith } = useSchemaForm(isNew ? signUpSchema : signInSchema, blank);
    const submit = submitWith(async (account) => {
        await (isNew ? signUp : signIn)(account);
        dispatch(greetingSet(greetingAfter({ isNew })));
    });
    return { form, submit, ended };
};

/** `onTyped` gets the address, and the name if `isNew`: after `send` has mailed a code, or at once with `skip`. */
export const useCodeRequestForm = (defaultValues, isNew, onTyped) => {
    const { form, submitWith } = useSchemaForm(isNew ? namedRequestSchema : codeRequestSchema, defaultValues);
    const send = submitWith(async (typed) => {
        await mailCodeTo(typed.email);
        onTyped(typed);
    });
    return { form, send, skip: submitWith(onTyped) };
};

/** `enter({ code })` signs in, or raises the server's `question`, whose answer also goes to `enter`. */
export const useCodeSignIn = (person, purpose) => {
    const dispatch = useDispatch();
    const { toast } = useFeedback();
    const [{ question, code }, setAsked] = useState({});

    const enter = async (typed) => {
        const proof = { ...person, ...CONSENTS[purpose], code, ...typed };
        const ask = (error) => {
            if (QUESTIONS.includes(error.code)) return setAsked({ question: error.code, code: proof.code });
            if (!question || error.code !== 'wrong_code') throw error;
            toast(t('code.lapsed'));
            return setAsked({});
        };
        await signInByCode(proof).then((answer) => dispatch(greetingSet(greetingAfter(answer, purpose))), ask);
    };
    return { question, enter };
};
