import { useState } from 'react';
import { may } from '../../../../domain/permissions';
import { useProjectNames } from '../../hooks/useProjects';
import { useTeams } from '../../hooks/useTeams';
import { t } from '../../locales';
import Labelled from '../form/Labelled';
import AppText from '../primitives/AppText';
import MenuRow from '../primitives/MenuRow';
import Sheet from '../primitives/Sheet';
import NoDataYet from '../screen/NoDataYet';

const Nowhere = () => <AppText tone="muted">{t('move.nowhere')}</AppText>;

const TeamProjects = ({ team, project, onChoose }) => {
    const query = useProjectNames(team.id);
    if (!query.data) return <NoDataYet query={query} count={1} />;
    const others = query.data.filter(({ id, status }) => id !== project.id && status !== 'archived');
    if (others.length === 0) return <Nowhere />;
    return others.map((other) => (
        <MenuRow key={other.id} title={other.name} hint={other.client} onPress={() => onChoose({ ...other, team })} />
    ));
};

// An entry stays in its team, unless it waited on the device until the user could no longer write there.
const Destinations = ({ project, onChoose }) => {
    const teams = useTeams().data?.filter((team) => may(team, 'entry.create')) ?? [];
    const own = teams.find(({ id }) => id === project.teamId);
    if (own) return <TeamProjects team={own} project={project} onChoose={onChoose} />;
    if (teams.length === 0) return <Nowhere />;
    return teams.map((team) => (
        <Labelled key={team.id} label={team.name}>
            <TeamProjects team={team} project={project} onChoose={onChoose} />
        </Labelled>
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
