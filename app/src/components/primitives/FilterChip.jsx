import { useState } from 'react';
import Chip from './Chip';
import ChoiceSheet from './ChoiceSheet';

/** A filter that opens its `options` in a sheet. A `value` of undefined is "all", named by `allLabel`. */
const FilterChip = ({ label, allLabel, options, value, onChange }) => {
    const [isOpen, setIsOpen] = useState(false);
    const chosen = options.find((option) => option.value === value);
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
                <ChoiceSheet
                    title={label}
                    options={[{ value: undefined, label: allLabel }, ...options]}
                    value={value}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

export default FilterChip;
