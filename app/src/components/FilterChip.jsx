import { useState } from 'react';
import Chip from './Chip';
import Icon from './Icon';
import MenuRow from './MenuRow';
import Sheet from './Sheet';

/** A filter that opens its `options` in a sheet. A `value` of undefined is "all", named by `allLabel`. */
const FilterChip = ({ label, allLabel, options, value, onChange }) => {
    const [isOpen, setIsOpen] = useState(false);
    const chosen = options.find((option) => option.value === value);
    const choose = (option) => {
        setIsOpen(false);
        onChange(option.value);
    };
    return (
        <>
            <Chip
                label={`${label}: ${chosen?.label ?? allLabel}`}
                text={chosen?.label ?? label}
                trailingIcon="chevron-down"
                compact={!chosen}
                selected={Boolean(chosen)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={label} onClose={() => setIsOpen(false)}>
                    {[{ value: undefined, label: allLabel }, ...options].map((option) => (
                        <MenuRow
                            key={option.value ?? ''}
                            role="radio"
                            aria-checked={option.value === value}
                            title={option.label}
                            trailing={option.value === value ? <Icon name="check" /> : null}
                            onPress={() => choose(option)}
                        />
                    ))}
                </Sheet>
            )}
        </>
    );
};

export default FilterChip;
