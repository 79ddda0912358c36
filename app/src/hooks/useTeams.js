import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { keys } from '../api/queryKeys';
import { listTeams } from '../api/teams';
import { useRefresh } from './useRefetch';

export const useTeams = () => useQuery({ queryKey: keys.teams, queryFn: listTeams });

export const useTeam = (teamId) => useTeams().data?.find((team) => team.id === teamId);

/** The team that the tabs show. Undefined until one is chosen, and once the user no longer belongs to it. */
export const useCurrentTeam = () => useTeam(useSelector((state) => state.settings.teamId));

export const useTeamsRefresh = () => useRefresh([keys.teams, keys.myInvites]);
