import { nameSchema } from '../../../../domain/schemas/account';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../locales';
import FormScreen from '../form/FormScreen';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Notice from '../primitives/Notice';
import NameField from './NameField';

/** A right code for an address with no account. An empty account made without asking would look like lost data. */
const NewAccountForm = ({ email, title, onAnswer, onOtherAddress }) => {
    const { form, submitWith } = useSchemaForm(nameSchema, { displayName: '' });
    const create = submitWith((name) => onAnswer({ ...name, createAccount: true }));
    return (
        <FormScreen
            form={form}
            title={title}
            submit={{ label: t('auth.submit.signUp'), onPress: create }}
            asksBeforeLeaving={false}
        >
            <Notice
                role="status"
                tone="warn"
                title={t('newAccount.title', { email })}
                message={t('newAccount.message')}
            />
            <Button small variant="secondary" label={t('code.otherAddress')} onPress={onOtherAddress} />
            <AppText tone="muted">{t('newAccount.orCreate')}</AppText>
            <NameField hint={t('settings.nameHint')} onSubmitEditing={create} />
        </FormScreen>
    );
};

export default NewAccountForm;
