import { nameSchema } from '../../../domain/schemas/account';
import NameField from '../components/account/NameField';
import WithMe from '../components/account/WithMe';
import FormScreen from '../components/form/FormScreen';
import { useAccess } from '../hooks/useAccess';
import { useReviseMe } from '../hooks/useMe';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { t } from '../locales';

const NameForm = ({ displayName, onSaved }) => {
    const reviseMe = useReviseMe();
    const { offlineReason } = useAccess();
    const { form, submitWith } = useSchemaForm(nameSchema, { displayName });
    const save = submitWith((name) => reviseMe(name).then(onSaved));
    return (
        <FormScreen
            form={form}
            title={t('settings.name')}
            submit={{ label: t('common.save'), onPress: save }}
            disabledReason={offlineReason}
        >
            <NameField autoFocus hint={t('settings.nameHint')} onSubmitEditing={save} />
        </FormScreen>
    );
};

const NameFormScreen = ({ navigation }) => (
    <WithMe title={t('settings.name')}>
        {({ displayName }) => <NameForm displayName={displayName} onSaved={navigation.goBack} />}
    </WithMe>
);

export default NameFormScreen;
