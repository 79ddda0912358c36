import { useState } from 'react';
import { useController } from 'react-hook-form';
import { t } from '../../locales';
import Labelled from '../form/Labelled';
import Chip from '../primitives/Chip';
import RadioRow from '../primitives/RadioRow';
import Sheet from '../primitives/Sheet';

/** A choice of the surrounding form whose `options` (`{ value, label, hint? }`) are too many for chips. */
const PickerField = ({ name, label, hint, options, placeholder = t('imports.choose') }) => {
    const { field, fieldState } = useController({ name });
    const [isOpen, setIsOpen] = useState(false);
    const chosen = options.find(({ value }) => value === field.value);
    const choose = (value) => {
        setIsOpen(false);
        field.onChange(value);
    };
    return (
        <Labelled label={label} hint={hint} error={fieldState.error?.message}>
            <Chip
                label={`${label}: ${chosen?.label ?? placeholder}`}
                text={chosen?.label ?? placeholder}
                trailingIcon="chevron-down"
                selected={field.value !== ''}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={label} onClose={() => setIsOpen(false)}>
                    {options.map((option) => (
                        <RadioRow
                            key={option.value}
                            title={option.label}
                            hint={option.hint}
                            selected={option === chosen}
                            onPress={() => choose(option.value)}
                        />
                    ))}
                </Sheet>
            )}
        </Labelled>
    );
};

export default PickerField;
