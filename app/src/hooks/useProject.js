import { useQuery } from '@tanstack/react-query';
import { showDate } from '../../../domain/display';
import { entryDateRangeOf } from '../../../domain/entries';
import { readDashboard, readEconomics, readProject, reviseProject } from '../api/projects';
import { keys, keysStaleAfter } from '../api/queryKeys';
import { t } from '../locales';
import { useAction } from './useAction';
import { useRefresh } from './useRefetch';

export const dashboardQueryOf = (projectId) => ({
    queryKey: keys.dashboard(projectId),
    queryFn: () => readDashboard(projectId),
});

export const useDashboard = (projectId) => useQuery(dashboardQueryOf(projectId));

export const useEconomics = (projectId) =>
    useQuery({ queryKey: keys.economics(projectId), queryFn: () => readEconomics(projectId) });

/** `run(date)` lets the project take entries up to that date. It never shortens what somebody else has just allowed. */
export const useRangeExtension = ({ id: projectId, teamId }, onDone) =>
    useAction(
        async (entriesUntil) => {
            const latest = await readProject(projectId);
            if (entriesUntil <= entryDateRangeOf(latest).to) return latest;
            return reviseProject(projectId, { entriesUntil, version: latest.version });
        },
        {
            teamId,
            stale: keysStaleAfter({ type: 'project.updated', teamId, projectId }),
            done: (date) => t('entryForm.extended', { date: showDate(date) }),
            onDone,
        },
    );

export const useProjectRefresh = (projectId) => useRefresh([keys.project(projectId)]);
