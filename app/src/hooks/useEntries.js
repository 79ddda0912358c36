import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { listEntries, readEntry } from '../api/entries';
import { keys } from '../api/queryKeys';
import { useAccess } from './useAccess';
import { usePagedQuery } from './usePagedQuery';

export const useEntries = (projectId, filter) =>
    usePagedQuery(keys.entries(projectId), filter, (params) => listEntries(projectId, params));

export const useEntry = (projectId, entryId) =>
    useQuery({
        queryKey: keys.entry(projectId, entryId),
        queryFn: () => readEntry(projectId, entryId),
        gcTime: 60_000,
    });

/** The ways into a project's entry forms. `add` is undefined for those who may not add. */
export const useEntryLinks = (project) => {
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const access = useAccess(project.teamId);
    const isOpen = project.status !== 'archived';

    const openWith = (route, entry) => {
        queryClient.setQueryData(keys.entry(project.id, entry.id), entry);
        navigation.navigate(route, { projectId: project.id, entryId: entry.id });
    };
    const add = (preset) =>
        access.paid('entry.create', () => navigation.navigate('EntryForm', { projectId: project.id, ...preset }))();

    return {
        add: isOpen && access.can('entry.create') ? add : undefined,
        open: (entry) => openWith('EntryForm', entry),
        canChange: (entry) => isOpen && access.canChange(entry),
        invoice: (entry) => access.paid('entry.changeOwn', () => openWith('Invoice', entry))(),
    };
};
