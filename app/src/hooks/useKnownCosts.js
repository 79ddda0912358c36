import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { withEntryDefaults } from '../../../domain/entries';
import { readRecentPurchases } from '../api/entries';
import { keys } from '../api/queryKeys';
import { useQueue } from './useQueue';

export const recentPurchasesQueryOf = (projectId) => ({
    queryKey: keys.recentPurchases(projectId),
    queryFn: () => readRecentPurchases(projectId),
});

/** Keeps a job's open orders on the device, so that they can be billed without signal. `readAt` says when to look again. */
export const usePurchasesAhead = (projectId, readAt, isWanted) => {
    const queryClient = useQueryClient();
    useEffect(() => {
        if (isWanted) queryClient.prefetchQuery(recentPurchasesQueryOf(projectId));
    }, [projectId, readAt, isWanted, queryClient]);
};

const NO_LINES = [];

const asCost = (line) => withEntryDefaults({ kind: 'cost', ...line });

// Until its purchase has been read, a line knows its parent only by the few words that it shows of it.
const parentsNamedIn = (lines) =>
    lines
        .filter(({ parent }) => parent)
        .map(({ parent, parentId, category, date }) => ({ ...parent, id: parentId, category, date }));

/**
 * The job's cost lines that this device knows, oldest first: open orders, the latest purchases, the `lines` of the one
 * on screen, and what is queued (`isQueued`).
 */
export const useKnownCosts = (projectId, enabled, lines = NO_LINES) => {
    const recent = useQuery({ ...recentPurchasesQueryOf(projectId), enabled }).data?.lines ?? [];
    const queued = useQueue()
        .filter((item) => item.projectId === projectId && !item.rejection && !item.isRemoval)
        .map(({ entry }) => ({ ...entry, isQueued: true }));
    const leastSureFirst = [...parentsNamedIn(lines), ...queued, ...recent, ...lines].map(asCost);
    const byId = new Map(leastSureFirst.filter(({ kind }) => kind === 'cost').map((line) => [line.id, line]));
    return [...byId.values()].sort((a, b) => a.date.localeCompare(b.date));
};

/** Suppliers named on this job, latest first, and then on the team's other jobs that the device holds. */
export const useSuppliers = (teamId, known) => {
    const others = useQueryClient()
        .getQueriesData({ predicate: ({ queryKey }) => queryKey[2] === keys.recentPurchases()[2] })
        .flatMap(([, data]) => (data?.teamId === teamId ? data.lines : []));
    const names = [...others, ...known].reverse().flatMap(({ supplier }) => supplier || []);
    return [...new Map(names.map((name) => [name.toLowerCase(), name])).values()];
};
