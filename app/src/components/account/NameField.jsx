import { t } from '../../locales';
import TextField from '../form/TextField';

const NameField = (fieldProps) => (
    <TextField
        name="displayName"
        label={t('auth.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        {...fieldProps}
    />
);

export default NameField;
