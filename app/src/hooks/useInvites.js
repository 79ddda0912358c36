import { useQuery } from '@tanstack/react-query';
import { keys } from '../api/queryKeys';
import { listMyInvites, listTeamInvites, moveInvite } from '../api/teams';
import { t } from '../locales';
import { useRefetch } from './useAction';
import { useFeedback } from './useFeedback';
import { useOpenTeam } from './useOpenTeam';

const unanswered = (invites) => invites.filter(({ status }) => status === 'pending' || status === 'expired');

export const useMyInvites = () => useQuery({ queryKey: keys.myInvites, queryFn: listMyInvites });

export const useTeamInvites = (teamId) =>
    useQuery({ queryKey: keys.invites(teamId), queryFn: () => listTeamInvites(teamId), select: unanswered });

/** Accepts an invite and opens its team. */
export const useJoinTeam = () => {
    const refetch = useRefetch();
    const openTeam = useOpenTeam();
    const { toast } = useFeedback();
    return async (inviteId) => {
        const { teamId, teamName } = await moveInvite(inviteId, 'accept');
        await refetch([keys.teams, keys.myInvites]);
        toast(t('invites.joined', { team: teamName }));
        openTeam(teamId);
    };
};
