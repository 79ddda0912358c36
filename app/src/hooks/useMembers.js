import { useQuery } from '@tanstack/react-query';
import { ROLES } from '../../../domain/vocabulary';
import { keys } from '../api/queryKeys';
import { listMembers, removeMember, removeTeam, transferTeam } from '../api/teams';
import { t } from '../locales';
import { useAccountId } from './useAccountId';
import { useConfirmedAction } from './useConfirmedAction';
import { useOpenTeam } from './useOpenTeam';
import { useRefresh } from './useRefetch';

const byRoleAndName = (members) =>
    [...members].sort(
        (a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.displayName.localeCompare(b.displayName),
    );

export const useMembers = (teamId) =>
    useQuery({ queryKey: keys.members(teamId), queryFn: () => listMembers(teamId), select: byRoleAndName });

export const useMembersRefresh = (teamId) => useRefresh([keys.members(teamId), keys.invites(teamId), keys.teams]);

/** Each is asked about a member. */
export const useMemberSteps = (teamId) => {
    const options = { teamId, stale: [keys.members(teamId), keys.teams] };
    return {
        removal: useConfirmedAction(removeMember, { ...options, done: t('members.removed') }),
        transfer: useConfirmedAction(transferTeam, { ...options, done: t('members.transferred') }),
    };
};

/** `exit` is `deleteTeam` or `leaveTeam`. */
export const useTeamExit = (teamId, exit) => {
    const userId = useAccountId();
    const openTeam = useOpenTeam();
    return useConfirmedAction(() => (exit === 'deleteTeam' ? removeTeam(teamId) : removeMember({ teamId, userId })), {
        teamId,
        stale: [keys.teams],
        done: t(`teams.exits.${exit}.done`),
        onDone: () => openTeam(null),
    });
};
