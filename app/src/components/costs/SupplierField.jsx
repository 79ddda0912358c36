import { useController } from 'react-hook-form';
import { useSuppliers } from '../../hooks/useKnownCosts';
import { t } from '../../locales';
import TextField from '../form/TextField';
import Chip from '../primitives/Chip';
import Column from '../primitives/Column';
import Row from '../primitives/Row';

const SUGGESTED = 3;

const SupplierField = ({ teamId, known }) => {
    const { field } = useController({ name: 'supplier' });
    const typed = field.value.trim().toLowerCase();
    const suggestions = useSuppliers(teamId, known).filter(
        (name) => name !== field.value && name.toLowerCase().includes(typed),
    );
    return (
        <Column gap="sm">
            <TextField
                name="supplier"
                autoCapitalize="words"
                label={t('entryForm.supplier')}
                placeholder={t('form.optional')}
            />
            {suggestions.length > 0 && (
                <Row wrap>
                    {suggestions.slice(0, SUGGESTED).map((name) => (
                        <Chip
                            key={name}
                            icon="clock"
                            text={name}
                            label={t('entryForm.useSupplier', { name })}
                            onPress={() => field.onChange(name)}
                        />
                    ))}
                </Row>
            )}
        </Column>
    );
};

export default SupplierField;
