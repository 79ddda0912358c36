import { useAccess } from '../../hooks/useAccess';
import { useVatNumberForm } from '../../hooks/useVatNumber';
import { t } from '../../locales';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';
import AppText from '../primitives/AppText';

const VatNumberForm = ({ teamId, initial, hint, onSaved, ...screenProps }) => {
    const { form, submit } = useVatNumberForm(teamId, initial, onSaved);
    const { offlineReason } = useAccess(teamId);
    return (
        <FormScreen
            form={form}
            title={t('imports.vatNumber.title')}
            submit={{ label: t('imports.vatNumber.confirm'), onPress: submit }}
            disabledReason={offlineReason}
            {...screenProps}
        >
            <AppText tone="muted">{t('imports.vatNumber.why')}</AppText>
            <TextField
                name="vatNumber"
                autoCapitalize="characters"
                autoCorrect={false}
                label={t('imports.vatNumber.label')}
                hint={hint}
                onSubmitEditing={submit}
            />
        </FormScreen>
    );
};

export default VatNumberForm;
