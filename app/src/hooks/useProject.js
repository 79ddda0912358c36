import { useQuery } from '@tanstack/react-query';
import { readDashboard, readEconomics } from '../api/projects';
import { keys } from '../api/queryKeys';

export const dashboardQueryOf = (projectId) => ({
    queryKey: keys.dashboard(projectId),
    queryFn: () => readDashboard(projectId),
});

export const useDashboard = (projectId) => useQuery(dashboardQueryOf(projectId));

export const useEconomics = (projectId) =>
    useQuery({ queryKey: keys.economics(projectId), queryFn: () => readEconomics(projectId) });
