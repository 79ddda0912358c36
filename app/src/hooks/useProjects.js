import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PROJECT_FOCUSES, ranked } from '../../../domain/portfolio';
import { isFoundBy, projectSearchTextOf } from '../../../domain/search';
import { listProjects, readSummary } from '../api/projects';
import { keys } from '../api/queryKeys';
import { listProjectNames } from '../api/teams';
import { recentPurchasesQueryOf } from './useKnownCosts';
import { usePagedQuery } from './usePagedQuery';
import { dashboardQueryOf } from './useProject';

const KEPT_FOR_OFFLINE = 20;

export const useProjects = (teamId, { archived, q, sort, only }, enabled) =>
    usePagedQuery(
        keys.projects(teamId),
        { archived: archived || undefined, q: q || undefined, sort, only },
        (params) => listProjects(teamId, params),
        {
            enabled,
            isWider: (params) => Boolean(params.archived) === archived && !params.q && !params.only,
            narrow: (projects) =>
                ranked(projects, sort)
                    .map(({ project }) => project)
                    .filter((project) => isFoundBy(q, projectSearchTextOf(project)))
                    .filter((project) => !only || PROJECT_FOCUSES[only](project)),
        },
    );

export const useSummary = (teamId) =>
    useQuery({ queryKey: [...keys.projects(teamId), 'summary'], queryFn: () => readSummary(teamId) });

/** Reads the first dashboards ahead, then their open orders, so that a job works on site even if it was never opened. */
export const useDashboardsAhead = (projects, listedAt, withOrders) => {
    const queryClient = useQueryClient();
    useEffect(() => {
        let isCurrent = true;
        const readOneByOne = async () => {
            for (const queryOf of [dashboardQueryOf, ...(withOrders ? [recentPurchasesQueryOf] : [])]) {
                for (const { id } of projects.slice(0, KEPT_FOR_OFFLINE)) {
                    if (isCurrent) await queryClient.prefetchQuery({ ...queryOf(id), staleTime: Infinity });
                }
            }
        };
        readOneByOne();
        return () => {
            isCurrent = false;
        };
    }, [projects, listedAt, withOrders, queryClient]);
};

export const useProjectNames = (teamId) =>
    useQuery({ queryKey: [...keys.projects(teamId), 'names'], queryFn: () => listProjectNames(teamId) });
