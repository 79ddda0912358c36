import { useState } from 'react';
import { useProjectNames } from '../../hooks/useMembers';
import { t } from '../../locales';
import AppText from '../AppText';
import MenuRow from '../MenuRow';
import NoDataYet from '../NoDataYet';
import Sheet from '../Sheet';

const Destinations = ({ project, onChoose }) => {
    const query = useProjectNames(project.teamId);
    if (!query.data) return <NoDataYet query={query} count={1} />;
    const others = query.data.filter(({ id, status }) => id !== project.id && status !== 'archived');
    if (others.length === 0) return <AppText tone="muted">{t('move.nowhere')}</AppText>;
    return others.map((other) => (
        <MenuRow key={other.id} title={other.name} hint={other.client} onPress={() => onChoose(other)} />
    ));
};

const MoveEntryRow = ({ project, disabledReason, onChoose }) => {
    const [isOpen, setIsOpen] = useState(false);
    const choose = (destination) => {
        setIsOpen(false);
        onChoose(destination);
    };
    return (
        <>
            <MenuRow
                icon="corner-up-right"
                title={t('move.title')}
                disabledReason={disabledReason}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={t('move.title')} onClose={() => setIsOpen(false)}>
                    <Destinations project={project} onChoose={choose} />
                </Sheet>
            )}
        </>
    );
};

export default MoveEntryRow;
