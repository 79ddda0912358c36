import { useQuery } from '@tanstack/react-query';
import { ROLES } from '../../../domain/vocabulary';
import { keys } from '../api/queryKeys';
import { listMembers, listProjectNames } from '../api/teams';

const byRoleAndName = (members) =>
    [...members].sort(
        (a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.displayName.localeCompare(b.displayName),
    );

export const useMembers = (teamId) =>
    useQuery({ queryKey: keys.members(teamId), queryFn: () => listMembers(teamId), select: byRoleAndName });

export const useProjectNames = (teamId) =>
    useQuery({ queryKey: [...keys.projects(teamId), 'names'], queryFn: () => listProjectNames(teamId) });
