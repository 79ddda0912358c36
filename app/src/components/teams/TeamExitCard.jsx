import { keys } from '../../api/queryKeys';
import { removeMember, removeTeam } from '../../api/teams';
import { useAccess } from '../../hooks/useAccess';
import { useAccountId } from '../../hooks/useAccountId';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useOpenTeam } from '../../hooks/useOpenTeam';
import { t } from '../../locales';
import { questionFrom } from '../../utils/questions';
import Card from '../Card';
import MenuRow from '../MenuRow';

/** The Owner can delete the team, and anyone else can leave it. */
const TeamExitCard = ({ team }) => {
    const teamId = team.id;
    const userId = useAccountId();
    const openTeam = useOpenTeam();
    const { can, offlineReason } = useAccess(teamId);
    const { name, icon, write } = can('team.delete')
        ? { name: 'deleteTeam', icon: 'trash-2', write: () => removeTeam(teamId) }
        : { name: 'leaveTeam', icon: 'log-out', write: () => removeMember({ teamId, userId }) };
    const exit = useConfirmedAction(write, {
        teamId,
        stale: [keys.teams],
        done: t(`teams.exits.${name}.done`),
        onDone: () => openTeam(null),
    });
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
