import { useAccess } from '../../hooks/useAccess';
import { useTeamExit } from '../../hooks/useMembers';
import { t } from '../../locales';
import { questionFrom } from '../../wording/questions';
import Card from '../primitives/Card';
import MenuRow from '../primitives/MenuRow';

/** The Owner can delete the team, and anyone else can leave it. */
const TeamExitCard = ({ team }) => {
    const { can, offlineReason } = useAccess(team.id);
    const [name, icon] = can('team.delete') ? ['deleteTeam', 'trash-2'] : ['leaveTeam', 'log-out'];
    const exit = useTeamExit(team.id, name);

    return (
        <Card>
            <MenuRow
                icon={icon}
                tone="bad"
                title={t(`teams.exits.${name}.title`)}
                hint={t(`teams.exits.${name}.hint`)}
                disabledReason={offlineReason}
                onPress={() => exit.ask({ ...questionFrom(name, { team: team.name }), icon })}
            />
        </Card>
    );
};

export default TeamExitCard;
