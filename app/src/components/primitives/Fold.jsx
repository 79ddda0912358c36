import { useState } from 'react';
import Column from './Column';
import Icon from './Icon';
import MenuRow from './MenuRow';

/** A section that starts closed. `forceOpen` shows it regardless, as when one of its fields has an error. */
const Fold = ({ forceOpen, children, ...rowProps }) => {
    const [isOpen, setIsOpen] = useState(false);
    if (forceOpen && !isOpen) setIsOpen(true);
    return (
        <Column gap="lg">
            <MenuRow
                aria-expanded={isOpen}
                trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />}
                onPress={() => setIsOpen(!isOpen)}
                {...rowProps}
            />
            {isOpen && children}
        </Column>
    );
};

export default Fold;
