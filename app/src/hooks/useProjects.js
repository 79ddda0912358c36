import { useEffect } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { listProjects } from '../api/projects';
import { keys } from '../api/queryKeys';
import { recentPurchasesQueryOf } from './useKnownCosts';
import { usePagedQuery } from './usePagedQuery';
import { dashboardQueryOf } from './useProject';

const KEPT_FOR_OFFLINE = 20;

export const useProjects = (teamId, { archived, q }) =>
    usePagedQuery(keys.projects(teamId), { archived: archived || undefined, q: q || undefined }, (params) =>
        listProjects(teamId, params),
    );

/** Reads the first dashboards ahead, then their open orders, so that a job works on site even if it was never opened. */
export const useDashboardsAhead = (projects, listedAt) => {
    const queryClient = useQueryClient();
    useEffect(() => {
        let isCurrent = true;
        const readOneByOne = async () => {
            for (const queryOf of [dashboardQueryOf, recentPurchasesQueryOf]) {
                for (const { id } of projects.slice(0, KEPT_FOR_OFFLINE)) {
                    if (isCurrent) await queryClient.prefetchQuery({ ...queryOf(id), staleTime: Infinity });
                }
            }
        };
        readOneByOne();
        return () => {
            isCurrent = false;
        };
    }, [projects, listedAt, queryClient]);
};
