import { useState } from 'react';
import { PROJECT_RANKINGS } from '../../../../domain/portfolio';
import { optionsFrom, t } from '../../locales';
import ChoiceSheet from '../primitives/ChoiceSheet';
import RoundButton from '../primitives/RoundButton';

const SortButton = ({ value, disabled, onChange }) => {
    const [isOpen, setIsOpen] = useState(false);
    const title = t('projects.sort');
    return (
        <>
            <RoundButton
                glass
                icon="sliders"
                label={`${title}: ${t(`projects.sorts.${value}`)}`}
                disabled={disabled}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ChoiceSheet
                    title={title}
                    options={optionsFrom(Object.keys(PROJECT_RANKINGS), 'projects.sorts')}
                    value={value}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

export default SortButton;
