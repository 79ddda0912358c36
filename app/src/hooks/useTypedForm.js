import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { feelSuccess } from '../device/haptics';
import { formFieldOf } from '../forms/refusals';
import { t } from '../locales';
import { Abandoned } from '../utils/Abandoned';
import { cleanTyped } from '../utils/typedValues';
import { useRefusal } from './useAction';

const errorsOf = (fields) =>
    Object.fromEntries(
        Object.entries(fields).map(([path, message]) => [formFieldOf(path), { type: 'invalid', message }]),
    );

/**
 * react-hook-form on the domain's readers and schemas: `rulesFor(typed)` gives `{ readers, validate }`.
 * `submitWith(save)` makes a press handler; `save` gets the clean value. Whatever fails, the contents stay.
 */
export const useTypedForm = ({ defaultValues, rulesFor, teamId }) => {
    const onRefusal = useRefusal(teamId);
    const isSaving = useRef(false);
    const form = useForm({
        defaultValues,
        // FormScreen goes to the topmost error, on whatever kind of field.
        shouldFocusError: false,
        resolver: (typed) => {
            const { value, fields } = cleanTyped(typed, rulesFor(typed));
            return fields ? { values: {}, errors: errorsOf(fields) } : { values: value, errors: {} };
        },
    });

    const showErrors = (errors, ofWholeForm) => {
        const typed = form.getValues();
        const onFields = Object.entries(errors).filter(([name]) => name in typed);
        for (const [name, error] of onFields) form.setError(name, error);
        if (onFields.length === 0) form.setError('root', ofWholeForm);
    };

    const showFailure = (error) => {
        if (error instanceof Abandoned) return;
        const isOurs = error.fields || error.status !== undefined;
        const message = isOurs ? error.message : t('errors.unexpected');
        // The Paywall says it, and the message would outlive the subscribing.
        if (error.status !== 402) showErrors(errorsOf(error.fields ?? {}), { type: error.code, message });
        onRefusal(error);
    };

    const submitWith = (save) => async () => {
        // A second tap can land before the button has been redrawn as busy.
        if (isSaving.current) return;
        isSaving.current = true;
        const attempt = async (value) => {
            try {
                await save(value);
                feelSuccess();
            } catch (error) {
                showFailure(error);
            }
        };
        await form
            .handleSubmit(attempt)()
            .finally(() => {
                isSaving.current = false;
            });
    };

    return { form, submitWith };
};
