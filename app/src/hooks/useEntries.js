import { useNavigation } from '@react-navigation/native';
import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { isOrder } from '../../../domain/costLines';
import { ENTRY_KINDS } from '../../../domain/entryKinds';
import { isSame } from '../../../domain/records';
import { entrySearchTextOf, isFoundBy } from '../../../domain/search';
import { listEntries, readPurchase } from '../api/entries';
import { keys } from '../api/queryKeys';
import { useAccess } from './useAccess';
import { usePagedQuery } from './usePagedQuery';

export const useEntries = (projectId, { q, ...filter }) =>
    usePagedQuery(keys.entries(projectId), { ...filter, q }, (params) => listEntries(projectId, params), {
        isWider: (params) => hashKey([params]) === hashKey([filter]),
        narrow: (entries) => entries.filter((entry) => isFoundBy(q, entrySearchTextOf(entry))),
    });

/** `{ lines }`: an entry and those that share its purchase. `isPartial` while only the entry itself is known. */
export const usePurchase = (projectId, id) =>
    useQuery({
        queryKey: keys.purchase(projectId, id),
        queryFn: () => readPurchase({ projectId, id }),
        staleTime: 0,
        gcTime: 60_000,
    });

/** The ways into a project's entry screens. `add` and `addUnder` are undefined for those who may not add. */
export const useEntryLinks = (project) => {
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const access = useAccess(project.teamId);
    const isOpen = project.status !== 'archived';
    const canAdd = isOpen && access.can('entry.create');

    // The screen opens on what the list shows, also without signal.
    const seed = (entry) =>
        queryClient.setQueryData(keys.purchase(project.id, entry.id), (purchase = { lines: [] }) =>
            purchase.lines.some((line) => isSame(line, entry))
                ? purchase
                : { isPartial: true, lines: [entry, ...purchase.lines.filter(({ id }) => id !== entry.id)] },
        );
    const showWith = (route, entry) => {
        seed(entry);
        navigation.navigate(route, { projectId: project.id, entryId: entry.id });
    };
    const add = (preset) =>
        access.paid('entry.create', () => navigation.navigate('EntryForm', { projectId: project.id, ...preset }))();
    const addUnder = (parent, line) => {
        seed(parent);
        add({ parentId: parent.id, line });
    };

    return {
        add: canAdd ? add : undefined,
        addUnder: canAdd ? addUnder : undefined,
        open: (entry) => showWith(isOrder(entry) ? 'Purchase' : 'EntryForm', entry),
        edit: (entry) => showWith('EntryForm', entry),
        openPurchase: (entryId) => navigation.navigate('Purchase', { projectId: project.id, entryId }, { pop: true }),
        canChange: (entry) => isOpen && ENTRY_KINDS.includes(entry.kind) && access.canChange(entry),
    };
};
