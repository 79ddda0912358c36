import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { t } from '../locales';
import { useFeedback } from './useFeedback';

/** Asks before typed text is thrown away. Leaving from inside a save is not asked about. */
export const useLeaveGuard = (control, isEnabled) => {
    const navigation = useNavigation();
    const { confirm } = useFeedback();
    const { isDirty, isSubmitting } = useFormState({ control });

    usePreventRemove(isEnabled && isDirty && !isSubmitting, async ({ data }) => {
        const leaves = await confirm({
            title: t('form.leaveTitle'),
            message: t('form.leaveMessage'),
            confirmLabel: t('form.leave'),
            cancelLabel: t('form.stay'),
            danger: true,
        });
        if (leaves) navigation.dispatch(data.action);
    });
};
